"""The body of `POST /movements`. What passes here is well-formed, and is always stored."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from kitpoint.models.movement import (
    MAX_LINE_QTY,
    ExchangeReason,
    IdentMethod,
    LineDirection,
    MovementType,
    ReturnCondition,
)
from kitpoint.schemas.base import (
    Latitude,
    Longitude,
    LongText,
    Name,
    NoNul,
    Schema,
    Timestamp,
    limit_text,
)

MAX_LINE_COUNT = 50
MAX_PHOTO_COUNT = 5
# About 300 years: enough for a clock reset to 1970, too little to overflow a datetime.
MAX_CLOCK_OFFSET_MS = 10**13

# The line fields that each combination requires. The others of them must be absent.
RETURN_FIELDS = ("assignment_id", "condition", "reason")
REQUIRED_LINE_FIELDS = {
    (MovementType.ISSUE, LineDirection.OUT): set(),
    (MovementType.RETURN, LineDirection.IN): {"assignment_id", "condition"},
    (MovementType.EXCHANGE, LineDirection.IN): {"assignment_id", "reason"},
    (MovementType.EXCHANGE, LineDirection.OUT): set(),
}


class MovementLineCreate(Schema):
    id: UUID
    item_id: UUID
    size: Name
    qty: int = Field(ge=1, le=MAX_LINE_QTY, strict=True)
    direction: LineDirection
    assignment_id: UUID | None = None
    condition: ReturnCondition | None = None
    reason: ExchangeReason | None = None
    item_name: Name | None = Field(
        default=None, description="As shown at handover. Defaults to the catalog's, like the SKU."
    )
    sku: Name | None = None
    certificate_number: Annotated[str, limit_text(200, min_length=0), NoNul] | None = None


class PhotoCreate(Schema):
    id: UUID
    line_id: UUID | None = None


class MovementCreate(Schema):
    id: UUID
    type: MovementType
    employee_id: UUID
    operator_id: UUID
    point_id: UUID
    device_id: UUID
    ident_method: IdentMethod
    match_token: Annotated[str, limit_text(2000, min_length=0), NoNul] | None = None
    created_at: Timestamp
    clock_offset_ms: int = Field(default=0, ge=-MAX_CLOCK_OFFSET_MS, le=MAX_CLOCK_OFFSET_MS)
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: float | None = Field(default=None, ge=0)
    declaration: LongText
    signature_id: UUID
    photos: list[PhotoCreate] = Field(default=[], max_length=MAX_PHOTO_COUNT)
    lines: list[MovementLineCreate] = Field(min_length=1, max_length=MAX_LINE_COUNT)

    @model_validator(mode="after")
    def check_lines_match_type(self) -> Self:
        for index, line in enumerate(self.lines):
            present_fields = {name for name in RETURN_FIELDS if getattr(line, name) is not None}
            if present_fields != REQUIRED_LINE_FIELDS.get((self.type, line.direction)):
                raise PydanticCustomError(
                    "invalid",
                    "The direction, assignmentId, condition or reason of line {index} does not"
                    " match type {type}",
                    {"index": index, "type": self.type.value},
                )
        directions = sorted(line.direction for line in self.lines)
        if self.type == MovementType.EXCHANGE and directions != sorted(LineDirection):
            raise PydanticCustomError("invalid", "An exchange has one in line and one out line")
        return self

    @model_validator(mode="after")
    def check_ids(self) -> Self:
        line_ids = {line.id for line in self.lines}
        media_ids = {self.signature_id, *(photo.id for photo in self.photos)}
        if len(line_ids) < len(self.lines) or len(media_ids) <= len(self.photos):
            raise PydanticCustomError("invalid", "Line ids and media ids must be unique")
        if any(photo.line_id and photo.line_id not in line_ids for photo in self.photos):
            raise PydanticCustomError("invalid", "A photo's lineId must name one of the lines")
        return self

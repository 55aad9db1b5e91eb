from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AliasPath, Field

from kitpoint.models.item import ItemCategory
from kitpoint.models.movement import (
    ExchangeReason,
    IdentMethod,
    LineDirection,
    MovementStatus,
    MovementType,
    ReturnCondition,
)
from kitpoint.schemas.base import Day, PageQuery, Reason, Schema, SearchTerm, UploadedFile


def read_related(relationship: str, attribute: str, default: Any = None) -> Any:
    """Declare a field read from a related row, with `default` for a row that does not exist."""
    return Field(default=default, validation_alias=AliasPath(relationship, attribute))


class MovementFilters(Schema):
    from_day: Day | None = Field(default=None, alias="from", description="First day, inclusive.")
    to_day: Day | None = Field(default=None, alias="to", description="Last day, inclusive.")
    type: MovementType | None = None
    status: MovementStatus | None = None
    ident_method: IdentMethod | None = None
    point_id: UUID | None = None
    employee_id: UUID | None = None
    item_id: UUID | None = None
    q: SearchTerm = Field(default="", description="The employee's name or badge number.")


class MovementQuery(MovementFilters, PageQuery):
    pass


class MovementState(Schema):
    id: UUID
    status: MovementStatus
    rejection_code: str | None
    rejection_details: dict[str, Any] | None


class MovementResult(MovementState):
    handed_over_at: datetime
    ident_method: IdentMethod


class MovementLineResponse(Schema):
    id: UUID
    item_id: UUID
    item_name: str
    sku: str
    certificate_number: str | None
    category: ItemCategory = read_related("item", "category", ItemCategory.OTHER)
    size: str
    qty: int
    direction: LineDirection
    assignment_id: UUID | None
    condition: ReturnCondition | None
    reason: ExchangeReason | None


class MovementSummary(MovementResult):
    type: MovementType
    employee_id: UUID
    employee_name: str | None = read_related("employee", "name")
    employee_badge_no: str | None = read_related("employee", "badge_no")
    is_employee_deleted: bool
    created_at: datetime
    operator_id: UUID
    device_id: UUID
    point_id: UUID
    point_name: str | None = read_related("point", "name")
    lines: list[MovementLineResponse]


class PhotoResponse(Schema):
    id: UUID
    line_id: UUID | None
    uploaded_at: datetime | None


class MovementResponse(MovementSummary):
    operator_name: str | None = read_related("operator", "name")
    device_name: str | None = read_related("device", "name")
    uploaded_by: UUID
    uploaded_by_name: str | None = read_related("uploader", "name")
    face_score: float | None
    clock_offset_ms: int
    received_at: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    declaration: str | None
    signature_id: UUID | None
    photos: list[PhotoResponse]
    has_overdue_media: bool
    resolved_at: datetime | None
    resolved_by_name: str | None = read_related("resolver", "name")
    resolution_reason: str | None


class MovementResolution(Schema):
    reason: Reason


class ReviewCountResponse(Schema):
    count: int


class MediaUpload(Schema):
    file: UploadedFile


class MediaReceipt(Schema):
    id: UUID

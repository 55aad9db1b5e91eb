"""The base model and the bounded field types of every request and response."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    GetPydanticSchema,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError, core_schema
from werkzeug.datastructures import FileStorage

MAX_NAME_LENGTH = 200
MAX_CODE_LENGTH = 64
MAX_COUNT = 1_000_000
MAX_PAGE_SIZE = 500
MIN_YEAR = 1970
MAX_YEAR = 2200


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class PatchSchema(Schema):
    """A partial update. Declare each field with `= omittable()`."""

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the request holds, by attribute name."""
        return self.model_dump(exclude_unset=True, by_alias=False)


def omittable() -> Any:
    """Mark a field that may be absent. It accepts null only if its type does."""
    return Field(default_factory=lambda: None)


def reject_nul(value: str) -> str:
    # PostgreSQL cannot store U+0000 in text.
    if "\x00" in value:
        raise PydanticCustomError("invalid_character", "Text must not contain a NUL character")
    return value


def check_year[T: date](value: T) -> T:
    # Date arithmetic and time-zone conversion overflow near years 1 and 9999.
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError("out_of_range", "Year must be between 1970 and 2200")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


NoNul = AfterValidator(reject_nul)


def limit_text(max_length: int, min_length: int = 1) -> StringConstraints:
    """Return the constraints of a trimmed text, for `Annotated[str, limit_text(n), NoNul]`."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


Name = Annotated[str, limit_text(MAX_NAME_LENGTH), NoNul]
Code = Annotated[str, limit_text(MAX_CODE_LENGTH), NoNul]
Reason = Annotated[str, limit_text(500), NoNul]
LongText = Annotated[str, limit_text(4000), NoNul]
SearchTerm = Annotated[str, limit_text(MAX_NAME_LENGTH, min_length=0), NoNul]
Count = Annotated[int, Field(ge=0, le=MAX_COUNT)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Timestamp = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]
Day = Annotated[date, AfterValidator(check_year)]
UploadedFile = Annotated[
    FileStorage,
    GetPydanticSchema(lambda _type, _handler: core_schema.is_instance_schema(FileStorage)),
    WithJsonSchema({"type": "string", "format": "binary"}),
]


def cap_page_size(limit: int) -> int:
    return min(limit, MAX_PAGE_SIZE)


class PageQuery(Schema):
    limit: Annotated[int, Field(ge=1), AfterValidator(cap_page_size)] = Field(
        default=50, description=f"A value above {MAX_PAGE_SIZE} counts as {MAX_PAGE_SIZE}."
    )
    cursor: Annotated[str, limit_text(4000), NoNul] | None = None


class SearchQuery(PageQuery):
    q: SearchTerm = ""


class Page[T](Schema):
    items: list[T]
    next_cursor: str | None


class ErrorResponse(Schema):
    code: str
    message: str
    details: dict[str, Any]

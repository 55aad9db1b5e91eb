from datetime import datetime
from typing import Annotated
from uuid import UUID

from kitpoint.schemas.base import (
    MAX_NAME_LENGTH,
    Code,
    Name,
    NoNul,
    PageQuery,
    PatchSchema,
    Schema,
    SearchTerm,
    limit_text,
    omittable,
)

Department = Annotated[str, limit_text(MAX_NAME_LENGTH, min_length=0), NoNul]


class EmployeeCreate(Schema):
    badge_no: Code
    name: Name
    department: Department = ""


class EmployeeUpdate(PatchSchema):
    badge_no: Code = omittable()
    name: Name = omittable()
    department: Department = omittable()
    active: bool = omittable()


class EmployeeFilters(Schema):
    q: SearchTerm = ""
    active: bool | None = None
    has_face: bool | None = None
    department: Department | None = None


class EmployeeListQuery(EmployeeFilters, PageQuery):
    pass


class EmployeeResponse(Schema):
    """`badgeNo` and `name` are null once `deletedAt` is set."""

    id: UUID
    badge_no: str | None
    name: str | None
    department: str
    active: bool
    has_face: bool
    face_consent_at: datetime | None
    deactivated_at: datetime | None
    deleted_at: datetime | None


class EmployeeDetailResponse(EmployeeResponse):
    face_expires_at: datetime | None
    deletion_requested_at: datetime | None

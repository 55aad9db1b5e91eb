from uuid import UUID

from kitpoint.schemas.base import (
    Code,
    Latitude,
    Longitude,
    Name,
    PatchSchema,
    Schema,
    SearchQuery,
    omittable,
)


class PointQuery(SearchQuery):
    active: bool | None = None
    code: Code | None = None


class PointCreate(Schema):
    name: Name
    code: Code
    lat: Latitude | None = None
    lng: Longitude | None = None


class PointUpdate(PatchSchema):
    name: Name = omittable()
    code: Code = omittable()
    lat: Latitude | None = omittable()
    lng: Longitude | None = omittable()
    active: bool = omittable()


class PointResponse(Schema):
    id: UUID
    name: str
    code: str
    lat: float | None
    lng: float | None
    active: bool

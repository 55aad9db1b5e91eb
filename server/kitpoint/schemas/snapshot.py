from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kitpoint.schemas.assignments import HeldAssignment
from kitpoint.schemas.base import Count, NoNul, Schema
from kitpoint.schemas.catalog import ItemResponse
from kitpoint.schemas.devices import DeviceResponse
from kitpoint.schemas.movements import MovementState
from kitpoint.schemas.points import PointResponse


class SnapshotQuery(Schema):
    cursor: Annotated[str, NoNul] | None = Field(
        default=None, description="From the previous reply. An unusable one starts a full fetch."
    )
    pending_count: Count | None = Field(default=None, description="The size of the outbox.")


class SnapshotOrganisation(Schema):
    name: str
    time_zone: str
    declaration_text: str
    return_declaration_text: str
    face_matching_enabled: bool


class SnapshotEmployee(Schema):
    id: UUID
    badge_no: str
    name: str
    department: str
    department_key: str
    active: bool
    has_face: bool
    last_sizes: dict[str, str] = Field(description="The size last issued, by item id.")


class SnapshotRequirement(Schema):
    id: UUID
    department_key: str
    item_id: UUID
    qty: int


class SnapshotStock(Schema):
    item_id: UUID
    size: str
    qty: int
    minimum_qty: int | None
    counted_at: datetime | None


class Tombstones(Schema):
    employee_ids: list[UUID]
    assignment_ids: list[UUID]
    requirement_ids: list[UUID]


class SnapshotResponse(Schema):
    server_id: UUID
    server_time: datetime
    cursor: str
    has_more: bool
    reset: bool = Field(description="True on the first page of a full fetch.")
    device: DeviceResponse
    point: PointResponse
    organisation: SnapshotOrganisation
    employees: list[SnapshotEmployee]
    items: list[ItemResponse]
    requirements: list[SnapshotRequirement]
    assignments: list[HeldAssignment]
    stock: list[SnapshotStock]
    movements: list[MovementState]
    deleted: Tombstones

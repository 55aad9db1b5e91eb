from datetime import datetime
from uuid import UUID

from pydantic import Field

from kitpoint.models.device import DeviceStatus
from kitpoint.schemas.base import Name, Reason, Schema, SearchQuery


class DeviceQuery(SearchQuery):
    status: DeviceStatus | None = None
    point_id: UUID | None = None


class DeviceBinding(Schema):
    install_id: Name
    point_id: UUID
    name: Name


class DeviceRejection(Schema):
    reason: Reason


class DeviceResponse(Schema):
    id: UUID
    name: str
    install_id: str
    status: DeviceStatus
    point_id: UUID
    point_name: str
    requested_by: UUID = Field(validation_alias="requested_by_id")
    requested_by_name: str
    requested_at: datetime
    decided_at: datetime | None
    reject_reason: str | None
    unbind_requested_at: datetime | None
    last_seen_at: datetime | None
    pending_count: int


class DeviceBindingResponse(DeviceResponse):
    device_token: str = Field(description="Send it as X-Device-Token from now on")

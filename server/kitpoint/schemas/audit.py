from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from kitpoint.schemas.base import Code, Schema, SearchQuery


class AuditQuery(SearchQuery):
    subject_type: Annotated[list[Code], Field(max_length=20)] = Field(
        default=[], description='The part of `action` before the dot, such as "device"'
    )


class AuditEntryResponse(Schema):
    id: int
    created_at: datetime
    action: str
    actor_id: UUID | None
    actor_name: str | None
    subject_id: UUID | None
    subject_name: str | None = Field(description="The current name; null for an erased employee")
    item_name: str | None = Field(description="The name of the item that `details.itemId` names")
    details: dict[str, Any]

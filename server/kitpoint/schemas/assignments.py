from datetime import datetime
from uuid import UUID

from kitpoint.models.assignment import AssignmentStatus
from kitpoint.models.item import ItemCategory
from kitpoint.schemas.base import Reason, Schema


class HeldAssignment(Schema):
    id: UUID
    employee_id: UUID
    item_id: UUID
    size: str
    qty: int
    issued_at: datetime
    due_at: datetime


class AssignmentResponse(HeldAssignment):
    status: AssignmentStatus
    item_name: str
    sku: str
    category: ItemCategory
    requires_return: bool
    is_overdue: bool


class AssignmentClosureCreate(Schema):
    reason: Reason

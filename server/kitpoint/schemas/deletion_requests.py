from datetime import datetime
from uuid import UUID

from kitpoint.models.deletion_request import DeletionRequestStatus
from kitpoint.schemas.base import Schema, SearchQuery
from kitpoint.schemas.employees import EmployeeResponse


class DeletionRequestCreate(Schema):
    employee_id: UUID


class DeletionRequestListQuery(SearchQuery):
    status: DeletionRequestStatus | None = None


class DeletionRequestResponse(Schema):
    id: UUID
    employee_id: UUID
    employee: EmployeeResponse
    status: DeletionRequestStatus
    requested_at: datetime
    recorded_by_name: str
    completed_at: datetime | None

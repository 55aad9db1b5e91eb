import enum
from datetime import date, datetime
from typing import Literal
from uuid import UUID

from kitpoint.models.item import ItemCategory
from kitpoint.schemas.base import Name, PageQuery, Schema, SearchQuery, SearchTerm


class OverviewQuery(Schema):
    point_id: UUID | None = None


class EquippedShare(Schema):
    equipped_count: int
    employee_count: int


class DepartmentShare(EquippedShare):
    department: str


class IssuedDay(Schema):
    day: date
    qty: int


class PointIdentification(Schema):
    point_id: UUID
    point_name: str
    manual_count: int
    movement_count: int


class OverviewResponse(Schema):
    today: date
    period_start: date
    fully_equipped: EquippedShare
    departments: list[DepartmentShare]
    overdue_count: int
    due_soon_count: int
    low_stock_count: int
    inactive_employee_count: int
    issued_per_day: list[IssuedDay]
    identification_per_point: list[PointIdentification]


class AssignmentScope(enum.StrEnum):
    HELD = "held"
    OVERDUE = "overdue"
    DUE_SOON = "due_soon"
    OUTSTANDING = "outstanding"
    RECENTLY_ISSUED = "recently_issued"


class AssignmentFilters(Schema):
    scope: AssignmentScope | None = None
    point_id: UUID | None = None
    q: SearchTerm = ""


class AssignmentsQuery(AssignmentFilters, PageQuery):
    scope: Literal[
        AssignmentScope.OVERDUE, AssignmentScope.DUE_SOON, AssignmentScope.RECENTLY_ISSUED
    ]


class AssignmentSummary(Schema):
    id: UUID
    employee_id: UUID
    employee_name: str | None
    item_name: str
    category: ItemCategory
    size: str
    issued_qty: int
    qty: int
    issued_at: datetime
    due_at: datetime


class EmployeeSummary(Schema):
    id: UUID
    name: str
    badge_no: str
    department: str


class UnequippedEmployeesQuery(SearchQuery):
    department: Name | None = None
    employee_id: UUID | None = None


class KitGapResponse(Schema):
    """A requirement that is not met. `held_qty` includes overdue items."""

    item_id: UUID
    item_name: str
    required_qty: int
    held_qty: int


class UnequippedEmployee(EmployeeSummary):
    gaps: list[KitGapResponse]


class InactiveEmployeesQuery(OverviewQuery, SearchQuery):
    pass


class InactiveEmployee(EmployeeSummary):
    assignments: list[AssignmentSummary]

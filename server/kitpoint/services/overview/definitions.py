"""What overdue, due soon, outstanding and fully equipped mean, as SQL.

`src/domain/kit.js` applies the same definitions on the device.
"""

from typing import Any

from sqlalchemy import Select, SQLColumnExpression, and_, exists, func, or_, select

from kitpoint.models.assignment import Assignment, AssignmentStatus
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.requirement import Requirement
from kitpoint.schemas.overview import AssignmentFilters, AssignmentScope
from kitpoint.services.overview.calendar import ReportCalendar
from kitpoint.services.search import build_search_filter

type AnySelect = Select[*tuple[Any, ...]]


# An inactive item cannot be issued, so its requirements are suspended.
REQUIREMENT_APPLIES = and_(
    Requirement.department_key == Employee.department_key,
    Requirement.item_id == Item.id,
    Item.active,
)

# A consumable that is not required is used up, not replaced.
NEEDS_REPLACEMENT = and_(
    Assignment.is_active,
    Employee.active,
    or_(Item.requires_return, exists().where(REQUIREMENT_APPLIES).correlate(Employee, Item)),
)


def build_scope_condition(
    scope: AssignmentScope, calendar: ReportCalendar
) -> SQLColumnExpression[bool]:
    match scope:
        case AssignmentScope.HELD:
            return Assignment.is_active
        case AssignmentScope.OVERDUE:
            return and_(NEEDS_REPLACEMENT, Assignment.due_at < calendar.today_start)
        case AssignmentScope.DUE_SOON:
            return and_(
                NEEDS_REPLACEMENT,
                Assignment.due_at >= calendar.today_start,
                Assignment.due_at < calendar.due_soon_end,
            )
        case AssignmentScope.OUTSTANDING:
            return and_(Assignment.is_active, ~Employee.active, Item.requires_return)
        case AssignmentScope.RECENTLY_ISSUED:
            return and_(
                Assignment.status != AssignmentStatus.REVERSED,
                Assignment.issued_at >= calendar.recent_period_start,
            )


def select_assignments(
    filters: AssignmentFilters, calendar: ReportCalendar, *columns: Any
) -> AnySelect:
    """Select `columns` of the assignments that match `filters`, with their employee and item."""
    statement = (
        select(*columns)
        .select_from(Assignment)
        .join(Employee, Employee.id == Assignment.employee_id)
        .join(Item, Item.id == Assignment.item_id)
        .where(build_search_filter(filters.q, Employee.search_text))
    )
    if filters.scope is not None:
        statement = statement.where(build_scope_condition(filters.scope, calendar))
    if filters.point_id is not None:
        statement = statement.where(Assignment.point_id == filters.point_id)
    return statement


def select_unmet_requirements(calendar: ReportCalendar, *columns: Any) -> AnySelect:
    """Select one row per active employee and requirement with too few in-date items held."""
    in_date_qty = func.sum(Assignment.qty).filter(Assignment.due_at >= calendar.today_start)
    return (
        select(*columns)
        .select_from(Requirement)
        .join(Item, Item.id == Requirement.item_id)
        .join(Employee, and_(REQUIREMENT_APPLIES, Employee.active))
        .outerjoin(
            Assignment,
            and_(
                Assignment.employee_id == Employee.id,
                Assignment.item_id == Item.id,
                Assignment.is_active,
            ),
        )
        .group_by(Employee.id, Item.id, Requirement.id)
        .having(func.coalesce(in_date_qty, 0) < Requirement.qty)
    )

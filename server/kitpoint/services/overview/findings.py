"""Keeps the stored findings equal to their definitions.

Evaluating every employee takes time in proportion to the roster. So the results are stored, and a
reader first evaluates again only the employees who were invalidated since the last read. An
invalidation commits together with the change that caused it, so none can be missed.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    case,
    cast,
    delete,
    func,
    insert,
    or_,
    select,
    true,
)

from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.overview import (
    AssignmentFlag,
    FindingsDay,
    FindingsInvalidation,
    FlaggedAssignment,
    KitGap,
)
from kitpoint.models.requirement import Requirement
from kitpoint.schemas.overview import AssignmentFilters, AssignmentScope
from kitpoint.services.locks import lock_name
from kitpoint.services.overview.calendar import ReportCalendar, get_report_calendar
from kitpoint.services.overview.definitions import (
    AnySelect,
    build_scope_condition,
    select_assignments,
    select_unmet_requirements,
)

# Past this many employees, one pass over all of them is faster than a lookup for each.
MAX_INCREMENTAL_EMPLOYEE_COUNT = 1_000

# None stands for every employee.
type EmployeeIds = Collection[UUID | None] | None


def refresh_findings() -> ReportCalendar:
    """Bring the findings up to date, and return the calendar for which they hold."""
    lock_name("overview")
    calendar = get_report_calendar()
    employee_ids = _take_invalidations()
    is_new_day = _store_day(calendar)
    if is_new_day or None in employee_ids or len(employee_ids) > MAX_INCREMENTAL_EMPLOYEE_COUNT:
        _evaluate_employees(None, calendar)
    elif employee_ids:
        _evaluate_employees(employee_ids, calendar)
    return calendar


def build_flag_condition(flag: AssignmentFlag, point_id: UUID | None) -> ColumnElement[bool]:
    has_flag = FlaggedAssignment.flag == flag
    return has_flag if point_id is None else has_flag & (FlaggedAssignment.point_id == point_id)


def _take_invalidations() -> set[UUID | None]:
    taken = delete(FindingsInvalidation).returning(FindingsInvalidation.employee_id).cte()
    return set(db.session.scalars(select(taken.c.employee_id).distinct()))


def _store_day(calendar: ReportCalendar) -> bool:
    """Return whether the stored day or time zone differed from `calendar`'s."""
    columns = {"day": calendar.today, "time_zone": calendar.time_zone.key}
    if db.session.scalar(select(FindingsDay.day).filter_by(**columns)):
        return False
    db.session.execute(delete(FindingsDay))
    db.session.execute(insert(FindingsDay).values(columns))
    return True


def _evaluate_employees(employee_ids: EmployeeIds, calendar: ReportCalendar) -> None:
    def is_selected(column: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
        return true() if employee_ids is None else column.in_(employee_ids)

    db.session.execute(delete(KitGap).where(is_selected(KitGap.employee_id)))
    db.session.execute(delete(FlaggedAssignment).where(is_selected(FlaggedAssignment.employee_id)))
    for table, rows in [
        (KitGap, _select_kit_gaps(calendar)),
        (FlaggedAssignment, _select_flagged_assignments(calendar)),
    ]:
        selected_rows = rows.where(is_selected(Employee.id))
        db.session.execute(insert(table).from_select(rows.selected_columns.keys(), selected_rows))


def _select_kit_gaps(calendar: ReportCalendar) -> AnySelect:
    return select_unmet_requirements(
        calendar,
        Employee.id.label("employee_id"),
        Item.id.label("item_id"),
        Employee.department_key,
        Requirement.qty.label("required_qty"),
        func.coalesce(func.sum(Assignment.qty), 0).label("held_qty"),
    )


def _select_flagged_assignments(calendar: ReportCalendar) -> AnySelect:
    conditions_by_flag = {
        flag: build_scope_condition(AssignmentScope(flag), calendar) for flag in AssignmentFlag
    }
    flag = case(*((condition, flag.value) for flag, condition in conditions_by_flag.items()))
    return select_assignments(
        AssignmentFilters(scope=AssignmentScope.HELD),
        calendar,
        Assignment.id.label("assignment_id"),
        cast(flag, FlaggedAssignment.flag.type).label("flag"),
        Assignment.employee_id,
        Assignment.point_id,
        Assignment.due_at,
    ).where(or_(*conditions_by_flag.values()))

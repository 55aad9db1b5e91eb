"""The paged lists behind the Overview's figures."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment
from kitpoint.models.employee import Employee, build_department_key
from kitpoint.models.item import Item
from kitpoint.models.overview import AssignmentFlag, FlaggedAssignment, KitGap
from kitpoint.schemas.base import SearchQuery
from kitpoint.schemas.overview import (
    AssignmentFilters,
    AssignmentScope,
    AssignmentsQuery,
    InactiveEmployeesQuery,
    UnequippedEmployeesQuery,
)
from kitpoint.services.overview.calendar import get_report_calendar
from kitpoint.services.overview.definitions import AnySelect, select_assignments
from kitpoint.services.overview.findings import build_flag_condition, refresh_findings
from kitpoint.services.paging import PageResult, paginate_rows
from kitpoint.services.search import build_search_filter

ASSIGNMENT_COLUMNS = (
    Assignment.id,
    Assignment.employee_id,
    Employee.name.label("employee_name"),
    Item.name.label("item_name"),
    Item.category,
    Assignment.size,
    Assignment.issued_qty,
    Assignment.qty,
    Assignment.issued_at,
    Assignment.due_at,
)


def list_assignments(query: AssignmentsQuery) -> PageResult[Any]:
    """Recently issued assignments come newest first, the others by earliest due date."""
    if query.scope == AssignmentScope.RECENTLY_ISSUED:
        statement = select_assignments(query, get_report_calendar(), *ASSIGNMENT_COLUMNS)
        return paginate_rows(statement, query, Assignment.issued_at, Assignment.id, descending=True)
    refresh_findings()
    statement = (
        select(*ASSIGNMENT_COLUMNS)
        .join_from(FlaggedAssignment, Employee, Employee.id == FlaggedAssignment.employee_id)
        .join(Assignment, Assignment.id == FlaggedAssignment.assignment_id)
        .join(Item, Item.id == Assignment.item_id)
        .where(build_flag_condition(AssignmentFlag(query.scope), query.point_id))
        .where(build_search_filter(query.q, Employee.search_text))
    )
    return paginate_rows(
        statement, query, FlaggedAssignment.due_at, FlaggedAssignment.assignment_id
    )


def list_unequipped_employees(query: UnequippedEmployeesQuery) -> PageResult[Any]:
    refresh_findings()
    employee_ids = select(KitGap.employee_id)
    if query.department is not None:
        employee_ids = employee_ids.filter_by(department_key=build_department_key(query.department))
    if query.employee_id is not None:
        employee_ids = employee_ids.filter_by(employee_id=query.employee_id)
    gaps = (
        select(KitGap.__table__, Item.name.label("item_name"))
        .join_from(KitGap, Item, Item.id == KitGap.item_id)
        .order_by(Item.search_text)
    )
    return _paginate_employees(query, employee_ids, "gaps", gaps)


def list_inactive_employees(query: InactiveEmployeesQuery) -> PageResult[Any]:
    calendar = refresh_findings()
    employee_ids = select(FlaggedAssignment.employee_id).where(
        build_flag_condition(AssignmentFlag.OUTSTANDING, query.point_id)
    )
    filters = AssignmentFilters(scope=AssignmentScope.OUTSTANDING, point_id=query.point_id)
    assignments = select_assignments(filters, calendar, *ASSIGNMENT_COLUMNS).order_by(
        Item.search_text
    )
    return _paginate_employees(query, employee_ids, "assignments", assignments)


def _paginate_employees(
    query: SearchQuery, employee_ids: Select[UUID], detail_name: str, details: AnySelect
) -> PageResult[Any]:
    """Page through `employee_ids` by name, each with its rows of `details` under `detail_name`."""
    statement = select(Employee.id, Employee.name, Employee.badge_no, Employee.department).where(
        Employee.id.in_(employee_ids), build_search_filter(query.q, Employee.search_text)
    )
    page = paginate_rows(statement, query, Employee.search_text, Employee.id)
    is_on_page = details.selected_columns.employee_id.in_([row.id for row in page.items])
    details_by_employee_id = defaultdict(list)
    for detail in db.session.execute(details.where(is_on_page)):
        details_by_employee_id[detail.employee_id].append(detail)
    items = [{**row._asdict(), detail_name: details_by_employee_id[row.id]} for row in page.items]
    return PageResult(items, page.next_cursor)

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.schemas.base import Page
from kitpoint.schemas.overview import (
    AssignmentsQuery,
    AssignmentSummary,
    InactiveEmployee,
    InactiveEmployeesQuery,
    OverviewQuery,
    OverviewResponse,
    UnequippedEmployee,
    UnequippedEmployeesQuery,
)
from kitpoint.services.overview import figures, lists

blueprint = Blueprint("overview", __name__)


@route(blueprint, "GET", "/overview", Access.ADMIN)
def get_overview(query: OverviewQuery) -> OverviewResponse:
    return figures.get_overview(query.point_id)


@route(blueprint, "GET", "/overview/assignments", Access.ADMIN)
def list_overview_assignments(query: AssignmentsQuery) -> Page[AssignmentSummary]:
    return Page[AssignmentSummary].model_validate(lists.list_assignments(query))


@route(blueprint, "GET", "/overview/unequipped-employees", Access.ADMIN)
def list_unequipped_employees(query: UnequippedEmployeesQuery) -> Page[UnequippedEmployee]:
    return Page[UnequippedEmployee].model_validate(lists.list_unequipped_employees(query))


@route(blueprint, "GET", "/overview/inactive-employees", Access.ADMIN)
def list_inactive_employees(query: InactiveEmployeesQuery) -> Page[InactiveEmployee]:
    """Inactive employees who still hold returnable equipment."""
    return Page[InactiveEmployee].model_validate(lists.list_inactive_employees(query))

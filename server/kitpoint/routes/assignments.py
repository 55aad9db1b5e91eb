from uuid import UUID

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.schemas.assignments import AssignmentClosureCreate, AssignmentResponse
from kitpoint.schemas.base import Page, PageQuery
from kitpoint.services import assignments
from kitpoint.services.callers import Caller

blueprint = Blueprint("assignments", __name__)


@route(blueprint, "GET", "/employees/<employee_id>/assignments", Access.APPROVED_DEVICE_OR_ADMIN)
def list_employee_assignments(employee_id: UUID, query: PageQuery) -> Page[AssignmentResponse]:
    """List the active assignments, the soonest due first."""
    page = assignments.list_active_assignments(employee_id, query)
    return Page[AssignmentResponse].model_validate(page)


@route(blueprint, "POST", "/assignments/<assignment_id>/close", Access.ADMIN, status=204)
def close_assignment(assignment_id: UUID, body: AssignmentClosureCreate, caller: Caller) -> None:
    """Close an assignment without a signature. Stock does not change."""
    assignments.close_assignment(caller.operator, assignment_id, body.reason)

from uuid import UUID

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.schemas.base import Page
from kitpoint.schemas.deletion_requests import (
    DeletionRequestCreate,
    DeletionRequestListQuery,
    DeletionRequestResponse,
)
from kitpoint.services import deletion_requests
from kitpoint.services.callers import Caller

blueprint = Blueprint("deletion_requests", __name__)


@route(blueprint, "GET", "/deletion-requests", Access.ADMIN)
def list_deletion_requests(query: DeletionRequestListQuery) -> Page[DeletionRequestResponse]:
    page = deletion_requests.list_deletion_requests(query)
    return Page[DeletionRequestResponse].model_validate(page)


@route(blueprint, "POST", "/deletion-requests", Access.APPROVED_DEVICE_OR_ADMIN, status=201)
def record_deletion_request(body: DeletionRequestCreate, caller: Caller) -> DeletionRequestResponse:
    """Record a request, or return the open one. `DELETE /employees/{id}` fulfils it."""
    request = deletion_requests.record_deletion_request(caller.operator, body.employee_id)
    return DeletionRequestResponse.model_validate(request)


@route(blueprint, "DELETE", "/deletion-requests/<request_id>", Access.ADMIN, status=204)
def cancel_deletion_request(request_id: UUID, caller: Caller) -> None:
    deletion_requests.cancel_deletion_request(caller.operator, request_id)

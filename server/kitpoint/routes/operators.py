from uuid import UUID

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.models.operator import Operator
from kitpoint.schemas.base import Page
from kitpoint.schemas.operators import (
    OperatorCreate,
    OperatorQuery,
    OperatorResponse,
    OperatorUpdate,
    ProfileUpdate,
)
from kitpoint.services import operators
from kitpoint.services.callers import Caller
from kitpoint.services.records import apply_changes, get_record

blueprint = Blueprint("operators", __name__)


@route(blueprint, "GET", "/operators", Access.ADMIN)
def list_operators(query: OperatorQuery) -> Page[OperatorResponse]:
    return Page[OperatorResponse].model_validate(operators.list_operators(query))


@route(blueprint, "POST", "/operators", Access.ADMIN, status=201)
def create_operator(body: OperatorCreate, caller: Caller) -> OperatorResponse:
    return OperatorResponse.model_validate(operators.create_operator(caller.operator, body))


@route(blueprint, "GET", "/operators/<operator_id>", Access.ADMIN)
def get_operator(operator_id: UUID) -> OperatorResponse:
    return OperatorResponse.model_validate(get_record(Operator, operator_id))


@route(blueprint, "PATCH", "/operators/<operator_id>", Access.ADMIN)
def update_operator(operator_id: UUID, body: OperatorUpdate, caller: Caller) -> OperatorResponse:
    """Disabling or demoting the last active administrator gives 409 `last_admin`."""
    operator = operators.update_operator(caller.operator, operator_id, body)
    return OperatorResponse.model_validate(operator)


@route(blueprint, "GET", "/me", Access.SIGNED_IN)
def get_profile(caller: Caller) -> OperatorResponse:
    return OperatorResponse.model_validate(caller.operator)


@route(blueprint, "PATCH", "/me", Access.SIGNED_IN)
def update_profile(body: ProfileUpdate, caller: Caller) -> OperatorResponse:
    apply_changes(caller.operator, body.get_changes())
    return OperatorResponse.model_validate(caller.operator)

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.schemas.base import Page, SearchQuery
from kitpoint.schemas.requirements import (
    DepartmentResponse,
    RequirementsQuery,
    RequirementsResponse,
    RequirementsUpdate,
)
from kitpoint.services import requirements
from kitpoint.services.callers import Caller

blueprint = Blueprint("requirements", __name__)


@route(blueprint, "GET", "/departments", Access.ADMIN)
def list_departments(query: SearchQuery) -> Page[DepartmentResponse]:
    return Page[DepartmentResponse].model_validate(requirements.list_departments(query))


@route(blueprint, "GET", "/requirements", Access.ADMIN)
def get_requirements(query: RequirementsQuery) -> RequirementsResponse:
    return requirements.get_requirements(query.department)


@route(blueprint, "POST", "/requirements", Access.ADMIN, status=201)
def create_requirements(body: RequirementsUpdate, caller: Caller) -> RequirementsResponse:
    """Set the required equipment of a department that has none."""
    return requirements.create_requirements(caller.operator, body)


@route(blueprint, "PUT", "/requirements", Access.ADMIN)
def replace_requirements(body: RequirementsUpdate, caller: Caller) -> RequirementsResponse:
    """Replace the department's whole list of required equipment."""
    return requirements.replace_requirements(caller.operator, body)

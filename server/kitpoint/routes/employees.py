from uuid import UUID

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.schemas.base import Page
from kitpoint.schemas.employees import (
    EmployeeCreate,
    EmployeeDetailResponse,
    EmployeeListQuery,
    EmployeeResponse,
    EmployeeUpdate,
)
from kitpoint.services import employees
from kitpoint.services.callers import Caller
from kitpoint.services.erasure import erase_employee_data

blueprint = Blueprint("employees", __name__)


@route(blueprint, "GET", "/employees", Access.APPROVED_DEVICE_OR_ADMIN)
def list_employees(query: EmployeeListQuery) -> Page[EmployeeResponse]:
    return Page[EmployeeResponse].model_validate(employees.list_employees(query))


@route(blueprint, "POST", "/employees", Access.ADMIN, status=201)
def create_employee(body: EmployeeCreate, caller: Caller) -> EmployeeResponse:
    return EmployeeResponse.model_validate(employees.create_employee(caller.operator, body))


@route(blueprint, "GET", "/employees/<employee_id>", Access.APPROVED_DEVICE_OR_ADMIN)
def get_employee(employee_id: UUID) -> EmployeeDetailResponse:
    return employees.get_employee_detail(employee_id)


@route(blueprint, "PATCH", "/employees/<employee_id>", Access.ADMIN)
def update_employee(employee_id: UUID, body: EmployeeUpdate, caller: Caller) -> EmployeeResponse:
    employee = employees.update_employee(caller.operator, employee_id, body)
    return EmployeeResponse.model_validate(employee)


@route(blueprint, "DELETE", "/employees/<employee_id>", Access.ADMIN, status=204)
def erase_employee(employee_id: UUID, caller: Caller) -> None:
    """Erase the personal data, and mark the employee's deletion request as done."""
    erase_employee_data(caller.operator, employee_id)

"""The roster."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.deletion_request import DeletionRequest, DeletionRequestStatus
from kitpoint.models.employee import Employee, build_department_key
from kitpoint.models.operator import Operator
from kitpoint.schemas.employees import (
    EmployeeCreate,
    EmployeeDetailResponse,
    EmployeeFilters,
    EmployeeListQuery,
    EmployeeResponse,
    EmployeeUpdate,
)
from kitpoint.services.audit import record_audit_entry, record_update
from kitpoint.services.faces.consent import get_face_expiry
from kitpoint.services.live_updates import publish_change
from kitpoint.services.paging import PageResult, paginate
from kitpoint.services.records import apply_changes, get_record
from kitpoint.services.search import build_search_filter


def build_employee_conditions(filters: EmployeeFilters) -> list[ColumnElement[bool]]:
    """Return the conditions of the list and the export. Erased employees are in neither."""
    conditions = [
        Employee.deleted_at.is_(None),
        build_search_filter(filters.q, Employee.search_text),
    ]
    if filters.active is not None:
        conditions.append(Employee.active == filters.active)
    if filters.has_face is not None:
        conditions.append(Employee.face_consent_at.is_not(None) == filters.has_face)
    if filters.department is not None:
        conditions.append(Employee.department_key == build_department_key(filters.department))
    return conditions


def list_employees(query: EmployeeListQuery) -> PageResult[Employee]:
    statement = select(Employee).where(*build_employee_conditions(query))
    return paginate(statement, query, Employee.search_text, Employee.id)


def get_employee_detail(employee_id: UUID) -> EmployeeDetailResponse:
    employee = get_record(Employee, employee_id)
    deletion_requested_at = db.session.scalar(
        select(DeletionRequest.requested_at).filter_by(
            employee_id=employee_id, status=DeletionRequestStatus.OPEN
        )
    )
    return EmployeeDetailResponse(
        **dict(EmployeeResponse.model_validate(employee)),
        face_expires_at=get_face_expiry(employee),
        deletion_requested_at=deletion_requested_at,
    )


def create_employee(actor: Operator, body: EmployeeCreate) -> Employee:
    employee = Employee(**dict(body))
    db.session.add(employee)
    db.session.flush()
    record_audit_entry(actor, "employee.created", employee.id)
    publish_change("employees")
    return employee


def update_employee(actor: Operator, employee_id: UUID, body: EmployeeUpdate) -> Employee:
    employee = lock_editable_employee(employee_id)
    record_update(actor, "employee", employee.id, apply_changes(employee, body.get_changes()))
    publish_change("employees")
    return employee


def lock_editable_employee(employee_id: UUID) -> Employee:
    """Lock the row for a change, which must never put personal data back after an erasure."""
    employee = get_record(Employee, employee_id, for_update=True)
    if employee.deleted_at is not None:
        raise ConflictError("employee_deleted", "The employee's data has been erased.")
    return employee

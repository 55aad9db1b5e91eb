"""Employees' requests for erasure. `services.erasure` fulfils them."""

from uuid import UUID

from sqlalchemy import select

from kitpoint.clock import get_current_time
from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.deletion_request import DeletionRequest, DeletionRequestStatus
from kitpoint.models.employee import Employee
from kitpoint.models.operator import Operator
from kitpoint.schemas.deletion_requests import DeletionRequestListQuery
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.employees import lock_editable_employee
from kitpoint.services.live_updates import publish_change
from kitpoint.services.locks import lock_employee
from kitpoint.services.paging import PageResult, paginate
from kitpoint.services.records import get_record
from kitpoint.services.search import build_search_filter


def list_deletion_requests(query: DeletionRequestListQuery) -> PageResult[DeletionRequest]:
    """List open requests oldest first, because they have deadlines, and others newest first."""
    statement = (
        select(DeletionRequest)
        .join(Employee)
        .where(build_search_filter(query.q, Employee.search_text))
    )
    if query.status is not None:
        statement = statement.where(DeletionRequest.status == query.status)
    return paginate(
        statement,
        query,
        DeletionRequest.requested_at,
        DeletionRequest.id,
        descending=query.status != DeletionRequestStatus.OPEN,
    )


def record_deletion_request(actor: Operator, employee_id: UUID) -> DeletionRequest:
    """Return the employee's open request, which is created if there is none."""
    employee = lock_editable_employee(employee_id)
    request = db.session.scalar(select(DeletionRequest).filter_by(employee_id=employee.id))
    if request is None:
        request = DeletionRequest(employee=employee, recorded_by=actor)
        db.session.add(request)
        db.session.flush()
        record_audit_entry(actor, "employee.deletion_requested", employee.id)
        publish_change("employees")
    return request


def complete_deletion_request(request: DeletionRequest) -> None:
    request.status = DeletionRequestStatus.DONE
    request.completed_at = get_current_time()


def cancel_deletion_request(actor: Operator, request_id: UUID) -> None:
    # An erasure holds this lock while it completes the request.
    lock_employee(get_record(DeletionRequest, request_id).employee_id)
    request = get_record(DeletionRequest, request_id, for_update=True)
    if request.status == DeletionRequestStatus.DONE:
        raise ConflictError("employee_deleted", "The request has already been fulfilled.")
    db.session.delete(request)
    record_audit_entry(actor, "employee.deletion_cancelled", request.employee_id)
    publish_change("employees")

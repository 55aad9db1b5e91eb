"""What employees hold. Writers hold the employee's row lock."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from kitpoint.clock import get_current_time, get_day_start, get_local_date
from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.assignment import (
    Assignment,
    AssignmentClosure,
    AssignmentStatus,
    ClosureCause,
)
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.operator import Operator
from kitpoint.schemas.base import PageQuery
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.live_updates import publish_change
from kitpoint.services.locks import lock_employee
from kitpoint.services.organisation import get_time_zone
from kitpoint.services.paging import PageResult, paginate_rows
from kitpoint.services.records import get_record


def compute_due_at(issued_at: datetime, lifespan_days: int, time_zone: ZoneInfo) -> datetime:
    """Add calendar days, so that a daylight saving change cannot move the due day."""
    return (issued_at.astimezone(time_zone) + timedelta(days=lifespan_days)).astimezone(UTC)


def get_past_due_cutoff(instant: datetime, time_zone: ZoneInfo) -> datetime:
    """Return the time before which a `due_at` is past due at `instant`: the start of its day."""
    return get_day_start(get_local_date(instant, time_zone), time_zone)


def list_active_assignments(employee_id: UUID, query: PageQuery) -> PageResult[Any]:
    get_record(Employee, employee_id)
    past_due_cutoff = get_past_due_cutoff(get_current_time(), get_time_zone())
    statement = (
        select(
            Assignment.__table__,
            Item.name.label("item_name"),
            Item.sku,
            Item.category,
            Item.requires_return,
            (Assignment.due_at < past_due_cutoff).label("is_overdue"),
        )
        .join_from(Assignment, Item)
        .where(Assignment.employee_id == employee_id, Assignment.is_active)
    )
    return paginate_rows(statement, query, Assignment.due_at, Assignment.id)


def reduce_assignment(
    assignment: Assignment, closure: AssignmentClosure, final_status: AssignmentStatus
) -> None:
    """Subtract `closure.qty` and store `closure`. At zero the assignment gets `final_status`."""
    closure.assignment_id = assignment.id
    db.session.add(closure)
    assignment.qty -= closure.qty
    if assignment.qty == 0:
        assignment.status = final_status
        assignment.closed_by_movement_id = closure.movement_id


def close_without_movement(
    assignment: Assignment, cause: ClosureCause, operator_id: UUID, reason: str | None = None
) -> None:
    """Close `assignment` without restocking: nothing was handed in at a point."""
    closure = AssignmentClosure(
        qty=assignment.qty,
        cause=cause,
        operator_id=operator_id,
        reason=reason,
        closed_at=get_current_time(),
    )
    reduce_assignment(assignment, closure, AssignmentStatus.CLOSED)


def close_assignment(operator: Operator, assignment_id: UUID, reason: str) -> None:
    assignment = get_record(Assignment, assignment_id)
    lock_employee(assignment.employee_id)
    db.session.refresh(assignment)
    if not assignment.is_active:
        message = f"Assignment {assignment_id} is {assignment.status}."
        raise ConflictError("assignment_already_closed", message)
    details = {"employeeId": assignment.employee_id, "itemId": assignment.item_id}
    close_without_movement(assignment, ClosureCause.ADMINISTRATOR, operator.id, reason)
    record_audit_entry(operator, "assignment.closed", assignment.id, details)
    publish_change("assignments")

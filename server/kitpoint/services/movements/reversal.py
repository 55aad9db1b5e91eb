"""Undoing an applied movement, which stays on record."""

from uuid import UUID

from sqlalchemy import select

from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment, AssignmentClosure, AssignmentStatus
from kitpoint.models.movement import LineDirection, Movement, MovementLine, MovementStatus
from kitpoint.models.operator import Operator
from kitpoint.models.stock import StockEntryType
from kitpoint.services.movements.application import publish_effects
from kitpoint.services.movements.lookup import lock_movement
from kitpoint.services.movements.review import record_resolution
from kitpoint.services.movements.stock_effects import change_stock
from kitpoint.services.stock.ledger import OutOfStockError


def reverse_movement(operator: Operator, movement_id: UUID, reason: str) -> Movement:
    movement, _employee = lock_movement(movement_id)
    if movement.status != MovementStatus.APPLIED:
        message = f"Movement {movement.id} is {movement.status}, not applied."
        raise ConflictError("movement_not_applied", message)
    check_no_dependent_movement(movement)
    try:
        change_stock(movement, StockEntryType.REVERSAL, operator.id)
    except OutOfStockError as error:
        raise ConflictError("reversal_out_of_stock", error.message, error.details) from None

    for assignment in load_issued_assignments(movement):
        assignment.qty = 0
        assignment.status = AssignmentStatus.REVERSED
    if not movement.is_employee_deleted:
        reopen_assignments(movement)
    movement.status = MovementStatus.REVERSED
    record_resolution(movement, operator, reason)
    publish_effects(movement)
    return movement


def list_issued_ids(movement: Movement) -> list[UUID]:
    return [line.id for line in movement.lines if line.direction == LineDirection.OUT]


def load_issued_assignments(movement: Movement) -> list[Assignment]:
    statement = select(Assignment).where(
        Assignment.id.in_(list_issued_ids(movement)), Assignment.employee_id == movement.employee_id
    )
    return list(db.session.scalars(statement))


def check_no_dependent_movement(movement: Movement) -> None:
    issued_ids = list_issued_ids(movement)
    # A deleted employee's return has a line but no closure; a replaced consumable has the reverse.
    has_line = Movement.lines.any(MovementLine.assignment_id.in_(issued_ids))
    has_closure = Movement.id.in_(
        select(AssignmentClosure.movement_id).where(AssignmentClosure.assignment_id.in_(issued_ids))
    )
    dependent_id = db.session.scalar(
        select(Movement.id)
        .where(
            Movement.employee_id == movement.employee_id,
            Movement.status == MovementStatus.APPLIED,
            has_line | has_closure,
        )
        .limit(1)
    )
    if dependent_id is not None:
        message = f"Movement {dependent_id} returned or replaced what this one issued."
        raise ConflictError("movement_has_dependents", message, {"movementId": str(dependent_id)})


def reopen_assignments(movement: Movement) -> None:
    closures = db.session.execute(
        select(Assignment, AssignmentClosure.qty)
        .join(AssignmentClosure, AssignmentClosure.assignment_id == Assignment.id)
        .where(AssignmentClosure.movement_id == movement.id)
    )
    for assignment, closed_qty in closures.all():
        assignment.qty += closed_qty
        assignment.status = AssignmentStatus.ACTIVE
        assignment.closed_by_movement_id = None

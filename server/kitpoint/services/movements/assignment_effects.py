"""What a movement does to assignments."""

from collections import Counter
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, insert, select

from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.assignment import (
    Assignment,
    AssignmentClosure,
    AssignmentStatus,
    ClosureCause,
)
from kitpoint.models.item import Item
from kitpoint.models.movement import LineDirection, Movement, MovementLine, ReturnCondition
from kitpoint.services.assignments import compute_due_at, get_past_due_cutoff, reduce_assignment
from kitpoint.services.json_rows import declare_rows, encode_rows
from kitpoint.services.movements.references import describe_line

SELECT_ASSIGNMENTS = select(Assignment).where(
    Assignment.id.in_(bindparam("assignment_ids"))
    | (
        (Assignment.employee_id == bindparam("employee_id"))
        & Assignment.item_id.in_(bindparam("item_ids"))
        & Assignment.is_active
    )
)
NEW_ASSIGNMENTS = declare_rows(
    "assignments",
    [
        Assignment.id,
        Assignment.employee_id,
        Assignment.item_id,
        Assignment.point_id,
        Assignment.size,
        Assignment.issued_qty,
        Assignment.qty,
        Assignment.issued_at,
        Assignment.due_at,
    ],
)
INSERT_ASSIGNMENTS = (
    insert(Assignment)
    .from_select(NEW_ASSIGNMENTS.c.keys(), select(NEW_ASSIGNMENTS))
    .execution_options(dml_strategy="raw")
)


def load_assignments(movement: Movement) -> dict[UUID, Assignment]:
    """Return the assignments that the lines name, and those of their items that are held."""
    parameters = {
        "assignment_ids": [line.assignment_id or line.id for line in movement.lines],
        "employee_id": movement.employee_id,
        "item_ids": [line.item_id for line in movement.lines],
    }
    assignments = db.session.scalars(SELECT_ASSIGNMENTS, parameters)
    return {assignment.id: assignment for assignment in assignments}


def check_assignments(movement: Movement, assignments: dict[UUID, Assignment]) -> None:
    """Raise `ConflictError` unless `change_assignments` can apply every line."""
    handed_in_qty: Counter[UUID] = Counter()
    for line in movement.lines:
        if line.assignment_id is None:
            if line.id in assignments:
                raise ConflictError("line_id_conflict", f"Assignment {line.id} already exists.")
            continue
        assignment = assignments.get(line.assignment_id)
        if assignment is None or not is_assignment_of_line(assignment, movement, line):
            message = f"Assignment {line.assignment_id} of this employee, item and size is unknown."
            raise ConflictError("assignment_not_found", message, describe_line(line))
        handed_in_qty[assignment.id] += line.qty
        if handed_in_qty[assignment.id] > assignment.qty:
            message = f"Assignment {assignment.id} holds only {assignment.qty}."
            details = describe_line(line) | {"heldQty": assignment.qty}
            raise ConflictError("assignment_not_active", message, details)


def is_assignment_of_line(assignment: Assignment, movement: Movement, line: MovementLine) -> bool:
    return (
        assignment.employee_id == movement.employee_id
        and assignment.item_id == line.item_id
        and assignment.size == line.size
    )


def change_assignments(
    movement: Movement,
    assignments: dict[UUID, Assignment],
    items: dict[UUID, Item],
    time_zone: ZoneInfo,
) -> None:
    for line in movement.lines:
        if line.assignment_id is not None:
            closure = build_closure(movement, line.qty, ClosureCause.HANDED_IN)
            reduce_assignment(assignments[line.assignment_id], closure, get_final_status(line))

    issued_lines = [line for line in movement.lines if line.direction == LineDirection.OUT]
    consumable_ids = {
        line.item_id for line in issued_lines if not items[line.item_id].requires_return
    }
    past_due_cutoff = get_past_due_cutoff(movement.handed_over_at, time_zone)
    for held in assignments.values():
        if held.is_active and held.item_id in consumable_ids and held.due_at < past_due_cutoff:
            closure = build_closure(movement, held.qty, ClosureCause.CONSUMABLE_REPLACED)
            reduce_assignment(held, closure, AssignmentStatus.EXCHANGED)

    if issued_lines:
        rows = (
            build_assignment_row(movement, line, items[line.item_id], time_zone)
            for line in issued_lines
        )
        db.session.execute(INSERT_ASSIGNMENTS, {"assignments": encode_rows(rows)})


def build_assignment_row(
    movement: Movement, line: MovementLine, item: Item, time_zone: ZoneInfo
) -> dict[str, object]:
    return {
        "id": line.id,
        "employee_id": movement.employee_id,
        "item_id": line.item_id,
        "point_id": movement.point_id,
        "size": line.size,
        "issued_qty": line.qty,
        "qty": line.qty,
        "issued_at": movement.handed_over_at,
        "due_at": compute_due_at(movement.handed_over_at, item.lifespan_days, time_zone),
    }


def build_closure(movement: Movement, qty: int, cause: ClosureCause) -> AssignmentClosure:
    return AssignmentClosure(
        qty=qty,
        cause=cause,
        movement_id=movement.id,
        operator_id=movement.operator_id,
        closed_at=movement.handed_over_at,
    )


def get_final_status(line: MovementLine) -> AssignmentStatus:
    if line.reason is not None:
        return AssignmentStatus.EXCHANGED
    if line.condition == ReturnCondition.LOST:
        return AssignmentStatus.LOST
    return AssignmentStatus.RETURNED

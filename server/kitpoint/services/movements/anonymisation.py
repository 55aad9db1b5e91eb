"""The part of an employee's erasure that concerns movements and assignments."""

from uuid import UUID

from sqlalchemy import delete, select, update

from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment, AssignmentClosure, ClosureCause
from kitpoint.models.movement import Movement, MovementMedia
from kitpoint.services.assignments import close_without_movement
from kitpoint.services.live_updates import publish_change


def anonymise_employee_movements(employee_id: UUID, operator_id: UUID) -> None:
    """Close open assignments and erase personal data, keeping the lines and the ledger.

    The caller holds the employee's row lock, and deletes the files after the commit.
    """
    is_employee_assignment = Assignment.employee_id == employee_id
    held = db.session.scalars(
        select(Assignment).where(is_employee_assignment, Assignment.is_active)
    )
    for assignment in held.all():
        close_without_movement(assignment, ClosureCause.ERASURE, operator_id)
    assignment_ids = select(Assignment.id).where(is_employee_assignment)
    db.session.execute(
        update(AssignmentClosure)
        .where(AssignmentClosure.assignment_id.in_(assignment_ids))
        .values(reason=None)
    )

    is_employee_movement = Movement.employee_id == employee_id
    movement_ids = select(Movement.id).where(is_employee_movement)
    db.session.execute(delete(MovementMedia).where(MovementMedia.movement_id.in_(movement_ids)))
    db.session.execute(
        update(Movement)
        .where(is_employee_movement)
        .values(
            lat=None,
            lng=None,
            accuracy_m=None,
            face_score=None,
            declaration=None,
            content_hash=None,
            resolution_reason=None,
        )
    )
    publish_change("assignments")
    publish_change("movements")

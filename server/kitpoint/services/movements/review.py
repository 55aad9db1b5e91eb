"""Needs review: rejected movements, and applied ones whose media never arrived."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, union_all

from kitpoint.clock import get_current_time
from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.movement import MEDIA_GRACE_PERIOD, Movement, MovementMedia, MovementStatus
from kitpoint.models.operator import Operator
from kitpoint.schemas.base import SearchQuery
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.movements.application import apply_movement, publish_status
from kitpoint.services.movements.listing import build_employee_search_condition, paginate_movements
from kitpoint.services.movements.lookup import lock_movement
from kitpoint.services.movements.references import load_items, resolve_references
from kitpoint.services.paging import PageResult


def build_review_condition() -> ColumnElement[bool]:
    rejected_ids = select(Movement.id).where(Movement.status == MovementStatus.REJECTED)
    overdue_media_ids = (
        select(Movement.id)
        .join(Movement.media)
        .where(
            Movement.status == MovementStatus.APPLIED,
            Movement.received_at < get_current_time() - MEDIA_GRACE_PERIOD,
            MovementMedia.uploaded_at.is_(None),
            MovementMedia.waived_at.is_(None),
        )
    )
    # Each branch of a union reads its own partial index; an OR would scan every movement.
    return Movement.id.in_(
        union_all(rejected_ids.correlate(None), overdue_media_ids.correlate(None))
    )


def list_movements_for_review(query: SearchQuery) -> PageResult[Movement]:
    conditions = [build_review_condition()]
    if query.q:
        conditions.append(build_employee_search_condition(query.q))
    # Oldest first: a return can be applied only after the issue that it follows.
    return paginate_movements(conditions, query, newest_first=False)


def count_movements_for_review() -> int:
    statement = select(func.count()).select_from(Movement).where(build_review_condition())
    return db.session.scalars(statement).one()


def apply_rejected_movement(operator: Operator, movement_id: UUID) -> Movement:
    """Evaluate the movement again, without the checks of the sender's device and point."""
    movement, employee = lock_movement(movement_id)
    require_rejected(movement)
    items = load_items(line.item_id for line in movement.lines)
    references = resolve_references(movement, employee, items)
    # Reactivating an employee, item or point now is how an administrator corrects that cause.
    apply_movement(movement, references, judged_at=[movement.handed_over_at, get_current_time()])
    record_resolution(movement, operator, reason=None)
    return movement


def dismiss_movement(operator: Operator, movement_id: UUID, reason: str) -> Movement:
    movement, _employee = lock_movement(movement_id)
    require_rejected(movement)
    movement.status = MovementStatus.DISMISSED
    record_resolution(movement, operator, reason)
    publish_status(movement)
    return movement


def waive_missing_media(operator: Operator, movement_id: UUID) -> Movement:
    """Take the movement off the list. A file that arrives later is still stored."""
    movement, _employee = lock_movement(movement_id)
    if movement.has_overdue_media:
        for media in movement.media:
            if media.uploaded_at is None:
                media.waived_at = get_current_time()
        record_audit_entry(operator, "movement.media_waived", movement.id)
        publish_status(movement)
    return movement


def require_rejected(movement: Movement) -> None:
    if movement.status != MovementStatus.REJECTED:
        message = f"Movement {movement.id} is {movement.status}, not rejected."
        raise ConflictError("movement_not_rejected", message)


def record_resolution(movement: Movement, operator: Operator, reason: str | None) -> None:
    """Record who gave `movement` its current status."""
    movement.resolved_at = get_current_time()
    movement.resolved_by = operator.id
    # Free text about a deleted employee would never be erased.
    movement.resolution_reason = None if movement.is_employee_deleted else reason
    record_audit_entry(operator, f"movement.{movement.status}", movement.id)

"""Applying a stored movement: all of its lines, or none."""

from datetime import datetime

from kitpoint.models.movement import Movement, MovementStatus
from kitpoint.models.stock import StockEntryType
from kitpoint.services.live_updates import publish_change
from kitpoint.services.movements.assignment_effects import (
    change_assignments,
    check_assignments,
    load_assignments,
)
from kitpoint.services.movements.references import References, check_active, check_damage_photo
from kitpoint.services.movements.stock_effects import change_stock
from kitpoint.services.organisation import get_time_zone


def apply_movement(movement: Movement, references: References, judged_at: list[datetime]) -> None:
    """Change stock and assignments, or raise `ConflictError` having changed neither.

    The employee, items and point must have been active at one of the instants in `judged_at`.
    """
    check_active(movement, references, judged_at)
    if references.is_employee_deleted:
        change_stock(movement, StockEntryType.MOVEMENT, movement.operator_id)
    else:
        check_damage_photo(movement)
        assignments = load_assignments(movement)
        check_assignments(movement, assignments)
        time_zone = get_time_zone()
        # Every read is done: the stock rows, which all devices contend for, are locked last.
        change_stock(movement, StockEntryType.MOVEMENT, movement.operator_id)
        change_assignments(movement, assignments, references.items, time_zone)
    if movement.status == MovementStatus.REJECTED:
        movement.status = MovementStatus.APPLIED
        movement.rejection_code = None
        movement.rejection_details = None
    publish_effects(movement)


def publish_effects(movement: Movement) -> None:
    publish_change("stock", point_id=movement.point_id)
    publish_change("assignments")
    publish_status(movement)


def publish_status(movement: Movement) -> None:
    publish_change("movements", device_id=movement.sender_device_id)

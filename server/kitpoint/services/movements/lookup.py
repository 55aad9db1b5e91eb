"""Finding one movement on behalf of a caller."""

from uuid import UUID

from sqlalchemy import ColumnElement

from kitpoint.errors import NotFoundError
from kitpoint.models.employee import Employee
from kitpoint.models.movement import Movement
from kitpoint.services.callers import Caller
from kitpoint.services.locks import lock_employee
from kitpoint.services.records import get_record


def build_device_conditions(device_id: UUID) -> list[ColumnElement[bool]]:
    """Return one condition for what a device recorded, and one for what it only sent."""
    return [
        Movement.device_id == device_id,
        (Movement.sender_device_id == device_id)
        & (Movement.sender_device_id != Movement.device_id),
    ]


def get_visible_movement(caller: Caller, movement_id: UUID) -> Movement:
    """An administrator sees every movement; an operator only those of the device."""
    movement = get_record(Movement, movement_id)
    if not caller.is_admin:
        require_own_movement(caller, movement)
    return movement


def require_own_movement(caller: Caller, movement: Movement) -> None:
    if caller.require_approved_device().id not in {movement.device_id, movement.sender_device_id}:
        raise NotFoundError("Movement")


def lock_movement(movement_id: UUID) -> tuple[Movement, Employee | None]:
    """Take the locks that `record_movement` takes, in its order, and return the current rows."""
    employee = lock_employee(get_record(Movement, movement_id).employee_id)
    return get_record(Movement, movement_id, for_update=True), employee

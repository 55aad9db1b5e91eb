"""Receiving a movement from a device, any number of times, and applying it once."""

from uuid import UUID

from kitpoint.errors import ConflictError
from kitpoint.models.device import Device
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.movement import Movement, MovementStatus
from kitpoint.schemas.movement_requests import MovementCreate
from kitpoint.services.callers import Caller
from kitpoint.services.locks import lock_employee
from kitpoint.services.movements.application import apply_movement, publish_status
from kitpoint.services.movements.building import add_evidence, build_movement, hash_content
from kitpoint.services.movements.insertion import insert_movement
from kitpoint.services.movements.references import load_items, resolve_references
from kitpoint.services.records import get_record
from kitpoint.transactions import commit_transaction


def record_movement(caller: Caller, request: MovementCreate) -> tuple[Movement, bool]:
    """Return the stored movement, and whether this request created it.

    A movement that breaks a rule is committed as rejected before `ConflictError` is raised.
    """
    sender = caller.require_approved_device()
    employee = lock_employee(request.employee_id)
    items = load_items(line.item_id for line in request.lines)
    movement = build_movement(request, items)
    if employee is None or employee.deleted_at is None:
        add_evidence(movement, request)
    movement.sender_device_id = sender.id
    movement.uploaded_by = caller.operator.id
    # Most movements apply; inserting them in that status saves an update.
    movement.status = MovementStatus.APPLIED
    if insert_movement(movement):
        apply_or_reject(movement, employee, items, sender)
        return movement, True

    stored_movement = get_record(Movement, request.id, for_update=True)
    handle_resend(stored_movement, request, employee, items, sender)
    return stored_movement, False


def handle_resend(
    movement: Movement,
    request: MovementCreate,
    employee: Employee | None,
    items: dict[UUID, Item],
    sender: Device,
) -> None:
    if movement.is_employee_deleted:
        return
    if movement.content_hash != hash_content(request):
        message = f"Movement {movement.id} exists with different content."
        raise ConflictError("movement_id_conflict", message)
    # A device that lost its token and was bound again has a new id but the same outbox. It must
    # still be able to upload the media and see the status.
    movement.sender_device_id = sender.id
    if movement.status == MovementStatus.REJECTED:
        apply_or_reject(movement, employee, items, sender)


def apply_or_reject(
    movement: Movement, employee: Employee | None, items: dict[UUID, Item], sender: Device
) -> None:
    try:
        check_sender(movement, sender)
        references = resolve_references(movement, employee, items)
        apply_movement(movement, references, judged_at=[movement.handed_over_at])
    except ConflictError as error:
        commit_rejection(movement.id, error)
        details = error.details | {"status": MovementStatus.REJECTED}
        raise ConflictError(error.code, error.message, details) from None


def commit_rejection(movement_id: UUID, error: ConflictError) -> None:
    movement = get_record(Movement, movement_id)
    movement.status = MovementStatus.REJECTED
    movement.rejection_code = error.code
    movement.rejection_details = error.details
    publish_status(movement)
    commit_transaction()


def check_sender(movement: Movement, sender: Device) -> None:
    if movement.device_id != sender.id:
        raise ConflictError("device_mismatch", f"deviceId is not the sender's id {sender.id}.")
    if movement.point_id != sender.point_id:
        raise ConflictError("point_mismatch", f"pointId is not the sender's {sender.point_id}.")

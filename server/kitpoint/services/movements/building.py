"""Turning the body of `POST /movements` into rows."""

import hashlib
from datetime import timedelta
from uuid import UUID

from kitpoint.clock import get_current_time
from kitpoint.models.item import Item
from kitpoint.models.movement import IdentMethod, MediaKind, Movement, MovementLine, MovementMedia
from kitpoint.schemas.movement_requests import MovementCreate, MovementLineCreate
from kitpoint.services.faces.match_tokens import verify_match_token

MAX_LOCATION_ACCURACY_M = 100


def hash_content(request: MovementCreate) -> bytes:
    # Without defaults, an optional field added later does not change the hash of an old body.
    return hashlib.sha256(request.model_dump_json(exclude_defaults=True).encode()).digest()


def build_movement(request: MovementCreate, items: dict[UUID, Item]) -> Movement:
    """Return the movement without personal data, which `add_evidence` adds."""
    received_at = get_current_time()
    corrected_time = request.created_at + timedelta(milliseconds=request.clock_offset_ms)
    return Movement(
        id=request.id,
        type=request.type,
        employee_id=request.employee_id,
        operator_id=request.operator_id,
        point_id=request.point_id,
        device_id=request.device_id,
        item_ids=[line.item_id for line in request.lines],
        ident_method=IdentMethod.MANUAL,
        created_at=request.created_at,
        clock_offset_ms=request.clock_offset_ms,
        handed_over_at=min(corrected_time, received_at),
        received_at=received_at,
        lines=[
            build_line(line, position, items.get(line.item_id))
            for position, line in enumerate(request.lines)
        ],
        media=[],
    )


def build_line(request: MovementLineCreate, position: int, item: Item | None) -> MovementLine:
    """Prefer the item's description that the employee signed for to the catalog's current one."""
    description: dict[str, str | None] = {"item_name": "", "sku": ""}
    if item is not None:
        description = {"item_name": item.name, "sku": item.sku}
        # A line that describes its item and has no certificate had none at handover.
        if request.item_name is None:
            description["certificate_number"] = item.certificate_number
    columns = request.model_dump(by_alias=False, exclude_none=True)
    return MovementLine(position=position, **description | columns)


def add_evidence(movement: Movement, request: MovementCreate) -> None:
    movement.content_hash = hash_content(request)
    movement.declaration = request.declaration
    movement.media = [
        MovementMedia(id=request.signature_id, kind=MediaKind.SIGNATURE, position=0),
        *(
            MovementMedia(id=photo.id, kind=MediaKind.PHOTO, position=index, line_id=photo.line_id)
            for index, photo in enumerate(request.photos, start=1)
        ),
    ]
    if has_usable_location(request):
        movement.lat, movement.lng = request.lat, request.lng
        movement.accuracy_m = request.accuracy_m
    if request.ident_method == IdentMethod.FACE:
        movement.face_score = verify_match_token(
            request.match_token,
            employee_id=request.employee_id,
            device_id=request.device_id,
            handed_over_at=movement.handed_over_at,
        )
        if movement.face_score is not None:
            movement.ident_method = IdentMethod.FACE


def has_usable_location(request: MovementCreate) -> bool:
    return (
        request.lat is not None
        and request.lng is not None
        and request.accuracy_m is not None
        and request.accuracy_m <= MAX_LOCATION_ACCURACY_M
    )

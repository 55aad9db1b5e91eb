"""The signature and photo files of a movement."""

import hashlib
from pathlib import Path
from uuid import UUID

from kitpoint.clock import get_current_time
from kitpoint.errors import ConflictError, NotFoundError
from kitpoint.extensions import db
from kitpoint.models.movement import MovementMedia
from kitpoint.services.callers import Caller
from kitpoint.services.media import get_movement_media_path, store_file, verify_image
from kitpoint.services.movements.application import publish_status
from kitpoint.services.movements.lookup import (
    get_visible_movement,
    lock_movement,
    require_own_movement,
)


def store_movement_media(caller: Caller, movement_id: UUID, media_id: UUID, content: bytes) -> None:
    """Store a file that the movement announced. The same bytes may be sent again."""
    # The employee's lock is held until the commit, so an erasure cannot miss this file.
    movement, _employee = lock_movement(movement_id)
    if movement.is_employee_deleted:
        return
    require_own_movement(caller, movement)
    media = db.session.get(MovementMedia, (movement_id, media_id))
    if media is None:
        raise NotFoundError("Media")
    digest = hashlib.sha256(content).digest()
    if media.sha256 not in {None, digest}:
        raise ConflictError("media_conflict", f"Media {media_id} exists with different content.")

    media.content_type = verify_image(content)
    # Writing again on a resend restores a file that a backup of the media directory lacks.
    store_file(get_movement_media_path(movement.employee_id, movement_id, media_id), content)
    media.sha256 = digest
    media.uploaded_at = media.uploaded_at or get_current_time()
    publish_status(movement)


def get_movement_media(caller: Caller, movement_id: UUID, media_id: UUID) -> tuple[Path, str]:
    """Return the path and the MIME type of an uploaded file."""
    movement = get_visible_movement(caller, movement_id)
    media = db.session.get(MovementMedia, (movement_id, media_id))
    path = get_movement_media_path(movement.employee_id, movement_id, media_id)
    if media is None or media.content_type is None or not path.is_file():
        raise NotFoundError("Media")
    return path, media.content_type

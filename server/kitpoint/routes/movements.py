from uuid import UUID

from flask import Blueprint, Response, send_file

from kitpoint.api.access import Access
from kitpoint.api.routing import MEGABYTE, Reply, route
from kitpoint.schemas.base import Page, SearchQuery
from kitpoint.schemas.movement_requests import MovementCreate
from kitpoint.schemas.movements import (
    MediaReceipt,
    MediaUpload,
    MovementQuery,
    MovementResolution,
    MovementResponse,
    MovementResult,
    MovementSummary,
    ReviewCountResponse,
)
from kitpoint.services.callers import Caller
from kitpoint.services.media import MAX_IMAGE_BYTES, read_upload
from kitpoint.services.movements import evidence, listing, lookup, recording, reversal, review

blueprint = Blueprint("movements", __name__)

MEDIA_RULE = "/movements/<movement_id>/media/<media_id>"


@route(
    blueprint, "POST", "/movements", Access.APPROVED_DEVICE, status=(201, 200), max_concurrency=2
)
def record_movement(body: MovementCreate, caller: Caller) -> Reply[MovementResult]:
    """Record a movement. A resend gets 200; a 409 with `details.status` was stored as rejected."""
    movement, is_new = recording.record_movement(caller, body)
    return Reply(MovementResult.model_validate(movement), 201 if is_new else 200)


@route(blueprint, "GET", "/movements", Access.APPROVED_DEVICE_OR_ADMIN)
def list_movements(query: MovementQuery, caller: Caller) -> Page[MovementSummary]:
    """List movements, newest first. An operator sees only the device's."""
    return Page[MovementSummary].model_validate(listing.list_movements(caller, query))


@route(blueprint, "GET", "/movements/<movement_id>", Access.APPROVED_DEVICE_OR_ADMIN)
def get_movement(movement_id: UUID, caller: Caller) -> MovementResponse:
    return MovementResponse.model_validate(lookup.get_visible_movement(caller, movement_id))


@route(
    blueprint, "PUT", MEDIA_RULE, Access.APPROVED_DEVICE, max_body_bytes=MAX_IMAGE_BYTES + MEGABYTE
)
def upload_movement_media(
    movement_id: UUID, media_id: UUID, form: MediaUpload, caller: Caller
) -> MediaReceipt:
    """Store the signature or a photo, as JPEG or PNG."""
    evidence.store_movement_media(caller, movement_id, media_id, read_upload(form.file))
    return MediaReceipt(id=media_id)


@route(
    blueprint,
    "GET",
    MEDIA_RULE,
    Access.APPROVED_DEVICE_OR_ADMIN,
    file_types=("image/jpeg", "image/png"),
)
def get_movement_media(movement_id: UUID, media_id: UUID, caller: Caller) -> Response:
    path, content_type = evidence.get_movement_media(caller, movement_id, media_id)
    return send_file(path, content_type, conditional=False)


@route(blueprint, "GET", "/movements/review", Access.ADMIN)
def list_movements_for_review(query: SearchQuery) -> Page[MovementSummary]:
    """List rejected movements and those whose media never arrived, oldest first."""
    return Page[MovementSummary].model_validate(review.list_movements_for_review(query))


@route(blueprint, "GET", "/movements/review/count", Access.ADMIN)
def count_movements_for_review() -> ReviewCountResponse:
    return ReviewCountResponse(count=review.count_movements_for_review())


@route(blueprint, "POST", "/movements/<movement_id>/apply", Access.ADMIN)
def apply_movement(movement_id: UUID, caller: Caller) -> MovementResult:
    return MovementResult.model_validate(
        review.apply_rejected_movement(caller.operator, movement_id)
    )


@route(blueprint, "POST", "/movements/<movement_id>/dismiss", Access.ADMIN)
def dismiss_movement(movement_id: UUID, body: MovementResolution, caller: Caller) -> MovementResult:
    return MovementResult.model_validate(
        review.dismiss_movement(caller.operator, movement_id, body.reason)
    )


@route(blueprint, "POST", "/movements/<movement_id>/reverse", Access.ADMIN)
def reverse_movement(movement_id: UUID, body: MovementResolution, caller: Caller) -> MovementResult:
    return MovementResult.model_validate(
        reversal.reverse_movement(caller.operator, movement_id, body.reason)
    )


@route(blueprint, "POST", "/movements/<movement_id>/waive-media", Access.ADMIN)
def waive_missing_media(movement_id: UUID, caller: Caller) -> MovementResult:
    return MovementResult.model_validate(review.waive_missing_media(caller.operator, movement_id))

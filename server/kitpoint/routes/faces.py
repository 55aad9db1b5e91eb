from uuid import UUID

from flask import Blueprint, Response

from kitpoint.api.access import Access
from kitpoint.api.routing import MEGABYTE, route
from kitpoint.schemas.faces import (
    MAX_ENROLMENT_IMAGE_COUNT,
    FaceConsentResponse,
    FaceEnrolmentForm,
    FaceEnrolmentResponse,
    FaceMatchForm,
    FaceMatchResponse,
)
from kitpoint.services.callers import Caller
from kitpoint.services.faces import consent, enrolment
from kitpoint.services.faces.matching import identify_employee
from kitpoint.services.media import MAX_IMAGE_BYTES, read_upload

blueprint = Blueprint("faces", __name__)

MAX_MATCH_BYTES = MAX_IMAGE_BYTES + MEGABYTE
MAX_ENROLMENT_BYTES = (MAX_ENROLMENT_IMAGE_COUNT + 1) * MAX_IMAGE_BYTES + MEGABYTE


@route(blueprint, "POST", "/faces/match", Access.APPROVED_DEVICE, max_body_bytes=MAX_MATCH_BYTES)
def match_face(form: FaceMatchForm, caller: Caller) -> FaceMatchResponse:
    """Return the best candidate if it scores at least 0.80, with any others within 0.03 of it."""
    device = caller.require_approved_device()
    return FaceMatchResponse(candidates=identify_employee(read_upload(form.image), device.id))


@route(
    blueprint,
    "PUT",
    "/employees/<employee_id>/face",
    Access.ADMIN,
    max_body_bytes=MAX_ENROLMENT_BYTES,
)
def enrol_face(employee_id: UUID, form: FaceEnrolmentForm, caller: Caller) -> FaceEnrolmentResponse:
    """Enrol a face. The error for an unusable photo has its position in `details.imageIndex`."""
    return enrolment.enrol_face(
        employee_id,
        images=[read_upload(image) for image in form.images],
        consent_signature=read_upload(form.consent_signature),
        consent_text=form.consent_text,
        operator=caller.operator,
    )


@route(blueprint, "DELETE", "/employees/<employee_id>/face", Access.ADMIN, status=204)
def withdraw_face_consent(employee_id: UUID, caller: Caller) -> None:
    consent.withdraw_consent(caller.operator, employee_id)


@route(blueprint, "GET", "/employees/<employee_id>/consent", Access.ADMIN)
def get_face_consent(employee_id: UUID) -> FaceConsentResponse:
    return consent.get_current_consent(employee_id)


@route(blueprint, "GET", "/employees/<employee_id>/photo", Access.ADMIN, file_types=("image/jpeg",))
def get_reference_photo(employee_id: UUID) -> Response:
    return Response(consent.get_reference_photo(employee_id), mimetype="image/jpeg")

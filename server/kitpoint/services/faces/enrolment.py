"""Turns an employee's signed consent and photos into a face template."""

from collections.abc import Sequence
from uuid import UUID

import numpy as np
from PIL import Image, ImageStat

from kitpoint.errors import ApiError, ConflictError, UnprocessableError
from kitpoint.models.operator import Operator
from kitpoint.schemas.employees import EmployeeResponse
from kitpoint.schemas.faces import FaceEnrolmentResponse
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.employees import lock_editable_employee
from kitpoint.services.faces.consent import record_consent
from kitpoint.services.faces.encoder import DetectedFace, encode_largest_face
from kitpoint.services.faces.images import encode_reference_photo, encode_signature, read_photo
from kitpoint.services.faces.matching import describe_matches, match_embedding
from kitpoint.services.faces.scoring import compute_distances, normalise_vector
from kitpoint.services.faces.templates import store_template
from kitpoint.services.live_updates import publish_change
from kitpoint.transactions import commit_transaction

# The cosine equivalent of dlib's own tolerance for "the same person" (Euclidean distance 0.6).
MAX_DISTANCE_BETWEEN_PHOTOS = 0.09
DARK_PHOTO_MEAN_LEVEL = 30


def enrol_face(
    employee_id: UUID,
    *,
    images: Sequence[bytes],
    consent_signature: bytes,
    consent_text: str,
    operator: Operator,
) -> FaceEnrolmentResponse:
    """Store the face, replacing an earlier one, and report other employees whom it matches."""
    # Photos queue for the encoder. Holding a connection meanwhile would starve other requests.
    commit_transaction()
    signature_png = encode_signature(consent_signature)
    faces = [_encode_enrolment_photo(image, index) for index, image in enumerate(images)]
    embeddings = np.array([normalise_vector(face.embedding) for face in faces])
    if compute_distances(embeddings[0], embeddings).max() > MAX_DISTANCE_BETWEEN_PHOTOS:
        raise UnprocessableError("photos_differ", "The images do not show the same person.")
    template = embeddings.mean(axis=0, dtype=np.float32)
    similar_employees = describe_matches(match_embedding(template, excluded_id=employee_id))

    employee = lock_editable_employee(employee_id)
    if not employee.active:
        raise ConflictError("enrolment_needs_active_employee", "The employee is inactive.")
    record_consent(employee, consent_text, signature_png, operator)
    store_template(employee.id, template, encode_reference_photo(faces[0].portrait))
    record_audit_entry(operator, "employee.face_enrolled", employee.id)
    publish_change("employees")
    return FaceEnrolmentResponse(
        **dict(EmployeeResponse.model_validate(employee)), similar_employees=similar_employees
    )


def _encode_enrolment_photo(image: bytes, index: int) -> DetectedFace:
    try:
        return _encode_only_face(read_photo(image))
    except ApiError as error:
        error.details["imageIndex"] = index
        raise


def _encode_only_face(photo: Image.Image) -> DetectedFace:
    face = encode_largest_face(photo)
    # Brightness only explains a failed detection. As a test of its own it would reject dark skin.
    if face is None and ImageStat.Stat(photo.convert("L")).mean[0] < DARK_PHOTO_MEAN_LEVEL:
        raise UnprocessableError("photo_too_dark", "The image is too dark to find a face.")
    if face is None:
        raise UnprocessableError("no_face_detected", "The image has no detectable face.")
    if face.face_count > 1:
        raise UnprocessableError("multiple_faces", f"The image has {face.face_count} faces.")
    return face

"""Identifies the employee in a camera frame. The frame is never stored or logged."""

from collections.abc import Callable
from uuid import UUID

from flask import current_app
from sqlalchemy import select

from kitpoint.clock import get_current_time
from kitpoint.errors import ConflictError, UnprocessableError
from kitpoint.extensions import db
from kitpoint.models.employee import Employee
from kitpoint.models.face import FaceTemplate
from kitpoint.schemas.faces import FaceCandidate, MatchedEmployee
from kitpoint.services.faces.encoder import encode_largest_face
from kitpoint.services.faces.images import build_data_uri, read_photo
from kitpoint.services.faces.match_tokens import create_match_token
from kitpoint.services.faces.scoring import (
    Vector,
    compute_distances,
    compute_scores,
    select_candidate_indices,
)
from kitpoint.services.faces.templates import get_template_matrix
from kitpoint.services.organisation import get_organisation
from kitpoint.transactions import commit_transaction

# From a frame to the candidates' scores by employee id, best first.
type FaceMatcher = Callable[[bytes], dict[UUID, float]]


def identify_employee(frame: bytes, device_id: UUID) -> list[FaceCandidate]:
    if not get_organisation().face_matching_enabled:
        raise ConflictError("face_matching_disabled", "The organisation has face matching off.")
    # Frames queue for the encoder. Holding a connection meanwhile would starve other requests.
    commit_transaction()
    matcher: FaceMatcher = current_app.extensions.get("face_matcher", match_frame)
    matches = describe_matches(matcher(frame))
    matched_at = get_current_time()
    return [
        FaceCandidate(
            **dict(match),
            match_token=create_match_token(
                employee_id=match.employee_id,
                device_id=device_id,
                score=match.score,
                matched_at=matched_at,
            ),
        )
        for match in matches
    ]


def match_frame(frame: bytes) -> dict[UUID, float]:
    face = encode_largest_face(read_photo(frame))
    if face is None:
        raise UnprocessableError("no_face_detected", "The image has no detectable face.")
    return match_embedding(face.embedding)


def match_embedding(embedding: Vector, excluded_id: UUID | None = None) -> dict[UUID, float]:
    matrix = get_template_matrix()
    distances = compute_distances(embedding, matrix.embeddings)
    if excluded_id and excluded_id in matrix.employee_ids:
        distances[matrix.employee_ids.index(excluded_id)] = float("inf")
    scores = compute_scores(distances)
    return {
        matrix.employee_ids[index]: round(float(scores[index]), 4)
        for index in select_candidate_indices(scores)
    }


def describe_matches(scores: dict[UUID, float]) -> list[MatchedEmployee]:
    """Add names and photos. The join drops anyone whose face was erased since the search."""
    rows = db.session.execute(
        select(
            Employee.id,
            Employee.name,
            Employee.badge_no,
            Employee.department,
            FaceTemplate.reference_jpeg,
        )
        .join(FaceTemplate)
        .where(Employee.id.in_(scores))
    )
    matches = [
        MatchedEmployee(
            employee_id=row.id,
            score=scores[row.id],
            name=row.name,
            badge_no=row.badge_no,
            department=row.department,
            photo=build_data_uri("image/jpeg", row.reference_jpeg),
        )
        for row in rows
    ]
    return sorted(matches, key=lambda match: (-match.score, match.employee_id))

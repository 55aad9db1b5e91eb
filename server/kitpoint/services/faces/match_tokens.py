"""Signed proof that the server matched an employee's face on a device."""

from datetime import datetime, timedelta
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer

from kitpoint.settings import get_settings

VALIDITY_PERIOD = timedelta(hours=1)
# The handover time comes from the device's corrected clock, which may lag the server's a little.
CLOCK_TOLERANCE = timedelta(minutes=2)


def create_match_token(
    *, employee_id: UUID, device_id: UUID, score: float, matched_at: datetime
) -> str:
    payload = [str(employee_id), str(device_id), score, matched_at.isoformat()]
    return _build_serializer().dumps(payload)


def verify_match_token(
    token: str | None, *, employee_id: UUID, device_id: UUID, handed_over_at: datetime
) -> float | None:
    """Return the score if `token` covers this handover. The time of upload is irrelevant."""
    try:
        token_employee_id, token_device_id, score, matched_at = _build_serializer().loads(
            token or ""
        )
    except BadData:
        return None
    if (token_employee_id, token_device_id) != (str(employee_id), str(device_id)):
        return None
    elapsed = handed_over_at - datetime.fromisoformat(matched_at)
    return float(score) if -CLOCK_TOLERANCE <= elapsed <= VALIDITY_PERIOD else None


def _build_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt="face-match")

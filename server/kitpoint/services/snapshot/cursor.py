"""The signed cursor that a device returns with its next request."""

from dataclasses import astuple, dataclass

from itsdangerous import BadData, URLSafeSerializer

from kitpoint.settings import get_settings


@dataclass(frozen=True)
class Cursor:
    # The snapshot at the end of the last complete pass. None during a full fetch.
    since: str | None = None
    # Within a pass: the snapshot of its first page, and the last row served.
    pass_start: str | None = None
    section_index: int = 0
    after_id: str | None = None


def encode_cursor(cursor: Cursor, scope: str) -> str:
    return build_serializer(scope).dumps(astuple(cursor))


def decode_cursor(token: str | None, scope: str) -> Cursor | None:
    """Return None unless `token` came from `encode_cursor` with the same `scope`."""
    try:
        return Cursor(*build_serializer(scope).loads(token or ""))
    except (BadData, UnicodeError):
        return None


def build_serializer(scope: str) -> URLSafeSerializer:
    secret_key = get_settings().secret_key.get_secret_value()
    return URLSafeSerializer(secret_key, salt=f"snapshot-cursor {scope}")

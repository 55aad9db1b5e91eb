"""The secret that identifies a device. Only its hash is stored."""

import hashlib
import secrets

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from kitpoint.extensions import db
from kitpoint.models.device import Device

FIND_DEVICE = (
    select(Device)
    .where(Device.token_hash == bindparam("token_hash"))
    .options(joinedload(Device.point, innerjoin=True))
)


def generate_device_token() -> str:
    return secrets.token_urlsafe(32)


def hash_device_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def find_device_by_token(token: str | None) -> Device | None:
    if not token:
        return None
    return db.session.scalar(FIND_DEVICE, {"token_hash": hash_device_token(token)})

"""The secret that identifies a device. Only its hash is stored."""

import hashlib
import secrets


def generate_device_token() -> str:
    return secrets.token_urlsafe(32)


def hash_device_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()

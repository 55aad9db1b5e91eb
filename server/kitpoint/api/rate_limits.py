"""Limits on the public sign-in routes. The counters are shared through the Redis server."""

import hashlib

from flask import request

from kitpoint.extensions import limiter
from kitpoint.settings import get_settings


def check_address_limit() -> None:
    """Count this request against the route's limit for the client's address."""
    with limiter.shared_limit(
        get_settings().sign_in_limit_per_address, scope=str(request.endpoint)
    ):
        return


def check_email_limit(email: str) -> None:
    # The key appears in the Redis server and in Flask-Limiter's log.
    key = hashlib.sha256(email.encode()).hexdigest()
    with limiter.shared_limit(
        get_settings().sign_in_limit_per_email, scope="email", key_func=lambda: key
    ):
        return

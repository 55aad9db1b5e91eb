"""Access levels, checked before a request's input is parsed."""

import enum

from flask import request

from kitpoint.services.callers import Caller
from kitpoint.services.sessions import authenticate_caller

DEVICE_TOKEN_HEADER = "X-Device-Token"


class Access(enum.StrEnum):
    PUBLIC = "public"
    REFRESH_TOKEN = "refresh_token"
    SIGNED_IN = "signed_in"
    APPROVED_DEVICE = "approved_device"
    APPROVED_DEVICE_OR_ADMIN = "approved_device_or_admin"
    ADMIN = "admin"


def authorize_request(access: Access) -> Caller | None:
    if access == Access.PUBLIC:
        return None
    caller = authenticate_caller(
        get_bearer_token(),
        "refresh" if access == Access.REFRESH_TOKEN else "access",
        request.headers.get(DEVICE_TOKEN_HEADER),
    )
    if access == Access.ADMIN:
        caller.require_admin()
    elif access == Access.APPROVED_DEVICE or (
        access == Access.APPROVED_DEVICE_OR_ADMIN and not caller.is_admin
    ):
        caller.require_approved_device()
    return caller


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer":
        return ""
    return authorization.token or ""

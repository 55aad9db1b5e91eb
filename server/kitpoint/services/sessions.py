"""Operator sessions and their tokens."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import ExpiredSignatureError, PyJWTError
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import joinedload

from kitpoint.clock import get_current_time
from kitpoint.errors import ForbiddenError, UnauthorizedError
from kitpoint.extensions import db
from kitpoint.models.authentication import OperatorSession
from kitpoint.models.device import Device
from kitpoint.models.operator import Operator
from kitpoint.services.callers import Caller
from kitpoint.services.device_tokens import hash_device_token

type TokenType = Literal["access", "refresh"]

FIND_CALLER = (
    select(OperatorSession, Device)
    .outerjoin(Device, Device.token_hash == bindparam("device_token_hash"))
    .where(OperatorSession.id == bindparam("session_id"))
    .options(joinedload(Device.point))
)


@dataclass(frozen=True)
class SignIn:
    access_token: str
    refresh_token: str
    operator: Operator


def start_session(operator: Operator) -> SignIn:
    if not operator.active:
        raise ForbiddenError("account_disabled", "The account is disabled.")
    session = OperatorSession(operator=operator)
    db.session.add(session)
    db.session.flush()
    identity = str(session.id)
    return SignIn(create_access_token(identity), create_refresh_token(identity), operator)


def authenticate_caller(token: str, token_type: TokenType, device_token: str | None) -> Caller:
    parameters = {
        "session_id": decode_session_id(token, token_type),
        "device_token_hash": hash_device_token(device_token) if device_token else None,
    }
    row = db.session.execute(FIND_CALLER, parameters).one_or_none()
    if row is None or not row.OperatorSession.operator.active:
        raise UnauthorizedError("session_ended", "The session has ended.")
    return Caller(row.OperatorSession, row.Device)


def decode_session_id(token: str, token_type: TokenType) -> UUID:
    try:
        claims = decode_token(token)
    except ExpiredSignatureError:
        raise UnauthorizedError("token_expired", "The access token has expired.") from None
    except (PyJWTError, JWTExtendedException, UnicodeError):
        raise UnauthorizedError("unauthorized", "The bearer token is missing or invalid.") from None
    if claims["type"] != token_type:
        raise UnauthorizedError("unauthorized", f"Expected a token of type {token_type}.")
    return UUID(claims["sub"])


def refresh_session(session: OperatorSession) -> str:
    """Return a new access token.

    The refresh token is not rotated: a lost reply would otherwise sign the operator out.
    """
    session.refreshed_at = get_current_time()
    access_token: str = create_access_token(str(session.id))
    return access_token


def end_session(session: OperatorSession) -> None:
    db.session.execute(delete(OperatorSession).where(OperatorSession.id == session.id))


def end_all_sessions(operator: Operator) -> None:
    db.session.execute(delete(OperatorSession).where(OperatorSession.operator_id == operator.id))

"""Operator sessions and their tokens."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import ExpiredSignatureError, PyJWTError
from sqlalchemy import bindparam, delete, select

from kitpoint.clock import get_current_time
from kitpoint.errors import ForbiddenError, UnauthorizedError
from kitpoint.extensions import db
from kitpoint.models.authentication import OperatorSession
from kitpoint.models.operator import Operator

FIND_SESSION = select(OperatorSession).where(OperatorSession.id == bindparam("session_id"))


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


def authenticate_session(token: str, token_type: Literal["access", "refresh"]) -> OperatorSession:
    try:
        claims = decode_token(token)
    except ExpiredSignatureError:
        raise UnauthorizedError("token_expired", "The access token has expired.") from None
    except (PyJWTError, JWTExtendedException, UnicodeError):
        raise UnauthorizedError("unauthorized", "The bearer token is missing or invalid.") from None
    if claims["type"] != token_type:
        raise UnauthorizedError("unauthorized", f"Expected a token of type {token_type}.")
    session = db.session.scalar(FIND_SESSION, {"session_id": UUID(claims["sub"])})
    if session is None or not session.operator.active:
        raise UnauthorizedError("session_ended", "The session has ended.")
    return session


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

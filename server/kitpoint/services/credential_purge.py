"""Removal of sign-in data that can no longer be used."""

from datetime import timedelta

from sqlalchemy import delete

from kitpoint.clock import get_current_time
from kitpoint.extensions import db
from kitpoint.models.authentication import OperatorSession, PasskeyChallenge, SignInCode

# Long enough for a field device that stays offline for a season.
MAX_SESSION_IDLE_TIME = timedelta(days=180)


def purge_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= now))
    db.session.execute(
        delete(OperatorSession).where(OperatorSession.refreshed_at <= now - MAX_SESSION_IDLE_TIME)
    )

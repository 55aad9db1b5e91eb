from datetime import timedelta

from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy.exc import OperationalError

from kitpoint.services import credential_purge, sign_in_codes
from kitpoint.transactions import commit_transaction

BEAT_SCHEDULE = {
    "purge-expired-credentials": {
        "task": "kitpoint.tasks.auth.purge_expired_credentials",
        "schedule": timedelta(hours=1),
    }
}


@shared_task(
    autoretry_for=(OSError, OperationalError, SoftTimeLimitExceeded),
    retry_backoff=2,
    retry_backoff_max=30,
    max_retries=10,
    # Flask-Mail sets no socket timeout.
    soft_time_limit=30,
)
def send_sign_in_code(email: str) -> None:
    """The code is made here, so it never passes through the broker, and the request takes the
    same time for known and unknown emails."""
    sign_in_codes.send_sign_in_code(email)


@shared_task
def purge_expired_credentials() -> None:
    credential_purge.purge_expired_credentials()
    commit_transaction()

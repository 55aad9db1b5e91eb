from datetime import timedelta

from celery import shared_task

from kitpoint.services import erasure
from kitpoint.services.faces import consent
from kitpoint.transactions import commit_transaction


@shared_task
def erase_remaining_media() -> None:
    erasure.erase_remaining_media()
    commit_transaction()


@shared_task
def erase_expired_faces() -> None:
    consent.erase_expired_faces()
    commit_transaction()


BEAT_SCHEDULE = {
    "erase-remaining-media": {
        "task": erase_remaining_media.name,
        "schedule": timedelta(minutes=10),
    },
    "erase-expired-faces": {"task": erase_expired_faces.name, "schedule": timedelta(hours=1)},
}

"""Celery's configuration."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from kitpoint.discovery import import_submodules

BROKER_TIMEOUT_SECONDS = 1


def create_celery(app: Flask, broker_url: str) -> Celery:
    class AppContextTask(Task):  # type: ignore[misc]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=broker_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # A request must not wait for an unreachable broker.
        broker_transport_options={
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        task_ignore_result=True,
        # Every task is idempotent, so the task of a killed worker is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        beat_schedule={
            name: entry
            for module in import_submodules("kitpoint.tasks")
            for name, entry in getattr(module, "BEAT_SCHEDULE", {}).items()
        },
    )
    celery.set_default()
    return celery

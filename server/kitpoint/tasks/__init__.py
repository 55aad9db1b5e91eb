"""Celery tasks. A module may list its periodic tasks in `BEAT_SCHEDULE`."""

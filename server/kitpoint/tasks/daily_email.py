from celery import shared_task
from celery.schedules import crontab

from kitpoint.services import daily_email

# The organisation's time zone is a setting, so the task polls and the service decides what is due.
BEAT_SCHEDULE = {
    "send-daily-emails": {
        "task": "kitpoint.tasks.daily_email.send_daily_emails",
        "schedule": crontab(minute="*/15"),
    }
}


# Flask-Mail sets no socket timeout.
@shared_task(soft_time_limit=120)
def send_daily_emails() -> None:
    daily_email.send_due_daily_emails()

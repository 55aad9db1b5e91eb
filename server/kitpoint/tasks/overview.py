from celery import shared_task
from celery.schedules import crontab

from kitpoint.services.overview.findings import refresh_findings
from kitpoint.transactions import commit_transaction

# Every reader refreshes the findings too. This task precomputes each new day's full pass.
BEAT_SCHEDULE = {
    "refresh-overview-findings": {
        "task": "kitpoint.tasks.overview.refresh_overview_findings",
        "schedule": crontab(minute="*/5"),
    }
}


@shared_task
def refresh_overview_findings() -> None:
    refresh_findings()
    commit_transaction()

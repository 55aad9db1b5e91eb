"""The administrators' daily email about what is overdue, low or waiting for review."""

import logging
from dataclasses import dataclass
from datetime import date, time
from typing import Any

from babel.dates import format_date
from babel.numbers import format_decimal
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kitpoint.clock import get_current_time
from kitpoint.extensions import db
from kitpoint.models.daily_email import DailyEmailRun
from kitpoint.models.operator import Operator, OperatorRole
from kitpoint.models.organisation import Language
from kitpoint.models.overview import AssignmentFlag
from kitpoint.services.mail import send_mail
from kitpoint.services.movements.review import count_movements_for_review
from kitpoint.services.organisation import get_operator_language, get_organisation
from kitpoint.services.overview.calendar import get_report_calendar
from kitpoint.services.overview.figures import count_flagged_assignments, list_low_stock
from kitpoint.services.overview.findings import refresh_findings
from kitpoint.services.translations import get_locale, translate, translate_size
from kitpoint.transactions import commit_transaction, roll_back_transaction

logger = logging.getLogger(__name__)

LOCAL_SEND_TIME = time(7, 0)
MAX_LOW_STOCK_LINES = 10


@dataclass(frozen=True)
class DailySummary:
    """Holds no employee's name, because an erasure cannot reach a mailbox."""

    day: date
    overdue_count: int
    review_count: int
    low_stock: list[Any]

    @property
    def needs_attention(self) -> bool:
        return bool(self.overdue_count or self.review_count or self.low_stock)


def send_due_daily_emails() -> None:
    """Send today's email to each administrator who has not had it. Safe to call at any time."""
    calendar = get_report_calendar()
    if get_current_time().astimezone(calendar.time_zone).time() < LOCAL_SEND_TIME:
        return
    recipients = list_pending_recipients(calendar.today)
    if not recipients:
        return
    summary = build_summary()
    # Releases the findings' lock, which must not be held while the mail server answers.
    commit_transaction()
    for recipient in recipients:
        try:
            if claim_day(recipient, calendar.today) and summary.needs_attention:
                send_summary(recipient, summary)
        except OSError as error:
            # The rollback releases the claim, so the next run tries again.
            roll_back_transaction()
            logger.warning("Daily email to %s failed: %s", recipient.id, type(error).__name__)
        else:
            commit_transaction()


def list_pending_recipients(today: date) -> list[Operator]:
    processed_ids = select(DailyEmailRun.operator_id).where(DailyEmailRun.day >= today)
    statement = select(Operator).where(
        Operator.role == OperatorRole.ADMIN,
        Operator.active,
        Operator.daily_email_enabled,
        Operator.id.not_in(processed_ids),
    )
    return list(db.session.scalars(statement.order_by(Operator.email)))


def claim_day(recipient: Operator, today: date) -> bool:
    """Return False if another worker has claimed `today`, after waiting for its transaction."""
    statement = (
        insert(DailyEmailRun)
        .values(operator_id=recipient.id, day=today)
        .on_conflict_do_update(
            index_elements=[DailyEmailRun.operator_id],
            set_={"day": today},
            where=DailyEmailRun.day < today,
        )
        .returning(DailyEmailRun.day)
    )
    return db.session.scalar(statement) is not None


def build_summary() -> DailySummary:
    calendar = refresh_findings()
    return DailySummary(
        day=calendar.today,
        overdue_count=count_flagged_assignments(AssignmentFlag.OVERDUE, point_id=None),
        review_count=count_movements_for_review(),
        low_stock=list_low_stock(point_id=None),
    )


def send_summary(recipient: Operator, summary: DailySummary) -> None:
    language = get_operator_language(recipient)
    organisation = get_organisation().name
    day = format_date(summary.day, "d MMM y", get_locale(language))
    paragraphs = [
        translate("reports.email_greeting", language, name=recipient.name),
        translate("reports.email_introduction", language, organisation=organisation, date=day),
        "\n".join(describe_findings(summary, language)),
        translate("reports.email_next_step", language),
        translate("reports.email_opt_out", language),
    ]
    subject = translate("reports.email_subject", language, organisation=organisation)
    send_mail(recipient.email, subject, "\n\n".join(paragraphs))


def describe_findings(summary: DailySummary, language: Language) -> list[str]:
    counts = {
        "email_overdue": summary.overdue_count,
        "email_review": summary.review_count,
        "email_low_stock": len(summary.low_stock),
    }
    lines = [f"• {describe_count(key, count, language)}" for key, count in counts.items() if count]
    details = [describe_stock(row, language) for row in summary.low_stock[:MAX_LOW_STOCK_LINES]]
    if omitted_count := len(summary.low_stock) - len(details):
        details.append(describe_count("email_more", omitted_count, language))
    return lines + [f"    {detail}" for detail in details]


def describe_count(key: str, count: int, language: Language) -> str:
    total = format_decimal(count, locale=get_locale(language))
    return translate(f"reports.{key}", language, count=count, total=total)


def describe_stock(row: Any, language: Language) -> str:
    return translate(
        "reports.email_low_stock_row",
        language,
        item=row.item_name,
        size=translate_size(row.size, language),
        point=row.point_name,
        qty=row.qty,
        minimum_qty=row.minimum_qty,
    )

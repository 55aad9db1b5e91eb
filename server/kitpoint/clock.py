"""The current time, and calendar days in a time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: ZoneInfo) -> date:
    return instant.astimezone(time_zone).date()


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the first instant of `day` in `time_zone`, in UTC."""
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)


def get_day_end(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the exclusive upper bound of `day` in `time_zone`, in UTC."""
    return get_day_start(day + timedelta(days=1), time_zone)

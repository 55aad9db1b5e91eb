from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from kitpoint.clock import get_day_end, get_day_start
from kitpoint.services.organisation import get_time_zone, get_today

DUE_SOON_DAYS = 14
RECENT_PERIOD_DAYS = 7


@dataclass(frozen=True)
class ReportCalendar:
    """The day boundaries of one report, so that all of its queries agree across midnight."""

    today: date
    time_zone: ZoneInfo

    @property
    def today_start(self) -> datetime:
        return get_day_start(self.today, self.time_zone)

    @property
    def due_soon_end(self) -> datetime:
        return get_day_end(self.today + timedelta(days=DUE_SOON_DAYS), self.time_zone)

    @property
    def recent_days(self) -> list[date]:
        """The recent period, oldest day first and ending today."""
        return [self.today - timedelta(days=age) for age in reversed(range(RECENT_PERIOD_DAYS))]

    @property
    def recent_period_start(self) -> datetime:
        return get_day_start(self.recent_days[0], self.time_zone)


def get_report_calendar() -> ReportCalendar:
    return ReportCalendar(get_today(), get_time_zone())

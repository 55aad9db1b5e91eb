"""The site-wide settings."""

from datetime import date
from zoneinfo import ZoneInfo

from kitpoint.clock import get_current_time, get_local_date
from kitpoint.extensions import db
from kitpoint.models.organisation import Organisation

ORGANISATION_ID = 1


def get_organisation() -> Organisation:
    return db.session.get_one(Organisation, ORGANISATION_ID)


def get_time_zone() -> ZoneInfo:
    return ZoneInfo(get_organisation().time_zone)


def get_today() -> date:
    return get_local_date(get_current_time(), get_time_zone())

"""The site-wide settings."""

from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import select

from kitpoint.clock import get_current_time, get_local_date
from kitpoint.extensions import db
from kitpoint.models.operator import Operator
from kitpoint.models.organisation import Language, Organisation
from kitpoint.schemas.organisation import OrganisationUpdate
from kitpoint.services.audit import record_update
from kitpoint.services.live_updates import publish_change
from kitpoint.services.records import apply_changes
from kitpoint.services.translations import translate

ORGANISATION_ID = 1
TEXT_NAMES = ("declaration_text", "return_declaration_text", "consent_text")
SELECT_TIME_ZONE = select(Organisation.time_zone)


def get_organisation() -> Organisation:
    return db.session.get_one(Organisation, ORGANISATION_ID)


def get_time_zone() -> ZoneInfo:
    return ZoneInfo(db.session.scalars(SELECT_TIME_ZONE).one())


def get_today() -> date:
    return get_local_date(get_current_time(), get_time_zone())


def get_operator_language(operator: Operator) -> Language:
    return operator.language or get_organisation().language


def update_organisation(actor: Operator, update: OrganisationUpdate) -> Organisation:
    organisation = get_organisation()
    changes = update.get_changes()
    if changes.get("language", organisation.language) != organisation.language:
        texts = {name: changes.get(name, getattr(organisation, name)) for name in TEXT_NAMES}
        changes |= translate_default_texts(texts, organisation.language, update.language)
    record_update(actor, "organisation", None, apply_changes(organisation, changes))
    publish_change("organisation")
    return organisation


def translate_default_texts(
    texts: dict[str, str], old_language: Language, new_language: Language
) -> dict[str, str]:
    """Return, in `new_language`, those of `texts` that no administrator has edited."""
    return {
        name: translate(f"organisation.{name}", new_language)
        for name, text in texts.items()
        if text == translate(f"organisation.{name}", old_language)
    }

from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from kitpoint.models.organisation import Language
from kitpoint.schemas.base import Code, LongText, Name, PatchSchema, Schema, omittable

# Entries of the tz database that are not IANA zones, and that a phone's Intl rejects.
PSEUDO_TIME_ZONES = {"Factory", "localtime", "posixrules"}


@cache
def list_time_zones() -> list[str]:
    return sorted(available_timezones() - PSEUDO_TIME_ZONES)


def check_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise PydanticCustomError("unknown_time_zone", "Value is not an IANA time zone name")
    return name


class OrganisationUpdate(PatchSchema):
    name: Name = omittable()
    time_zone: Annotated[Code, AfterValidator(check_time_zone)] = omittable()
    language: Language = omittable()
    declaration_text: LongText = omittable()
    return_declaration_text: LongText = omittable()
    consent_text: LongText = omittable()
    face_matching_enabled: bool = omittable()


class OrganisationResponse(Schema):
    server_id: UUID
    name: str
    time_zone: str
    language: Language
    declaration_text: str
    return_declaration_text: str
    consent_text: str
    face_matching_enabled: bool

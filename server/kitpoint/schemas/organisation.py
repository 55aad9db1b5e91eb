import re
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from kitpoint.models.organisation import Language
from kitpoint.schemas.base import Code, LongText, Name, PatchSchema, Schema, omittable

# The tz database also holds legacy names such as "EST" and "Factory", which a phone may not know.
TIME_ZONE_NAME = re.compile(
    r"UTC|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/.+"
)


@cache
def list_time_zones() -> list[str]:
    return sorted(filter(TIME_ZONE_NAME.fullmatch, available_timezones()))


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


class TimeZonesResponse(Schema):
    names: list[str]


class SiteCountsResponse(Schema):
    active_employee_count: int
    active_item_count: int
    active_point_count: int
    active_operator_count: int
    approved_device_count: int
    waiting_device_count: int
    open_deletion_request_count: int

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.schemas.organisation import (
    OrganisationResponse,
    OrganisationUpdate,
    SiteCountsResponse,
    TimeZonesResponse,
    list_time_zones,
)
from kitpoint.services import organisation, site_counts
from kitpoint.services.callers import Caller

blueprint = Blueprint("organisation", __name__)


@route(blueprint, "GET", "/organisation", Access.SIGNED_IN)
def get_organisation() -> OrganisationResponse:
    return OrganisationResponse.model_validate(organisation.get_organisation())


@route(blueprint, "PATCH", "/organisation", Access.ADMIN)
def update_organisation(body: OrganisationUpdate, caller: Caller) -> OrganisationResponse:
    """A new `language` also translates the texts that still have their default wording."""
    return OrganisationResponse.model_validate(
        organisation.update_organisation(caller.operator, body)
    )


@route(blueprint, "GET", "/organisation/time-zones", Access.ADMIN)
def get_time_zones() -> TimeZonesResponse:
    return TimeZonesResponse(names=list_time_zones())


@route(blueprint, "GET", "/organisation/counts", Access.ADMIN)
def get_site_counts() -> SiteCountsResponse:
    return site_counts.count_site_records()

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.schemas.audit import AuditEntryResponse, AuditQuery
from kitpoint.schemas.base import Page
from kitpoint.services import audit_listing

blueprint = Blueprint("audit", __name__)


@route(blueprint, "GET", "/audit-entries", Access.ADMIN)
def list_audit_entries(query: AuditQuery) -> Page[AuditEntryResponse]:
    """List administrative actions, newest first. `q` matches the actor or the subject."""
    return Page[AuditEntryResponse].model_validate(audit_listing.list_audit_entries(query))

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.schemas.snapshot import SnapshotQuery, SnapshotResponse
from kitpoint.services.callers import Caller
from kitpoint.services.snapshot.pages import read_snapshot_page

blueprint = Blueprint("snapshot", __name__)


@route(blueprint, "GET", "/snapshot", Access.APPROVED_DEVICE)
def get_snapshot(query: SnapshotQuery, caller: Caller) -> SnapshotResponse:
    """Return the next page of the device's offline data: everything, or what changed."""
    return read_snapshot_page(caller.require_approved_device(), query)

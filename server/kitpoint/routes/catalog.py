from uuid import UUID

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import route
from kitpoint.models.item import Item
from kitpoint.schemas.base import Page
from kitpoint.schemas.catalog import ItemCreate, ItemQuery, ItemResponse, ItemUpdate
from kitpoint.services import catalog
from kitpoint.services.callers import Caller
from kitpoint.services.records import get_record

blueprint = Blueprint("catalog", __name__)


@route(blueprint, "GET", "/catalog", Access.APPROVED_DEVICE_OR_ADMIN)
def list_items(query: ItemQuery) -> Page[ItemResponse]:
    return Page[ItemResponse].model_validate(catalog.list_items(query))


@route(blueprint, "POST", "/catalog", Access.ADMIN, status=201)
def create_item(body: ItemCreate, caller: Caller) -> ItemResponse:
    return ItemResponse.model_validate(catalog.create_item(caller.operator, body))


@route(blueprint, "GET", "/catalog/<item_id>", Access.APPROVED_DEVICE_OR_ADMIN)
def get_item(item_id: UUID) -> ItemResponse:
    return ItemResponse.model_validate(get_record(Item, item_id))


@route(blueprint, "PATCH", "/catalog/<item_id>", Access.ADMIN)
def update_item(item_id: UUID, body: ItemUpdate, caller: Caller) -> ItemResponse:
    """Removing a size that is in stock at any point gives 409 `size_in_stock`."""
    return ItemResponse.model_validate(catalog.update_item(caller.operator, item_id, body))

from flask import Blueprint

from kitpoint.api.access import Access
from kitpoint.api.routing import Reply, route
from kitpoint.schemas.base import Page
from kitpoint.schemas.stock import (
    MinimumQtyUpdate,
    StockEntryCreate,
    StockEntryQuery,
    StockEntryResponse,
    StockLevelResponse,
    StockQuery,
    StockRowKey,
)
from kitpoint.services.callers import Caller
from kitpoint.services.stock import entries, listing

blueprint = Blueprint("stock", __name__)


@route(blueprint, "GET", "/stock", Access.APPROVED_DEVICE_OR_ADMIN)
def list_stock_levels(query: StockQuery, caller: Caller) -> Page[StockLevelResponse]:
    """List levels. An operator sees only the device's point."""
    return Page[StockLevelResponse].model_validate(listing.list_stock_levels(caller, query))


@route(blueprint, "GET", "/stock/level", Access.ADMIN)
def get_stock_level(query: StockRowKey) -> StockLevelResponse:
    return StockLevelResponse.model_validate(listing.get_stock_level(query))


@route(blueprint, "PUT", "/stock/minimum", Access.ADMIN)
def set_minimum_qty(body: MinimumQtyUpdate, caller: Caller) -> StockLevelResponse:
    entries.set_minimum_qty(caller.operator, body)
    return StockLevelResponse.model_validate(listing.get_stock_level(body))


@route(blueprint, "GET", "/stock/entries", Access.ADMIN)
def list_stock_entries(query: StockEntryQuery) -> Page[StockEntryResponse]:
    """List a point's ledger, newest first."""
    return Page[StockEntryResponse].model_validate(listing.list_stock_entries(query))


@route(blueprint, "POST", "/stock/entries", Access.ADMIN, status=(201, 200))
def record_stock_entry(body: StockEntryCreate, caller: Caller) -> Reply[StockLevelResponse]:
    """Record a goods receipt, count, write-off or transfer, and return the level. A resend: 200."""
    is_new = entries.record_stock_entry(caller.operator, body)
    level = StockLevelResponse.model_validate(listing.get_stock_level(body))
    return Reply(level, 201 if is_new else 200)

"""Reading stock levels and the ledger."""

from typing import Any

from sqlalchemy import ColumnElement, Integer, Select, Subquery, func, select, true, union
from sqlalchemy.orm import aliased

from kitpoint.errors import ForbiddenError, NotFoundError
from kitpoint.extensions import db
from kitpoint.models.item import Item
from kitpoint.models.movement import Movement
from kitpoint.models.operator import Operator
from kitpoint.models.point import Point
from kitpoint.models.stock import Stock, StockEntry
from kitpoint.schemas.stock import StockEntryQuery, StockFilters, StockQuery, StockRowKey
from kitpoint.services.callers import Caller
from kitpoint.services.paging import PageResult, paginate_rows
from kitpoint.services.search import build_search_filter, find_matching_ids

# Nothing is issued of an inactive item or at an inactive point, so neither needs restocking.
NEEDS_RESTOCKING = Stock.is_low & Item.active & Point.active


def build_stock_conditions(filters: StockFilters) -> list[ColumnElement[bool]]:
    """Return the conditions of `filters`, for a statement that joins Stock, Item and Point."""
    conditions = [build_search_filter(filters.q, Item.search_text)]
    if filters.point_id:
        conditions.append(Point.id == filters.point_id)
    if filters.only_low:
        conditions.append(NEEDS_RESTOCKING)
    return conditions


def list_stock_levels(caller: Caller, query: StockQuery) -> PageResult[Any]:
    keys = select_stock_keys(query.include_unstocked)
    statement = select_levels(keys).where(*build_stock_conditions(query))
    if not caller.is_admin:
        own_point_id = caller.require_approved_device().point_id
        if query.point_id not in {None, own_point_id}:
            raise ForbiddenError("admin_required", "pointId is not the device's point.")
        statement = statement.where(Point.id == own_point_id)
    # The catalog's order (S, M, L) is not alphabetical.
    size_index = func.coalesce(func.array_position(Item.sizes, keys.c.size), 0, type_=Integer)
    return paginate_rows(
        statement, query, Item.search_text, Item.id, size_index, keys.c.size, Point.id
    )


def get_stock_level(key: StockRowKey) -> Any:
    keys = select_stock_keys(include_unstocked=True)
    level = db.session.execute(
        select_levels(keys).where(
            Point.id == key.point_id, Item.id == key.item_id, keys.c.size == key.size
        )
    ).one_or_none()
    if level is None:
        raise NotFoundError("Stock")
    return level


def select_stock_keys(include_unstocked: bool) -> Subquery:
    stored_keys = select(Stock.point_id, Stock.item_id, Stock.size)
    if not include_unstocked:
        return stored_keys.subquery()
    catalog_keys = (
        select(Point.id, Item.id, func.unnest(Item.sizes))
        .join_from(Point, Item, true())
        .where(Item.active)
    )
    return union(stored_keys, catalog_keys).subquery()


def select_levels(keys: Subquery) -> Select[*tuple[Any, ...]]:
    return (
        select(
            keys,
            Point.name.label("point_name"),
            Item.name.label("item_name"),
            Item.sku,
            Item.category,
            func.coalesce(Stock.qty, 0).label("qty"),
            Stock.minimum_qty,
            Stock.counted_at,
            NEEDS_RESTOCKING.label("is_low"),
        )
        .join_from(keys, Point, Point.id == keys.c.point_id)
        .join(Item, Item.id == keys.c.item_id)
        .outerjoin(
            Stock,
            (Stock.point_id == keys.c.point_id)
            & (Stock.item_id == keys.c.item_id)
            & (Stock.size == keys.c.size),
        )
    )


def list_stock_entries(query: StockEntryQuery) -> PageResult[Any]:
    counterpart = aliased(Point)
    statement = (
        select(
            StockEntry.__table__,
            Item.name.label("item_name"),
            Operator.name.label("operator_name"),
            counterpart.name.label("counterpart_point_name"),
            Movement.type.label("movement_type"),
        )
        .join_from(StockEntry, Item, Item.id == StockEntry.item_id)
        .outerjoin(Operator, Operator.id == StockEntry.operator_id)
        .outerjoin(counterpart, counterpart.id == StockEntry.counterpart_point_id)
        .outerjoin(Movement, Movement.id == StockEntry.movement_id)
        .where(StockEntry.point_id == query.point_id)
    )
    if query.item_id:
        statement = statement.where(StockEntry.item_id == query.item_id)
    if query.size:
        statement = statement.where(StockEntry.size == query.size)
    if query.q:
        statement = statement.where(StockEntry.item_id.in_(find_matching_ids(query.q, Item)))
    return paginate_rows(statement, query, StockEntry.id, descending=True)

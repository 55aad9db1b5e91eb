"""The only code that changes a stock level."""

from collections.abc import Collection
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Text, Uuid, bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, insert

from kitpoint.clock import get_current_time
from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.stock import Stock, StockEntry, StockEntryType


class StockKey(NamedTuple):
    point_id: UUID
    item_id: UUID
    size: str


KEY_COLUMNS = (Stock.point_id, Stock.item_id, Stock.size)
# Three arrays keep the statement the same for one key or a whole import.
REQUESTED_KEYS = (
    func.unnest(
        bindparam("point_ids", type_=ARRAY(Uuid)),
        bindparam("item_ids", type_=ARRAY(Uuid)),
        bindparam("sizes", type_=ARRAY(Text)),
    )
    .table_valued(*StockKey._fields)
    .render_derived()
)
# Insert and lock rows in primary-key order so concurrent writers cannot deadlock.
CREATE_ROWS = (
    insert(Stock)
    .from_select(StockKey._fields, select(REQUESTED_KEYS).order_by(*REQUESTED_KEYS.columns))
    .on_conflict_do_nothing()
    .execution_options(dml_strategy="raw")
)
LOCK_ROWS = (
    select(Stock)
    .where(tuple_(*KEY_COLUMNS).in_(select(REQUESTED_KEYS)))
    .order_by(*KEY_COLUMNS)
    .with_for_update(key_share=True, of=Stock)
    .execution_options(populate_existing=True)
)


class OutOfStockError(ConflictError):
    def __init__(self, key: StockKey, item_name: str, available_qty: int, requested_qty: int):
        super().__init__(
            "out_of_stock",
            f"Item {key.item_id} has {available_qty} in stock; {requested_qty} requested.",
            {
                "itemId": str(key.item_id),
                "itemName": item_name,
                "size": key.size,
                "availableQty": available_qty,
                "requestedQty": requested_qty,
            },
        )


def build_key_parameters(keys: Collection[StockKey]) -> dict[str, Any]:
    return {
        "point_ids": [key.point_id for key in keys],
        "item_ids": [key.item_id for key in keys],
        "sizes": [key.size for key in keys],
    }


def create_stock_rows(keys: Collection[StockKey]) -> None:
    """Insert a row of quantity 0 for each key that has none. Call it before `lock_stock_rows`."""
    if keys:
        db.session.execute(CREATE_ROWS, build_key_parameters(keys))


def lock_stock_rows(keys: Collection[StockKey]) -> dict[StockKey, Stock]:
    """Lock the rows of `keys` that exist. A transaction calls this once, with all of its keys."""
    if not keys:
        return {}
    rows = db.session.scalars(LOCK_ROWS, build_key_parameters(keys))
    return {StockKey(row.point_id, row.item_id, row.size): row for row in rows}


def is_included_in_count(stock: Stock, handed_over_at: datetime) -> bool:
    """Whether the latest count of the shelf already reflects a handover at that time."""
    return stock.counted_at is not None and handed_over_at < stock.counted_at


def change_stock_level(
    stock: Stock, qty_change: int, entry_type: StockEntryType, **entry_columns: Any
) -> None:
    """Add `qty_change` to the locked row `stock`, and append the ledger entry that explains it."""
    now = get_current_time()
    stock.qty += qty_change
    if entry_type == StockEntryType.COUNT:
        stock.counted_at = now
    db.session.add(
        StockEntry(
            entry_type=entry_type,
            point_id=stock.point_id,
            item_id=stock.item_id,
            size=stock.size,
            qty_change=qty_change,
            qty_after=stock.qty,
            created_at=now,
            **entry_columns,
        )
    )

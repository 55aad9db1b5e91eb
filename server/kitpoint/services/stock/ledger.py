"""The only code that changes a stock level."""

from collections.abc import Collection, Mapping
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from kitpoint.clock import get_current_time
from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.stock import Stock, StockEntry, StockEntryType
from kitpoint.services.json_rows import declare_rows, encode_rows


class StockKey(NamedTuple):
    point_id: UUID
    item_id: UUID
    size: str


class StockLevel(NamedTuple):
    qty: int
    counted_at: datetime | None


KEY_COLUMNS = (Stock.point_id, Stock.item_id, Stock.size)
REQUESTED_KEYS = declare_rows("keys", KEY_COLUMNS)
# Insert and lock rows in primary-key order so concurrent writers cannot deadlock.
CREATE_ROWS = (
    insert(Stock)
    .from_select(StockKey._fields, select(REQUESTED_KEYS).order_by(*REQUESTED_KEYS.columns))
    .on_conflict_do_nothing()
    .execution_options(dml_strategy="raw")
)
LOCK_ROWS = (
    select(*KEY_COLUMNS, Stock.qty, Stock.counted_at)
    .where(tuple_(*KEY_COLUMNS).in_(select(REQUESTED_KEYS)))
    .order_by(*KEY_COLUMNS)
    .with_for_update(key_share=True, of=Stock)
)

CHANGES = declare_rows("changes", [*KEY_COLUMNS, StockEntry.qty_change])
CHANGED_ROWS = (
    update(Stock)
    .where(*(column == CHANGES.c[column.name] for column in KEY_COLUMNS))
    .values(
        qty=Stock.qty + CHANGES.c.qty_change,
        counted_at=func.coalesce(
            bindparam("count_time", type_=Stock.counted_at.type), Stock.counted_at
        ),
    )
    .returning(*KEY_COLUMNS, CHANGES.c.qty_change, Stock.qty.label("qty_after"))
    .cte("changed_rows")
)
SHARED_ENTRY_COLUMNS = (
    StockEntry.entry_type,
    StockEntry.created_at,
    StockEntry.operator_id,
    StockEntry.movement_id,
    StockEntry.request_id,
    StockEntry.counterpart_point_id,
    StockEntry.note,
)
NEW_ENTRIES = select(
    CHANGED_ROWS,
    *(
        bindparam(column.name, type_=column.type).label(column.name)
        for column in SHARED_ENTRY_COLUMNS
    ),
)
CHANGE_LEVELS = (
    insert(StockEntry)
    .from_select(NEW_ENTRIES.selected_columns.keys(), NEW_ENTRIES)
    .execution_options(dml_strategy="raw")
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


def encode_keys(keys: Collection[StockKey]) -> dict[str, str]:
    return {"keys": encode_rows(key._asdict() for key in keys)}


def create_stock_rows(keys: Collection[StockKey]) -> None:
    """Insert a row of quantity 0 for each key that has none. Call it before `lock_stock_rows`."""
    if keys:
        db.session.execute(CREATE_ROWS, encode_keys(keys))


def lock_stock_rows(keys: Collection[StockKey]) -> dict[StockKey, StockLevel]:
    """Lock the rows of `keys` that exist. A transaction calls this once, with all of its keys."""
    if not keys:
        return {}
    rows = db.session.execute(LOCK_ROWS, encode_keys(keys))
    return {
        StockKey(point_id, item_id, size): StockLevel(qty, counted_at)
        for point_id, item_id, size, qty, counted_at in rows
    }


def is_included_in_count(level: StockLevel, handed_over_at: datetime) -> bool:
    """Whether the latest count of the shelf already reflects a handover at that time."""
    return level.counted_at is not None and handed_over_at < level.counted_at


def change_stock_levels(
    qty_changes: Mapping[StockKey, int],
    entry_type: StockEntryType,
    *,
    operator_id: UUID | None = None,
    movement_id: UUID | None = None,
    request_id: UUID | None = None,
    counterpart_point_id: UUID | None = None,
    note: str | None = None,
) -> None:
    """Add each change to its locked row, and append the ledger entries, in one statement."""
    if not qty_changes:
        return
    now = get_current_time()
    changes = (key._asdict() | {"qty_change": change} for key, change in qty_changes.items())
    parameters = {
        "changes": encode_rows(changes),
        "count_time": now if entry_type == StockEntryType.COUNT else None,
        "entry_type": entry_type,
        "created_at": now,
        "operator_id": operator_id,
        "movement_id": movement_id,
        "request_id": request_id,
        "counterpart_point_id": counterpart_point_id,
        "note": note,
    }
    db.session.execute(CHANGE_LEVELS, parameters)

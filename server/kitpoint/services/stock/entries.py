"""An administrator's stock changes: goods receipts, counts, transfers, write-offs and minimums."""

from collections.abc import Mapping
from functools import partial
from uuid import UUID

from sqlalchemy import select

from kitpoint.errors import ConflictError, FieldValidationError
from kitpoint.extensions import db
from kitpoint.models.item import Item
from kitpoint.models.operator import Operator
from kitpoint.models.point import Point
from kitpoint.models.stock import Stock, StockEntry, StockEntryType
from kitpoint.schemas.stock import MinimumQtyUpdate, StockEntryCreate, StockRowKey
from kitpoint.services.audit import record_audit_entry
from kitpoint.services.live_updates import publish_change
from kitpoint.services.locks import lock_request_id
from kitpoint.services.stock.ledger import (
    OutOfStockError,
    StockKey,
    change_stock_levels,
    create_stock_rows,
    lock_stock_rows,
)


def record_stock_entry(operator: Operator, request: StockEntryCreate) -> bool:
    """Apply `request` once. Return False if its id was already recorded."""
    lock_request_id(request.id)
    if is_already_recorded(request):
        return False
    item = validate_stock_key(request)
    key = get_stock_key(request)
    destination_key = get_destination_key(request)
    keys = [key, destination_key] if destination_key else [key]
    create_stock_rows(keys)
    rows = lock_stock_rows(keys)

    entry_type = StockEntryType(request.entry_type)
    qty_change = compute_qty_change(entry_type, request.qty, rows[key].qty)
    if rows[key].qty + qty_change < 0:
        raise OutOfStockError(key, item.name, rows[key].qty, request.qty)
    change_levels = partial(
        change_stock_levels,
        entry_type=entry_type,
        request_id=request.id,
        operator_id=operator.id,
        note=request.note or None,
    )
    change_levels({key: qty_change}, counterpart_point_id=request.destination_point_id)
    if destination_key:
        change_levels({destination_key: request.qty}, counterpart_point_id=request.point_id)

    details = {"itemId": item.id, "size": key.size, "qty": request.qty}
    record_audit_entry(operator, f"stock.{entry_type}", request.point_id, details)
    for changed_key in keys:
        publish_change("stock", point_id=changed_key.point_id)
    return True


def record_counts(counts: Mapping[StockKey, int], operator_id: UUID | None) -> None:
    """Set the level of each key, which the caller has validated."""
    create_stock_rows(counts)
    qty_changes = {key: counts[key] - level.qty for key, level in lock_stock_rows(counts).items()}
    change_stock_levels(qty_changes, StockEntryType.COUNT, operator_id=operator_id)
    for point_id in {key.point_id for key in counts}:
        publish_change("stock", point_id=point_id)


def set_minimum_qty(operator: Operator, request: MinimumQtyUpdate) -> None:
    validate_stock_key(request)
    key = get_stock_key(request)
    create_stock_rows([key])
    db.session.get_one(Stock, key).minimum_qty = request.minimum_qty
    details = {"itemId": key.item_id, "size": key.size, "qty": request.minimum_qty}
    record_audit_entry(operator, "stock.minimum_set", key.point_id, details)
    publish_change("stock", point_id=key.point_id)


def compute_qty_change(entry_type: StockEntryType, qty: int, current_qty: int) -> int:
    if entry_type == StockEntryType.COUNT:
        return qty - current_qty
    return qty if entry_type == StockEntryType.GOODS_RECEIPT else -qty


def get_stock_key(request: StockRowKey) -> StockKey:
    return StockKey(request.point_id, request.item_id, request.size)


def get_destination_key(request: StockEntryCreate) -> StockKey | None:
    is_transfer = request.entry_type == "transfer"
    if request.destination_point_id is None:
        if is_transfer:
            raise FieldValidationError({"destinationPointId": "required"})
        return None
    if not is_transfer or request.destination_point_id == request.point_id:
        raise FieldValidationError({"destinationPointId": "invalid"})
    if db.session.get(Point, request.destination_point_id) is None:
        raise FieldValidationError({"destinationPointId": "not_found"})
    return StockKey(request.destination_point_id, request.item_id, request.size)


def validate_stock_key(request: StockRowKey) -> Item:
    if db.session.get(Point, request.point_id) is None:
        raise FieldValidationError({"pointId": "not_found"})
    item = db.session.get(Item, request.item_id)
    if item is None:
        raise FieldValidationError({"itemId": "not_found"})
    # A size removed from the catalog may still be on the shelf.
    if request.size not in item.sizes and not db.session.get(Stock, get_stock_key(request)):
        raise FieldValidationError({"size": "not_found"})
    return item


def is_already_recorded(request: StockEntryCreate) -> bool:
    # The first entry of a transfer is the one at its source.
    entry = db.session.scalar(
        select(StockEntry).where(StockEntry.request_id == request.id).order_by(StockEntry.id)
    )
    if entry is None:
        return False
    is_count = entry.entry_type == StockEntryType.COUNT
    is_same_request = (
        entry.entry_type == request.entry_type
        and StockKey(entry.point_id, entry.item_id, entry.size) == get_stock_key(request)
        and entry.counterpart_point_id == request.destination_point_id
        and request.qty == (entry.qty_after if is_count else abs(entry.qty_change))
    )
    if not is_same_request:
        message = f"Stock entry {request.id} exists with different content."
        raise ConflictError("stock_entry_id_conflict", message)
    return True

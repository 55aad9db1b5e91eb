"""Imports stock levels. Each row is a count, so importing a file twice gives the same levels."""

from collections import Counter
from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import select

from kitpoint.extensions import db
from kitpoint.models.item import Item
from kitpoint.models.point import Point
from kitpoint.models.stock import Stock
from kitpoint.schemas.base import MAX_COUNT
from kitpoint.schemas.imports import ImportAction
from kitpoint.services.imports import headers
from kitpoint.services.imports.catalog import index_items
from kitpoint.services.imports.cells import parse_code, parse_name, parse_whole_number
from kitpoint.services.imports.columns import ImportColumn
from kitpoint.services.imports.plans import CodeIndex, Importer, PlannedRow
from kitpoint.services.imports.problems import CellError
from kitpoint.services.imports.reader import ParsedFile, Record
from kitpoint.services.imports.sizes import find_size, parse_size
from kitpoint.services.stock.entries import record_counts
from kitpoint.services.stock.ledger import StockKey

parse_qty = partial(parse_whole_number, minimum=0, maximum=MAX_COUNT)

SIZE_COLUMN = ImportColumn("size", parse_size, headers.SIZE)
COLUMNS = [
    ImportColumn("point", parse_name, headers.POINT, is_required=True),
    ImportColumn("sku", parse_code, headers.SKU, is_required=True),
    SIZE_COLUMN,
    ImportColumn("qty", parse_qty, headers.QUANTITY, is_required=True),
]


def build_plan(parsed: ParsedFile) -> list[PlannedRow]:
    points = _index_points()
    items = index_items()
    stock_rows = db.session.execute(select(Stock.point_id, Stock.item_id, Stock.size, Stock.qty))
    levels = {StockKey(row.point_id, row.item_id, row.size): row.qty for row in stock_rows}
    rows = []
    for record in parsed.records:
        point = _find_by_code(parsed, record, "point", points)
        item = _find_by_code(parsed, record, "sku", items)
        size = item and _find_row_size(parsed, record, item)
        if not (point and item and size):
            continue
        key = StockKey(point.id, item.id, size)
        if parsed.claim_key(record, key, "sku", item.sku):
            qty = record.values["qty"]
            values = {"point": point.code, "sku": item.sku, "itemName": item.name, "size": size}
            action = _choose_action(levels.get(key), qty)
            rows.append(PlannedRow(action, values | {"qty": qty}, key, {"qty": qty}))
    return rows


def write_plan(rows: Sequence[PlannedRow], operator_id: UUID | None) -> None:
    # A count that confirms the level is recorded too: late movements are judged by its time.
    record_counts({row.target: row.changes["qty"] for row in rows}, operator_id)


def _index_points() -> CodeIndex[Point]:
    """Index points by code, and by name where no other point has that name."""
    points = db.session.scalars(select(Point)).all()
    name_counts = Counter(point.name.casefold() for point in points)
    names = [(point.name, point) for point in points if name_counts[point.name.casefold()] == 1]
    return CodeIndex([*names, *((point.code, point) for point in points)])


def _find_by_code[Value](
    parsed: ParsedFile, record: Record, field: str, index: CodeIndex[Value]
) -> Value | None:
    value = index.find(record.values[field])
    if value is None:
        error = CellError(f"unknown_{field}", "does not exist")
        parsed.add_problem(record.line, field, record.values[field], error)
    return value


def _find_row_size(parsed: ParsedFile, record: Record, item: Item) -> str | None:
    text = record.values.get("size")
    if text is None and len(item.sizes) == 1:
        return item.sizes[0]
    if not parsed.require_value(record, SIZE_COLUMN):
        return None
    size = find_size(item, record.values["size"])
    if size is None:
        error = CellError("unknown_size", f"must be one of: {', '.join(item.sizes)}")
        parsed.add_problem(record.line, "size", record.values["size"], error)
    return size


def _choose_action(stored_qty: int | None, qty: int) -> ImportAction:
    if stored_qty is None:
        return ImportAction.CREATE
    return ImportAction.UNCHANGED if stored_qty == qty else ImportAction.UPDATE


IMPORTER = Importer(COLUMNS, build_plan, write_plan, "stock.imported")

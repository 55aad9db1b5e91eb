"""What a movement does to stock levels."""

from collections import defaultdict
from uuid import UUID

from kitpoint.models.movement import (
    ExchangeReason,
    LineDirection,
    Movement,
    MovementLine,
    ReturnCondition,
)
from kitpoint.models.stock import StockEntryType
from kitpoint.services.stock.ledger import (
    OutOfStockError,
    StockKey,
    change_stock_levels,
    create_stock_rows,
    is_included_in_count,
    lock_stock_rows,
)


def get_line_qty_change(line: MovementLine) -> int:
    if line.direction == LineDirection.OUT:
        return -line.qty
    is_reusable = line.condition == ReturnCondition.GOOD or line.reason == ExchangeReason.SIZE
    return line.qty if is_reusable else 0


def change_stock(movement: Movement, entry_type: StockEntryType, operator_id: UUID) -> None:
    """Apply the lines to the levels, or undo them if `entry_type` is a reversal.

    Raises `OutOfStockError` before changing any level. A row that was counted after the handover
    is left as it is.
    """
    sign = -1 if entry_type == StockEntryType.REVERSAL else 1
    net_changes: dict[StockKey, int] = defaultdict(int)
    for line in movement.lines:
        key = StockKey(movement.point_id, line.item_id, line.size)
        net_changes[key] += sign * get_line_qty_change(line)

    create_stock_rows([key for key, qty_change in net_changes.items() if qty_change > 0])
    rows = lock_stock_rows([key for key, qty_change in net_changes.items() if qty_change != 0])
    counted_keys = {
        key for key, level in rows.items() if is_included_in_count(level, movement.handed_over_at)
    }
    changes = {
        key: change
        for key, change in net_changes.items()
        if change != 0 and key not in counted_keys
    }

    for key, qty_change in changes.items():
        available_qty = rows[key].qty if key in rows else 0
        if available_qty + qty_change < 0:
            name = next(line.item_name for line in movement.lines if line.item_id == key.item_id)
            raise OutOfStockError(key, name, available_qty, -qty_change)

    change_stock_levels(changes, entry_type, movement_id=movement.id, operator_id=operator_id)

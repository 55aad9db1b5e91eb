"""One page of a pass over the snapshot: a full fetch, or a delta since the previous pass."""

from typing import Any
from uuid import UUID

from kitpoint.clock import get_current_time
from kitpoint.extensions import db
from kitpoint.models.device import Device
from kitpoint.schemas.snapshot import SnapshotQuery, SnapshotResponse
from kitpoint.services.devices import record_device_contact
from kitpoint.services.organisation import get_organisation
from kitpoint.services.snapshot.changes import ChangeWindow, read_database_position
from kitpoint.services.snapshot.cursor import Cursor, decode_cursor, encode_cursor
from kitpoint.services.snapshot.sections import (
    PAGED_SECTIONS,
    Record,
    fetch_rows,
    load_last_sizes,
    select_stock,
)
from kitpoint.transactions import commit_transaction

PAGE_ROW_COUNT = 4000

type RowsBySection = dict[str, dict[UUID, Record]]


def read_snapshot_page(device: Device, query: SnapshotQuery) -> SnapshotResponse:
    record_device_contact(device, query.pending_count)
    commit_transaction()
    # Every query below sees one state, so stock, assignments and statuses agree.
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    position = read_database_position()
    organisation = get_organisation()

    # A restore or a change of point changes the scope, which invalidates the device's cursor.
    scope = f"{organisation.server_id} {position.history_id} {device.id} {device.point_id}"
    received_cursor = decode_cursor(query.cursor, scope)
    cursor = received_cursor or Cursor()
    changes = ChangeWindow(cursor.since, position.snapshot) if cursor.since else None

    rows, next_cursor = read_sections(device, changes, cursor, position.snapshot)
    stock: list[Record] = []
    if next_cursor is None:
        stock = fetch_rows(select_stock(device, changes))
        if cursor.pass_start:
            add_changed_rows(rows, device, ChangeWindow(cursor.pass_start, position.snapshot))

    return SnapshotResponse.model_validate(
        {
            "server_id": organisation.server_id,
            "cursor": encode_cursor(next_cursor or Cursor(since=position.snapshot), scope),
            "has_more": next_cursor is not None,
            "reset": received_cursor is None,
            "device": device,
            "point": device.point,
            "organisation": organisation,
            "stock": stock,
            **split_tombstones(rows),
            "server_time": get_current_time(),
        }
    )


def read_sections(
    device: Device, changes: ChangeWindow | None, cursor: Cursor, snapshot: str
) -> tuple[RowsBySection, Cursor | None]:
    """Return up to `PAGE_ROW_COUNT` rows from `cursor` on, and the next cursor if rows remain."""
    rows: RowsBySection = {name: {} for name in PAGED_SECTIONS}
    remaining_count = PAGE_ROW_COUNT
    for index, (name, select_rows) in enumerate(PAGED_SECTIONS.items()):
        if index < cursor.section_index:
            continue
        statement = select_rows(device, changes)
        id_column = statement.selected_columns.id
        if index == cursor.section_index and cursor.after_id:
            statement = statement.where(id_column > UUID(cursor.after_id))
        found = fetch_rows(statement.order_by(id_column).limit(remaining_count))
        rows[name] = {row["id"]: row for row in found}
        remaining_count -= len(found)
        if remaining_count == 0:
            pass_start = cursor.pass_start or snapshot
            return rows, Cursor(cursor.since, pass_start, index, str(found[-1]["id"]))
    return rows, None


def add_changed_rows(rows: RowsBySection, device: Device, changes: ChangeWindow) -> None:
    """Add the rows that changed while the earlier pages of the pass were served."""
    for name, select_rows in PAGED_SECTIONS.items():
        rows[name] |= {row["id"]: row for row in fetch_rows(select_rows(device, changes))}


def split_tombstones(rows: RowsBySection) -> dict[str, Any]:
    """Return the reply's lists, with deleted employees and closed assignments as ids only."""
    employees = rows["employees"].values()
    assignments = rows["assignments"].values()
    current_employees = [row for row in employees if row["deleted_at"] is None]
    last_sizes = load_last_sizes([row["id"] for row in current_employees])
    return {
        "employees": [row | {"last_sizes": last_sizes[row["id"]]} for row in current_employees],
        "items": list(rows["items"].values()),
        "requirements": list(rows["requirements"].values()),
        "assignments": [row for row in assignments if row["qty"] > 0],
        "movements": list(rows["movements"].values()),
        "deleted": {
            "employee_ids": [row["id"] for row in employees if row["deleted_at"] is not None],
            "assignment_ids": [row["id"] for row in assignments if row["qty"] == 0],
            "requirement_ids": list(rows["deleted_requirements"]),
        },
    }

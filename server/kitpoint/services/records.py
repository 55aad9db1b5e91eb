"""Loading and updating one row."""

from typing import Any
from uuid import UUID

from kitpoint.errors import NotFoundError
from kitpoint.extensions import db
from kitpoint.models.base import Activatable, Base


def get_record[T: Base](model: type[T], record_id: UUID, *, for_update: bool = False) -> T:
    """Return the row with `record_id`, or raise `NotFoundError`."""
    record = db.session.get(
        model,
        record_id,
        # FOR NO KEY UPDATE does not block inserts that reference the row.
        with_for_update={"key_share": True, "of": model} if for_update else None,
        populate_existing=for_update,
    )
    if record is None:
        raise NotFoundError(model.__name__)
    return record


def apply_changes(record: Base, changes: dict[str, Any]) -> dict[str, Any]:
    """Assign `changes` to `record` and flush. Return those that differed from its values."""
    new_values = {name: value for name, value in changes.items() if getattr(record, name) != value}
    assign_values(record, new_values)
    db.session.flush()
    return new_values


def assign_values(record: Base, values: dict[str, Any]) -> None:
    for name, value in values.items():
        if name == "active" and isinstance(record, Activatable):
            record.set_active(value)
        else:
            setattr(record, name, value)

"""What an import would write. The preview shows a plan, and the import writes the same plan."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Protocol
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from kitpoint.extensions import db
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.schemas.imports import ImportAction
from kitpoint.services.imports.cells import clean_cell
from kitpoint.services.imports.columns import ImportColumn
from kitpoint.services.imports.reader import ParsedFile
from kitpoint.services.records import assign_values


@dataclass(frozen=True)
class PlannedRow:
    action: ImportAction
    # By camelCase field, as they will be after the import.
    preview_values: dict[str, Any]
    # The id of the existing record, or the key of a stock row.
    target: Any
    # By attribute name: every value of a new record, or the changed ones of an existing record.
    changes: dict[str, Any]


class WritePlan(Protocol):
    def __call__(self, rows: Sequence[PlannedRow], operator_id: UUID | None, /) -> None: ...


@dataclass(frozen=True)
class Importer:
    columns: Sequence[ImportColumn]
    # Adds the problems that it finds to the parsed file.
    build_plan: Callable[[ParsedFile], list[PlannedRow]]
    write_plan: WritePlan
    audit_action: str


class CodeIndex[Value]:
    """Finds a value by its code, ignoring case unless two codes differ only in case."""

    def __init__(self, pairs: Iterable[tuple[str, Value]]) -> None:
        self._by_code = dict(pairs)
        self._by_folded_code = {code.casefold(): value for code, value in self._by_code.items()}

    def find(self, code: str) -> Value | None:
        return self._by_code.get(code) or self._by_folded_code.get(code.casefold())


def plan_creation(values: dict[str, Any]) -> PlannedRow:
    return PlannedRow(ImportAction.CREATE, values, None, _key_by_attribute(values))


def plan_update(record_id: UUID, stored: dict[str, Any], imported: dict[str, Any]) -> PlannedRow:
    changes = {
        field: value for field, value in imported.items() if not _is_same(value, stored[field])
    }
    action = ImportAction.UPDATE if changes else ImportAction.UNCHANGED
    return PlannedRow(action, stored | changes, record_id, _key_by_attribute(changes))


def write_updates(
    model: type[Employee] | type[Item], rows: Sequence[PlannedRow], *conditions: ColumnElement[bool]
) -> None:
    changes_by_id = {row.target: row.changes for row in rows if row.action == ImportAction.UPDATE}
    statement = (
        select(model)
        # One array parameter, because a statement takes at most 65,535 parameters.
        .where(model.id == any_(literal(list(changes_by_id), ARRAY(Uuid))), *conditions)
        .order_by(model.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    records: Sequence[Any] = db.session.scalars(statement).all()
    for record in records:
        assign_values(record, changes_by_id[record.id])


def _is_same(imported: object, stored: object) -> bool:
    # Cells lose their repeated spaces when they are read, which is not a change.
    if isinstance(stored, str) and isinstance(imported, str):
        return imported == clean_cell(stored)
    return imported == stored


_get_attribute_name = cache(to_snake)


def _key_by_attribute(values: dict[str, Any]) -> dict[str, Any]:
    return {_get_attribute_name(field): value for field, value in values.items()}

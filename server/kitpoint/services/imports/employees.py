"""Imports employees, matched by badge number."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import insert, select

from kitpoint.clock import get_current_time
from kitpoint.extensions import db
from kitpoint.models.employee import Employee, build_department_key
from kitpoint.schemas.imports import ImportAction
from kitpoint.services.imports import headers
from kitpoint.services.imports.cells import clean_cell, parse_boolean, parse_code, parse_name
from kitpoint.services.imports.columns import ImportColumn
from kitpoint.services.imports.plans import (
    CodeIndex,
    Importer,
    PlannedRow,
    plan_creation,
    plan_update,
    write_updates,
)
from kitpoint.services.imports.problems import CellError
from kitpoint.services.imports.reader import ParsedFile, Record
from kitpoint.services.live_updates import publish_change

NAME_COLUMN = ImportColumn("name", parse_name, headers.EMPLOYEE_NAME)
COLUMNS = [
    ImportColumn("badgeNo", parse_code, headers.BADGE_NUMBER, is_required=True),
    NAME_COLUMN,
    ImportColumn("lastName", parse_name, headers.LAST_NAME, is_in_template=False),
    ImportColumn("department", parse_name, headers.DEPARTMENT),
    ImportColumn("active", parse_boolean, headers.ACTIVE),
]


def build_plan(parsed: ParsedFile) -> list[PlannedRow]:
    stored_rows = db.session.execute(
        select(
            Employee.id, Employee.badge_no, Employee.name, Employee.department, Employee.active
        ).where(Employee.deleted_at.is_(None))
    )
    employees = CodeIndex((clean_cell(row.badge_no), row) for row in stored_rows)
    rows = []
    for record in parsed.records:
        badge_no = record.values["badgeNo"]
        employee = employees.find(badge_no)
        key = employee.id if employee else badge_no.casefold()
        if not parsed.claim_key(record, key, "badgeNo", badge_no):
            continue
        needs_name = employee is None or "name" in record.values
        if needs_name and not parsed.require_value(record, NAME_COLUMN):
            continue
        try:
            values = _read_values(record)
        except CellError as error:
            parsed.add_problem(record.line, "name", record.values["name"], error)
            continue
        if employee is None:
            rows.append(plan_creation({"badgeNo": badge_no, "name": "", "department": ""} | values))
            continue
        stored = {"badgeNo": employee.badge_no, "name": employee.name}
        stored["department"] = employee.department
        if "active" in values:
            stored["active"] = employee.active
        rows.append(plan_update(employee.id, stored, values))
    return rows


def write_plan(rows: Sequence[PlannedRow], _operator_id: UUID | None) -> None:
    # An erasure since the plan was built must not be undone.
    write_updates(Employee, rows, Employee.deleted_at.is_(None))
    new_employees = [
        _build_insert_values(row.changes) for row in rows if row.action == ImportAction.CREATE
    ]
    if new_employees:
        db.session.execute(insert(Employee).execution_options(render_nulls=True), new_employees)
    publish_change("employees")


def _read_values(record: Record) -> dict[str, Any]:
    """Return the fields that the row sets. An empty `active` cell leaves that field as it is."""
    values: dict[str, Any] = {}
    if name := record.values.get("name"):
        last_name = record.values.get("lastName")
        is_complete = not last_name or f" {last_name} " in f" {name.replace(',', ' ')} "
        values["name"] = name if is_complete else parse_name(f"{name} {last_name}")
    if "department" in record.values:
        values["department"] = record.values["department"] or ""
    if record.values.get("active") is not None:
        values["active"] = record.values["active"]
    return values


def _build_insert_values(values: dict[str, Any]) -> dict[str, Any]:
    is_active = values.get("active", True)
    return values | {
        "department_key": build_department_key(values["department"]),
        "active": is_active,
        "deactivated_at": None if is_active else get_current_time(),
    }


IMPORTER = Importer(COLUMNS, build_plan, write_plan, "employee.imported")

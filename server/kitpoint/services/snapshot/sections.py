"""The query of each part of the snapshot. With `changes` None, each selects a full fetch."""

from collections import defaultdict
from collections.abc import Callable, Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Uuid, any_, false, literal, select, true, union_all
from sqlalchemy.dialects.postgresql import ARRAY, distinct_on

from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment, AssignmentStatus
from kitpoint.models.change_tracking import RequirementTombstone
from kitpoint.models.device import Device
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.movement import Movement
from kitpoint.models.requirement import Requirement
from kitpoint.models.stock import Stock
from kitpoint.services.movements.lookup import build_device_conditions
from kitpoint.services.snapshot.changes import ChangeWindow

type Record = dict[str, Any]
type RowSelect = Select[*tuple[Any, ...]]


def fetch_rows(statement: RowSelect) -> list[Record]:
    # pydantic reads a dict ten times faster than a Row, and the connection skips the ORM's loading.
    result = db.session.connection().execute(statement)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def select_employees(_device: Device, changes: ChangeWindow | None) -> RowSelect:
    statement = select(
        Employee.id,
        Employee.badge_no,
        Employee.name,
        Employee.department,
        Employee.department_key,
        Employee.active,
        Employee.face_consent_at.is_not(None).label("has_face"),
        Employee.deleted_at,
    )
    if changes is None:
        return statement
    # An employee's last sizes follow from the assignments.
    changed_ids = union_all(
        select(Employee.id).where(changes.build_condition(Employee)).correlate(None),
        select(Assignment.employee_id).where(changes.build_condition(Assignment)),
    )
    return statement.where(Employee.id.in_(changed_ids))


def select_items(_device: Device, changes: ChangeWindow | None) -> RowSelect:
    return select(Item.__table__).where(changes.build_condition(Item) if changes else true())


def select_requirements(_device: Device, changes: ChangeWindow | None) -> RowSelect:
    condition = changes.build_condition(Requirement) if changes else true()
    return select(Requirement.__table__).where(condition)


def select_deleted_requirements(_device: Device, changes: ChangeWindow | None) -> RowSelect:
    condition = changes.build_condition(RequirementTombstone) if changes else false()
    return select(RequirementTombstone.id).where(condition)


def select_assignments(_device: Device, changes: ChangeWindow | None) -> RowSelect:
    return select(
        Assignment.id,
        Assignment.employee_id,
        Assignment.item_id,
        Assignment.size,
        Assignment.qty,
        Assignment.issued_at,
        Assignment.due_at,
    ).where(changes.build_condition(Assignment) if changes else Assignment.is_active)


def select_movements(device: Device, changes: ChangeWindow | None) -> RowSelect:
    statuses = select(
        Movement.id, Movement.status, Movement.rejection_code, Movement.rejection_details
    ).where(changes.build_condition(Movement) if changes else true())
    # Each branch of a union reads its own index; an OR would scan every device's movements.
    branches = [statuses.where(condition) for condition in build_device_conditions(device.id)]
    return select(union_all(*branches).subquery())


# Each selects an `id` column, by which it is paged.
PAGED_SECTIONS: dict[str, Callable[[Device, ChangeWindow | None], RowSelect]] = {
    "employees": select_employees,
    "items": select_items,
    "requirements": select_requirements,
    "deleted_requirements": select_deleted_requirements,
    "assignments": select_assignments,
    "movements": select_movements,
}


def select_stock(device: Device, changes: ChangeWindow | None) -> RowSelect:
    return select(Stock.__table__).where(
        Stock.point_id == device.point_id, changes.build_condition(Stock) if changes else true()
    )


def load_last_sizes(employee_ids: Collection[UUID]) -> dict[UUID, dict[str, str]]:
    """Return, for each employee, the size last issued of each item, by item id."""
    last_sizes: dict[UUID, dict[str, str]] = defaultdict(dict)
    if not employee_ids:
        return last_sizes
    rows = db.session.connection().execute(
        select(Assignment.employee_id, Assignment.item_id, Assignment.size)
        .ext(distinct_on(Assignment.employee_id, Assignment.item_id))
        .where(
            Assignment.employee_id == any_(literal(list(employee_ids), ARRAY(Uuid))),
            Assignment.status != AssignmentStatus.REVERSED,
        )
        .order_by(
            Assignment.employee_id.desc(), Assignment.item_id.desc(), Assignment.issued_at.desc()
        )
    )
    for employee_id, item_id, size in rows.all():
        last_sizes[employee_id][str(item_id)] = size
    return last_sizes

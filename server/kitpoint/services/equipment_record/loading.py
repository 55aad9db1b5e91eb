"""Reads the rows of an employee's record, in a fixed number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import joinedload, selectinload

from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment, AssignmentClosure, ClosureCause
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.movement import Movement
from kitpoint.models.operator import Operator
from kitpoint.services.records import get_record

type HeldRows = Sequence[Row[Assignment, Item]]
type ClosureRows = Sequence[Row[AssignmentClosure, Assignment, Item, str]]


@dataclass(frozen=True)
class RecordData:
    employee: Employee
    held_assignments: HeldRows
    movements: Sequence[Movement]
    closures: ClosureRows


def load_record_data(employee_id: UUID) -> RecordData:
    return RecordData(
        employee=get_record(Employee, employee_id),
        held_assignments=_load_held_assignments(employee_id),
        movements=_load_movements(employee_id),
        closures=_load_unsigned_closures(employee_id),
    )


def _load_held_assignments(employee_id: UUID) -> HeldRows:
    return db.session.execute(
        select(Assignment, Item)
        .join(Item, Item.id == Assignment.item_id)
        .where(Assignment.employee_id == employee_id, Assignment.is_active)
        .order_by(Item.search_text, Assignment.issued_at)
    ).all()


def _load_movements(employee_id: UUID) -> Sequence[Movement]:
    return db.session.scalars(
        select(Movement)
        .where(Movement.employee_id == employee_id)
        .order_by(Movement.handed_over_at, Movement.id)
        .options(
            joinedload(Movement.point),
            joinedload(Movement.operator),
            joinedload(Movement.resolver),
            selectinload(Movement.lines),
            selectinload(Movement.media),
        )
    ).all()


def _load_unsigned_closures(employee_id: UUID) -> ClosureRows:
    return db.session.execute(
        select(AssignmentClosure, Assignment, Item, Operator.name)
        .join(Assignment, Assignment.id == AssignmentClosure.assignment_id)
        .join(Item, Item.id == Assignment.item_id)
        .join(Operator, Operator.id == AssignmentClosure.operator_id)
        .where(
            Assignment.employee_id == employee_id,
            AssignmentClosure.cause.in_([ClosureCause.ADMINISTRATOR, ClosureCause.ERASURE]),
        )
        .order_by(AssignmentClosure.closed_at)
    ).all()

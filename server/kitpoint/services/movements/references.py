"""The rows that a movement names, and the rules about them."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.base import Activatable
from kitpoint.models.employee import Employee
from kitpoint.models.item import Item
from kitpoint.models.movement import (
    ExchangeReason,
    LineDirection,
    Movement,
    MovementLine,
    ReturnCondition,
)
from kitpoint.models.operator import Operator
from kitpoint.models.point import Point

SELECT_ITEMS = select(Item).where(Item.id.in_(bindparam("item_ids")))


@dataclass(frozen=True)
class References:
    employee: Employee
    point: Point
    items: dict[UUID, Item]

    @property
    def is_employee_deleted(self) -> bool:
        return self.employee.deleted_at is not None


def load_items(item_ids: Iterable[UUID]) -> dict[UUID, Item]:
    items = db.session.scalars(SELECT_ITEMS, {"item_ids": list(item_ids)})
    return {item.id: item for item in items}


def describe_line(line: MovementLine) -> dict[str, Any]:
    """Return the error details that identify `line` to a user."""
    return {"itemId": str(line.item_id), "itemName": line.item_name, "size": line.size}


def resolve_references(
    movement: Movement, employee: Employee | None, items: dict[UUID, Item]
) -> References:
    """Raise `ConflictError` unless every row that `movement` names exists."""
    if employee is None:
        raise ConflictError("unknown_employee", f"Employee {movement.employee_id} does not exist.")
    point = db.session.get(Point, movement.point_id)
    if point is None:
        raise ConflictError("unknown_point", f"Point {movement.point_id} does not exist.")
    if db.session.get(Operator, movement.operator_id) is None:
        raise ConflictError("unknown_operator", f"Operator {movement.operator_id} does not exist.")
    for line in movement.lines:
        if line.item_id not in items:
            raise ConflictError("unknown_item", f"Item {line.item_id} does not exist.")
    return References(employee, point, items)


def check_active(movement: Movement, references: References, instants: list[datetime]) -> None:
    """Raise `ConflictError` unless each row that must be active was so at one of `instants`."""

    def was_active(record: Activatable) -> bool:
        return any(record.was_active_at(instant) for instant in instants)

    if not was_active(references.point):
        raise ConflictError("point_inactive", f"Point {movement.point_id} was inactive.")
    for line in movement.lines:
        if line.direction == LineDirection.IN:
            continue
        if not references.is_employee_deleted and not was_active(references.employee):
            message = f"Employee {movement.employee_id} was inactive."
            raise ConflictError("employee_inactive", message)
        if not was_active(references.items[line.item_id]):
            message = f"Item {line.item_id} was inactive."
            raise ConflictError("item_inactive", message, describe_line(line))


def check_damage_photo(movement: Movement) -> None:
    for line in movement.lines:
        is_damage = (
            line.condition == ReturnCondition.DAMAGED or line.reason == ExchangeReason.DAMAGE
        )
        if is_damage and not movement.photos:
            message = f"Line {line.id} reports damage, but photos is empty."
            raise ConflictError("photo_required", message, describe_line(line))

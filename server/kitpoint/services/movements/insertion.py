"""Inserting a movement with its lines and media in one statement.

An ORM flush needs a statement for each table, and about twice the CPU time.
"""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import CTE, Column, bindparam, inspect, select, true
from sqlalchemy.dialects.postgresql import insert

from kitpoint.extensions import db
from kitpoint.models.base import Base
from kitpoint.models.movement import Movement, MovementLine, MovementMedia
from kitpoint.services.json_rows import declare_rows, encode_rows


def list_columns(model: type[Base], *, excluded_name: str) -> list[Column[Any]]:
    return [column for column in inspect(model).columns if column.name != excluded_name]


MOVEMENT_COLUMNS = list_columns(Movement, excluded_name="change_txid")
LINE_COLUMNS = list_columns(MovementLine, excluded_name="movement_id")
MEDIA_COLUMNS = list_columns(MovementMedia, excluded_name="movement_id")

# Has no row if the id exists. It waits for a concurrent insert of the same id to commit.
NEW_MOVEMENT = (
    insert(Movement)
    .values({column.name: bindparam(column.name) for column in MOVEMENT_COLUMNS})
    .on_conflict_do_nothing(index_elements=[Movement.id])
    .returning(Movement.id)
    .cte("new_movement")
)


def build_child_insert(model: type[Base], parameter_name: str, columns: list[Column[Any]]) -> CTE:
    rows = declare_rows(parameter_name, columns)
    children = select(NEW_MOVEMENT.c.id, rows).join_from(NEW_MOVEMENT, rows, true())
    return insert(model).from_select(["movement_id", *rows.c.keys()], children).cte()


INSERT_MOVEMENT = select(NEW_MOVEMENT.c.id).add_cte(
    build_child_insert(MovementLine, "lines", LINE_COLUMNS),
    build_child_insert(MovementMedia, "media", MEDIA_COLUMNS),
)


def insert_movement(movement: Movement) -> bool:
    """Return False, having inserted nothing, if the id exists.

    `movement` stays outside the session, so a later change to it is not stored.
    """
    parameters = get_values(movement, MOVEMENT_COLUMNS) | {
        "lines": encode_rows(get_values(line, LINE_COLUMNS) for line in movement.lines),
        "media": encode_rows(get_values(media, MEDIA_COLUMNS) for media in movement.media),
    }
    return db.session.scalar(INSERT_MOVEMENT, parameters) is not None


def get_values(record: Base, columns: Iterable[Column[Any]]) -> dict[str, Any]:
    assigned_values = inspect(record).dict
    return {column.name: assigned_values.get(column.name) for column in columns}

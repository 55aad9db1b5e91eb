"""Keyset paging: the cursor holds the sort key of the last row, so every page costs the same."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Any

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, literal, tuple_
from sqlalchemy.orm import QueryableAttribute

from kitpoint.errors import FieldValidationError
from kitpoint.extensions import db
from kitpoint.schemas.base import Day, NoNul, PageQuery, Timestamp
from kitpoint.transactions import disable_generic_plans

type SortColumn = ColumnElement[Any] | QueryableAttribute[Any]

BOUNDED_CURSOR_TYPES: dict[Any, Any] = {
    str: Annotated[str, NoNul],
    int: Annotated[int, Field(ge=-(2**63), lt=2**63)],
    date: Day,
    datetime: Timestamp,
}


@dataclass(frozen=True)
class PageResult[T]:
    items: list[T]
    next_cursor: str | None


def paginate[T](
    statement: Select[T], query: PageQuery, *order_by: SortColumn, descending: bool = False
) -> PageResult[T]:
    """Return one page of the single entity that `statement` selects."""
    page = paginate_rows(statement, query, *order_by, descending=descending)
    return PageResult([row[0] for row in page.items], page.next_cursor)


def paginate_rows(
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    *order_by: SortColumn,
    descending: bool = False,
) -> PageResult[Any]:
    """Return one page of rows. The `order_by` columns are NOT NULL and unique together.

    Each row ends with one extra column per `order_by` column.
    """
    if query.cursor is not None:
        sort_key = tuple_(*order_by)
        last_key = tuple_(*decode_cursor(query.cursor, order_by))
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    disable_generic_plans()
    rows = db.session.execute(
        statement.add_columns(*(key.label(f"sort_key_{i}") for i, key in enumerate(order_by)))
        .order_by(*(column.desc() if descending else column for column in order_by))
        .limit(query.limit + 1)
    ).all()
    items = list(rows[: query.limit])
    has_more = len(rows) > query.limit
    return PageResult(items, encode_cursor(items[-1][-len(order_by) :]) if has_more else None)


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(list(values))).decode()


def decode_cursor(cursor: str, order_by: Sequence[SortColumn]) -> list[ColumnElement[Any]]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return [
            literal(create_adapter(column.type.python_type).validate_python(value), column.type)
            for column, value in zip(order_by, values, strict=True)
        ]
    except (ValueError, TypeError):
        raise FieldValidationError({"cursor": "invalid"}) from None


def create_adapter(python_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(BOUNDED_CURSOR_TYPES.get(python_type, python_type))

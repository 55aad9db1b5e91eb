"""Passing any number of rows to PostgreSQL in one parameter.

The statement is then the same for one row or a whole import, so it is compiled and prepared once.
"""

from collections.abc import Iterable, Mapping
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, Column, TableValuedAlias, Text, bindparam, cast, column, func
from sqlalchemy.orm import InstrumentedAttribute

type TableColumn = Column[Any] | InstrumentedAttribute[Any]


def declare_rows(parameter_name: str, columns: Iterable[TableColumn]) -> TableValuedAlias:
    """Return a table of `columns`, filled from the `encode_rows` value of `parameter_name`."""
    parameter = cast(bindparam(parameter_name, type_=Text), JSON)
    return (
        func.json_to_recordset(parameter)
        .table_valued(*(column(source.name, source.type) for source in columns))
        .render_derived(with_types=True)
    )


def encode_rows(rows: Iterable[Mapping[str, Any]]) -> str:
    """Encode `rows`, which map column names to values. A missing column is NULL."""
    return to_json(list(rows)).decode()

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime

# A datetime is naive local time, because neither file format has time zones.
type Cell = str | int | float | date | datetime | None
type Row = Sequence[Cell]

ROWS_PER_CHUNK = 1_000


@dataclass(frozen=True)
class Column:
    header: str
    width_in_characters: int


@dataclass(frozen=True)
class Table:
    title: str
    columns: Sequence[Column]
    rows: Iterable[Row]

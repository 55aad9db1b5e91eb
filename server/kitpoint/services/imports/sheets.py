"""The rows of text that both file formats are read into."""

from collections.abc import Iterator
from typing import NamedTuple

HEADER_SEARCH_ROW_COUNT = 30
MAX_ROW_COUNT = 100_000
# Excel's own limit. It bounds the time spent on empty rows, which MAX_ROW_COUNT does not count.
MAX_LINE = 1_048_576
MAX_COLUMN_COUNT = 256


class SheetRow(NamedTuple):
    line: int
    cells: list[str]


class Sheet(NamedTuple):
    # None for CSV, which has no sheets.
    name: str | None
    rows: Iterator[SheetRow]

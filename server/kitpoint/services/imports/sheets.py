"""The rows of text that both file formats are read into."""

from collections.abc import Iterator
from typing import NamedTuple


class SheetRow(NamedTuple):
    line: int
    cells: list[str]


class Sheet(NamedTuple):
    # None for CSV, which has no sheets.
    name: str | None
    rows: Iterator[SheetRow]

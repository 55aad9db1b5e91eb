import codecs
import csv
import io
from collections.abc import Iterable, Iterator
from itertools import batched

from kitpoint.services.formula_escaping import escape_formula
from kitpoint.services.spreadsheets.table import ROWS_PER_CHUNK, Cell, Row, Table


def stream_csv(table: Table) -> Iterator[bytes]:
    # Without the byte order mark, Excel decodes the file in the system's legacy code page.
    yield codecs.BOM_UTF8 + _encode_rows([[column.header for column in table.columns]])
    for rows in batched(table.rows, ROWS_PER_CHUNK):
        yield _encode_rows(rows)


def _encode_rows(rows: Iterable[Row]) -> bytes:
    buffer = io.StringIO()
    # Quoting all text keeps a value in one cell when a program splits on semicolons instead.
    writer = csv.writer(buffer, quoting=csv.QUOTE_STRINGS)
    writer.writerows([_escape_cell(cell) for cell in row] for row in rows)
    return buffer.getvalue().encode()


def _escape_cell(cell: Cell) -> Cell:
    return escape_formula(cell) if isinstance(cell, str) else cell

"""Streams a table as XLSX.

openpyxl's write-only mode produces no byte until the last row is written. For a million rows that
takes minutes, which exceeds the read timeout of reverse proxies and phones.
"""

import io
import re
from collections.abc import Buffer, Iterator, Sequence
from datetime import date, datetime
from itertools import batched, chain, islice
from xml.sax.saxutils import escape
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl.utils import get_column_letter
from openpyxl.utils.datetime import to_excel

from kitpoint.services.spreadsheets import xlsx_parts
from kitpoint.services.spreadsheets.table import ROWS_PER_CHUNK, Cell, Column, Row, Table

# Excel's limit of 1,048,576 rows, less the header row.
MAX_ROWS_PER_SHEET = 1_048_575

# Characters that XML cannot carry, and the start of text that would be read as their escape.
_NEEDS_ESCAPE_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")


class _ChunkBuffer(io.RawIOBase):
    """A non-seekable file, so that `ZipFile` never goes back to bytes that were already sent."""

    def __init__(self) -> None:
        self._pending = bytearray()

    def write(self, data: Buffer) -> int:
        self._pending += data
        return memoryview(data).nbytes

    def take_chunk(self) -> bytes:
        chunk = bytes(self._pending)
        self._pending.clear()
        return chunk


def stream_xlsx(table: Table, max_rows_per_sheet: int = MAX_ROWS_PER_SHEET) -> Iterator[bytes]:
    """Yield a workbook's bytes. Rows past `max_rows_per_sheet` continue on further sheets."""
    buffer = _ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=3) as archive:
        sheet_count = 0
        for sheet_rows in _split_into_sheets(iter(table.rows), max_rows_per_sheet):
            sheet_count += 1
            with archive.open(xlsx_parts.get_sheet_path(sheet_count), "w") as sheet_file:
                for xml in _build_sheet(table.columns, sheet_rows):
                    sheet_file.write(xml.encode())
                    yield buffer.take_chunk()
        for path, xml in xlsx_parts.build_package_parts(table.title, sheet_count).items():
            archive.writestr(path, xml)
    yield buffer.take_chunk()


def _split_into_sheets(rows: Iterator[Row], row_count: int) -> Iterator[Iterator[Row]]:
    """Yield at least one lazy slice of `rows`. Each must be exhausted before the next is taken."""
    yield islice(rows, row_count)
    for first_row in rows:
        yield chain([first_row], islice(rows, row_count - 1))


def _build_sheet(columns: Sequence[Column], rows: Iterator[Row]) -> Iterator[str]:
    letters = [get_column_letter(index + 1) for index in range(len(columns))]
    header_cells = "".join(
        _build_text_cell(f"{letter}1", column.header, xlsx_parts.HEADER_STYLE)
        for letter, column in zip(letters, columns, strict=True)
    )
    yield f'{xlsx_parts.build_sheet_start(columns)}<row r="1">{header_cells}</row>'
    for numbered_rows in batched(enumerate(rows, start=2), ROWS_PER_CHUNK):
        yield "".join(_build_row(number, letters, row) for number, row in numbered_rows)
    yield xlsx_parts.SHEET_END


def _build_row(number: int, letters: Sequence[str], row: Row) -> str:
    cells = [
        _build_cell(f"{letter}{number}", cell) for letter, cell in zip(letters, row, strict=True)
    ]
    return f'<row r="{number}">{"".join(cells)}</row>'


def _build_cell(reference: str, cell: Cell) -> str:
    if cell is None:
        return ""
    if isinstance(cell, str):
        return _build_text_cell(reference, cell, xlsx_parts.TEXT_STYLE)
    if isinstance(cell, date):
        style = xlsx_parts.DATETIME_STYLE if isinstance(cell, datetime) else xlsx_parts.DATE_STYLE
        return f'<c r="{reference}" s="{style}"><v>{to_excel(cell)}</v></c>'
    return f'<c r="{reference}"><v>{cell}</v></c>'


def _build_text_cell(reference: str, text: str, style: int) -> str:
    """Return an inline string cell, which is never evaluated as a formula or parsed as a number."""
    escaped_text = _NEEDS_ESCAPE_PATTERN.sub(_escape_character, escape(text))
    return (
        f'<c r="{reference}" s="{style}" t="inlineStr">'
        f'<is><t xml:space="preserve">{escaped_text}</t></is></c>'
    )


def _escape_character(match: re.Match[str]) -> str:
    return f"_x{ord(match.group()):04X}_"

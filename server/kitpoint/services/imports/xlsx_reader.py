import io
import re
import warnings
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Any
from zipfile import ZipFile

import openpyxl
from openpyxl.utils.escape import unescape

from kitpoint.services.imports.problems import build_limit_error, build_unreadable_file_error
from kitpoint.services.imports.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_LINE,
    MAX_ROW_COUNT,
    Sheet,
    SheetRow,
)

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024
# Counting these gives a lower bound of the rows with values. The exact count follows parsing.
FILLED_ROW_ENDINGS = [b"</v></c></row>", b"</is></c></row>"]

# A format of zeros with an optional quoted prefix, such as 00000 or "A-"000.
PADDED_FORMAT_PATTERN = re.compile(r'(?:"(?P<prefix>[^"]*)")?(?P<zeros>0+)')

# openpyxl warns about each feature that it drops (styles, validation); only values are read here.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def read_xlsx_sheets(data: bytes) -> list[Sheet]:
    _check_limits(data)
    with _refuse_corrupt_workbook():
        workbook = openpyxl.load_workbook(
            io.BytesIO(data), read_only=True, data_only=True, keep_links=False
        )
    return [
        Sheet(worksheet.title, _read_rows(worksheet))
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def _check_limits(data: bytes) -> None:
    """Refuse an oversized workbook from its raw XML, which openpyxl would take seconds to parse."""
    with _refuse_corrupt_workbook():
        archive = ZipFile(io.BytesIO(data))
    if sum(part.file_size for part in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
        raise build_limit_error("workbook_too_large", "uncompressed bytes", MAX_UNCOMPRESSED_BYTES)
    for name in archive.namelist():
        with _refuse_corrupt_workbook():
            xml = archive.read(name) if name.startswith("xl/worksheets/") else b""
        if sum(map(xml.count, FILLED_ROW_ENDINGS)) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise build_limit_error("too_many_rows", "rows", MAX_ROW_COUNT)


@contextmanager
def _refuse_corrupt_workbook() -> Iterator[None]:
    try:
        yield
    # openpyxl has no error type for bad input: it lets through those of zipfile, zlib and the XML
    # parser, and KeyError, TypeError and others of its own.
    except Exception as error:
        raise build_unreadable_file_error("file is not a valid XLSX workbook") from error


def _read_rows(worksheet: Any) -> Iterator[SheetRow]:
    # Some programs store wrong dimensions, to which openpyxl would cut the rows.
    worksheet.reset_dimensions()
    with _refuse_corrupt_workbook():
        for line, cells in enumerate(worksheet.iter_rows(), start=1):
            # openpyxl yields every empty row before a corrupt, huge row number.
            if line > MAX_LINE:
                raise ValueError(f"row number exceeds {MAX_LINE}")
            if cells:
                yield SheetRow(line, [_format_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]])


def _format_cell(cell: Any) -> str:
    """Return the text that a spreadsheet program shows, so that 420 as 00000 gives 00420."""
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, str):
        return str(unescape(value))
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    if type(value) is int and (match := PADDED_FORMAT_PATTERN.fullmatch(cell.number_format)):
        return (match["prefix"] or "") + str(value).zfill(len(match["zeros"]))
    return str(value)

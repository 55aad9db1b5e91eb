import io
import re
import warnings
from collections.abc import Iterator
from datetime import datetime
from typing import Any

import openpyxl
from openpyxl.utils.escape import unescape

from kitpoint.services.imports.sheets import MAX_COLUMN_COUNT, MAX_LINE, Sheet, SheetRow
from kitpoint.services.imports.xlsx_limits import check_workbook_limits, refuse_corrupt_workbook

ZIP_SIGNATURE = b"PK\x03\x04"

# A format of zeros with an optional quoted prefix, such as 00000 or "A-"000.
PADDED_FORMAT_PATTERN = re.compile(r'(?:"(?P<prefix>[^"]*)")?(?P<zeros>0+)')

# openpyxl warns about each feature that it drops (styles, validation); only values are read here.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def read_xlsx_sheets(data: bytes) -> list[Sheet]:
    check_workbook_limits(data)
    with refuse_corrupt_workbook():
        workbook = openpyxl.load_workbook(
            io.BytesIO(data), read_only=True, data_only=True, keep_links=False
        )
    return [
        Sheet(worksheet.title, _read_rows(worksheet))
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def _read_rows(worksheet: Any) -> Iterator[SheetRow]:
    # Some programs store wrong dimensions, to which openpyxl would cut the rows.
    worksheet.reset_dimensions()
    with refuse_corrupt_workbook():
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

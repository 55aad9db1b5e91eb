"""Reads a CSV or XLSX file into records of parsed values, with the problems by line."""

from collections.abc import Hashable, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import chain, islice
from typing import Any

from kitpoint.services.imports.cells import clean_cell
from kitpoint.services.imports.columns import (
    Header,
    ImportColumn,
    build_missing_column_problem,
    check_header,
    match_header,
)
from kitpoint.services.imports.csv_reader import read_csv_sheets
from kitpoint.services.imports.problems import (
    CellError,
    ImportProblem,
    ImportProblemError,
    build_limit_error,
    build_unreadable_file_error,
)
from kitpoint.services.imports.sheets import HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, Sheet, SheetRow
from kitpoint.services.imports.xlsx_reader import ZIP_SIGNATURE, read_xlsx_sheets

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_QUOTED_VALUE_LENGTH = 60

# The container of .xls files and of password-protected workbooks.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class Record:
    line: int
    # By field. An empty cell is None, and a column that the file or row lacks has no entry.
    values: dict[str, Any]


@dataclass
class ParsedFile:
    header: Header
    row_count: int = 0
    records: list[Record] = field(default_factory=list)
    problems: list[ImportProblem] = field(default_factory=list)
    _lines_by_key: dict[Hashable, int] = field(default_factory=dict)

    def add_problem(self, line: int, field_name: str, value: str, error: CellError) -> None:
        value = value[:MAX_QUOTED_VALUE_LENGTH]
        message = f"line {line}: {field_name} {value!r} {error}"
        self.problems.append(
            ImportProblem(error.code, message, line, field_name, value, limit=error.limit)
        )

    def claim_key(self, record: Record, key: Hashable, field_name: str, value: str) -> bool:
        """Return whether `record` is the first with `key`, and report it as a duplicate if not."""
        first_line = self._lines_by_key.setdefault(key, record.line)
        if first_line != record.line:
            message = f"{field_name} {value!r} is on lines {first_line} and {record.line}"
            self.problems.append(
                ImportProblem("duplicate", message, record.line, field_name, value, first_line)
            )
        return first_line == record.line

    def require_value(self, record: Record, column: ImportColumn) -> bool:
        """Return whether `record` has a value in `column`, and report it as missing if not."""
        if column.field not in self.header.indices_by_field:
            raise ImportProblemError(build_missing_column_problem(column, self.header.line))
        has_value = record.values.get(column.field) is not None
        if not has_value:
            self.add_problem(record.line, column.field, "", CellError("required", "is required"))
        return has_value


def parse_file(data: bytes, columns: Sequence[ImportColumn]) -> ParsedFile:
    """Raise ImportProblemError if the rows cannot be located, and ApiError to refuse the file."""
    header, sheet = _find_header(_read_sheets(data), columns)
    check_header(header, columns)
    parsed = ParsedFile(header)
    is_csv = sheet.name is None
    indices = {name: positions[0] for name, positions in header.indices_by_field.items()}
    cells_by_line: dict[int, dict[str, str]] = {}
    for row in _read_data_rows(sheet):
        # Reports repeat the header on every page.
        if list(map(str.strip, row.cells)) == header.cells:
            continue
        parsed.row_count += 1
        # In CSV, a surplus cell means that an unquoted delimiter has shifted the values.
        if is_csv and any(map(str.strip, row.cells[len(header.cells) :])):
            message = f"line {row.line} has more cells than the header row"
            parsed.problems.append(ImportProblem("too_many_cells", message, row.line))
        else:
            cells_by_line[row.line] = {
                name: row.cells[index] for name, index in indices.items() if index < len(row.cells)
            }

    # Parsing is the slow part, so it waits until the file is known to be within the row limit.
    present_columns = [column for column in columns if column.field in indices]
    for line, cells in cells_by_line.items():
        _parse_row(line, cells, present_columns, parsed, is_csv)
    return parsed


def _read_sheets(data: bytes) -> list[Sheet]:
    if len(data) > MAX_FILE_BYTES:
        raise build_limit_error("import_too_large", "bytes", MAX_FILE_BYTES)
    if data.startswith(COMPOUND_FILE_SIGNATURE):
        raise build_unreadable_file_error("file is an .xls or a password-protected workbook")
    return read_xlsx_sheets(data) if data.startswith(ZIP_SIGNATURE) else read_csv_sheets(data)


def _read_data_rows(sheet: Sheet) -> Iterator[SheetRow]:
    """Yield one row at a time, so that the cells of ignored columns are never all in memory."""
    row_count = 0
    for row_count, row in enumerate(_skip_empty_rows(sheet.rows), start=1):
        if row_count > MAX_ROW_COUNT:
            raise build_limit_error("too_many_rows", "rows", MAX_ROW_COUNT)
        yield row
    if row_count == 0:
        raise ImportProblemError(ImportProblem("no_rows", "the file has no rows below its header"))


def _skip_empty_rows(rows: Iterator[SheetRow]) -> Iterator[SheetRow]:
    return (row for row in rows if any(map(str.strip, row.cells)))


def _find_header(sheets: list[Sheet], columns: Sequence[ImportColumn]) -> tuple[Header, Sheet]:
    """Return the row that names the most columns, and the rest of its sheet."""
    candidates = [_find_sheet_header(sheet, columns) for sheet in sheets]
    if not candidates:
        raise build_unreadable_file_error("workbook has no visible sheet")
    header, sheet = max(candidates, key=lambda candidate: len(candidate[0].indices_by_field))
    tied_names = [
        other_sheet.name
        for other_header, other_sheet in candidates
        if other_sheet.name
        and other_header.indices_by_field.keys() == header.indices_by_field.keys()
    ]
    if header.indices_by_field and len(tied_names) > 1:
        names = ", ".join(tied_names)
        message = f"sheets {names} have the same columns; import one at a time"
        raise ImportProblemError(ImportProblem("several_sheets", message, value=names))
    return header, sheet


def _find_sheet_header(sheet: Sheet, columns: Sequence[ImportColumn]) -> tuple[Header, Sheet]:
    first_rows: list[SheetRow] = []
    remaining_rows: Iterator[SheetRow] = sheet.rows
    try:
        first_rows.extend(islice(_skip_empty_rows(sheet.rows), HEADER_SEARCH_ROW_COUNT))
    except ImportProblemError as error:
        # Expected with a wrong delimiter, so it counts only if this sheet is the one read.
        remaining_rows = _raise_on_iteration(error)
    header = max(
        (match_header(row, columns) for row in first_rows),
        key=lambda header: len(header.indices_by_field),
        default=Header(1, [], {}),
    )
    data_rows = [row for row in first_rows if row.line > header.line]
    return header, Sheet(sheet.name, chain(data_rows, remaining_rows))


def _raise_on_iteration(error: Exception) -> Iterator[SheetRow]:
    yield from ()
    raise error


def _parse_row(
    line: int,
    cells: dict[str, str],
    columns: Sequence[ImportColumn],
    parsed: ParsedFile,
    is_csv: bool,
) -> None:
    values = {}
    earlier_problem_count = len(parsed.problems)
    for column in columns:
        # A CSV row that was cut short must not blank the fields that it lacks.
        if is_csv and column.field not in cells and not column.is_required:
            continue
        text = clean_cell(cells.get(column.field, ""))
        try:
            if column.is_required and not text:
                raise CellError("required", "is required")
            values[column.field] = column.parse(text) if text else None
        except CellError as error:
            parsed.add_problem(line, column.field, text, error)
    if len(parsed.problems) == earlier_problem_count:
        parsed.records.append(Record(line, values))

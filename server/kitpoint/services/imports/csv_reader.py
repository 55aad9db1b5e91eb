import csv
import io
from collections.abc import Iterator

import charset_normalizer

from kitpoint.services.formula_escaping import unescape_formula
from kitpoint.services.imports.problems import (
    ImportProblem,
    ImportProblemError,
    build_limit_error,
    build_unreadable_file_error,
)
from kitpoint.services.imports.sheets import (
    MAX_COLUMN_COUNT,
    MAX_LINE,
    MAX_ROW_COUNT,
    Sheet,
    SheetRow,
)

# Without this list, short Windows-1252 files are mistaken for other alphabets.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
# The csv module limits the length of a cell, but not the number of cells in a row.
MAX_LINE_LENGTH = 1_000_000


def read_csv_sheets(data: bytes) -> list[Sheet]:
    """Return one reading of the file per delimiter; the header row decides which is right."""
    match = charset_normalizer.from_bytes(data, cp_isolation=ENCODINGS).best()
    if match is None:
        raise build_unreadable_file_error("file is not text in UTF-8, UTF-16 or Windows-1252")
    text = str(match)
    if max(text.count("\n"), text.count("\r")) > MAX_LINE:
        raise build_limit_error("too_many_rows", "rows", MAX_ROW_COUNT)
    encoded_text = text.encode()
    return [Sheet(None, _read_rows(encoded_text, delimiter)) for delimiter in DELIMITERS]


def _read_lines(encoded_text: bytes) -> Iterator[str]:
    # Each BytesIO shares `encoded_text`, while each StringIO would take four bytes a character.
    stream = io.TextIOWrapper(io.BytesIO(encoded_text), "utf-8", newline="")
    while line := stream.readline(MAX_LINE_LENGTH + 1):
        if len(line) > MAX_LINE_LENGTH:
            raise csv.Error(f"line is longer than {MAX_LINE_LENGTH} characters")
        yield line


def _read_rows(encoded_text: bytes, delimiter: str) -> Iterator[SheetRow]:
    # Without `strict`, an unclosed quote silently merges all later rows into one cell.
    reader = csv.reader(
        _read_lines(encoded_text), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    line = 1
    try:
        for cells in reader:
            if any(cells):
                yield SheetRow(line, [unescape_formula(cell) for cell in cells[:MAX_COLUMN_COUNT]])
            line = reader.line_num + 1
    except csv.Error as error:
        problem = ImportProblem("malformed_row", f"line {line} is not valid CSV: {error}", line)
        raise ImportProblemError(problem) from error

"""Column definitions, and the search for the row that holds their headers."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cached_property

from kitpoint.models.organisation import Language
from kitpoint.services.imports.cells import build_word_key, clean_cell
from kitpoint.services.imports.problems import ImportProblem, ImportProblemError
from kitpoint.services.imports.sheets import SheetRow

# A note after a header that leaves its meaning as it is. "Lifespan (months)" must not match.
HEADER_NOTE_PATTERN = re.compile(
    r"\((days|d[ií]as|pcs|units|unidades|un|required|optional|yes/no|y/n)\)$", re.IGNORECASE
)
MAX_HEADER_LENGTH = 100


class HeaderNames:
    """A column's accepted headers, given as one comma-separated list per language."""

    def __init__(self, english: str, spanish: str, portuguese: str) -> None:
        self._names = {
            Language.ENGLISH: english.split(", "),
            Language.SPANISH: spanish.split(", "),
            Language.BRAZILIAN_PORTUGUESE: portuguese.split(", "),
        }
        self.keys = [build_word_key(name) for names in self._names.values() for name in names]

    def get_title(self, language: Language) -> str:
        return self._names[language][0]


@dataclass(frozen=True)
class ImportColumn:
    # The API's camelCase name, which is also accepted as a header.
    field: str
    parse: Callable[[str], object]
    names: HeaderNames
    is_required: bool = False
    is_in_template: bool = True

    @cached_property
    def header_keys(self) -> list[str]:
        return [*self.names.keys, build_word_key(self.field)]


@dataclass(frozen=True)
class Header:
    line: int
    cells: list[str]
    indices_by_field: dict[str, list[int]]

    @property
    def ignored_cells(self) -> list[str]:
        used_indices = {indices[0] for indices in self.indices_by_field.values()}
        return [cell for index, cell in enumerate(self.cells) if cell and index not in used_indices]


def match_header(row: SheetRow, columns: Sequence[ImportColumn]) -> Header:
    """Read `row` as if it were the header row."""
    cells = [clean_cell(cell[:MAX_HEADER_LENGTH]) for cell in row.cells]
    keys = [build_word_key(HEADER_NOTE_PATTERN.sub("", cell)) for cell in cells]
    indices_by_field = {}
    for column in columns:
        if best_key := next((key for key in column.header_keys if key in keys), None):
            indices_by_field[column.field] = [
                index for index, key in enumerate(keys) if key == best_key
            ]
    return Header(row.line, cells, indices_by_field)


def check_header(header: Header, columns: Sequence[ImportColumn]) -> None:
    for column in columns:
        indices = header.indices_by_field.get(column.field, [])
        if column.is_required and not indices:
            raise ImportProblemError(build_missing_column_problem(column, header.line))
        if len(indices) > 1:
            message = f"line {header.line} has {len(indices)} columns for {column.field}"
            raise ImportProblemError(
                ImportProblem("duplicate_column", message, header.line, column.field)
            )


def build_missing_column_problem(column: ImportColumn, line: int) -> ImportProblem:
    title = column.names.get_title(Language.ENGLISH)
    message = f"the header row has no column for {column.field} ({title!r})"
    return ImportProblem("missing_column", message, line, column.field)

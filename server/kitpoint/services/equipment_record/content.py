"""What the record says, as translated and formatted text that the layout only has to place."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class TextTable:
    headers: Sequence[str]
    rows: Sequence[Sequence[str]]


@dataclass(frozen=True)
class MovementContent:
    heading: str
    reference: str
    details: str
    # Set when the movement does not count: reversed, dismissed or waiting for review.
    status_note: str | None
    lines: TextTable
    declaration: str
    signature_path: Path | None
    signature_caption: str
    missing_signature_note: str


@dataclass(frozen=True)
class TableSection:
    heading: str
    table: TextTable
    empty_note: str


@dataclass(frozen=True)
class RecordContent:
    language: str
    title: str
    organisation_name: str
    generation_note: str
    employee_summary: str
    employee_fields: TextTable
    held_equipment: TableSection
    closures: TableSection | None
    movements_heading: str
    no_movements_note: str
    movements: Sequence[MovementContent]
    # Has the placeholders {page} and {page_count}.
    page_number_template: str
    code_point_note: str

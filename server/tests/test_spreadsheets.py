from datetime import date, datetime
from itertools import count, islice

import pytest
from openpyxl.utils.escape import unescape

from kitpoint.services.spreadsheets.csv_writer import stream_csv
from kitpoint.services.spreadsheets.table import ROWS_PER_CHUNK, Column, Table
from kitpoint.services.spreadsheets.xlsx_writer import stream_xlsx
from tests.support.report_factories import parse_csv, parse_xlsx


def build_table(cells):
    return Table("Stock", [Column("Value", 10)], ([cell] for cell in cells))


def write_workbook(cells, **options):
    return parse_xlsx(b"".join(stream_xlsx(build_table(cells), **options)))


@pytest.mark.parametrize(
    "cell",
    [7, -23.55, date(2027, 3, 1), datetime.fromisoformat("2027-03-01T22:30"), " <a> & b ", None],
)
def test_xlsx_cell_keeps_its_type_and_value(cell):
    value = write_workbook([cell]).active["A2"].value

    assert (value.date() if type(cell) is date else value) == cell


@pytest.mark.parametrize("text", ["a\x0bb\rc\uffff", "_x0041_"])
def test_xlsx_escapes_text_that_xml_would_change(text):
    assert unescape(write_workbook([text]).active["A2"].value) == text


@pytest.mark.parametrize(
    ("row_count", "expected_values"),
    [(0, [["Value"]]), (2, [["Value", 0, 1]]), (3, [["Value", 0, 1], ["Value", 2]])],
)
def test_xlsx_continues_on_a_new_sheet_past_the_row_limit(row_count, expected_values):
    workbook = write_workbook(range(row_count), max_rows_per_sheet=2)

    assert [[cell.value for cell in sheet["A"]] for sheet in workbook] == expected_values


def test_csv_keeps_quotes_separators_and_line_breaks():
    text = 'Ana "A", b;c\nd'

    assert parse_csv(b"".join(stream_csv(build_table([text])))) == [{"Value": text}]


def test_csv_does_not_escape_a_negative_number():
    assert parse_csv(b"".join(stream_csv(build_table([-23.5])))) == [{"Value": "-23.5"}]


@pytest.mark.parametrize("stream_table", [stream_csv, stream_xlsx])
def test_rows_are_read_only_as_chunks_are_consumed(stream_table):
    endless_cells = count()

    list(islice(stream_table(build_table(endless_cells)), 3))

    assert next(endless_cells) == 2 * ROWS_PER_CHUNK

"""The forms in which people and their programs save a spreadsheet."""

import io
import json
import zipfile

import openpyxl
import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from kitpoint.models.employee import Employee
from tests.support.imports import build_workbook, encode_workbook, list_errors, post_import
from tests.support.movement_factories import count_rows

EXPECTED_ROWS = [
    {"badgeNo": "00420", "name": "João Araújo", "department": "Manutenção"},
    {"badgeNo": "420", "name": "Lima, Rui", "department": "Paint"},
    {"badgeNo": "A-17", "name": "Zoë O’Neil", "department": "Logistics"},
]
ROWS = "00420;João Araújo;Manutenção\r\n420;Lima, Rui;Paint\r\nA-17;Zoë O’Neil;Logistics\r\n"
CLEAN_CSV = (
    "badgeNo,name,department\n00420,João Araújo,Manutenção\n"
    '420,"Lima, Rui",Paint\nA-17,Zoë O’Neil,Logistics\n'
)
TITLED_CSV = (
    "Staff list,,,\r\nJanuary 2027,,,\r\n,,,\r\n Department , Shift , Full name , Badge number \r\n"
    'Manutenção, Early ,"João Araújo", 00420 \r\nPaint, Early ,"Lima, Rui", 420 \r\n,,,\r\n'
    "Logistics,Late,Zoë O’Neil,A-17\r\n\r\n"
)


def build_formatted_workbook():
    data_rows = [
        [420, "João Araújo", "Manutenção"],
        [420, "Lima, Rui", "Paint"],
        ["A-17", "Zoë O’Neil", "Logistics"],
    ]
    workbook = build_workbook([["Staff list"], [], ["Badge", "Name", "Department"], *data_rows])
    workbook.active["A4"].number_format = "00000"
    return workbook


def build_workbook_with_cover_sheet():
    workbook = build_formatted_workbook()
    workbook.create_sheet("Notes", 0).append(["Name", "Exported by HR"])
    return workbook


def build_archive(name, content):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(name, content)
    return buffer.getvalue()


FILES = {
    "clean": CLEAN_CSV,
    "semicolons with a byte order mark": f"badgeNo;name;department\r\n{ROWS}".encode("utf-8-sig"),
    "Windows-1252": f"Badge No;Name;Department\r\n{ROWS}".encode("cp1252"),
    "UTF-16 with tabs": f"BADGE;NAME;DEPARTMENT\r\n{ROWS}".replace(";", "\t").encode("utf-16"),
    "title rows and padding": TITLED_CSV,
    "Spanish headers": f"Número de credencial;Nombre;Departamento\n{ROWS}",
    "Portuguese headers": f"Crachá;Nome;Setor\n{ROWS}",
    "separator hint": f"sep=;\nBadge;Name;Department\n{ROWS}",
    "carriage returns only": CLEAN_CSV.replace("\n", "\r"),
    "decomposed accents": CLEAN_CSV.replace("ã", "a\u0303"),
    "badge as a text formula": CLEAN_CSV.replace("00420", '="00420"'),
    "header repeated on a later page": CLEAN_CSV.replace("A-17", "badgeNo,name,department\nA-17"),
    "XLSX with a number format": encode_workbook(build_formatted_workbook()),
    "XLSX with a cover sheet": encode_workbook(build_workbook_with_cover_sheet()),
}


@pytest.mark.parametrize("content", FILES.values(), ids=FILES.keys())
def test_every_form_of_a_file_gives_the_same_rows(admin_client, content):
    report = post_import(admin_client, "employees", content, dry_run=True).json

    assert (report["errors"], report["previewRows"]) == ([], EXPECTED_ROWS)


def test_unknown_columns_are_reported_as_ignored(admin_client):
    assert post_import(admin_client, "employees", TITLED_CSV).json["ignoredColumns"] == ["Shift"]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        ("name,department\nAna,Paint", (1, "badgeNo", "missing_column")),
        ("", (1, "badgeNo", "missing_column")),
        ("badge,name,Name\n7,Ana,Wei", (1, "name", "duplicate_column")),
        ("badge,name\n", (None, None, "no_rows")),
        ('badge,name\n7,"Ana\n8,Wei\n', (2, None, "malformed_row")),
        ("badge,name,department\n7,Lima, Rui,Paint", (2, None, "too_many_cells")),
        ('badge,name\n7,"Ana\nCosta"\n\n,Wei', (5, "badgeNo", "required")),
        ("badge,name\n1.23457E+11,Ana", (2, "badgeNo", "scientific_notation")),
        ("badge,name\n7,#N/A", (2, "name", "formula_error")),
        ("badge,name\n7,Jo\ufffdo", (2, "name", "invalid_characters")),
        (f"badge,name\n7,{'Ana ' * 60}", (2, "name", "too_long")),
    ],
)
def test_unclear_file_gives_an_error_with_its_line(admin_client, content, expected_error):
    assert list_errors(post_import(admin_client, "employees", content)) == [expected_error]


def test_workbook_with_two_matching_sheets_is_not_imported_in_part(admin_client):
    workbook = build_formatted_workbook()
    workbook.copy_worksheet(workbook.active)

    response = post_import(admin_client, "employees", encode_workbook(workbook))

    assert list_errors(response) == [(None, None, "several_sheets")]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(FILES["XLSX with a number format"][:2000], id="truncated workbook"),
        pytest.param(build_archive("word/document.xml", "<a/>"), id="another archive"),
        pytest.param(b"\xd0\xcf\x11\xe0" + bytes(500), id="xls"),
        pytest.param(bytes(range(255)) * 5, id="binary"),
    ],
)
def test_unreadable_file_is_refused(admin_client, content):
    response = post_import(admin_client, "employees", content)

    assert (response.status_code, response.json["code"]) == (422, "unreadable_file")


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"x" * (20 * 1024 * 1024 + 1), "import_too_large"),
        (lambda: "badge,name\n" + "7,Ana\n" * 100_001, "too_many_rows"),
        (lambda: "badge,name" + "\n" * 2_000_000, "too_many_rows"),
        (
            lambda: build_archive(
                "xl/worksheets/sheet1.xml", "<row><c><v>7</v></c></row>" * 110_000
            ),
            "too_many_rows",
        ),
        (
            lambda: build_archive("xl/sharedStrings.xml", bytes(101 * 1024 * 1024)),
            "workbook_too_large",
        ),
    ],
)
def test_file_past_a_limit_is_refused(admin_client, build_content, expected_code):
    response = post_import(admin_client, "employees", build_content())

    assert (response.status_code, response.json["code"]) == (413, expected_code)


@pytest.mark.parametrize("name", ["clean", "UTF-16 with tabs", "XLSX with a number format"])
@settings(max_examples=25, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
@given(position=st.floats(0, 1), noise=st.binary(min_size=1, max_size=8))
def test_damaged_file_never_causes_a_server_error(admin_client, name, position, noise):
    content = FILES[name].encode() if isinstance(FILES[name], str) else FILES[name]
    index = int(position * len(content))
    damaged = content[:index] + noise + content[index + len(noise) :]

    assert post_import(admin_client, "employees", damaged).status_code < 500


@pytest.mark.parametrize("kind", ["employees", "catalog", "stock"])
@pytest.mark.parametrize("language", ["en", "es", "pt-BR"])
def test_every_column_of_a_template_is_recognised(admin_client, kind, language):
    template = admin_client.get(f"/imports/{kind}/template?language={language}").data
    workbook = openpyxl.load_workbook(io.BytesIO(template))
    workbook.active["A2"] = "7"

    report = post_import(admin_client, kind, encode_workbook(workbook), dry_run=True).json

    assert (report["rowCount"], report["ignoredColumns"]) == (1, [])


@pytest.mark.parametrize(
    ("content", "options", "expected_exit_code", "expected_employee_count"),
    [(CLEAN_CSV, [], 0, 3), (CLEAN_CSV, ["--dry-run"], 0, 0), (f"{CLEAN_CSV},Ana,\n", [], 1, 0)],
    ids=["import", "dry run", "error"],
)
def test_command_prints_the_report(
    app, tmp_path, content, options, expected_exit_code, expected_employee_count
):
    path = tmp_path / "staff.csv"
    path.write_text(content, encoding="utf-8")

    result = app.test_cli_runner().invoke(args=["import-file", "employees", str(path), *options])

    assert json.loads(result.stdout)["previewRows"] == EXPECTED_ROWS
    assert (result.exit_code, count_rows(Employee)) == (expected_exit_code, expected_employee_count)

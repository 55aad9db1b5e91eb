from functools import partial

import pytest
from sqlalchemy import select

from kitpoint.extensions import db
from kitpoint.models.employee import Employee
from tests.support.client import run_concurrently
from tests.support.employee_factories import create_employee
from tests.support.imports import list_errors, post_import
from tests.support.movement_factories import count_rows


@pytest.fixture
def import_employees(admin_client):
    return partial(post_import, admin_client, "employees")


def get_counts(response):
    return [response.json[name] for name in ["createdCount", "updatedCount", "unchangedCount"]]


def get_only_employee():
    return db.session.scalars(select(Employee)).one()


def test_new_badge_number_creates_an_employee(import_employees):
    import_employees("badge,name,department\n007,Ana Costa,Paint")

    employee = get_only_employee()
    assert (employee.badge_no, employee.name, employee.department_key) == (
        "007",
        "Ana Costa",
        "paint",
    )


def test_known_badge_number_updates_the_employee_whatever_its_case(import_employees):
    employee = create_employee(badge_no="A-17")

    import_employees("badge,name,department\na-17,Ana Costa,Paint")

    assert (employee.badge_no, employee.name, employee.department_key) == (
        "A-17",
        "Ana Costa",
        "paint",
    )


def test_report_counts_new_changed_and_unchanged_rows(import_employees):
    create_employee(badge_no="1", name="Ana")
    create_employee(badge_no="2", name="Wei")

    response = import_employees("badge,name\n1,Ana\n2,Wei Chen\n3,Omar\n4,Rui")

    assert get_counts(response) == [2, 1, 1]
    assert response.json["previewActions"] == ["update", "create", "create", "unchanged"]


def test_dry_run_writes_nothing(import_employees):
    response = import_employees("badge,name\n7,Ana", dry_run=True)

    assert (response.json["createdCount"], count_rows(Employee)) == (1, 0)


def test_empty_dry_run_flag_is_refused_and_writes_nothing(import_employees):
    response = import_employees("badge,name\n7,Ana", dry_run="")

    assert (response.status_code, count_rows(Employee)) == (422, 0)


def test_duplicate_badge_number_names_both_lines(import_employees):
    response = import_employees("badge,name\n7,Ana Costa\n8,Wei Chen\n7,Omar Haddad")

    [error] = response.json["errors"]
    assert (error["code"], error["value"], error["otherLine"], error["line"]) == (
        "duplicate",
        "7",
        2,
        4,
    )


def test_one_error_keeps_every_row_from_being_written(import_employees):
    employee = create_employee(badge_no="1", name="Ana")

    response = import_employees("badge,name\n1,Ana Costa\n2,Wei\n3,")

    assert get_counts(response) == [0, 0, 0]
    assert (employee.name, count_rows(Employee)) == ("Ana", 1)


def test_report_lists_the_first_100_errors_and_counts_all(import_employees):
    report = import_employees("badge,name\n" + ",Ana\n" * 150).json

    assert (len(report["errors"]), report["errorCount"]) == (100, 150)


def test_employee_absent_from_the_file_stays_active(import_employees):
    employee = create_employee()

    import_employees("badge,name\n7,Ana")

    assert employee.active


@pytest.mark.parametrize("content", ["badge,name\n7,Ana", "badge,department\n7,Paint"])
def test_absent_column_leaves_its_field_as_it_is(import_employees, content):
    employee = create_employee(badge_no="7", name="Ana", department="Paint", active=False)

    response = import_employees(content)

    assert get_counts(response) == [0, 0, 1]
    assert (employee.name, employee.department, employee.active) == ("Ana", "Paint", False)


@pytest.mark.parametrize(("row", "expected_department"), [("7,Ana,", ""), ("7,Ana", "Paint")])
def test_empty_cell_clears_a_field_and_missing_cell_does_not(
    import_employees, row, expected_department
):
    employee = create_employee(badge_no="7", department="Paint")

    import_employees(f"badge,name,department\n{row}")

    assert employee.department == expected_department


def test_new_employee_needs_a_name_column(import_employees):
    response = import_employees("badge,department\n7,Paint")

    assert list_errors(response) == [(1, "name", "missing_column")]


def test_active_column_deactivates_with_a_time(import_employees):
    create_employee(badge_no="7")

    import_employees("badge,name,active\n7,Ana,Não\n8,Wei,no")

    employees = db.session.scalars(select(Employee)).all()
    assert [employee.deactivated_at is not None for employee in employees] == [True, True]


@pytest.mark.parametrize(
    "content",
    [
        "Credencial;Nombre;Apellidos\n7;Ana;Costa Ruiz",
        "Badge,Name,Last name\n7,Ana Costa Ruiz,Costa Ruiz",
    ],
)
def test_last_name_column_completes_the_name(import_employees, content):
    import_employees(content)

    assert get_only_employee().name == "Ana Costa Ruiz"


def test_concurrent_imports_of_one_file_create_each_employee_once(import_employees):
    responses = run_concurrently([partial(import_employees, "badge,name\n7,Ana")] * 4)

    assert sorted(response.json["createdCount"] for response in responses) == [0, 0, 0, 1]


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
@pytest.mark.parametrize("language", ["en", "es", "pt-BR"])
def test_export_imports_again_with_no_change(admin_client, import_employees, file_format, language):
    names = ["=1+1", "+Ana", "-Wei", "@Omar", "'=Rui", "'t Hart", 'Zoë "Z"; O’Neil', "A  _x0041_"]
    badge_numbers = ["00420", "420", "-1", "=A1", "a-17", "A-17", '="7"', "1E5"]
    for index, (badge_no, name) in enumerate(zip(badge_numbers, names, strict=True)):
        create_employee(
            badge_no=badge_no, name=name, department="@Paint" * (index % 2), active=index > 0
        )
    export = admin_client.get(f"/exports/employees?format={file_format}&language={language}")

    response = import_employees(export.data)

    assert (response.json["errors"], get_counts(response)) == ([], [0, 0, len(names)])

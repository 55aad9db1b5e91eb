import io
from datetime import UTC, datetime, timedelta

import pytest

from kitpoint.clock import get_current_time
from tests.support.client import create_client
from tests.support.employee_factories import create_employee
from tests.support.factories import configure_organisation, create_admin, create_item, create_point
from tests.support.movement_factories import (
    build_exchange,
    build_issue,
    build_return,
    create_assignment,
    create_id,
    create_stock,
    send_movement,
)
from tests.support.report_factories import parse_csv, parse_xlsx

FORMULA_NAMES = ["=1+1", "+1+1", "-1+1", "@SUM(A1)"]


def export_file(client, kind, file_format, **query):
    response = client.get(f"/exports/{kind}", query_string={"format": file_format, **query})
    assert response.status_code == 200
    return response.data


def export_rows(client, kind, **query):
    return parse_csv(export_file(client, kind, "csv", **query))


def export_sheet(client, kind, **query):
    return parse_xlsx(export_file(client, kind, "xlsx", **query)).active


@pytest.mark.parametrize("name", FORMULA_NAMES)
def test_formula_like_name_is_text_in_csv(admin_client, name):
    create_employee(name=name)

    assert export_rows(admin_client, "employees")[0]["Name"] == f"'{name}"


@pytest.mark.parametrize("name", FORMULA_NAMES)
def test_formula_like_name_is_text_in_xlsx(admin_client, name):
    create_employee(name=name)

    cell = export_sheet(admin_client, "employees")["B2"]

    assert (cell.value, cell.data_type) == (name, "s")


def test_badges_00420_and_420_stay_distinct(admin_client):
    create_employee(badge_no="00420", name="Ana")
    create_employee(badge_no="420", name="Bruno")

    csv_badges = [row["Badge number"] for row in export_rows(admin_client, "employees")]
    xlsx_badges = [cell.value for cell in export_sheet(admin_client, "employees")["A"][1:]]

    assert csv_badges == xlsx_badges == ["00420", "420"]


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
@pytest.mark.parametrize("language", ["en", "es", "pt-BR"])
def test_employee_export_imports_again_with_no_change(admin_client, file_format, language):
    for name in [*FORMULA_NAMES, "'=quoted", 'Silva, "Zé"; Jr', "Ελένη Иванова", "_x0041_"]:
        create_employee(name=name)
    create_employee(badge_no="00420", department="")
    create_employee(badge_no="420", active=False)
    create_employee(badge_no="-7")
    content = export_file(admin_client, "employees", file_format, language=language)

    file = (io.BytesIO(content), f"employees.{file_format}")
    report = admin_client.post("/imports/employees?dryRun=false", data={"file": file}).json

    assert report["errors"] == []
    assert (report["createdCount"], report["updatedCount"], report["unchangedCount"]) == (0, 0, 11)


def test_employee_export_takes_the_lists_filters(admin_client):
    create_employee(name="Ana Costa")
    create_employee(name="Ana Silva", active=False)
    create_employee(name="Bruno Costa")

    rows = export_rows(admin_client, "employees", q="ana", active="true")

    assert [row["Name"] for row in rows] == ["Ana Costa"]


def test_movement_export_has_a_row_per_line(admin_client, device_client):
    item = create_item(name="Helmet")
    assignment = create_assignment(item=item, size="M")
    stock = create_stock(device_client.point, item, size="L")
    send_movement(device_client, build_exchange(device_client, assignment, stock, reason="size"))

    rows = export_rows(admin_client, "movements")

    assert [(row["Type"], row["Action"], row["Size"], row["Reason"]) for row in rows] == [
        ("Exchange", "Returned", "M", "Wrong size"),
        ("Exchange", "Issued", "L", ""),
    ]


def test_movement_times_and_day_filters_use_the_organisations_time_zone(
    admin_client, device_client
):
    configure_organisation(time_zone="America/Sao_Paulo")
    stock = create_stock(device_client.point)
    for created_at in ["2024-03-02T01:30:00Z", "2024-03-02T03:30:00Z"]:
        send_movement(device_client, build_issue(device_client, stock, createdAt=created_at))

    rows = export_rows(admin_client, "movements", to="2024-03-01")

    assert [row["Date"] for row in rows] == ["2024-03-01 22:30:00"]


def test_movement_export_takes_the_lists_filters(admin_client, device_client):
    assignment = create_assignment()
    send_movement(device_client, build_return(device_client, assignment))
    send_movement(device_client, build_return(device_client, create_assignment()))
    send_movement(device_client, build_issue(device_client, create_stock(device_client.point)))

    rows = export_rows(admin_client, "movements", type="return", itemId=assignment.item_id)

    assert [row["Condition"] for row in rows] == ["Good"]


def test_rejected_movement_of_an_unknown_employee_is_exported(admin_client, device_client):
    body = build_issue(device_client, create_stock(device_client.point), employeeId=create_id())
    send_movement(device_client, body, expected_status=409)

    [row] = export_rows(admin_client, "movements")

    assert (row["Status"], row["Name"]) == ("Rejected", "")


def test_deleted_employee_is_anonymous_in_the_movement_export(admin_client, device_client):
    body = build_issue(device_client, create_stock(device_client.point))
    movement = send_movement(device_client, body)
    admin_client.delete(f"/employees/{movement.employee_id}")

    [row] = export_rows(admin_client, "movements")

    assert (row["Badge number"], row["Name"]) == ("", "Deleted employee")


def test_assignment_export_takes_the_overviews_scope(admin_client):
    create_assignment(create_employee(name="Ana"), due_at=get_current_time() - timedelta(days=2))
    create_assignment(create_employee(name="Bruno"))

    assert [row["Name"] for row in export_rows(admin_client, "assignments", scope="overdue")] == [
        "Ana"
    ]


def test_assignment_due_date_is_a_local_day(admin_client):
    configure_organisation(time_zone="America/Sao_Paulo")
    create_assignment(due_at=datetime(2027, 4, 1, 1, 30, tzinfo=UTC))

    assert export_rows(admin_client, "assignments")[0]["Replace by"] == "2027-03-31"


def test_stock_export_takes_the_lists_filters(admin_client):
    point = create_point()
    create_stock(point, qty=2, minimum_qty=5)
    create_stock(point, qty=9, minimum_qty=5)
    create_stock(create_point(), qty=1, minimum_qty=5)

    rows = export_rows(admin_client, "stock", pointId=point.id, onlyLow="true")

    assert [(row["Quantity"], row["Minimum"]) for row in rows] == [("2", "5")]


@pytest.mark.parametrize("kind", ["movements", "assignments", "stock", "employees"])
def test_an_empty_export_is_a_workbook_with_only_its_header(admin_client, kind):
    assert export_sheet(admin_client, kind).max_row == 1


def test_headers_default_to_the_callers_language():
    client = create_client(create_admin(language="pt-BR"))

    assert export_sheet(client, "employees")["A1"].value == "Número do crachá"


def test_an_export_is_audited(admin_client):
    export_file(admin_client, "employees", "csv")

    [entry] = admin_client.get("/audit-entries").json["items"]

    assert (entry["action"], entry["details"]["kind"]) == ("export.created", "employees")

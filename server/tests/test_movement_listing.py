from functools import partial

import pytest
from sqlalchemy import event

from kitpoint.extensions import db
from kitpoint.services.movements import listing
from tests.support.client import create_client
from tests.support.employee_factories import create_employee
from tests.support.factories import configure_organisation, create_device, create_operator
from tests.support.movement_factories import (
    build_issue,
    build_return,
    create_assignment,
    create_id,
    create_stock,
    send_movement,
)


@pytest.fixture
def stock(device_client):
    return create_stock(device_client.point, qty=20)


@pytest.fixture
def record_issue(device_client, stock):
    """Return a function that records an issue and returns its id."""
    return lambda **fields: str(
        send_movement(device_client, build_issue(device_client, stock, **fields)).id
    )


def list_ids(client, **query):
    return [row["id"] for row in client.get("/movements", query_string=query).json["items"]]


def count_queries(request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    db.session.commit()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    request()
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_pages_list_every_movement_once_newest_first(admin_client, record_issue):
    ids = [record_issue() for _ in range(3)]

    first_page = admin_client.get("/movements?limit=2").json

    listed_ids = [row["id"] for row in first_page["items"]]
    assert listed_ids + list_ids(admin_client, cursor=first_page["nextCursor"]) == ids[::-1]


@pytest.mark.parametrize(("day", "is_listed"), [("2025-03-01", True), ("2025-03-02", False)])
def test_date_filter_uses_the_organisations_days(admin_client, record_issue, day, is_listed):
    configure_organisation(time_zone="America/Sao_Paulo")
    movement_id = record_issue(createdAt="2025-03-01T22:30:00-03:00")

    assert (movement_id in list_ids(admin_client, **{"from": day, "to": day})) == is_listed


def test_type_filter_selects_one_type(admin_client, device_client, record_issue):
    record_issue()
    returned = send_movement(device_client, build_return(device_client, create_assignment()))

    assert list_ids(admin_client, type="return") == [str(returned.id)]


def test_point_filter_selects_one_point(admin_client, record_issue, stock):
    movement_id = record_issue()
    other_client = create_client(create_operator(), create_device())
    send_movement(other_client, build_return(other_client, create_assignment()))

    assert list_ids(admin_client, pointId=stock.point_id) == [movement_id]


def test_employee_filter_selects_one_employee(admin_client, record_issue):
    employee = create_employee()
    movement_id = record_issue(employee=employee)
    record_issue()

    assert list_ids(admin_client, employeeId=employee.id) == [movement_id]


@pytest.mark.parametrize("max_line_count", [0, 1], ids=["common item", "seldom used item"])
def test_item_filter_selects_movements_with_a_line_of_it(
    admin_client, device_client, record_issue, stock, monkeypatch, max_line_count
):
    monkeypatch.setattr(listing, "MAX_LISTED_LINE_COUNT", max_line_count)
    movement_id = record_issue()
    send_movement(device_client, build_return(device_client, create_assignment()))

    assert list_ids(admin_client, itemId=stock.item_id) == [movement_id]


def test_search_finds_the_employee_without_case_or_accents(admin_client, record_issue):
    movement_id = record_issue(employee=create_employee(name="João Araújo"))
    record_issue()

    assert list_ids(admin_client, q="ARAUJO") == [movement_id]


def test_operator_lists_only_the_devices_movements(device_client, record_issue):
    record_issue()

    assert list_ids(create_client(device_client.operator, create_device(device_client.point))) == []


def test_operator_cannot_read_another_devices_movement(device_client, record_issue):
    other_client = create_client(device_client.operator, create_device(device_client.point))

    assert other_client.get(f"/movements/{record_issue()}").status_code == 404


def test_movement_that_names_unknown_rows_can_be_read(admin_client, device_client, stock):
    unknown_ids = {field: create_id() for field in ("employeeId", "pointId", "operatorId")}
    body = build_issue(device_client, stock, **unknown_ids)
    send_movement(device_client, body, 409)

    detail = admin_client.get(f"/movements/{body['id']}").json

    assert (detail["employeeName"], detail["pointName"], detail["operatorName"]) == (None,) * 3


def test_query_count_does_not_grow_with_the_list(admin_client, record_issue):
    record_issue()
    query_count = count_queries(partial(list_ids, admin_client))
    for _ in range(5):
        record_issue()

    assert count_queries(partial(list_ids, admin_client)) == query_count

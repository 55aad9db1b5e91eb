from datetime import timedelta

import pytest
from sqlalchemy import delete, text, update

from kitpoint.clock import get_current_time
from kitpoint.extensions import db
from kitpoint.models.employee import Employee
from kitpoint.models.requirement import Requirement
from kitpoint.services.snapshot import pages
from tests.support.client import create_client
from tests.support.employee_factories import create_employee
from tests.support.factories import (
    create_device,
    create_item,
    create_operator,
    create_point,
    save_record,
)
from tests.support.movement_factories import (
    build_issue,
    build_return,
    create_assignment,
    create_id,
    create_stock,
    send_movement,
)

LIST_NAMES = ("employees", "items", "requirements", "assignments", "stock", "movements")


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(pages, "PAGE_ROW_COUNT", 2)


def fetch_page(client, previous_page=None, **query):
    cursor = previous_page["cursor"] if previous_page else None
    return client.get("/snapshot", query_string={"cursor": cursor, **query}).json


def fetch_pass(client, previous_page=None):
    fetched_pages = [fetch_page(client, previous_page)]
    while fetched_pages[-1]["hasMore"]:
        fetched_pages.append(fetch_page(client, fetched_pages[-1]))
    return fetched_pages


def get_values(page, list_name, field="id"):
    return [row[field] for row in page[list_name]]


def create_requirement():
    requirement = Requirement(
        department="Welding", department_key="welding", item_id=create_item().id, qty=1
    )
    return save_record(requirement)


def test_full_fetch_holds_the_roster(device_client):
    employee = create_employee(badge_no="00420", name="Marta Silva", department="Welding")

    assert fetch_page(device_client)["employees"] == [
        {
            "id": str(employee.id),
            "badgeNo": "00420",
            "name": "Marta Silva",
            "department": "Welding",
            "departmentKey": "welding",
            "active": True,
            "hasFace": False,
            "lastSizes": {},
        }
    ]


def test_snapshot_holds_only_the_devices_point(device_client):
    create_stock(device_client.point, qty=3)
    create_stock(create_point(), qty=8)

    assert get_values(fetch_page(device_client), "stock", "qty") == [3]


def test_snapshot_holds_only_the_devices_movements(device_client):
    other_client = create_client(create_operator(), create_device(device_client.point))
    send_movement(other_client, build_return(other_client, create_assignment()))
    own = send_movement(device_client, build_return(device_client, create_assignment()))

    assert get_values(fetch_page(device_client), "movements") == [str(own.id)]


def test_sender_sees_the_status_of_a_movement_that_names_another_device(device_client):
    body = build_return(device_client, create_assignment(), deviceId=create_id())
    send_movement(device_client, body, 409)

    assert get_values(fetch_page(device_client), "movements", "rejectionCode") == [
        "device_mismatch"
    ]


def test_last_size_is_that_of_the_latest_handover(device_client):
    employee, item = create_employee(), create_item()
    now = get_current_time()
    create_assignment(employee, item, size="L", issued_at=now)
    create_assignment(employee, item, size="S", issued_at=now - timedelta(days=9))

    assert get_values(fetch_page(device_client), "employees", "lastSizes") == [{str(item.id): "L"}]


def test_reversed_issue_is_not_a_last_size(admin_client, device_client):
    movement = send_movement(
        device_client, build_issue(device_client, create_stock(device_client.point))
    )
    page = fetch_page(device_client)

    admin_client.post(f"/movements/{movement.id}/reverse", json={"reason": "Wrong size"})

    assert get_values(fetch_page(device_client, page), "employees", "lastSizes") == [{}]


def test_delta_without_changes_is_empty_and_small(device_client):
    send_movement(device_client, build_issue(device_client, create_stock(device_client.point)))
    create_requirement()

    response = device_client.get(
        "/snapshot", query_string={"cursor": fetch_page(device_client)["cursor"]}
    )

    assert [response.json[name] for name in LIST_NAMES] == [[]] * len(LIST_NAMES)
    assert (response.json["reset"], len(response.data) < 2000) == (False, True)


def test_delta_holds_a_movement_with_all_of_its_effects(device_client):
    body = build_issue(device_client, create_stock(device_client.point, qty=4))
    page = fetch_page(device_client)
    send_movement(device_client, body)

    delta = fetch_page(device_client, page)

    assert get_values(delta, "movements", "status") == ["applied"]
    assert get_values(delta, "stock", "qty") == [3]
    assert get_values(delta, "assignments") == [body["lines"][0]["id"]]
    assert get_values(delta, "employees", "lastSizes") == [{body["lines"][0]["itemId"]: "M"}]


def test_closed_assignment_becomes_a_tombstone(device_client):
    assignment = create_assignment()
    page = fetch_page(device_client)
    send_movement(device_client, build_return(device_client, assignment))

    assert fetch_page(device_client, page)["deleted"]["assignmentIds"] == [str(assignment.id)]


def test_deleted_requirement_becomes_a_tombstone(device_client):
    requirement_id = str(create_requirement().id)
    page = fetch_page(device_client)
    db.session.execute(delete(Requirement))

    assert fetch_page(device_client, page)["deleted"]["requirementIds"] == [requirement_id]


@pytest.mark.parametrize("is_delta", [True, False])
def test_deleted_employee_becomes_a_tombstone(admin_client, device_client, is_delta):
    employee = create_employee()
    previous_page = fetch_page(device_client) if is_delta else None
    admin_client.delete(f"/employees/{employee.id}")

    page = fetch_page(device_client, previous_page)

    assert (page["employees"], page["deleted"]["employeeIds"]) == ([], [str(employee.id)])


def test_row_committed_after_a_later_one_reaches_the_next_delta(device_client):
    slow_id = create_employee().id
    page = fetch_page(device_client)
    with db.engine.begin() as slow_transaction:
        slow_transaction.execute(update(Employee).filter_by(id=slow_id).values(name="Slow"))
        create_employee(name="Fast")
        page = fetch_page(device_client, page)
        assert get_values(page, "employees", "name") == ["Fast"]

    assert get_values(fetch_page(device_client, page), "employees", "name") == ["Slow"]


@pytest.mark.usefixtures("small_pages")
def test_pages_hold_every_row_once(device_client):
    assignment_ids = [str(create_assignment().id) for _ in range(5)]

    fetched_pages = fetch_pass(device_client)

    fetched_ids = [row_id for page in fetched_pages for row_id in get_values(page, "assignments")]
    assert sorted(fetched_ids) == sorted(assignment_ids)


@pytest.mark.usefixtures("small_pages")
def test_only_the_first_page_of_a_full_fetch_resets(device_client):
    for _ in range(3):
        create_employee()

    assert [page["reset"] for page in fetch_pass(device_client)] == [True, False]


@pytest.mark.usefixtures("small_pages")
def test_large_delta_is_paged(device_client):
    create_employee()
    page = fetch_page(device_client)
    for _ in range(3):
        create_employee()

    assert [len(delta["employees"]) for delta in fetch_pass(device_client, page)] == [2, 1]


@pytest.mark.usefixtures("small_pages")
def test_last_page_holds_what_changed_during_the_pass(device_client):
    for _ in range(3):
        create_employee()
    first_page = fetch_page(device_client)
    served_id = first_page["employees"][0]["id"]
    db.session.execute(update(Employee).filter_by(id=served_id).values(name="Renamed"))

    last_page = fetch_pass(device_client, first_page)[-1]

    assert "Renamed" in get_values(last_page, "employees", "name")


def test_change_of_point_leads_to_a_full_fetch(device_client):
    page = fetch_page(device_client)
    device_client.device.point = create_point()

    assert fetch_page(device_client, page)["reset"] is True


def test_restoring_the_tables_in_place_leads_to_a_full_fetch(device_client):
    create_stock(device_client.point)
    page = fetch_page(device_client)
    db.session.execute(text("CREATE TEMP TABLE backup ON COMMIT DROP AS TABLE stock"))
    db.session.execute(text("TRUNCATE stock CASCADE"))
    db.session.execute(text("INSERT INTO stock TABLE backup"))

    assert fetch_page(device_client, page)["reset"] is True


def test_row_restored_from_another_cluster_is_not_in_every_delta(device_client):
    create_employee()
    db.session.execute(text("ALTER TABLE employees DISABLE TRIGGER track_change"))
    db.session.execute(update(Employee).values(change_txid=2**60))
    db.session.execute(text("ALTER TABLE employees ENABLE TRIGGER track_change"))

    assert fetch_page(device_client, fetch_page(device_client))["employees"] == []


@pytest.mark.parametrize("cursor", ["garbage", "a.b.c", "ñ.ñ"])
def test_unreadable_cursor_leads_to_a_full_fetch(device_client, cursor):
    assert fetch_page(device_client, {"cursor": cursor})["reset"] is True


def test_sync_records_the_devices_pending_count(device_client):
    fetch_page(device_client, pendingCount=3)

    assert device_client.device.pending_count == 3

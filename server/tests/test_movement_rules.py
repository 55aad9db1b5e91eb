import pytest
from sqlalchemy import select

from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment
from kitpoint.models.device import DeviceStatus
from kitpoint.models.movement import Movement
from kitpoint.models.stock import StockEntry
from kitpoint.services.live_updates import Change
from tests.support.employee_factories import create_employee
from tests.support.factories import create_item, create_point
from tests.support.movement_factories import (
    build_exchange,
    build_in_line,
    build_issue,
    build_movement,
    build_out_line,
    build_photos,
    build_return,
    count_rows,
    create_assignment,
    create_id,
    create_stock,
    post_movement,
    send_movement,
)


@pytest.fixture
def stock(device_client):
    return create_stock(device_client.point, qty=4)


def assert_rejected(response, code):
    assert (response.status_code, response.json["code"]) == (409, code)
    assert response.json["details"]["status"] == "rejected"
    assert db.session.scalars(select(Movement.rejection_code)).all() == [code]


def test_assignment_has_the_id_of_the_line_that_issued_it(device_client, stock):
    body = build_issue(device_client, stock, qty=2)

    send_movement(device_client, body)

    held = device_client.get(f"/employees/{body['employeeId']}/assignments").json["items"]
    assert [(row["id"], row["qty"]) for row in held] == [(body["lines"][0]["id"], 2)]


def test_issue_appends_a_ledger_entry(device_client, stock):
    movement = send_movement(device_client, build_issue(device_client, stock, qty=3))

    entry = db.session.scalars(select(StockEntry).filter_by(movement_id=movement.id)).one()
    assert (entry.entry_type, entry.qty_change, entry.qty_after) == ("movement", -3, 1)


def test_issue_beyond_stock_is_stored_as_rejected(device_client, stock):
    response = post_movement(device_client, build_issue(device_client, stock, qty=5))

    assert_rejected(response, "out_of_stock")
    assert response.json["details"]["availableQty"] == 4


def test_issue_of_a_size_never_stocked_is_out_of_stock(device_client, stock):
    body = build_issue(device_client, stock)
    body["lines"][0]["size"] = "L"

    assert_rejected(post_movement(device_client, body), "out_of_stock")


def test_no_line_applies_when_one_cannot(device_client, stock):
    empty_stock = create_stock(device_client.point, qty=0)
    lines = [build_out_line(stock), build_out_line(empty_stock)]

    post_movement(
        device_client, build_movement(device_client, "issue", create_employee().id, lines)
    )

    assert (stock.qty, count_rows(Assignment)) == (4, 0)


def test_rejected_exchange_leaves_the_old_assignment(device_client):
    assignment = create_assignment()
    empty_stock = create_stock(device_client.point, qty=0)

    post_movement(device_client, build_exchange(device_client, assignment, empty_stock))

    assert assignment.status == "active"


def test_lines_of_one_item_share_its_stock(device_client, stock):
    lines = [build_out_line(stock, 3), build_out_line(stock, 3)]
    body = build_movement(device_client, "issue", create_employee().id, lines)

    assert_rejected(post_movement(device_client, body), "out_of_stock")


@pytest.mark.parametrize(
    ("condition", "status"), [("good", "returned"), ("damaged", "returned"), ("lost", "lost")]
)
def test_return_closes_the_assignment_by_condition(device_client, condition, status):
    assignment = create_assignment()
    body = build_return(device_client, assignment, condition, photos=build_photos())

    movement = send_movement(device_client, body)

    assert (assignment.status, assignment.closed_by_movement_id) == (status, movement.id)


def test_exchange_marks_the_old_assignment_exchanged(device_client, stock):
    assignment = create_assignment()

    send_movement(device_client, build_exchange(device_client, assignment, stock))

    assert assignment.status == "exchanged"


def test_damaged_return_needs_a_photo(device_client):
    body = build_return(device_client, create_assignment(), "damaged")

    assert_rejected(post_movement(device_client, body), "photo_required")


def test_exchange_for_damage_needs_a_photo(device_client, stock):
    body = build_exchange(device_client, create_assignment(), stock, "damage")

    assert_rejected(post_movement(device_client, body), "photo_required")


def test_lines_cannot_return_more_than_is_held(device_client):
    assignment = create_assignment(qty=3)
    lines = [build_in_line(assignment, condition="good", qty=2) for _ in range(2)]
    body = build_movement(device_client, "return", assignment.employee_id, lines)

    assert_rejected(post_movement(device_client, body), "assignment_not_active")


def test_return_of_another_employees_assignment_is_rejected(device_client):
    body = build_return(device_client, create_assignment(), employeeId=str(create_employee().id))

    assert_rejected(post_movement(device_client, body), "assignment_not_found")


def test_return_in_another_size_than_assigned_is_rejected(device_client):
    body = build_return(device_client, create_assignment(size="M"))
    body["lines"][0]["size"] = "L"

    assert_rejected(post_movement(device_client, body), "assignment_not_found")


def test_line_cannot_reuse_an_assignment_id(device_client, stock):
    body = build_issue(device_client, stock)
    body["lines"][0]["id"] = str(create_assignment().id)

    assert_rejected(post_movement(device_client, body), "line_id_conflict")


def test_inactive_point_takes_no_movement(device_client, stock):
    device_client.point.set_active(False)

    assert_rejected(
        post_movement(device_client, build_issue(device_client, stock)), "point_inactive"
    )


def test_inactive_employee_cannot_be_issued_to(device_client, stock):
    body = build_issue(device_client, stock, create_employee(active=False))

    assert_rejected(post_movement(device_client, body), "employee_inactive")


def test_inactive_item_cannot_be_issued(device_client):
    stock = create_stock(device_client.point, create_item(active=False))

    assert_rejected(
        post_movement(device_client, build_issue(device_client, stock)), "item_inactive"
    )


def test_inactive_employee_can_return_an_inactive_item(device_client):
    assignment = create_assignment(create_employee(active=False), create_item(active=False))

    assert post_movement(device_client, build_return(device_client, assignment)).status_code == 201


def test_deactivation_after_the_handover_does_not_reject_it(device_client):
    employee, item = create_employee(), create_item()
    body = build_issue(device_client, create_stock(device_client.point, item), employee)
    for record in (employee, item, device_client.point):
        record.set_active(False)

    assert post_movement(device_client, body).status_code == 201


def test_movement_that_names_another_device_is_rejected(device_client, stock):
    body = build_issue(device_client, stock, deviceId=create_id())

    assert_rejected(post_movement(device_client, body), "device_mismatch")


def test_movement_that_names_another_point_is_rejected(device_client, stock):
    body = build_issue(device_client, stock, pointId=str(create_point().id))

    assert_rejected(post_movement(device_client, body), "point_mismatch")


@pytest.mark.parametrize(
    ("field", "code"), [("employeeId", "unknown_employee"), ("operatorId", "unknown_operator")]
)
def test_movement_that_names_an_unknown_person_is_kept(device_client, stock, field, code):
    body = build_issue(device_client, stock, **{field: create_id()})

    assert_rejected(post_movement(device_client, body), code)


def test_movement_that_names_an_unknown_item_is_kept(device_client, stock):
    body = build_issue(device_client, stock)
    body["lines"][0]["itemId"] = create_id()

    assert_rejected(post_movement(device_client, body), "unknown_item")


def test_revoked_device_cannot_record(device_client, stock):
    device_client.device.status = DeviceStatus.REVOKED

    response = post_movement(device_client, build_issue(device_client, stock))

    assert (response.status_code, response.json["code"]) == (403, "revoked")


def test_applied_movement_notifies_the_points_devices(device_client, stock, published_changes):
    send_movement(device_client, build_issue(device_client, stock))

    assert Change("stock", point_id=stock.point_id) in published_changes

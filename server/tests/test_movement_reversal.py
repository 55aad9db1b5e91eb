from datetime import timedelta

import pytest

from kitpoint.clock import get_current_time
from tests.support.employee_factories import create_employee
from tests.support.factories import create_item
from tests.support.movement_factories import (
    build_exchange,
    build_issue,
    build_return,
    create_assignment,
    create_stock,
    get_issued_assignment,
    post_movement,
    post_stock_entry,
    send_movement,
)


@pytest.fixture
def item():
    return create_item()


@pytest.fixture
def stock(device_client, item):
    return create_stock(device_client.point, item, qty=10)


@pytest.fixture
def issue(device_client, stock):
    return send_movement(device_client, build_issue(device_client, stock))


def reverse_movement(admin_client, movement):
    return admin_client.post(f"/movements/{movement.id}/reverse", json={"reason": "Wrong person"})


def test_reversed_issue_restores_stock_and_leaves_nothing_held(admin_client, stock, issue):
    reverse_movement(admin_client, issue)

    held = admin_client.get(f"/employees/{issue.employee_id}/assignments").json["items"]
    assert (stock.qty, held) == (10, [])


def test_movement_and_its_reversal_both_stay_in_the_ledger(admin_client, stock, issue):
    reverse_movement(admin_client, issue)

    entries = admin_client.get(f"/stock/entries?pointId={stock.point_id}").json["items"]
    assert [(row["entryType"], row["qtyChange"]) for row in entries if row["movementId"]] == [
        ("reversal", 1),
        ("movement", -1),
    ]


def test_reversed_movement_stays_visible_with_the_reason(admin_client, issue):
    reverse_movement(admin_client, issue)

    detail = admin_client.get(f"/movements/{issue.id}").json
    assert (detail["status"], detail["resolutionReason"]) == ("reversed", "Wrong person")


def test_movement_is_reversed_only_once(admin_client, stock, issue):
    reverse_movement(admin_client, issue)

    response = reverse_movement(admin_client, issue)

    assert (response.status_code, response.json["code"], stock.qty) == (
        409,
        "movement_not_applied",
        10,
    )


def test_reversal_after_a_count_leaves_the_level(admin_client, stock, issue):
    post_stock_entry(admin_client, stock, "count", 10)

    reverse_movement(admin_client, issue)

    assert (issue.status, stock.qty) == ("reversed", 10)


def test_resend_of_a_reversed_movement_changes_nothing(admin_client, device_client, stock):
    body = build_issue(device_client, stock)
    reverse_movement(admin_client, send_movement(device_client, body))

    assert (post_movement(device_client, body).json["status"], stock.qty) == ("reversed", 10)


def test_reversed_partial_return_is_held_again(admin_client, device_client, item, stock):
    assignment = create_assignment(item=item, qty=3)
    movement = send_movement(device_client, build_return(device_client, assignment, qty=2))

    reverse_movement(admin_client, movement)

    assert (assignment.qty, stock.qty) == (3, 10)


def test_reversed_exchange_reopens_the_old_assignment(admin_client, device_client, stock):
    assignment = create_assignment()
    movement = send_movement(device_client, build_exchange(device_client, assignment, stock))

    reverse_movement(admin_client, movement)

    assert (assignment.status, get_issued_assignment(movement).status) == ("active", "reversed")


def test_reversal_reopens_the_consumable_that_the_issue_replaced(admin_client, device_client):
    employee, item = create_employee(), create_item(requires_return=False)
    past_due = create_assignment(employee, item, due_at=get_current_time() - timedelta(days=2))
    stock = create_stock(device_client.point, item)
    movement = send_movement(device_client, build_issue(device_client, stock, employee))
    assert past_due.status == "exchanged"

    reverse_movement(admin_client, movement)

    assert past_due.status == "active"


def test_issue_with_a_later_return_cannot_be_reversed(admin_client, device_client, issue):
    later = send_movement(device_client, build_return(device_client, get_issued_assignment(issue)))

    error = reverse_movement(admin_client, issue).json

    assert (error["code"], error["details"]) == (
        "movement_has_dependents",
        {"movementId": str(later.id)},
    )


def test_issue_can_be_reversed_after_its_return_was(admin_client, device_client, stock, issue):
    later = send_movement(device_client, build_return(device_client, get_issued_assignment(issue)))
    reverse_movement(admin_client, later)

    reverse_movement(admin_client, issue)

    assert (issue.status, stock.qty) == ("reversed", 10)


def test_reversal_cannot_make_stock_negative(admin_client, device_client, item, stock):
    assignment = create_assignment(item=item)
    movement = send_movement(device_client, build_return(device_client, assignment))
    post_stock_entry(admin_client, stock, "write_off", 11)

    response = reverse_movement(admin_client, movement)

    assert (response.json["code"], assignment.status) == ("reversal_out_of_stock", "returned")

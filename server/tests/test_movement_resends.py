from collections import Counter
from functools import partial

from sqlalchemy import select

from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment
from kitpoint.models.movement import Movement
from tests.support.client import create_client, run_concurrently
from tests.support.employee_factories import create_employee
from tests.support.factories import create_device, create_item, create_operator
from tests.support.movement_factories import (
    build_issue,
    build_movement,
    build_out_line,
    build_return,
    count_rows,
    create_assignment,
    create_id,
    create_stock,
    post_movement,
    post_stock_entry,
    send_movement,
    upload_media,
)


def post_concurrently(client, bodies):
    responses = run_concurrently([partial(post_movement, client, body) for body in bodies])
    return Counter(response.status_code for response in responses)


def test_resend_returns_the_stored_movement_and_applies_nothing(device_client):
    stock = create_stock(device_client.point, qty=6)
    body = build_issue(device_client, stock, qty=2)
    first = post_movement(device_client, body)

    second = post_movement(device_client, body)

    assert (second.status_code, second.json) == (200, first.json)
    assert (count_rows(Movement), stock.qty) == (1, 4)


def test_same_id_with_another_quantity_conflicts_and_keeps_the_original(device_client):
    body = build_issue(device_client, create_stock(device_client.point), qty=1)
    movement = send_movement(device_client, body)
    body["lines"][0]["qty"] = 3

    response = post_movement(device_client, body)

    assert (response.status_code, response.json["code"]) == (409, "movement_id_conflict")
    assert (movement.status, movement.lines[0].qty) == ("applied", 1)


def test_resend_for_a_deleted_employee_adds_no_line(device_client, admin_client):
    body = build_issue(device_client, create_stock(device_client.point))
    movement = send_movement(device_client, body)
    admin_client.delete(f"/employees/{body['employeeId']}")

    response = post_movement(
        device_client, body | {"lines": [body["lines"][0] | {"id": create_id()}]}
    )

    assert (response.status_code, len(movement.lines)) == (200, 1)


def test_resend_applies_a_rejected_movement_once_stock_arrived(device_client, admin_client):
    stock = create_stock(device_client.point, qty=0)
    body = build_issue(device_client, stock)
    send_movement(device_client, body, 409)
    post_stock_entry(admin_client, stock, "goods_receipt", 5)

    response = post_movement(device_client, body)

    assert (response.status_code, response.json["status"], stock.qty) == (200, "applied", 4)


def test_resend_does_not_move_the_handover_time(device_client):
    stock = create_stock(device_client.point, qty=0)
    body = build_issue(device_client, stock, createdAt="2199-01-01T00:00:00Z")
    first_time = send_movement(device_client, body, 409).handed_over_at

    assert send_movement(device_client, body, 409).handed_over_at == first_time


def test_device_bound_again_under_a_new_id_can_upload_the_media(device_client):
    body = build_issue(device_client, create_stock(device_client.point))
    send_movement(device_client, body)
    new_client = create_client(device_client.operator, create_device(device_client.point))

    send_movement(new_client, body, 200)

    assert upload_media(new_client, body["id"], body["signatureId"]).status_code == 200


def test_twenty_concurrent_issues_exhaust_a_stock_of_five(device_client):
    stock = create_stock(device_client.point, qty=5)
    bodies = [build_issue(device_client, stock) for _ in range(20)]

    assert post_concurrently(device_client, bodies) == {201: 5, 409: 15}
    assert (stock.qty, count_rows(Assignment), count_rows(Movement)) == (0, 5, 20)


def test_twenty_concurrent_copies_apply_once(device_client):
    stock = create_stock(device_client.point, qty=5)

    assert post_concurrently(device_client, [build_issue(device_client, stock)] * 20) == {
        201: 1,
        200: 19,
    }
    assert (stock.qty, count_rows(Assignment)) == (4, 1)


def test_concurrent_movements_with_one_id_and_different_employees_apply_once(device_client):
    stock = create_stock(device_client.point)
    movement_id = create_id()
    bodies = [build_issue(device_client, stock, id=movement_id) for _ in range(8)]

    assert post_concurrently(device_client, bodies) == {201: 1, 409: 7}


def test_concurrent_issues_with_lines_in_opposite_orders_do_not_deadlock(device_client):
    rows = [create_stock(device_client.point, qty=20) for _ in range(4)]
    bodies = [
        build_movement(
            device_client, "issue", create_employee().id, [build_out_line(stock) for stock in order]
        )
        for order in [rows, rows[::-1]] * 10
    ]

    assert post_concurrently(device_client, bodies) == {201: 20}


def test_two_devices_returning_one_assignment_restock_once(device_client):
    item = create_item()
    stock = create_stock(device_client.point, item, qty=0)
    assignment = create_assignment(item=item)
    clients = [device_client, create_client(create_operator(), create_device(device_client.point))]

    run_concurrently(
        [partial(post_movement, client, build_return(client, assignment)) for client in clients]
    )

    assert sorted(db.session.scalars(select(Movement.status))) == ["applied", "rejected"]
    assert stock.qty == 1

from datetime import datetime

import pytest
import time_machine
from sqlalchemy import select

from kitpoint.extensions import db
from kitpoint.models.assignment import AssignmentClosure
from tests.support.client import create_client
from tests.support.factories import (
    configure_organisation,
    create_device,
    create_item,
    create_operator,
    create_point,
)
from tests.support.movement_factories import (
    build_issue,
    create_assignment,
    create_id,
    create_stock,
    send_movement,
)


def list_assignments(client, employee_id):
    return client.get(f"/employees/{employee_id}/assignments").json["items"]


def close_assignment(client, assignment, reason="Left the company"):
    return client.post(f"/assignments/{assignment.id}/close", json={"reason": reason})


@pytest.mark.parametrize(
    ("now", "is_overdue"),
    [("2025-03-31T23:59:00-03:00", False), ("2025-04-01T00:00:00-03:00", True)],
)
def test_assignment_is_overdue_from_the_local_day_after_it_is_due(now, is_overdue):
    configure_organisation(time_zone="America/Sao_Paulo")
    with time_machine.travel(datetime.fromisoformat(now).timestamp()):
        client = create_client(create_operator(), create_device())
        stock = create_stock(client.point, create_item(lifespan_days=30))
        body = build_issue(client, stock, createdAt="2025-03-01T22:30:00-03:00")
        send_movement(client, body)

        [assignment] = list_assignments(client, body["employeeId"])

    assert (assignment["dueAt"], assignment["isOverdue"]) == ("2025-04-01T01:30:00Z", is_overdue)


def test_assignments_of_an_unknown_employee_are_not_found(admin_client):
    assert admin_client.get(f"/employees/{create_id()}/assignments").status_code == 404


def test_closed_assignment_leaves_the_list(admin_client):
    assignment = create_assignment()

    close_assignment(admin_client, assignment)

    assert list_assignments(admin_client, assignment.employee_id) == []


def test_closure_records_the_administrator_and_the_reason(admin_client):
    close_assignment(admin_client, create_assignment(qty=2), "Left the company")

    closure = db.session.scalars(select(AssignmentClosure)).one()
    assert (closure.operator_id, closure.reason, closure.qty) == (
        admin_client.operator.id,
        "Left the company",
        2,
    )


def test_closure_does_not_restock(admin_client):
    point, item = create_point(), create_item()
    stock = create_stock(point, item, qty=4)

    close_assignment(admin_client, create_assignment(item=item, point=point))

    assert stock.qty == 4


def test_closure_needs_a_reason(admin_client):
    assert close_assignment(admin_client, create_assignment(), "").status_code == 422


def test_assignment_is_closed_only_once(admin_client):
    assignment = create_assignment()
    close_assignment(admin_client, assignment)

    assert close_assignment(admin_client, assignment).json["code"] == "assignment_already_closed"

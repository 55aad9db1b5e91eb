"""The Overview stores its findings. Each test reads them, changes one input, and reads again."""

from datetime import UTC, datetime, timedelta

import time_machine
from sqlalchemy import update

from kitpoint.clock import get_current_time
from kitpoint.extensions import db
from kitpoint.models.employee import Employee
from kitpoint.models.overview import FindingsInvalidation
from kitpoint.tasks.overview import refresh_overview_findings
from tests.support.client import create_client, run_concurrently
from tests.support.employee_factories import create_employee
from tests.support.factories import configure_organisation, create_admin, create_item
from tests.support.movement_factories import (
    build_issue,
    build_return,
    count_rows,
    create_assignment,
    create_stock,
    send_movement,
)
from tests.support.report_factories import create_requirement


def count_unequipped(client):
    share = client.get("/overview").json["fullyEquipped"]
    return share["employeeCount"] - share["equippedCount"]


def count_overdue(client):
    return client.get("/overview").json["overdueCount"]


def count_overdue_at(time):
    with time_machine.travel(time):
        return count_overdue(create_client(create_admin()))


def create_overdue_assignment(**arguments):
    return create_assignment(due_at=get_current_time() - timedelta(days=2), **arguments)


def test_an_issue_shows_at_once(admin_client, device_client):
    employee, item = create_employee(), create_item()
    create_requirement(item)
    stock = create_stock(device_client.point, item)
    assert count_unequipped(admin_client) == 1

    send_movement(device_client, build_issue(device_client, stock, employee))

    assert count_unequipped(admin_client) == 0


def test_a_return_shows_at_once(admin_client, device_client):
    assignment = create_overdue_assignment()
    create_overdue_assignment()
    assert count_overdue(admin_client) == 2

    send_movement(device_client, build_return(device_client, assignment))

    assert count_overdue(admin_client) == 1


def test_a_new_employee_shows_at_once(admin_client):
    create_requirement(create_item())
    assert count_unequipped(admin_client) == 0

    create_employee()

    assert count_unequipped(admin_client) == 1


def test_a_change_of_department_shows_at_once(admin_client):
    create_requirement(create_item(), "Welding")
    employee = create_employee(department="Office")
    assert count_unequipped(admin_client) == 0

    admin_client.patch(f"/employees/{employee.id}", json={"department": "Welding"})

    assert count_unequipped(admin_client) == 1


def test_a_deactivation_shows_at_once(admin_client):
    assignment = create_overdue_assignment()
    assert count_overdue(admin_client) == 1

    admin_client.patch(f"/employees/{assignment.employee_id}", json={"active": False})

    assert count_overdue(admin_client) == 0


def test_a_new_requirement_shows_at_once(admin_client):
    create_employee()
    assert count_unequipped(admin_client) == 0

    create_requirement(create_item())

    assert count_unequipped(admin_client) == 1


def test_deactivating_an_item_suspends_its_requirement(admin_client):
    held_item, missing_item = create_item(), create_item()
    create_requirement(held_item)
    create_requirement(missing_item)
    create_assignment(item=held_item)
    assert count_unequipped(admin_client) == 1

    admin_client.patch(f"/catalog/{missing_item.id}", json={"active": False})

    assert count_unequipped(admin_client) == 0


def test_an_item_that_becomes_a_consumable_stops_being_overdue(admin_client):
    assignment = create_overdue_assignment()
    assert count_overdue(admin_client) == 1

    admin_client.patch(f"/catalog/{assignment.item_id}", json={"requiresReturn": False})

    assert count_overdue(admin_client) == 0


def test_an_item_becomes_overdue_at_local_midnight():
    create_assignment(due_at=datetime(2027, 3, 10, 8, tzinfo=UTC))

    assert count_overdue_at(datetime(2027, 3, 10, 23, 59, tzinfo=UTC)) == 0
    assert count_overdue_at(datetime(2027, 3, 11, 0, 0, tzinfo=UTC)) == 1


def test_a_change_of_time_zone_shows_at_once():
    noon = datetime(2027, 3, 10, 12, tzinfo=UTC)
    create_assignment(due_at=datetime(2027, 3, 10, 1, tzinfo=UTC))
    assert count_overdue_at(noon) == 0

    configure_organisation(time_zone="America/Sao_Paulo")

    assert count_overdue_at(noon) == 1


def test_a_change_that_commits_after_a_read_shows_in_the_next(admin_client):
    employee_id = create_overdue_assignment().employee_id

    with db.engine.begin() as connection:
        connection.execute(update(Employee).filter_by(id=employee_id).values(active=False))
        assert count_overdue(admin_client) == 1

    assert count_overdue(admin_client) == 0


def test_concurrent_readers_see_the_same_figures():
    create_overdue_assignment()
    clients = [create_client(create_admin()) for _ in range(4)]

    counts = run_concurrently([lambda client=client: count_overdue(client) for client in clients])

    assert counts == [1, 1, 1, 1]


def test_invalidations_do_not_accumulate_without_a_reader():
    create_overdue_assignment()

    refresh_overview_findings.delay()

    assert count_rows(FindingsInvalidation) == 0

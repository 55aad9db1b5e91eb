import pytest
from sqlalchemy import select

from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment, AssignmentClosure
from tests.support.client import create_client
from tests.support.employee_factories import create_employee
from tests.support.factories import create_device, create_item
from tests.support.movement_factories import (
    build_issue,
    build_photos,
    build_return,
    count_rows,
    create_assignment,
    create_stock,
    get_issued_assignment,
    post_movement,
    send_movement,
    upload_media,
)


@pytest.fixture
def employee():
    return create_employee()


@pytest.fixture
def item():
    return create_item()


@pytest.fixture
def stock(device_client, item):
    return create_stock(device_client.point, item, qty=10)


def delete_employee(admin_client, employee):
    assert admin_client.delete(f"/employees/{employee.id}").status_code == 204


def test_deletion_keeps_the_movement_without_personal_data(
    admin_client, device_client, employee, stock
):
    body = build_issue(
        device_client, stock, employee, lat=1, lng=2, accuracyM=5, photos=build_photos()
    )
    send_movement(device_client, body)
    admin_client.post(f"/movements/{body['id']}/reverse", json={"reason": "Marta was absent"})

    delete_employee(admin_client, employee)

    detail = admin_client.get(f"/movements/{body['id']}").json
    erased_fields = ["employeeName", "lat", "lng", "declaration", "signatureId", "resolutionReason"]
    assert [detail[field] for field in erased_fields] == [None] * len(erased_fields)
    assert (detail["isEmployeeDeleted"], detail["photos"], len(detail["lines"])) == (True, [], 1)


def test_deletion_closes_assignments_with_a_record_and_no_restock(
    admin_client, employee, item, stock
):
    assignment = create_assignment(employee, item)

    delete_employee(admin_client, employee)

    closure = db.session.scalars(select(AssignmentClosure)).one()
    assert (assignment.status, closure.cause, stock.qty) == ("closed", "erasure", 10)


def test_deletion_erases_the_reason_of_an_earlier_closure(admin_client, employee):
    assignment = create_assignment(employee)
    admin_client.post(f"/assignments/{assignment.id}/close", json={"reason": "Marta moved away"})

    delete_employee(admin_client, employee)

    assert db.session.scalars(select(AssignmentClosure.reason)).all() == [None]


def test_known_id_of_a_deleted_employee_is_not_compared(
    admin_client, device_client, employee, stock
):
    body = build_issue(device_client, stock, employee)
    send_movement(device_client, body)
    delete_employee(admin_client, employee)

    response = post_movement(device_client, body | {"declaration": "Erased on the device"})

    assert (response.status_code, stock.qty) == (200, 9)


def test_new_issue_to_a_deleted_employee_changes_stock_only(
    admin_client, device_client, employee, stock
):
    delete_employee(admin_client, employee)

    send_movement(device_client, build_issue(device_client, stock, employee))

    assert (stock.qty, count_rows(Assignment)) == (9, 0)


def test_new_return_from_a_deleted_employee_restocks(
    admin_client, device_client, employee, item, stock
):
    body = build_return(device_client, create_assignment(employee, item))
    delete_employee(admin_client, employee)

    send_movement(device_client, body)

    assert stock.qty == 11


def test_new_movement_of_a_deleted_employee_stores_no_evidence(
    admin_client, device_client, employee, stock
):
    delete_employee(admin_client, employee)

    movement = send_movement(
        device_client, build_issue(device_client, stock, employee, lat=1, lng=2, accuracyM=5)
    )

    assert (movement.lat, movement.declaration, movement.media) == (None, None, [])


def test_media_of_a_deleted_employee_is_accepted_and_discarded(
    admin_client, device_client, employee, stock, media_directory
):
    body = build_issue(device_client, stock, employee)
    send_movement(device_client, body)
    delete_employee(admin_client, employee)

    response = upload_media(device_client, body["id"], body["signatureId"])

    assert (response.status_code, list(media_directory.iterdir())) == (200, [])


def test_device_bound_again_can_upload_the_media_of_a_deleted_employee(
    admin_client, device_client, employee, stock
):
    body = build_issue(device_client, stock, employee)
    send_movement(device_client, body)
    delete_employee(admin_client, employee)
    new_client = create_client(device_client.operator, create_device(device_client.point))
    send_movement(new_client, body, 200)

    assert upload_media(new_client, body["id"], body["signatureId"]).status_code == 200


def test_reversal_assigns_nothing_to_a_deleted_employee(admin_client, device_client, employee):
    assignment = create_assignment(employee)
    movement = send_movement(device_client, build_return(device_client, assignment))
    delete_employee(admin_client, employee)

    admin_client.post(f"/movements/{movement.id}/reverse", json={"reason": "Wrong person"})

    assert (movement.status, assignment.status) == ("reversed", "returned")


def test_issue_returned_after_the_deletion_cannot_be_reversed(
    admin_client, device_client, employee, stock
):
    issue = send_movement(device_client, build_issue(device_client, stock, employee))
    queued_return = build_return(device_client, get_issued_assignment(issue))
    delete_employee(admin_client, employee)
    send_movement(device_client, queued_return)

    response = admin_client.post(f"/movements/{issue.id}/reverse", json={"reason": "Wrong person"})

    assert (response.status_code, stock.qty) == (409, 10)

import os
import subprocess
import uuid
from functools import partial
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from kitpoint.database import get_default_host
from kitpoint.extensions import db
from kitpoint.models.assignment import AssignmentClosure
from kitpoint.models.deletion_request import DeletionRequest
from kitpoint.models.face import FaceConsent, FaceTemplate
from kitpoint.tasks.erasure import erase_remaining_media
from tests.sample_faces import build_photo
from tests.support.client import run_concurrently
from tests.support.employee_factories import create_employee
from tests.support.faces import create_enrolled_employee, list_matched_ids, put_face
from tests.support.movement_factories import (
    build_issue,
    build_photos,
    count_rows,
    create_assignment,
    create_stock,
    send_movement,
    upload_media,
)


def erase_employee(admin_client, employee):
    assert admin_client.delete(f"/employees/{employee.id}").status_code == 204


def issue_with_media(device_client, employee, **fields):
    stock = create_stock(device_client.point)
    body = build_issue(device_client, stock, employee, photos=build_photos(), **fields)
    movement = send_movement(device_client, body)
    for media_id in [body["signatureId"], body["photos"][0]["id"]]:
        assert upload_media(device_client, body["id"], media_id).status_code == 200
    return movement


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def dump_database(database_url):
    environment = os.environ | {"PGHOST": get_default_host()}
    command = ["pg_dump", "--data-only", database_url]
    return subprocess.run(
        command, env=environment, capture_output=True, text=True, check=True
    ).stdout


def test_erased_employee_has_no_name_badge_department_or_face(admin_client):
    employee = create_enrolled_employee(admin_client)

    erase_employee(admin_client, employee)

    expected = {"name": None, "badgeNo": None, "department": "", "hasFace": False, "active": False}
    assert admin_client.get(f"/employees/{employee.id}").json.items() >= expected.items()


def test_database_dump_holds_nothing_that_identifies_an_erased_employee(
    admin_client, device_client, database_url
):
    employee = create_enrolled_employee(admin_client, name="Marta Quaresma", badge_no="ZQ-4417")
    coordinates = {"lat": -23.561414, "lng": -46.655881, "accuracyM": 12}
    issue_with_media(
        device_client, employee, declaration="I, Marta Quaresma, agree.", **coordinates
    )
    reversed_movement = issue_with_media(device_client, employee)
    reason = {"reason": "Quaresma got the wrong size"}
    admin_client.post(f"/movements/{reversed_movement.id}/reverse", json=reason)
    admin_client.post(f"/assignments/{create_assignment(employee).id}/close", json=reason)
    admin_client.patch(f"/employees/{employee.id}", json={"name": "Marta R. Quaresma"})
    personal_values = ["quaresma", "zq-4417", "23.561414", "46.655881"]
    dump_before = dump_database(database_url).lower()
    assert [value for value in personal_values if value in dump_before] == personal_values

    erase_employee(admin_client, employee)

    dump_after = dump_database(database_url).lower()
    assert [value for value in personal_values if value in dump_after] == []


def test_erasure_deletes_the_face_and_every_consent(admin_client):
    employee = create_enrolled_employee(admin_client)
    put_face(admin_client, employee.id, [build_photo("astronaut", "enrolment")])

    erase_employee(admin_client, employee)

    assert (count_rows(FaceTemplate), count_rows(FaceConsent)) == (0, 0)


def test_erased_face_no_longer_matches(admin_client, device_client):
    employee = create_enrolled_employee(admin_client)
    assert list_matched_ids(device_client) == [str(employee.id)]

    erase_employee(admin_client, employee)

    assert list_matched_ids(device_client) == []


def test_erasure_deletes_only_that_employees_files(admin_client, device_client, media_directory):
    issue_with_media(device_client, create_employee())
    other_files = list_files(media_directory)
    employee = create_employee()
    issue_with_media(device_client, employee)

    erase_employee(admin_client, employee)

    assert list_files(media_directory) == other_files


def test_uploads_concurrent_with_the_erasure_leave_no_file(
    admin_client, device_client, media_directory
):
    body = build_issue(device_client, create_stock(device_client.point), photos=build_photos(5))
    send_movement(device_client, body)
    uploads = [
        partial(upload_media, device_client, body["id"], photo["id"]) for photo in body["photos"]
    ]
    erasure = partial(admin_client.delete, f"/employees/{body['employeeId']}")

    responses = run_concurrently([erasure, *uploads])

    assert [response.status_code for response in responses] == [204] + [200] * len(uploads)
    assert list_files(media_directory) == []


def test_job_deletes_the_files_that_the_request_failed_to(
    admin_client, device_client, media_directory, monkeypatch
):
    employee = create_employee()
    issue_with_media(device_client, employee)
    with monkeypatch.context() as patch:
        patch.setattr("shutil.rmtree", Mock(side_effect=OSError))
        erase_employee(admin_client, employee)
        erase_remaining_media()
    assert len(list_files(media_directory)) == 2

    erase_remaining_media()

    assert list_files(media_directory) == []


def test_media_job_is_safe_to_run_twice(admin_client):
    employee = create_employee()
    erase_employee(admin_client, employee)
    erase_remaining_media()
    first_erased_at = employee.media_erased_at

    erase_remaining_media()
    db.session.refresh(employee)

    assert first_erased_at is not None
    assert employee.media_erased_at == first_erased_at


def test_erasure_closes_held_equipment_without_restocking(admin_client, device_client):
    employee = create_employee()
    harness_stock = create_stock(device_client.point, qty=5)
    send_movement(device_client, build_issue(device_client, harness_stock, employee))

    erase_employee(admin_client, employee)

    assert db.session.scalars(select(AssignmentClosure.cause)).all() == ["erasure"]
    assert harness_stock.qty == 4


def test_movements_stay_under_a_deleted_employee(admin_client, device_client):
    employee = create_employee()
    issue_with_media(device_client, employee)

    erase_employee(admin_client, employee)

    [movement] = admin_client.get("/movements").json["items"]
    assert (movement["employeeName"], movement["isEmployeeDeleted"]) == (None, True)


def test_erased_employee_is_not_listed(admin_client):
    erase_employee(admin_client, create_employee())

    assert admin_client.get("/employees").json["items"] == []


def test_badge_number_of_an_erased_employee_can_be_used_again(admin_client):
    erase_employee(admin_client, create_employee(badge_no="7"))

    assert admin_client.post("/employees", json={"badgeNo": "7", "name": "Ana"}).status_code == 201


@pytest.mark.parametrize("changes", [{"name": "Ana"}, {"active": True}])
def test_erased_employee_cannot_be_edited(admin_client, changes):
    employee = create_employee()
    erase_employee(admin_client, employee)

    response = admin_client.patch(f"/employees/{employee.id}", json=changes)

    assert (response.status_code, response.json["code"]) == (409, "employee_deleted")


def test_repeated_erasure_leaves_one_record(admin_client):
    employee = create_employee()

    erase_employee(admin_client, employee)
    erase_employee(admin_client, employee)

    assert count_rows(DeletionRequest) == 1


def test_erasure_of_an_unknown_employee_is_not_found(admin_client):
    assert admin_client.delete(f"/employees/{uuid.uuid4()}").status_code == 404

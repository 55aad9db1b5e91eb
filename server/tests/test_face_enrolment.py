import io

import pytest
from PIL import Image, ImageOps

from kitpoint.extensions import db
from kitpoint.models.face import FaceConsent, FaceTemplate
from kitpoint.services.faces import enrolment
from kitpoint.services.faces.encoder import encode_largest_face
from kitpoint.tasks.erasure import erase_expired_faces
from tests.sample_faces import build_faceless_photo, build_photo, encode_jpeg
from tests.support.employee_factories import create_employee
from tests.support.faces import (
    CONSENT_TEXT,
    build_signature,
    create_employee_with_template,
    create_enrolled_employee,
    list_matched_ids,
    put_face,
)
from tests.support.movement_factories import count_rows
from tests.support.time_travel import advance_clock

ASTRONAUT = build_photo("astronaut", "enrolment")
GRACE_HOPPER = build_photo("grace_hopper", "enrolment")


def build_group_photo():
    photo = ImageOps.expand(Image.open(io.BytesIO(ASTRONAUT)), (0, 0, 640, 0))
    photo.paste(Image.open(io.BytesIO(GRACE_HOPPER)), (640, 0))
    return encode_jpeg(photo)


def set_active(admin_client, employee, active):
    admin_client.patch(f"/employees/{employee.id}", json={"active": active})


def test_one_photo_is_enough(admin_client, device_client):
    employee = create_employee()

    put_face(admin_client, employee.id, [ASTRONAUT])

    assert list_matched_ids(device_client) == [str(employee.id)]


def test_no_database_connection_is_held_while_a_photo_is_encoded(admin_client, monkeypatch):
    connection_counts = []

    def count_connections(photo):
        connection_counts.append(db.engine.pool.checkedout())
        return encode_largest_face(photo)

    monkeypatch.setattr(enrolment, "encode_largest_face", count_connections)

    put_face(admin_client, create_employee().id, [ASTRONAUT])

    assert connection_counts == [0]


def test_three_photos_are_refused(admin_client):
    response = put_face(admin_client, create_employee().id, [ASTRONAUT] * 3)

    assert response.json["details"]["fields"] == {"images": "too_many"}


def test_consent_is_stored_with_its_text_time_and_administrator(admin_client):
    employee = create_enrolled_employee(admin_client)

    consent = admin_client.get(f"/employees/{employee.id}/consent").json

    assert consent["consentText"] == CONSENT_TEXT
    assert consent["recordedByName"] == admin_client.operator.name
    assert consent["signature"].startswith("data:image/png;base64,")
    assert (
        consent["signedAt"] == admin_client.get(f"/employees/{employee.id}").json["faceConsentAt"]
    )


def test_enrolment_without_consent_is_refused(admin_client):
    data = {"images": (io.BytesIO(ASTRONAUT), "face.jpg")}

    response = admin_client.put(f"/employees/{create_employee().id}/face", data=data)

    assert response.json["details"]["fields"].keys() == {"consentSignature", "consentText"}


def test_blank_consent_signature_is_refused(admin_client):
    signature = build_signature(has_strokes=False)

    response = put_face(admin_client, create_employee().id, [ASTRONAUT], signature)

    assert response.json["code"] == "blank_signature"


@pytest.mark.parametrize(
    ("photo", "expected_code"),
    [
        pytest.param(build_faceless_photo(), "no_face_detected", id="no face"),
        pytest.param(encode_jpeg(Image.new("L", (640, 640), 8)), "photo_too_dark", id="dark"),
        pytest.param(build_group_photo(), "multiple_faces", id="two faces"),
        pytest.param(b"not an image", "invalid_image", id="corrupt"),
    ],
)
def test_unusable_photo_is_refused_with_its_reason_and_index(admin_client, photo, expected_code):
    response = put_face(admin_client, create_employee().id, [ASTRONAUT, photo])

    assert (response.json["code"], response.json["details"]) == (expected_code, {"imageIndex": 1})


def test_photos_of_two_people_are_refused(admin_client):
    response = put_face(admin_client, create_employee().id, [ASTRONAUT, GRACE_HOPPER])

    assert response.json["code"] == "photos_differ"


def test_inactive_employee_cannot_be_enrolled(admin_client):
    response = put_face(admin_client, create_employee(active=False).id, [ASTRONAUT])

    assert response.json["code"] == "enrolment_needs_active_employee"


def test_enrolment_warns_when_the_face_matches_another_employee(admin_client):
    create_enrolled_employee(admin_client, name="Marta Silva")

    response = put_face(admin_client, create_employee().id, [ASTRONAUT])

    assert [similar["name"] for similar in response.json["similarEmployees"]] == ["Marta Silva"]


def test_enrolment_does_not_warn_about_the_employees_own_earlier_face(admin_client):
    employee = create_enrolled_employee(admin_client)

    assert put_face(admin_client, employee.id, [ASTRONAUT]).json["similarEmployees"] == []


def test_new_enrolment_replaces_the_face(admin_client, device_client):
    employee = create_enrolled_employee(admin_client, "astronaut")

    put_face(admin_client, employee.id, [GRACE_HOPPER])

    assert list_matched_ids(device_client, "astronaut") == []
    assert list_matched_ids(device_client, "grace_hopper") == [str(employee.id)]


def test_reference_photo_has_no_camera_metadata(admin_client):
    employee = create_employee()
    photo = encode_jpeg(Image.open(io.BytesIO(ASTRONAUT)), comment="Taken at home")
    put_face(admin_client, employee.id, [photo])

    response = admin_client.get(f"/employees/{employee.id}/photo")

    assert Image.open(io.BytesIO(response.data)).size == (320, 320)
    assert b"Taken at home" not in response.data


def test_withdrawal_erases_the_template_and_photo_at_once(admin_client, device_client):
    employee = create_enrolled_employee(admin_client)
    assert list_matched_ids(device_client) == [str(employee.id)]

    admin_client.delete(f"/employees/{employee.id}/face")

    assert list_matched_ids(device_client) == []
    assert admin_client.get(f"/employees/{employee.id}/photo").status_code == 404
    assert not employee.has_face


def test_withdrawal_keeps_the_consent_as_evidence(admin_client):
    employee = create_enrolled_employee(admin_client)

    admin_client.delete(f"/employees/{employee.id}/face")

    assert count_rows(FaceConsent) == 1


@pytest.mark.parametrize(("days", "expected_template_count"), [(29, 1), (30, 0)])
def test_face_is_erased_30_days_after_deactivation(admin_client, days, expected_template_count):
    set_active(admin_client, create_employee_with_template(), False)

    with advance_clock(days=days):
        erase_expired_faces()

    assert count_rows(FaceTemplate) == expected_template_count


def test_reactivated_employee_keeps_their_face(admin_client):
    employee = create_employee_with_template()
    set_active(admin_client, employee, False)
    set_active(admin_client, employee, True)

    with advance_clock(days=31):
        erase_expired_faces()

    assert count_rows(FaceTemplate) == 1


def test_face_expiry_job_is_safe_to_run_twice(admin_client):
    set_active(admin_client, create_employee_with_template(), False)

    with advance_clock(days=31):
        erase_expired_faces()
        erase_expired_faces()

    actions = [entry["action"] for entry in admin_client.get("/audit-entries").json["items"]]
    assert actions.count("employee.face_expired") == 1

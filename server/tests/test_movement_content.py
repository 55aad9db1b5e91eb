import uuid
from datetime import UTC, datetime, timedelta

import pytest

from kitpoint.clock import get_current_time
from kitpoint.services.faces.match_tokens import create_match_token
from tests.support.factories import create_item, create_operator
from tests.support.movement_factories import (
    build_issue,
    build_photos,
    create_id,
    create_stock,
    post_movement,
    send_movement,
)


@pytest.fixture
def body(device_client):
    return build_issue(device_client, create_stock(device_client.point, qty=100))


def repeat_line(body, count):
    return [body["lines"][0] | {"id": create_id()} for _ in range(count)]


def identify_by_face(body, **token_overrides):
    token_fields = {
        "employee_id": body["employeeId"],
        "device_id": body["deviceId"],
        "score": 0.91,
        "matched_at": datetime.fromisoformat(body["createdAt"]),
    }
    token = create_match_token(**token_fields | token_overrides)
    return body | {"identMethod": "face", "matchToken": token}


@pytest.mark.parametrize(("qty", "status"), [(0, 422), (1, 201), (10, 201), (11, 422), (1.5, 422)])
def test_line_quantity_is_between_1_and_10(device_client, body, qty, status):
    body["lines"][0]["qty"] = qty

    assert post_movement(device_client, body).status_code == status


@pytest.mark.parametrize(("count", "status"), [(0, 422), (50, 201), (51, 422)])
def test_movement_has_1_to_50_lines(device_client, body, count, status):
    body["lines"] = repeat_line(body, count)

    assert post_movement(device_client, body).status_code == status


@pytest.mark.parametrize(("count", "status"), [(5, 201), (6, 422)])
def test_movement_has_at_most_5_photos(device_client, body, count, status):
    assert (
        post_movement(device_client, body | {"photos": build_photos(count)}).status_code == status
    )


@pytest.mark.parametrize(
    ("movement_type", "line_fields"),
    [
        ("issue", {"direction": "in", "assignmentId": create_id(), "condition": "good"}),
        ("issue", {"condition": "good"}),
        ("return", {}),
        ("return", {"direction": "in", "assignmentId": create_id()}),
        ("return", {"direction": "in", "condition": "good"}),
        ("exchange", {}),
    ],
)
def test_lines_must_match_the_movement_type(device_client, body, movement_type, line_fields):
    body["lines"][0] |= line_fields

    assert post_movement(device_client, body | {"type": movement_type}).status_code == 422


def test_line_ids_must_be_unique(device_client, body):
    assert post_movement(device_client, body | {"lines": body["lines"] * 2}).status_code == 422


def test_photo_cannot_have_the_signatures_id(device_client, body):
    photos = [{"id": body["signatureId"]}]

    assert post_movement(device_client, body | {"photos": photos}).status_code == 422


def test_photo_must_name_a_line_of_the_movement(device_client, body):
    photos = [{"id": create_id(), "lineId": create_id()}]

    assert post_movement(device_client, body | {"photos": photos}).status_code == 422


@pytest.mark.parametrize(("accuracy_m", "stored_lat"), [(100, -23.5), (100.1, None), (None, None)])
def test_location_is_stored_only_within_100_metres(device_client, body, accuracy_m, stored_lat):
    location = {"lat": -23.5, "lng": -46.6, "accuracyM": accuracy_m}

    assert send_movement(device_client, body | location).lat == stored_lat


def test_uploader_is_stored_beside_the_recording_operator(device_client, body):
    recorder = create_operator()

    movement = send_movement(device_client, body | {"operatorId": str(recorder.id)})

    assert (movement.operator_id, movement.uploaded_by) == (recorder.id, device_client.operator.id)


def test_line_keeps_the_item_description_after_a_catalog_edit(device_client):
    item = create_item(name="Helmet", sku="HLM", certificate_number="CA 498")
    body = build_issue(device_client, create_stock(device_client.point, item))
    send_movement(device_client, body)

    item.name, item.sku, item.certificate_number = "Hard hat", "HAT", "CA 999"

    line = device_client.get(f"/movements/{body['id']}").json["lines"][0]
    assert (line["itemName"], line["sku"], line["certificateNumber"]) == ("Helmet", "HLM", "CA 498")


def test_line_keeps_the_description_that_the_device_showed(device_client):
    item = create_item(name="Hard hat", sku="HAT", certificate_number="CA 999")
    body = build_issue(device_client, create_stock(device_client.point, item))
    body["lines"][0] |= {"itemName": "Helmet", "sku": "HLM", "certificateNumber": None}

    line = send_movement(device_client, body).lines[0]

    assert (line.item_name, line.sku, line.certificate_number) == ("Helmet", "HLM", None)


def test_quotes_and_backslashes_in_a_line_are_stored_unchanged(device_client):
    text = "10\" \\n {é}'😷"
    stock = create_stock(device_client.point, create_item(name=text, sizes=[text]), size=text)

    line = send_movement(device_client, build_issue(device_client, stock)).lines[0]

    assert (line.item_name, line.size, stock.qty) == (text, text, 9)


def test_match_token_records_a_face_identification_with_its_score(device_client, body):
    movement = send_movement(device_client, identify_by_face(body))

    assert (movement.ident_method, movement.face_score) == ("face", 0.91)


def test_match_token_serves_a_late_upload(device_client, body):
    body["createdAt"] = (get_current_time() - timedelta(days=3)).isoformat()

    assert send_movement(device_client, identify_by_face(body)).ident_method == "face"


def test_match_token_of_another_employee_is_recorded_as_manual(device_client, body):
    movement = send_movement(device_client, identify_by_face(body, employee_id=uuid.uuid4()))

    assert movement.ident_method == "manual"


def test_face_claim_without_a_token_is_recorded_as_manual(device_client, body):
    movement = send_movement(device_client, body | {"identMethod": "face", "faceScore": 0.99})

    assert (movement.ident_method, movement.face_score) == ("manual", None)


def test_handover_time_is_corrected_by_the_clock_offset(device_client, body):
    clock = {"createdAt": "2025-03-01T10:00:00Z", "clockOffsetMs": -90_000}

    movement = send_movement(device_client, body | clock)

    assert movement.handed_over_at == datetime(2025, 3, 1, 9, 58, 30, tzinfo=UTC)


def test_handover_time_is_never_later_than_first_receipt(device_client, body):
    movement = send_movement(device_client, body | {"createdAt": "2199-01-01T00:00:00Z"})

    assert movement.handed_over_at == movement.received_at


def test_listed_movement_has_the_devices_own_time(device_client, body):
    send_movement(device_client, body | {"createdAt": "2025-03-01T10:00:00Z", "clockOffsetMs": 900})

    [movement] = device_client.get("/movements").json["items"]

    assert movement["createdAt"] == "2025-03-01T10:00:00Z"

import io
import json
import logging

import pytest
from openapi_spec_validator import validate

from kitpoint.api.openapi import build_openapi_document
from kitpoint.extensions import db
from kitpoint.services import points
from tests.support.factories import create_point

POINT = {"name": "Dock", "code": "D"}


def raise_runtime_error(*_arguments, **_options):
    raise RuntimeError("Simulated failure.")


@pytest.mark.parametrize(
    ("change", "expected_fields"),
    [
        ({"name": "  "}, {"name": "required"}),
        ({"name": "x" * 201}, {"name": "too_long"}),
        ({"name": "a\0b"}, {"name": "invalid_character"}),
        ({"name": 5, "lat": 91}, {"name": "invalid", "lat": "too_large"}),
        ({"lat": float("nan")}, {"lat": "invalid"}),
    ],
)
def test_validation_error_gives_a_code_per_field(admin_client, change, expected_fields):
    response = admin_client.post("/points", json=POINT | change)

    assert response.status_code == 422
    assert response.json["details"]["fields"] == expected_fields


def test_validation_message_names_the_limit(admin_client):
    response = admin_client.post("/points", json=POINT | {"name": "x" * 201})

    assert "200 characters" in response.json["message"]


@pytest.mark.parametrize(
    "body", [b"{", b"[]", b"\xff", b'{"name": "\\ud800", "code": "D"}', b"[" * 100_000], ids=len
)
def test_malformed_json_is_refused(admin_client, body):
    response = admin_client.post("/points", data=body, content_type="application/json")

    assert response.json["details"]["fields"] == {"body": "invalid"}


def test_json_body_is_limited_to_one_megabyte(admin_client):
    response = admin_client.post("/points", json=POINT | {"padding": "x" * 1024 * 1024})

    assert (response.status_code, response.json["details"]) == (413, {"maxBytes": 1024 * 1024})


def test_partial_update_keeps_absent_fields(admin_client):
    point = create_point(code="D", lat=1, lng=2)

    admin_client.patch(f"/points/{point.id}", json={"name": "Dock"})

    assert (point.name, point.code, point.lat) == ("Dock", "D", 1)


def test_partial_update_refuses_null_for_a_required_field(admin_client):
    response = admin_client.patch(f"/points/{create_point().id}", json={"name": None})

    assert response.json["details"]["fields"] == {"name": "invalid"}


@pytest.mark.parametrize("path", ["/no-such-route", "/points/not-a-uuid", "/employees//photo"])
def test_unknown_path_has_the_error_shape(admin_client, path):
    response = admin_client.get(path)

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_unexpected_exception_rolls_the_request_back(admin_client, monkeypatch):
    monkeypatch.setattr(points, "publish_change", raise_runtime_error)

    response = admin_client.post("/points", json=POINT)

    assert response.json["code"] == "internal_error"
    assert admin_client.get("/points").json["items"] == []


def test_failed_after_commit_callback_does_not_fail_the_request(app, admin_client, monkeypatch):
    monkeypatch.setattr(app.extensions["change_publisher"], "submit", raise_runtime_error)

    assert admin_client.post("/points", json=POINT).status_code == 201


def test_database_error_is_logged_without_the_row(admin_client, monkeypatch, caplog):
    monkeypatch.setattr(points, "check_coordinates", lambda _lat, _lng: None)

    with caplog.at_level(logging.INFO):
        admin_client.post("/points", json=POINT | {"name": "Marta Silva", "lat": 1})

    assert "ck_points_coordinates_are_paired" in caplog.text
    assert "marta" not in caplog.text.lower()


def test_upload_is_received_without_holding_a_database_connection(admin_client):
    pool = db.engine.pool
    connection_counts = set()

    class ObservedStream(io.BytesIO):
        def readinto(self, buffer):
            connection_counts.add(pool.checkedout())
            return super().readinto(buffer)

    admin_client.post(
        "/imports/employees",
        input_stream=ObservedStream(b"--boundary--"),
        content_type="multipart/form-data; boundary=boundary",
    )

    assert connection_counts == {0}


def test_replies_are_not_cacheable(admin_client):
    assert admin_client.get("/me").headers["Cache-Control"] == "no-store"


def test_openapi_document_is_valid(app, tmp_path):
    output_path = tmp_path / "openapi.json"

    app.test_cli_runner().invoke(args=["write-openapi", str(output_path)])

    document = json.loads(output_path.read_text())
    validate(document)
    assert document == build_openapi_document(app)

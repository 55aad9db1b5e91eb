import os
from random import Random

import pytest

from kitpoint.api.openapi import build_openapi_document
from tests.support.client import create_client
from tests.support.employee_factories import create_employee
from tests.support.factories import create_admin, create_device, create_operator
from tests.support.movement_factories import build_issue, create_stock, send_movement
from tests.support.request_generator import RequestGenerator

REQUESTS_PER_OPERATION = int(os.environ.get("GENERATED_REQUEST_COUNT", "15"))


@pytest.fixture
def caller():
    """An administrator on an approved device, whom every route admits."""
    return create_client(create_admin(), create_device())


@pytest.fixture
def known_values(caller):
    stock = create_stock(caller.point, qty=1)
    other_device = create_device(status="pending")
    applied, rejected = build_issue(caller, stock), build_issue(caller, stock)
    send_movement(caller, applied)
    send_movement(caller, rejected, expected_status=409)
    ids = {
        "assignmentId": [applied["lines"][0]["id"]],
        "destinationPointId": [caller.point.id, other_device.point_id],
        "deviceId": [other_device.id],
        "employeeId": [applied["employeeId"], rejected["employeeId"], create_employee().id],
        "itemId": [stock.item_id],
        "mediaId": [applied["signatureId"], rejected["signatureId"]],
        "movementId": [applied["id"], rejected["id"]],
        "operatorId": [create_operator().id],
        "pointId": [caller.point.id],
    }
    return {name: list(map(str, values)) for name, values in ids.items()} | {
        "email": ["dana@example.com"],
        "size": [stock.size],
    }


@pytest.mark.parametrize("method", ["get", "post", "put", "patch", "delete"])
def test_no_request_gives_a_server_error(app, caller, known_values, method):
    document = build_openapi_document(app)
    generator = RequestGenerator(document, Random(method), known_values)
    # Rebinding would end the caller's approval, so it goes last.
    paths = sorted(document["paths"], key=lambda path: path == "/devices/bind")
    requests = [
        generator.generate_request(path, document["paths"][path][method])
        for path in paths
        if method in document["paths"][path]
        for _ in range(REQUESTS_PER_OPERATION)
    ]

    failed_requests = [
        request for request in requests if caller.open(method=method, **request).status_code >= 500
    ]

    assert failed_requests == []

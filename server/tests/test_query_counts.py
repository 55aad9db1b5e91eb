"""The number of SQL statements in a request does not depend on the number of rows."""

from collections import defaultdict
from datetime import timedelta

import pytest

from kitpoint.api.openapi import build_openapi_document
from kitpoint.clock import get_current_time
from kitpoint.models.authentication import Passkey
from kitpoint.models.face import FaceConsent
from tests.support.client import create_client
from tests.support.employee_factories import create_employee
from tests.support.factories import create_admin, create_device, create_item, save_record
from tests.support.movement_factories import (
    build_issue,
    build_movement,
    build_out_line,
    create_assignment,
    create_stock,
    post_movement,
    send_movement,
)
from tests.support.read_requests import list_read_routes, record_statements
from tests.support.report_factories import create_requirement


class GrowingSite:
    """Has a row in every list, and gains one in each with every call of `add_rows`."""

    def __init__(self, app, admin_client, device_client):
        self.device_client = device_client
        self.admin_client = create_client(admin_client.operator, device_client.device)
        self.employee = create_employee(face_consent_at=get_current_time())
        save_record(
            FaceConsent(
                employee_id=self.employee.id,
                consent_text="I agree.",
                signature_png=b"png",
                signed_at=get_current_time(),
                recorded_by=admin_client.operator,
            )
        )
        movement = self.add_rows()
        required_values = {
            "department": ["Welding"],
            "deviceId": [movement.device_id],
            "employeeId": [movement.employee_id],
            "itemId": [movement.lines[0].item_id],
            "movementId": [movement.id],
            "operatorId": [movement.operator_id],
            "pointId": [movement.point_id],
            "size": [movement.lines[0].size],
        }
        self.routes = list_read_routes(
            build_openapi_document(app), defaultdict(list, required_values)
        )

    def add_rows(self):
        """Each row has related rows of its own, so a lazy load would need another query."""
        item = create_item()
        stock = create_stock(self.device_client.point, item, minimum_qty=20)
        create_requirement(item)
        for due_in_days in (-2, 2):
            due_at = get_current_time() + timedelta(days=due_in_days)
            create_assignment(create_employee(department=item.name), due_at=due_at)
        create_assignment(create_employee(active=False))

        other_client = create_client(create_admin(), create_device())
        send_movement(other_client, build_issue(other_client, stock), expected_status=409)
        other_client.post("/deletion-requests", json={"employeeId": str(create_employee().id)})
        save_record(
            Passkey(
                operator=self.admin_client.operator,
                name="Phone",
                credential_id=item.id.bytes,
                credential_data=b"",
                sign_count=0,
            )
        )
        body = build_issue(self.device_client, stock, self.employee)
        return send_movement(self.device_client, body)

    def send_request(self, request):
        client = self.admin_client if request.is_admin else self.device_client
        response = client.get(request.url)
        assert response.status_code == 200, request.url
        return response

    def count_queries(self):
        query_counts = {}
        for route in self.routes:
            for request in route.unfiltered_requests:
                # The first request may also record the device's contact or refresh the Overview.
                self.send_request(request)
                with record_statements() as statements:
                    self.send_request(request)
                query_counts[request.url, request.is_admin] = len(statements)
        return query_counts

    def count_listed_rows(self):
        return {
            (request.url, request.is_admin): len(self.send_request(request).json["items"])
            for route in self.routes
            for request in route.unfiltered_requests
            if route.is_paged
        }


@pytest.fixture
def site(app, admin_client, device_client):
    return GrowingSite(app, admin_client, device_client)


def test_growing_site_adds_a_row_to_every_list(site):
    row_counts = site.count_listed_rows()

    site.add_rows()

    new_counts = site.count_listed_rows()
    assert [key for key, count in row_counts.items() if not 0 < count < new_counts[key]] == []


def test_query_count_of_each_get_route_does_not_grow_with_its_rows(site):
    expected_counts = site.count_queries()

    site.add_rows()
    site.add_rows()

    assert site.count_queries() == expected_counts


def count_issue_queries(client, line_count):
    lines = [build_out_line(create_stock(client.point)) for _ in range(line_count)]
    body = build_movement(client, "issue", create_employee().id, lines)
    with record_statements() as statements:
        assert post_movement(client, body).status_code == 201
    return len(statements)


def test_query_count_of_a_movement_does_not_grow_with_its_lines(device_client):
    assert count_issue_queries(device_client, 10) == count_issue_queries(device_client, 1)

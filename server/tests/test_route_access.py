"""Every route against every kind of caller. A route that no list names must be admin-only."""

import re
import uuid

import pytest

from tests.support.client import create_client
from tests.support.factories import create_admin, create_device, create_operator
from tests.support.movement_factories import build_issue, create_stock, send_movement, upload_media

PUBLIC_ROUTES = {
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /health",
    "POST /auth/code/request",
    "POST /auth/code/verify",
    "POST /auth/passkey/options",
    "POST /auth/passkey/verify",
}
REFRESH_ROUTES = {"POST /auth/refresh", "POST /auth/signout"}
SIGNED_IN_ROUTES = {
    "GET /devices/<device_id>",
    "POST /devices/bind",
    "GET /me",
    "PATCH /me",
    "GET /organisation",
    "GET /passkeys",
    "POST /passkeys",
    "POST /passkeys/options",
    "DELETE /passkeys/<passkey_id>",
    "GET /points",
}
DEVICE_ROUTES = {
    "POST /devices/<device_id>/unbind-request",
    "POST /faces/match",
    "POST /movements",
    "PUT /movements/<movement_id>/media/<media_id>",
    "GET /snapshot",
}
DEVICE_OR_ADMIN_ROUTES = {
    "GET /catalog",
    "GET /catalog/<item_id>",
    "POST /deletion-requests",
    "DELETE /devices/<device_id>/unbind-request",
    "GET /employees",
    "GET /employees/<employee_id>",
    "GET /employees/<employee_id>/assignments",
    "GET /movements",
    "GET /movements/<movement_id>",
    "GET /movements/<movement_id>/media/<media_id>",
    "GET /stock",
}
ROUTE_GROUPS = [
    PUBLIC_ROUTES,
    REFRESH_ROUTES,
    SIGNED_IN_ROUTES,
    DEVICE_ROUTES,
    DEVICE_OR_ADMIN_ROUTES,
]

OK = "admitted"
NO_TOKEN = "401 unauthorized"
ENDED = "401 session_ended"
NOT_ADMIN = "403 admin_required"
NOT_APPROVED = "403 device_not_approved"
REVOKED = "403 revoked"

# Columns: public, refresh, signed in, device, device or admin, and admin routes.
EXPECTED_OUTCOMES = {
    ("anonymous", None): (OK, NO_TOKEN, NO_TOKEN, NO_TOKEN, NO_TOKEN, NO_TOKEN),
    ("anonymous", "approved"): (OK, NO_TOKEN, NO_TOKEN, NO_TOKEN, NO_TOKEN, NO_TOKEN),
    ("disabled", "approved"): (OK, NO_TOKEN, ENDED, ENDED, ENDED, ENDED),
    ("operator", None): (OK, NO_TOKEN, OK, NOT_APPROVED, NOT_APPROVED, NOT_ADMIN),
    ("operator", "pending"): (OK, NO_TOKEN, OK, NOT_APPROVED, NOT_APPROVED, NOT_ADMIN),
    ("operator", "rejected"): (OK, NO_TOKEN, OK, NOT_APPROVED, NOT_APPROVED, NOT_ADMIN),
    ("operator", "revoked"): (OK, NO_TOKEN, OK, REVOKED, REVOKED, NOT_ADMIN),
    ("operator", "approved"): (OK, NO_TOKEN, OK, OK, OK, NOT_ADMIN),
    ("admin", None): (OK, NO_TOKEN, OK, NOT_APPROVED, OK, OK),
    ("admin", "revoked"): (OK, NO_TOKEN, OK, REVOKED, OK, OK),
    ("admin", "approved"): (OK, NO_TOKEN, OK, OK, OK, OK),
}


def list_routes(app):
    return [
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD"}
    ]


def get_column_index(route):
    return next((index for index, group in enumerate(ROUTE_GROUPS) if route in group), -1)


def create_caller(account, device_status):
    create_account = create_operator if account == "operator" else create_admin
    operator = None if account == "anonymous" else create_account()
    client = create_client(operator, device_status and create_device(status=device_status))
    if account == "disabled":
        operator.active = False
    return client


def get_outcome(client, route):
    """Send an empty request. Access is checked first, so a 404 or 422 means it was granted."""
    method, rule = route.split()
    response = client.open(re.sub(r"<\w+>", str(uuid.uuid4()), rule), method=method)
    is_admitted = response.status_code < 400 or response.status_code in {404, 422}
    return OK if is_admitted else f"{response.status_code} {response.json['code']}"


@pytest.mark.parametrize(("account", "device_status"), EXPECTED_OUTCOMES)
def test_each_route_admits_only_its_callers(app, account, device_status):
    client = create_caller(account, device_status)
    expected_row = EXPECTED_OUTCOMES[account, device_status]

    outcomes = {route: get_outcome(client, route) for route in list_routes(app)}

    assert outcomes == {route: expected_row[get_column_index(route)] for route in outcomes}


def test_every_listed_route_exists(app):
    assert set.union(*ROUTE_GROUPS) <= set(list_routes(app))


@pytest.mark.parametrize(
    "path_template",
    [
        "/devices/{deviceId}",
        "/movements/{id}",
        "/movements/{id}/media/{signatureId}",
        "/stock?pointId={pointId}",
    ],
)
def test_device_of_another_point_cannot_read_this_points_records(device_client, path_template):
    body = build_issue(device_client, create_stock(device_client.point))
    send_movement(device_client, body)
    upload_media(device_client, body["id"], body["signatureId"])
    path = path_template.format(**body)

    assert device_client.get(path).status_code == 200
    assert create_caller("operator", "approved").get(path).status_code in {403, 404}

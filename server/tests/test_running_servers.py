"""Two gunicorn instances on one database and one Valkey server."""

import uuid
from contextlib import ExitStack, contextmanager

import pytest
import simple_websocket
from psycopg import sql

from kitpoint.api.routing import MEGABYTE
from kitpoint.extensions import db
from tests.sample_faces import build_photo
from tests.support.database import connect_to_database, terminate_sessions
from tests.support.employee_factories import create_employee
from tests.support.faces import CONSENT_TEXT, build_signature
from tests.support.movement_factories import build_issue, create_stock
from tests.support.processes import ValkeyServer, run_api_server, wait_until
from tests.support.socket_client import open_socket

DEVICE_COUNT = 200
CHANGE_EVENT = ["changed", {"resource": "organisation"}]


@pytest.fixture(scope="module")
def valkey(tmp_path_factory):
    server = ValkeyServer(tmp_path_factory.mktemp("valkey"))
    server.start()
    yield server
    server.stop()


@pytest.fixture(scope="module")
def servers(app, database_url, valkey, tmp_path_factory):
    directory = tmp_path_factory.mktemp("servers")
    environment = {
        "DATABASE_URL": database_url,
        "REDIS_URL": valkey.url,
        "SIGN_IN_LIMIT_PER_EMAIL": "2 per hour",
    }
    with (
        run_api_server(directory, **environment) as first,
        run_api_server(directory, MAX_SOCKETS_PER_WORKER="3", **environment) as second,
    ):
        yield first, second


@contextmanager
def simulate_valkey_outage(valkey):
    valkey.stop()
    try:
        yield
    finally:
        valkey.start()


@contextmanager
def simulate_database_outage():
    """Drop the connections to the test database, and refuse new ones."""
    name = db.engine.url.database
    db.session.close()
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_database("postgres") as connection:
        connection.execute(statement.format(sql.Identifier(name), False))
        terminate_sessions(connection, name)
        try:
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(name), True))


def create_email():
    return f"{uuid.uuid4().hex}@example.com"


def request_code(server, email):
    return server.send("POST", "/auth/code/request", json={"email": email}).status_code


def wait_for_change(socket, publishing_server, admin_client):
    """Publish until an event arrives, because an instance subscribes in the background."""

    def publish_and_receive():
        publishing_server.send("PATCH", "/organisation", admin_client, json={"name": "Acme"})
        return socket.receive_event(timeout=0.5) == CHANGE_EVENT

    wait_until(publish_and_receive)


def test_instances_share_rate_limits(servers):
    first, second = servers

    def is_limit_shared():
        email = create_email()
        return [request_code(server, email) for server in (first, second, first)] == [202, 202, 429]

    # After an outage, each instance counts in memory until it has reconnected.
    wait_until(is_limit_shared)


def test_change_on_one_instance_reaches_a_socket_on_the_other(servers, admin_client):
    first, second = servers

    with open_socket(first, admin_client.get_socket_credentials()) as socket:
        wait_for_change(socket, second, admin_client)


def test_http_is_served_while_200_devices_are_connected(servers, admin_client, device_client):
    server, _ = servers
    credentials = device_client.get_socket_credentials()

    with ExitStack() as stack:
        sockets = [
            stack.enter_context(open_socket(server, credentials)) for _ in range(DEVICE_COUNT)
        ]
        server.send("PATCH", "/organisation", admin_client, json={"name": "Acme"})

        assert [socket.receive_event() for socket in sockets] == [CHANGE_EVENT] * DEVICE_COUNT


def test_socket_past_the_limit_is_refused(servers, admin_client):
    _, server = servers
    credentials = admin_client.get_socket_credentials()

    with ExitStack() as stack:
        for _ in range(3):
            stack.enter_context(open_socket(server, credentials))

        with pytest.raises(simple_websocket.ConnectionError, match="503"):
            stack.enter_context(open_socket(server, credentials))


def test_instances_share_face_enrolments_and_withdrawals(servers, admin_client, device_client):
    employee_id = str(create_employee().id)
    probe = {"image": build_photo("astronaut", "probe")}
    enrolment = {
        "images": build_photo("astronaut", "enrolment"),
        "consentSignature": build_signature(),
    }
    path = f"/employees/{employee_id}/face"

    def list_matched_ids():
        response = servers[1].send("POST", "/faces/match", device_client, files=probe)
        return [candidate["employeeId"] for candidate in response.json()["candidates"]]

    initial_ids = list_matched_ids()
    servers[0].send("PUT", path, admin_client, files=enrolment, data={"consentText": CONSENT_TEXT})
    enrolled_ids = list_matched_ids()
    servers[0].send("DELETE", path, admin_client)

    assert (initial_ids, enrolled_ids, list_matched_ids()) == ([], [employee_id], [])


@pytest.mark.parametrize(("padding_bytes", "expected_status"), [(1000, 201), (MEGABYTE, 413)])
def test_chunked_json_body_is_limited_to_one_megabyte(
    servers, admin_client, padding_bytes, expected_status
):
    chunks = iter([b'{"name": "Dock", "code": "D"}', b" " * padding_bytes])

    response = servers[0].send("POST", "/points", admin_client, data=chunks)

    assert response.status_code == expected_status


def test_movement_is_recorded_while_valkey_is_down(servers, valkey, device_client):
    body = build_issue(device_client, create_stock(device_client.point))

    with simulate_valkey_outage(valkey):
        response = servers[0].send("POST", "/movements", device_client, json=body)

    assert response.status_code == 201


def test_code_requests_are_unavailable_and_still_limited_while_valkey_is_down(servers, valkey):
    email = create_email()

    with simulate_valkey_outage(valkey):
        statuses = [request_code(servers[0], email) for _ in range(3)]

    assert statuses == [503, 503, 429]


def test_code_requests_work_again_after_a_valkey_outage(servers, valkey):
    with simulate_valkey_outage(valkey):
        request_code(servers[0], create_email())

    assert request_code(servers[0], create_email()) == 202


def test_live_updates_resume_after_a_valkey_outage(servers, valkey, admin_client):
    first, second = servers

    with open_socket(first, admin_client.get_socket_credentials()) as socket:
        with simulate_valkey_outage(valkey):
            second.send("PATCH", "/organisation", admin_client, json={"name": "Acme"})

        wait_for_change(socket, second, admin_client)


@pytest.mark.parametrize("path", ["/health", "/me"])
def test_request_gets_503_only_while_the_database_is_down(servers, admin_client, path):
    with simulate_database_outage():
        outage_response = servers[0].send("GET", path, admin_client)

    assert (outage_response.status_code, outage_response.json()["code"]) == (
        503,
        "service_unavailable",
    )
    assert servers[0].send("GET", path, admin_client).status_code == 200


def test_log_holds_no_code_token_or_name(servers, admin_client):
    server, _ = servers
    employee = {"badgeNo": "00420", "name": "Marta Silva", "department": "Welding"}
    email = "marta@example.com"

    for _ in range(3):
        server.send("POST", "/employees", admin_client, json=employee)
        request_code(server, email)
    server.send("POST", "/auth/code/verify", json={"email": email, "code": "918273"})
    with simulate_database_outage():
        server.send("GET", "/employees?q=Marta", admin_client)

    log = server.log_path.read_text()
    assert "Database unavailable in employees" in log
    assert [
        text for text in ("Marta", email, "918273", admin_client.access_token) if text in log
    ] == []

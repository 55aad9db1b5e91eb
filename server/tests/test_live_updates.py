import pytest

from kitpoint.extensions import db
from kitpoint.services.live_updates import Change, publish_change
from kitpoint.transactions import commit_transaction, roll_back_transaction
from tests.support.client import create_client
from tests.support.factories import create_device, create_operator, create_point


@pytest.fixture
def connect_socket(app):
    sockets = []

    def connect(auth):
        db.session.commit()
        sockets.append(app.extensions["socketio"].test_client(app, auth=auth))
        return sockets[-1]

    yield connect
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


def list_heard_resources(app, socket, *changes):
    for change in changes:
        app.extensions["change_publisher"].emit(change)
    return [event["args"][0]["resource"] for event in socket.get_received()]


@pytest.mark.parametrize("auth", [None, [], {}, {"accessToken": 5}, {"accessToken": "a.b.c"}])
def test_socket_without_a_valid_access_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_device_receives_only_its_own_and_its_points_events(app, connect_socket, device_client):
    socket = connect_socket(device_client.get_socket_credentials())

    resources = list_heard_resources(
        app,
        socket,
        Change("catalog"),
        Change("stock", point_id=device_client.point.id),
        Change("movements", point_id=create_point().id),
        Change("device", device_id=create_device().id),
    )

    assert resources == ["catalog", "stock"]


def test_pending_device_receives_its_decision_event(app, connect_socket):
    client = create_client(create_operator(), create_device(status="pending"))
    socket = connect_socket(client.get_socket_credentials())

    resources = list_heard_resources(app, socket, Change("device", device_id=client.device.id))

    assert resources == ["device"]


def test_administrator_receives_the_events_of_every_point(app, connect_socket, admin_client):
    socket = connect_socket(admin_client.get_socket_credentials())

    assert list_heard_resources(app, socket, Change("stock", create_point().id)) == ["stock"]


def test_change_is_published_only_after_the_commit(published_changes):
    publish_change("catalog")
    assert published_changes == []

    commit_transaction()
    assert published_changes == [Change("catalog")]


def test_rolled_back_change_is_not_published(published_changes):
    publish_change("catalog")

    roll_back_transaction()
    commit_transaction()

    assert published_changes == []

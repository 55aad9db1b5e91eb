import pytest

from kitpoint.models.device import DeviceStatus
from kitpoint.services.devices import record_device_contact
from tests.support.client import create_client
from tests.support.factories import create_device, create_operator, create_point
from tests.support.time_travel import advance_clock


def post_binding(client, point, install_id="install"):
    body = {"installId": install_id, "pointId": str(point.id), "name": "Gate tablet"}
    return client.post("/devices/bind", json=body)


def post_decision(client, device, decision):
    return client.post(f"/devices/{device.id}/{decision}", json={"reason": "Unknown tablet"})


def post_unbind_request(client):
    return client.post(f"/devices/{client.device.id}/unbind-request")


def test_new_device_is_pending(operator_client):
    assert post_binding(operator_client, create_point()).json["status"] == "pending"


def test_token_from_binding_identifies_the_device(operator_client):
    reply = post_binding(operator_client, create_point()).json

    headers = {"X-Device-Token": reply["deviceToken"]}
    assert operator_client.get(f"/devices/{reply['id']}", headers=headers).status_code == 200


def test_known_install_id_without_a_token_creates_a_new_device(operator_client):
    device = create_device()

    reply = post_binding(operator_client, device.point, device.install_id).json

    assert reply["id"] != str(device.id)
    assert device.status == DeviceStatus.APPROVED


def test_unknown_token_is_replaced_by_a_new_one(operator_client):
    operator_client.environ_base["HTTP_X_DEVICE_TOKEN"] = "unknown"

    assert post_binding(operator_client, create_point()).json["deviceToken"] != "unknown"


def test_rebinding_keeps_the_device_id(device_client):
    assert post_binding(device_client, create_point()).json["id"] == str(device_client.device.id)


def test_rebinding_an_approved_device_needs_a_new_approval(device_client):
    post_binding(device_client, create_point())

    assert device_client.get("/catalog").json["code"] == "device_not_approved"


def test_inactive_point_takes_no_device(operator_client):
    response = post_binding(operator_client, create_point(active=False))

    assert (response.status_code, response.json["code"]) == (409, "point_inactive")


def test_operator_cannot_read_another_device(device_client):
    assert device_client.get(f"/devices/{create_device().id}").status_code == 404


@pytest.mark.parametrize("status", ["pending", "rejected", "revoked"])
def test_approval_gives_the_device_access(admin_client, status):
    client = create_client(create_operator(), create_device(status=status))

    post_decision(admin_client, client.device, "approve")

    assert client.get("/catalog").status_code == 200


def test_rejected_device_reads_the_reason(admin_client):
    client = create_client(create_operator(), create_device(status="pending"))

    post_decision(admin_client, client.device, "reject")

    assert client.get(f"/devices/{client.device.id}").json["rejectReason"] == "Unknown tablet"


def test_rejection_needs_a_reason(admin_client):
    device = create_device(status="pending")

    response = admin_client.post(f"/devices/{device.id}/reject", json={"reason": " "})

    assert response.json["details"]["fields"] == {"reason": "required"}


def test_approved_device_cannot_be_rejected(admin_client):
    response = post_decision(admin_client, create_device(), "reject")

    assert (response.status_code, response.json["code"]) == (409, "device_status_changed")


def test_repeated_decision_changes_nothing(admin_client):
    device = create_device(status="pending")

    first, second = (post_decision(admin_client, device, "approve") for _ in range(2))

    assert second.json == first.json


def test_revoked_device_loses_access(admin_client, device_client):
    post_decision(admin_client, device_client.device, "revoke")

    response = device_client.get("/catalog")

    assert (response.status_code, response.json["code"]) == (403, "revoked")


def test_device_stays_approved_while_its_unbind_request_waits(device_client):
    reply = post_unbind_request(device_client).json

    assert reply["status"] == "approved"
    assert reply["unbindRequestedAt"] is not None


def test_revoking_settles_the_unbind_request(admin_client, device_client):
    post_unbind_request(device_client)

    reply = post_decision(admin_client, device_client.device, "revoke").json

    assert (reply["status"], reply["unbindRequestedAt"]) == ("revoked", None)


@pytest.mark.parametrize("client_name", ["admin_client", "device_client"])
def test_unbind_request_can_be_cancelled(request, device_client, client_name):
    post_unbind_request(device_client)

    client = request.getfixturevalue(client_name)
    reply = client.delete(f"/devices/{device_client.device.id}/unbind-request").json

    assert (reply["status"], reply["unbindRequestedAt"]) == ("approved", None)


@pytest.mark.parametrize("method", ["POST", "DELETE"])
def test_device_cannot_change_the_unbind_request_of_another(device_client, method):
    path = f"/devices/{create_device().id}/unbind-request"

    assert device_client.open(path, method=method).status_code == 404


def test_devices_that_await_a_decision_are_listed_first(admin_client):
    create_device(name="A", status="revoked")
    create_device(name="B")
    create_device(name="C", status="pending")
    post_unbind_request(create_client(create_operator(), create_device(name="D")))

    first_page = admin_client.get("/devices?limit=2").json
    second_page = admin_client.get("/devices", query_string={"cursor": first_page["nextCursor"]})

    items = first_page["items"] + second_page.json["items"]
    assert [item["name"] for item in items] == ["C", "D", "B", "A"]


def test_devices_are_searched_by_point_name(admin_client):
    create_device(name="Found", point=create_point(name="North Gate"))
    create_device()

    assert [item["name"] for item in admin_client.get("/devices?q=north").json["items"]] == [
        "Found"
    ]


@pytest.mark.parametrize(("seconds", "is_updated"), [(30, False), (61, True)])
def test_last_seen_time_is_written_at_most_once_a_minute(seconds, is_updated):
    device = create_device()
    record_device_contact(device)
    first_seen_at = device.last_seen_at

    with advance_clock(seconds=seconds):
        record_device_contact(device)

    assert (device.last_seen_at > first_seen_at) is is_updated


def test_device_names_the_operator_who_requested_it(device_client):
    response = device_client.get(f"/devices/{device_client.device.id}")

    assert response.json["requestedBy"] == str(device_client.operator.id)

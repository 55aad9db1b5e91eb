from functools import partial

from tests.support.client import run_concurrently
from tests.support.employee_factories import create_employee


def post_request(client, employee):
    return client.post("/deletion-requests", json={"employeeId": str(employee.id)})


def list_requests(admin_client, **query):
    return admin_client.get("/deletion-requests", query_string=query).json["items"]


def test_operator_records_a_request_that_erases_nothing(admin_client, device_client):
    post_request(device_client, create_employee(name="Ana Costa"))

    [request] = list_requests(admin_client, status="open")

    assert request["employee"]["name"] == "Ana Costa"
    assert request["recordedByName"] == device_client.operator.name


def test_second_request_for_an_employee_returns_the_open_one(device_client):
    employee = create_employee()

    first, second = post_request(device_client, employee), post_request(device_client, employee)

    assert first.json["id"] == second.json["id"]


def test_employee_shows_their_open_request(admin_client):
    employee = create_employee()

    request = post_request(admin_client, employee).json

    detail = admin_client.get(f"/employees/{employee.id}").json
    assert detail["deletionRequestedAt"] == request["requestedAt"]


def test_erasure_marks_the_request_as_done(admin_client):
    employee = create_employee()
    request_id = post_request(admin_client, employee).json["id"]

    admin_client.delete(f"/employees/{employee.id}")

    assert [(item["id"], item["status"]) for item in list_requests(admin_client)] == [
        (request_id, "done")
    ]


def test_open_requests_are_listed_oldest_first(admin_client):
    for name in ["Wei", "Ana"]:
        post_request(admin_client, create_employee(name=name))

    requests = list_requests(admin_client, status="open")

    assert [request["employee"]["name"] for request in requests] == ["Wei", "Ana"]


def test_requests_are_searched_by_employee(admin_client):
    for name in ["Wei", "Ana"]:
        post_request(admin_client, create_employee(name=name))

    assert [request["employee"]["name"] for request in list_requests(admin_client, q="ana")] == [
        "Ana"
    ]


def test_open_request_can_be_cancelled(admin_client):
    request_id = post_request(admin_client, create_employee()).json["id"]

    admin_client.delete(f"/deletion-requests/{request_id}")

    assert list_requests(admin_client) == []


def test_fulfilled_request_cannot_be_cancelled(admin_client):
    admin_client.delete(f"/employees/{create_employee().id}")
    [request] = list_requests(admin_client)

    assert admin_client.delete(f"/deletion-requests/{request['id']}").status_code == 409


def test_erasure_succeeds_during_a_concurrent_cancellation(admin_client):
    employees = [create_employee() for _ in range(10)]
    paths = []
    for employee in employees:
        request_id = post_request(admin_client, employee).json["id"]
        paths += [f"/employees/{employee.id}", f"/deletion-requests/{request_id}"]

    responses = run_concurrently([partial(admin_client.delete, path) for path in paths])

    assert {response.status_code for response in responses[::2]} == {204}

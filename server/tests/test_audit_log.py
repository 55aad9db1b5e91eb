import pytest

from tests.support.client import create_client
from tests.support.factories import create_admin, create_device, create_item, create_point
from tests.support.movement_factories import create_stock, post_stock_entry


def list_entries(client, **query):
    return client.get("/audit-entries", query_string=query).json["items"]


def test_entry_names_the_actor_and_the_subject(admin_client):
    device = create_device(name="Gate tablet", status="pending")

    admin_client.post(f"/devices/{device.id}/approve")

    [entry] = list_entries(admin_client)
    assert (entry["action"], entry["actorName"], entry["subjectName"]) == (
        "device.approved",
        admin_client.operator.name,
        "Gate tablet",
    )


def test_update_logs_the_changed_fields_without_values(admin_client):
    point = create_point()

    admin_client.patch(f"/points/{point.id}", json={"name": "Dock", "code": point.code})

    assert list_entries(admin_client)[0]["details"] == {"fields": ["name"]}


def test_update_that_changes_nothing_is_not_logged(admin_client):
    point = create_point()

    admin_client.patch(f"/points/{point.id}", json={"name": point.name})

    assert list_entries(admin_client) == []


def test_refused_action_is_not_logged(admin_client):
    admin_client.patch(f"/operators/{admin_client.operator.id}", json={"active": False})

    assert list_entries(admin_client) == []


def test_erased_employee_has_no_name_in_the_log(admin_client):
    body = {"badgeNo": "00420", "name": "Marta Silva", "department": "Welding"}
    employee_id = admin_client.post("/employees", json=body).json["id"]

    admin_client.delete(f"/employees/{employee_id}")

    assert {entry["subjectName"] for entry in list_entries(admin_client)} == {None}


def test_newest_entry_comes_first(admin_client):
    for name in ("First", "Second"):
        admin_client.post("/points", json={"name": name, "code": name})

    assert [entry["subjectName"] for entry in list_entries(admin_client)] == ["Second", "First"]


@pytest.mark.parametrize("query", [{"q": "ines"}, {"q": "dock"}, {"subjectType": "point"}])
def test_log_is_filtered_by_actor_subject_or_type(admin_client, query):
    create_client(create_admin(name="Inês")).post("/points", json={"name": "Dock", "code": "D"})
    admin_client.patch("/organisation", json={"name": "Acme"})

    assert [entry["action"] for entry in list_entries(admin_client, **query)] == ["point.created"]


def test_deactivation_has_its_own_action(admin_client):
    admin_client.patch(f"/points/{create_point().id}", json={"active": False})

    assert [entry["action"] for entry in list_entries(admin_client)] == ["point.deactivated"]


def test_stock_entry_names_its_item(admin_client):
    stock = create_stock(create_point(), create_item(name="Helmet"))

    post_stock_entry(admin_client, stock, "count", 3)

    assert list_entries(admin_client)[0]["itemName"] == "Helmet"

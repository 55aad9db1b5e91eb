import uuid

import pytest

from tests.support.client import create_client, run_concurrently
from tests.support.employee_factories import create_employee
from tests.support.factories import create_admin, create_item
from tests.support.report_factories import create_requirement


def build_body(*items, department="Welding", qty=1):
    return {
        "department": department,
        "items": [{"itemId": str(item.id), "qty": qty} for item in items],
    }


def get_required_qtys(client, department="Welding"):
    items = client.get("/requirements", query_string={"department": department}).json["items"]
    return {item["itemName"]: item["qty"] for item in items}


def test_saving_replaces_the_departments_whole_list(admin_client):
    helmet, gloves, boots = (create_item(name=name) for name in ["Helmet", "Gloves", "Boots"])
    create_requirement(helmet)
    create_requirement(gloves)

    admin_client.put("/requirements", json=build_body(gloves, boots, qty=2))

    assert get_required_qtys(admin_client) == {"Boots": 2, "Gloves": 2}


def test_saving_leaves_other_departments_unchanged(admin_client):
    create_requirement(create_item(name="Vest"), "Logistics")

    admin_client.put("/requirements", json=build_body(department="Welding"))

    assert get_required_qtys(admin_client, "Logistics") == {"Vest": 1}


def test_departments_compare_without_case(admin_client):
    body = build_body(create_item(name="Helmet"), department="MANUTENÇÃO")

    admin_client.put("/requirements", json=body)

    assert get_required_qtys(admin_client, "manutenção") == {"Helmet": 1}


def test_a_department_can_be_set_up_before_it_has_employees(admin_client):
    response = admin_client.post("/requirements", json=build_body(create_item()))

    assert response.status_code == 201
    assert admin_client.get("/departments").json["items"] == [
        {"name": "Welding", "employeeCount": 0, "requiredItemCount": 1}
    ]


def test_adding_a_department_never_overwrites_its_requirements(admin_client):
    create_requirement(create_item(name="Helmet"), "Welding")

    body = build_body(create_item(), department="welding")
    response = admin_client.post("/requirements", json=body)

    assert response.json["details"]["fields"] == {"department": "already_exists"}
    assert get_required_qtys(admin_client) == {"Helmet": 1}


@pytest.mark.parametrize("qty", [0, 11])
def test_required_quantity_is_1_to_10(admin_client, qty):
    response = admin_client.put("/requirements", json=build_body(create_item(), qty=qty))

    assert list(response.json["details"]["fields"]) == ["items.0.qty"]


def test_an_item_cannot_be_listed_twice(admin_client):
    item = create_item()

    response = admin_client.put("/requirements", json=build_body(item, item))

    assert response.json["details"]["fields"] == {"items": "invalid"}


def test_an_unknown_item_is_refused_and_the_list_is_kept(admin_client):
    create_requirement(create_item(name="Helmet"))
    body = {"department": "Welding", "items": [{"itemId": str(uuid.uuid4()), "qty": 1}]}

    response = admin_client.put("/requirements", json=body)

    assert response.status_code == 422
    assert get_required_qtys(admin_client) == {"Helmet": 1}


def test_concurrent_saves_leave_one_whole_list(admin_client):
    saves = [(create_client(create_admin()), build_body(create_item())) for _ in range(4)]

    run_concurrently(
        [lambda c=c, body=body: c.put("/requirements", json=body) for c, body in saves]
    )

    assert len(get_required_qtys(admin_client)) == 1


def test_saving_notifies_devices(admin_client, published_changes):
    admin_client.put("/requirements", json=build_body(create_item()))

    assert [change.resource for change in published_changes] == ["requirements"]


def test_a_department_is_listed_once_under_its_most_used_spelling(admin_client):
    for department in ["WELDING", "Welding", "Welding"]:
        create_employee(department=department)
    create_requirement(create_item(), "welding")

    assert admin_client.get("/departments").json["items"] == [
        {"name": "Welding", "employeeCount": 3, "requiredItemCount": 1}
    ]


def test_department_search_ignores_accents(admin_client):
    create_employee(department="Manutenção")
    create_employee(department="Welding")

    departments = admin_client.get("/departments?q=manutencao").json["items"]

    assert [department["name"] for department in departments] == ["Manutenção"]


def test_departments_are_paged_by_name(admin_client):
    for department in ["Welding", "Électricité", "Foundry"]:
        create_employee(department=department)

    first_page = admin_client.get("/departments?limit=2").json
    second_page = admin_client.get(
        "/departments", query_string={"cursor": first_page["nextCursor"]}
    )

    names = [row["name"] for row in first_page["items"] + second_page.json["items"]]
    assert names == ["Électricité", "Foundry", "Welding"]

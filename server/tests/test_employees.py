import pytest

from tests.support.employee_factories import create_employee
from tests.support.faces import create_employee_with_template


def list_names(client, **query):
    return [item["name"] for item in client.get("/employees", query_string=query).json["items"]]


def test_created_employee_can_be_read(admin_client):
    fields = {"badgeNo": "00420", "name": "João Araújo", "department": "Paint"}

    created = admin_client.post("/employees", json=fields)

    assert created.status_code == 201
    employee = admin_client.get(f"/employees/{created.json['id']}").json
    assert employee.items() >= (fields | {"active": True, "hasFace": False}).items()


def test_badge_number_in_use_is_a_field_error(admin_client):
    create_employee(badge_no="7")

    response = admin_client.post("/employees", json={"badgeNo": "7", "name": "Wei Chen"})

    assert response.status_code == 409
    assert response.json["details"]["fields"] == {"badgeNo": "already_exists"}


def test_leading_zeros_make_a_different_badge_number(admin_client):
    create_employee(badge_no="00420")

    response = admin_client.post("/employees", json={"badgeNo": "420", "name": "Wei Chen"})

    assert response.status_code == 201


def test_name_has_at_most_200_characters(admin_client):
    response = admin_client.post("/employees", json={"badgeNo": "7", "name": "x" * 201})

    assert response.json["details"]["fields"] == {"name": "too_long"}


def test_update_keeps_the_fields_that_it_omits(admin_client):
    employee = create_employee(name="Ana Costa", department="Paint")

    admin_client.patch(f"/employees/{employee.id}", json={"department": "Final  ASSEMBLY"})

    assert (employee.name, employee.department_key) == ("Ana Costa", "final assembly")


def test_deactivated_employee_can_be_reactivated(admin_client):
    employee = create_employee()
    admin_client.patch(f"/employees/{employee.id}", json={"active": False})

    response = admin_client.patch(f"/employees/{employee.id}", json={"active": True})

    assert (response.json["active"], response.json["deactivatedAt"]) == (True, None)


@pytest.mark.parametrize("term", ["JOAO", "araujo joão", "0042", "manuten"])
def test_search_finds_name_badge_and_department_without_case_or_accents(admin_client, term):
    create_employee(name="João Araújo", badge_no="00420", department="Manutenção")
    create_employee(name="Wei Chen", badge_no="8")

    assert list_names(admin_client, q=term) == ["João Araújo"]


def test_pages_follow_name_order(admin_client):
    for name in ["Zoë", "Émile", "ana"]:
        create_employee(name=name)

    first_page = admin_client.get("/employees?limit=2").json

    assert [item["name"] for item in first_page["items"]] == ["ana", "Émile"]
    assert list_names(admin_client, cursor=first_page["nextCursor"]) == ["Zoë"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"active": False}, ["Inactive"]),
        ({"hasFace": True}, ["Enrolled"]),
        ({"hasFace": False}, ["Inactive", "Painter"]),
        ({"department": "PAINT"}, ["Painter"]),
    ],
)
def test_list_applies_its_filters(admin_client, query, expected_names):
    create_employee(name="Inactive", active=False)
    create_employee(name="Painter", department="Paint")
    create_employee_with_template(name="Enrolled")

    assert list_names(admin_client, **query) == expected_names

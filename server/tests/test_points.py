import pytest

from kitpoint.clock import get_current_time
from tests.support.factories import create_point


def list_names(client, **query):
    return [item["name"] for item in client.get("/points", query_string=query).json["items"]]


def test_created_point_is_listed(admin_client):
    response = admin_client.post("/points", json={"name": "North Gate", "code": "NG"})

    assert response.status_code == 201
    assert list_names(admin_client) == ["North Gate"]


def test_point_code_is_unique(admin_client):
    create_point(code="NG")

    response = admin_client.patch(f"/points/{create_point().id}", json={"code": "NG"})

    assert response.json["details"]["fields"] == {"code": "already_exists"}


def test_operator_sees_only_active_points(operator_client):
    create_point(name="Open")
    create_point(name="Closed", active=False)

    assert list_names(operator_client) == ["Open"]


def test_administrator_can_list_inactive_points(admin_client):
    create_point(name="Open")
    create_point(name="Closed", active=False)

    assert list_names(admin_client, active="false") == ["Closed"]


def test_code_filter_is_exact(operator_client):
    create_point(name="First", code="N1")
    create_point(name="Tenth", code="N10")

    assert list_names(operator_client, code="N1") == ["First"]


@pytest.mark.parametrize(("given", "missing"), [("lat", "lng"), ("lng", "lat")])
def test_coordinates_come_in_pairs(admin_client, given, missing):
    response = admin_client.patch(f"/points/{create_point().id}", json={given: 10})

    assert response.json["details"]["fields"] == {missing: "required"}


def test_activity_is_judged_at_the_given_time(admin_client):
    point = create_point()
    instants = [get_current_time()]

    for active in (False, True, False):
        admin_client.patch(f"/points/{point.id}", json={"active": active})
        instants.append(get_current_time())

    assert [point.was_active_at(instant) for instant in instants] == [True, False, True, False]

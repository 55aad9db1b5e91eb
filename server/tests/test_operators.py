from functools import partial

import pytest

from kitpoint.services.operators import find_operator_by_email
from tests.support.client import create_client, run_concurrently
from tests.support.factories import create_admin, create_operator
from tests.support.sign_in import request_code, verify_code


def patch_operator(client, operator, **fields):
    return client.patch(f"/operators/{operator.id}", json=fields)


def run_create_admin(app, *arguments):
    return app.test_cli_runner().invoke(args=["create-admin", *arguments])


def test_added_operator_can_sign_in(admin_client, client):
    body = {"email": "dana@example.com", "name": "Dana", "role": "operator"}
    admin_client.post("/operators", json=body)

    response = verify_code(client, body["email"], request_code(client, body["email"]))

    assert response.json["operator"].items() >= body.items()


def test_email_of_an_internal_mail_server_is_accepted(admin_client):
    response = admin_client.post("/operators", json={"email": "dana@plant.local", "name": "Dana"})

    assert response.status_code == 201


def test_email_is_unique_without_case(admin_client):
    create_operator(email="dana@example.com")

    response = admin_client.post("/operators", json={"email": "Dana@example.com", "name": "Dana"})

    assert response.status_code == 409
    assert response.json["details"]["fields"] == {"email": "already_exists"}


def test_disabling_takes_effect_on_the_next_request(admin_client, operator_client):
    patch_operator(admin_client, operator_client.operator, active=False)

    assert operator_client.get("/me").status_code == 401


def test_enabling_an_account_does_not_revive_its_tokens(admin_client, operator_client):
    patch_operator(admin_client, operator_client.operator, active=False)
    patch_operator(admin_client, operator_client.operator, active=True)

    assert operator_client.get("/me").status_code == 401


def test_demotion_takes_effect_on_the_next_request(admin_client):
    demoted_client = create_client(create_admin())

    patch_operator(admin_client, demoted_client.operator, role="operator")

    assert demoted_client.get("/operators").status_code == 403


def test_code_sent_to_a_previous_email_is_void(admin_client, client):
    operator = create_operator()
    code = request_code(client, operator.email)

    patch_operator(admin_client, operator, email="new@example.com")

    assert verify_code(client, "new@example.com", code).status_code == 401


@pytest.mark.parametrize("change", [{"active": False}, {"role": "operator"}])
def test_last_active_administrator_stays_one(admin_client, change):
    create_admin(active=False)

    response = patch_operator(admin_client, admin_client.operator, **change)

    assert response.json["code"] == "last_admin"
    assert admin_client.get("/operators").status_code == 200


def test_two_administrators_cannot_both_step_down_at_once():
    clients = [create_client(create_admin()) for _ in range(2)]

    responses = run_concurrently(
        [
            partial(client.patch, f"/operators/{client.operator.id}", json={"role": "operator"})
            for client in clients
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_operators_are_searched_by_email(admin_client):
    operator = create_operator(email="dana@example.com")

    items = admin_client.get("/operators?q=dana@").json["items"]

    assert [item["id"] for item in items] == [str(operator.id)]


def test_operator_sets_their_own_preferences(operator_client):
    preferences = {"language": "es", "dailyEmailEnabled": False}

    operator_client.patch("/me", json=preferences)

    assert operator_client.get("/me").json.items() >= preferences.items()


def test_operator_cannot_set_their_own_role(operator_client):
    assert operator_client.patch("/me", json={"role": "admin"}).json["role"] == "operator"


def test_create_admin_command_creates_an_administrator(app):
    run_create_admin(app, "Ada@Example.com", "Ada Admin")

    assert find_operator_by_email("ada@example.com").is_admin


def test_create_admin_command_refuses_an_existing_email(app):
    result = run_create_admin(app, create_operator().email, "Ada Admin")

    assert result.exit_code == 1
    assert "already exists" in result.output


def test_create_admin_command_names_an_invalid_argument(app):
    result = run_create_admin(app, "Ada Admin", "ada@example.com")

    assert result.exit_code == 2
    assert "email: Value is not an email address" in result.output

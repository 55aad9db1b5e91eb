from functools import partial

import pytest
from sqlalchemy import select

from kitpoint.extensions import db
from kitpoint.models.authentication import SignInCode
from tests.support.client import run_concurrently
from tests.support.factories import configure_organisation, create_operator
from tests.support.sign_in import build_bearer_header, request_code, verify_code
from tests.support.time_travel import advance_clock

EMAIL = "dana@example.com"
WRONG_CODE = "abcdef"


@pytest.fixture(autouse=True)
def operator(app_context):
    return create_operator(email=EMAIL)


def post_code_request(client, email=EMAIL, **options):
    return client.post("/auth/code/request", json={"email": email}, **options)


def test_emailed_code_gives_a_working_access_token(client):
    reply = verify_code(client, EMAIL, request_code(client, EMAIL)).json

    profile = client.get("/me", headers=build_bearer_header(reply["accessToken"]))

    assert profile.json["email"] == EMAIL


def test_email_is_compared_without_case(client):
    code = request_code(client, " Dana@Example.com ")

    assert verify_code(client, "DANA@EXAMPLE.COM", code).status_code == 200


def test_unknown_email_gets_the_same_reply_as_a_known_one(client):
    known, unknown = post_code_request(client), post_code_request(client, "nobody@example.com")

    assert (unknown.status_code, unknown.data) == (known.status_code, known.data) == (202, b"")


def test_unknown_email_gets_no_mail(client, sent_mail):
    post_code_request(client, "nobody@example.com")

    assert sent_mail == []


def test_wrong_code_is_refused(client):
    request_code(client, EMAIL)

    response = verify_code(client, EMAIL, WRONG_CODE)

    assert (response.status_code, response.json["code"]) == (401, "wrong_code")


def test_code_of_another_operator_is_refused(client):
    other_email = create_operator().email

    assert verify_code(client, other_email, request_code(client, EMAIL)).status_code == 401


def test_code_works_once_even_when_sent_concurrently(client):
    code = request_code(client, EMAIL)

    responses = run_concurrently([partial(verify_code, client, EMAIL, code)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9.9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(client, minutes, expected_status):
    code = request_code(client, EMAIL)

    with advance_clock(minutes=minutes):
        assert verify_code(client, EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_is_void_after_five_wrong_attempts(client, attempt_count, expected_status):
    code = request_code(client, EMAIL)
    run_concurrently([partial(verify_code, client, EMAIL, WRONG_CODE)] * attempt_count)

    assert verify_code(client, EMAIL, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    previous_code = request_code(client, EMAIL)
    request_code(client, EMAIL)

    assert verify_code(client, EMAIL, previous_code).status_code == 401


def test_code_is_stored_as_a_hash(client):
    code = request_code(client, EMAIL)

    assert code not in db.session.scalar(select(SignInCode.code_hash))


def test_disabled_account_is_reported_after_a_correct_code(client, operator):
    operator.active = False

    response = verify_code(client, EMAIL, request_code(client, EMAIL))

    assert (response.status_code, response.json["code"]) == (403, "account_disabled")


def test_disabled_account_is_not_revealed_by_a_wrong_code(client, operator):
    operator.active = False
    request_code(client, EMAIL)

    assert verify_code(client, EMAIL, WRONG_CODE).json["code"] == "wrong_code"


def test_mail_is_in_the_organisation_language_by_default(client, sent_mail):
    configure_organisation(language="pt-BR")

    post_code_request(client)

    assert "é o seu código" in sent_mail[0].subject


def test_operator_language_takes_precedence_in_mail(client, operator, sent_mail):
    configure_organisation(language="pt-BR")
    operator.language = "es"

    post_code_request(client)

    assert "es tu código" in sent_mail[0].subject


def test_email_with_a_line_break_is_refused(client):
    response = post_code_request(client, f"{EMAIL}\nBcc: other@example.com")

    assert response.json["details"]["fields"] == {"email": "invalid_email"}


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_code_requests_are_limited_per_email(client, email):
    statuses = [post_code_request(client, email).status_code for _ in range(11)]

    assert statuses == [202] * 10 + [429]


def test_limit_of_one_email_does_not_affect_another(client):
    for _ in range(11):
        post_code_request(client)

    assert post_code_request(client, "other@example.com").status_code == 202


def test_code_requests_are_limited_per_address(app, client, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "sign_in_limit_per_address", "2 per hour")

    responses = [post_code_request(client, f"user{index}@example.com") for index in range(3)]

    assert responses[-1].json["code"] == "too_many_requests"


def test_whole_site_can_request_codes_from_one_address(client):
    responses = [post_code_request(client, f"user{index}@example.com") for index in range(100)]

    assert {response.status_code for response in responses} == {202}

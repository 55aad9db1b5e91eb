import jwt
import pytest
from sqlalchemy import func, select

from kitpoint.extensions import db
from kitpoint.models.authentication import OperatorSession, PasskeyChallenge, SignInCode
from kitpoint.tasks.auth import purge_expired_credentials
from tests.support.client import create_client
from tests.support.sign_in import build_bearer_header, request_code
from tests.support.time_travel import advance_clock


def post_refresh(client):
    return client.post("/auth/refresh", headers=build_bearer_header(client.refresh_token))


def post_sign_out(client):
    return client.post("/auth/signout", headers=build_bearer_header(client.refresh_token))


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def test_access_token_expires_after_fifteen_minutes(operator_client):
    with advance_clock(minutes=16):
        response = operator_client.get("/me")

    assert (response.status_code, response.json["code"]) == (401, "token_expired")


def test_refresh_token_gives_a_new_access_token_months_later(operator_client):
    with advance_clock(days=100):
        access_token = post_refresh(operator_client).json["accessToken"]
        response = operator_client.get("/me", headers=build_bearer_header(access_token))

    assert response.status_code == 200


def test_refresh_can_be_repeated_after_a_lost_reply(operator_client):
    post_refresh(operator_client)

    assert post_refresh(operator_client).status_code == 200


def test_access_token_cannot_refresh(operator_client):
    assert operator_client.post("/auth/refresh").status_code == 401


def test_refresh_token_is_not_an_access_token(operator_client):
    headers = build_bearer_header(operator_client.refresh_token)

    assert operator_client.get("/me", headers=headers).status_code == 401


def test_token_signed_with_another_key_is_refused(operator_client):
    claims = jwt.decode(operator_client.access_token, options={"verify_signature": False})
    token = jwt.encode(claims, "another-secret-of-more-than-32-characters")

    assert operator_client.get("/me", headers=build_bearer_header(token)).status_code == 401


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_header_is_refused(client, header):
    assert client.get("/me", headers={"Authorization": header}).status_code == 401


def test_sign_out_invalidates_both_tokens(operator_client):
    post_sign_out(operator_client)

    assert operator_client.get("/me").status_code == 401
    assert post_refresh(operator_client).status_code == 401


def test_sign_out_keeps_the_other_sessions_of_the_operator(operator_client):
    other_client = create_client(operator_client.operator)

    post_sign_out(operator_client)

    assert other_client.get("/me").status_code == 200


def test_purge_removes_expired_credentials(operator_client):
    request_code(operator_client, operator_client.operator.email)
    operator_client.post("/auth/passkey/options")

    with advance_clock(days=181):
        purge_expired_credentials.delay()

    assert list(map(count_rows, [SignInCode, PasskeyChallenge, OperatorSession])) == [0, 0, 0]


def test_purge_keeps_valid_credentials(operator_client):
    request_code(operator_client, operator_client.operator.email)
    operator_client.post("/auth/passkey/options")

    purge_expired_credentials.delay()

    assert list(map(count_rows, [SignInCode, PasskeyChallenge, OperatorSession])) == [1, 1, 1]


def test_purge_keeps_an_old_session_that_is_still_refreshed(operator_client):
    with advance_clock(days=170):
        post_refresh(operator_client)

    with advance_clock(days=181):
        purge_expired_credentials.delay()

    assert count_rows(OperatorSession) == 1


def test_every_scheduled_task_exists(app):
    celery = app.extensions["celery"]

    scheduled_names = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert purge_expired_credentials.name in scheduled_names
    assert scheduled_names <= set(celery.tasks)

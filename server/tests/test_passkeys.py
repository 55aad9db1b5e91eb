import pytest

from tests.support.authenticator import FLAG, SoftwareAuthenticator
from tests.support.time_travel import advance_clock

FINGERPRINT = ":".join(["FF"] * 32)
ANDROID_ORIGIN = "android:apk-key-hash:" + "_" * 42 + "8"


def create_credential(client, authenticator):
    return authenticator.create_credential(client.post("/passkeys/options").json["publicKey"])


def post_passkey(client, credential):
    return client.post("/passkeys", json={"name": "Phone", "credential": credential})


def create_assertion(client, authenticator):
    return authenticator.create_assertion(client.post("/auth/passkey/options").json["publicKey"])


def post_assertion(client, assertion):
    return client.post("/auth/passkey/verify", json={"credential": assertion})


def sign_in(client, authenticator):
    return post_assertion(client, create_assertion(client, authenticator))


@pytest.fixture
def authenticator(operator_client):
    """An authenticator that holds a passkey of `operator_client`."""
    authenticator = SoftwareAuthenticator()
    post_passkey(operator_client, create_credential(operator_client, authenticator))
    return authenticator


@pytest.fixture
def settings(app):
    return app.extensions["settings"]


def test_passkey_signs_its_operator_in(client, operator_client, authenticator):
    reply = sign_in(client, authenticator).json

    assert reply["operator"]["id"] == str(operator_client.operator.id)


def test_replayed_assertion_is_rejected(client, authenticator):
    assertion = create_assertion(client, authenticator)
    post_assertion(client, assertion)

    response = post_assertion(client, assertion)

    assert (response.status_code, response.json["code"]) == (401, "passkey_rejected")


def test_expired_challenge_is_rejected(client, authenticator):
    assertion = create_assertion(client, authenticator)

    with advance_clock(minutes=5):
        assert post_assertion(client, assertion).status_code == 401


@pytest.mark.parametrize("origin", ["https://other.example.com", ANDROID_ORIGIN])
def test_foreign_origin_is_rejected(client, authenticator, origin):
    authenticator.origin = origin

    assert sign_in(client, authenticator).status_code == 401


def test_android_app_with_a_listed_certificate_is_accepted(
    client, authenticator, settings, monkeypatch
):
    monkeypatch.setattr(settings, "android_certificate_fingerprints", [FINGERPRINT])
    authenticator.origin = ANDROID_ORIGIN

    assert sign_in(client, authenticator).status_code == 200


def test_signature_of_another_key_is_rejected(client, authenticator):
    authenticator.private_key = SoftwareAuthenticator().private_key

    assert sign_in(client, authenticator).status_code == 401


def test_user_verification_is_required(client, authenticator):
    authenticator.flags = FLAG.UP

    assert sign_in(client, authenticator).status_code == 401


@pytest.mark.parametrize(
    ("first_count", "second_count", "expected_status"), [(0, 0, 200), (5, 6, 200), (5, 5, 401)]
)
def test_signature_counter_must_rise_once_in_use(
    client, authenticator, first_count, second_count, expected_status
):
    authenticator.sign_count = first_count
    sign_in(client, authenticator)
    authenticator.sign_count = second_count

    assert sign_in(client, authenticator).status_code == expected_status


def test_disabled_account_cannot_use_its_passkey(client, operator_client, authenticator):
    operator_client.operator.active = False

    assert sign_in(client, authenticator).json["code"] == "account_disabled"


def test_removed_passkey_no_longer_signs_in(client, operator_client, authenticator):
    [passkey] = operator_client.get("/passkeys").json["items"]

    operator_client.delete(f"/passkeys/{passkey['id']}")

    assert sign_in(client, authenticator).status_code == 401


@pytest.mark.usefixtures("authenticator")
def test_passkey_is_private_to_its_operator(admin_client, operator_client):
    [passkey] = operator_client.get("/passkeys").json["items"]

    assert admin_client.get("/passkeys").json["items"] == []
    assert admin_client.delete(f"/passkeys/{passkey['id']}").status_code == 404


def test_registration_challenge_belongs_to_one_operator(admin_client, operator_client):
    credential = create_credential(admin_client, SoftwareAuthenticator())

    assert post_passkey(operator_client, credential).json["code"] == "passkey_rejected"


@pytest.mark.parametrize("value", [None, 5, "", "AAAA", "oA", [], {}])
@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
def test_malformed_credential_is_rejected(operator_client, field, value):
    credential = create_credential(operator_client, SoftwareAuthenticator())
    credential["response"][field] = value

    assert post_passkey(operator_client, credential).status_code == 422


def test_passkeys_are_unavailable_without_a_domain(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "passkey_domain", None)

    assert client.post("/auth/passkey/options").json["code"] == "passkeys_unavailable"


def test_apple_association_lists_the_app_ids(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_app_ids", ["TEAM.com.kitpoint.terminal"])

    reply = client.get("/.well-known/apple-app-site-association").json

    assert reply == {"webcredentials": {"apps": ["TEAM.com.kitpoint.terminal"]}}


def test_asset_links_list_the_signing_certificates(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_certificate_fingerprints", [FINGERPRINT])

    [statement] = client.get("/.well-known/assetlinks.json").json

    assert statement["target"]["sha256_cert_fingerprints"] == [FINGERPRINT]

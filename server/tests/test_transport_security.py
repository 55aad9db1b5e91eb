from ipaddress import ip_network

import pytest

PROXY_ADDRESS = "10.0.0.1"
OTHER_ADDRESS = "192.0.2.1"
PUBLIC_PATH = "/.well-known/assetlinks.json"


@pytest.fixture(autouse=True)
def settings(app, monkeypatch):
    settings = app.extensions["settings"]
    monkeypatch.setattr(settings, "require_tls", True)
    monkeypatch.setattr(settings, "trusted_proxies", [ip_network(PROXY_ADDRESS)])
    return settings


@pytest.mark.parametrize("path", [PUBLIC_PATH, "/socket.io/"])
def test_plain_http_is_refused(client, path):
    response = client.get(path)

    assert (response.status_code, response.json["code"]) == (403, "https_required")


def test_health_check_answers_over_plain_http(client):
    assert client.get("/health").status_code == 200


def test_https_reply_enables_strict_transport_security(client):
    assert "Strict-Transport-Security" in client.get(f"https://localhost{PUBLIC_PATH}").headers


@pytest.mark.parametrize(
    ("address", "expected_status"), [(PROXY_ADDRESS, 200), (OTHER_ADDRESS, 403)]
)
def test_forwarded_scheme_counts_only_from_a_trusted_proxy(client, address, expected_status):
    client.environ_base["REMOTE_ADDR"] = address

    response = client.get(PUBLIC_PATH, headers={"X-Forwarded-Proto": "https"})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("address", "expected_status"), [(PROXY_ADDRESS, 200), (OTHER_ADDRESS, 429)]
)
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    client, settings, monkeypatch, address, expected_status
):
    monkeypatch.setattr(settings, "sign_in_limit_per_address", "1 per hour")
    client.environ_base["REMOTE_ADDR"] = address

    responses = [
        client.post("https://localhost/auth/passkey/options", headers={"X-Forwarded-For": origin})
        for origin in ("198.51.100.1", "198.51.100.2")
    ]

    assert responses[-1].status_code == expected_status

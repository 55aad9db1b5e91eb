from ipaddress import ip_network

import pytest

from kitpoint.settings import load_settings
from tests.support.apps import SECRET_KEY


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", SECRET_KEY)
    monkeypatch.setenv("DATABASE_URL", "postgresql:///kitpoint_test_unused")
    monkeypatch.delenv("REQUIRE_TLS", raising=False)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "hunter2"),
        ("DATABASE_URL", "sqlite:///kitpoint"),
        ("TRUSTED_PROXIES", "everyone"),
        ("SIGN_IN_LIMIT_PER_EMAIL", "often"),
    ],
)
def test_invalid_setting_stops_start_up_with_its_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings()


def test_start_up_error_does_not_print_the_secret(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit) as exit_info:
        load_settings()

    assert "hunter2" not in str(exit_info.value)


def test_tls_is_required_by_default():
    assert load_settings().require_tls


def test_list_setting_is_comma_separated(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8")

    assert load_settings().trusted_proxies == [ip_network("127.0.0.1"), ip_network("10.0.0.0/8")]

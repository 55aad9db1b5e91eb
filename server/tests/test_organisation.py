from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from kitpoint.clock import get_day_end, get_day_start
from kitpoint.services.organisation import TEXT_NAMES, get_organisation
from kitpoint.services.translations import translate
from tests.support.factories import create_device, create_item, create_point


def test_update_is_visible_to_operators(admin_client, operator_client):
    changes = {"name": "Acme", "timeZone": "America/Sao_Paulo", "faceMatchingEnabled": False}

    admin_client.patch("/organisation", json=changes)

    assert operator_client.get("/organisation").json.items() >= changes.items()


@pytest.mark.parametrize("name", ["Mars/Base", "Factory", "America"])
def test_unknown_time_zone_is_refused(admin_client, name):
    response = admin_client.patch("/organisation", json={"timeZone": name})

    assert response.json["details"]["fields"] == {"timeZone": "unknown_time_zone"}


def test_time_zone_list_holds_the_default(admin_client):
    names = admin_client.get("/organisation/time-zones").json["names"]

    assert get_organisation().time_zone in names


@pytest.mark.parametrize("name", TEXT_NAMES)
def test_default_text_follows_the_language(admin_client, name):
    admin_client.patch("/organisation", json={"language": "es"})

    assert getattr(get_organisation(), name) == translate(f"organisation.{name}", "es")


def test_edited_text_survives_a_language_change(admin_client):
    admin_client.patch("/organisation", json={"consentText": "Our own wording."})

    reply = admin_client.patch("/organisation", json={"language": "es"}).json

    assert reply["consentText"] == "Our own wording."


def test_day_bounds_follow_daylight_saving_time():
    day, time_zone = date(2027, 3, 28), ZoneInfo("Europe/Madrid")

    assert get_day_start(day, time_zone) == datetime(2027, 3, 27, 23, tzinfo=UTC)
    assert get_day_end(day, time_zone) == datetime(2027, 3, 28, 22, tzinfo=UTC)


def test_site_counts_leave_out_inactive_records(admin_client):
    point = create_point()
    create_point(active=False)
    create_item(active=False)
    for status in ("approved", "approved", "pending", "revoked"):
        create_device(point, admin_client.operator, status=status)

    assert admin_client.get("/organisation/counts").json == {
        "activeEmployeeCount": 0,
        "activeItemCount": 0,
        "activePointCount": 1,
        "activeOperatorCount": 1,
        "approvedDeviceCount": 2,
        "waitingDeviceCount": 1,
        "openDeletionRequestCount": 0,
    }

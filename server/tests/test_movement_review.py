from functools import partial

import pytest
from sqlalchemy import select

from kitpoint.clock import get_current_time
from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment
from kitpoint.models.audit_entry import AuditEntry
from kitpoint.models.movement import MEDIA_GRACE_PERIOD
from tests.support.client import run_concurrently
from tests.support.employee_factories import create_employee
from tests.support.factories import save_record
from tests.support.movement_factories import (
    build_issue,
    count_rows,
    create_id,
    create_stock,
    post_movement,
    post_stock_entry,
    send_movement,
    upload_media,
)


@pytest.fixture
def empty_stock(device_client):
    return create_stock(device_client.point, qty=0)


@pytest.fixture
def rejected_body(device_client, empty_stock):
    body = build_issue(device_client, empty_stock)
    send_movement(device_client, body, 409)
    return body


@pytest.fixture
def movement_without_media(device_client):
    """An applied movement whose grace period for media has passed."""
    movement = send_movement(
        device_client, build_issue(device_client, create_stock(device_client.point))
    )
    movement.handed_over_at = movement.received_at = get_current_time() - MEDIA_GRACE_PERIOD
    return save_record(movement)


def list_review_ids(admin_client, **query):
    rows = admin_client.get("/movements/review", query_string=query).json["items"]
    return [row["id"] for row in rows]


def apply_movement(admin_client, body):
    return admin_client.post(f"/movements/{body['id']}/apply")


def dismiss_movement(admin_client, body, reason="Entered twice"):
    return admin_client.post(f"/movements/{body['id']}/dismiss", json={"reason": reason})


def test_rejected_movement_needs_review(admin_client, rejected_body):
    assert list_review_ids(admin_client) == [rejected_body["id"]]


@pytest.mark.usefixtures("rejected_body")
def test_review_list_is_searched_by_employee(admin_client, device_client, empty_stock):
    employee = create_employee(name="Zofia Wrona")
    body = build_issue(device_client, empty_stock) | {"employeeId": str(employee.id)}
    send_movement(device_client, body, 409)

    assert list_review_ids(admin_client, q="wrona") == [body["id"]]


@pytest.mark.usefixtures("rejected_body", "movement_without_media")
def test_review_count_includes_both_causes(admin_client):
    assert admin_client.get("/movements/review/count").json == {"count": 2}


def test_apply_after_a_count_assigns_and_leaves_the_counted_level(
    admin_client, empty_stock, rejected_body
):
    post_stock_entry(admin_client, empty_stock, "count", 7)

    response = apply_movement(admin_client, rejected_body)

    assert response.json["status"] == "applied"
    assert (count_rows(Assignment), empty_stock.qty, list_review_ids(admin_client)) == (1, 7, [])


def test_apply_after_a_goods_receipt_lowers_the_level(admin_client, empty_stock, rejected_body):
    post_stock_entry(admin_client, empty_stock, "goods_receipt", 7)

    apply_movement(admin_client, rejected_body)

    assert empty_stock.qty == 6


def test_apply_fails_while_the_cause_remains(admin_client, rejected_body):
    response = apply_movement(admin_client, rejected_body)

    assert (response.status_code, response.json["code"]) == (409, "out_of_stock")
    assert list_review_ids(admin_client) == [rejected_body["id"]]


def test_apply_accepts_a_movement_sent_by_another_device(admin_client, device_client):
    body = build_issue(device_client, create_stock(device_client.point), deviceId=create_id())
    send_movement(device_client, body, 409)

    assert apply_movement(admin_client, body).json["status"] == "applied"


def test_apply_succeeds_once_the_employee_is_reactivated(admin_client, device_client):
    employee = create_employee(active=False)
    body = build_issue(device_client, create_stock(device_client.point), employee)
    send_movement(device_client, body, 409)
    employee.set_active(True)

    assert apply_movement(admin_client, body).json["status"] == "applied"


def test_concurrent_apply_and_retry_change_stock_once(
    admin_client, device_client, empty_stock, rejected_body
):
    post_stock_entry(admin_client, empty_stock, "goods_receipt", 7)

    run_concurrently(
        [
            partial(apply_movement, admin_client, rejected_body),
            partial(post_movement, device_client, rejected_body),
        ]
        * 4
    )

    assert empty_stock.qty == 6


def test_dismissal_records_who_and_why(admin_client, rejected_body):
    dismiss_movement(admin_client, rejected_body, "Entered twice")

    detail = admin_client.get(f"/movements/{rejected_body['id']}").json
    assert (detail["status"], detail["resolvedByName"], detail["resolutionReason"]) == (
        "dismissed",
        admin_client.operator.name,
        "Entered twice",
    )


def test_dismissal_needs_a_reason(admin_client, rejected_body):
    assert dismiss_movement(admin_client, rejected_body, " ").status_code == 422


def test_dismissal_is_audited_without_its_free_text(admin_client, rejected_body):
    dismiss_movement(admin_client, rejected_body)

    entry = db.session.scalars(select(AuditEntry)).one()
    assert (entry.action, str(entry.subject_id), entry.details) == (
        "movement.dismissed",
        rejected_body["id"],
        {},
    )


def test_retry_of_a_dismissed_movement_changes_nothing(
    admin_client, device_client, empty_stock, rejected_body
):
    dismiss_movement(admin_client, rejected_body)
    post_stock_entry(admin_client, empty_stock, "goods_receipt", 7)

    response = post_movement(device_client, rejected_body)

    assert (response.status_code, response.json["status"]) == (200, "dismissed")
    assert (empty_stock.qty, count_rows(Assignment)) == (7, 0)


def test_dismissed_movement_cannot_be_applied(admin_client, rejected_body):
    dismiss_movement(admin_client, rejected_body)

    assert apply_movement(admin_client, rejected_body).json["code"] == "movement_not_rejected"


def test_media_is_not_missing_during_the_grace_period(admin_client, device_client):
    send_movement(device_client, build_issue(device_client, create_stock(device_client.point)))

    assert list_review_ids(admin_client) == []


def test_movement_whose_media_never_arrived_needs_review(admin_client, movement_without_media):
    assert list_review_ids(admin_client) == [str(movement_without_media.id)]


def test_late_media_ends_the_review(admin_client, device_client, movement_without_media):
    upload_media(device_client, movement_without_media.id, movement_without_media.signature_id)

    assert list_review_ids(admin_client) == []


def test_waiving_missing_media_ends_the_review(admin_client, movement_without_media):
    admin_client.post(f"/movements/{movement_without_media.id}/waive-media")

    assert list_review_ids(admin_client) == []

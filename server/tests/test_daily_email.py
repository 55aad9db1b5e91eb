from datetime import datetime, timedelta
from smtplib import SMTPRecipientsRefused
from zoneinfo import ZoneInfo

import pytest
import time_machine

from kitpoint.extensions import db, mail
from kitpoint.tasks.daily_email import send_daily_emails
from tests.support.client import run_concurrently
from tests.support.employee_factories import create_employee
from tests.support.factories import (
    configure_organisation,
    create_admin,
    create_item,
    create_operator,
    create_point,
)
from tests.support.movement_factories import (
    build_issue,
    create_assignment,
    create_stock,
    send_movement,
)

SEND_TIME = datetime(2027, 3, 10, 7, 0, tzinfo=ZoneInfo("America/Sao_Paulo"))


@pytest.fixture(autouse=True)
def time_zone(app_context):
    configure_organisation(time_zone="America/Sao_Paulo")


def run_task(time=SEND_TIME):
    db.session.commit()
    with time_machine.travel(time.timestamp()):
        send_daily_emails.delay()


def create_overdue_assignment(employee=None):
    return create_assignment(employee, due_at=SEND_TIME - timedelta(days=1))


def test_beat_schedules_the_task(app):
    entries = app.extensions["celery"].conf.beat_schedule.values()

    assert send_daily_emails.name in [entry["task"] for entry in entries]


def test_overdue_items_are_counted_without_naming_anyone(sent_mail):
    create_admin()
    create_overdue_assignment(create_employee(name="Marta Silva"))

    run_task()

    assert "1 issued item is overdue" in sent_mail[0].body
    assert "Marta" not in sent_mail[0].body


def test_low_stock_is_listed(sent_mail):
    create_admin()
    create_stock(create_point(name="North"), create_item(name="Gloves"), qty=2, minimum_qty=20)

    run_task()

    assert "Gloves (M) at North: 2 left, minimum 20" in sent_mail[0].body


def test_a_long_low_stock_list_is_cut_short(sent_mail):
    create_admin()
    point = create_point()
    for _ in range(12):
        create_stock(point, qty=1, minimum_qty=5)

    run_task()

    assert sent_mail[0].body.count("minimum 5") == 10
    assert "and 2 more" in sent_mail[0].body


def test_movements_waiting_for_review_are_counted(sent_mail, device_client):
    create_admin()
    stock = create_stock(device_client.point, qty=1)
    send_movement(device_client, build_issue(device_client, stock, qty=2), expected_status=409)

    run_task()

    assert "1 movement is waiting for review" in sent_mail[0].body


def test_nothing_is_sent_when_nothing_needs_attention(sent_mail):
    create_admin()

    run_task()

    assert sent_mail == []


def test_nothing_is_sent_before_seven_local_time(sent_mail):
    create_admin()
    create_overdue_assignment()

    run_task(SEND_TIME - timedelta(minutes=1))

    assert sent_mail == []


def test_one_email_is_sent_per_local_day(sent_mail):
    create_admin()
    create_overdue_assignment()

    # 23:00 in São Paulo is the next day in UTC.
    for elapsed_hours in [0, 1, 16, 24]:
        run_task(SEND_TIME + timedelta(hours=elapsed_hours))

    assert ["10 Mar" in message.body for message in sent_mail] == [True, False]


def test_concurrent_workers_send_one_email(sent_mail):
    create_admin()
    create_overdue_assignment()

    with time_machine.travel(SEND_TIME.timestamp()):
        run_concurrently([send_daily_emails] * 4)

    assert len(sent_mail) == 1


def test_only_active_administrators_who_left_it_on_receive_it(sent_mail, admin_client):
    admin_client.patch("/me", json={"dailyEmailEnabled": False})
    create_admin(active=False)
    create_operator()
    recipient = create_admin()
    create_overdue_assignment()

    run_task()

    assert [message.recipients for message in sent_mail] == [[recipient.email]]


def test_each_administrator_reads_their_own_language(sent_mail):
    configure_organisation(name="Acme", language="es")
    create_admin(email="a@example.com")
    create_admin(email="b@example.com", language="pt-BR")
    create_overdue_assignment()

    run_task()

    assert [message.subject for message in sent_mail] == [
        "Acme: los EPP requieren tu atención",
        "Acme: os EPIs precisam da sua atenção",
    ]


def test_a_failed_delivery_is_retried_and_holds_nobody_back(sent_mail, monkeypatch):
    create_admin(email="a@example.com")
    create_admin(email="b@example.com")
    create_overdue_assignment()
    send_message = mail.send

    def refuse_first_administrator(message):
        if message.recipients == ["a@example.com"]:
            raise SMTPRecipientsRefused({})
        send_message(message)

    with monkeypatch.context() as patch:
        patch.setattr(mail, "send", refuse_first_administrator)
        run_task()
    run_task(SEND_TIME + timedelta(minutes=15))

    assert [message.recipients for message in sent_mail] == [["b@example.com"], ["a@example.com"]]

"""Fills an empty database with the demo site. Its argument is the sample faces' directory."""

import json
import os
import sys
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

import time_machine
from api_client import SIGNATURE_PATH, ApiClient, Record, build_upload
from flask import Flask
from movement_history import MovementHistory

from kitpoint import create_app
from kitpoint.services.operators import find_operator_by_email
from kitpoint.services.sessions import start_session
from kitpoint.transactions import commit_transaction

SITE = json.loads(Path(__file__).with_name("site.json").read_text(encoding="utf-8"))
LOGINS = json.loads(Path(__file__).with_name("logins.json").read_text(encoding="utf-8"))
SITE_AGE = timedelta(days=400)
FIRST_BADGE_NUMBER = 417
DEVICE_NAMES = ["Galaxy Tab A9", "iPad mini", "Zebra TC58"]
LOW_STOCK_COUNTS = {("GLV-C5", "XL"): 1, ("BOT-S3", "43"): 0}


def sign_in(app: Flask, email: str) -> str:
    with app.app_context():
        operator = find_operator_by_email(email)
        assert operator is not None
        access_token = start_session(operator).access_token
        commit_transaction()
        return access_token


def bind_device(client: ApiClient, point: Record, name: str) -> Record:
    body = {"installId": str(uuid4()), "pointId": point["id"], "name": name}
    return {**client.send("POST", "/devices/bind", body), "pointId": point["id"]}


def create_counters(admin: ApiClient, points: list[Record]) -> list[ApiClient]:
    """Return one approved device for each point, with the operator signed in."""
    operator = admin.send("POST", "/operators", {**LOGINS["operator"], "role": "operator"})
    client = ApiClient(admin.app, sign_in(admin.app, operator["email"]))
    counters = []
    for point, name in zip(points, DEVICE_NAMES, strict=True):
        device = {**bind_device(client, point, name), "operatorId": operator["id"]}
        admin.send("POST", f"/devices/{device['id']}/approve")
        counters.append(ApiClient(admin.app, client.access_token, device))
    return counters


def record_stock_entry(admin: ApiClient, entry_type: str, row: Record, qty: int) -> None:
    entry = {**row, "id": str(uuid4()), "entryType": entry_type, "qty": qty}
    admin.send("POST", "/stock/entries", entry)


def stock_points(admin: ApiClient, points: list[Record], items: list[Record]) -> None:
    for point in points:
        for item in items:
            for size in item["sizes"]:
                row = {"pointId": point["id"], "itemId": item["id"], "size": size}
                qty = 40 if item["requiresReturn"] else 240
                if point is points[0] and (item["sku"], size) in LOW_STOCK_COUNTS:
                    qty = 16
                record_stock_entry(admin, "goods_receipt", row, qty)
                if point is points[0]:
                    admin.send("PUT", "/stock/minimum", {**row, "minimumQty": max(qty // 10, 4)})


def create_employees(admin: ApiClient, items_by_sku: dict[str, Record]) -> list[Record]:
    employees: list[Record] = []
    for department, details in SITE["departments"].items():
        required = [
            {"itemId": items_by_sku[sku]["id"], "qty": 1} for sku in details["requiredSkus"]
        ]
        admin.send("PUT", "/requirements", {"department": department, "items": required})
        for name in details["employees"]:
            badge_no = f"{FIRST_BADGE_NUMBER + len(employees):05}"
            body = {"badgeNo": badge_no, "name": name, "department": department}
            employees.append(admin.send("POST", "/employees", body))
    return employees


def enrol_face(admin: ApiClient, employee: Record, consent_text: str, directory: Path) -> None:
    names = ["astronaut-enrolment.jpg", "astronaut-second_enrolment.jpg"]
    form = {
        "images": [build_upload(directory / name) for name in names],
        "consentSignature": build_upload(SIGNATURE_PATH),
        "consentText": consent_text,
    }
    admin.send("PUT", f"/employees/{employee['id']}/face", form=form)


def record_past(history: MovementHistory, employees: list[Record], now: datetime) -> None:
    enrolled_employee, *other_employees = employees
    # The enrolled employee has one current, one nearly due and one overdue item, and lacks one.
    for sku, days_ago in [("HLM-01", 314), ("GOG-02", 174), ("GLV-C5", 37)]:
        history.clock.move_to(now - timedelta(days=days_ago))
        history.issue_items(enrolled_employee, [sku])
    for employee in other_employees:
        skus = SITE["departments"][employee["department"]]["requiredSkus"]
        shortest_lifespan = min(history.items_by_sku[sku]["lifespanDays"] for sku in skus)
        days_ago = int(shortest_lifespan * history.random.uniform(0.2, 1.08))
        history.clock.move_to((now - timedelta(days=days_ago)).replace(hour=6))
        history.issue_kit(employee, skus)
    history.record_month(other_employees, now)


def seed_demo_site(app: Flask, faces_directory: Path, clock: time_machine.Traveller) -> None:
    now = datetime.now(UTC)
    clock.move_to(now - SITE_AGE)
    login = LOGINS["admin"]
    app.test_cli_runner().invoke(args=["create-admin", login["email"], login["name"]])
    admin = ApiClient(app, sign_in(app, login["email"]))
    organisation = admin.send("PATCH", "/organisation", SITE["organisation"])
    points = [admin.send("POST", "/points", point) for point in SITE["points"]]
    items_by_sku = {item["sku"]: admin.send("POST", "/catalog", item) for item in SITE["items"]}
    stock_points(admin, points, list(items_by_sku.values()))
    employees = create_employees(admin, items_by_sku)
    enrol_face(admin, employees[0], organisation["consentText"], faces_directory)

    counters = create_counters(admin, points)
    history = MovementHistory(clock, counters, items_by_sku, organisation["declarationText"])
    record_past(history, employees, now)

    # What an administrator finds waiting: low stock, a rejected issue, a leaver and a device.
    for (sku, size), qty in LOW_STOCK_COUNTS.items():
        row = {"pointId": points[0]["id"], "itemId": items_by_sku[sku]["id"], "size": size}
        record_stock_entry(admin, "count", row, qty)
    history.counters = [counters[0]] * len(counters)
    boots_line = {**history.build_out_line(employees[11], "BOT-S3"), "size": "43"}
    history.record_movement("issue", employees[11], [boots_line], expected_status=409)
    admin.send("PATCH", f"/employees/{employees[-1]['id']}", {"active": False})
    bind_device(ApiClient(app, counters[0].access_token), points[1], "Pixel 9")
    for counter in counters:
        counter.send("GET", "/snapshot")


def main() -> None:
    # One token has to last through the simulated past.
    os.environ["ACCESS_TOKEN_LIFETIME_SECONDS"] = str(2 * int(SITE_AGE.total_seconds()))
    app = create_app()
    with app.app_context():
        if find_operator_by_email(LOGINS["admin"]["email"]):
            return
    with time_machine.travel(datetime.now(UTC)) as clock:
        seed_demo_site(app, Path(sys.argv[1]), clock)


if __name__ == "__main__":
    main()

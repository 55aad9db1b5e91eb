"""Runs the table of cases that the app's overlay tests also read."""

import json
import uuid
from datetime import datetime
from pathlib import Path

import pytest

from tests.support.employee_factories import create_employee
from tests.support.factories import configure_organisation, create_item
from tests.support.movement_factories import (
    build_movement,
    build_photos,
    create_assignment,
    create_stock,
    send_movement,
)

TABLE = json.loads((Path(__file__).parents[2] / "test-cases/movement-effects.json").read_text())
ID_FIELDS = ("id", "itemId", "assignmentId")
STOCK_FIELDS = ("itemId", "size", "qty")
ASSIGNMENT_FIELDS = ("id", "itemId", "size", "qty", "issuedAt", "dueAt")


def get_uuid(label):
    return uuid.uuid5(uuid.NAMESPACE_OID, label)


def replace_labels(rows):
    return [
        row | {field: str(get_uuid(row[field])) for field in ID_FIELDS if field in row}
        for row in rows
    ]


def pick_fields(rows, fields):
    return sorted(tuple(row[field] for field in fields) for row in rows)


def create_initial_rows(case, employee, point):
    items = {
        item["id"]: create_item(
            id=get_uuid(item["id"]),
            sizes=item["sizes"],
            lifespan_days=item["lifespanDays"],
            requires_return=item["requiresReturn"],
        )
        for item in TABLE["items"]
    }
    for row in case["stock"]:
        counted_at = datetime.fromisoformat(row["countedAt"]) if "countedAt" in row else None
        create_stock(point, items[row["itemId"]], row["size"], row["qty"], counted_at=counted_at)
    for row in case["assignments"]:
        create_assignment(
            employee,
            items[row["itemId"]],
            point,
            row["size"],
            row["qty"],
            id=get_uuid(row["id"]),
            issued_at=datetime.fromisoformat(row["issuedAt"]),
            due_at=datetime.fromisoformat(row["dueAt"]),
        )


@pytest.mark.parametrize("case", TABLE["cases"], ids=lambda case: case["name"])
def test_movements_have_the_expected_effects(device_client, case):
    configure_organisation(time_zone=TABLE["timeZone"])
    employee = create_employee()
    create_initial_rows(case, employee, device_client.point)

    for movement in case["movements"]:
        body = build_movement(
            device_client,
            movement["type"],
            employee.id,
            replace_labels(movement["lines"]),
            createdAt=movement["handedOverAt"],
            photos=build_photos(),
        )
        send_movement(device_client, body)

    snapshot = device_client.get("/snapshot").json
    for name, fields in (("stock", STOCK_FIELDS), ("assignments", ASSIGNMENT_FIELDS)):
        expected_rows = replace_labels(case["expected"][name])
        assert pick_fields(snapshot[name], fields) == pick_fields(expected_rows, fields)

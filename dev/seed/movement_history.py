"""The demo site's past: first kits a year ago, then a month of daily handovers."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from api_client import SIGNATURE_PATH, ApiClient, Record, build_upload
from time_machine import Traveller

from kitpoint.services.faces.match_tokens import create_match_token

HISTORY_DAY_COUNT = 30
FACE_SHARE = 0.85
MISSING_ITEM_SHARE = 0.03


@dataclass
class MovementHistory:
    clock: Traveller
    counters: list[ApiClient]
    items_by_sku: dict[str, Record]
    declaration: str
    random: Random = field(default_factory=lambda: Random(1))
    held_lines: list[tuple[Record, Record]] = field(default_factory=list)

    def build_out_line(self, employee: Record, sku: str, qty: int = 1) -> Record:
        item = self.items_by_sku[sku]
        size = Random(employee["badgeNo"]).choice(item["sizes"])
        line = {"id": str(uuid4()), "itemId": item["id"], "size": size, "qty": qty}
        return {**line, "direction": "out"}

    def record_movement(
        self,
        movement_type: str,
        employee: Record,
        lines: list[Record],
        expected_status: int | None = None,
    ) -> None:
        counter = self.random.choices(self.counters, weights=[6, 3, 1])[0]
        self.clock.shift(timedelta(seconds=self.random.randint(40, 240)))
        movement = {
            "id": str(uuid4()),
            "type": movement_type,
            "employeeId": employee["id"],
            "operatorId": counter.device["operatorId"],
            "pointId": counter.device["pointId"],
            "deviceId": counter.device["id"],
            "createdAt": datetime.now(UTC).isoformat(),
            "lat": 38.5244,
            "lng": -8.8882,
            "accuracyM": 12,
            "declaration": self.declaration,
            "signatureId": str(uuid4()),
            "lines": lines,
            **self.identify_employee(counter, employee),
        }
        counter.send("POST", "/movements", movement, expected_status=expected_status)
        media_path = f"/movements/{movement['id']}/media/{movement['signatureId']}"
        counter.send("PUT", media_path, form={"file": build_upload(SIGNATURE_PATH)})

    def identify_employee(self, counter: ApiClient, employee: Record) -> Record:
        if self.random.random() > FACE_SHARE:
            return {"identMethod": "manual"}
        with counter.app.app_context():
            match_token = create_match_token(
                employee_id=UUID(employee["id"]),
                device_id=UUID(counter.device["id"]),
                score=round(self.random.uniform(0.84, 0.96), 2),
                matched_at=datetime.now(UTC),
            )
        return {"identMethod": "face", "matchToken": match_token}

    def issue_items(self, employee: Record, skus: list[str], qty: int = 1) -> list[Record]:
        lines = [self.build_out_line(employee, sku, qty) for sku in skus]
        self.record_movement("issue", employee, lines)
        return lines

    def issue_kit(self, employee: Record, skus: list[str]) -> None:
        """Issue most of the required items, so that a few employees lack one."""
        chosen_skus = [sku for sku in skus if self.random.random() > MISSING_ITEM_SHARE]
        lines = self.issue_items(employee, chosen_skus)
        self.held_lines += [(employee, line) for line in lines]

    def take_back_item(self, is_exchange: bool) -> None:
        employee, line = self.held_lines.pop(self.random.randrange(len(self.held_lines)))
        in_line = {**line, "id": str(uuid4()), "direction": "in", "assignmentId": line["id"]}
        if is_exchange:
            lines = [{**in_line, "reason": "worn"}, {**line, "id": str(uuid4())}]
            self.record_movement("exchange", employee, lines)
        else:
            self.record_movement("return", employee, [{**in_line, "condition": "good"}])

    def record_month(self, employees: list[Record], now: datetime) -> None:
        for days_ago in range(HISTORY_DAY_COUNT, -1, -1):
            shift_start = now - timedelta(days=days_ago, hours=1)
            if days_ago > 0:
                shift_start = shift_start.replace(hour=6, minute=0)
            self.clock.move_to(shift_start)
            is_weekend = shift_start.weekday() >= 5
            for employee in self.random.sample(
                employees, self.random.randint(1, 2 if is_weekend else 5)
            ):
                sku = self.random.choice(["EAR-05", "RSP-P2"])
                self.issue_items(employee, [sku], qty=self.random.randint(2, 6))
            if days_ago % 3 == 0:
                self.take_back_item(is_exchange=days_ago % 15 != 0)

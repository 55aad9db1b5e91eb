"""Random sequences of everything that changes stock and assignments."""

from collections import Counter

from hypothesis import seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select

from kitpoint.extensions import db
from kitpoint.models.assignment import Assignment, AssignmentClosure
from kitpoint.models.employee import Employee
from kitpoint.models.movement import Movement
from kitpoint.models.stock import Stock, StockEntry
from tests.support.client import create_client
from tests.support.database import reset_database
from tests.support.employee_factories import create_employee
from tests.support.factories import create_admin, create_device, create_item
from tests.support.movement_factories import (
    build_exchange,
    build_issue,
    build_photos,
    build_return,
    create_stock,
    post_movement,
    post_stock_entry,
)

indexes = st.integers(0, 11)
quantities = st.integers(1, 3)


def get_cyclic_element(values, index):
    return values[index % len(values)]


class SiteMachine(RuleBasedStateMachine):
    @initialize()
    def create_site(self):
        reset_database()
        admin = create_admin()
        self.clients = [create_client(admin, create_device()) for _ in range(2)]
        self.admin_client = self.clients[0]
        items = [create_item(requires_return=True), create_item(requires_return=False)]
        self.stock_rows = [
            (client, create_stock(client.point, item, qty=3))
            for client in self.clients
            for item in items
        ]
        self.employees = [create_employee() for _ in range(3)]
        # Every handover so far, whether or not its device has sent it.
        self.handovers = []
        self.device_stock = {}
        self.device_assignments = {}
        self.cursor = None

    def hand_over(self, client, body, is_online):
        self.handovers.append((client, body))
        if is_online:
            assert post_movement(client, body).status_code in {201, 409}

    def list_active_assignments(self):
        statement = select(Assignment).where(Assignment.is_active).order_by(Assignment.issued_at)
        return db.session.scalars(statement).all()

    @rule(row=indexes, employee=indexes, qty=quantities, is_online=st.booleans())
    def issue_item(self, row, employee, qty, is_online):
        client, stock = get_cyclic_element(self.stock_rows, row)
        self.hand_over(
            client,
            build_issue(client, stock, get_cyclic_element(self.employees, employee), qty),
            is_online,
        )

    @rule(
        row=indexes,
        held=indexes,
        qty=quantities,
        condition=st.sampled_from(["good", "damaged", "lost"]),
        is_online=st.booleans(),
    )
    def return_item(self, row, held, qty, condition, is_online):
        client, _stock = get_cyclic_element(self.stock_rows, row)
        if assignments := self.list_active_assignments():
            body = build_return(
                client, get_cyclic_element(assignments, held), condition, qty, photos=build_photos()
            )
            self.hand_over(client, body, is_online)

    @rule(
        row=indexes, held=indexes, reason=st.sampled_from(["size", "worn"]), is_online=st.booleans()
    )
    def exchange_item(self, row, held, reason, is_online):
        client, stock = get_cyclic_element(self.stock_rows, row)
        if assignments := self.list_active_assignments():
            self.hand_over(
                client,
                build_exchange(client, get_cyclic_element(assignments, held), stock, reason),
                is_online,
            )

    @precondition(lambda self: self.handovers)
    @rule(index=indexes)
    def send_or_resend_movement(self, index):
        client, body = get_cyclic_element(self.handovers, index)
        response = post_movement(client, body)
        assert (
            response.status_code in {200, 201} or response.json["details"]["status"] == "rejected"
        )

    @precondition(lambda self: self.handovers)
    @rule(index=indexes, action=st.sampled_from(["reverse", "apply", "dismiss"]))
    def decide_movement(self, index, action):
        _client, body = get_cyclic_element(self.handovers, index)
        response = self.admin_client.post(
            f"/movements/{body['id']}/{action}", json={"reason": "Mistake"}
        )
        assert response.status_code in {200, 404, 409}

    @rule(
        row=indexes,
        entry_type=st.sampled_from(["count", "goods_receipt", "write_off"]),
        qty=quantities,
    )
    def record_entry(self, row, entry_type, qty):
        _client, stock = get_cyclic_element(self.stock_rows, row)
        assert post_stock_entry(self.admin_client, stock, entry_type, qty).status_code in {201, 409}

    @rule(row=indexes, qty=quantities)
    def transfer_stock(self, row, qty):
        source_client, stock = get_cyclic_element(self.stock_rows, row)
        [destination] = [client.point for client in self.clients if client is not source_client]
        response = post_stock_entry(
            self.admin_client, stock, "transfer", qty, destinationPointId=str(destination.id)
        )
        assert response.status_code in {201, 409}

    # Deleting at once would leave few sequences with an assignment.
    @precondition(lambda self: len(self.handovers) >= 3)
    @rule(employee=indexes)
    def delete_employee(self, employee):
        response = self.admin_client.delete(
            f"/employees/{get_cyclic_element(self.employees, employee).id}"
        )
        assert response.status_code == 204

    @invariant()
    def check_levels_equal_the_ledger_and_are_not_negative(self):
        key = (StockEntry.point_id, StockEntry.item_id, StockEntry.size)
        sums = db.session.execute(select(*key, func.sum(StockEntry.qty_change)).group_by(*key))
        levels = db.session.execute(
            select(Stock.point_id, Stock.item_id, Stock.size, Stock.qty)
        ).all()
        assert set(levels) == set(sums)
        assert min(level.qty for level in levels) >= 0

    @invariant()
    def check_closures_explain_every_assignment(self):
        closures = db.session.scalars(
            select(AssignmentClosure)
            .outerjoin(Movement)
            .where(Movement.status.is_distinct_from("reversed"))
        )
        closed_qty = Counter()
        for closure in closures:
            closed_qty[closure.assignment_id] += closure.qty
        for assignment in db.session.scalars(select(Assignment)).all():
            is_deleted = db.session.get_one(Employee, assignment.employee_id).deleted_at
            is_void = is_deleted or assignment.status == "reversed"
            assert assignment.qty == (
                0 if is_void else assignment.issued_qty - closed_qty[assignment.id]
            )

    @rule()
    def check_deltas_keep_a_device_equal_to_the_server(self):
        client = self.clients[0]
        delta = client.get("/snapshot", query_string={"cursor": self.cursor}).json
        self.cursor = delta["cursor"]
        self.device_stock |= {row["itemId"]: row["qty"] for row in delta["stock"]}
        self.device_assignments |= {row["id"]: row["qty"] for row in delta["assignments"]}
        for assignment_id in delta["deleted"]["assignmentIds"]:
            self.device_assignments.pop(assignment_id, None)

        own_rows = [stock for owner, stock in self.stock_rows if owner is client]
        assert self.device_stock == {str(stock.item_id): stock.qty for stock in own_rows}
        assert self.device_assignments == {
            str(held.id): held.qty for held in self.list_active_assignments()
        }


def test_invariants_hold_for_any_sequence_of_operations():
    run_state_machine_as_test(
        seed(1)(SiteMachine),
        settings=settings(max_examples=12, stateful_step_count=30, deadline=None, database=None),
    )

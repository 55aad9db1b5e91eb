"""Every figure and list of the Overview, on one small site.

It is 22:30 on 10 March in São Paulo, which is already 11 March in UTC.
Welding requires 1 helmet and 2 gloves. Logistics requires 1 helmet. The office requires nothing.
Gloves and ear plugs are consumables. Signed numbers are days until due. The default point is North.

    Ana    Welding    helmet +100, 2 gloves 0                 equipped; gloves due soon
    Bruno  WELDING    helmet -1 (South), 2 gloves +14         helmet overdue; gloves due soon
    Carla  Welding    helmet +15, 1 glove +20                 one glove missing
    Davi   Welding    helmet +100, 2 gloves -3                gloves overdue
    Eva    Logistics  helmet +100, gloves -9, ear plugs +2    equipped; consumables not required
    Fabio  Office     helmet -30                              overdue; in no equipped share
    Gil    inactive   2 helmets -5 and +50 (South), gloves    outstanding; not overdue
    Hugo   inactive   gloves                                  nothing outstanding
"""

from datetime import datetime, timedelta
from types import SimpleNamespace
from zoneinfo import ZoneInfo

import pytest
import time_machine

from tests.support.client import create_client
from tests.support.employee_factories import create_employee
from tests.support.factories import (
    configure_organisation,
    create_admin,
    create_device,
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
from tests.support.report_factories import create_requirement

NOW = datetime(2027, 3, 10, 22, 30, tzinfo=ZoneInfo("America/Sao_Paulo"))
MORNING = NOW.replace(hour=6)


@pytest.fixture
def admin_client():
    with time_machine.travel(NOW.timestamp(), tick=False):
        configure_organisation(time_zone="America/Sao_Paulo")
        yield create_client(create_admin())


@pytest.fixture
def points(admin_client):
    return SimpleNamespace(north=create_point(name="North"), south=create_point(name="South"))


@pytest.fixture
def site(points):
    north, south = points.north, points.south
    helmet = create_item(name="Helmet")
    gloves = create_item(name="Gloves", requires_return=False)
    plugs = create_item(name="Ear plugs", requires_return=False)
    create_requirement(helmet, "Welding")
    create_requirement(gloves, "Welding", qty=2)
    create_requirement(helmet, "Logistics")

    def add_employee(name, department, *assignments, active=True):
        employee = create_employee(name=name, department=department, active=active)
        for item, qty, days_until_due, point in assignments:
            due_at = MORNING + timedelta(days=days_until_due)
            issued_at = NOW - timedelta(days=60)
            create_assignment(employee, item, point, qty=qty, issued_at=issued_at, due_at=due_at)

    add_employee("Ana", "Welding", (helmet, 1, 100, north), (gloves, 2, 0, north))
    add_employee("Bruno", "WELDING", (helmet, 1, -1, south), (gloves, 2, 14, north))
    add_employee("Carla", "Welding", (helmet, 1, 15, north), (gloves, 1, 20, north))
    add_employee("Davi", "Welding", (helmet, 1, 100, north), (gloves, 2, -3, north))
    add_employee(
        "Eva", "Logistics", (helmet, 1, 100, north), (gloves, 1, -9, north), (plugs, 1, 2, north)
    )
    add_employee("Fabio", "Office", (helmet, 1, -30, north))
    gil_assignments = [(helmet, 1, -5, south), (helmet, 1, 50, south), (gloves, 1, 5, north)]
    add_employee("Gil", "Welding", *gil_assignments, active=False)
    add_employee("Hugo", "Welding", (gloves, 2, -5, north), active=False)
    return points


def get_overview(client, **query):
    return client.get("/overview", query_string=query).json


def list_items(client, list_name, **query):
    return client.get(f"/overview/{list_name}", query_string=query).json["items"]


def list_assignments(client, **query):
    rows = list_items(client, "assignments", **query)
    return [(row["employeeName"], row["itemName"]) for row in rows]


def test_fully_equipped_counts_active_employees_who_have_requirements(admin_client, site):
    assert get_overview(admin_client)["fullyEquipped"] == {"equippedCount": 2, "employeeCount": 5}


def test_departments_are_listed_least_equipped_first(admin_client, site):
    assert get_overview(admin_client)["departments"] == [
        {"department": "Welding", "equippedCount": 1, "employeeCount": 4},
        {"department": "Logistics", "equippedCount": 1, "employeeCount": 1},
    ]


def test_unequipped_employees_are_listed_with_their_gaps(admin_client, site):
    gaps_by_name = {
        row["name"]: [(gap["itemName"], gap["heldQty"], gap["requiredQty"]) for gap in row["gaps"]]
        for row in list_items(admin_client, "unequipped-employees")
    }

    assert gaps_by_name == {
        "Bruno": [("Helmet", 1, 1)],
        "Carla": [("Gloves", 1, 2)],
        "Davi": [("Gloves", 2, 2)],
    }


@pytest.mark.parametrize(("department", "expected_count"), [("welding", 3), ("Logistics", 0)])
def test_unequipped_list_filters_by_department(admin_client, site, department, expected_count):
    rows = list_items(admin_client, "unequipped-employees", department=department)

    assert len(rows) == expected_count


def test_unequipped_list_filters_by_employee(admin_client, site):
    _, expected_row, _ = list_items(admin_client, "unequipped-employees")

    rows = list_items(admin_client, "unequipped-employees", employeeId=expected_row["id"])

    assert rows == [expected_row]


def test_overdue_figure_and_list_agree(admin_client, site):
    assert get_overview(admin_client)["overdueCount"] == 3
    assert list_assignments(admin_client, scope="overdue") == [
        ("Fabio", "Helmet"),
        ("Davi", "Gloves"),
        ("Bruno", "Helmet"),
    ]


def test_due_soon_runs_from_today_through_day_14(admin_client, site):
    assert get_overview(admin_client)["dueSoonCount"] == 2
    assert list_assignments(admin_client, scope="due_soon") == [
        ("Ana", "Gloves"),
        ("Bruno", "Gloves"),
    ]


def test_inactive_employees_count_only_with_returnable_items(admin_client, site):
    [employee] = list_items(admin_client, "inactive-employees")

    assert get_overview(admin_client)["inactiveEmployeeCount"] == 1
    assert employee["name"] == "Gil"
    assert [row["itemName"] for row in employee["assignments"]] == ["Helmet", "Helmet"]


def test_point_filter_keeps_the_assignments_issued_there(admin_client, site):
    overview = get_overview(admin_client, pointId=site.north.id)

    assert (overview["overdueCount"], overview["inactiveEmployeeCount"]) == (2, 0)
    assert list_assignments(admin_client, scope="overdue", pointId=site.south.id) == [
        ("Bruno", "Helmet")
    ]


def test_point_filter_does_not_change_the_equipped_share(admin_client, site):
    assert get_overview(admin_client, pointId=site.south.id)["fullyEquipped"]["employeeCount"] == 5


def test_assignments_are_searched_by_employee(admin_client, site):
    assert list_assignments(admin_client, scope="overdue", q="brun") == [("Bruno", "Helmet")]


@pytest.mark.parametrize("path", ["assignments?scope=overdue&", "unequipped-employees?"])
def test_pages_add_up_to_the_whole_list(admin_client, site, path):
    first_page = admin_client.get(f"/overview/{path}limit=2").json
    second_page = admin_client.get(f"/overview/{path}cursor={first_page['nextCursor']}").json

    whole_list = admin_client.get(f"/overview/{path}").json["items"]
    assert first_page["items"] + second_page["items"] == whole_list


def test_low_stock_counts_levels_at_or_below_their_minimum(admin_client, points):
    create_stock(points.north, qty=4, minimum_qty=5)
    create_stock(points.south, qty=5, minimum_qty=5)
    create_stock(points.south, qty=6, minimum_qty=5)
    create_stock(points.south, qty=1)

    assert get_overview(admin_client)["lowStockCount"] == 2
    assert get_overview(admin_client, pointId=points.north.id)["lowStockCount"] == 1


def test_stock_of_an_inactive_point_is_not_low(admin_client):
    create_stock(create_point(active=False), qty=0, minimum_qty=5)

    assert get_overview(admin_client)["lowStockCount"] == 0


def send_issue(point, time, qty=1, is_face_match=False):
    client = create_client(create_operator(), create_device(point))
    body = build_issue(client, create_stock(point), qty=qty, createdAt=time.isoformat())
    movement = send_movement(client, body)
    if is_face_match:
        movement.ident_method = "face"
    return movement


def test_items_issued_are_summed_per_local_day_for_a_week(admin_client, points):
    send_issue(points.north, NOW, qty=2)
    send_issue(points.south, MORNING, qty=3)
    send_issue(points.north, MORNING - timedelta(days=6), qty=4)
    send_issue(points.north, NOW - timedelta(days=7), qty=9)

    days = get_overview(admin_client)["issuedPerDay"]

    assert [day["qty"] for day in days] == [4, 0, 0, 0, 0, 0, 5]
    assert (days[0]["day"], days[-1]["day"]) == ("2027-03-04", "2027-03-10")


def test_recently_issued_list_holds_the_items_of_the_chart(admin_client, points):
    send_issue(points.north, MORNING - timedelta(days=6), qty=4)
    send_issue(points.north, NOW, qty=2)
    send_issue(points.north, NOW - timedelta(days=7), qty=9)

    rows = list_items(admin_client, "assignments", scope="recently_issued")

    assert [row["issuedQty"] for row in rows] == [2, 4]


def test_a_reversed_issue_counts_in_no_activity_figure(admin_client, points):
    movement = send_issue(points.north, MORNING)
    admin_client.post(f"/movements/{movement.id}/reverse", json={"reason": "Wrong person"})

    overview = get_overview(admin_client)

    assert overview["issuedPerDay"][-1]["qty"] == 0
    assert overview["identificationPerPoint"] == []


def test_manual_identifications_are_counted_per_point_for_a_week(admin_client, points):
    send_issue(points.north, MORNING)
    send_issue(points.north, MORNING, is_face_match=True)
    send_issue(points.north, NOW - timedelta(days=7))
    send_issue(points.south, MORNING, is_face_match=True)

    rows = get_overview(admin_client)["identificationPerPoint"]

    assert [(row["pointName"], row["manualCount"], row["movementCount"]) for row in rows] == [
        ("North", 1, 2),
        ("South", 0, 1),
    ]


def test_point_filter_narrows_the_activity_figures(admin_client, points):
    send_issue(points.north, MORNING, qty=2)
    send_issue(points.south, MORNING, qty=3)

    overview = get_overview(admin_client, pointId=points.south.id)

    assert overview["issuedPerDay"][-1]["qty"] == 3
    assert [row["pointName"] for row in overview["identificationPerPoint"]] == ["South"]


def test_an_empty_site_has_no_equipped_share(admin_client):
    assert get_overview(admin_client)["fullyEquipped"] == {"equippedCount": 0, "employeeCount": 0}

from collections import Counter
from functools import partial

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError, IntegrityError

from kitpoint.extensions import db
from kitpoint.models.stock import Stock, StockEntry
from tests.support.client import run_concurrently
from tests.support.factories import create_item, create_point
from tests.support.movement_factories import (
    build_issue,
    build_stock_entry,
    create_id,
    create_stock,
    post_stock_entry,
    send_movement,
)


@pytest.fixture
def stock(device_client):
    return create_stock(device_client.point, qty=10)


def list_levels(client, **query):
    return [
        (row["size"], row["qty"]) for row in client.get("/stock", query_string=query).json["items"]
    ]


def set_minimum(client, stock, minimum_qty):
    key = {"pointId": str(stock.point_id), "itemId": str(stock.item_id), "size": stock.size}
    return client.put("/stock/minimum", json=key | {"minimumQty": minimum_qty})


@pytest.mark.parametrize(
    ("entry_type", "qty", "expected_qty"),
    [("goods_receipt", 3, 13), ("write_off", 3, 7), ("count", 3, 3), ("count", 0, 0)],
)
def test_entry_changes_the_level(admin_client, stock, entry_type, qty, expected_qty):
    response = post_stock_entry(admin_client, stock, entry_type, qty)

    assert (response.status_code, response.json["qty"], stock.qty) == (
        201,
        expected_qty,
        expected_qty,
    )


def test_first_goods_receipt_of_a_size_creates_its_level(admin_client, stock):
    post_stock_entry(admin_client, stock, "goods_receipt", 3, size="L")

    assert list_levels(admin_client, pointId=stock.point_id) == [("M", 10), ("L", 3)]


def test_movement_uploaded_after_a_later_count_leaves_the_level(admin_client, device_client):
    stock = create_stock(device_client.point, qty=30)
    send_movement(device_client, build_issue(device_client, stock, qty=4))
    queued_issue = build_issue(device_client, stock)
    assert post_stock_entry(admin_client, stock, "count", 26).json["qty"] == 26
    assert post_stock_entry(admin_client, stock, "goods_receipt", 10).json["qty"] == 36

    send_movement(device_client, queued_issue)

    assert stock.qty == 36


def test_transfer_moves_stock_to_the_destination(admin_client, stock):
    destination_id = str(create_point().id)

    post_stock_entry(admin_client, stock, "transfer", 4, destinationPointId=destination_id)

    assert (stock.qty, list_levels(admin_client, pointId=destination_id)) == (6, [("M", 4)])


def test_transfer_beyond_the_level_changes_neither_point(admin_client, stock):
    response = post_stock_entry(
        admin_client, stock, "transfer", 11, destinationPointId=str(create_point().id)
    )

    assert (response.json["code"], list_levels(admin_client)) == ("out_of_stock", [("M", 10)])


def test_concurrent_transfers_in_opposite_directions_do_not_deadlock(admin_client):
    item = create_item()
    first, second = (create_stock(create_point(), item, qty=10) for _ in range(2))
    bodies = [
        build_stock_entry(source, "transfer", 1, destinationPointId=str(destination.point_id))
        for source, destination in [(first, second), (second, first)] * 8
    ]

    responses = run_concurrently(
        [partial(admin_client.post, "/stock/entries", json=body) for body in bodies]
    )

    assert {response.status_code for response in responses} == {201}


@pytest.mark.parametrize(
    ("entry_type", "fields", "invalid_field"),
    [
        ("goods_receipt", {"qty": 0}, "qty"),
        ("count", {"qty": -1}, "qty"),
        ("count", {"size": "XXL"}, "size"),
        ("count", {"itemId": create_id()}, "itemId"),
        ("count", {"pointId": create_id()}, "pointId"),
        ("count", {"destinationPointId": create_id()}, "destinationPointId"),
        ("transfer", {}, "destinationPointId"),
        ("transfer", {"destinationPointId": create_id()}, "destinationPointId"),
        ("movement", {}, "entryType"),
    ],
)
def test_invalid_entry_names_its_field(admin_client, stock, entry_type, fields, invalid_field):
    response = admin_client.post(
        "/stock/entries", json=build_stock_entry(stock, entry_type, 1) | fields
    )

    assert (response.status_code, list(response.json["details"]["fields"])) == (
        422,
        [invalid_field],
    )


def test_transfer_to_the_same_point_is_invalid(admin_client, stock):
    response = post_stock_entry(
        admin_client, stock, "transfer", 1, destinationPointId=str(stock.point_id)
    )

    assert response.status_code == 422


def test_concurrent_copies_of_an_entry_are_recorded_once(admin_client, stock):
    body = build_stock_entry(stock, "goods_receipt", 5)

    responses = run_concurrently([partial(admin_client.post, "/stock/entries", json=body)] * 6)

    assert (Counter(response.status_code for response in responses), stock.qty) == (
        {201: 1, 200: 5},
        15,
    )


def test_same_entry_id_with_another_quantity_conflicts(admin_client, stock):
    entry_id = create_id()
    post_stock_entry(admin_client, stock, "goods_receipt", 5, id=entry_id)

    response = post_stock_entry(admin_client, stock, "goods_receipt", 6, id=entry_id)

    assert (response.json["code"], stock.qty) == ("stock_entry_id_conflict", 15)


def test_ledger_lists_changes_newest_first(admin_client, stock):
    post_stock_entry(admin_client, stock, "write_off", 2, note="Water damage")

    entries = admin_client.get(f"/stock/entries?pointId={stock.point_id}").json["items"]

    assert [(row["qtyChange"], row["qtyAfter"], row["note"]) for row in entries] == [
        (-2, 8, "Water damage"),
        (10, 10, None),
    ]


def test_ledger_is_searched_by_item(admin_client, device_client, stock):
    create_stock(device_client.point, create_item(name="Welding visor"))

    entries = admin_client.get(f"/stock/entries?pointId={stock.point_id}&q=visor").json["items"]

    assert [row["itemName"] for row in entries] == ["Welding visor"]


@pytest.mark.usefixtures("stock")
@pytest.mark.parametrize(
    "statement",
    [update(StockEntry).values(qty_change=1), delete(StockEntry)],
    ids=["update", "delete"],
)
def test_database_keeps_the_ledger_append_only(statement):
    with pytest.raises(DBAPIError, match="append-only"):
        db.session.execute(statement)


@pytest.mark.usefixtures("stock")
def test_database_refuses_a_negative_level():
    with pytest.raises(IntegrityError, match="qty_not_negative"):
        db.session.execute(update(Stock).values(qty=-1))


@pytest.mark.parametrize(("minimum_qty", "is_low"), [(9, False), (10, True), (None, False)])
def test_level_is_low_at_its_minimum(admin_client, stock, minimum_qty, is_low):
    set_minimum(admin_client, stock, minimum_qty)

    assert bool(list_levels(admin_client, onlyLow=True)) == is_low


def test_unstocked_sizes_can_be_listed_in_catalog_order(admin_client, stock):
    levels = list_levels(admin_client, pointId=stock.point_id, includeUnstocked=True)

    assert levels == [("S", 0), ("M", 10), ("L", 0)]


def test_levels_are_paged(admin_client, stock):
    query = {"pointId": stock.point_id, "includeUnstocked": True, "limit": 2}
    cursor = admin_client.get("/stock", query_string=query).json["nextCursor"]

    assert list_levels(admin_client, cursor=cursor, **query) == [("L", 0)]


def test_operator_lists_only_the_devices_point(device_client, stock):
    create_stock(create_point(), qty=3)

    assert list_levels(device_client) == [("M", stock.qty)]


def test_operator_cannot_ask_for_another_point(device_client):
    assert device_client.get(f"/stock?pointId={create_point().id}").status_code == 403

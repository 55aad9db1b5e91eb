from functools import partial

import pytest
from sqlalchemy import select

from kitpoint.extensions import db
from kitpoint.models.stock import Stock, StockEntry
from tests.support.factories import create_item, create_point
from tests.support.imports import list_errors, post_import

HEADER = "Point,SKU,Size,Quantity\r\n"
STOCK_CSV = f"{HEADER}NG-01,GLV-C5,m,120\r\nng-01,HLM-01,,32\r\nNG-01,BOT-S3,43,4.0\r\n"
EXPECTED_LEVELS = {"M": 120, "One size": 32, "43": 4}


@pytest.fixture
def import_stock(admin_client):
    create_point(code="NG-01", name="North Gate")
    create_item(sku="GLV-C5", sizes=["S", "M", "L"])
    create_item(sku="HLM-01", sizes=["One size"])
    create_item(sku="BOT-S3", sizes=["41", "42", "43"])
    return partial(post_import, admin_client, "stock")


def get_levels():
    return {stock.size: stock.qty for stock in db.session.scalars(select(Stock))}


def test_rows_set_the_levels(import_stock):
    import_stock(STOCK_CSV)

    assert get_levels() == EXPECTED_LEVELS


def test_second_import_leaves_the_same_levels(import_stock):
    import_stock(STOCK_CSV)

    response = import_stock(STOCK_CSV)

    assert (get_levels(), response.json["unchangedCount"]) == (EXPECTED_LEVELS, 3)


def test_row_is_a_count_in_the_ledger(import_stock):
    import_stock(f"{HEADER}NG-01,GLV-C5,M,10")

    import_stock(f"{HEADER}NG-01,GLV-C5,M,7")

    entries = db.session.scalars(select(StockEntry).order_by(StockEntry.id))
    assert [(entry.entry_type, entry.qty_change) for entry in entries] == [
        ("count", 10),
        ("count", -3),
    ]


def test_point_is_also_found_by_name(import_stock):
    import_stock(f"{HEADER}north gate,GLV-C5,M,5")

    assert get_levels() == {"M": 5}


@pytest.mark.parametrize(
    ("row", "expected_field", "expected_code"),
    [
        ("XX-01,GLV-C5,S,5", "point", "unknown_point"),
        ("NG-01,XXX,S,5", "sku", "unknown_sku"),
        ("NG-01,GLV-C5,XL,5", "size", "unknown_size"),
        ("NG-01,GLV-C5,,5", "size", "required"),
        ("NG-01,GLV-C5,S,", "qty", "required"),
        ("NG-01,GLV-C5,S,-1", "qty", "not_whole_number"),
        ("NG-01,GLV-C5,S,2.5", "qty", "not_whole_number"),
        ("NG-01,GLV-C5,S,1.23E+03", "qty", "scientific_notation"),
        ("NG-01,GLV-C5,S,1000001", "qty", "too_large"),
        ("ng-01,glv-c5,M,5", "sku", "duplicate"),
    ],
)
def test_invalid_row_is_reported_and_nothing_is_written(
    import_stock, row, expected_field, expected_code
):
    response = import_stock(STOCK_CSV + row)

    assert list_errors(response) == [(5, expected_field, expected_code)]
    assert get_levels() == {}


def test_stock_export_imports_again_with_no_change(admin_client, import_stock):
    import_stock(STOCK_CSV)
    export = admin_client.get("/exports/stock?format=xlsx&language=pt-BR")

    report = import_stock(export.data).json

    assert (report["errors"], report["createdCount"], report["updatedCount"]) == ([], 0, 0)

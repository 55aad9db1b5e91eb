from functools import partial

import pytest
from sqlalchemy import select

from kitpoint.extensions import db
from kitpoint.models.item import Item
from tests.support.factories import create_item, create_point
from tests.support.imports import list_errors, post_import
from tests.support.movement_factories import create_stock


@pytest.fixture
def import_catalog(admin_client):
    return partial(post_import, admin_client, "catalog")


def build_update(header, text):
    create_item(sku="GLV")
    return f'SKU,{header}\nGLV,"{text}"'


def test_new_skus_create_items(import_catalog):
    import_catalog(
        "SKU;Name;Sizes;Lifespan days;Requires return\r\n"
        "GLV-C5;Cut gloves;S, M, L;30;no\r\n"
        "HLM-01;Safety helmet;;730;Yes\r\n"
        "BOT-S3;Safety boots;41/42/43;365;TRUE\r\n"
    )

    items = db.session.scalars(select(Item).order_by(Item.lifespan_days))
    assert [(item.sku, item.sizes, item.requires_return) for item in items] == [
        ("GLV-C5", ["S", "M", "L"], False),
        ("BOT-S3", ["41", "42", "43"], True),
        ("HLM-01", ["One size"], True),
    ]


@pytest.mark.parametrize(
    ("header", "text", "field", "expected_value"),
    [
        ("Sizes", "S/M, L/XL", "sizes", ["S/M", "L/XL"]),
        ("Sizes", "8,5; 9", "sizes", ["8,5", "9"]),
        ("Sizes", "P M GG", "sizes", ["P", "M", "GG"]),
        ("Sizes", "Extra large", "sizes", ["Extra large"]),
        ("Sizes", "s, m, l, XL", "sizes", ["S", "M", "L", "XL"]),
        ("Tallas", "Talla única", "sizes", ["One size"]),
        ("Lifespan (days)", "1 825", "lifespanDays", 1825),
        ("Vida útil", "90,0", "lifespanDays", 90),
        ("Exige devolução", "Não", "requiresReturn", False),
        ("Categoria", "Mãos", "category", "hands"),
        ("Validade do CA", "31/03/2028", "certificateExpiresOn", "2028-03-31"),
        ("Certificate expiry", "2028-03-04", "certificateExpiresOn", "2028-03-04"),
    ],
)
def test_cell_is_read_as_people_write_it(import_catalog, header, text, field, expected_value):
    [row] = import_catalog(build_update(header, text)).json["previewRows"]

    assert row[field] == expected_value


@pytest.mark.parametrize(
    ("header", "text", "expected_code"),
    [
        ("Lifespan", "0", "too_small"),
        ("Lifespan", "1.825", "ambiguous_number"),
        ("Lifespan", "6 months", "not_whole_number"),
        ("Lifespan", "", "required"),
        ("Requires return", "maybe", "not_yes_or_no"),
        ("Category", "gloves", "unknown_category"),
        ("Sizes", "2010-08-09", "size_is_date"),
        ("Certificate expiry", "03/04/2028", "ambiguous_date"),
        ("Certificate expiry", "2028-02-30", "invalid_date"),
        ("Certificate expiry", "9999-12-31", "invalid_date"),
    ],
)
def test_unclear_cell_is_an_error(import_catalog, header, text, expected_code):
    [error] = import_catalog(build_update(header, text)).json["errors"]

    assert (error["line"], error["code"]) == (2, expected_code)


def test_lifespan_in_another_unit_is_not_read_as_days(import_catalog):
    response = import_catalog(build_update("Lifespan (months)", "6"))

    assert response.json["ignoredColumns"] == ["Lifespan (months)"]


def test_absent_columns_leave_their_fields_as_they_are(import_catalog):
    item = create_item(sku="GLV", sizes=["M"], certificate_number="CA 123")

    import_catalog("SKU,Name\nglv,Cut gloves")

    assert (item.name, item.sizes, item.certificate_number) == ("Cut gloves", ["M"], "CA 123")


def test_new_item_needs_a_lifespan_column(import_catalog):
    response = import_catalog("SKU,Name,Requires return\nGLV,Cut gloves,no")

    assert list_errors(response) == [(1, "lifespanDays", "missing_column")]


def test_size_with_stock_cannot_be_left_out(import_catalog):
    create_stock(create_point(), create_item(sku="GLV"), size="M")

    assert list_errors(import_catalog("SKU,Sizes\nGLV,S/L")) == [(2, "sizes", "size_in_stock")]

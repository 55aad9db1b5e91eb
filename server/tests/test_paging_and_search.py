import pytest

from kitpoint.extensions import db
from kitpoint.models.point import Point
from kitpoint.services.paging import encode_cursor
from tests.support.factories import create_point

POINT_ID = "00000000-0000-0000-0000-000000000000"


def get_page(client, **query):
    return client.get("/points", query_string=query).json


def list_names(client, **query):
    return [item["name"] for item in get_page(client, **query)["items"]]


@pytest.mark.parametrize("limit", [1, 2, 5, 6])
def test_pages_hold_every_row_once(admin_client, limit):
    codes = [create_point(name="Same name", code=f"C{index}").code for index in range(5)]

    pages = [get_page(admin_client, limit=limit)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_page(admin_client, limit=limit, cursor=cursor))

    assert [item["code"] for page in pages for item in page["items"]] == codes


def test_limit_above_the_maximum_gives_a_page_of_500(admin_client):
    db.session.add_all(Point(name="Dock", code=f"C{index}") for index in range(501))

    assert len(list_names(admin_client, limit=1000)) == 500


def test_row_inserted_before_the_cursor_does_not_shift_the_next_page(admin_client):
    create_point(name="B")
    create_point(name="C")
    cursor = get_page(admin_client, limit=1)["nextCursor"]

    create_point(name="A")

    assert list_names(admin_client, cursor=cursor) == ["C"]


@pytest.mark.parametrize(
    "cursor",
    ["é", "NQ==", encode_cursor([]), encode_cursor(["a", "b"]), encode_cursor(["\0", POINT_ID])],
)
def test_malformed_cursor_is_refused(admin_client, cursor):
    assert get_page(admin_client, cursor=cursor)["details"]["fields"] == {"cursor": "invalid"}


def test_names_sort_without_case_and_accents(admin_client):
    for name in ("Zinc", "Área", "bay"):
        create_point(name=name)

    assert list_names(admin_client) == ["Área", "bay", "Zinc"]


@pytest.mark.parametrize("term", ["SAO JOAO", "joão são", "lodz", "СКЛАД"])
def test_search_ignores_case_accents_and_word_order(admin_client, term):
    create_point(name="São João Łódź склад")
    create_point(name="Other")

    assert list_names(admin_client, q=term) == ["São João Łódź склад"]


@pytest.mark.parametrize("term", ["%", "_", "\\", "'", "％", "＿", "＼"])
def test_search_takes_punctuation_literally(admin_client, term):
    create_point(name=f"Bay {term}")
    create_point(name="Other")

    assert list_names(admin_client, q=term) == [f"Bay {term}"]

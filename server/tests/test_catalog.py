import pytest

from kitpoint.models.stock import Stock
from tests.support.factories import create_item, create_point, save_record

HELMET = {
    "sku": "H-1",
    "name": "Helmet",
    "sizes": ["M"],
    "lifespanDays": 365,
    "requiresReturn": True,
}


def test_created_item_keeps_its_fields(admin_client):
    body = HELMET | {
        "category": "head",
        "certificateNumber": "CA 1",
        "certificateExpiresOn": "2030-05-01",
    }

    item_id = admin_client.post("/catalog", json=body).json["id"]

    assert admin_client.get(f"/catalog/{item_id}").json == body | {"id": item_id, "active": True}


def test_item_without_sizes_has_one_size(admin_client):
    assert admin_client.post("/catalog", json=HELMET | {"sizes": []}).json["sizes"] == ["One size"]


def test_repeated_size_is_stored_once(admin_client):
    response = admin_client.post("/catalog", json=HELMET | {"sizes": ["M", "L", " M "]})

    assert response.json["sizes"] == ["M", "L"]


def test_sku_is_unique(admin_client):
    create_item(sku=HELMET["sku"])

    response = admin_client.post("/catalog", json=HELMET)

    assert response.json["details"]["fields"] == {"sku": "already_exists"}


@pytest.mark.parametrize(("days", "expected_code"), [(0, "too_small"), (10**12, "too_large")])
def test_lifespan_is_bounded(admin_client, days, expected_code):
    response = admin_client.post("/catalog", json=HELMET | {"lifespanDays": days})

    assert response.json["details"]["fields"] == {"lifespanDays": expected_code}


def test_certificate_can_be_cleared(admin_client):
    item = create_item(certificate_number="CA 1")

    admin_client.patch(f"/catalog/{item.id}", json={"certificateNumber": None})

    assert item.certificate_number is None


@pytest.mark.parametrize(("qty", "expected_sizes"), [(1, ["M", "L"]), (0, ["L"])])
def test_size_can_be_removed_only_without_stock(admin_client, qty, expected_sizes):
    item = create_item(sizes=["M", "L"])
    save_record(Stock(point_id=create_point().id, item_id=item.id, size="M", qty=qty))

    admin_client.patch(f"/catalog/{item.id}", json={"sizes": ["L"]})

    assert item.sizes == expected_sizes


@pytest.mark.parametrize("query", ["q=helm", "category=head", "active=false"])
def test_catalog_is_filtered(admin_client, query):
    create_item(name="Helmet", category="head", active=False)
    create_item(name="Gloves")

    items = admin_client.get(f"/catalog?{query}").json["items"]

    assert [item["name"] for item in items] == ["Helmet"]


def test_sizes_that_differ_only_in_case_are_one_size(admin_client):
    item = create_item()

    response = admin_client.patch(f"/catalog/{item.id}", json={"sizes": ["M", "m", "L"]})

    assert response.json["sizes"] == ["M", "L"]

import io

import pytest
from pypdf import PdfReader

from kitpoint.services.media import delete_employee_media
from tests.support.employee_factories import create_employee
from tests.support.factories import configure_organisation, create_item
from tests.support.movement_factories import (
    build_image,
    build_issue,
    build_movement,
    build_out_line,
    create_assignment,
    create_id,
    create_stock,
    send_movement,
    upload_media,
)


def get_pages(client, employee, **query):
    response = client.get(f"/employees/{employee.id}/equipment-record", query_string=query)
    assert response.mimetype == "application/pdf"
    return PdfReader(io.BytesIO(response.data)).pages


def get_page_text(page):
    return " ".join(page.extract_text().split())


def get_text(client, employee, **query):
    return " ".join(get_page_text(page) for page in get_pages(client, employee, **query))


def sign_issue(client, employee, stock=None, **fields):
    body = build_issue(client, stock or create_stock(client.point), employee, **fields)
    movement = send_movement(client, body)
    upload_media(client, body["id"], body["signatureId"], build_image(colour="black"))
    return movement


def test_record_names_the_organisation_and_the_employee(admin_client):
    configure_organisation(name="Acme Steel")
    employee = create_employee(name="Marta Silva", badge_no="00417", department="Welding")

    text = get_text(admin_client, employee)

    assert "Acme Steel" in text
    assert "Marta Silva 00417 Welding" in text


def test_record_without_movements_says_so(admin_client):
    assert "No movement has been recorded" in get_text(admin_client, create_employee())


def test_movement_shows_what_was_signed_at_handover(admin_client, device_client):
    employee = create_employee()
    item = create_item(name="Helmet", sku="HLM", certificate_number="CA 498")
    stock = create_stock(device_client.point, item, size="L")
    sign_issue(device_client, employee, stock, qty=2, declaration="I will wear it.")
    admin_client.patch(f"/catalog/{item.id}", json={"name": "Hard hat", "certificateNumber": "X"})

    text = get_text(admin_client, employee)

    assert "Helmet HLM L 2 CA 498 Issued" in text
    assert "I will wear it." in text


def test_movement_time_is_in_the_organisations_time_zone(admin_client, device_client):
    configure_organisation(time_zone="America/Sao_Paulo")
    employee = create_employee()
    sign_issue(device_client, employee, createdAt="2024-03-02T01:30:00Z")

    assert "Issue · 1 Mar 2024, 22:30" in get_text(admin_client, employee)


def test_signature_is_embedded(admin_client, device_client):
    employee = create_employee()
    sign_issue(device_client, employee)

    assert len(get_pages(admin_client, employee)[0].images) == 1


def test_signature_that_never_arrived_is_marked(admin_client, device_client):
    employee = create_employee()
    stock = create_stock(device_client.point)
    send_movement(device_client, build_issue(device_client, stock, employee))

    assert "Signature not on file" in get_text(admin_client, employee)


def test_signature_whose_file_is_lost_is_marked(admin_client, device_client):
    employee = create_employee()
    sign_issue(device_client, employee)
    delete_employee_media(employee.id)

    assert "Signature not on file" in get_text(admin_client, employee)


def test_signature_without_strokes_is_marked(admin_client, device_client):
    employee = create_employee()
    body = build_issue(device_client, create_stock(device_client.point), employee)
    send_movement(device_client, body)
    upload_media(device_client, body["id"], body["signatureId"], build_image(colour="white"))

    assert "Signature not on file" in get_text(admin_client, employee)


def test_reversal_is_marked_with_its_author_and_reason(admin_client, device_client):
    employee = create_employee()
    movement = sign_issue(device_client, employee)
    admin_client.post(f"/movements/{movement.id}/reverse", json={"reason": "Wrong person"})

    text = get_text(admin_client, employee)

    assert "REVERSED on" in text
    assert f"by {admin_client.operator.name} · Wrong person" in text


def test_rejected_movement_is_marked_as_not_applied(admin_client, device_client):
    employee = create_employee()
    stock = create_stock(device_client.point, qty=1)
    send_movement(device_client, build_issue(device_client, stock, employee, qty=2), 409)

    assert "NOT APPLIED" in get_text(admin_client, employee)


def test_closure_without_a_signature_is_listed_with_its_reason(admin_client):
    employee = create_employee()
    assignment = create_assignment(employee)
    admin_client.post(f"/assignments/{assignment.id}/close", json={"reason": "Burnt"})

    assert "Burnt" in get_text(admin_client, employee).partition("without a signature")[2]


def test_every_page_is_numbered_and_names_the_employee(admin_client, device_client):
    employee = create_employee(name="Marta Silva", badge_no="00417")
    for _ in range(8):
        sign_issue(device_client, employee)

    texts = [get_page_text(page) for page in get_pages(admin_client, employee)]

    assert len(texts) > 1
    for number, text in enumerate(texts, start=1):
        assert f"Marta Silva · Badge 00417 Page {number} of {len(texts)}" in text


def test_movement_longer_than_a_page_loses_no_text(admin_client, device_client):
    employee = create_employee()
    stock = create_stock(device_client.point, create_item(certificate_number="CA-1"), qty=50)
    lines = [build_out_line(stock) for _ in range(50)]
    body = build_movement(device_client, "issue", employee.id, lines, declaration="agreed\n" * 200)
    send_movement(device_client, body)

    text = get_text(admin_client, employee)

    assert (text.count("CA-1"), text.count("agreed")) == (50, 200)


@pytest.mark.parametrize(
    "name",
    ["Łukasz Nguyễn Conceição", "Ελένη Παπαδοπούλου", "Ґанна Щербакова", "{nb} **a** (b) \\"],
)
def test_name_prints_as_written(admin_client, name):
    assert name in get_text(admin_client, create_employee(name=name))


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Wei 陈", "Wei [U+9648]"), ("Omar ع", "Omar [U+0639]"), ("A\u00adB", "A[U+00AD]B")],
)
def test_unprintable_character_is_shown_as_its_code_point(admin_client, name, expected):
    text = get_text(admin_client, create_employee(name=name))

    assert expected in text
    assert "shown as its Unicode number" in text


@pytest.mark.parametrize(
    ("language", "expected"),
    [("es", "Registro de equipos de protección"), ("pt-BR", "Ficha de equipamentos de proteção")],
)
def test_record_is_translated(admin_client, language, expected):
    assert expected in get_text(admin_client, create_employee(), language=language)


def test_record_of_a_deleted_employee_is_anonymous(admin_client, device_client):
    employee = create_employee(name="Marta Silva")
    sign_issue(device_client, employee)
    admin_client.delete(f"/employees/{employee.id}")

    text = get_text(admin_client, employee)

    assert "Deleted employee" in text
    assert "Marta" not in text


def test_unknown_employee_has_no_record(admin_client):
    assert admin_client.get(f"/employees/{create_id()}/equipment-record").status_code == 404

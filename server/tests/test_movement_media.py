import errno
import io
import os

import pytest
from PIL import Image

from kitpoint.services.media import MAX_IMAGE_BYTES
from tests.support.client import create_client
from tests.support.factories import (
    create_device,
    create_operator,
)
from tests.support.movement_factories import (
    build_image,
    build_issue,
    build_photos,
    create_id,
    create_stock,
    send_movement,
    upload_media,
)


@pytest.fixture
def movement(device_client):
    stock = create_stock(device_client.point)
    return send_movement(device_client, build_issue(device_client, stock, photos=build_photos()))


def upload_signature(client, movement, content=None):
    return upload_media(client, movement.id, movement.signature_id, content)


def get_signature(client, movement):
    return client.get(f"/movements/{movement.id}/media/{movement.signature_id}")


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


@pytest.mark.parametrize(
    ("image_format", "mime_type"), [("PNG", "image/png"), ("JPEG", "image/jpeg")]
)
def test_uploaded_image_is_served_unchanged(
    device_client, admin_client, movement, image_format, mime_type
):
    content = build_image(image_format)
    upload_media(device_client, movement.id, movement.photos[0].id, content)

    response = admin_client.get(f"/movements/{movement.id}/media/{movement.photos[0].id}")

    assert (response.data, response.mimetype) == (content, mime_type)


def test_same_bytes_again_succeed_and_store_one_file(device_client, movement, media_directory):
    upload_signature(device_client, movement)

    assert upload_signature(device_client, movement).status_code == 200
    assert len(list_files(media_directory)) == 1


def test_other_bytes_conflict_and_keep_the_original(device_client, movement):
    upload_signature(device_client, movement, build_image(colour="white"))

    response = upload_signature(device_client, movement, build_image(colour="black"))

    assert (response.status_code, response.json["code"]) == (409, "media_conflict")
    assert get_signature(device_client, movement).data == build_image(colour="white")


def test_rejected_movement_keeps_its_signature(device_client):
    body = build_issue(device_client, create_stock(device_client.point, qty=0))
    movement = send_movement(device_client, body, 409)

    upload_signature(device_client, movement)

    assert get_signature(device_client, movement).status_code == 200


def test_media_that_the_movement_did_not_announce_is_refused(device_client, movement):
    assert upload_media(device_client, movement.id, create_id()).status_code == 404


def test_media_is_not_found_before_its_upload(device_client, movement):
    assert get_signature(device_client, movement).status_code == 404


def test_another_device_cannot_upload_media(movement):
    other_client = create_client(create_operator(), create_device())

    assert upload_signature(other_client, movement).status_code == 404


def test_another_device_cannot_read_media(device_client, movement):
    upload_signature(device_client, movement)
    other_client = create_client(create_operator(), create_device())

    assert get_signature(other_client, movement).status_code == 404


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"not an image",
        build_image("GIF"),
        build_image("PNG")[:-20],
        build_image("JPEG", size=(600, 600))[:-500],
    ],
    ids=["empty", "text", "gif", "truncated png", "truncated jpeg"],
)
def test_upload_must_be_a_complete_jpeg_or_png(device_client, movement, content):
    response = upload_signature(device_client, movement, content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")


def test_image_over_10_megabytes_is_refused(device_client, movement):
    response = upload_signature(device_client, movement, bytes(MAX_IMAGE_BYTES + 1))

    assert (response.status_code, response.json["details"]) == (413, {"maxBytes": MAX_IMAGE_BYTES})


def test_image_over_50_megapixels_is_refused(device_client, movement):
    buffer = io.BytesIO()
    Image.new("1", (10_000, 5_001)).save(buffer, "PNG")

    response = upload_signature(device_client, movement, buffer.getvalue())

    assert (response.status_code, response.json["details"]) == (413, {"maxPixels": 50_000_000})


def test_full_disk_answers_503_and_leaves_no_file(
    device_client, movement, media_directory, monkeypatch
):
    def fail_with_full_disk(*_arguments):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "replace", fail_with_full_disk)

    assert upload_signature(device_client, movement).status_code == 503
    assert (list_files(media_directory), movement.media[0].uploaded_at) == ([], None)

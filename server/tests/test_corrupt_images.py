"""Damaged images never cause a server error, on any route that decodes one."""

import io

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from PIL import Image

from tests.sample_faces import build_photo, encode_exif_rotated_jpeg
from tests.support.employee_factories import create_employee
from tests.support.faces import build_signature, post_match, put_face
from tests.support.movement_factories import build_issue, create_stock, send_movement, upload_media

INTACT_IMAGES = [
    build_signature(),
    encode_exif_rotated_jpeg(Image.open(io.BytesIO(build_signature())).getchannel("A")),
]

seeded_examples = settings(
    max_examples=40, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck)
)


@st.composite
def draw_damaged_image(draw):
    content = draw(st.sampled_from(INTACT_IMAGES))
    index = draw(st.integers(0, len(content)))
    noise = draw(st.binary(max_size=8))
    is_truncated = draw(st.booleans())
    return content[:index] + noise + (b"" if is_truncated else content[index + len(noise) :])


@seeded_examples
@given(image=draw_damaged_image())
def test_damaged_frame_is_refused(device_client, image):
    assert post_match(device_client, image).status_code in {413, 422}


@seeded_examples
@given(image=draw_damaged_image())
def test_damaged_consent_signature_is_stored_or_refused(admin_client, image):
    photos = [build_photo("astronaut", "enrolment")]

    response = put_face(admin_client, create_employee().id, photos, image or b"?")

    assert response.status_code in {200, 413, 422}


@seeded_examples
@given(image=draw_damaged_image())
def test_record_is_printed_after_the_upload_of_a_damaged_signature(
    admin_client, device_client, image
):
    body = build_issue(device_client, create_stock(device_client.point))
    send_movement(device_client, body)

    upload = upload_media(device_client, body["id"], body["signatureId"], image)
    record = admin_client.get(f"/employees/{body['employeeId']}/equipment-record")

    assert upload.status_code in {200, 413, 422}
    assert record.status_code == 200

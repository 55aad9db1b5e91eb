"""Requests to the face routes, and templates that need no photo."""

import io

import numpy as np
from PIL import Image, ImageDraw

from kitpoint.clock import get_current_time
from kitpoint.services.faces.encoder import EMBEDDING_SIZE
from kitpoint.services.faces.templates import store_template
from tests.sample_faces import build_photo
from tests.support.employee_factories import create_employee
from tests.support.factories import save_record

CONSENT_TEXT = "I agree to be identified by my face."


def build_signature(has_strokes=True):
    image = Image.new("RGBA", (300, 120))
    if has_strokes:
        ImageDraw.Draw(image).line([(20, 90), (90, 20), (160, 100), (280, 40)], "black", width=3)
    buffer = io.BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()


def put_face(client, employee_id, images, signature=None):
    data = {
        "images": [(io.BytesIO(image), "face.jpg") for image in images],
        "consentSignature": (io.BytesIO(signature or build_signature()), "consent.png"),
        "consentText": CONSENT_TEXT,
    }
    return client.put(f"/employees/{employee_id}/face", data=data)


def create_enrolled_employee(admin_client, face="astronaut", **columns):
    employee = create_employee(**columns)
    images = [build_photo(face, "enrolment"), build_photo(face, "second_enrolment")]
    response = put_face(admin_client, employee.id, images)
    assert response.status_code == 200, response.json
    return employee


def create_employee_with_template(embedding=None, **columns):
    """Return an employee with a made-up template and no consent record."""
    employee = create_employee(face_consent_at=get_current_time(), **columns)
    if embedding is None:
        embedding = np.ones(EMBEDDING_SIZE, np.float32)
    store_template(employee.id, embedding, b"jpeg")
    return save_record(employee)


def post_match(client, image):
    return client.post("/faces/match", data={"image": (io.BytesIO(image), "frame.jpg")})


def list_matched_ids(client, face="astronaut"):
    response = post_match(client, build_photo(face, "probe"))
    return [candidate["employeeId"] for candidate in response.json["candidates"]]

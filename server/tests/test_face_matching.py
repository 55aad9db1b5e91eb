import io
from functools import partial

import pytest
from PIL import ExifTags, Image

from kitpoint.extensions import db
from kitpoint.services.faces.encoder import encode_largest_face
from kitpoint.services.faces.images import read_photo
from kitpoint.services.faces.scoring import normalise_vector
from tests.sample_faces import (
    build_faceless_photo,
    build_photo,
    encode_exif_rotated_jpeg,
    encode_jpeg,
)
from tests.support.client import run_concurrently
from tests.support.faces import (
    create_employee_with_template,
    create_enrolled_employee,
    list_matched_ids,
    post_match,
)
from tests.support.factories import configure_organisation
from tests.support.movement_factories import build_issue, create_stock, send_movement

PROBE = build_photo("astronaut", "probe")


def open_probe(face="astronaut"):
    return Image.open(io.BytesIO(build_photo(face, "probe")))


def list_scores(response):
    return [(item["employeeId"], item["score"]) for item in response.json["candidates"]]


def test_enrolled_employee_is_identified_from_another_photo(admin_client, device_client):
    employee = create_enrolled_employee(admin_client, name="Marta Silva")
    create_enrolled_employee(admin_client, "grace_hopper")

    [candidate] = post_match(device_client, PROBE).json["candidates"]

    assert (candidate["employeeId"], candidate["name"]) == (str(employee.id), "Marta Silva")
    assert candidate["score"] >= 0.8


def test_stranger_whose_raw_cosine_exceeds_the_threshold_is_not_accepted(
    admin_client, device_client
):
    create_enrolled_employee(admin_client, "astronaut")
    enrolled, stranger = (
        normalise_vector(encode_largest_face(read_photo(build_photo(face, "probe"))).embedding)
        for face in ["astronaut", "grace_hopper"]
    )

    assert enrolled @ stranger > 0.8
    assert list_matched_ids(device_client, "grace_hopper") == []


def test_nobody_matches_before_the_first_enrolment(device_client):
    assert list_matched_ids(device_client) == []


def test_two_similar_faces_are_both_candidates(admin_client, device_client):
    twins = [create_enrolled_employee(admin_client) for _ in range(2)]

    assert set(list_matched_ids(device_client)) == {str(twin.id) for twin in twins}


def test_exif_rotated_photo_matches_like_an_upright_one(admin_client, device_client):
    employee = create_enrolled_employee(admin_client)
    rotated = encode_exif_rotated_jpeg(open_probe())

    [(_, upright_score)] = list_scores(post_match(device_client, PROBE))

    expected = [(str(employee.id), pytest.approx(upright_score, abs=0.01))]
    assert list_scores(post_match(device_client, rotated)) == expected


def test_largest_face_in_the_frame_is_the_one_matched(admin_client, device_client):
    employee = create_enrolled_employee(admin_client)
    create_enrolled_employee(admin_client, "grace_hopper")
    frame = Image.new("RGB", (1040, 640))
    frame.paste(open_probe("grace_hopper").resize((320, 320)))
    frame.paste(open_probe(), (400, 0))

    [(matched_id, _)] = list_scores(post_match(device_client, encode_jpeg(frame)))

    assert matched_id == str(employee.id)


def test_concurrent_matches_give_the_same_results_as_sequential_ones(admin_client, device_client):
    faces = ["astronaut", "grace_hopper"]
    for face in faces:
        create_enrolled_employee(admin_client, face)
    probes = [build_photo(face, "probe") for face in faces]
    expected = [list_scores(post_match(device_client, probe)) for probe in probes]

    responses = run_concurrently(
        [partial(post_match, device_client, probe) for probe in probes * 8]
    )

    assert [list_scores(response) for response in responses] == expected * 8


@pytest.mark.parametrize(
    "frame",
    [
        pytest.param(build_faceless_photo(), id="gradient"),
        pytest.param(encode_jpeg(Image.new("RGB", (1, 1))), id="one pixel"),
        pytest.param(encode_jpeg(Image.new("CMYK", (60_000, 2))), id="strip"),
    ],
)
def test_frame_without_a_face_is_refused(device_client, frame):
    response = post_match(device_client, frame)

    assert (response.status_code, response.json["code"]) == (422, "no_face_detected")


@pytest.mark.parametrize("frame", [b"", b"not an image"])
def test_file_that_is_no_image_is_refused(device_client, frame):
    assert post_match(device_client, frame).json["code"] == "invalid_image"


def test_truncated_image_is_refused_after_the_models_have_loaded(device_client):
    post_match(device_client, PROBE)

    assert post_match(device_client, PROBE[: len(PROBE) // 2]).json["code"] == "invalid_image"


def test_image_with_damaged_exif_data_is_refused(device_client):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.XResolution: 72.0})
    resolution_tag, make_tag = b"\x01\x1a", b"\x01\x0f"
    numeric_make = exif.tobytes().replace(resolution_tag, make_tag)

    response = post_match(device_client, encode_jpeg(open_probe(), exif=numeric_make))

    assert response.json["code"] == "invalid_image"


def test_image_of_more_than_50_megapixels_is_refused(device_client):
    response = post_match(device_client, encode_jpeg(Image.new("L", (8000, 6300))))

    assert (response.status_code, response.json["code"]) == (413, "image_too_large")


def test_matching_is_refused_while_the_organisation_has_it_off(device_client):
    configure_organisation(face_matching_enabled=False)

    assert post_match(device_client, PROBE).json["code"] == "face_matching_disabled"


def test_frame_is_not_stored(admin_client, device_client, media_directory):
    create_enrolled_employee(admin_client)

    post_match(device_client, PROBE)

    assert list(media_directory.iterdir()) == []


def test_match_token_makes_the_movement_face_identified(device_client, use_face_matcher):
    employee = create_employee_with_template()
    scores = {employee.id: 0.91}
    use_face_matcher(lambda _frame: scores)
    [candidate] = post_match(device_client, b"frame").json["candidates"]
    stock = create_stock(device_client.point)

    body = build_issue(
        device_client, stock, employee, identMethod="face", matchToken=candidate["matchToken"]
    )
    movement = send_movement(device_client, body)

    assert (movement.ident_method, movement.face_score) == ("face", 0.91)


def test_no_database_connection_is_held_while_a_frame_is_matched(device_client, use_face_matcher):
    connection_counts = []

    def count_connections(_frame):
        connection_counts.append(db.engine.pool.checkedout())
        return {}

    use_face_matcher(count_connections)

    post_match(device_client, build_photo("astronaut", "probe"))

    assert connection_counts == [0]

import uuid
from datetime import UTC, datetime, timedelta

import pytest

from kitpoint.services.faces.match_tokens import create_match_token, verify_match_token

IDS = {"employee_id": uuid.uuid4(), "device_id": uuid.uuid4()}
MATCHED_AT = datetime(2020, 3, 1, 6, tzinfo=UTC)


@pytest.fixture
def token():
    return create_match_token(**IDS, score=0.91, matched_at=MATCHED_AT)


@pytest.mark.parametrize(
    ("minutes_after_match", "expected_score"), [(-10, None), (-1, 0.91), (60, 0.91), (61, None)]
)
def test_token_covers_handovers_in_the_hour_after_the_match(
    token, minutes_after_match, expected_score
):
    handed_over_at = MATCHED_AT + timedelta(minutes=minutes_after_match)

    assert verify_match_token(token, **IDS, handed_over_at=handed_over_at) == expected_score


@pytest.mark.parametrize("changed_id", IDS)
def test_token_is_bound_to_its_employee_and_device(token, changed_id):
    ids = IDS | {changed_id: uuid.uuid4()}

    assert verify_match_token(token, **ids, handed_over_at=MATCHED_AT) is None


def test_score_cannot_be_changed(token):
    other_payload, _, _ = create_match_token(**IDS, score=1, matched_at=MATCHED_AT).rpartition(".")
    _, _, signature = token.rpartition(".")

    assert (
        verify_match_token(f"{other_payload}.{signature}", **IDS, handed_over_at=MATCHED_AT) is None
    )


@pytest.mark.parametrize("malformed_token", [None, "", "abc", "a.b", "é.é"])
def test_malformed_token_is_not_valid(malformed_token):
    assert verify_match_token(malformed_token, **IDS, handed_over_at=MATCHED_AT) is None

from concurrent.futures import ThreadPoolExecutor, wait
from threading import Barrier, Event

import pytest

from kitpoint.api import concurrency
from kitpoint.api.concurrency import limit_concurrency

TIMEOUT_SECONDS = 30


def test_call_past_the_limit_waits_for_the_running_one(monkeypatch):
    monkeypatch.setattr(concurrency, "MAX_WAIT_SECONDS", TIMEOUT_SECONDS)
    call = limit_concurrency(lambda function: function(), max_count=1)
    has_second_run = Event()

    with ThreadPoolExecutor(1) as executor:

        def start_second_call():
            return wait([executor.submit(call, has_second_run.set)], timeout=0.1).done

        assert not call(start_second_call)

    assert has_second_run.is_set()


def test_blocked_call_does_not_block_the_next_one(monkeypatch):
    monkeypatch.setattr(concurrency, "MAX_WAIT_SECONDS", 0.01)
    wait_for_other_call = limit_concurrency(Barrier(2).wait, max_count=1)

    with ThreadPoolExecutor(2) as executor:
        arrival_indices = executor.map(wait_for_other_call, [TIMEOUT_SECONDS] * 2)

    assert sorted(arrival_indices) == [0, 1]


def test_failed_call_releases_its_slot(monkeypatch):
    # Without a timeout, a leaked slot would block the second call.
    monkeypatch.setattr(concurrency, "MAX_WAIT_SECONDS", None)
    parse_integer = limit_concurrency(int, max_count=1)

    with pytest.raises(ValueError, match="invalid literal"):
        parse_integer("x")

    assert parse_integer("1") == 1

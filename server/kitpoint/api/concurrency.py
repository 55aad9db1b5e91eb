"""Queues the requests of a busy route within one worker."""

import threading
from collections.abc import Callable
from functools import wraps

MAX_WAIT_SECONDS = 0.5


def limit_concurrency[**P, T](function: Callable[P, T], max_count: int) -> Callable[P, T]:
    """Return `function`, limited to `max_count` concurrent calls.

    Threads hand over the GIL at every database call, so many at once use more CPU for the same
    work. A call that has waited `MAX_WAIT_SECONDS` runs anyway, because the running ones may be
    blocked on a row lock or a slow client.
    """
    semaphore = threading.Semaphore(max_count)

    @wraps(function)
    def call_function(*args: P.args, **kwargs: P.kwargs) -> T:
        is_acquired = semaphore.acquire(timeout=MAX_WAIT_SECONDS)
        try:
            return function(*args, **kwargs)
        finally:
            if is_acquired:
                semaphore.release()

    return call_function

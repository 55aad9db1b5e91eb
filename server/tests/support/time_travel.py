from datetime import timedelta

import time_machine

from kitpoint.clock import get_current_time


def advance_clock(**duration):
    """Return a context manager in which the time is `timedelta(**duration)` later."""
    return time_machine.travel(get_current_time() + timedelta(**duration))

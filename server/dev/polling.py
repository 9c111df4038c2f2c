import time
from collections.abc import Callable
from typing import TypeVar

POLL_INTERVAL_SECONDS = 0.1

ResultT = TypeVar("ResultT")


def wait_until(predicate: Callable[[], ResultT], timeout_seconds: float = 120) -> ResultT:
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate is still false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result

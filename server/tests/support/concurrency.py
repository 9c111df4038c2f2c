import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(function, count):
    """Call `function(index)` from `count` threads that start together, and return the results."""
    barrier = Barrier(count)

    def call_after_barrier(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(call_after_barrier, range(count)))


def wait_until(predicate, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"predicate still false after {timeout_seconds} s"
        time.sleep(0.05)
    return result

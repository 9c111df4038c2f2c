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

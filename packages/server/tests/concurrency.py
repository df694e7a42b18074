"""Runs requests at the same moment, each on its own thread and database connection."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(*functions):
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))

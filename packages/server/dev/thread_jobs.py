"""Runs the jobs on threads of the API process, which saves an e2e stack the start of Celery."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from threading import Event, Thread
from uuid import UUID

from sawa.jobs.schedule import JOBS
from sawa.runtime import Runtime

logger = logging.getLogger(__name__)


class ThreadJobQueue:
    # Assigned after construction, because the runtime holds this queue.
    runtime: Runtime

    def enqueue_job(self, job_function: Callable[..., None], *ids: UUID) -> None:
        Thread(target=job_function, args=(self.runtime, *ids), daemon=True).start()


@contextmanager
def run_periodic_jobs(runtime: Runtime) -> Iterator[None]:
    is_stopped = Event()

    def repeat_job(job_function: Callable[..., None], interval: timedelta) -> None:
        while not is_stopped.wait(interval.total_seconds()):
            try:
                job_function(runtime)
            except Exception:
                logger.exception("Job %s failed", job_function.__name__)

    threads = [
        Thread(target=repeat_job, args=(job.function, job.interval)) for job in JOBS if job.interval
    ]
    for thread in threads:
        thread.start()
    try:
        yield
    finally:
        is_stopped.set()
        for thread in threads:
            thread.join()

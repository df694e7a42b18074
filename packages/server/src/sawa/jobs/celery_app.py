"""Registers the jobs as Celery tasks and builds the beat schedule."""

import logging
from uuid import UUID

from celery import Celery

from sawa.adapters.job_queue import create_celery_client
from sawa.config.settings import Settings
from sawa.jobs.definition import Job
from sawa.jobs.schedule import JOBS
from sawa.runtime import Runtime

# Periodic runs that waited this many intervals are dropped: a newer one is already queued.
EXPIRY_INTERVAL_COUNT = 3

logger = logging.getLogger(__name__)


def register_job(celery: Celery, runtime: Runtime, job: Job) -> None:
    @celery.task(name=job.function.__name__, shared=False)
    def run_job(*ids: UUID) -> None:
        try:
            job.function(runtime, *ids)
        except Exception:
            # Celery's own record would quote the error's message.
            logger.exception("Job failed", extra={"job": job.function.__name__})

    if job.interval is not None:
        interval_seconds = job.interval.total_seconds()
        celery.add_periodic_task(
            interval_seconds,
            run_job.s(),
            name=run_job.name,
            queue=job.queue,
            expires=interval_seconds * EXPIRY_INTERVAL_COUNT,
        )


def declare_queues(settings: Settings) -> None:
    """Create the broker's tables and queues, which starting processes would race to create."""
    celery = create_celery_client(settings)
    with celery.connection_for_write() as connection:
        for queue_name in {job.queue for job in JOBS}:
            celery.amqp.queues[queue_name].bind(connection.default_channel).declare()


def create_celery_app(runtime: Runtime) -> Celery:
    celery = create_celery_client(runtime.settings)
    for job in JOBS:
        register_job(celery, runtime, job)
    return celery

"""Enqueues jobs for the Celery worker."""

from collections.abc import Callable
from typing import Protocol
from uuid import UUID

from celery import Celery

from sawa.config.settings import Settings


class JobQueue(Protocol):
    def enqueue_job(self, job_function: Callable[..., None], *ids: UUID) -> None:
        """Call `job_function(runtime, *ids)` in the worker. Enqueue only after the commit."""


def create_celery_client(settings: Settings) -> Celery:
    celery = Celery("sawa", broker=settings.broker_url)
    celery.conf.update(task_ignore_result=True, broker_connection_max_retries=None)
    if settings.broker_url.startswith("sqla+"):
        celery.conf.broker_transport_options = {"pool_pre_ping": True}
    return celery


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery_client(settings)

    def enqueue_job(self, job_function: Callable[..., None], *ids: UUID) -> None:
        self._celery.send_task(job_function.__name__, args=ids)

"""Describes a job independently of Celery."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import wraps

from sqlmodel import Session

from sawa.database.engine import open_transaction
from sawa.runtime import Runtime

DEFAULT_QUEUE = "celery"


@dataclass(frozen=True)
class Job:
    # Called with the runtime, then the ids that were enqueued.
    function: Callable[..., None]
    # None for a job that runs only when enqueued.
    interval: timedelta | None = None
    queue: str = DEFAULT_QUEUE


def wrap_in_transaction(service: Callable[[Session, datetime], None]) -> Callable[[Runtime], None]:
    """Make a job function of a service that needs only a session and the time."""

    @wraps(service)
    def run_service(runtime: Runtime) -> None:
        with open_transaction(runtime.engine) as session:
            service(session, runtime.clock.get_time())

    return run_service

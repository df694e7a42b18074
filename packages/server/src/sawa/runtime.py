"""The settings and adapters that an entry point injects into the API and the worker."""

from dataclasses import dataclass

from sqlalchemy import Engine

from sawa.adapters.clock import Clock, SystemClock
from sawa.adapters.job_queue import CeleryJobQueue, JobQueue
from sawa.adapters.mail import Mailer, SmtpMailer
from sawa.adapters.routing import Router
from sawa.adapters.valhalla import ValhallaRouter
from sawa.config.settings import Settings
from sawa.database.engine import create_database_engine


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    engine: Engine
    clock: Clock
    mailer: Mailer
    job_queue: JobQueue
    router: Router


def create_runtime(settings: Settings) -> Runtime:
    return Runtime(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        job_queue=CeleryJobQueue(settings),
        router=ValhallaRouter(settings.valhalla_url),
    )

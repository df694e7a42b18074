"""The development job entry point: `celery --app dev.worker worker`."""

from dataclasses import replace

from dev.clock import AdjustableClock
from dev.settings import CLOCK_OFFSET_PATH, DevelopmentSettings
from sawa.jobs.celery_app import create_celery_app
from sawa.runtime import create_runtime

runtime = replace(create_runtime(DevelopmentSettings()), clock=AdjustableClock(CLOCK_OFFSET_PATH))
app = create_celery_app(runtime)

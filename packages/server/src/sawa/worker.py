"""The production job entry point: `celery --app sawa.worker worker`."""

from sawa.config.settings import Settings
from sawa.jobs.celery_app import create_celery_app
from sawa.runtime import create_runtime

app = create_celery_app(create_runtime(Settings()))

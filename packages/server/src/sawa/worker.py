"""The production job entry point: `celery --app sawa.worker worker`."""

from celery.signals import setup_logging

from sawa.config.logs import configure_logging
from sawa.config.settings import Settings
from sawa.jobs.celery_app import create_celery_app
from sawa.runtime import create_runtime


@setup_logging.connect
def replace_celery_logging(**_options: object) -> None:
    configure_logging()


app = create_celery_app(create_runtime(Settings()))

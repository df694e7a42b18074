"""Settings for a stack that can run beside others: its own database, directory and ports."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from pydantic import SecretStr

from dev.databases import create_temporary_database
from dev.processes import find_free_port
from sawa.config.settings import Settings
from sawa.region.valhalla_config import LOOPBACK_HOST


@contextmanager
def create_temporary_settings() -> Iterator[Settings]:
    with create_temporary_database() as database_url, TemporaryDirectory() as region_directory:
        yield Settings(
            database_url=database_url,
            celery_broker_url=f"sqla+{database_url}",
            valhalla_url=f"http://{LOOPBACK_HOST}:{find_free_port()}",
            region_directory=Path(region_directory),
            secret_key=SecretStr(secrets.token_hex()),
            mail_sender="sawa@example.com",
            smtp_host=LOOPBACK_HOST,
            smtp_port=find_free_port(),
            smtp_username="",
            smtp_starttls=False,
        )


def get_valhalla_port(settings: Settings) -> int:
    return int(settings.valhalla_url.rpartition(":")[2])

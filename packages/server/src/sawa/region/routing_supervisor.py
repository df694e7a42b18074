"""Keeps Valhalla running on the current region."""

import logging
import time
from typing import NoReturn
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from sawa.config.settings import RegionSettings
from sawa.database.engine import create_database_engine, open_transaction
from sawa.errors.routing import RegionError
from sawa.region.files import get_region_files
from sawa.region.valhalla_process import run_valhalla
from sawa.services.regions import find_region

POLL_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


def read_region_id(engine: Engine) -> UUID | None:
    """Return None if no region is imported or the database is unavailable."""
    try:
        with open_transaction(engine) as session:
            region = find_region(session)
    except OperationalError as error:
        logger.warning("Reading the region failed: %s", error.orig)
        return None
    return None if region is None else region.id


def wait_for_region_id(engine: Engine) -> UUID:
    region_id = read_region_id(engine)
    if region_id is None:
        logger.warning("Waiting for a region; run `sawa import-region`")
    while region_id is None:
        time.sleep(POLL_INTERVAL_SECONDS)
        region_id = read_region_id(engine)
    return region_id


def supervise_routing(settings: RegionSettings) -> NoReturn:
    """Restart Valhalla whenever it exits or the region changes, until an exception interrupts."""
    port = urlsplit(settings.valhalla_url).port
    if port is None:
        raise RegionError("VALHALLA_URL must name a port, as in http://127.0.0.1:8002")
    engine = create_database_engine(settings.database_url)
    region_id = wait_for_region_id(engine)
    while True:
        served_region_id = region_id
        with run_valhalla(get_region_files(settings, region_id), port) as process:
            logger.info("Serving region %s on port %d", region_id, port)
            while process.poll() is None and region_id == served_region_id:
                time.sleep(POLL_INTERVAL_SECONDS)
                region_id = read_region_id(engine) or region_id

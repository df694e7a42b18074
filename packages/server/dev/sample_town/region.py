"""Imports the sample town with the code that imports a real region."""

from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import NullPool
from sqlmodel import create_engine

from dev.sample_town.feed_file import write_sample_feed
from dev.sample_town.map_file import write_sample_map
from dev.sample_town.terrain import TIME_ZONE
from sawa.config.settings import RegionSettings
from sawa.database.engine import open_transaction
from sawa.region.files import get_region_files
from sawa.region.importer import RegionSource, import_region
from sawa.schemas.routing import DrivingSide
from sawa.services.regions import find_region


def write_sample_source(output_directory: Path) -> RegionSource:
    map_path = output_directory / "sample-town.osm.pbf"
    write_sample_map(map_path)
    feed_path = output_directory / "sample-town.gtfs.zip"
    write_sample_feed(feed_path)
    return RegionSource(map_path, TIME_ZONE, DrivingSide.RIGHT, feed_path)


def ensure_sample_region(settings: RegionSettings) -> None:
    """Import the sample town, unless the database has a region whose files exist."""
    engine = create_engine(settings.database_url, poolclass=NullPool)
    with open_transaction(engine) as session:
        region = find_region(session)
    if region is None or not get_region_files(settings, region.id).tiles_path.is_file():
        with TemporaryDirectory() as source_directory:
            import_region(engine, settings, write_sample_source(Path(source_directory)))

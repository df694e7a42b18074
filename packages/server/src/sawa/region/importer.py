"""Imports a region: builds it in a new directory, validates it, then switches to it.

The `regions` row names the current directory, so one commit switches files and tables together.
"""

import shutil
from collections.abc import Callable, Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path
from statistics import median
from uuid import UUID, uuid4
from zoneinfo import available_timezones

import shapely
from sqlalchemy import Engine
from sqlmodel import Session, delete, text

from sawa.adapters.clock import Clock, SystemClock
from sawa.adapters.routing import Router
from sawa.config.settings import RegionSettings
from sawa.database.engine import open_transaction
from sawa.errors.routing import RegionError, RoutingError
from sawa.helpers.geo import LatLng
from sawa.models.outings import TravelMode
from sawa.models.regions import Region
from sawa.region.files import RegionFiles, get_region_files
from sawa.region.gtfs.feed import build_timetable, read_feed
from sawa.region.osm_features import OsmFeature, read_osm_features
from sawa.region.place_index import PlaceIndex, build_place_index, replace_place_index
from sawa.region.tile_builder import build_tiles
from sawa.region.traffic_reset import reset_traffic
from sawa.region.transfer_walks import compute_transfer_walks
from sawa.region.valhalla_process import run_temporary_router
from sawa.schemas.routing import DrivingSide
from sawa.services.regions import find_region
from sawa.services.transit.timetables import replace_timetable
from sawa.transit.timetable import Timetable

VALIDATION_ROAD_COUNT = 20
SYSTEM_CLOCK = SystemClock()

type ProgressReporter = Callable[[str], None]


@dataclass(frozen=True)
class RegionSource:
    map_path: Path
    time_zone: str
    driving_side: DrivingSide
    feed_path: Path | None = None


@dataclass(frozen=True)
class RegionBuild:
    """What the switch writes to the database."""

    region: Region
    place_index: PlaceIndex
    timetable: Timetable | None


def read_map(source: RegionSource, files: RegionFiles) -> list[OsmFeature]:
    try:
        shutil.copyfile(source.map_path, files.map_path)
        return list(read_osm_features(files.map_path, "highway", "name", "addr:housenumber"))
    except (OSError, RuntimeError) as error:
        message = f"{source.map_path} is not a complete OpenStreetMap PBF file: {error}"
        raise RegionError(message) from error


def measure_region(region_id: UUID, time_zone: str, roads: Sequence[OsmFeature]) -> Region:
    road_bounds = shapely.bounds([road.geometry for road in roads]).tolist()
    wests, souths, easts, norths = zip(*road_bounds, strict=True)
    return Region(
        id=region_id,
        south=min(souths),
        west=min(wests),
        north=max(norths),
        east=max(easts),
        # Medians fall in the town even when the bounds reach far into the country or the sea.
        center_lat=median(souths + norths),
        center_lng=median(wests + easts),
        time_zone=time_zone,
    )


def validate_routing(router: Router, roads: Sequence[OsmFeature]) -> None:
    sampled_roads = roads[:: max(1, len(roads) // VALIDATION_ROAD_COUNT)]
    for origin, destination in pairwise(road.find_central_point() for road in sampled_roads):
        with suppress(RoutingError):
            router.find_route(origin, destination, TravelMode.DRIVE)
            return
    raise RegionError("No route was found between any two of the map's sampled roads")


def build_region(
    source: RegionSource,
    region_id: UUID,
    files: RegionFiles,
    report_progress: ProgressReporter,
    clock: Clock = SYSTEM_CLOCK,
) -> RegionBuild:
    """Do the slow work, outside any transaction."""
    feed, timetable = None, None
    if source.feed_path:
        report_progress("Reading the timetable")
        feed = read_feed(source.feed_path)

    report_progress("Reading the map")
    features = read_map(source, files)
    roads = [feature for feature in features if feature.is_drivable_road]
    if not roads:
        raise RegionError(f"{source.map_path} has no roads")
    region = measure_region(region_id, source.time_zone, roads)
    report_progress("Indexing places")
    place_index = build_place_index(features, LatLng(region.center_lat, region.center_lng))
    report_progress("Building routing tiles")
    build_tiles(files, source.time_zone, source.driving_side)
    report_progress("Validating routes")
    with run_temporary_router(files) as router:
        validate_routing(router, roads)
        if feed:
            report_progress("Computing the walks between stops")
            transfer_walks = compute_transfer_walks(router, feed)
            timetable = build_timetable(feed, transfer_walks, clock.get_time())
    return RegionBuild(region, place_index, timetable)


def switch_region(session: Session, build: RegionBuild) -> Region | None:
    """Replace the current region, and return it."""
    # Serialises imports; readers see the previous region until the commit.
    session.connection().execute(text("LOCK TABLE regions IN EXCLUSIVE MODE"))
    previous_region = find_region(session)
    replace_place_index(session, build.place_index)
    replace_timetable(session, build.timetable)
    if previous_region is not None:
        reset_traffic(session, previous_region, build.region)
    session.exec(delete(Region))
    session.merge(build.region)
    return previous_region


def import_region(
    engine: Engine,
    settings: RegionSettings,
    source: RegionSource,
    report_progress: ProgressReporter = lambda _step: None,
    clock: Clock = SYSTEM_CLOCK,
) -> RegionBuild:
    """Replace the region with `source`. On any error the previous region stays in use."""
    if source.time_zone not in available_timezones():
        raise RegionError(f"{source.time_zone!r} is not an IANA time zone, such as Europe/London")
    # Fails before the slow work if the database is unreachable or not migrated.
    with open_transaction(engine) as session:
        find_region(session)
    region_id = uuid4()
    files = get_region_files(settings, region_id)
    files.directory.mkdir(parents=True)
    try:
        build = build_region(source, region_id, files, report_progress, clock)
        report_progress("Switching to the new region")
        with open_transaction(engine) as session:
            previous_region = switch_region(session, build)
    except BaseException:
        shutil.rmtree(files.directory)
        raise
    if previous_region is not None:
        shutil.rmtree(get_region_files(settings, previous_region.id).directory, ignore_errors=True)
    return build

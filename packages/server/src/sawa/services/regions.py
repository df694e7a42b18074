"""Reads the imported region."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlmodel import Session, select

from sawa.errors.routing import OutsideRegionError, RegionMissingError
from sawa.helpers.geo import HasCoordinates, LatLng
from sawa.helpers.projection import compute_bounds
from sawa.models.regions import Region
from sawa.schemas.base import GeoPoint
from sawa.schemas.places import RegionResponse
from sawa.services.transit.timetables import find_feed

# The bounds follow the outermost roads, and a fix on one of them can fall beyond it.
BOUNDS_MARGIN_METERS = 100


def find_region(session: Session) -> Region | None:
    return session.exec(select(Region)).first()


def get_region(session: Session) -> Region:
    region = find_region(session)
    if region is None:
        raise RegionMissingError("No region is imported; run `sawa import-region`")
    return region


def require_point_in_region(session: Session, point: HasCoordinates) -> None:
    region = get_region(session)
    corners = [LatLng(region.south, region.west), LatLng(region.north, region.east)]
    (south, west), (north, east) = compute_bounds(corners, BOUNDS_MARGIN_METERS)
    if not (south <= point.lat <= north and west <= point.lng <= east):
        raise OutsideRegionError("The point is outside the bounds of the region")


def describe_region(session: Session) -> RegionResponse:
    region = get_region(session)
    feed = find_feed(session)
    return RegionResponse(
        south_west=GeoPoint(lat=region.south, lng=region.west),
        north_east=GeoPoint(lat=region.north, lng=region.east),
        center=GeoPoint(lat=region.center_lat, lng=region.center_lng),
        time_zone=region.time_zone,
        timetable_publishers=feed.publisher_names if feed else [],
    )


def compute_local_hour(region: Region, time: datetime) -> int:
    return time.astimezone(ZoneInfo(region.time_zone)).hour

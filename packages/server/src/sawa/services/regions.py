"""Reads the imported region."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlmodel import Session, select

from sawa.errors.routing import RegionMissingError
from sawa.models.regions import Region
from sawa.schemas.base import GeoPoint
from sawa.schemas.places import RegionResponse


def find_region(session: Session) -> Region | None:
    return session.exec(select(Region)).first()


def get_region(session: Session) -> Region:
    region = find_region(session)
    if region is None:
        raise RegionMissingError("No region is imported; run `sawa import-region`")
    return region


def describe_region(session: Session) -> RegionResponse:
    region = get_region(session)
    return RegionResponse(
        south_west=GeoPoint(lat=region.south, lng=region.west),
        north_east=GeoPoint(lat=region.north, lng=region.east),
        center=GeoPoint(lat=region.center_lat, lng=region.center_lng),
        time_zone=region.time_zone,
    )


def compute_local_hour(region: Region, time: datetime) -> int:
    return time.astimezone(ZoneInfo(region.time_zone)).hour

"""Reads the imported region."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlmodel import Session, select

from sawa.errors.routing import RegionMissingError
from sawa.models.regions import Region


def find_region(session: Session) -> Region | None:
    return session.exec(select(Region)).first()


def get_region(session: Session) -> Region:
    region = find_region(session)
    if region is None:
        raise RegionMissingError("No region is imported; run `sawa import-region`")
    return region


def compute_local_hour(region: Region, time: datetime) -> int:
    return time.astimezone(ZoneInfo(region.time_zone)).hour

"""Discards the traffic data that a new import makes void."""

import shapely
from sqlmodel import Session, delete

from sawa.models.regions import Region
from sawa.models.traffic import LiveSpeed, TrafficSample, TypicalSpeed


def build_bounding_box(region: Region) -> shapely.Polygon:
    return shapely.box(region.west, region.south, region.east, region.north)


def reset_traffic(session: Session, previous_region: Region, region: Region) -> None:
    """Typical speeds hold no edge id, so they stay valid for a newer map of the same area."""
    session.exec(delete(TrafficSample))
    session.exec(delete(LiveSpeed))
    if not build_bounding_box(previous_region).intersects(build_bounding_box(region)):
        session.exec(delete(TypicalSpeed))

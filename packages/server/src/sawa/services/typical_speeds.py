"""Typical speeds per road class and hour, learned from traffic samples."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel import Session, select

from sawa.models.traffic import RoadClass, TypicalSpeed
from sawa.services.regions import compute_local_hour, find_region

MIN_SAMPLE_COUNT = 30
# A few drivers in one jam would otherwise set the speed of every road of their class.
MIN_DRIVE_COUNT = 5
MIN_TYPICAL_SPEED_MPS = 1.5
# Speeds learned by day say nothing about the night, nor the reverse.
DAYTIME_HOURS = range(7, 21)


def compute_mean_speed_mps(rows: Sequence[TypicalSpeed]) -> float | None:
    sample_count = sum(row.sample_count for row in rows)
    if sample_count < MIN_SAMPLE_COUNT or sum(row.drive_count for row in rows) < MIN_DRIVE_COUNT:
        return None
    return max(MIN_TYPICAL_SPEED_MPS, sum(row.speed_sum_mps for row in rows) / sample_count)


def compute_class_speed_mps(class_rows: Sequence[TypicalSpeed], hour: int) -> float | None:
    """Use the samples of `hour`, or if they are too few, those of the same part of the day."""
    is_daytime = hour in DAYTIME_HOURS
    hour_rows = [row for row in class_rows if row.hour == hour]
    period_rows = [row for row in class_rows if (row.hour in DAYTIME_HOURS) == is_daytime]
    return compute_mean_speed_mps(hour_rows) or compute_mean_speed_mps(period_rows)


def load_typical_speeds_mps(session: Session, now: datetime) -> dict[RoadClass, float]:
    """Return the speed at `now` of each road class that has enough samples."""
    region = find_region(session)
    if region is None:
        return {}
    hour = compute_local_hour(region, now)
    rows = session.exec(select(TypicalSpeed)).all()
    speeds = {}
    for road_class in RoadClass:
        class_rows = [row for row in rows if row.road_class == road_class]
        if speed := compute_class_speed_mps(class_rows, hour):
            speeds[road_class] = speed
    return speeds

"""Typical speeds per road class and hour, learned from traffic samples."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, select

from sawa.helpers.digests import compute_keyed_digest
from sawa.models.traffic import RoadClass, TypicalSpeed
from sawa.services.rate_limits import RateLimit, increment_rate_counter
from sawa.services.regions import compute_local_hour, find_region, get_region

MIN_SAMPLE_COUNT = 30
# Per road class and hour; about 14 hours of driving. Beyond it, new samples displace old ones.
MAX_SAMPLE_COUNT = 10_000
# A few drivers in one jam would otherwise set the speed of every road of their class.
MIN_DRIVE_COUNT = 5
DRIVE_COUNT_LIMIT = RateLimit("drives", max_count=1, window=timedelta(hours=1))
# Bounds an edge's travel time, which a mean speed of 0 would make infinite.
MIN_SPEED_MPS = 1.5
# Speeds learned by day say nothing about the night, nor the reverse.
DAYTIME_HOURS = range(7, 21)


def count_new_drives(
    session: Session, secret_key: SecretStr, user_id: UUID, road_class: RoadClass, now: datetime
) -> int:
    """Return 1 if the user has not driven on `road_class` for an hour, otherwise 0."""
    subject = compute_keyed_digest(secret_key, "drive", f"{user_id}:{road_class}")
    request_count, _resets_at = increment_rate_counter(session, DRIVE_COUNT_LIMIT, subject, now)
    return int(request_count <= DRIVE_COUNT_LIMIT.max_count)


def increment_typical_speed(session: Session, increment: TypicalSpeed) -> None:
    """Add `increment` to the stored totals, which past MAX_SAMPLE_COUNT are a moving average."""
    kept_count = func.least(TypicalSpeed.sample_count, MAX_SAMPLE_COUNT - increment.sample_count)
    kept_sum_mps = col(TypicalSpeed.speed_sum_mps) * kept_count / TypicalSpeed.sample_count
    totals = {
        "speed_sum_mps": kept_sum_mps + increment.speed_sum_mps,
        "sample_count": kept_count + increment.sample_count,
        "drive_count": TypicalSpeed.drive_count + increment.drive_count,
    }
    session.exec(
        insert(TypicalSpeed)
        .values(increment.model_dump())
        .on_conflict_do_update(index_elements=["road_class", "hour"], set_=totals)
    )


def learn_typical_speeds(
    session: Session,
    secret_key: SecretStr,
    user_id: UUID,
    speeds_by_class: Mapping[RoadClass, Sequence[float]],
    now: datetime,
) -> None:
    """Add one driver's sampled speeds to the totals of the current hour."""
    hour = compute_local_hour(get_region(session), now)
    # Sorted, so that concurrent requests lock the rows in the same order.
    for road_class, speeds_mps in sorted(speeds_by_class.items()):
        increment = TypicalSpeed(
            road_class=road_class,
            hour=hour,
            speed_sum_mps=sum(speeds_mps),
            sample_count=len(speeds_mps),
            drive_count=0,
        )
        if max(speeds_mps) > MIN_SPEED_MPS:
            increment.drive_count = count_new_drives(session, secret_key, user_id, road_class, now)
        increment_typical_speed(session, increment)


def compute_mean_speed_mps(rows: Sequence[TypicalSpeed]) -> float | None:
    sample_count = sum(row.sample_count for row in rows)
    if sample_count < MIN_SAMPLE_COUNT or sum(row.drive_count for row in rows) < MIN_DRIVE_COUNT:
        return None
    return max(MIN_SPEED_MPS, sum(row.speed_sum_mps for row in rows) / sample_count)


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

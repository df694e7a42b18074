"""Turns a driver's speed readings into samples that hold neither a user nor a coordinate."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from sawa.adapters.routing import RoadEdge, Router
from sawa.helpers.digests import compute_keyed_digest
from sawa.models.traffic import RoadClass, TrafficSample
from sawa.models.users import User, UserRole, UserSettings
from sawa.schemas.traffic import SpeedReading
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.traffic.typical_speeds import learn_typical_speeds

SAMPLE_LIFETIME = timedelta(minutes=10)
# The ends of a route reveal where a driver lives or goes, and include parking.
EXCLUDED_ROUTE_END_METERS = 200
MAX_READING_AGE = timedelta(minutes=3)
MAX_CLOCK_SKEW = timedelta(seconds=30)
MAX_PLAUSIBLE_SPEED_MPS = 55
# Two minutes of readings. A car that stays longer on one edge is parked or in an unusual jam.
MAX_LEARNED_SAMPLES_PER_EDGE = 24
UPLOAD_RATE_LIMIT = RateLimit("traffic_samples", max_count=6, window=timedelta(minutes=1))


class LocatedReading(NamedTuple):
    reading: SpeedReading
    edge: RoadEdge


def is_reading_usable(reading: SpeedReading, now: datetime) -> bool:
    return (
        min(reading.offset_meters, reading.remaining_meters) > EXCLUDED_ROUTE_END_METERS
        and now - MAX_READING_AGE <= reading.at <= now + MAX_CLOCK_SKEW
        and reading.speed_mps <= MAX_PLAUSIBLE_SPEED_MPS
    )


def filter_readings(
    session: Session, user: User, readings: Sequence[SpeedReading], now: datetime
) -> list[SpeedReading]:
    """Return the readings that may become samples."""
    enforce_rate_limit(session, UPLOAD_RATE_LIMIT, user.id, now)
    settings = session.get_one(UserSettings, user.id)
    if user.role == UserRole.CHILD or not settings.traffic_contribution:
        return []
    return [reading for reading in readings if is_reading_usable(reading, now)]


def locate_readings(router: Router, readings: Sequence[SpeedReading]) -> list[LocatedReading]:
    """Leave out the readings that are not on a road."""
    pairs = zip(readings, router.locate_edges(readings), strict=True)
    return [LocatedReading(reading, edge) for reading, edge in pairs if edge]


def build_sample(secret_key: SecretStr, user_id: UUID, located: LocatedReading) -> TrafficSample:
    reading, edge = located
    hourly_key = SecretStr(compute_keyed_digest(secret_key, "traffic", f"{reading.at:%Y%m%d%H}"))
    return TrafficSample(
        id=reading.id,
        edge_id=edge.id,
        speed_mps=reading.speed_mps,
        minute=reading.at.replace(second=0, microsecond=0),
        driver_digest=compute_keyed_digest(hourly_key, "driver", f"{user_id}:{edge.id}"),
    )


def count_stored_samples(session: Session, samples: Sequence[TrafficSample]) -> Counter[str]:
    """Return, by driver digest, how many samples of the same driver and edge are stored."""
    digests = {sample.driver_digest for sample in samples}
    digest_column = col(TrafficSample.driver_digest)
    return Counter(session.exec(select(digest_column).where(digest_column.in_(digests))))


def insert_samples(session: Session, samples: Sequence[TrafficSample]) -> set[UUID]:
    """Return the ids of the new samples. A retried request has none."""
    statement = insert(TrafficSample).on_conflict_do_nothing().returning(col(TrafficSample.id))
    rows = [sample.model_dump() for sample in samples]
    return set(session.connection().scalars(statement, rows))


def record_samples(
    session: Session,
    secret_key: SecretStr,
    user_id: UUID,
    located_readings: Sequence[LocatedReading],
    now: datetime,
) -> None:
    if not located_readings:
        return
    samples = [build_sample(secret_key, user_id, located) for located in located_readings]
    sample_counts = count_stored_samples(session, samples)
    new_ids = insert_samples(session, samples)
    speeds_by_class: dict[RoadClass, list[float]] = defaultdict(list)
    for sample, located in zip(samples, located_readings, strict=True):
        sample_counts[sample.driver_digest] += 1
        is_typical = sample_counts[sample.driver_digest] <= MAX_LEARNED_SAMPLES_PER_EDGE
        if sample.id in new_ids and is_typical:
            speeds_by_class[located.edge.road_class].append(sample.speed_mps)
    learn_typical_speeds(session, secret_key, user_id, speeds_by_class, now)


def delete_expired_samples(session: Session, now: datetime) -> None:
    session.exec(delete(TrafficSample).where(col(TrafficSample.minute) <= now - SAMPLE_LIFETIME))

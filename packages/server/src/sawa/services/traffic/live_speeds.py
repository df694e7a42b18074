"""The current speed of road edges, from drivers' samples and from road reports."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime, timedelta

from sqlmodel import Session, col, delete, func, insert, select

from sawa.adapters.routing import Router
from sawa.errors.routing import RoutingError
from sawa.models.road_reports import RoadReport, RoadReportType
from sawa.models.traffic import LiveSpeed, RoadClass, TrafficSample
from sawa.models.users import User, UserRole
from sawa.services.traffic.samples import SAMPLE_LIFETIME
from sawa.services.traffic.typical_speeds import MIN_SPEED_MPS

MIN_DRIVER_COUNT = 2
# If the job that renews the speeds stops, roads lose their colour after this time.
LIVE_SPEED_LIFETIME = timedelta(minutes=1)
# The fraction of a road's default speed that is assumed at a report.
REPORT_SPEED_RATIOS = {
    RoadReportType.CRASH: 0.25,
    RoadReportType.HAZARD: 0.5,
    RoadReportType.STOPPED_VEHICLE: 0.5,
}


def compute_sampled_speeds_mps(session: Session, now: datetime) -> dict[int, float]:
    """Return, by edge id, the median of its drivers' mean speeds."""
    # A digest changes every hour, so counting across hours would count one driver twice.
    hour = func.date_trunc("hour", TrafficSample.minute).label("hour")
    drivers = (
        select(TrafficSample.edge_id, hour, func.avg(TrafficSample.speed_mps).label("speed_mps"))
        .where(TrafficSample.minute > now - SAMPLE_LIFETIME)
        .group_by(col(TrafficSample.edge_id), hour, TrafficSample.driver_digest)
        .subquery()
    )
    # Of two middle values this takes the faster, so that one parked car cannot create a jam.
    median_speed = func.percentile_disc(0.5).within_group(drivers.c.speed_mps.desc())
    rows = session.exec(
        select(drivers.c.edge_id, median_speed)
        .group_by(drivers.c.edge_id, drivers.c.hour)
        .having(func.count() >= MIN_DRIVER_COUNT)
        # In the dictionary, an edge's later hour replaces its earlier one.
        .order_by(drivers.c.hour)
    )
    return {edge_id: max(MIN_SPEED_MPS, speed_mps) for edge_id, speed_mps in rows}


def list_obstruction_reports(session: Session, now: datetime) -> Sequence[RoadReport]:
    """Return the active reports that slow a road. One without a heading identifies no edge."""
    return session.exec(
        select(RoadReport)
        .join(User)
        .where(
            RoadReport.expires_at > now,
            col(RoadReport.type).in_(REPORT_SPEED_RATIOS),
            col(RoadReport.heading).is_not(None),
            User.role != UserRole.CHILD,
        )
    ).all()


def compute_reported_speeds_mps(
    router: Router, reports: Sequence[RoadReport], typical_speeds_mps: Mapping[RoadClass, float]
) -> dict[int, float]:
    """Return, by edge id, the speed that its worst report implies; nothing if routing fails."""
    try:
        edges = router.locate_edges(reports)
    except RoutingError:
        return {}
    speeds_mps: dict[int, float] = {}
    for report, edge in zip(reports, edges, strict=True):
        if edge is not None:
            typical_speed = typical_speeds_mps.get(edge.road_class, edge.default_speed_mps)
            reported_speed = edge.default_speed_mps * REPORT_SPEED_RATIOS[report.type]
            lowest_speed = min(reported_speed, speeds_mps.get(edge.id, typical_speed))
            speeds_mps[edge.id] = max(MIN_SPEED_MPS, lowest_speed)
    return speeds_mps


def replace_live_speeds(session: Session, speeds_mps: Mapping[int, float], now: datetime) -> None:
    session.exec(delete(LiveSpeed))
    rows = [
        {"edge_id": edge_id, "speed_mps": speed_mps, "expires_at": now + LIVE_SPEED_LIFETIME}
        for edge_id, speed_mps in speeds_mps.items()
    ]
    if rows:
        session.connection().execute(insert(LiveSpeed), rows)


def load_live_speeds_mps(
    session: Session, now: datetime, edge_ids: Collection[int] | None
) -> dict[int, float]:
    """Return the live speeds of `edge_ids`, or of the whole region if it is None."""
    statement = select(LiveSpeed.edge_id, LiveSpeed.speed_mps).where(LiveSpeed.expires_at > now)
    if edge_ids is not None:
        statement = statement.where(col(LiveSpeed.edge_id).in_(edge_ids))
    return dict(session.exec(statement).all())

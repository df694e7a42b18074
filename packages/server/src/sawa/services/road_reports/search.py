"""Finds the active reports near a point or along a route."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from sawa.helpers.geo import HasCoordinates, compute_distance_meters, is_same_direction
from sawa.helpers.projection import compute_bounds
from sawa.helpers.route_line import RouteLine
from sawa.models.road_reports import RoadReport, RoadReportVote
from sawa.schemas.road_reports import RoadReportRequest, RouteReport

DUPLICATE_DISTANCE_METERS = 150
ON_ROUTE_DISTANCE_METERS = 35


def list_active_reports(
    session: Session, points: Sequence[HasCoordinates], margin_meters: float, now: datetime
) -> Sequence[RoadReport]:
    """Return the reports within `margin_meters` of the bounding box of `points`."""
    south_west, north_east = compute_bounds(points, margin_meters)
    return session.exec(
        select(RoadReport).where(
            RoadReport.expires_at > now,
            col(RoadReport.lat).between(south_west.lat, north_east.lat),
            col(RoadReport.lng).between(south_west.lng, north_east.lng),
        )
    ).all()


def find_duplicate_report(
    session: Session, request: RoadReportRequest, now: datetime
) -> RoadReport | None:
    duplicates = (
        report
        for report in list_active_reports(session, [request], DUPLICATE_DISTANCE_METERS, now)
        if report.type == request.type
        and is_same_direction(report.heading, request.heading)
        and compute_distance_meters(report, request) <= DUPLICATE_DISTANCE_METERS
    )
    return min(
        duplicates, key=lambda report: compute_distance_meters(report, request), default=None
    )


def list_route_reports(
    session: Session, user_id: UUID, line: RouteLine, now: datetime
) -> list[RouteReport]:
    """Return the reports that a driver meets along `line`, in order."""
    voted_ids = set(session.exec(select(RoadReportVote.report_id).filter_by(user_id=user_id)))
    route_reports = []
    for report in list_active_reports(session, line.points, ON_ROUTE_DISTANCE_METERS, now):
        offset_meters = line.find_offset_meters(report, report.heading, ON_ROUTE_DISTANCE_METERS)
        if offset_meters is not None:
            route_reports.append(
                RouteReport(
                    **report.model_dump(),
                    offset_meters=round(offset_meters),
                    has_voted=report.id in voted_ids,
                )
            )
    return sorted(route_reports, key=lambda report: report.offset_meters)

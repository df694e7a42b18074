"""Builds what guidance follows: a route's line, manoeuvres, traffic and reports. None is stored."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import groupby
from uuid import UUID

from sqlmodel import Session

from sawa.adapters.routing import Directions, RouteEdge, Router
from sawa.helpers.polyline import parse_polyline
from sawa.helpers.route_line import RouteLine
from sawa.models.outings import TravelMode
from sawa.schemas.routing import (
    Manoeuvre,
    RouteConditions,
    RoutePlan,
    RoutePlanRequest,
    RouteSegment,
)
from sawa.services.road_reports.search import list_route_reports
from sawa.services.road_reports.subscriptions import subscribe_to_reports
from sawa.services.traffic.speed_profile import SpeedProfile, load_speed_profile


@dataclass(frozen=True)
class GuidedRoute:
    directions: Directions
    # None for a walk, which has neither traffic nor reports.
    edges: list[RouteEdge] | None


def list_route_edges(router: Router, polyline: str) -> list[RouteEdge]:
    return router.list_route_edges(polyline)


def find_guided_route(router: Router, request: RoutePlanRequest) -> GuidedRoute:
    is_drive = request.travel_mode == TravelMode.DRIVE
    # A pedestrian can turn around anywhere.
    heading = request.heading if is_drive else None
    directions = router.find_directions(
        request.origin, request.destination, request.travel_mode, heading
    )
    edges = list_route_edges(router, directions.polyline) if is_drive else None
    return GuidedRoute(directions, edges)


def build_manoeuvres(directions: Directions) -> list[Manoeuvre]:
    manoeuvres = []
    point_index = 0
    for step in directions.steps:
        manoeuvres.append(
            Manoeuvre(
                type=step.type,
                modifier=step.modifier,
                road_name=step.road_name,
                roundabout_exit=step.roundabout_exit,
                driving_side=step.driving_side,
                point_index=point_index,
            )
        )
        # A step starts at the last point of the previous one.
        point_index += len(parse_polyline(step.polyline)) - 1
    return manoeuvres


def build_drive_segments(
    line: RouteLine, edges: Sequence[RouteEdge], profile: SpeedProfile
) -> list[RouteSegment]:
    """Merge consecutive edges of one traffic level and road class, whose speeds are similar."""
    segments: list[RouteSegment] = []
    end_offset_meters = 0.0
    groups = groupby(edges, lambda edge: (profile.classify_traffic(edge), edge.road_class))
    for (traffic_level, _road_class), group in groups:
        merged_edges = list(group)
        end_offset_meters += sum(edge.length_meters for edge in merged_edges)
        segments.append(
            RouteSegment(
                start_point_index=segments[-1].end_point_index if segments else 0,
                end_point_index=line.find_point_index(end_offset_meters),
                duration_seconds=round(sum(map(profile.compute_edge_seconds, merged_edges))),
                traffic_level=traffic_level,
            )
        )
    # Edge lengths are rounded, so their sum can stop short of the last point.
    segments[-1].end_point_index = len(line.points) - 1
    return segments


def load_drive_conditions(
    session: Session, user_id: UUID, polyline: str, edges: Sequence[RouteEdge], now: datetime
) -> RouteConditions:
    """Also subscribes the user to report events."""
    subscribe_to_reports(session, user_id, now)
    line = RouteLine(parse_polyline(polyline))
    profile = load_speed_profile(session, now, {edge.id for edge in edges})
    return RouteConditions(
        segments=build_drive_segments(line, edges, profile),
        reports=list_route_reports(session, user_id, line, now),
    )


def build_walk_conditions(directions: Directions) -> RouteConditions:
    segment = RouteSegment(
        start_point_index=0,
        end_point_index=len(parse_polyline(directions.polyline)) - 1,
        duration_seconds=round(sum(step.duration_seconds for step in directions.steps)),
        traffic_level=None,
    )
    return RouteConditions(segments=[segment], reports=[])


def build_route_plan(
    session: Session, user_id: UUID, route: GuidedRoute, now: datetime
) -> RoutePlan:
    directions = route.directions
    if route.edges is None:
        conditions = build_walk_conditions(directions)
    else:
        conditions = load_drive_conditions(session, user_id, directions.polyline, route.edges, now)
    return RoutePlan(
        polyline=directions.polyline, manoeuvres=build_manoeuvres(directions), conditions=conditions
    )

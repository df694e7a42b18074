"""Estimates travel times from the router's routes and the speeds that drivers reach."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import Session

from sawa.adapters.routing import RouteEdge, Router
from sawa.errors.routing import RoutingError
from sawa.helpers.geo import HasCoordinates
from sawa.models.outings import TravelMode
from sawa.models.traffic import RoadClass
from sawa.schemas.routing import TravelTimesRequest, TravelTimesResponse
from sawa.services.typical_speeds import load_typical_speeds_mps


@dataclass(frozen=True)
class SpeedProfile:
    """The speeds at one moment. It is independent of any session, and threads can share it."""

    typical_speeds_mps: Mapping[RoadClass, float]

    def compute_edge_seconds(self, edge: RouteEdge) -> float:
        speed_mps = self.typical_speeds_mps.get(edge.road_class, edge.default_speed_mps)
        return edge.length_meters / speed_mps + edge.turn_seconds


def load_speed_profile(session: Session, now: datetime) -> SpeedProfile:
    return SpeedProfile(load_typical_speeds_mps(session, now))


def estimate_travel_seconds(
    router: Router,
    speed_profile: SpeedProfile,
    origin: HasCoordinates,
    destination: HasCoordinates,
    travel_mode: TravelMode,
) -> int | None:
    """Return None if routing fails, a point is outside the region, or the mode is TRANSIT."""
    if travel_mode == TravelMode.TRANSIT:
        return None
    try:
        route = router.find_route(origin, destination, travel_mode)
        if travel_mode == TravelMode.WALK:
            return round(route.duration_seconds)
        edges = router.list_route_edges(route.polyline)
    except RoutingError:
        return None
    return round(sum(speed_profile.compute_edge_seconds(edge) for edge in edges))


def estimate_travel_times(
    router: Router, speed_profile: SpeedProfile, request: TravelTimesRequest
) -> TravelTimesResponse:
    drive_seconds, walk_seconds = (
        estimate_travel_seconds(router, speed_profile, request.origin, request.destination, mode)
        for mode in (TravelMode.DRIVE, TravelMode.WALK)
    )
    return TravelTimesResponse(drive_seconds=drive_seconds, walk_seconds=walk_seconds)

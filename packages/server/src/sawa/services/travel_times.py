"""Estimates travel times from the router's routes and the speeds that drivers reach."""

from sawa.adapters.routing import Router
from sawa.errors.routing import RoutingError
from sawa.helpers.geo import HasCoordinates
from sawa.models.outings import TravelMode
from sawa.schemas.routing import TravelTimesRequest, TravelTimesResponse
from sawa.services.traffic.speed_profile import SpeedProfile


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

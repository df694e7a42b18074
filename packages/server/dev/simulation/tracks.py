"""The positions of a simulated car along a real route."""

import math
from contextlib import suppress
from itertools import pairwise
from typing import NamedTuple

import shapely

from sawa.adapters.routing import Router
from sawa.errors.routing import NoRouteError, OutsideRegionError
from sawa.helpers.geo import LatLng
from sawa.helpers.polyline import parse_polyline
from sawa.helpers.projection import LocalProjection
from sawa.models.outings import Outing, TravelMode

FIX_INTERVAL_SECONDS = 1
SPEED_MPS = 12
# Participants start at different distances, so that their estimates differ.
START_DISTANCES_METERS = (900, 1500, 2100)
BEARING_STEP_DEGREES = 137
BEARING_ATTEMPT_COUNT = 8


class TrackPoint(NamedTuple):
    lat: float
    lng: float
    heading: float


def sample_track(route_points: list[LatLng]) -> list[TrackPoint]:
    """Return the car's position after each fix interval, up to the last of `route_points`."""
    projection = LocalProjection(route_points[0])
    line = shapely.LineString([projection.project_point(point) for point in route_points])
    step_meters = SPEED_MPS * FIX_INTERVAL_SECONDS
    distances = range(0, math.ceil(line.length) + step_meters, step_meters)
    return [
        TrackPoint(
            *projection.unproject_point(end.x, end.y),
            heading=math.degrees(math.atan2(end.x - start.x, end.y - start.y)) % 360,
        )
        for start, end in pairwise(line.interpolate(distance) for distance in distances)
    ]


def find_approach_track(router: Router, outing: Outing, participant_index: int) -> list[TrackPoint]:
    """Return a drive to the destination, from a side of town that `participant_index` selects."""
    destination = LatLng(outing.dest_lat, outing.dest_lng)
    distance = START_DISTANCES_METERS[participant_index % len(START_DISTANCES_METERS)]
    for attempt_index in range(BEARING_ATTEMPT_COUNT):
        bearing = math.radians((participant_index + attempt_index) * BEARING_STEP_DEGREES)
        origin = LocalProjection(destination).unproject_point(
            distance * math.sin(bearing), distance * math.cos(bearing)
        )
        with suppress(NoRouteError, OutsideRegionError):
            route = router.find_route(origin, destination, TravelMode.DRIVE)
            # The road can end outside the arrival radius, as it does at a park.
            return sample_track([*parse_polyline(route.polyline), destination])
    raise NoRouteError(f"No road leads to the destination of outing {outing.id}")

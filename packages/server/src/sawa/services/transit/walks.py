"""Walks between a point and stops."""

from collections.abc import Sequence

from sawa.adapters.routing import Router
from sawa.helpers.geo import HasCoordinates, compute_distance_meters
from sawa.helpers.walks import Walk
from sawa.models.timetables import TransitStop

# Valhalla's default pedestrian speed.
WALKING_SPEED_MPS = 5.1 / 3.6


def compute_stop_walks(
    router: Router, point: HasCoordinates, stops: Sequence[TransitStop]
) -> dict[str, Walk]:
    """Return the walks to those of `stops` that a path leads to, by stop id."""
    return {
        stop.id: extend_walk(walk, round(compute_distance_meters(point, stop)))
        for stop, walk in zip(stops, router.compute_walks(point, stops), strict=True)
        if walk
    }


def extend_walk(walk: Walk, min_distance_meters: int) -> Walk:
    """The router omits the way from each point to its nearest path, which can be all of a walk."""
    missing_meters = max(0, min_distance_meters - walk.distance_meters)
    return Walk(
        duration_seconds=walk.duration_seconds + round(missing_meters / WALKING_SPEED_MPS),
        distance_meters=walk.distance_meters + missing_meters,
    )

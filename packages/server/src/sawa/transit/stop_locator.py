"""A spatial index of stops."""

from collections.abc import Sequence

from shapely import Point, STRtree, box

from sawa.helpers.geo import HasCoordinates, compute_distance_meters
from sawa.helpers.projection import compute_bounds
from sawa.models.timetables import TransitStop


class StopLocator:
    def __init__(self, stops: Sequence[TransitStop]) -> None:
        self._stops = stops
        self._tree = STRtree([Point(stop.lng, stop.lat) for stop in stops])

    def find_stops(self, center: HasCoordinates, radius_meters: float) -> list[TransitStop]:
        """Return the stops within `radius_meters` of `center`, nearest first."""
        (south, west), (north, east) = compute_bounds([center], radius_meters)
        bounds = box(west, south, east, north)
        candidates = sorted(
            (compute_distance_meters(center, self._stops[index]), int(index))
            for index in self._tree.query(bounds)
        )
        return [self._stops[index] for meters, index in candidates if meters <= radius_meters]

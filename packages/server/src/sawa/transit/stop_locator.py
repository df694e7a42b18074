"""A spatial index of stops."""

import math
from collections.abc import Sequence

from shapely import Point, STRtree, box

from sawa.helpers.geo import EARTH_RADIUS_METERS, HasCoordinates, compute_distance_meters
from sawa.models.timetables import TransitStop


class StopLocator:
    def __init__(self, stops: Sequence[TransitStop]) -> None:
        self._stops = stops
        self._tree = STRtree([Point(stop.lng, stop.lat) for stop in stops])

    def find_stops(self, center: HasCoordinates, radius_meters: float) -> list[TransitStop]:
        """Return the stops within `radius_meters` of `center`, nearest first."""
        lat_span = math.degrees(radius_meters / EARTH_RADIUS_METERS)
        lng_span = lat_span / math.cos(math.radians(center.lat))
        bounds = box(
            center.lng - lng_span,
            center.lat - lat_span,
            center.lng + lng_span,
            center.lat + lat_span,
        )
        candidates = sorted(
            (compute_distance_meters(center, self._stops[index]), int(index))
            for index in self._tree.query(bounds)
        )
        return [self._stops[index] for meters, index in candidates if meters <= radius_meters]

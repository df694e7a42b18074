"""Positions along a route's line. An offset is a distance along it, from its start."""

from bisect import bisect_left
from collections.abc import Sequence
from functools import cached_property
from itertools import accumulate, pairwise, starmap

import shapely

from sawa.helpers.geo import (
    HasCoordinates,
    LatLng,
    compute_bearing_degrees,
    compute_distance_meters,
    is_same_direction,
)
from sawa.helpers.projection import LocalProjection


class RouteLine:
    def __init__(self, points: Sequence[LatLng]) -> None:
        self.points = points
        lengths = starmap(compute_distance_meters, pairwise(points))
        self.offsets_meters = list(accumulate(lengths, initial=0.0))
        self._projection = LocalProjection(points[0])

    @property
    def length_meters(self) -> float:
        return self.offsets_meters[-1]

    @cached_property
    def _segment_tree(self) -> shapely.STRtree:
        projected_points = map(self._projection.project_point, self.points)
        return shapely.STRtree([shapely.LineString(pair) for pair in pairwise(projected_points)])

    def find_point_index(self, offset_meters: float) -> int:
        """Return the index of the point nearest to `offset_meters`."""
        next_index = bisect_left(self.offsets_meters, offset_meters, 1, len(self.points) - 1)
        previous_offset, next_offset = self.offsets_meters[next_index - 1 : next_index + 1]
        is_previous_nearer = offset_meters - previous_offset < next_offset - offset_meters
        return next_index - 1 if is_previous_nearer else next_index

    def find_offset_meters(
        self, point: HasCoordinates, heading: float | None, max_distance_meters: float
    ) -> float | None:
        """Return where the line passes `point` towards `heading`, or None if it does not."""
        target = shapely.Point(self._projection.project_point(point))
        segments = self._segment_tree.geometries
        indexes = [
            index
            for index in self._segment_tree.query(target, "dwithin", max_distance_meters)
            if is_same_direction(heading, compute_bearing_degrees(*self.points[index : index + 2]))
        ]
        if not indexes:
            return None
        nearest_index = min(indexes, key=lambda index: (segments[index].distance(target), index))
        return float(self.offsets_meters[nearest_index] + segments[nearest_index].project(target))

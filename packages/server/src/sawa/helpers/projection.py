"""A flat approximation of the Earth around one point, accurate over the size of a region."""

import math
from collections.abc import Sequence

from sawa.helpers.geo import EARTH_RADIUS_METERS, HasCoordinates, LatLng

METERS_PER_LAT_DEGREE = math.radians(EARTH_RADIUS_METERS)


class LocalProjection:
    """Converts between coordinates and metres east (x) and north (y) of `origin`."""

    def __init__(self, origin: HasCoordinates) -> None:
        self._origin = origin
        self._meters_per_lng_degree = METERS_PER_LAT_DEGREE * math.cos(math.radians(origin.lat))

    def project_point(self, point: HasCoordinates) -> tuple[float, float]:
        return (
            (point.lng - self._origin.lng) * self._meters_per_lng_degree,
            (point.lat - self._origin.lat) * METERS_PER_LAT_DEGREE,
        )

    def unproject_point(self, x: float, y: float) -> LatLng:
        return LatLng(
            self._origin.lat + y / METERS_PER_LAT_DEGREE,
            self._origin.lng + x / self._meters_per_lng_degree,
        )


def compute_bounds(points: Sequence[HasCoordinates], margin_meters: float) -> tuple[LatLng, LatLng]:
    """Return the south-west and north-east corners of the box around `points`."""
    lats, lngs = [point.lat for point in points], [point.lng for point in points]
    south_west, north_east = LatLng(min(lats), min(lngs)), LatLng(max(lats), max(lngs))
    return (
        LocalProjection(south_west).unproject_point(-margin_meters, -margin_meters),
        LocalProjection(north_east).unproject_point(margin_meters, margin_meters),
    )

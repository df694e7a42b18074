"""Distances on the Earth's surface."""

import math
from typing import NamedTuple, Protocol

EARTH_RADIUS_METERS = 6_371_008.8
HEADING_TOLERANCE_DEGREES = 60


class HasCoordinates(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class HasHeading(HasCoordinates, Protocol):
    @property
    def heading(self) -> float | None: ...


class LatLng(NamedTuple):
    lat: float
    lng: float


def compute_distance_meters(origin: HasCoordinates, destination: HasCoordinates) -> float:
    """Return the great-circle distance, by the haversine formula."""
    origin_lat, destination_lat = math.radians(origin.lat), math.radians(destination.lat)
    lng_difference = math.radians(destination.lng - origin.lng)
    haversine = (
        math.sin((destination_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(destination_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1, math.sqrt(haversine)))


def compute_bearing_degrees(origin: HasCoordinates, destination: HasCoordinates) -> float:
    """Return the direction of a nearby `destination`, clockwise from north."""
    east_degrees = (destination.lng - origin.lng) * math.cos(math.radians(origin.lat))
    return math.degrees(math.atan2(east_degrees, destination.lat - origin.lat)) % 360


def is_same_direction(first_heading: float | None, second_heading: float | None) -> bool:
    """An unknown heading matches every direction."""
    if first_heading is None or second_heading is None:
        return True
    return abs(math.remainder(first_heading - second_heading, 360)) <= HEADING_TOLERANCE_DEGREES

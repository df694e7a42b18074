"""Travel times, route plans and their manoeuvres."""

from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from sawa.helpers.polyline import POLYLINE_PATTERN, parse_polyline
from sawa.models.outings import TravelMode
from sawa.schemas.base import ApiModel, GeoPoint, Heading
from sawa.schemas.road_reports import RouteReport

MAX_POLYLINE_LENGTH = 250_000


class ManoeuvreType(StrEnum):
    DEPART = auto()
    ARRIVE = auto()
    TURN = auto()
    CONTINUE = auto()
    END_OF_ROAD = auto()
    FORK = auto()
    MERGE = auto()
    ON_RAMP = auto()
    OFF_RAMP = auto()
    ROUNDABOUT = auto()
    EXIT_ROUNDABOUT = auto()


class ManoeuvreModifier(StrEnum):
    STRAIGHT = auto()
    SLIGHT_RIGHT = auto()
    RIGHT = auto()
    SHARP_RIGHT = auto()
    UTURN = auto()
    SHARP_LEFT = auto()
    LEFT = auto()
    SLIGHT_LEFT = auto()


class DrivingSide(StrEnum):
    LEFT = auto()
    RIGHT = auto()


class TrafficLevel(StrEnum):
    FREE = auto()
    SLOW = auto()
    HEAVY = auto()


class TravelTimesRequest(ApiModel):
    origin: GeoPoint
    destination: GeoPoint


class TravelTimesResponse(ApiModel):
    """A time is null when routing fails or a point is outside the region."""

    drive_seconds: int | None
    walk_seconds: int | None


class RoutePlanRequest(TravelTimesRequest):
    """With `heading`, a moving car's route starts in its direction of travel."""

    travel_mode: Literal[TravelMode.DRIVE, TravelMode.WALK]
    heading: Heading | None = None


class Manoeuvre(ApiModel):
    """It happens at the route's point `pointIndex`, and leads onto `roadName`."""

    type: ManoeuvreType
    modifier: ManoeuvreModifier | None
    road_name: str | None
    roundabout_exit: int | None
    driving_side: DrivingSide
    point_index: int


class RouteSegment(ApiModel):
    """A stretch between two of the route's points. `trafficLevel` is null without live data."""

    start_point_index: int
    end_point_index: int
    duration_seconds: int
    traffic_level: TrafficLevel | None


class RouteConditions(ApiModel):
    """What changes while a route is followed. The segments cover the whole route, in order."""

    segments: list[RouteSegment]
    reports: list[RouteReport]


class RoutePlan(ApiModel):
    """`polyline` holds the route's points as an encoded polyline with 6 decimal digits."""

    polyline: str
    manoeuvres: list[Manoeuvre]
    conditions: RouteConditions


def check_coordinate_ranges(polyline: str) -> str:
    if any(abs(point.lat) > 90 or abs(point.lng) > 180 for point in parse_polyline(polyline)):
        raise ValueError("a latitude or a longitude is out of range")
    return polyline


class RouteConditionsRequest(ApiModel):
    """`polyline` is that of a driving route's plan."""

    polyline: Annotated[
        str,
        Field(max_length=MAX_POLYLINE_LENGTH, pattern=POLYLINE_PATTERN),
        AfterValidator(check_coordinate_ranges),
    ]

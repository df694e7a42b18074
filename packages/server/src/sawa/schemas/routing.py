"""Travel times, route plans and their manoeuvres."""

from enum import StrEnum, auto

from sawa.schemas.base import ApiModel, GeoPoint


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


class TravelTimesRequest(ApiModel):
    origin: GeoPoint
    destination: GeoPoint


class TravelTimesResponse(ApiModel):
    """A time is null when routing fails or a point is outside the region."""

    drive_seconds: int | None
    walk_seconds: int | None

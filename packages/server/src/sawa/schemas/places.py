"""The region and its places."""

from typing import Annotated

from pydantic import StringConstraints

from sawa.models.places import PlaceCategory
from sawa.schemas.base import ApiModel, GeoPoint, MultilineText

MAX_QUERY_LENGTH = 200


class RegionResponse(ApiModel):
    south_west: GeoPoint
    north_east: GeoPoint
    center: GeoPoint
    time_zone: str
    timetable_publishers: list[str]


class PlaceSearchRequest(ApiModel):
    # A pasted address can span lines.
    query: Annotated[MultilineText, StringConstraints(max_length=MAX_QUERY_LENGTH)]
    near: GeoPoint | None = None


class PlaceResponse(ApiModel):
    """`id` is unique within one import of the region; store the name and the point instead."""

    id: int
    name: str
    address: str | None
    category: PlaceCategory
    point: GeoPoint
    distance_m: int | None


class NearestPlaceResponse(ApiModel):
    place: PlaceResponse | None

"""Builds the rows of the place tables from map features, and stores them."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

import shapely
from psycopg.types.json import Jsonb
from shapely.geometry.base import BaseGeometry
from sqlmodel import Session, delete, text

from sawa.database.bulk_copy import copy_rows
from sawa.helpers.geo import LatLng
from sawa.helpers.projection import METERS_PER_LAT_DEGREE
from sawa.helpers.search_text import normalize_search_text
from sawa.models.places import Place, PlaceCategory, PlacePoint
from sawa.models.users import Locale
from sawa.region.osm_features import OsmFeature
from sawa.region.place_categories import list_kind_words
from sawa.region.place_labels import PlaceLabeler, PlaceLabels
from sawa.region.place_merging import MergedPlace, merge_places
from sawa.services.places import list_house_numbers

SEARCHED_NAME_KEYS = ("name", "alt_name", "short_name", "official_name", "loc_name")
SEARCHED_ADDRESS_KEYS = ("addr:city", "addr:postcode")
# The map names a railway station after its town alone, which is not how people ask for it.
STATION_NAME_TEMPLATES = {
    Locale.EN: "{} station, train station, railway station",
    Locale.FR: "gare de {}",
    Locale.AR: "محطة قطار {}",
}
LINE_POINT_SPACING_DEGREES = 40 / METERS_PER_LAT_DEGREE
AREA_POINT_SPACING_DEGREES = 100 / METERS_PER_LAT_DEGREE
MAX_AREA_POINTS_PER_AXIS = 20


class PlaceRow(NamedTuple):
    id: int
    category: str
    lat: float
    lng: float
    names: Jsonb
    addresses: Jsonb
    search_names: list[str]
    search_text: str
    house_number: str | None


class PlacePointRow(NamedTuple):
    lat: float
    lng: float
    place_id: int


@dataclass(frozen=True)
class PlaceIndex:
    places: list[PlaceRow]
    points: list[PlacePointRow]


def normalize_distinct_phrases(phrases: Iterable[str]) -> list[str]:
    return [normalize_search_text(phrase) for phrase in dict.fromkeys(phrases) if phrase]


def build_place_row(place_id: int, place: MergedPlace, labels: PlaceLabels) -> PlaceRow:
    names = [*labels.names.values(), *(place.tags.get(key, "") for key in SEARCHED_NAME_KEYS)]
    if place.tags.get("railway") == "station":
        names += [STATION_NAME_TEMPLATES[locale].format(labels.names[locale]) for locale in Locale]
    details = [
        *list_kind_words(place.tags),
        *labels.addresses.values(),
        *(place.tags.get(key, "") for key in SEARCHED_ADDRESS_KEYS),
    ]
    search_names = normalize_distinct_phrases(names)
    is_address = place.category == PlaceCategory.ADDRESS
    return PlaceRow(
        id=place_id,
        category=place.category.name,
        lat=place.point.lat,
        lng=place.point.lng,
        names=Jsonb(labels.names),
        addresses=Jsonb(labels.addresses),
        search_names=search_names,
        search_text=" ".join(search_names + normalize_distinct_phrases(details)),
        house_number=next(iter(list_house_numbers(search_names[0])), None) if is_address else None,
    )


def divide_interval(start: float, end: float) -> list[float]:
    """Return the middles of equal parts that are about AREA_POINT_SPACING_DEGREES long."""
    count = min(MAX_AREA_POINTS_PER_AXIS, math.floor((end - start) / AREA_POINT_SPACING_DEGREES))
    return [start + (end - start) * (index + 0.5) / count for index in range(count)]


def sample_geometry(geometry: BaseGeometry) -> list[LatLng]:
    """Return evenly spaced points along a line or inside an area."""
    if isinstance(geometry, shapely.LineString):
        count = math.ceil(geometry.length / LINE_POINT_SPACING_DEGREES)
        fractions = [(index + 0.5) / count for index in range(count)]
        points = shapely.line_interpolate_point(geometry, fractions, normalized=True)
        return [LatLng(lat, lng) for lng, lat in shapely.get_coordinates(points).tolist()]
    west, south, east, north = geometry.bounds
    return [
        LatLng(lat, lng)
        for lat in divide_interval(south, north)
        for lng in divide_interval(west, east)
        if shapely.contains_xy(geometry, lng, lat)
    ]


def build_place_index(features: Sequence[OsmFeature], region_center: LatLng) -> PlaceIndex:
    places = merge_places(features)
    labeler = PlaceLabeler(places, region_center)
    index = PlaceIndex([], [])
    for place_id, place in enumerate(places, start=1):
        index.places.append(build_place_row(place_id, place, labeler.build_labels(place)))
        points = {place.point}
        for feature in place.features:
            points.update(sample_geometry(feature.geometry))
        index.points.extend(PlacePointRow(*point, place_id) for point in points)
    return index


def replace_place_index(session: Session, index: PlaceIndex) -> None:
    session.exec(delete(PlacePoint))
    session.exec(delete(Place))
    copy_rows(session, Place, PlaceRow._fields, index.places)
    copy_rows(session, PlacePoint, PlacePointRow._fields, index.points)
    session.connection().execute(text("ANALYZE places, place_points"))

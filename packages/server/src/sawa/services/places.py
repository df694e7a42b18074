"""Finds places by name or address, and names a point."""

import math
import re

from sqlalchemy import ColumnElement
from sqlmodel import Session, case, col, func, select

from sawa.helpers.geo import HasCoordinates, LatLng, compute_distance_meters
from sawa.helpers.projection import METERS_PER_LAT_DEGREE, compute_bounds
from sawa.helpers.search_text import normalize_search_text
from sawa.models.places import Place, PlaceCategory, PlacePoint
from sawa.models.users import Locale
from sawa.schemas.base import GeoPoint
from sawa.schemas.places import PlaceResponse, PlaceSearchRequest
from sawa.services.regions import find_region

MAX_RESULT_COUNT = 10
MIN_WORD_SIMILARITY = 0.4
# Any two words with the same two first letters, such as "park" and "passage", share two trigrams.
MIN_SHARED_TRIGRAM_COUNT = 3
# A score is the word similarity (0 to 1) of the whole text, adjusted by these weights.
NAME_WORD_SIMILARITY_WEIGHT = 0.3
NAME_SIMILARITY_WEIGHT = 0.2
LOG_DISTANCE_WEIGHT = 0.04
DISTANCE_SCALE_METERS = 1000

NEAREST_PLACE_RADIUS_METERS = 100
# A pin near both a named place and a street or an address takes the place's name.
NAMED_PLACE_PREFERENCE_METERS = 30

HOUSE_NUMBER_PATTERN = re.compile(r"\b\d+")


def list_house_numbers(search_text: str) -> list[str]:
    return HOUSE_NUMBER_PATTERN.findall(search_text)


def compute_similarity_threshold(query: str) -> float:
    """Raise MIN_WORD_SIMILARITY for a short `query`, whose n letters give n + 1 trigrams."""
    required_count = min(MIN_SHARED_TRIGRAM_COUNT, len(query))
    # Half a trigram of margin keeps rounding from refusing exactly `required_count`.
    return max(MIN_WORD_SIMILARITY, (required_count - 0.5) / (len(query) + 1))


def build_distance_expression(
    model: type[Place | PlacePoint], origin: HasCoordinates
) -> ColumnElement[float]:
    lat_degrees = col(model.lat) - origin.lat
    lng_degrees = (col(model.lng) - origin.lng) * math.cos(math.radians(origin.lat))
    return func.sqrt(func.pow(lat_degrees, 2) + func.pow(lng_degrees, 2)) * METERS_PER_LAT_DEGREE


def build_match_condition(query: str) -> ColumnElement[bool]:
    house_number = col(Place.house_number)
    is_named_match = house_number.is_(None) & col(Place.search_text).bool_op("%>")(query)
    is_address_match = house_number.in_(list_house_numbers(query)) & (
        func.word_similarity(query, Place.search_text) >= MIN_WORD_SIMILARITY
    )
    return is_named_match | is_address_match


def build_name_score_expression(query: str) -> ColumnElement[float]:
    """Score the closest name alone, so that a place with many names is not penalised."""
    name = func.unnest(Place.search_names).column_valued()
    score = (
        func.word_similarity(query, name) * NAME_WORD_SIMILARITY_WEIGHT
        + func.similarity(query, name) * NAME_SIMILARITY_WEIGHT
    )
    return select(func.max(score)).scalar_subquery()


def build_score_expression(query: str, origin: HasCoordinates) -> ColumnElement[float]:
    distance = build_distance_expression(Place, origin)
    return (
        func.word_similarity(query, Place.search_text)
        + build_name_score_expression(query)
        - func.ln(1 + distance / DISTANCE_SCALE_METERS) * LOG_DISTANCE_WEIGHT
    )


def build_place_response(
    place: Place, locale: Locale, origin: HasCoordinates | None
) -> PlaceResponse:
    return PlaceResponse(
        id=place.id,
        name=place.names[locale],
        address=place.addresses[locale] or None,
        category=place.category,
        point=GeoPoint.model_validate(place),
        distance_m=None if origin is None else round(compute_distance_meters(origin, place)),
    )


def search_places(
    session: Session, locale: Locale, request: PlaceSearchRequest
) -> list[PlaceResponse]:
    query = normalize_search_text(request.query)
    region = find_region(session)
    if not query or region is None:
        return []
    origin = request.near or LatLng(region.center_lat, region.center_lng)
    threshold = str(compute_similarity_threshold(query))
    session.exec(select(func.set_config("pg_trgm.word_similarity_threshold", threshold, True)))
    places = session.exec(
        select(Place)
        .where(build_match_condition(query))
        .order_by(build_score_expression(query, origin).desc(), col(Place.id))
        .limit(MAX_RESULT_COUNT)
    )
    return [build_place_response(place, locale, request.near) for place in places]


def find_nearest_place(session: Session, locale: Locale, point: GeoPoint) -> PlaceResponse | None:
    (south, west), (north, east) = compute_bounds([point], NEAREST_PLACE_RADIUS_METERS)
    distance = build_distance_expression(PlacePoint, point)
    is_unnamed = col(Place.category).in_([PlaceCategory.STREET, PlaceCategory.ADDRESS])
    place = session.exec(
        select(Place)
        .join(PlacePoint)
        .where(
            col(PlacePoint.lat).between(south, north),
            col(PlacePoint.lng).between(west, east),
            distance <= NEAREST_PLACE_RADIUS_METERS,
            Place.category != PlaceCategory.LOCALITY,
        )
        .order_by(distance + case((is_unnamed, NAMED_PLACE_PREFERENCE_METERS), else_=0))
        .limit(1)
    ).first()
    return None if place is None else build_place_response(place, locale, point)

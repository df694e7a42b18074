"""The region and its places. A read that carries a point is a POST, to keep it out of URLs."""

from datetime import timedelta

from fastapi import APIRouter

from sawa.routes.dependencies import NowDep, SessionDep, UserDep
from sawa.schemas.base import GeoPoint
from sawa.schemas.places import (
    NearestPlaceResponse,
    PlaceResponse,
    PlaceSearchRequest,
    RegionResponse,
)
from sawa.services import places, regions
from sawa.services.rate_limits import RateLimit, enforce_rate_limit

PLACES_RATE_LIMIT = RateLimit("places", max_count=180, window=timedelta(minutes=1))

router = APIRouter()


@router.get("/region")
def get_region(session: SessionDep, _user: UserDep) -> RegionResponse:
    return regions.describe_region(session)


@router.post("/places/search")
def search_places(
    request: PlaceSearchRequest, session: SessionDep, user: UserDep, now: NowDep
) -> list[PlaceResponse]:
    enforce_rate_limit(session, PLACES_RATE_LIMIT, user.id, now)
    return places.search_places(session, user.locale, request)


@router.post("/places/nearest")
def find_nearest_place(
    point: GeoPoint, session: SessionDep, user: UserDep, now: NowDep
) -> NearestPlaceResponse:
    enforce_rate_limit(session, PLACES_RATE_LIMIT, user.id, now)
    return NearestPlaceResponse(place=places.find_nearest_place(session, user.locale, point))

"""Finds itineraries: the router supplies the walks, and the timetable index the rides."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil
from zoneinfo import ZoneInfo

from sqlalchemy import Engine
from sqlmodel import Session

from sawa.adapters.routing import Router
from sawa.errors.routing import NoRouteError, OutsideRegionError
from sawa.helpers.geo import HasCoordinates, compute_distance_meters
from sawa.helpers.walks import Walk
from sawa.models.outings import TravelMode
from sawa.models.timetables import TransitFeed
from sawa.schemas.transit import Itinerary, ItineraryChoices, ItinerarySearchRequest
from sawa.services.regions import get_region
from sawa.services.transit.timetables import find_feed, load_index
from sawa.services.transit.walks import compute_stop_walks
from sawa.transit.choices import (
    SEARCH_HORIZON_SECONDS,
    StopWalks,
    find_last_journeys,
    find_next_journeys,
)
from sawa.transit.index import TimetableIndex
from sawa.transit.itineraries import build_itinerary

# Straight-line distances. The second applies only where the first holds no stop.
STOP_RADIUS_METERS = 1000
REMOTE_STOP_RADIUS_METERS = 2000
MAX_NEARBY_STOP_COUNT = 100
MAX_DIRECT_WALK_METERS = 5000


@dataclass(frozen=True)
class SearchContext:
    """What a search needs from the database. It holds no connection."""

    engine: Engine
    region_time_zone: str
    feed: TransitFeed | None


def load_search_context(session: Session) -> SearchContext:
    return SearchContext(
        session.get_bind().engine, get_region(session).time_zone, find_feed(session)
    )


def search_itineraries(
    router: Router, context: SearchContext, request: ItinerarySearchRequest, now: datetime
) -> ItineraryChoices:
    itineraries = find_itineraries(router, context, request, now)
    if not itineraries and not all(router.check_walkable([request.origin, request.destination])):
        raise OutsideRegionError("origin or destination is outside the imported region")
    walk_seconds = estimate_direct_walk_seconds(router, request)
    return ItineraryChoices(
        time_zone=context.region_time_zone,
        itineraries=[
            itinerary
            for itinerary in itineraries
            if walk_seconds is None or sum_walk_seconds(itinerary) < walk_seconds
        ],
        walk_seconds=walk_seconds,
    )


def find_itineraries(
    router: Router, context: SearchContext, request: ItinerarySearchRequest, now: datetime
) -> list[Itinerary]:
    if context.feed is None:
        return []
    start_at = now
    if request.arrive_by:
        start_at = max(now, request.arrive_by - timedelta(seconds=SEARCH_HORIZON_SECONDS))
    local_date = start_at.astimezone(ZoneInfo(context.feed.time_zone)).date()
    index = load_index(context.engine, context.feed.id, local_date)
    walks = StopWalks(
        access=find_stop_walks(router, index, request.origin),
        egress=find_stop_walks(router, index, request.destination),
    )
    start_time = ceil(start_at.timestamp())
    if request.arrive_by:
        journeys = find_last_journeys(index, walks, start_time, int(request.arrive_by.timestamp()))
    else:
        journeys = find_next_journeys(index, walks, start_time)
    return [
        build_itinerary(index, journey, walks, request.origin, request.destination)
        for journey in journeys
    ]


def find_stop_walks(
    router: Router, index: TimetableIndex, point: HasCoordinates
) -> dict[str, Walk]:
    """Return the walks between `point` and the stops near it, by stop id."""
    locator = index.walkable_stops
    stops = (
        locator.find_stops(point, STOP_RADIUS_METERS)
        or locator.find_stops(point, REMOTE_STOP_RADIUS_METERS)
    )[:MAX_NEARBY_STOP_COUNT]
    return compute_stop_walks(router, point, stops)


def estimate_direct_walk_seconds(router: Router, request: ItinerarySearchRequest) -> int | None:
    if compute_distance_meters(request.origin, request.destination) > MAX_DIRECT_WALK_METERS:
        return None
    try:
        route = router.find_route(request.origin, request.destination, TravelMode.WALK)
    except NoRouteError:
        return None
    return round(route.duration_seconds)


def sum_walk_seconds(itinerary: Itinerary) -> float:
    return sum(
        (leg.arrival_at - leg.departure_at).total_seconds()
        for leg in itinerary.legs
        if leg.kind == "walk"
    )

"""Computes the walks between a feed's stops, once per import."""

from sawa.adapters.routing import Router
from sawa.errors.routing import RegionError, RoutingError
from sawa.helpers.walks import Walk
from sawa.models.timetables import TransitStop
from sawa.region.gtfs.feed import GtfsFeed, TransferWalks
from sawa.services.transit.walks import compute_stop_walks
from sawa.transit.stop_locator import StopLocator

# In a straight line.
TRANSFER_RADIUS_METERS = 400
MAX_TRANSFER_WALK_SECONDS = 600


def compute_transfer_walks(router: Router, feed: GtfsFeed) -> TransferWalks:
    try:
        stops = list_walkable_stops(router, feed)
        locator = StopLocator(stops)
        return {stop.id: compute_walks_from_stop(router, locator, stop) for stop in stops}
    except RoutingError as error:
        raise RegionError(f"The walks between stops cannot be computed: {error}") from error


def list_walkable_stops(router: Router, feed: GtfsFeed) -> list[TransitStop]:
    served_stop_ids = {stop_id for trip in feed.trips for stop_id in trip.stop_ids}
    stops = [stop for stop in feed.stops.values() if stop.id in served_stop_ids]
    return [
        stop
        for stop, is_walkable in zip(stops, router.check_walkable(stops), strict=True)
        if is_walkable
    ]


def compute_walks_from_stop(
    router: Router, locator: StopLocator, stop: TransitStop
) -> dict[str, Walk]:
    nearby_stops = [
        other for other in locator.find_stops(stop, TRANSFER_RADIUS_METERS) if other is not stop
    ]
    return {stop.id: Walk(duration_seconds=0, distance_meters=0)} | {
        stop_id: walk
        for stop_id, walk in compute_stop_walks(router, stop, nearby_stops).items()
        if walk.duration_seconds <= MAX_TRANSFER_WALK_SECONDS
    }

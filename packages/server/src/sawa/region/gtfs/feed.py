"""Reads a whole feed, and reduces it to the timetable of one map."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from pathlib import Path
from zoneinfo import ZoneInfo

from sawa.helpers.walks import Walk
from sawa.models.timetables import (
    ScheduledTrip,
    ServiceCalendar,
    StopTransfers,
    TransitFeed,
    TransitStop,
)
from sawa.region.gtfs.archive import FeedArchive, GtfsError, open_feed_archive
from sawa.region.gtfs.calendars import read_calendars, read_time_zone
from sawa.region.gtfs.stops import TransferRules, read_locations, read_transfer_rules
from sawa.region.gtfs.trips import read_trips
from sawa.transit.timetable import BOARDING_BUFFER_SECONDS, Timetable, find_last_service_date

# By the id of each walkable stop: the walks to the stops near it, itself included.
type TransferWalks = Mapping[str, Mapping[str, Walk]]


@dataclass(frozen=True)
class GtfsFeed:
    time_zone: str
    publisher_names: list[str]
    stops: dict[str, TransitStop]
    calendars: dict[str, ServiceCalendar]
    trips: list[ScheduledTrip]
    transfer_rules: TransferRules


def read_feed(feed_path: Path) -> GtfsFeed:
    with open_feed_archive(feed_path) as archive:
        time_zone = read_time_zone(archive)
        locations = read_locations(archive)
        calendars = read_calendars(archive)
        return GtfsFeed(
            time_zone=time_zone,
            publisher_names=read_publisher_names(archive),
            stops=locations.stops,
            calendars=calendars,
            transfer_rules=read_transfer_rules(archive, locations),
            trips=read_trips(archive, locations.stops, calendars),
        )


def read_publisher_names(archive: FeedArchive) -> list[str]:
    """Return the publisher in feed_info.txt or, without one, the agencies."""
    publishers = {
        row.get_text("feed_publisher_name")
        for row in archive.read_optional_rows("feed_info.txt", [])
    }
    agencies = {row.get_text("agency_name") for row in archive.read_rows("agency.txt", [])}
    return sorted(filter(None, publishers)) or sorted(filter(None, agencies))


def build_timetable(feed: GtfsFeed, transfer_walks: TransferWalks, now: datetime) -> Timetable:
    """Keep the part of `feed` that serves the walkable stops. Modifies the rows of `feed`."""
    for trip in feed.trips:
        clip_trip(trip, transfer_walks)
    trips = [trip for trip in feed.trips if len(trip.stop_ids) > 1]
    if not trips:
        raise GtfsError("stops.txt", "no trip calls at two stops that are on the map")
    stop_ids = sorted({stop_id for trip in trips for stop_id in trip.stop_ids})
    stops = [feed.stops[stop_id] for stop_id in stop_ids]
    for stop in stops:
        stop.is_walkable = stop.id in transfer_walks
    service_ids = sorted({trip.service_id for trip in trips})
    calendars = [feed.calendars[service_id] for service_id in service_ids]
    today = now.astimezone(ZoneInfo(feed.time_zone)).date()
    return Timetable(
        feed=TransitFeed(
            time_zone=feed.time_zone,
            publisher_names=feed.publisher_names,
            last_service_date=require_current_service(calendars, today),
            max_stop_time_seconds=max(trip.arrival_seconds[-1] for trip in trips),
        ),
        stops=stops,
        calendars=calendars,
        trips=trips,
        transfers=[
            build_stop_transfers(stop_id, walks, feed.transfer_rules)
            for stop_id, walks in transfer_walks.items()
        ],
    )


def clip_trip(trip: ScheduledTrip, transfer_walks: TransferWalks) -> None:
    """Remove the stops before the first walkable one and after the last.

    Stops in between remain even outside the map, because the rider counts them.
    """
    positions = [index for index, stop_id in enumerate(trip.stop_ids) if stop_id in transfer_walks]
    kept = slice(positions[0], positions[-1] + 1) if positions else slice(0)
    trip.stop_ids = trip.stop_ids[kept]
    trip.arrival_seconds = trip.arrival_seconds[kept]
    trip.departure_seconds = trip.departure_seconds[kept]
    trip.can_board = trip.can_board[kept]
    trip.can_alight = trip.can_alight[kept]


def require_current_service(calendars: Sequence[ServiceCalendar], today: date) -> date:
    """Return the last service date, which must not be before `today`."""
    last_date = max(filter(None, map(find_last_service_date, calendars)), default=None)
    if last_date is None:
        raise GtfsError("calendar.txt", "no trip runs on any date")
    if last_date < today:
        raise GtfsError(
            "calendar.txt", f"the feed has expired; its last service date is {last_date}"
        )
    return last_date


def build_stop_transfers(
    from_stop_id: str, walks: Mapping[str, Walk], rules: TransferRules
) -> StopTransfers:
    connection_seconds = {
        to_stop_id: max(min_seconds, walk.duration_seconds + BOARDING_BUFFER_SECONDS)
        for to_stop_id, walk in walks.items()
        if (min_seconds := rules.get((from_stop_id, to_stop_id), 0)) is not None
    }
    return StopTransfers(
        from_stop_id=from_stop_id,
        to_stop_ids=list(connection_seconds),
        connection_seconds=list(connection_seconds.values()),
        walk_seconds=[walks[stop_id].duration_seconds for stop_id in connection_seconds],
        walk_meters=[walks[stop_id].distance_meters for stop_id in connection_seconds],
    )

"""The searchable form of a timetable around one local date."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from operator import le
from typing import NamedTuple

from sawa.models.timetables import ScheduledTrip, StopTransfers, TransitStop, VehicleType
from sawa.transit.network import Network, Pattern, pack_times, reverse_network
from sawa.transit.stop_locator import StopLocator
from sawa.transit.timetable import (
    Timetable,
    compute_service_day_start,
    is_service_active,
    list_searched_dates,
)


class TripDescription(NamedTuple):
    feed_trip_id: str
    service_date: date
    line: str
    headsign: str
    vehicle_type: VehicleType


class DatedTrip(NamedTuple):
    """A scheduled trip on one service date, in Unix times."""

    departure_times: Sequence[int]
    arrival_times: Sequence[int]
    description: TripDescription


class StopSequence(NamedTuple):
    stop_ids: tuple[str, ...]
    can_board: tuple[bool, ...]
    can_alight: tuple[bool, ...]


@dataclass(frozen=True)
class TimetableIndex:
    network: Network
    # By pattern index, then by trip index.
    trip_descriptions: Sequence[Sequence[TripDescription]]
    stops: dict[str, TransitStop]
    transfers: dict[str, StopTransfers]
    walkable_stops: StopLocator

    @cached_property
    def reversed_network(self) -> Network:
        return reverse_network(self.network)


def build_index(timetable: Timetable, local_date: date) -> TimetableIndex:
    patterns = []
    trip_descriptions = []
    for stop_sequence, trips in group_trips(timetable, local_date).items():
        for ordered_trips in separate_overtaking_trips(trips):
            patterns.append(build_pattern(stop_sequence, ordered_trips))
            trip_descriptions.append([trip.description for trip in ordered_trips])
    connection_seconds = {
        row.from_stop_id: dict(zip(row.to_stop_ids, row.connection_seconds, strict=True))
        for row in timetable.transfers
    }
    return TimetableIndex(
        network=Network(patterns, connection_seconds),
        trip_descriptions=trip_descriptions,
        stops={stop.id: stop for stop in timetable.stops},
        transfers={row.from_stop_id: row for row in timetable.transfers},
        walkable_stops=StopLocator([stop for stop in timetable.stops if stop.is_walkable]),
    )


def group_trips(timetable: Timetable, local_date: date) -> dict[StopSequence, list[DatedTrip]]:
    groups = defaultdict(list)
    for service_date in list_searched_dates(timetable.feed, local_date):
        day_start = compute_service_day_start(service_date, timetable.feed.time_zone)
        service_ids = {
            calendar.id
            for calendar in timetable.calendars
            if is_service_active(calendar, service_date)
        }
        for trip in timetable.trips:
            if trip.service_id in service_ids:
                stop_sequence = StopSequence(
                    tuple(trip.stop_ids), tuple(trip.can_board), tuple(trip.can_alight)
                )
                groups[stop_sequence].append(build_dated_trip(trip, service_date, day_start))
    return groups


def build_dated_trip(trip: ScheduledTrip, service_date: date, day_start: int) -> DatedTrip:
    return DatedTrip(
        departure_times=pack_times([day_start + seconds for seconds in trip.departure_seconds]),
        arrival_times=pack_times([day_start + seconds for seconds in trip.arrival_seconds]),
        description=TripDescription(
            trip.feed_trip_id, service_date, trip.line, trip.headsign, trip.vehicle_type
        ),
    )


def separate_overtaking_trips(trips: list[DatedTrip]) -> list[list[DatedTrip]]:
    """Partition `trips` into lists that are sorted at every stop, as binary search requires."""
    partitions: list[list[DatedTrip]] = []
    for trip in sorted(trips):
        for partition in partitions:
            if is_never_later(partition[-1], trip):
                partition.append(trip)
                break
        else:
            partitions.append([trip])
    return partitions


def is_never_later(first: DatedTrip, second: DatedTrip) -> bool:
    return all(map(le, first.departure_times, second.departure_times)) and all(
        map(le, first.arrival_times, second.arrival_times)
    )


def build_pattern(stop_sequence: StopSequence, trips: list[DatedTrip]) -> Pattern:
    arrival_columns = zip(*(trip.arrival_times for trip in trips), strict=True)
    departure_columns = zip(*(trip.departure_times for trip in trips), strict=True)
    return Pattern(
        *stop_sequence,
        arrival_times=[pack_times(column) for column in arrival_columns],
        departure_times=[pack_times(column) for column in departure_columns],
    )

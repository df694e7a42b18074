"""stop_times.txt: ordering, validation and interpolation of blank times."""

from collections import defaultdict
from collections.abc import Container, Mapping, Sequence
from itertools import accumulate, pairwise
from operator import attrgetter
from sys import intern
from typing import NamedTuple

from sawa.helpers.geo import LatLng, compute_distance_meters
from sawa.models.timetables import TransitStop
from sawa.region.gtfs.archive import FeedArchive, GtfsError
from sawa.region.gtfs.fields import parse_decimal, parse_integer, parse_time
from sawa.transit.timetable import SECONDS_PER_DAY

FILE_NAME = "stop_times.txt"
REQUIRED_COLUMNS = ["trip_id", "arrival_time", "departure_time", "stop_id", "stop_sequence"]
# Values of pickup_type and drop_off_type: 1 is never, 2 is only if booked with the agency.
UNAVAILABLE_BOARDING_TYPES = (1, 2)
MAX_BOARDING_TYPE = 3


class StopTime(NamedTuple):
    row_number: int
    sequence: int
    stop_id: str
    point: LatLng
    arrival_seconds: int | None
    departure_seconds: int | None
    can_board: bool
    can_alight: bool
    shape_distance: float | None


class CallTimes(NamedTuple):
    arrival_seconds: int
    departure_seconds: int


def parse_boarding_restriction(text: str) -> bool:
    boarding_type = parse_integer(text)
    if boarding_type > MAX_BOARDING_TYPE:
        raise ValueError(f"expected 0 to {MAX_BOARDING_TYPE}")
    return boarding_type in UNAVAILABLE_BOARDING_TYPES


def read_stop_times(
    archive: FeedArchive, trip_ids: Container[str], stops: Mapping[str, TransitStop]
) -> dict[str, list[StopTime]]:
    """Return the stop times of each trip in stop_sequence order, by trip id."""
    points = {stop.id: LatLng(stop.lat, stop.lng) for stop in stops.values()}
    stop_times = defaultdict(list)
    for row in archive.read_rows(FILE_NAME, REQUIRED_COLUMNS):
        # An on-demand service has a time window in place of a schedule.
        if row.get_text("start_pickup_drop_off_window"):
            continue
        stop_id = row.get_reference("stop_id", points, "stops.txt with location_type 0")
        stop_times[row.get_reference("trip_id", trip_ids, "trips.txt")].append(
            StopTime(
                row_number=row.number,
                sequence=row.parse_required("stop_sequence", parse_integer),
                stop_id=intern(stop_id),
                point=points[stop_id],
                arrival_seconds=row.parse_optional("arrival_time", parse_time),
                departure_seconds=row.parse_optional("departure_time", parse_time),
                can_board=not row.parse_optional("pickup_type", parse_boarding_restriction),
                can_alight=not row.parse_optional("drop_off_type", parse_boarding_restriction),
                shape_distance=row.parse_optional("shape_dist_traveled", parse_decimal),
            )
        )
    for trip_id, trip_stop_times in stop_times.items():
        trip_stop_times.sort(key=attrgetter("sequence"))
        for previous, current in pairwise(trip_stop_times):
            if previous.sequence == current.sequence:
                cause = f"trip {trip_id!r} already has stop_sequence {current.sequence}"
                raise GtfsError(FILE_NAME, cause, current.row_number)
    return stop_times


def compute_call_times(stop_times: Sequence[StopTime]) -> list[CallTimes]:
    """Return the times at every stop of one trip, with blank ones interpolated by distance."""
    given_times = read_given_times(stop_times)
    for position in (0, len(stop_times) - 1):
        if position not in given_times:
            cause = "arrival_time and departure_time are empty at a trip's first or last stop"
            raise GtfsError(FILE_NAME, cause, stop_times[position].row_number)
    call_times = [given_times[0]]
    for start, end in pairwise(given_times):
        if end - start > 1:
            start_seconds = given_times[start].departure_seconds
            duration_seconds = given_times[end].arrival_seconds - start_seconds
            distances = compute_cumulative_distances(stop_times[start : end + 1])
            for distance in distances[:-1]:
                seconds = start_seconds + round(duration_seconds * distance / (distances[-1] or 1))
                call_times.append(CallTimes(seconds, seconds))
        call_times.append(given_times[end])
    return call_times


def read_given_times(stop_times: Sequence[StopTime]) -> dict[int, CallTimes]:
    """Return the times of the stops that have one, by position in the trip."""
    given_times = {}
    previous_seconds = 0
    for position, stop_time in enumerate(stop_times):
        pair = (stop_time.arrival_seconds, stop_time.departure_seconds)
        if times := [seconds for seconds in pair if seconds is not None]:
            arrival_seconds = resolve_next_time(times[0], previous_seconds, stop_time.row_number)
            previous_seconds = resolve_next_time(times[-1], arrival_seconds, stop_time.row_number)
            given_times[position] = CallTimes(arrival_seconds, previous_seconds)
    return given_times


def resolve_next_time(seconds: int, previous_seconds: int, row_number: int) -> int:
    # Some agencies write 00:05:00 after 23:55:00, where GTFS specifies 24:05:00.
    if previous_seconds - seconds > SECONDS_PER_DAY // 2:
        seconds += SECONDS_PER_DAY
    if seconds < previous_seconds:
        cause = f"the time is {previous_seconds - seconds} s before the trip's previous time"
        raise GtfsError(FILE_NAME, cause, row_number)
    return seconds


def compute_cumulative_distances(stop_times: Sequence[StopTime]) -> list[float]:
    """Return the distance from the first stop to each later one, in one arbitrary unit."""
    given = [time.shape_distance for time in stop_times if time.shape_distance is not None]
    if len(given) == len(stop_times) and given == sorted(given) and given[0] < given[-1]:
        return [distance - given[0] for distance in given[1:]]
    return list(
        accumulate(
            compute_distance_meters(previous.point, current.point)
            for previous, current in pairwise(stop_times)
        )
    )

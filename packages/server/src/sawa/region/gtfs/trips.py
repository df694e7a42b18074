"""routes.txt, trips.txt and frequencies.txt, combined with the stop times into vehicle runs."""

from collections import defaultdict
from collections.abc import Container, Mapping
from typing import NamedTuple

from sawa.models.timetables import ScheduledTrip, TransitStop, VehicleType
from sawa.region.gtfs.archive import FeedArchive, GtfsError
from sawa.region.gtfs.fields import parse_integer, parse_text, parse_time, parse_unique_id
from sawa.region.gtfs.stop_times import compute_call_times, read_stop_times
from sawa.schemas.transit import MAX_RIDE_STOP_COUNT

# The basic values of route_type, then the extended ones. Any other value is shown as a bus.
ROUTE_TYPES = {
    VehicleType.TRAM: {0, 5, *range(900, 1000)},
    VehicleType.METRO: {1, 12, *range(400, 700)},
    VehicleType.TRAIN: {2, *range(100, 200), *range(300, 400)},
    VehicleType.FERRY: {4, *range(1000, 1100), *range(1200, 1300)},
    VehicleType.CABLE_CAR: {6, 7, *range(1300, 1500)},
}


class Route(NamedTuple):
    line: str
    vehicle_type: VehicleType


class TripHeader(NamedTuple):
    route: Route
    service_id: str
    headsign: str | None


def parse_vehicle_type(text: str) -> VehicleType:
    route_type = parse_integer(text)
    matches = (vehicle for vehicle, values in ROUTE_TYPES.items() if route_type in values)
    return next(matches, VehicleType.BUS)


def read_routes(archive: FeedArchive) -> dict[str, Route]:
    routes: dict[str, Route] = {}
    for row in archive.read_rows("routes.txt", ["route_id", "route_type"]):
        short_name = row.parse_optional("route_short_name", parse_text)
        routes[parse_unique_id(row, "route_id", routes)] = Route(
            line=short_name or row.parse_required("route_long_name", parse_text),
            vehicle_type=row.parse_required("route_type", parse_vehicle_type),
        )
    return routes


def read_trip_headers(archive: FeedArchive, service_ids: Container[str]) -> dict[str, TripHeader]:
    routes = read_routes(archive)
    headers: dict[str, TripHeader] = {}
    for row in archive.read_rows("trips.txt", ["route_id", "service_id", "trip_id"]):
        headers[parse_unique_id(row, "trip_id", headers)] = TripHeader(
            route=routes[row.get_reference("route_id", routes, "routes.txt")],
            service_id=row.get_reference(
                "service_id", service_ids, "calendar.txt or calendar_dates.txt"
            ),
            headsign=row.parse_optional("trip_headsign", parse_text),
        )
    return headers


def read_start_times(archive: FeedArchive, trip_ids: Container[str]) -> dict[str, list[int]]:
    """Return the first departure of every run of each frequency-based trip, by trip id."""
    start_times: defaultdict[str, list[int]] = defaultdict(list)
    columns = ["trip_id", "start_time", "end_time", "headway_secs"]
    for row in archive.read_optional_rows("frequencies.txt", columns):
        start_seconds = row.parse_required("start_time", parse_time)
        end_seconds = row.parse_required("end_time", parse_time)
        headway_seconds = row.parse_required("headway_secs", parse_integer)
        if headway_seconds == 0:
            raise row.build_error("headway_secs is 0; expected a positive integer")
        if end_seconds < start_seconds:
            raise row.build_error("end_time is before start_time; write 25:00:00 for 01:00:00")
        start_times[row.get_reference("trip_id", trip_ids, "trips.txt")].extend(
            range(start_seconds, end_seconds, headway_seconds)
        )
    return start_times


def read_trips(
    archive: FeedArchive, stops: Mapping[str, TransitStop], service_ids: Container[str]
) -> list[ScheduledTrip]:
    headers = read_trip_headers(archive, service_ids)
    start_times = read_start_times(archive, headers)
    trips = []
    for trip_id, stop_times in read_stop_times(archive, headers, stops).items():
        if len(stop_times) > MAX_RIDE_STOP_COUNT:
            cause = f"trip {trip_id!r} has more than {MAX_RIDE_STOP_COUNT} stops"
            raise GtfsError("stop_times.txt", cause, stop_times[-1].row_number)
        header = headers[trip_id]
        call_times = compute_call_times(stop_times)
        first_departure = call_times[0].departure_seconds
        for start_seconds in start_times.get(trip_id, [first_departure]):
            offset = start_seconds - first_departure
            trips.append(
                ScheduledTrip(
                    feed_trip_id=trip_id,
                    service_id=header.service_id,
                    line=header.route.line,
                    headsign=header.headsign or stops[stop_times[-1].stop_id].name,
                    vehicle_type=header.route.vehicle_type,
                    stop_ids=[stop_time.stop_id for stop_time in stop_times],
                    arrival_seconds=[times.arrival_seconds + offset for times in call_times],
                    departure_seconds=[times.departure_seconds + offset for times in call_times],
                    can_board=[stop_time.can_board for stop_time in stop_times],
                    can_alight=[stop_time.can_alight for stop_time in stop_times],
                )
            )
    if not trips:
        raise GtfsError("stop_times.txt", "the file defines no scheduled trip")
    return trips

"""Writes the sample town's bus lines as a GTFS feed."""

import csv
import io
import math
from collections.abc import Iterator
from datetime import timedelta
from itertools import accumulate, pairwise
from pathlib import Path
from zipfile import ZipFile

import shapely
from shapely.ops import nearest_points

from dev.sample_town.bus_lines import BUS_LINES, BusLine, BusStop
from dev.sample_town.main_roads import MAIN_ROADS
from dev.sample_town.terrain import PROJECTION, TIME_ZONE
from sawa.region.gtfs.calendars import WEEKDAY_COLUMNS

# An average that includes the time at stops.
BUS_SPEED_MPS = 5.5
BUS_ROUTE_TYPE = 3
SERVICE_ID = "daily"

type FeedRow = dict[str, object]

AGENCY_ROW: FeedRow = {
    "agency_name": "Belrive Buses",
    "agency_url": "https://example.com",
    "agency_timezone": TIME_ZONE,
}
CALENDAR_ROW: FeedRow = {
    "service_id": SERVICE_ID,
    **dict.fromkeys(WEEKDAY_COLUMNS, 1),
    "start_date": "20200101",
    "end_date": "20991231",
}


def iterate_trips() -> Iterator[tuple[str, BusLine, list[BusStop]]]:
    """Yield the trip id, line and stops of each direction. A loop has only one."""
    for line in BUS_LINES:
        yield f"{line.name}-outbound", line, line.stops
        if line.stops[0] != line.stops[-1]:
            yield f"{line.name}-inbound", line, line.stops[::-1]


def iterate_stop_rows() -> Iterator[FeedRow]:
    roads = shapely.union_all([road.geometry for road in MAIN_ROADS])
    for stop in sorted({stop for line in BUS_LINES for stop in line.stops}):
        road_point, _ = nearest_points(roads, shapely.Point(stop.x, stop.y))
        lat, lng = PROJECTION.unproject_point(road_point.x, road_point.y)
        yield {
            "stop_id": stop.name,
            "stop_name": stop.name,
            "stop_lat": round(lat, 6),
            "stop_lon": round(lng, 6),
        }


def iterate_stop_time_rows() -> Iterator[FeedRow]:
    for trip_id, _line, stops in iterate_trips():
        gaps = (math.dist((start.x, start.y), (end.x, end.y)) for start, end in pairwise(stops))
        for sequence, distance_meters in enumerate(accumulate(gaps, initial=0.0)):
            time = timedelta(seconds=round(distance_meters / BUS_SPEED_MPS))
            yield {
                "trip_id": trip_id,
                "arrival_time": time,
                "departure_time": time,
                "stop_id": stops[sequence].name,
                "stop_sequence": sequence,
            }


def build_feed_rows() -> dict[str, list[FeedRow]]:
    return {
        "agency.txt": [AGENCY_ROW],
        "calendar.txt": [CALENDAR_ROW],
        "stops.txt": list(iterate_stop_rows()),
        "routes.txt": [
            {"route_id": line.name, "route_short_name": line.name, "route_type": BUS_ROUTE_TYPE}
            for line in BUS_LINES
        ],
        "trips.txt": [
            {"route_id": line.name, "service_id": SERVICE_ID, "trip_id": trip_id}
            for trip_id, line, _stops in iterate_trips()
        ],
        "stop_times.txt": list(iterate_stop_time_rows()),
        "frequencies.txt": [
            {
                "trip_id": trip_id,
                "start_time": line.hours.start_time,
                "end_time": line.hours.end_time,
                "headway_secs": line.hours.headway_seconds,
            }
            for trip_id, line, _stops in iterate_trips()
        ],
    }


def write_sample_feed(feed_path: Path) -> None:
    with ZipFile(feed_path, "w") as archive:
        for file_name, rows in build_feed_rows().items():
            with io.TextIOWrapper(archive.open(file_name, "w"), "utf-8", newline="") as stream:
                writer = csv.DictWriter(stream, fieldnames=list(rows[0]))
                writer.writeheader()
                writer.writerows(rows)

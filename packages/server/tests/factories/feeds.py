"""Small GTFS feeds, and searches on them that need neither a database nor a map."""

from datetime import UTC, datetime
from zipfile import ZipFile

from sawa.helpers.walks import Walk
from sawa.region.gtfs.feed import build_timetable, read_feed
from sawa.transit.choices import StopWalks, find_last_journeys, find_next_journeys
from sawa.transit.index import build_index
from sawa.transit.itineraries import build_itinerary
from tests.fakes import START_TIME

STOP_IDS = "ABCDEF"
NO_WALK = Walk(0, 0)
CALENDAR_HEADER = (
    "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date"
)
STOP_TIMES_HEADER = (
    "trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type"
)


def join_lines(*lines):
    return "".join(f"{line}\n" for line in lines)


def build_trip(calls, service_id="daily", no_pickup="", no_drop_off=""):
    """`calls` is text such as "A 10:00:00, B, C 10:10:00", where B has a blank time."""
    rows = []
    for sequence, call in enumerate(calls.split(", "), start=1):
        stop_id, _, time = call.partition(" ")
        flags = f"{int(stop_id in no_pickup)},{int(stop_id in no_drop_off)}"
        rows.append(f"{time},{time},{stop_id},{sequence},{flags}")
    return {"service_id": service_id, "rows": rows}


def build_feed_files(*trips, time_zone="UTC"):
    """Return the text of each file. Stops are 1.1 km apart; trip ids are T1, T2 and so on."""
    trips = trips or [build_trip("A 10:10:00, B 10:15:00, C 10:20:00")]
    trips_by_id = {f"T{number}": trip for number, trip in enumerate(trips, start=1)}
    return {
        "agency.txt": join_lines("agency_name,agency_timezone", f"Town Buses,{time_zone}"),
        "stops.txt": join_lines(
            "stop_id,stop_name,stop_lat,stop_lon",
            *(f"{name},Stop {name},48.0{index},2.5" for index, name in enumerate(STOP_IDS)),
        ),
        "routes.txt": join_lines("route_id,route_short_name,route_type", "R1,1,3"),
        "calendar.txt": join_lines(
            CALENDAR_HEADER,
            "daily,1,1,1,1,1,1,1,20270101,20271231",
            "monday,1,0,0,0,0,0,0,20270101,20271231",
            "friday,0,0,0,0,1,0,0,20270101,20271231",
        ),
        "trips.txt": join_lines(
            "route_id,service_id,trip_id",
            *(f"R1,{trip['service_id']},{trip_id}" for trip_id, trip in trips_by_id.items()),
        ),
        "stop_times.txt": join_lines(
            STOP_TIMES_HEADER,
            *(f"{trip_id},{row}" for trip_id, trip in trips_by_id.items() for row in trip["rows"]),
        ),
    }


def write_feed(directory, files):
    feed_path = directory / "feed.zip"
    with ZipFile(feed_path, "w") as archive:
        for name, content in files.items():
            archive.writestr(name, content)
    return feed_path


def read_timetable(directory, files, walks=None, walkable_stop_ids=STOP_IDS):
    """`walks` maps (from stop id, to stop id) to a Walk."""
    transfer_walks = {stop_id: {stop_id: NO_WALK} for stop_id in walkable_stop_ids}
    for (from_stop_id, to_stop_id), walk in (walks or {}).items():
        transfer_walks[from_stop_id][to_stop_id] = walk
    return build_timetable(read_feed(write_feed(directory, files)), transfer_walks, START_TIME)


def search_itineraries(timetable, access, egress, start=START_TIME, arrive_by=None):
    """`access` and `egress` are each a stop id, or the Walk by stop id."""
    walks = StopWalks(
        *({stops: NO_WALK} if isinstance(stops, str) else stops for stops in (access, egress))
    )
    index = build_index(timetable, start.date())
    start_time = int(start.timestamp())
    if arrive_by:
        journeys = find_last_journeys(index, walks, start_time, int(arrive_by.timestamp()))
    else:
        journeys = find_next_journeys(index, walks, start_time)
    point = timetable.stops[0]
    return [build_itinerary(index, journey, walks, point, point) for journey in journeys]


def list_rides(itinerary):
    return [leg for leg in itinerary.legs if leg.kind == "ride"]


def list_trip_ids(itineraries):
    return [[ride.feed_trip_id for ride in list_rides(itinerary)] for itinerary in itineraries]


def parse_utc(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)

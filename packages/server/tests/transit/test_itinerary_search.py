"""Transfers, boarding rules and the choice among journeys. Searches start at 10:00."""

import pytest

from sawa.helpers.walks import Walk
from tests.factories.feeds import (
    build_feed_files,
    build_trip,
    join_lines,
    list_rides,
    list_trip_ids,
    parse_utc,
    read_timetable,
    search_itineraries,
)

TRANSFERS_HEADER = "from_stop_id,to_stop_id,transfer_type,min_transfer_time"


@pytest.fixture
def read_trips(tmp_path):
    return lambda *trips, **options: read_timetable(tmp_path, build_feed_files(*trips), **options)


@pytest.fixture
def connection_files():
    return build_feed_files(
        build_trip("A 10:05:00, B 10:10:00"),
        build_trip("B 10:10:20, C 10:15:00"),
        build_trip("B 10:20:20, C 10:25:00"),
        build_trip("B 10:30:20, C 10:35:00"),
    )


@pytest.fixture
def frequent_timetable(read_trips):
    return read_trips(*(build_trip(f"A 10:{tens}0:00, B 10:{tens}5:00") for tens in range(1, 6)))


def test_connection_20_seconds_after_arrival_is_skipped(tmp_path, connection_files):
    timetable = read_timetable(tmp_path, connection_files)

    assert list_trip_ids(search_itineraries(timetable, "A", "C")) == [["T1", "T3"]]


def test_transfer_rule_raises_connection_time(tmp_path, connection_files):
    connection_files["transfers.txt"] = join_lines(TRANSFERS_HEADER, "B,B,2,900")
    timetable = read_timetable(tmp_path, connection_files)

    assert list_trip_ids(search_itineraries(timetable, "A", "C")) == [["T1", "T4"]]


def test_transfer_rule_of_station_forbids_transfer_at_its_stop(tmp_path, connection_files):
    connection_files["stops.txt"] = join_lines(
        "stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station",
        "A,Stop A,48.00,2.5",
        "B,Stop B,48.01,2.5,0,S",
        "C,Stop C,48.02,2.5",
        "S,Station,48.01,2.5,1",
    )
    connection_files["transfers.txt"] = join_lines(TRANSFERS_HEADER, "S,S,3,")

    assert search_itineraries(read_timetable(tmp_path, connection_files), "A", "C") == []


def test_transfer_between_stops_is_a_walk_leg(read_trips):
    timetable = read_trips(
        build_trip("A 10:05:00, B 10:10:00"),
        build_trip("C 10:15:00, D 10:20:00"),
        walks={("B", "C"): Walk(120, 150)},
    )

    [itinerary] = search_itineraries(timetable, "A", "D")

    assert [leg.kind for leg in itinerary.legs] == ["walk", "ride", "walk", "ride", "walk"]
    assert itinerary.legs[2].arrival_at == parse_utc("2027-03-01 10:12")


def test_no_itinerary_boards_where_pickup_is_forbidden(read_trips):
    timetable = read_trips(build_trip("A 10:05:00, B, C 10:15:00", no_pickup="B"))

    assert search_itineraries(timetable, "B", "C") == []


def test_no_itinerary_alights_where_drop_off_is_forbidden(read_trips):
    timetable = read_trips(build_trip("A 10:05:00, B, C 10:15:00", no_drop_off="B"))

    assert search_itineraries(timetable, "A", "B") == []


def test_ride_on_loop_lists_repeated_stop_twice(read_trips):
    timetable = read_trips(build_trip("A 10:05:00, B, C, D, B, E 10:30:00"))

    [itinerary] = search_itineraries(timetable, "A", "E")

    assert [stop.id for stop in list_rides(itinerary)[0].stops] == list("ABCDBE")


def test_next_three_departures_are_offered(frequent_timetable):
    itineraries = search_itineraries(frequent_timetable, "A", "B")

    assert list_trip_ids(itineraries) == [["T1"], ["T2"], ["T3"]]


def test_overtaken_trip_is_not_offered(read_trips):
    timetable = read_trips(
        build_trip("A 10:05:00, B 10:50:00"), build_trip("A 10:10:00, B 10:20:00")
    )

    assert list_trip_ids(search_itineraries(timetable, "A", "B")) == [["T2"]]


def test_direct_ride_is_preferred_to_transfer_that_saves_two_minutes(read_trips):
    timetable = read_trips(
        build_trip("A 10:05:00, B 10:10:00, C 10:22:00"), build_trip("B 10:12:00, C 10:20:00")
    )

    assert list_trip_ids(search_itineraries(timetable, "A", "C")) == [["T1"]]


def test_rider_boards_at_nearer_of_two_stops_of_one_trip(read_trips):
    timetable = read_trips(build_trip("A 10:20:00, B 10:22:00, C 10:30:00"))

    [itinerary] = search_itineraries(timetable, {"A": Walk(600, 800), "B": Walk(60, 80)}, "C")

    assert list_rides(itinerary)[0].stops[0].id == "B"


def test_itinerary_leaves_in_time_to_walk_and_board(read_trips):
    timetable = read_trips(build_trip("A 10:20:00, B 10:30:00"))

    [itinerary] = search_itineraries(timetable, {"A": Walk(300, 400)}, {"B": Walk(120, 160)})

    assert itinerary.departure_at == parse_utc("2027-03-01 10:14")
    assert itinerary.arrival_at == parse_utc("2027-03-01 10:32")


def test_departure_more_than_three_hours_away_is_not_offered(read_trips):
    timetable = read_trips(build_trip("A 13:30:00, B 13:40:00"))

    assert search_itineraries(timetable, "A", "B") == []


def test_arrive_by_offers_last_three_departures_latest_first(frequent_timetable):
    deadline = parse_utc("2027-03-01 10:45")

    itineraries = search_itineraries(frequent_timetable, "A", "B", arrive_by=deadline)

    assert list_trip_ids(itineraries) == [["T4"], ["T3"], ["T2"]]


def test_arrive_by_offers_no_departure_in_the_past(frequent_timetable):
    start, deadline = parse_utc("2027-03-01 10:35"), parse_utc("2027-03-01 10:45")

    itineraries = search_itineraries(frequent_timetable, "A", "B", start, deadline)

    assert list_trip_ids(itineraries) == [["T4"]]

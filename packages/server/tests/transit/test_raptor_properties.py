"""RAPTOR against an exhaustive search, on seeded random timetables."""

from datetime import date
from itertools import combinations
from random import Random

import pytest

from sawa.helpers.walks import Walk
from sawa.models.timetables import ScheduledTrip, ServiceCalendar, TransitFeed
from sawa.region.gtfs.feed import build_stop_transfers
from sawa.transit.index import build_index
from sawa.transit.raptor import MAX_RIDE_COUNT, Query, find_earliest_arrivals
from sawa.transit.timetable import Timetable, compute_service_day_start

SERVICE_DATE = date(2027, 3, 1)
DAY_START = compute_service_day_start(SERVICE_DATE, "UTC")
STOP_IDS = list("ABCDEFGHIJKL")
SEEDS = range(25)
QUERY_COUNT = 20


def generate_trip(random, stop_ids):
    """Speeds vary, so trips overtake each other; `stop_ids` may repeat a stop."""
    arrivals, departures = [], []
    seconds = random.randrange(0, 5400, 60)
    for _ in stop_ids:
        arrivals.append(seconds)
        departures.append(seconds + random.choice([0, 0, 60]))
        seconds = departures[-1] + random.randrange(0, 600, 60)
    return ScheduledTrip(
        service_id="service",
        stop_ids=stop_ids,
        arrival_seconds=arrivals,
        departure_seconds=departures,
        can_board=[random.random() > 0.1 for _ in stop_ids],
        can_alight=[random.random() > 0.1 for _ in stop_ids],
    )


def generate_transfers(random, stop_id):
    walks = {random.choice(STOP_IDS): Walk(random.randrange(0, 360, 60), 0), stop_id: Walk(0, 0)}
    rules = {(stop_id, stop_id): random.choice([0, 0, 0, 600, None])}
    return build_stop_transfers(stop_id, walks, rules)


def generate_timetable(random):
    lines = [random.choices(STOP_IDS, k=random.randint(2, 5)) for _ in range(8)]
    return Timetable(
        feed=TransitFeed(time_zone="UTC", max_stop_time_seconds=0),
        stops=[],
        calendars=[
            ServiceCalendar(
                id="service", weekdays=[0], start_date=SERVICE_DATE, end_date=SERVICE_DATE
            )
        ],
        trips=[generate_trip(random, line) for line in lines for _ in range(5)],
        transfers=[generate_transfers(random, stop_id) for stop_id in STOP_IDS],
    )


def generate_case(seed):
    random = Random(seed)
    timetable = generate_timetable(random)

    def generate_walks():
        stop_ids = random.sample(STOP_IDS, random.randint(1, 2))
        return {stop_id: random.randrange(0, 600, 60) for stop_id in stop_ids}

    start_times = [DAY_START + random.randrange(0, 1800, 60) for _ in range(QUERY_COUNT)]
    queries = [Query(time, time + 6000, generate_walks(), generate_walks()) for time in start_times]
    return timetable, build_index(timetable, SERVICE_DATE), queries


def enumerate_journeys(timetable, query):
    """Yield (leave time, arrival time) for every sequence of rides, without the index."""
    rides = {stop_id: [] for stop_id in STOP_IDS}
    for trip in timetable.trips:
        for board, alight in combinations(range(len(trip.stop_ids)), 2):
            if trip.can_board[board] and trip.can_alight[alight]:
                departure = DAY_START + trip.departure_seconds[board]
                arrival = DAY_START + trip.arrival_seconds[alight]
                rides[trip.stop_ids[board]].append((departure, trip.stop_ids[alight], arrival))
    transfers = {
        row.from_stop_id: list(zip(row.to_stop_ids, row.connection_seconds, strict=True))
        for row in timetable.transfers
    }
    states = {
        (departure - seconds, to_stop_id, arrival)
        for stop_id, seconds in query.access_seconds.items()
        for departure, to_stop_id, arrival in rides[stop_id]
        if departure - seconds >= query.start_time
    }
    for _ in range(MAX_RIDE_COUNT):
        for leave_time, stop_id, time in states:
            seconds = query.egress_seconds.get(stop_id)
            if seconds is not None and time + seconds <= query.latest_arrival_time:
                yield leave_time, time + seconds
        states = {
            (leave_time, to_stop_id, arrival)
            for leave_time, stop_id, time in states
            for boarding_stop_id, seconds in transfers[stop_id]
            for departure, to_stop_id, arrival in rides[boarding_stop_id]
            if departure >= time + seconds
        }


def replay_rides(network, query, rides):
    """Return the arrival time of `rides`, asserting that a rider can make each of them."""
    time, seconds_to_board = query.start_time, query.access_seconds
    for pattern_index, trip_index, board, alight in rides:
        pattern = network.patterns[pattern_index]
        ready_time = time + seconds_to_board[pattern.stop_ids[board]]
        assert board < alight
        assert pattern.can_board[board]
        assert pattern.can_alight[alight]
        assert pattern.departure_times[board][trip_index] >= ready_time
        time, stop_id = pattern.arrival_times[alight][trip_index], pattern.stop_ids[alight]
        seconds_to_board = network.connection_seconds[stop_id]
    return time + query.egress_seconds[stop_id]


@pytest.mark.parametrize("seed", SEEDS)
def test_earliest_arrival_equals_exhaustive_search(seed):
    timetable, index, queries = generate_case(seed)

    for query in queries:
        labels = find_earliest_arrivals(index.network, query)

        arrival_times = [arrival for _, arrival in enumerate_journeys(timetable, query)]
        assert (labels[-1].time if labels else None) == min(arrival_times, default=None)


@pytest.mark.parametrize("seed", SEEDS)
def test_latest_departure_equals_exhaustive_search(seed):
    timetable, index, queries = generate_case(seed)

    for query in queries:
        start_time, deadline, access_seconds, egress_seconds = query
        reversed_query = Query(-deadline, -start_time, egress_seconds, access_seconds)
        labels = find_earliest_arrivals(index.reversed_network, reversed_query)

        leave_times = [leave_time for leave_time, _ in enumerate_journeys(timetable, query)]
        assert (-labels[-1].time if labels else None) == max(leave_times, default=None)


@pytest.mark.parametrize("seed", SEEDS)
def test_returned_rides_achieve_their_arrival_time(seed):
    _, index, queries = generate_case(seed)

    for query in queries:
        for label in find_earliest_arrivals(index.network, query):
            assert replay_rides(index.network, query, label.rides) == label.time


def test_random_cases_cover_every_ride_count():
    ride_counts = {
        len(label.rides)
        for _, index, queries in map(generate_case, SEEDS)
        for query in queries
        for label in find_earliest_arrivals(index.network, query)
    }

    assert ride_counts == set(range(1, MAX_RIDE_COUNT + 1))

"""Chooses the few journeys that a rider is offered."""

from collections.abc import Mapping
from dataclasses import dataclass

from sawa.helpers.walks import Walk
from sawa.transit.index import TimetableIndex
from sawa.transit.network import Network, Ride, reverse_ride
from sawa.transit.raptor import Label, Query, find_earliest_arrivals
from sawa.transit.timetable import BOARDING_BUFFER_SECONDS

CHOICE_COUNT = 3
MAX_SEARCH_COUNT = 10
# One more ride is chosen only if it saves more than this.
RIDE_PENALTY_SECONDS = 300
# A journey leaves within the first duration of the requested time, and ends within the second.
DEPARTURE_WINDOW_SECONDS = 3 * 3600
SEARCH_HORIZON_SECONDS = 6 * 3600

type Journey = tuple[Ride, ...]


@dataclass(frozen=True)
class StopWalks:
    """The walks from the origin and to the destination, by stop id."""

    access: Mapping[str, Walk]
    egress: Mapping[str, Walk]

    @property
    def access_seconds(self) -> dict[str, int]:
        return {
            stop_id: walk.duration_seconds + BOARDING_BUFFER_SECONDS
            for stop_id, walk in self.access.items()
        }

    @property
    def egress_seconds(self) -> dict[str, int]:
        return {stop_id: walk.duration_seconds for stop_id, walk in self.egress.items()}


def find_next_journeys(index: TimetableIndex, walks: StopWalks, start_time: int) -> list[Journey]:
    """Return the first journeys that leave at or after `start_time`, earliest first."""
    query = Query(
        start_time, start_time + SEARCH_HORIZON_SECONDS, walks.access_seconds, walks.egress_seconds
    )
    return choose_journeys(index.network, query)


def find_last_journeys(
    index: TimetableIndex, walks: StopWalks, start_time: int, deadline: int
) -> list[Journey]:
    """Return the last journeys between `start_time` and `deadline`, latest first."""
    query = Query(-deadline, -start_time, walks.egress_seconds, walks.access_seconds)
    return [
        tuple(reverse_ride(index.network, ride) for ride in reversed(journey))
        for journey in choose_journeys(index.reversed_network, query)
    ]


def choose_journeys(network: Network, query: Query) -> list[Journey]:
    """Search repeatedly, each time from 1 s after the last moment that catches the last result."""
    last_leave_time = query.start_time + DEPARTURE_WINDOW_SECONDS
    choices: list[Label] = []
    for _ in range(MAX_SEARCH_COUNT):
        best = min(find_earliest_arrivals(network, query), key=compute_cost, default=None)
        if best is None:
            break
        leave_time = compute_leave_time(network, query, best.rides[0])
        if leave_time > last_leave_time:
            break
        # A journey that leaves earlier and costs no less is dominated.
        choices = [choice for choice in choices if compute_cost(choice) < compute_cost(best)]
        if len(choices) == CHOICE_COUNT:
            break
        choices.append(best)
        query = query._replace(start_time=leave_time + 1)
    return [choice.rides for choice in choices]


def compute_cost(arrival: Label) -> int:
    return arrival.time + RIDE_PENALTY_SECONDS * len(arrival.rides)


def compute_leave_time(network: Network, query: Query, first_ride: Ride) -> int:
    pattern = network.patterns[first_ride.pattern_index]
    departure_time = pattern.departure_times[first_ride.board_position][first_ride.trip_index]
    return departure_time - query.access_seconds[pattern.stop_ids[first_ride.board_position]]

"""Earliest-arrival search by RAPTOR (Delling, Pajor and Werneck, 2012).

Round k finds the earliest arrivals that take k rides. Transfers are not transitive, so a stop
has two times: when a vehicle can bring the rider there, and when the rider can board there.
"""

from bisect import bisect_left
from collections.abc import Mapping
from typing import NamedTuple

from sawa.transit.network import Network, Ride

MAX_RIDE_COUNT = 4


class Query(NamedTuple):
    start_time: int
    latest_arrival_time: int
    # By stop id: the time from the origin until the rider can board there.
    access_seconds: Mapping[str, int]
    # By stop id: the time from alighting there to the destination.
    egress_seconds: Mapping[str, int]


class Label(NamedTuple):
    """A time at a stop or at the destination, and the rides that achieve it."""

    time: int
    rides: tuple[Ride, ...]


class Boarding(NamedTuple):
    trip_index: int
    wait_seconds: int
    position: int
    previous_rides: tuple[Ride, ...]


def find_earliest_arrivals(network: Network, query: Query) -> list[Label]:
    """Return the arrivals at the destination; each has more rides and is earlier than the last."""
    return RaptorSearch(network, query).run_rounds()


class RaptorSearch:
    def __init__(self, network: Network, query: Query) -> None:
        self._network = network
        self._query = query
        # Only a time before this one can improve the result.
        self._time_limit = query.latest_arrival_time + 1
        self._arrival_times: dict[str, int] = {}
        self._boarding_times = {
            stop_id: query.start_time + seconds for stop_id, seconds in query.access_seconds.items()
        }

    def run_rounds(self) -> list[Label]:
        results = []
        boardable = {stop_id: Label(time, ()) for stop_id, time in self._boarding_times.items()}
        for _ in range(MAX_RIDE_COUNT):
            arrivals: dict[str, Label] = {}
            for pattern_index, first_position in self._collect_patterns(boardable).items():
                arrivals |= self._scan_pattern(pattern_index, first_position, boardable)
            result = self._find_destination_arrival(arrivals)
            if result and result.time < self._time_limit:
                results.append(result)
                self._time_limit = result.time
            boardable = self._apply_transfers(arrivals)
        return results

    def _collect_patterns(self, boardable: dict[str, Label]) -> dict[int, int]:
        """Return the first position of a stop of `boardable` in each pattern, by pattern index."""
        first_positions: dict[int, int] = {}
        for stop_id in boardable:
            for pattern_index, position in self._network.boarding_positions.get(stop_id, ()):
                if position <= first_positions.get(pattern_index, position):
                    first_positions[pattern_index] = position
        return first_positions

    def _scan_pattern(
        self, pattern_index: int, first_position: int, boardable: dict[str, Label]
    ) -> dict[str, Label]:
        """Return the improved arrivals along one pattern, by stop id."""
        pattern = self._network.patterns[pattern_index]
        arrival_times, time_limit = self._arrival_times, self._time_limit
        arrivals = {}
        boarding: Boarding | None = None
        for position, stop_id in enumerate(pattern.stop_ids[first_position:], first_position):
            if boarding and pattern.can_alight[position]:
                time = pattern.arrival_times[position][boarding.trip_index]
                if time < time_limit and time < arrival_times.get(stop_id, time_limit):
                    arrival_times[stop_id] = time
                    ride = Ride(pattern_index, boarding.trip_index, boarding.position, position)
                    arrivals[stop_id] = Label(time, (*boarding.previous_rides, ride))
            if stop_id in boardable and pattern.can_board[position]:
                label = boardable[stop_id]
                departure_times = pattern.departure_times[position]
                trip_index = bisect_left(departure_times, label.time)
                if trip_index < len(departure_times):
                    wait_seconds = departure_times[trip_index] - label.time
                    if is_better_boarding(trip_index, wait_seconds, boarding):
                        boarding = Boarding(trip_index, wait_seconds, position, label.rides)
        return arrivals

    def _find_destination_arrival(self, arrivals: dict[str, Label]) -> Label | None:
        return min(
            (
                Label(arrivals[stop_id].time + seconds, arrivals[stop_id].rides)
                for stop_id, seconds in self._query.egress_seconds.items()
                if stop_id in arrivals
            ),
            default=None,
        )

    def _apply_transfers(self, arrivals: dict[str, Label]) -> dict[str, Label]:
        """Return the improved boarding times that follow from `arrivals`, by stop id."""
        boarding_times, time_limit = self._boarding_times, self._time_limit
        boardable = {}
        for from_stop_id, (arrival_time, rides) in arrivals.items():
            for stop_id, seconds in self._network.connection_seconds.get(from_stop_id, {}).items():
                time = arrival_time + seconds
                if time < time_limit and time < boarding_times.get(stop_id, time_limit):
                    boarding_times[stop_id] = time
                    boardable[stop_id] = Label(time, rides)
        return boardable


def is_better_boarding(trip_index: int, wait_seconds: int, current: Boarding | None) -> bool:
    """Prefer the earlier trip, then the stop with the most time to spare.

    Without the second rule, a rider would walk back along the line to meet the same vehicle.
    """
    if current is None or trip_index < current.trip_index:
        return True
    return trip_index == current.trip_index and wait_seconds > current.wait_seconds

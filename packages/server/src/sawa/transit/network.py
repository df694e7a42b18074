"""The arrays that RAPTOR scans, and their mirror image for searching backwards in time."""

from array import array
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

# Unix times, indexed by position in the pattern and then by trip.
type TimeColumns = Sequence[Sequence[int]]


@dataclass(frozen=True)
class Pattern:
    """Trips with the same stops and boarding rules, in order; none overtakes another."""

    stop_ids: Sequence[str]
    can_board: Sequence[bool]
    can_alight: Sequence[bool]
    arrival_times: TimeColumns
    departure_times: TimeColumns


@dataclass(frozen=True)
class Network:
    patterns: Sequence[Pattern]
    # By the stop where the rider alights, then by the stop where the rider boards.
    connection_seconds: dict[str, dict[str, int]]

    @cached_property
    def boarding_positions(self) -> dict[str, list[tuple[int, int]]]:
        """The (pattern index, position) pairs at which a rider can board, by stop id."""
        positions = defaultdict(list)
        for pattern_index, pattern in enumerate(self.patterns):
            for position, stop_id in enumerate(pattern.stop_ids):
                if pattern.can_board[position]:
                    positions[stop_id].append((pattern_index, position))
        return dict(positions)


class Ride(NamedTuple):
    pattern_index: int
    trip_index: int
    board_position: int
    alight_position: int


def pack_times(times: Iterable[int]) -> Sequence[int]:
    """Store `times` in 8 bytes each, a fifth of what a list takes."""
    return array("q", times)


def reverse_times(columns: TimeColumns) -> TimeColumns:
    return [pack_times(-time for time in reversed(column)) for column in reversed(columns)]


def reverse_network(network: Network) -> Network:
    """Negate time, so that the earliest arrival in the result is the latest departure."""
    patterns = [
        Pattern(
            stop_ids=pattern.stop_ids[::-1],
            can_board=pattern.can_alight[::-1],
            can_alight=pattern.can_board[::-1],
            arrival_times=reverse_times(pattern.departure_times),
            departure_times=reverse_times(pattern.arrival_times),
        )
        for pattern in network.patterns
    ]
    connection_seconds: defaultdict[str, dict[str, int]] = defaultdict(dict)
    for from_stop_id, connections in network.connection_seconds.items():
        for to_stop_id, seconds in connections.items():
            connection_seconds[to_stop_id][from_stop_id] = seconds
    return Network(patterns, dict(connection_seconds))


def reverse_ride(network: Network, ride: Ride) -> Ride:
    """Convert a ride in `reverse_network(network)` to the same ride in `network`."""
    pattern = network.patterns[ride.pattern_index]
    last_position = len(pattern.stop_ids) - 1
    last_trip_index = len(pattern.departure_times[0]) - 1
    return Ride(
        pattern_index=ride.pattern_index,
        trip_index=last_trip_index - ride.trip_index,
        board_position=last_position - ride.alight_position,
        alight_position=last_position - ride.board_position,
    )

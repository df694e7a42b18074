"""The length of a walk, which the router computes and the itinerary search uses."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Walk:
    duration_seconds: int
    distance_meters: int

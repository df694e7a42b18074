"""The interface of the routing engine, and its results."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from sawa.helpers.geo import HasCoordinates, HasHeading
from sawa.helpers.walks import Walk
from sawa.models.outings import TravelMode
from sawa.models.traffic import RoadClass
from sawa.schemas.routing import DrivingSide, ManoeuvreModifier, ManoeuvreType


@dataclass(frozen=True)
class Route:
    polyline: str
    distance_meters: float
    duration_seconds: float


@dataclass(frozen=True)
class RouteStep:
    """A manoeuvre, and the stretch from it to the next one."""

    type: ManoeuvreType
    modifier: ManoeuvreModifier | None
    road_name: str | None
    roundabout_exit: int | None
    driving_side: DrivingSide
    polyline: str
    duration_seconds: float


@dataclass(frozen=True)
class Directions:
    polyline: str
    steps: list[RouteStep]


@dataclass(frozen=True)
class RoadEdge:
    """One direction of a road between two junctions. Its id changes with every import."""

    id: int
    road_class: RoadClass
    default_speed_mps: float


@dataclass(frozen=True)
class RouteEdge(RoadEdge):
    # Of the part that the route covers.
    length_meters: float
    # The time lost at the junction where the edge ends.
    turn_seconds: float


class Router(Protocol):
    """Every method blocks, is thread-safe, and raises RoutingError or one of its subclasses."""

    def find_route(
        self, origin: HasCoordinates, destination: HasCoordinates, travel_mode: TravelMode
    ) -> Route:
        """Return the best route in the live traffic. `travel_mode` is DRIVE or WALK."""

    def find_directions(
        self,
        origin: HasCoordinates,
        destination: HasCoordinates,
        travel_mode: TravelMode,
        heading: float | None,
    ) -> Directions:
        """Return the best route with its manoeuvres, leaving `origin` towards `heading`."""

    def list_route_edges(self, polyline: str) -> list[RouteEdge]:
        """Return the edges that a car follows along `polyline`, in order."""

    def locate_edges(self, points: Sequence[HasHeading]) -> list[RoadEdge | None]:
        """Return the edge that a car at each point follows, or None where there is none."""

    def compute_walks(
        self, origin: HasCoordinates, destinations: Sequence[HasCoordinates]
    ) -> list[Walk | None]:
        """Return the walk to each destination, or None where no path leads to it."""

    def check_walkable(self, points: Sequence[HasCoordinates]) -> list[bool]:
        """Return whether each point has a path for pedestrians nearby."""

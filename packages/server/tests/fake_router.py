"""A router that travels in straight lines at fixed speeds."""

from sawa.adapters.routing import Route, RouteEdge
from sawa.helpers.geo import compute_distance_meters
from sawa.helpers.polyline import parse_polyline
from sawa.helpers.walks import Walk
from sawa.models.outings import TravelMode
from sawa.models.traffic import RoadClass
from tests.factories.polylines import encode_polyline

SPEEDS_MPS = {TravelMode.DRIVE: 10, TravelMode.WALK: 1.25}


class FakeRouter:
    def __init__(self):
        # Set it to a RoutingError to make every call fail.
        self.error = None
        self.route_requests = []

    def find_route(self, origin, destination, travel_mode):
        self.route_requests.append((origin, destination, travel_mode))
        self._raise_error()
        distance = compute_distance_meters(origin, destination)
        polyline = encode_polyline([origin, destination])
        return Route(polyline, distance, distance / SPEEDS_MPS[travel_mode])

    def list_route_edges(self, polyline):
        self._raise_error()
        edge = RouteEdge(
            id=1,
            road_class=RoadClass.PRIMARY,
            default_speed_mps=SPEEDS_MPS[TravelMode.DRIVE],
            length_meters=compute_distance_meters(*parse_polyline(polyline)),
            turn_seconds=0,
        )
        return [edge]

    def locate_edges(self, points):
        self._raise_error()
        return [None] * len(points)

    def compute_walks(self, origin, destinations):
        self._raise_error()
        distances = [compute_distance_meters(origin, point) for point in destinations]
        return [
            Walk(round(distance / SPEEDS_MPS[TravelMode.WALK]), round(distance))
            for distance in distances
        ]

    def check_walkable(self, points):
        self._raise_error()
        return [True] * len(points)

    def _raise_error(self):
        if self.error is not None:
            raise self.error

"""The router that calls Valhalla over HTTP. Points go in POST bodies, which it does not log."""

from collections.abc import Sequence
from itertools import batched
from json import JSONDecodeError
from typing import Any

import httpx2

from sawa.adapters.routing import Directions, RoadEdge, Route, RouteEdge
from sawa.adapters.valhalla_responses import (
    JsonObject,
    parse_error,
    parse_located_edge,
    parse_route_edge,
    parse_step,
    parse_walk,
)
from sawa.errors.routing import RoutingError
from sawa.helpers.geo import HasCoordinates, HasHeading
from sawa.helpers.walks import Walk
from sawa.models.outings import TravelMode

REQUEST_TIMEOUT_SECONDS = 3
# Valhalla's default is 35 km, which turns a point outside the region into a short route.
SNAP_DISTANCE_METERS = 500
# A destination can be the middle of a park or an airport.
DESTINATION_SNAP_DISTANCE_METERS = 1000
ON_ROAD_DISTANCE_METERS = 40
MAX_POINTS_PER_REQUEST = 500

COSTINGS = {TravelMode.DRIVE: "auto", TravelMode.WALK: "pedestrian"}
# Live speeds apply only to a request that departs now.
DEPART_NOW = {"type": 0}
# By default, a point within 5 m of a junction matches every edge that meets there.
NO_JUNCTION_SNAPPING = {"node_snap_tolerance": 0}
EDGE_ATTRIBUTES = [
    "edge.id",
    "edge.road_class",
    "edge.speed",
    "edge.length",
    "node.transition_time",
]


def build_location(
    point: HasCoordinates,
    snap_distance_meters: int = SNAP_DISTANCE_METERS,
    heading: float | None = None,
) -> JsonObject:
    location = {"lat": point.lat, "lon": point.lng, "search_cutoff": snap_distance_meters}
    return location if heading is None else location | {"heading": round(heading) % 360}


def build_route_request(
    origin: HasCoordinates,
    destination: HasCoordinates,
    travel_mode: TravelMode,
    heading: float | None = None,
) -> JsonObject:
    return {
        "locations": [
            build_location(origin, heading=heading),
            build_location(destination, DESTINATION_SNAP_DISTANCE_METERS),
        ],
        "costing": COSTINGS[travel_mode],
        "date_time": DEPART_NOW,
        "format": "osrm",
    }


class ValhallaRouter:
    def __init__(self, base_url: str) -> None:
        # trust_env would send coordinates through a proxy that the environment names.
        self._client = httpx2.Client(
            base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        )

    def find_route(
        self, origin: HasCoordinates, destination: HasCoordinates, travel_mode: TravelMode
    ) -> Route:
        request = build_route_request(origin, destination, travel_mode)
        route = self._post_action("route", request | {"directions_type": "none"})["routes"][0]
        return Route(route["geometry"], route["distance"], route["duration"])

    def find_directions(
        self,
        origin: HasCoordinates,
        destination: HasCoordinates,
        travel_mode: TravelMode,
        heading: float | None,
    ) -> Directions:
        request = build_route_request(origin, destination, travel_mode, heading)
        route = self._post_action("route", request | {"directions_type": "maneuvers"})["routes"][0]
        steps = [parse_step(step) for step in route["legs"][0]["steps"]]
        return Directions(route["geometry"], steps)

    def list_route_edges(self, polyline: str) -> list[RouteEdge]:
        request = {
            "encoded_polyline": polyline,
            "costing": COSTINGS[TravelMode.DRIVE],
            "shape_match": "walk_or_snap",
            "filters": {"action": "include", "attributes": EDGE_ATTRIBUTES},
        }
        edges = self._post_action("trace_attributes", request)["edges"]
        return [parse_route_edge(edge) for edge in edges]

    def locate_edges(self, points: Sequence[HasHeading]) -> list[RoadEdge | None]:
        locations = [
            build_location(point, ON_ROAD_DISTANCE_METERS, point.heading) | NO_JUNCTION_SNAPPING
            for point in points
        ]
        results = self._post_locate(locations, TravelMode.DRIVE, is_verbose=True)
        return [
            parse_located_edge(result, point.heading)
            for result, point in zip(results, points, strict=True)
        ]

    def compute_walks(
        self, origin: HasCoordinates, destinations: Sequence[HasCoordinates]
    ) -> list[Walk | None]:
        walks: list[Walk | None] = []
        for batch in batched(destinations, MAX_POINTS_PER_REQUEST):
            request = {
                "sources": [build_location(origin)],
                "targets": [build_location(destination) for destination in batch],
                "costing": COSTINGS[TravelMode.WALK],
                # The verbose format fails with error 499 for a point that has no path nearby.
                "verbose": False,
            }
            matrix = self._post_action("sources_to_targets", request)["sources_to_targets"]
            walks.extend(map(parse_walk, matrix["durations"][0], matrix["distances"][0]))
        return walks

    def check_walkable(self, points: Sequence[HasCoordinates]) -> list[bool]:
        locations = [build_location(point) for point in points]
        results = self._post_locate(locations, TravelMode.WALK, is_verbose=False)
        return [bool(result["edges"]) for result in results]

    def _post_locate(
        self, locations: Sequence[JsonObject], travel_mode: TravelMode, is_verbose: bool
    ) -> list[JsonObject]:
        results = []
        for batch in batched(locations, MAX_POINTS_PER_REQUEST):
            request = {"locations": batch, "costing": COSTINGS[travel_mode], "verbose": is_verbose}
            results += self._post_action("locate", request)
        return results

    def _post_action(self, action: str, request: JsonObject) -> Any:  # noqa: ANN401
        try:
            response = self._client.post(action, json=request)
            body = response.json()
        except (httpx2.TransportError, JSONDecodeError) as error:
            raise RoutingError(f"Valhalla gave no answer: {type(error).__name__}") from error
        if response.is_error:
            raise parse_error(body)
        return body

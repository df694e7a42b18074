"""Converts Valhalla's JSON into the router's results."""

from typing import Any

from sawa.adapters.routing import RoadEdge, RouteEdge, RouteStep
from sawa.errors.routing import NoRouteError, OutsideRegionError, RoutingError
from sawa.helpers.geo import is_same_direction
from sawa.helpers.walks import Walk
from sawa.models.traffic import RoadClass
from sawa.schemas.routing import DrivingSide, ManoeuvreModifier, ManoeuvreType

type JsonObject = dict[str, Any]

METERS_PER_KILOMETER = 1000
KPH_PER_MPS = 3.6

# An error has a numeric `error_code` in Valhalla's format and a textual `code` in OSRM's.
OUTSIDE_REGION_CODES = {154, 171, "DistanceExceeded", "NoSegment"}
NO_ROUTE_CODES = {153, 170, 172, 442, 443, 444, "NoRoute"}

# OSRM types that the app words like another type.
MANOEUVRE_TYPE_ALIASES = {
    "new name": ManoeuvreType.CONTINUE,
    "notification": ManoeuvreType.CONTINUE,
    "rotary": ManoeuvreType.ROUNDABOUT,
    "exit rotary": ManoeuvreType.EXIT_ROUNDABOUT,
}


def parse_error(body: JsonObject) -> RoutingError:
    """Valhalla's own message is left out, since it can hold coordinates."""
    code = body.get("error_code", body.get("code"))
    if code in OUTSIDE_REGION_CODES:
        return OutsideRegionError("A point is too far from the roads of the region")
    if code in NO_ROUTE_CODES:
        return NoRouteError("No route connects the points")
    return RoutingError(f"Valhalla returned error {code}")


def parse_step(step: JsonObject) -> RouteStep:
    osrm_type, osrm_modifier = step["maneuver"]["type"], step["maneuver"].get("modifier")
    return RouteStep(
        type=MANOEUVRE_TYPE_ALIASES.get(osrm_type) or ManoeuvreType(osrm_type.replace(" ", "_")),
        modifier=ManoeuvreModifier(osrm_modifier.replace(" ", "_")) if osrm_modifier else None,
        # Alternative names follow the first after a semicolon.
        road_name=(step["name"] or step.get("ref", "")).split(";")[0] or None,
        roundabout_exit=step["maneuver"].get("exit"),
        driving_side=DrivingSide(step["driving_side"]),
        polyline=step["geometry"],
        duration_seconds=step["duration"],
    )


def parse_route_edge(edge: JsonObject) -> RouteEdge:
    return RouteEdge(
        id=edge["id"],
        road_class=RoadClass(edge["road_class"]),
        default_speed_mps=edge["speed"] / KPH_PER_MPS,
        length_meters=edge["length"] * METERS_PER_KILOMETER,
        turn_seconds=edge["end_node"]["transition_time"],
    )


def parse_located_edge(result: JsonObject, heading: float | None) -> RoadEdge | None:
    """When no edge runs towards `heading`, Valhalla returns those of the other directions."""
    for candidate in result["edges"] or []:
        if is_same_direction(candidate["heading"], heading):
            return RoadEdge(
                id=candidate["edge_id"]["value"],
                road_class=RoadClass(candidate["edge"]["classification"]["classification"]),
                default_speed_mps=candidate["edge"]["speeds"]["default"] / KPH_PER_MPS,
            )
    return None


def parse_walk(duration_seconds: float | None, distance_kilometers: float) -> Walk | None:
    if duration_seconds is None:
        return None
    return Walk(round(duration_seconds), round(distance_kilometers * METERS_PER_KILOMETER))

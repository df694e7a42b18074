"""`POST /route-plans` and `POST /route-conditions`, on roads without traffic data."""

from itertools import pairwise

import pytest

from dev.sample_town.landmarks import (
    CENTRAL_STATION,
    GRAND_AVENUE_EAST,
    GRAND_AVENUE_WEST,
    HOSPITAL,
    MUSEUM,
    STADIUM,
    TOWN_HALL,
)
from dev.sample_town.terrain import PROJECTION
from sawa.helpers.geo import LatLng, compute_bearing_degrees, compute_distance_meters
from sawa.helpers.polyline import parse_polyline
from tests.drivers import WEST, list_traffic_levels, sum_duration_seconds
from tests.factories.polylines import encode_polyline
from tests.phones import get_refusal


def find_manoeuvre(plan, manoeuvre_type):
    return next(item for item in plan["manoeuvres"] if item["type"] == manoeuvre_type)


def test_line_runs_from_origin_to_destination(driver):
    points = parse_polyline(driver.plan_route()["polyline"])

    assert compute_distance_meters(points[0], GRAND_AVENUE_WEST) < 1
    assert compute_distance_meters(points[-1], GRAND_AVENUE_EAST) < 1


def test_turn_names_its_side_and_road(driver):
    plan = driver.plan_route(GRAND_AVENUE_WEST, PROJECTION.unproject_point(450, 600))

    turn = find_manoeuvre(plan, "turn")

    assert (turn["modifier"], turn["roadName"]) == ("left", "Bridge Street")


def test_turn_is_at_point_of_its_junction(driver):
    plan = driver.plan_route(GRAND_AVENUE_WEST, PROJECTION.unproject_point(450, 600))

    turn_point = parse_polyline(plan["polyline"])[find_manoeuvre(plan, "turn")["pointIndex"]]

    assert PROJECTION.project_point(turn_point) == pytest.approx((450, 200), abs=5)


@pytest.mark.parametrize(
    ("destination", "expected_exit"), [(CENTRAL_STATION, 1), (HOSPITAL, 2), (MUSEUM, 3)]
)
def test_roundabout_has_exit_number(driver, destination, expected_exit):
    plan = driver.plan_route(PROJECTION.unproject_point(-520, 200), destination, heading=WEST)

    assert find_manoeuvre(plan, "roundabout")["roundaboutExit"] == expected_exit


def test_arrival_is_at_last_point(driver):
    plan = driver.plan_route(HOSPITAL, STADIUM)

    last_index = len(parse_polyline(plan["polyline"])) - 1

    assert find_manoeuvre(plan, "arrive")["pointIndex"] == last_index


def test_segments_cover_whole_route(driver):
    plan = driver.plan_route(HOSPITAL, STADIUM)

    segments = plan["conditions"]["segments"]

    assert segments[0]["startPointIndex"] == 0
    assert all(
        previous["endPointIndex"] == current["startPointIndex"]
        for previous, current in pairwise(segments)
    )
    assert segments[-1]["endPointIndex"] == len(parse_polyline(plan["polyline"])) - 1


def test_road_without_data_has_no_traffic_level(driver):
    assert list_traffic_levels(driver.plan_route()["conditions"]) == [None]


def test_moving_car_starts_in_its_direction_of_travel(driver):
    points = parse_polyline(driver.plan_route(heading=WEST)["polyline"])

    assert compute_bearing_degrees(*points[:2]) == pytest.approx(WEST, abs=5)


def test_walk_takes_time_of_walking_pace(driver):
    plan = driver.plan_route(travelMode="walk")

    assert sum_duration_seconds(plan["conditions"]) == pytest.approx(1412, rel=0.05)


@pytest.mark.parametrize("travel_mode", ["drive", "walk"])
def test_route_to_origin_takes_no_time(driver, travel_mode):
    plan = driver.plan_route(TOWN_HALL, TOWN_HALL, travelMode=travel_mode)

    assert sum_duration_seconds(plan["conditions"]) == 0


def test_origin_outside_region_is_refused(driver):
    response = driver.request_route(PROJECTION.unproject_point(4000, 0))

    assert get_refusal(response) == (422, "outside_region")


def test_transit_mode_is_refused(driver):
    assert get_refusal(driver.request_route(travelMode="transit")) == (422, "invalid_input")


def test_refreshed_conditions_equal_those_of_plan(driver):
    plan = driver.plan_route(HOSPITAL, STADIUM)

    assert driver.refresh_conditions(plan) == plan["conditions"]


@pytest.mark.parametrize(
    "polyline",
    [
        "",
        "not a polyline",
        encode_polyline([TOWN_HALL]),
        encode_polyline([TOWN_HALL, STADIUM])[:-1],
        encode_polyline([TOWN_HALL, LatLng(120, 10)]),
    ],
)
def test_malformed_polyline_is_refused(driver, polyline):
    response = driver.post("/route-conditions", polyline=polyline)

    assert get_refusal(response) == (422, "invalid_input")


def test_polyline_outside_region_is_refused(driver):
    polyline = encode_polyline([LatLng(51.58, -3), LatLng(51.581, -3)])

    assert driver.post("/route-conditions", polyline=polyline).status_code == 422

"""`POST /travel-times`."""

import pytest

from dev.sample_town.landmarks import GRAND_AVENUE_EAST, GRAND_AVENUE_WEST, TOWN_HALL
from dev.sample_town.terrain import PROJECTION
from sawa.helpers.geo import LatLng
from sawa.routes.routing_dependencies import ROUTING_RATE_LIMIT
from tests.factories.points import build_point
from tests.factories.users import build_auth_headers


def post_travel_times(client, user, origin, destination):
    body = {"origin": build_point(origin), "destination": build_point(destination)}
    return client.post("/travel-times", json=body, headers=build_auth_headers(user))


def test_two_kilometres_take_time_of_speed_limit_and_walking_pace(client, user):
    times = post_travel_times(client, user, GRAND_AVENUE_WEST, GRAND_AVENUE_EAST).json()

    assert times == pytest.approx({"driveSeconds": 144, "walkSeconds": 1412}, rel=0.05)


def test_trip_to_origin_takes_no_time(client, user):
    times = post_travel_times(client, user, TOWN_HALL, TOWN_HALL).json()

    assert times == {"driveSeconds": 0, "walkSeconds": 0}


@pytest.mark.parametrize(
    "origin", [PROJECTION.unproject_point(4000, 0), LatLng(-33.9, 151.2), LatLng(90, 180)]
)
def test_origin_outside_region_has_no_times(client, user, origin):
    times = post_travel_times(client, user, origin, TOWN_HALL).json()

    assert times == {"driveSeconds": None, "walkSeconds": None}


def test_request_past_rate_limit_is_refused(client, user):
    for _ in range(ROUTING_RATE_LIMIT.max_count):
        post_travel_times(client, user, TOWN_HALL, TOWN_HALL).raise_for_status()

    assert post_travel_times(client, user, TOWN_HALL, TOWN_HALL).status_code == 429

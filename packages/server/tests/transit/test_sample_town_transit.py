"""Itineraries in the sample town, with the real router's walks."""

import pytest

from dev.sample_town.landmarks import CENTRAL_STATION, HOSPITAL, STADIUM, UNIVERSITY
from dev.sample_town.terrain import PROJECTION
from sawa.models.timetables import TransitStop
from sawa.services.transit.walks import compute_stop_walks
from tests.factories.points import build_point


@pytest.fixture
def router(valhalla_router):
    return valhalla_router


@pytest.fixture
def find_itineraries(sample_region, as_user, user):
    def find_itineraries(origin, destination):
        response = as_user(user).post(
            "/itineraries",
            origin=build_point(origin),
            destination=build_point(destination),
        )
        return response.json()["itineraries"]

    return find_itineraries


def list_leg_names(itinerary):
    return [leg.get("line", "walk") for leg in itinerary["legs"]]


def test_trip_across_town_has_three_choices_with_transfer(find_itineraries):
    itineraries = find_itineraries(HOSPITAL, STADIUM)

    assert list(map(list_leg_names, itineraries)) == [["walk", "1", "walk", "3", "walk"]] * 3


def test_night_lines_run_after_midnight(clock, find_itineraries):
    clock.advance_time(hours=15)

    itineraries = find_itineraries(HOSPITAL, STADIUM)

    assert list_leg_names(itineraries[0]) == ["walk", "N1", "walk", "N3", "walk"]


def test_loop_line_returns_to_its_first_stop(find_itineraries):
    _first_walk, ride, _last_walk = find_itineraries(UNIVERSITY, CENTRAL_STATION)[0]["legs"]

    assert (ride["line"], ride["stops"][-1]["name"]) == ("4", "Central Station")


def test_point_without_nearby_path_has_no_walks(router, sample_build):
    in_fields = PROJECTION.unproject_point(400, 2400)

    assert compute_stop_walks(router, in_fields, sample_build.timetable.stops) == {}


def test_walk_is_never_shorter_than_straight_line(router):
    on_ring_road = PROJECTION.unproject_point(0, 1650)
    lat, lng = PROJECTION.unproject_point(0, 1950)
    stop_in_fields = TransitStop(id="S", name="Fields", lat=lat, lng=lng)

    walks = compute_stop_walks(router, on_ring_road, [stop_in_fields])

    assert walks["S"].distance_meters == 300


@pytest.mark.usefixtures("sample_region")
def test_region_names_timetable_publisher(as_user, user):
    assert as_user(user).get("/region").json()["timetablePublishers"] == ["Belrive Buses"]

"""POST /itineraries, on a stored timetable. The clock starts on a Monday at 10:00 UTC."""

from uuid import uuid4

import pytest

from sawa.errors.routing import RoutingError
from sawa.models.regions import Region
from sawa.services.transit.timetables import replace_timetable
from tests.factories.feeds import build_feed_files, build_trip, read_timetable
from tests.factories.users import build_auth_headers

NEAR_STOP_A = {"lat": 48.0, "lng": 2.501}
NEAR_STOP_D = {"lat": 48.03, "lng": 2.501}


@pytest.fixture(autouse=True)
def region(session):
    bounds = {"south": 47, "west": 2, "north": 49, "east": 3, "center_lat": 48, "center_lng": 2.5}
    session.add(Region(id=uuid4(), time_zone="Europe/Paris", **bounds))
    session.flush()


@pytest.fixture
def store_trips(session, tmp_path):
    def store_trips(*calls):
        files = build_feed_files(*map(build_trip, calls))
        replace_timetable(session, read_timetable(tmp_path, files))

    return store_trips


@pytest.fixture
def request_itineraries(client, user):
    def request_itineraries(**fields):
        body = {"origin": NEAR_STOP_A, "destination": NEAR_STOP_D} | fields
        return client.post("/itineraries", json=body, headers=build_auth_headers(user))

    return request_itineraries


def list_boarding_times(response):
    return [choice["legs"][1]["departureAt"][11:16] for choice in response.json()["itineraries"]]


def test_itinerary_has_walks_and_every_stop_of_the_ride(store_trips, request_itineraries):
    store_trips("A 10:10:00, B, C, D 10:19:00")

    [itinerary] = request_itineraries().json()["itineraries"]

    first_walk, ride, last_walk = itinerary["legs"]
    assert first_walk["origin"] == NEAR_STOP_A
    assert [(stop["name"], stop["arrivalAt"][11:16]) for stop in ride["stops"]] == [
        ("Stop A", "10:10"),
        ("Stop B", "10:13"),
        ("Stop C", "10:16"),
        ("Stop D", "10:19"),
    ]
    assert last_walk["destination"] == NEAR_STOP_D


def test_response_names_time_zone_of_region(request_itineraries):
    assert request_itineraries().json()["timeZone"] == "Europe/Paris"


def test_arrive_by_finds_itinerary_on_later_day(store_trips, request_itineraries):
    store_trips("A 08:00:00, D 08:10:00", "A 09:00:00, D 09:10:00")

    response = request_itineraries(arriveBy="2027-03-05T09:00:00Z")

    [itinerary] = response.json()["itineraries"]
    assert itinerary["legs"][1]["departureAt"] == "2027-03-05T08:00:00Z"


def test_region_without_timetable_offers_only_walking(request_itineraries):
    choices = request_itineraries().json()

    assert choices["itineraries"] == []
    assert choices["walkSeconds"] == pytest.approx(2669, abs=1)


def test_itinerary_with_more_walking_than_direct_walk_is_dropped(store_trips, request_itineraries):
    store_trips("A 10:20:00, B 10:25:00")

    response = request_itineraries(
        origin={"lat": 48.004, "lng": 2.5}, destination={"lat": 48.006, "lng": 2.5}
    )

    assert response.json()["itineraries"] == []


def test_remote_origin_walks_to_stop_beyond_usual_radius(store_trips, request_itineraries):
    store_trips("A 10:30:00, D 10:40:00")

    response = request_itineraries(origin={"lat": 47.986, "lng": 2.5})

    assert list_boarding_times(response) == ["10:30"]


def test_search_uses_new_timetable_after_import(store_trips, request_itineraries):
    store_trips("A 10:10:00, D 10:20:00")
    request_itineraries()

    store_trips("A 10:30:00, D 10:40:00")

    assert list_boarding_times(request_itineraries()) == ["10:30"]


def test_point_outside_region_returns_422(router, request_itineraries):
    router.check_walkable = lambda _points: [False, True]

    response = request_itineraries(origin={"lat": 10, "lng": 10})

    assert (response.status_code, response.json()["code"]) == (422, "outside_region")


def test_router_failure_returns_503(router, store_trips, request_itineraries):
    store_trips("A 10:10:00, D 10:20:00")
    router.error = RoutingError("Valhalla gave no answer")

    response = request_itineraries()

    assert (response.status_code, response.json()["code"]) == (503, "routing_unavailable")

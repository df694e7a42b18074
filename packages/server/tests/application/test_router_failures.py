"""An absent or hung router affects only the routes that need it."""

from concurrent.futures import ThreadPoolExecutor, as_completed
from threading import Event

import pytest

from dev.sample_town.landmarks import STADIUM, TOWN_HALL
from sawa.adapters.valhalla import ValhallaRouter
from sawa.errors.routing import RoutingError
from sawa.models.outings import TravelMode
from sawa.realtime.routing_pool import MAX_CONCURRENT_ROUTING_CALLS
from sawa.region.valhalla_process import check_port
from tests.factories.points import build_point
from tests.factories.users import build_auth_headers

# More than the 40 threads of the shared pool.
REQUEST_COUNT = 45
TRIP = {"origin": build_point(TOWN_HALL), "destination": build_point(STADIUM)}


@pytest.fixture
def refused_responses(monkeypatch, client, router, user):
    """Hangs the router under REQUEST_COUNT requests, and yields the responses of the excess."""
    monkeypatch.setattr("sawa.realtime.routing_pool.QUEUE_TIMEOUT_SECONDS", 0.1)
    release_event = Event()

    def hang_until_released(*_arguments):
        release_event.wait()
        raise RoutingError("Timed out")

    router.find_route = hang_until_released
    with ThreadPoolExecutor(REQUEST_COUNT) as executor:
        futures = as_completed(
            executor.submit(
                client.post, "/travel-times", json=TRIP, headers=build_auth_headers(user)
            )
            for _ in range(REQUEST_COUNT)
        )
        try:
            yield [
                next(futures).result() for _ in range(REQUEST_COUNT - MAX_CONCURRENT_ROUTING_CALLS)
            ]
        finally:
            release_event.set()


def test_absent_valhalla_raises_routing_error():
    router = ValhallaRouter(f"http://127.0.0.1:{check_port(0)}")

    with pytest.raises(RoutingError, match="ConnectError"):
        router.find_route(TOWN_HALL, STADIUM, TravelMode.DRIVE)


def test_hung_router_refuses_excess_requests(refused_responses):
    assert {response.json()["code"] for response in refused_responses} == {"routing_unavailable"}


def test_hung_router_leaves_other_routes_working(client, user, refused_responses):
    assert client.get("/me", headers=build_auth_headers(user)).status_code == 200


def test_hung_router_holds_no_database_connection(engine, refused_responses):
    # The one connection is that of the test's own session.
    assert engine.pool.checkedout() == 1

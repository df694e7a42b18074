"""How drivers' speeds and road reports change the colours, times and routes of other drivers."""

from dataclasses import replace

import pytest

from dev.sample_town.landmarks import GRAND_AVENUE_EAST, GRAND_AVENUE_WEST
from sawa.errors.routing import RoutingError
from sawa.jobs.estimates import refresh_estimates
from sawa.jobs.traffic import refresh_live_traffic
from sawa.models.users import UserRole
from tests.drivers import WEST, get_avenue_point, list_traffic_levels, sum_duration_seconds
from tests.factories.points import build_point
from tests.fake_router import FakeRouter

JAM_SPEED_MPS = 2
FREE_SPEED_MPS = 13
# One reading every 5 s.
JAM_OFFSETS_METERS = range(800, 1500, 5 * JAM_SPEED_MPS)


@pytest.fixture
def clear_plan(driver):
    """The route along Grand Avenue, planned before any traffic."""
    return driver.plan_route()


@pytest.fixture
def compute_levels(runtime, driver, clear_plan):
    """Return a function that runs the traffic job and gives the levels along `clear_plan`."""

    def refresh_levels():
        refresh_live_traffic(runtime)
        return list_traffic_levels(driver.refresh_conditions(clear_plan))

    return refresh_levels


@pytest.fixture
def jam(runtime, create_driver, clear_plan):
    create_driver().send_speed(JAM_SPEED_MPS, *JAM_OFFSETS_METERS)
    create_driver().send_speed(JAM_SPEED_MPS, *JAM_OFFSETS_METERS)
    refresh_live_traffic(runtime)


def test_jam_turns_road_red_for_another_driver(jam, compute_levels):
    assert compute_levels() == [None, "heavy", None]


def test_jam_lengthens_route_being_followed(jam, driver, clear_plan):
    clear_seconds = sum_duration_seconds(clear_plan["conditions"])

    assert sum_duration_seconds(driver.refresh_conditions(clear_plan)) > clear_seconds + 280


def test_new_route_avoids_jam(jam, driver, clear_plan):
    plan = driver.plan_route()

    assert plan["polyline"] != clear_plan["polyline"]
    assert "heavy" not in list_traffic_levels(plan["conditions"])


def test_jam_lengthens_shared_estimate(jam, runtime, driver, user):
    origin, destination = get_avenue_point(980), get_avenue_point(1020)
    outing_id = driver.create_outing(destLat=destination.lat, destLng=destination.lng)
    driver.start_trip(outing_id)
    driver.send_fix(**build_point(origin))

    refresh_estimates(runtime)

    assert driver.get_participant(outing_id, user)["etaSeconds"] == 40 / JAM_SPEED_MPS


def test_jam_leaves_opposite_direction_without_data(jam, driver):
    plan = driver.plan_route(GRAND_AVENUE_EAST, GRAND_AVENUE_WEST)

    assert list_traffic_levels(plan["conditions"]) == [None]


def test_road_clears_ten_minutes_after_jam(jam, runtime, clock, driver, clear_plan):
    clock.advance_time(minutes=10)

    refresh_live_traffic(runtime)

    assert driver.plan_route() == clear_plan


def test_road_clears_when_job_cannot_reach_router(jam, runtime, clock, driver, clear_plan):
    failing_router = FakeRouter()
    failing_router.error = RoutingError("Valhalla gave no answer")
    clock.advance_time(minutes=10)

    refresh_live_traffic(replace(runtime, router=failing_router))

    assert driver.plan_route() == clear_plan


def test_faster_drivers_clear_jam(jam, create_driver, compute_levels):
    create_driver().send_speed(FREE_SPEED_MPS, *JAM_OFFSETS_METERS)
    create_driver().send_speed(FREE_SPEED_MPS, *JAM_OFFSETS_METERS)

    assert compute_levels() == [None, "free", None]


def test_colours_expire_when_job_is_stopped(jam, clock, driver, clear_plan):
    clock.advance_time(minutes=1)

    assert driver.refresh_conditions(clear_plan) == clear_plan["conditions"]


def test_half_of_speed_limit_is_slow(create_driver, compute_levels):
    create_driver().send_speed(7)
    create_driver().send_speed(7)

    assert compute_levels() == [None, "slow", None]


def test_standstill_does_not_close_road(runtime, driver, create_driver):
    create_driver().send_speed(0)
    create_driver().send_speed(0)
    refresh_live_traffic(runtime)

    plan = driver.plan_route(get_avenue_point(980), get_avenue_point(1020))

    assert list_traffic_levels(plan["conditions"]) == ["heavy"]


def test_one_parked_car_gives_no_live_speed(create_driver, compute_levels):
    parked_driver = create_driver()

    parked_driver.upload_readings([parked_driver.build_reading(0) for _ in range(24)])

    assert compute_levels() == [None]


def test_one_parked_car_counts_once_across_key_rotation(create_driver, clock, compute_levels):
    parked_driver = create_driver()
    clock.advance_time(minutes=59)
    parked_driver.send_speed(0)
    clock.advance_time(minutes=2)

    parked_driver.send_speed(0)

    assert compute_levels() == [None]


def test_one_parked_car_does_not_slow_flowing_road(create_driver, compute_levels):
    parked_driver = create_driver()
    parked_driver.upload_readings([parked_driver.build_reading(0) for _ in range(24)])

    create_driver().send_speed(FREE_SPEED_MPS)

    assert compute_levels() == [None, "free", None]


@pytest.mark.parametrize(
    ("report_type", "expected_levels"),
    [
        ("crash", [None, "heavy", None]),
        ("hazard", [None, "slow", None]),
        ("stopped_vehicle", [None, "slow", None]),
        ("police", [None]),
    ],
)
def test_report_slows_road_by_its_type(create_driver, compute_levels, report_type, expected_levels):
    create_driver().file_report(type=report_type)

    assert compute_levels() == expected_levels


def test_report_does_not_slow_opposite_direction(create_driver, compute_levels):
    create_driver().file_report(heading=WEST)

    assert compute_levels() == [None]


def test_report_of_child_does_not_slow_road(create_driver, compute_levels):
    create_driver(role=UserRole.CHILD).file_report()

    assert compute_levels() == [None]


def test_measured_speed_overrides_report(create_driver, compute_levels):
    create_driver().file_report()

    create_driver().send_speed(FREE_SPEED_MPS)
    create_driver().send_speed(FREE_SPEED_MPS)

    assert compute_levels() == [None, "free", None]

"""Travel times follow the speeds that drivers reached earlier on the same class of road."""

import pytest

from sawa.jobs.traffic import refresh_live_traffic
from sawa.services.traffic import typical_speeds
from tests.drivers import AVENUE_LENGTH_METERS, sum_duration_seconds

DEFAULT_SPEED_MPS = 50 / 3.6
# A drive with stops, whose mean speed is 5 m/s.
SPEEDS_MPS = [10, 0, 10, 0, 10, 0]


def measure_route_speed_mps(driver):
    return AVENUE_LENGTH_METERS / sum_duration_seconds(driver.plan_route()["conditions"])


def build_drive(driver):
    return [driver.build_reading(speed_mps) for speed_mps in SPEEDS_MPS]


@pytest.fixture
def five_drives(create_driver):
    for _ in range(5):
        driver = create_driver()
        driver.upload_readings(build_drive(driver))


def test_route_uses_mean_speed_of_earlier_drives(five_drives, driver, clock):
    clock.advance_time(days=1)

    assert measure_route_speed_mps(driver) == pytest.approx(5, rel=0.05)


def test_daytime_speeds_apply_to_daytime_hour_without_samples(five_drives, driver, clock):
    clock.advance_time(hours=4)

    assert measure_route_speed_mps(driver) == pytest.approx(5, rel=0.05)


def test_daytime_speeds_do_not_apply_at_night(five_drives, driver, clock):
    clock.advance_time(hours=14)

    assert measure_route_speed_mps(driver) == pytest.approx(DEFAULT_SPEED_MPS, rel=0.05)


def test_recent_samples_outweigh_as_many_older_ones(monkeypatch, five_drives, create_driver):
    monkeypatch.setattr(typical_speeds, "MAX_SAMPLE_COUNT", 30)

    for _ in range(5):
        create_driver().send_speed(15, *[1000] * len(SPEEDS_MPS))

    # Equal weights would give 10 m/s.
    assert measure_route_speed_mps(create_driver()) > 11


def test_one_driver_does_not_set_typical_speed(driver):
    for _ in range(6):
        driver.upload_readings(build_drive(driver))

    assert measure_route_speed_mps(driver) == pytest.approx(DEFAULT_SPEED_MPS, rel=0.05)


def test_parked_car_stops_counting_after_two_minutes(five_drives, driver):
    driver.upload_readings([driver.build_reading(0) for _ in range(24)])
    speed_mps = measure_route_speed_mps(driver)

    driver.upload_readings([driver.build_reading(0) for _ in range(24)])

    assert measure_route_speed_mps(driver) == speed_mps


def test_retried_upload_counts_once(five_drives, driver):
    readings = [driver.build_reading(20) for _ in range(6)]
    driver.upload_readings(readings)
    speed_mps = measure_route_speed_mps(driver)

    driver.upload_readings(readings)

    assert measure_route_speed_mps(driver) == speed_mps


def test_report_never_makes_road_faster_than_typical(five_drives, driver, clock, runtime):
    clock.advance_time(days=1)
    plan = driver.plan_route()
    driver.file_report(type="hazard")

    refresh_live_traffic(runtime)

    assert sum_duration_seconds(driver.refresh_conditions(plan)) == pytest.approx(
        sum_duration_seconds(plan["conditions"]), abs=1
    )

"""What `POST /traffic-samples` stores, and for how long."""

import pytest
from sqlmodel import select

from sawa.database.engine import open_transaction
from sawa.models.traffic import TrafficSample
from sawa.models.users import UserRole
from sawa.region.importer import switch_region
from sawa.schemas.traffic import MAX_READINGS_PER_REQUEST
from sawa.services.traffic.samples import UPLOAD_RATE_LIMIT, delete_expired_samples
from tests.drivers import AVENUE_LENGTH_METERS
from tests.fakes import START_TIME
from tests.phones import get_refusal
from tests.rows import count_rows, run_periodic_service


def count_digests(session):
    return len(set(session.exec(select(TrafficSample.driver_digest))))


def test_sample_has_no_column_for_user_or_coordinate():
    assert set(TrafficSample.model_fields) == {
        "id",
        "edge_id",
        "speed_mps",
        "minute",
        "driver_digest",
    }


def test_sample_time_is_truncated_to_minute(driver, clock, session):
    clock.advance_time(seconds=42.5)

    driver.send_speed(10)

    assert session.exec(select(TrafficSample.minute)).one() == START_TIME


def test_digest_of_driver_differs_between_edges(driver, session):
    driver.send_speed(10, 500, 1500)

    assert count_digests(session) == 2


def test_digest_of_driver_changes_every_hour(driver, clock, session):
    driver.send_speed(10)
    clock.advance_time(hours=1)

    driver.send_speed(10)

    assert count_digests(session) == 2


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(9, 1), (10, 0)])
def test_sample_is_deleted_after_ten_minutes(
    driver, clock, runtime, session, age_minutes, expected_count
):
    driver.send_speed(10)
    clock.advance_time(minutes=age_minutes)

    run_periodic_service(runtime, delete_expired_samples)

    assert count_rows(session, TrafficSample) == expected_count


def test_import_deletes_samples(driver, engine, session, sample_build):
    driver.send_speed(10)

    with open_transaction(engine) as import_session:
        switch_region(import_session, sample_build)

    assert count_rows(session, TrafficSample) == 0


def test_child_contributes_nothing(create_driver, session):
    create_driver(role=UserRole.CHILD).send_speed(10)

    assert count_rows(session, TrafficSample) == 0


def test_driver_who_switched_contribution_off_contributes_nothing(driver, session):
    driver.patch("/settings", trafficContribution=False)

    driver.send_speed(10)

    assert count_rows(session, TrafficSample) == 0


@pytest.mark.parametrize(
    ("offset_meters", "expected_count"),
    [(200, 0), (201, 1), (AVENUE_LENGTH_METERS - 201, 1), (AVENUE_LENGTH_METERS - 200, 0)],
)
def test_ends_of_route_contribute_nothing(driver, session, offset_meters, expected_count):
    driver.send_speed(10, offset_meters)

    assert count_rows(session, TrafficSample) == expected_count


@pytest.mark.parametrize("offset_minutes", [-4, 1])
def test_reading_from_another_time_is_ignored(driver, session, offset_minutes):
    driver.send_speed(10, at=driver.format_time(minutes=offset_minutes))

    assert count_rows(session, TrafficSample) == 0


def test_implausible_speed_is_ignored(driver, session):
    driver.send_speed(300)

    assert count_rows(session, TrafficSample) == 0


def test_reading_away_from_roads_is_left_out_of_its_batch(driver, session):
    driver.upload_readings([driver.build_reading(5, lat=48.85, lng=2.35), driver.build_reading(10)])

    assert session.exec(select(TrafficSample.speed_mps)).all() == [10]


def test_reading_across_road_is_ignored(driver, session):
    driver.send_speed(10, heading=0)

    assert count_rows(session, TrafficSample) == 0


def test_oversized_batch_is_refused(driver):
    readings = [driver.build_reading(10) for _ in range(MAX_READINGS_PER_REQUEST + 1)]

    assert get_refusal(driver.post("/traffic-samples", readings=readings)) == (422, "invalid_input")


def test_upload_past_rate_limit_is_refused(driver):
    for _ in range(UPLOAD_RATE_LIMIT.max_count):
        driver.send_speed(10)

    assert get_refusal(driver.post("/traffic-samples", readings=[])) == (429, "rate_limited")

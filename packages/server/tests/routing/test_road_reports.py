"""Filing road reports, voting on them, and their expiry."""

from functools import partial
from uuid import uuid4

import pytest

from sawa.models.road_reports import RoadReport, RoadReportVote
from sawa.services.road_reports.lifecycle import REQUEST_RATE_LIMIT, delete_expired_reports
from tests.concurrency import run_concurrently
from tests.drivers import WEST
from tests.phones import get_refusal
from tests.rows import count_rows, run_periodic_service


@pytest.fixture
def report(create_driver):
    return create_driver().file_report()


@pytest.mark.parametrize(
    ("report_type", "lifetime_minutes"),
    [("police", 60), ("hazard", 60), ("stopped_vehicle", 60), ("crash", 120)],
)
def test_report_expires_after_lifetime_of_its_type(driver, clock, report_type, lifetime_minutes):
    driver.file_report(type=report_type)

    clock.advance_time(minutes=lifetime_minutes, seconds=-1)
    assert len(driver.list_reports()) == 1
    clock.advance_time(seconds=1)
    assert driver.list_reports() == []


def test_expired_report_is_deleted_with_its_votes(report, clock, runtime, session):
    clock.advance_time(minutes=121)

    run_periodic_service(runtime, delete_expired_reports)

    assert (count_rows(session, RoadReport), count_rows(session, RoadReportVote)) == (0, 0)


def test_second_report_within_one_minute_is_refused(driver, clock):
    driver.file_report()
    clock.advance_time(seconds=45)

    response = driver.request_report(type="police")

    assert get_refusal(response) == (429, "rate_limited")
    assert response.json()["params"] == {"retryAfterSeconds": 15}


def test_second_report_after_one_minute_is_filed(driver, clock):
    driver.file_report()
    clock.advance_time(minutes=1)

    driver.file_report(type="police")

    assert len(driver.list_reports()) == 2


def test_retried_request_returns_first_report(driver):
    report = driver.file_report()

    assert driver.file_report(id=report["id"]) == report


def test_id_of_another_users_report_is_refused(driver, report):
    response = driver.request_report(id=report["id"], type="police")

    assert get_refusal(response) == (409, "conflict")


def test_report_outside_region_is_refused(driver):
    assert get_refusal(driver.request_report(lat=48.85, lng=2.35)) == (422, "outside_region")


def test_nearby_duplicate_confirms_existing_report(driver, report):
    assert driver.file_report(1100) == report | {"confirms": 1}


def test_retried_duplicate_returns_first_result(driver, report):
    request_id = str(uuid4())
    first_result = driver.file_report(id=request_id)

    assert driver.file_report(id=request_id) == first_result


def test_reporter_cannot_confirm_own_report(driver, clock):
    driver.file_report()
    clock.advance_time(minutes=1)

    assert driver.file_report()["confirms"] == 0


@pytest.mark.parametrize(
    "difference", [{"type": "police"}, {"heading": WEST}, {"offset_meters": 1200}]
)
def test_different_report_is_no_duplicate(driver, report, difference):
    assert driver.file_report(**difference)["id"] != report["id"]


def test_simultaneous_duplicates_become_one_report(driver, create_driver):
    run_concurrently(*[create_driver().file_report for _ in range(4)])

    assert [report["confirms"] for report in driver.list_reports()] == [3]


def test_report_stays_after_two_denies(driver, create_driver, report):
    create_driver().send_vote(report, is_confirmed=False)
    create_driver().send_vote(report, is_confirmed=False)

    assert [report["denies"] for report in driver.list_reports()] == [2]


def test_three_simultaneous_denies_remove_report(driver, create_driver, report):
    voters = [create_driver() for _ in range(3)]

    run_concurrently(*[partial(voter.send_vote, report, is_confirmed=False) for voter in voters])

    assert driver.list_reports() == []


def test_repeated_denies_of_one_user_count_once(driver, report):
    for _ in range(3):
        driver.send_vote(report, is_confirmed=False)

    assert [report["denies"] for report in driver.list_reports()] == [1]


def test_later_vote_replaces_earlier_one(driver, report):
    driver.send_vote(report, is_confirmed=True)

    driver.send_vote(report, is_confirmed=False)

    assert [(report["confirms"], report["denies"]) for report in driver.list_reports()] == [(0, 1)]


def test_vote_on_unknown_report_is_refused(driver):
    assert get_refusal(driver.send_vote({"id": uuid4()}, is_confirmed=True)) == (404, "not_found")


def test_vote_past_rate_limit_is_refused(driver, report):
    for _ in range(REQUEST_RATE_LIMIT.max_count):
        driver.send_vote(report, is_confirmed=True).raise_for_status()

    assert get_refusal(driver.send_vote(report, is_confirmed=True)) == (429, "rate_limited")

"""Which reports a driver receives, with a route and over the socket."""

import json

import pytest

from dev.sample_town.landmarks import GRAND_AVENUE_EAST, GRAND_AVENUE_WEST
from tests.drivers import WEST
from tests.sockets import drain_events, open_socket


@pytest.fixture
def drain_reports(client, session, user):
    """Return a function that gives the reports that the socket of `user` has received."""
    with open_socket(client, user) as socket:
        yield lambda: [event["report"] for event in drain_events(session, socket, user, "report")]


def test_route_lists_reports_by_offset(driver, create_driver):
    create_driver().file_report(1500, type="police")
    create_driver().file_report(400, type="hazard")

    reports = driver.list_reports()

    assert [(report["type"], report["offsetMeters"]) for report in reports] == [
        ("hazard", 400),
        ("police", 1500),
    ]


def test_route_omits_report_of_opposite_direction(driver, create_driver):
    eastbound_report = create_driver().file_report()
    create_driver().file_report(heading=WEST)

    assert [report["id"] for report in driver.list_reports()] == [eastbound_report["id"]]


def test_route_omits_report_on_crossing_road(driver, create_driver):
    create_driver().file_report(750, heading=0)

    assert driver.list_reports() == []


def test_route_omits_report_on_parallel_road(driver, create_driver):
    create_driver().file_report(north_meters=60)

    assert driver.list_reports() == []


def test_route_lists_report_with_gps_error(driver, create_driver):
    create_driver().file_report(north_meters=25, heading=120)

    assert len(driver.list_reports()) == 1


def test_report_without_heading_applies_to_both_directions(driver, create_driver):
    create_driver().file_report(heading=None)

    assert len(driver.list_reports(GRAND_AVENUE_WEST, GRAND_AVENUE_EAST)) == 1
    assert len(driver.list_reports(GRAND_AVENUE_EAST, GRAND_AVENUE_WEST)) == 1


def test_walk_has_no_reports(driver, create_driver):
    create_driver().file_report()

    assert driver.plan_route(travelMode="walk")["conditions"]["reports"] == []


def test_only_reporter_has_voted_on_new_report(driver, create_driver):
    reporter = create_driver()
    reporter.file_report()

    assert [phone.list_reports()[0]["hasVoted"] for phone in (reporter, driver)] == [True, False]


def test_guided_driver_receives_new_report(driver, create_driver, drain_reports):
    driver.plan_route()

    report = create_driver().file_report()

    assert drain_reports() == [report]


def test_removed_report_is_sent_as_expired(driver, create_driver, drain_reports):
    report = create_driver().file_report()
    driver.plan_route()

    for _ in range(3):
        create_driver().send_vote(report, is_confirmed=False)

    assert drain_reports()[-1]["expiresAt"] == driver.format_time()


def test_user_without_route_receives_no_report(create_driver, drain_reports):
    create_driver().file_report()

    assert drain_reports() == []


def test_events_stop_five_minutes_after_last_request(driver, create_driver, clock, drain_reports):
    driver.plan_route()
    clock.advance_time(minutes=5)

    create_driver().file_report()

    assert drain_reports() == []


def test_refreshing_conditions_keeps_events_coming(driver, create_driver, clock, drain_reports):
    plan = driver.plan_route()
    clock.advance_time(minutes=4)
    driver.refresh_conditions(plan)
    clock.advance_time(minutes=4)

    report = create_driver().file_report()

    assert drain_reports() == [report]


def test_reporter_id_is_never_returned(driver, user, drain_reports):
    driver.plan_route()

    outputs = [driver.file_report(), *driver.list_reports(), *drain_reports()]

    assert [str(user.id) in json.dumps(output) for output in outputs] == [False, False, False]

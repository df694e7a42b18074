"""Arrival: 30 seconds within 75 metres of the destination."""

from functools import partial

import pytest

from sawa.models.shares import Position
from tests.concurrency import run_concurrently
from tests.rows import count_rows
from tests.sockets import drain_notifications


@pytest.fixture
def replay_fixes(clock, as_user, user, contact, outing_id):
    """Send (distance, accuracy) fixes 10 s apart, and return the status that a viewer sees."""
    as_user(user).start_trip(outing_id, [contact])

    def send_fixes(*fixes):
        for distance_meters, accuracy_meters in fixes:
            as_user(user).send_fix(distance_meters, accuracyM=accuracy_meters)
            clock.advance_time(seconds=10)
        return as_user(contact).get_participant(outing_id, user)["status"]

    return send_fixes


NEAR = (50, 10)


def test_30_seconds_near_destination_is_arrival(replay_fixes):
    assert replay_fixes(NEAR, NEAR, NEAR, NEAR) == "arrived"


def test_20_seconds_near_destination_is_not_arrival(replay_fixes):
    assert replay_fixes(NEAR, NEAR, NEAR) == "on_the_way"


def test_arrival_deletes_position(session, replay_fixes):
    replay_fixes(NEAR, NEAR, NEAR, NEAR)

    assert count_rows(session, Position) == 0


def test_arrival_is_announced_once(client, session, contact, replay_fixes):
    replay_fixes(*[NEAR] * 6)

    notifications = drain_notifications(client, session, contact)

    assert [content["type"] for content in notifications] == ["trip_started", "arrival"]


def test_coarse_fixes_do_not_start_timer(replay_fixes):
    assert replay_fixes(*[(40, 2_000)] * 7) == "on_the_way"


def test_coarse_fix_does_not_reset_timer(replay_fixes):
    assert replay_fixes(NEAR, NEAR, (300, 400), NEAR) == "arrived"


def test_leaving_radius_resets_timer(replay_fixes):
    assert replay_fixes(NEAR, NEAR, (80, 10), NEAR) == "on_the_way"


def test_driving_past_then_silence_is_not_arrival(clock, replay_fixes):
    replay_fixes(NEAR)
    clock.advance_time(minutes=5)

    assert replay_fixes() == "on_the_way"


def test_simultaneous_last_arrivals_end_outing(clock, as_user, user, contact, outing_id):
    phones = [as_user(user), as_user(contact)]
    for phone in phones:
        phone.start_trip(outing_id)
        phone.send_fix(50)
    clock.advance_time(seconds=30)

    run_concurrently(*(partial(phone.send_fix, 50) for phone in phones))

    assert as_user(user).get_outing(outing_id)["endedAt"] == as_user(user).format_time()

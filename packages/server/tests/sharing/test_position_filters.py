"""Fixes that must not move the marker."""

import pytest
from sqlmodel import delete

from sawa.models.shares import Position
from tests.phones import get_refusal


@pytest.fixture
def is_fix_stored(as_user, user, contact, share):
    def send_and_compare(distance_meters, **fields):
        fix = as_user(user).build_fix(distance_meters, **fields)
        as_user(user).put("/position", **fix)
        return as_user(contact).get_position(user)["lat"] == fix["lat"]

    return send_and_compare


def test_coarse_fix_soon_after_accurate_one_is_ignored(clock, is_fix_stored):
    clock.advance_time(seconds=5)

    assert not is_fix_stored(5_900, accuracyM=1_000)


def test_coarse_fix_replaces_accurate_one_after_a_minute(clock, is_fix_stored):
    clock.advance_time(seconds=60)

    assert is_fix_stored(5_900, accuracyM=1_000)


def test_fix_dated_years_ahead_does_not_block_correct_one(as_user, user, is_fix_stored):
    as_user(user).send_fix(at=as_user(user).format_time(days=5 * 365))

    assert is_fix_stored(4_000)


def test_older_fix_is_ignored(clock, as_user, user, is_fix_stored):
    clock.advance_time(seconds=30)
    as_user(user).send_fix()

    assert not is_fix_stored(4_000, at=as_user(user).format_time(seconds=-20))


def test_fix_from_before_share_is_ignored(as_user, user, contact, outing_id):
    as_user(user).start_trip(outing_id, [contact])

    as_user(user).send_fix(at=as_user(user).format_time(minutes=-10))

    assert as_user(contact).get_position(user) is None


def test_next_fix_refills_table_that_a_crash_emptied(session, is_fix_stored):
    session.exec(delete(Position))

    assert is_fix_stored(4_000)


@pytest.mark.parametrize("latitude", ["NaN", "Infinity", 91])
def test_impossible_latitude_is_refused(as_user, user, share, latitude):
    assert get_refusal(as_user(user).send_fix(lat=latitude)) == (422, "invalid_input")

"""When a share starts and ends."""

import pytest

from sawa.models.shares import Position
from sawa.services.shares.lifecycle import stop_expired_shares
from tests.factories.users import create_device_session
from tests.phones import get_refusal
from tests.rows import count_rows, run_periodic_service
from tests.sockets import open_socket, receive_event


@pytest.fixture
def expired_share(clock, as_user, user, contact, outing_id):
    """A 15-minute share at 15:01, which no job has stopped."""
    share = as_user(user).start_trip(outing_id, [contact], shareMode="m15")
    as_user(user).send_fix()
    clock.advance_time(minutes=15, seconds=1)
    return share


@pytest.mark.parametrize(
    ("window", "expected_minutes"),
    [
        ({"shareMode": "m15"}, 15),
        ({"shareMode": "h1"}, 60),
        ({"shareMode": "custom", "customMinutes": 5}, 5),
        ({"shareMode": "custom", "customMinutes": 24 * 60}, 13 * 60),
        ({"shareMode": "trip"}, 13 * 60),
    ],
)
def test_share_ends_with_window_or_outing(as_user, user, outing_id, window, expected_minutes):
    share = as_user(user).start_trip(outing_id, **window)

    assert share["endsAt"] == as_user(user).format_time(minutes=expected_minutes)


@pytest.mark.parametrize("minutes", [None, 4, 24 * 60 + 1])
def test_custom_window_out_of_range_is_refused(as_user, user, outing_id, minutes):
    response = as_user(user).request_trip(outing_id, shareMode="custom", customMinutes=minutes)

    assert response.status_code == 422


def test_trip_cannot_start_more_than_12_hours_early(as_user, user):
    outing_id = as_user(user).create_outing(startAt=as_user(user).format_time(hours=13))

    assert get_refusal(as_user(user).request_trip(outing_id)) == (409, "trip_too_early")


def test_trip_cannot_start_before_acceptance(as_user, user, contact):
    outing_id = as_user(user).create_outing([contact])

    assert get_refusal(as_user(contact).request_trip(outing_id)) == (409, "outing_not_accepted")


def test_outsider_cannot_start_trip(as_user, outsider, outing_id):
    assert as_user(outsider).request_trip(outing_id).status_code == 404


def test_fix_after_expiry_is_refused_over_http(as_user, user, expired_share):
    assert get_refusal(as_user(user).send_fix()) == (409, "share_closed")


def test_fix_after_expiry_is_refused_over_socket(client, as_user, user, expired_share):
    with open_socket(client, user) as socket:
        socket.send_json(as_user(user).build_fix(type="position.update"))

        assert receive_event(socket, "refusal")["error"]["code"] == "share_closed"


def test_position_is_unreadable_after_expiry(as_user, user, contact, expired_share):
    assert as_user(contact).get_position(user) is None


def test_row_shows_sharing_ended_after_expiry(as_user, user, contact, outing_id, expired_share):
    assert as_user(contact).get_participant(outing_id, user)["sharingStatus"] == "ended"


def test_job_deletes_position_of_expired_share(session, runtime, expired_share):
    run_periodic_service(runtime, stop_expired_shares)

    assert count_rows(session, Position) == 0


def test_new_share_does_not_inherit_position_of_expired_one(session, as_user, user, expired_share):
    as_user(user).start_trip(as_user(user).create_outing())

    assert count_rows(session, Position) == 0


def test_expired_share_cannot_be_extended(as_user, user, expired_share):
    ends_at = as_user(user).format_time(hours=1)

    response = as_user(user).patch(f"/shares/{expired_share['id']}", endsAt=ends_at)

    assert get_refusal(response) == (409, "share_closed")


def test_owner_extends_timed_share(clock, as_user, user, outing_id):
    share = as_user(user).start_trip(outing_id, shareMode="m15")
    as_user(user).patch(f"/shares/{share['id']}", endsAt=as_user(user).format_time(minutes=30))
    clock.advance_time(minutes=20)

    assert as_user(user).send_fix().status_code == 204


def test_parent_cannot_extend_share_of_child(as_user, family):
    child = as_user(family.child)
    share = child.start_trip(child.create_outing(), [family.parent], shareMode="m15")

    response = as_user(family.parent).patch(
        f"/shares/{share['id']}", endsAt=child.format_time(hours=1)
    )

    assert response.status_code == 404


def test_stop_deletes_position(session, as_user, user, share):
    as_user(user).delete(f"/shares/{share['id']}")

    assert count_rows(session, Position) == 0


def test_viewer_cannot_stop_share(as_user, user, contact, share):
    as_user(contact).delete(f"/shares/{share['id']}")

    assert as_user(contact).get_position(user) is not None


def test_position_stays_while_another_share_is_open(as_user, user, contact, share):
    other_share = as_user(user).start_trip(as_user(user).create_outing())

    as_user(user).delete(f"/shares/{other_share['id']}")

    assert as_user(contact).get_position(user) is not None


def test_replayed_start_does_not_reopen_stopped_share(as_user, user, outing_id, share):
    as_user(user).delete(f"/shares/{share['id']}")

    as_user(user).start_trip(outing_id, id=share["id"])

    assert as_user(user).get("/shares").json() == []


def test_only_starting_device_sends_fixes(session, as_user, user, share):
    create_device_session(session, user, "Tablet")

    assert get_refusal(as_user(user, "Tablet").send_fix()) == (409, "share_closed")


def test_pause_is_shown_to_viewers(as_user, user, contact, outing_id, share):
    as_user(user).post(f"/shares/{share['id']}/pause")

    assert as_user(contact).get_participant(outing_id, user)["sharingStatus"] == "paused"


def test_next_fix_ends_pause(clock, as_user, user, contact, outing_id, share):
    as_user(user).post(f"/shares/{share['id']}/pause")
    clock.advance_time(seconds=5)

    as_user(user).send_fix()

    assert as_user(contact).get_participant(outing_id, user)["sharingStatus"] == "live"

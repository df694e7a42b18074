"""When estimates are computed, and who sees them."""

import pytest

from sawa.database.locks import LockId, try_lock
from sawa.errors.routing import RoutingError
from sawa.jobs.estimates import refresh_estimates
from tests.sockets import drain_events, open_socket


@pytest.fixture
def refresh_row(runtime, as_user, user, contact, outing_id):
    """Run the job, and return the row of `user` as `contact` sees it."""

    def run_job_and_read_row():
        refresh_estimates(runtime)
        return as_user(contact).get_participant(outing_id, user)

    return run_job_and_read_row


@pytest.mark.parametrize(
    ("elapsed_seconds", "moved_meters", "is_recomputed"),
    [(59, 190, False), (60, 0, True), (10, 210, True)],
)
def test_estimate_follows_60_second_or_200_meter_rule(
    clock, as_user, user, share, refresh_row, elapsed_seconds, moved_meters, is_recomputed
):
    first_time = refresh_row()["etaUpdatedAt"]
    clock.advance_time(seconds=elapsed_seconds)

    as_user(user).send_fix(5_000 - moved_meters)

    assert (refresh_row()["etaUpdatedAt"] != first_time) == is_recomputed


def test_estimate_of_silent_phone_grows_old(clock, share, refresh_row):
    first_time = refresh_row()["etaUpdatedAt"]

    clock.advance_time(minutes=4)

    assert refresh_row()["etaUpdatedAt"] == first_time


def test_routing_failure_makes_estimate_unavailable(
    clock, router, as_user, user, share, refresh_row
):
    refresh_row()
    router.error = RoutingError("Valhalla is down")
    clock.advance_time(seconds=60)
    as_user(user).send_fix()

    assert refresh_row()["etaSeconds"] is None


def test_attendee_outside_audience_sees_estimate(as_user, user, outing_id, refresh_row):
    as_user(user).start_trip(outing_id, audience=[])
    as_user(user).send_fix()

    assert refresh_row()["etaSeconds"] > 0


def test_position_from_before_share_gives_no_estimate(clock, as_user, user, outing_id, refresh_row):
    as_user(user).start_trip(as_user(user).create_outing())
    as_user(user).send_fix()
    clock.advance_time(minutes=30)

    as_user(user).start_trip(outing_id)

    assert refresh_row()["etaSeconds"] is None


def test_stop_clears_estimate(as_user, user, share, refresh_row):
    refresh_row()

    as_user(user).delete(f"/shares/{share['id']}")

    assert refresh_row()["etaSeconds"] is None


def test_estimate_is_broadcast_to_viewer(client, session, contact, share, refresh_row):
    with open_socket(client, contact) as socket:
        row = refresh_row()

        (event,) = drain_events(session, socket, contact, "eta")

    assert event["etaSeconds"] == row["etaSeconds"]


def test_declined_participant_receives_no_estimate(
    client, session, runtime, as_user, contact, outing_id, share
):
    as_user(contact).answer_invitation(outing_id, is_accepted=False)
    with open_socket(client, contact) as socket:
        refresh_estimates(runtime)

        assert drain_events(session, socket, contact, "eta") == []


def test_job_returns_while_previous_run_is_going(engine, share, refresh_row):
    with try_lock(engine, LockId.ESTIMATE_JOB):
        assert refresh_row()["etaUpdatedAt"] is None

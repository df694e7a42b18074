"""How an outing becomes active, ends, reopens and changes."""

import pytest

from sawa.models.outings import Outing, OutingState
from sawa.models.shares import Position
from sawa.services.outings.state import close_expired_outings
from tests.phones import get_refusal
from tests.rows import count_rows, run_periodic_service
from tests.sockets import drain_notifications


@pytest.fixture
def ended_outing_id(as_user, user, contact):
    """`user` has arrived, and `contact` has not answered."""
    outing_id = as_user(user).create_outing([contact])
    as_user(user).post(f"/outings/{outing_id}/arrive")
    return outing_id


def test_first_trip_makes_outing_active(as_user, user, outing_id, share):
    assert as_user(user).get_outing(outing_id)["state"] == "active"


def test_outing_stays_active_while_someone_is_expected(as_user, user, outing_id):
    as_user(user).post(f"/outings/{outing_id}/arrive")

    assert as_user(user).get_outing(outing_id)["state"] == "active"


def test_unanswered_invitation_does_not_hold_outing_open(as_user, user, ended_outing_id):
    assert as_user(user).get_outing(ended_outing_id)["state"] == "ended"


def test_outing_ends_when_last_expected_participant_leaves(as_user, user, contact, outing_id):
    as_user(user).post(f"/outings/{outing_id}/arrive")

    as_user(contact).post(f"/outings/{outing_id}/leave")

    assert as_user(user).get_outing(outing_id)["state"] == "ended"


def test_late_acceptance_reopens_outing(as_user, contact, ended_outing_id):
    as_user(contact).answer_invitation(ended_outing_id)

    assert as_user(contact).get_outing(ended_outing_id)["state"] == "active"


def test_outing_ended_by_organiser_cannot_reopen(as_user, user, contact, ended_outing_id):
    as_user(user).post(f"/outings/{ended_outing_id}/end")

    assert get_refusal(as_user(contact).answer_invitation(ended_outing_id)) == (409, "outing_ended")


def test_ending_outing_deletes_positions(session, as_user, user, outing_id, share):
    as_user(user).post(f"/outings/{outing_id}/end")

    assert count_rows(session, Position) == 0


def test_outing_reads_as_ended_12_hours_after_start(clock, as_user, user, outing_id):
    clock.advance_time(hours=13)

    assert as_user(user).get_outing(outing_id)["state"] == "ended"


def test_job_closes_expired_outing(session, runtime, clock, outing_id):
    clock.advance_time(hours=13)

    run_periodic_service(runtime, close_expired_outings)

    assert session.get(Outing, outing_id).state == OutingState.ENDED


def test_new_destination_stops_running_shares(as_user, user, contact, outing_id, share):
    as_user(user).update_outing(outing_id, destLat=36.1)

    assert as_user(contact).get_position(user) is None


def test_new_destination_offers_restart_with_same_audience(as_user, user, outing_id, share):
    as_user(user).update_outing(outing_id, destLat=36.1)

    assert as_user(user).get_outing(outing_id)["interruptedShare"]["audience"] == share["audience"]


def test_restart_clears_offer(as_user, user, outing_id, share):
    as_user(user).update_outing(outing_id, destLat=36.1)

    as_user(user).start_trip(outing_id)

    assert as_user(user).get_outing(outing_id)["interruptedShare"] is None


def test_later_start_does_not_extend_share(as_user, user, outing_id, share):
    as_user(user).update_outing(outing_id, startAt=as_user(user).format_time(hours=6))

    assert as_user(user).get("/shares").json()[0]["endsAt"] == share["endsAt"]


def test_new_time_notifies_participants(client, session, as_user, user, contact, outing_id):
    as_user(user).update_outing(outing_id, startAt=as_user(user).format_time(hours=6))

    (notification,) = drain_notifications(client, session, contact)

    assert notification["type"] == "outing_changed"


def test_leaving_withdraws_notifications_of_outing(client, session, as_user, contact, share):
    as_user(contact).post(f"/outings/{share['outingId']}/leave")

    assert drain_notifications(client, session, contact) == []


def test_outing_passes_to_attendee_when_organiser_leaves(as_user, user, contact, outing_id):
    as_user(user).post(f"/outings/{outing_id}/leave")

    assert as_user(contact).get_outing(outing_id)["organiserId"] == str(contact.id)


def test_outing_is_deleted_when_last_participant_leaves(session, as_user, user):
    outing_id = as_user(user).create_outing()
    as_user(user).start_trip(outing_id)

    as_user(user).post(f"/outings/{outing_id}/leave")

    assert count_rows(session, Outing) == 0

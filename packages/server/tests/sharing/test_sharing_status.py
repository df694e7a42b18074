"""SharingStatus: who learns that a share is silent, paused or over."""

import pytest

from sawa.jobs.estimates import refresh_estimates


def list_ended_shares(phone):
    return phone.get("/ended-shares").raise_for_status().json()


@pytest.fixture
def stopped_share(as_user, user, share):
    as_user(user).delete(f"/shares/{share['id']}").raise_for_status()
    return share


def test_viewer_sees_that_share_ended(as_user, user, contact, stopped_share):
    (ended_share,) = list_ended_shares(as_user(contact))

    assert (ended_share["user"]["id"], ended_share["hasArrived"]) == (str(user.id), False)


def test_ended_share_holds_no_position_destination_or_line(as_user, contact, stopped_share):
    (ended_share,) = list_ended_shares(as_user(contact))

    assert ended_share.keys() == {"user", "outingId", "stoppedAt", "hasArrived"}


def test_viewer_sees_that_arrival_ended_share(as_user, user, contact, outing_id, share):
    as_user(user).post(f"/outings/{outing_id}/arrive")

    assert [row["hasArrived"] for row in list_ended_shares(as_user(contact))] == [True]


def test_arrival_after_stop_is_not_reported(as_user, user, contact, outing_id, stopped_share):
    as_user(user).post(f"/outings/{outing_id}/arrive")

    assert [row["hasArrived"] for row in list_ended_shares(as_user(contact))] == [False]


def test_only_last_ended_share_of_user_is_listed(
    clock, as_user, user, contact, outing_id, stopped_share
):
    clock.advance_time(minutes=1)
    as_user(user).start_trip(outing_id, [contact])
    as_user(user).post(f"/outings/{outing_id}/arrive")

    assert [row["hasArrived"] for row in list_ended_shares(as_user(contact))] == [True]


def test_ended_share_is_unlisted_after_30_minutes(clock, as_user, contact, stopped_share):
    clock.advance_time(minutes=30)

    assert list_ended_shares(as_user(contact)) == []


def test_circle_member_outside_audience_sees_no_ended_share(as_user, family):
    child = as_user(family.child)
    share = child.start_trip(child.create_outing(), [family.adult])

    child.delete(f"/shares/{share['id']}")

    assert list_ended_shares(as_user(family.parent)) == []


def test_invitee_who_has_not_accepted_sees_no_pause(as_user, family):
    adult = as_user(family.adult)
    outing_id = adult.create_outing([family.parent])
    share = adult.start_trip(outing_id)

    adult.post(f"/shares/{share['id']}/pause").raise_for_status()

    row = as_user(family.parent).get_participant(outing_id, family.adult)
    assert (row["sharingStatus"], row["shareStartsAt"]) == ("none", None)


def test_fixes_keep_rider_without_itinerary_fresh(
    runtime, clock, as_user, user, contact, outing_id
):
    rider = as_user(user)
    rider.start_trip(outing_id, [contact], travelMode="transit")
    clock.advance_time(minutes=5)
    rider.send_fix().raise_for_status()

    refresh_estimates(runtime)

    row = as_user(contact).get_participant(outing_id, user)
    assert (row["etaSeconds"], row["etaUpdatedAt"]) == (None, rider.format_time())

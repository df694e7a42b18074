"""Blocks are silent and work in both directions."""

import pytest

from sawa.jobs.estimates import refresh_estimates
from tests.factories.users import create_circle, create_contact
from tests.phones import get_refusal, list_ids
from tests.sockets import drain_events, drain_notifications, open_socket


@pytest.fixture(params=["user blocks", "contact blocks"])
def apply_block(request, as_user, user, contact):
    blocker, blocked = (user, contact) if request.param == "user blocks" else (contact, user)
    return lambda: as_user(blocker).put(f"/blocks/{blocked.id}").raise_for_status()


def test_block_hides_position(as_user, user, contact, share, apply_block):
    apply_block()

    assert as_user(contact).get_position(user) is None


def test_block_hides_estimate(runtime, as_user, user, contact, outing_id, share, apply_block):
    refresh_estimates(runtime)

    apply_block()

    assert as_user(contact).get_participant(outing_id, user)["etaSeconds"] is None


def test_block_prevents_invitation(as_user, user, contact, apply_block):
    apply_block()

    assert get_refusal(as_user(user).request_outing([contact])) == (403, "invite_not_allowed")


def test_block_cancels_unanswered_invitation(as_user, user, contact, apply_block):
    as_user(user).create_outing([contact])

    apply_block()

    assert as_user(contact).get("/outings").json() == []


def test_block_keeps_invitation_from_third_person(session, as_user, user, contact):
    other_invitee = create_contact(session, user, "Hana")
    as_user(user).create_outing([contact, other_invitee])

    as_user(contact).put(f"/blocks/{other_invitee.id}").raise_for_status()

    assert len(as_user(contact).get("/outings").json()) == 1


def test_block_removes_user_from_audience_of_blocker(as_user, user, contact, share):
    as_user(user).put(f"/blocks/{contact.id}")

    assert as_user(user).get("/shares").json()[0]["audience"] == []


def test_blocked_user_is_dropped_from_new_audience(as_user, user, contact, outing_id):
    as_user(user).put(f"/blocks/{contact.id}")

    assert as_user(user).start_trip(outing_id, [contact])["audience"] == []


def test_audience_does_not_reveal_block_to_blocked_user(as_user, user, contact, outing_id):
    as_user(contact).put(f"/blocks/{user.id}")

    assert as_user(user).start_trip(outing_id, [contact])["audience"] == list_ids([contact])


def test_block_hides_circle_join_request(client, session, as_user, user, contact, apply_block):
    code = as_user(user).issue_invite_code(create_circle(session, user))
    apply_block()

    as_user(contact).redeem_invite_code(code).raise_for_status()

    assert drain_notifications(client, session, user) == []
    assert as_user(user).get("/approvals").json() == []


def test_blocked_user_causes_no_event_by_removing_contact(client, session, as_user, user, contact):
    as_user(user).put(f"/blocks/{contact.id}")
    with open_socket(client, user) as socket:
        drain_events(session, socket, user)

        as_user(contact).delete(f"/contacts/{user.id}")

        assert drain_events(session, socket, user) == []


def test_repeated_block_sends_no_event(client, session, as_user, user, contact):
    as_user(user).put(f"/blocks/{contact.id}")
    with open_socket(client, contact) as socket:
        drain_events(session, socket, contact)

        as_user(user).put(f"/blocks/{contact.id}").raise_for_status()

        assert drain_events(session, socket, contact) == []


def test_request_from_blocked_user_is_dropped_silently(as_user, user, contact):
    as_user(user).put(f"/blocks/{contact.id}")

    response = as_user(contact).redeem_invite_code(as_user(user).issue_invite_code())

    assert response.json() == {"outcome": "contact_requested"}
    assert as_user(user).list_contact_names("requested") == []


def test_blocked_user_cannot_lift_block(as_user, user, contact):
    as_user(user).put(f"/blocks/{contact.id}")

    as_user(contact).delete(f"/blocks/{user.id}")
    as_user(contact).delete(f"/contacts/{user.id}")

    assert as_user(user).list_contact_names("blocked") == ["Karim"]


def test_unblocking_empties_blocked_list(as_user, user, contact):
    as_user(user).put(f"/blocks/{contact.id}")

    as_user(user).delete(f"/blocks/{contact.id}")

    assert as_user(user).list_contact_names("blocked") == []


def test_unrelated_user_cannot_be_blocked(as_user, user, outsider):
    assert as_user(user).put(f"/blocks/{outsider.id}").status_code == 404


def test_circle_member_cannot_be_blocked(as_user, family):
    response = as_user(family.adult).put(f"/blocks/{family.parent.id}")

    assert get_refusal(response) == (409, "circle_member_block")


def test_adult_leaves_circle_and_blocks_in_one_step(as_user, family):
    as_user(family.adult).put(f"/blocks/{family.parent.id}", leaveSharedCircles=True)

    assert as_user(family.adult).get("/circles").json() == []
    assert as_user(family.adult).list_contact_names("blocked") == ["Leila"]

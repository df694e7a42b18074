"""Outings that bring a child together with someone outside the circle."""

import pytest

from tests.factories.users import connect_contacts, create_contact, create_family
from tests.phones import get_refusal


@pytest.fixture
def guest(session, family):
    """A contact of the parent and of the adult, outside the circle."""
    guest = create_contact(session, family.adult, "Hana")
    connect_contacts(session, family.parent, guest)
    return guest


def test_outing_inside_circle_needs_no_approval(as_user, family):
    outing_id = as_user(family.adult).create_outing([family.child])

    assert as_user(family.child).get_participant(outing_id, family.child)["status"] == "invited"


def test_child_is_not_listed_with_guest_before_approval(as_user, family, guest):
    outing_id = as_user(family.adult).create_outing([family.child, guest])

    assert as_user(guest).get_participant(outing_id, family.child) is None


def test_organiser_sees_that_invitation_is_withheld(as_user, family, guest):
    outing = as_user(family.adult).request_outing([family.child, guest]).json()

    assert outing["withheldInvitationCount"] == 1


def test_parent_sees_who_is_in_outing_to_approve(as_user, family, guest):
    as_user(family.adult).create_outing([family.child, guest])

    (approval,) = as_user(family.parent).get("/approvals").json()

    assert {user["displayName"] for user in approval["outing"]["participants"]} == {"Omar", "Hana"}


@pytest.mark.parametrize(("is_approved", "expected_status"), [(True, 200), (False, 404)])
def test_parent_decides_whether_child_joins(as_user, family, guest, is_approved, expected_status):
    outing_id = as_user(family.adult).create_outing([family.child, guest])

    as_user(family.parent).decide_only_approval(is_approved)

    assert as_user(family.child).get(f"/outings/{outing_id}").status_code == expected_status


def test_invitation_by_parent_counts_as_approval(as_user, family, guest):
    outing_id = as_user(family.parent).create_outing([family.child, guest])

    assert as_user(guest).get_participant(outing_id, family.child)["user"]["displayName"] == "Yara"


def test_guest_invitation_is_withheld_once_child_takes_part(as_user, family, guest):
    outing_id = as_user(family.adult).create_outing([family.child])

    as_user(family.adult).invite_users(outing_id, [guest])

    assert as_user(guest).get("/outings").json() == []


def test_approval_releases_guest_invitation(as_user, family, guest):
    outing_id = as_user(family.adult).create_outing([family.child])
    as_user(family.adult).invite_users(outing_id, [guest])

    as_user(family.parent).decide_only_approval()

    assert as_user(guest).get_participant(outing_id, guest)["status"] == "invited"


def test_parent_cannot_approve_for_child_of_another_circle(session, as_user, family):
    other_child = create_family(session).child
    connect_contacts(session, family.parent, other_child)

    as_user(family.parent).create_outing([family.child, other_child])

    assert as_user(other_child).get("/outings").json() == []


def test_child_cannot_invite_contact_outside_circle(session, as_user, family):
    contact = create_contact(session, family.child)

    assert get_refusal(as_user(family.child).request_outing([contact])) == (403, "child_restricted")

"""Outings that bring a child together with someone outside the circle."""

import pytest

from tests.factories.users import connect_contacts, create_child, create_contact, create_family
from tests.phones import get_refusal


@pytest.fixture
def guest(session, family):
    """A contact of the parent and of the adult, outside the circle."""
    guest = create_contact(session, family.adult, "Hana")
    connect_contacts(session, family.parent, guest)
    return guest


@pytest.fixture
def child_outing_id(as_user, family, guest):
    """The child is listed in it, so the later invitation of `guest` is withheld."""
    outing_id = as_user(family.adult).create_outing([family.child])
    as_user(family.adult).invite_users(outing_id, [guest]).raise_for_status()
    return outing_id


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


def test_guest_invitation_is_withheld_once_child_takes_part(as_user, guest, child_outing_id):
    assert as_user(guest).get("/outings").json() == []


def test_approval_releases_guest_invitation(as_user, family, guest, child_outing_id):
    as_user(family.parent).decide_only_approval()

    assert as_user(guest).get_participant(child_outing_id, guest)["status"] == "invited"


def test_guest_invitation_is_released_when_child_leaves(as_user, family, guest, child_outing_id):
    as_user(family.child).post(f"/outings/{child_outing_id}/leave")

    assert as_user(guest).get_participant(child_outing_id, guest)["status"] == "invited"


def test_guest_invitation_is_released_when_child_is_deleted(
    as_user, family, guest, child_outing_id
):
    as_user(family.parent).delete(f"/children/{family.child.id}")

    assert as_user(guest).get_participant(child_outing_id, guest)["status"] == "invited"


def test_approval_does_not_cover_guest_that_parent_has_not_seen(session, as_user, family, guest):
    outing_id = as_user(family.adult).create_outing([family.child, guest])
    (displayed_approval,) = as_user(family.parent).get("/approvals").json()
    as_user(family.adult).invite_users(outing_id, [create_contact(session, family.adult)])

    as_user(family.parent).put(f"/approvals/{displayed_approval['id']}", isApproved=True)

    assert as_user(family.child).get("/outings").json() == []


def test_later_guest_makes_parent_decide_on_new_list(session, as_user, family, guest):
    outing_id = as_user(family.adult).create_outing([family.child, guest])
    as_user(family.adult).invite_users(outing_id, [create_contact(session, family.adult)])

    as_user(family.parent).decide_only_approval()

    assert len(as_user(family.child).get_outing(outing_id)["participants"]) == 4


def test_repeated_invitation_by_promoted_organiser_withdraws_request(as_user, family, guest):
    outing_id = as_user(family.adult).create_outing([family.child, guest])
    as_user(family.parent).post(f"/circles/{family.circle.id}/members/{family.adult.id}/promote")

    as_user(family.adult).invite_users(outing_id, [family.child]).raise_for_status()

    assert as_user(family.parent).get("/approvals").json() == []


def test_parent_approves_two_children_from_one_list(session, as_user, family, guest):
    sibling = create_child(session, family.circle, family.parent, "Adam")
    outing_id = as_user(family.adult).create_outing([family.child, sibling, guest])

    for approval in as_user(family.parent).get("/approvals").json():
        as_user(family.parent).put(f"/approvals/{approval['id']}", isApproved=True)

    assert len(as_user(guest).get_outing(outing_id)["participants"]) == 4


def test_parent_cannot_approve_for_child_of_another_circle(session, as_user, family):
    other_child = create_family(session).child
    connect_contacts(session, family.parent, other_child)

    as_user(family.parent).create_outing([family.child, other_child])

    assert as_user(other_child).get("/outings").json() == []


def test_child_cannot_invite_contact_outside_circle(session, as_user, family):
    contact = create_contact(session, family.child)

    assert get_refusal(as_user(family.child).request_outing([contact])) == (403, "child_restricted")

"""Contact requests to and from a child."""

import pytest

from tests.factories.users import create_family


@pytest.fixture
def requester(as_user, family, outsider):
    """Has redeemed the child's contact code."""
    as_user(outsider).redeem_invite_code(as_user(family.child).issue_invite_code())
    return outsider


def test_child_cannot_accept_before_approval(as_user, family, requester):
    assert as_user(family.child).put(f"/contacts/{requester.id}").status_code == 404


def test_child_cannot_accept_after_rejection(as_user, family, requester):
    as_user(family.parent).decide_only_approval(is_approved=False)

    assert as_user(family.child).put(f"/contacts/{requester.id}").status_code == 404


def test_approved_contact_sees_name_but_no_phone(as_user, family, requester):
    as_user(family.child).patch("/me", phone="+33612345678")
    as_user(family.parent).decide_only_approval()
    as_user(family.child).put(f"/contacts/{requester.id}")

    (child,) = as_user(requester).get("/contacts").json()["accepted"]

    assert (child["displayName"], child["phone"]) == ("Yara", None)


def test_request_from_child_is_invisible_before_approval(as_user, family, outsider):
    as_user(family.child).redeem_invite_code(as_user(outsider).issue_invite_code())

    assert as_user(outsider).list_contact_names("requested") == []


def test_request_from_child_is_delivered_after_approval(as_user, family, outsider):
    as_user(family.child).redeem_invite_code(as_user(outsider).issue_invite_code())

    as_user(family.parent).decide_only_approval()

    assert as_user(outsider).list_contact_names("requested") == ["Yara"]


def test_request_between_children_needs_both_parents(session, as_user, family):
    other_family = create_family(session)
    as_user(family.child).redeem_invite_code(as_user(other_family.child).issue_invite_code())

    as_user(family.parent).decide_only_approval()

    assert as_user(other_family.child).list_contact_names("requested") == []


@pytest.fixture
def contact(as_user, family, requester):
    as_user(family.parent).decide_only_approval()
    as_user(family.child).put(f"/contacts/{requester.id}")
    return requester


@pytest.fixture
def contacts_path(family):
    return f"/children/{family.child.id}/contacts"


def test_parent_lists_the_contacts_of_a_child(as_user, family, contact, contacts_path):
    users = as_user(family.parent).get(contacts_path).json()

    assert [user["id"] for user in users] == [str(contact.id)]


def test_adult_member_cannot_list_the_contacts_of_a_child(as_user, family, contacts_path):
    assert as_user(family.adult).get(contacts_path).status_code == 404


def test_parent_removes_a_contact_of_a_child(as_user, family, contact, contacts_path):
    as_user(family.parent).delete(f"{contacts_path}/{contact.id}")

    assert as_user(contact).list_contact_names("accepted") == []


def test_adult_member_cannot_remove_a_contact_of_a_child(as_user, family, contact, contacts_path):
    as_user(family.adult).delete(f"{contacts_path}/{contact.id}")

    assert as_user(contact).list_contact_names("accepted") == ["Yara"]


def test_removed_contact_needs_a_new_approval(as_user, family, contact, contacts_path):
    as_user(family.parent).delete(f"{contacts_path}/{contact.id}")

    as_user(contact).redeem_invite_code(as_user(family.child).issue_invite_code())

    assert as_user(family.child).put(f"/contacts/{contact.id}").status_code == 404

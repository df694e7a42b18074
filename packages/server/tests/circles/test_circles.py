"""Creating, joining and leaving circles."""

from uuid import uuid4

import pytest

from tests.factories.users import connect_contacts, create_circle
from tests.phones import get_refusal
from tests.sockets import drain_events, drain_notifications, open_socket


@pytest.fixture
def applicant(as_user, family, outsider):
    """Has redeemed the family's circle code."""
    code = as_user(family.adult).issue_invite_code(family.circle)
    as_user(outsider).redeem_invite_code(code).raise_for_status()
    return outsider


def build_member_path(circle, user):
    return f"/circles/{circle.id}/members/{user.id}"


def test_creator_becomes_parent(as_user, user):
    as_user(user).post("/circles", id=str(uuid4()), name="Our family")

    (circle,) = as_user(user).get("/circles").json()

    assert [member["role"] for member in circle["members"]] == ["parent"]


def test_child_cannot_create_circle(as_user, family):
    response = as_user(family.child).post("/circles", id=str(uuid4()), name="Mine")

    assert get_refusal(response) == (403, "child_restricted")


def test_parent_renames_circle(as_user, family):
    as_user(family.parent).patch(f"/circles/{family.circle.id}", name="Home team")

    assert as_user(family.adult).get("/circles").json()[0]["name"] == "Home team"


def test_outsider_cannot_issue_circle_code(as_user, family, outsider):
    response = as_user(outsider).post(
        "/invite-codes", id=str(uuid4()), circleId=str(family.circle.id)
    )

    assert response.status_code == 404


def test_applicant_sees_nothing_before_approval(as_user, applicant):
    assert as_user(applicant).get("/circles").json() == []


def test_join_request_notifies_parent(client, session, family, applicant):
    assert drain_notifications(client, session, family.parent) == [
        {"type": "approval_requested", "kind": "circle_join", "name": "Victor"}
    ]


@pytest.mark.parametrize("is_approved", [True, False])
def test_parent_decides_join_request(as_user, family, applicant, is_approved):
    as_user(family.parent).decide_only_approval(is_approved)

    assert ("Victor" in as_user(family.parent).list_member_names()) == is_approved


def test_adult_member_cannot_approve(as_user, family, applicant):
    (approval,) = as_user(family.parent).get("/approvals").json()

    as_user(family.adult).put(f"/approvals/{approval['id']}", isApproved=True)

    assert as_user(applicant).get("/circles").json() == []


def test_user_blocked_by_member_cannot_join(session, as_user, family, applicant):
    connect_contacts(session, family.adult, applicant)
    as_user(family.adult).put(f"/blocks/{applicant.id}")

    response = as_user(family.parent).decide_only_approval()

    assert get_refusal(response) == (409, "circle_join_refused")


def test_child_cannot_redeem_circle_code(session, as_user, user, family):
    code = as_user(user).issue_invite_code(create_circle(session, user))

    assert get_refusal(as_user(family.child).redeem_invite_code(code)) == (403, "child_restricted")


def test_promoted_adult_receives_approvals(as_user, family, applicant):
    as_user(family.parent).post(f"{build_member_path(family.circle, family.adult)}/promote")

    assert len(as_user(family.adult).get("/approvals").json()) == 1


def test_join_request_is_withdrawn_from_removed_parent(client, session, as_user, family, outsider):
    member_path = build_member_path(family.circle, family.adult)
    as_user(family.parent).post(f"{member_path}/promote")
    as_user(outsider).redeem_invite_code(as_user(family.parent).issue_invite_code(family.circle))

    as_user(family.parent).delete(member_path)

    assert drain_notifications(client, session, family.adult) == []


def test_adult_cannot_promote_self(as_user, family):
    response = as_user(family.adult).post(
        f"{build_member_path(family.circle, family.adult)}/promote"
    )

    assert get_refusal(response) == (403, "parent_required")


def test_adult_cannot_remove_another_member(as_user, family):
    response = as_user(family.adult).delete(build_member_path(family.circle, family.parent))

    assert get_refusal(response) == (403, "parent_required")


def test_adult_leaves_at_once(as_user, family):
    as_user(family.adult).delete(build_member_path(family.circle, family.adult))

    assert as_user(family.parent).list_member_names() == ["Leila", "Yara"]


def test_leaving_is_not_announced(client, session, as_user, family):
    as_user(family.adult).delete(build_member_path(family.circle, family.adult)).raise_for_status()

    assert drain_notifications(client, session, family.parent) == []


def test_parent_cannot_leave_while_child_remains(as_user, family):
    response = as_user(family.parent).delete(build_member_path(family.circle, family.parent))

    assert get_refusal(response) == (409, "children_remain")


def test_child_cannot_leave(as_user, family):
    response = as_user(family.child).delete(build_member_path(family.circle, family.child))

    assert get_refusal(response) == (403, "child_restricted")


def test_circle_passes_to_adult_when_owner_leaves(as_user, family):
    as_user(family.parent).delete(f"/children/{family.child.id}")

    as_user(family.parent).delete(build_member_path(family.circle, family.parent))

    (circle,) = as_user(family.adult).get("/circles").json()
    assert (circle["ownerId"], circle["members"][0]["role"]) == (str(family.adult.id), "parent")


def test_open_socket_of_removed_member_receives_nothing_more(client, session, as_user, family):
    child = as_user(family.child)
    outing_id = child.create_outing([family.adult])
    as_user(family.adult).answer_invitation(outing_id)
    child.start_trip(outing_id, [family.adult])
    with open_socket(client, family.adult) as socket:
        as_user(family.parent).delete(build_member_path(family.circle, family.adult))
        drain_events(session, socket, family.adult)

        child.send_fix().raise_for_status()
        child.post(f"/outings/{outing_id}/arrive")

        assert drain_events(session, socket, family.adult) == []


def test_child_is_unlisted_from_outing_of_removed_member(as_user, family):
    outing_id = as_user(family.adult).create_outing([family.child])

    as_user(family.parent).delete(build_member_path(family.circle, family.adult))

    assert as_user(family.adult).get_participant(outing_id, family.child) is None

"""Who is told about an errand."""

import pytest

from tests.factories.errands import create_errand
from tests.factories.users import add_circle_member, create_circle
from tests.sockets import drain_events, drain_notifications, open_socket


@pytest.fixture
def list_notification_types(client, session):
    return lambda user: [content["type"] for content in drain_notifications(client, session, user)]


def test_request_notifies_other_member(client, session, family, errand_id):
    assert drain_notifications(client, session, family.child) == [
        {"type": "errand_requested", "errandId": errand_id, "text": "Buy bread", "name": "Leila"}
    ]


def test_request_does_not_notify_requester(list_notification_types, family, errand_id):
    assert list_notification_types(family.parent) == []


def test_take_withdraws_request_from_other_member(list_notification_types, family, taken_errand_id):
    assert list_notification_types(family.child) == []


@pytest.mark.parametrize(
    ("action", "expected_type"),
    [("take", "errand_taken"), ("release", "errand_released"), ("complete", "errand_done")],
)
def test_requester_is_told_latest_action_of_taker(
    list_notification_types, as_user, family, taken_errand_id, action, expected_type
):
    as_user(family.adult).post(f"/errands/{taken_errand_id}/{action}")

    assert list_notification_types(family.parent) == [expected_type]


def test_taker_is_told_of_cancellation(list_notification_types, as_user, family, taken_errand_id):
    as_user(family.parent).post(f"/errands/{taken_errand_id}/cancel")

    assert list_notification_types(family.adult) == ["errand_cancelled"]


def test_errand_with_id_of_outing_leaves_invitation_in_place(
    list_notification_types, as_user, family
):
    outing_id = as_user(family.parent).create_outing([family.adult])

    create_errand(as_user(family.child), family.circle, id=outing_id)

    assert "outing_invitation" in list_notification_types(family.adult)


def test_take_refreshes_list_of_other_member(client, session, as_user, family, errand_id):
    with open_socket(client, family.child) as socket:
        as_user(family.adult).post(f"/errands/{errand_id}/take")

        events = drain_events(session, socket, family.child, "resource.changed")

    assert events[-1]["resources"] == ["errands"]


def test_request_is_withdrawn_from_member_who_leaves(
    list_notification_types, session, as_user, family, errand_id
):
    # A second common circle keeps the other notifications between the two users.
    add_circle_member(session, create_circle(session, family.parent), family.adult)

    as_user(family.adult).delete(f"/circles/{family.circle.id}/members/{family.adult.id}")

    assert list_notification_types(family.adult) == []

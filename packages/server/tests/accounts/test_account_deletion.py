"""`DELETE /me`: who may call it, and what everyone else sees afterwards."""

from sawa.models.circles import Circle, CircleRole
from sawa.models.users import User
from tests.concurrency import run_concurrently
from tests.factories.users import (
    add_circle_member,
    create_circle,
    create_device_session,
    create_user,
)
from tests.phones import get_refusal
from tests.rows import count_rows
from tests.sockets import drain_events, open_socket, receive_close_code

RACE_COUNT = 10


def delete_account(phone):
    phone.delete("/me").raise_for_status()


def test_deletion_signs_out_other_devices(session, as_user, user):
    create_device_session(session, user, "Tablet")

    delete_account(as_user(user))

    assert as_user(user, "Tablet").get("/me").status_code == 401


def test_deletion_closes_socket(client, as_user, user):
    with open_socket(client, user) as socket:
        delete_account(as_user(user))

        assert receive_close_code(socket) == 4401


def test_viewer_loses_position_of_deleted_user(as_user, user, contact, share):
    delete_account(as_user(user))

    assert as_user(contact).get("/positions").json() == []


def test_outing_shows_organiser_as_deleted(as_user, user, contact, outing_id):
    delete_account(as_user(user))

    organiser = as_user(contact).get_outing(outing_id)["organiser"]
    assert (organiser["isDeleted"], organiser["displayName"]) == (True, None)


def test_notification_from_deleted_user_is_withdrawn(client, session, as_user, user, contact):
    as_user(user).create_outing([contact])

    with open_socket(client, contact) as socket:
        delete_account(as_user(user))

        assert len(drain_events(session, socket, contact, "notification.withdrawn")) == 1


def test_circle_passes_to_another_adult(session, as_user, user, contact):
    add_circle_member(session, create_circle(session, user), contact)

    delete_account(as_user(user))

    (circle,) = as_user(contact).get("/circles").json()
    assert (circle["ownerId"], circle["members"][0]["role"]) == (str(contact.id), "parent")


def test_circle_without_other_members_is_deleted(session, as_user, user):
    create_circle(session, user)

    delete_account(as_user(user))

    assert count_rows(session, Circle) == 0


def test_parent_with_child_is_refused(as_user, family):
    assert get_refusal(as_user(family.parent).delete("/me")) == (409, "children_remain")


def test_parent_can_delete_account_after_reassigning_child(session, as_user, user, family):
    add_circle_member(session, family.circle, user, CircleRole.PARENT)
    as_user(family.parent).put(f"/children/{family.child.id}/parent", parentId=str(user.id))

    assert as_user(family.parent).delete("/me").status_code == 204


def test_parent_can_delete_account_after_deleting_child(as_user, family):
    as_user(family.parent).delete(f"/children/{family.child.id}")

    assert as_user(family.parent).delete("/me").status_code == 204


def test_child_cannot_delete_own_account(as_user, family):
    assert get_refusal(as_user(family.child).delete("/me")) == (403, "child_restricted")


def race_rename_with_deletion(session, as_user):
    """Return the display name that is stored afterwards."""
    user = create_user(session)
    phone = as_user(user)
    run_concurrently(
        lambda: delete_account(phone),
        lambda: [phone.patch("/me", displayName=f"Name {index}") for index in range(5)],
    )
    return session.get_one(User, user.id, populate_existing=True).display_name


def test_concurrent_request_writes_nothing_after_deletion(session, as_user):
    names = {race_rename_with_deletion(session, as_user) for _ in range(RACE_COUNT)}

    assert names == {None}

"""Who can read a position, and who receives it."""

import pytest

from tests.factories.users import create_contact
from tests.phones import list_ids
from tests.sockets import drain_events, open_socket, receive_event


@pytest.fixture(params=["read", "broadcast"])
def can_see(request, client, session, as_user):
    """Return whether `viewer` gets a new fix of `sharer`, by one of the two ways to get it."""

    def check_visibility(viewer, sharer):
        with open_socket(client, viewer) as socket:
            as_user(sharer).send_fix().raise_for_status()
            if request.param == "broadcast":
                return bool(drain_events(session, socket, viewer, "position"))
        return as_user(viewer).get_position(sharer) is not None

    return check_visibility


def test_attendee_in_audience_sees_position(can_see, user, contact, share):
    assert can_see(contact, user)


def test_attendee_outside_audience_sees_no_position(can_see, as_user, user, contact, outing_id):
    as_user(user).start_trip(outing_id, audience=[])

    assert not can_see(contact, user)


def test_invitee_sees_no_position_before_accepting(can_see, as_user, user, contact):
    as_user(user).start_trip(as_user(user).create_outing([contact]), [contact])

    assert not can_see(contact, user)


def test_viewer_who_declines_sees_no_position(can_see, as_user, user, contact, outing_id, share):
    as_user(contact).answer_invitation(outing_id, is_accepted=False)

    assert not can_see(contact, user)


def test_viewer_who_leaves_sees_no_position(can_see, as_user, user, contact, outing_id, share):
    as_user(contact).post(f"/outings/{outing_id}/leave")

    assert not can_see(contact, user)


def test_later_invitee_is_not_added_to_audience(can_see, session, as_user, user, outing_id, share):
    latecomer = create_contact(session, user, "Hana")
    as_user(user).invite_users(outing_id, [latecomer])
    as_user(latecomer).answer_invitation(outing_id)

    assert not can_see(latecomer, user)


def test_viewer_removed_from_audience_sees_no_position(can_see, as_user, user, contact, share):
    as_user(user).patch(f"/shares/{share['id']}", audience=[])

    assert not can_see(contact, user)


def test_viewer_added_to_audience_sees_position(can_see, as_user, user, contact, outing_id):
    share = as_user(user).start_trip(outing_id, audience=[])

    as_user(user).patch(f"/shares/{share['id']}", audience=list_ids([contact]))

    assert can_see(contact, user)


def test_circle_member_in_audience_sees_position_without_attending(can_see, as_user, family):
    as_user(family.child).start_trip(as_user(family.child).create_outing(), [family.parent])

    assert can_see(family.parent, family.child)


def test_parent_outside_audience_sees_no_position(can_see, as_user, family):
    as_user(family.child).start_trip(as_user(family.child).create_outing(), [family.adult])

    assert not can_see(family.parent, family.child)


def test_position_from_before_share_is_not_readable(clock, as_user, user, contact, outing_id):
    as_user(user).start_trip(as_user(user).create_outing())
    as_user(user).send_fix()
    clock.advance_time(minutes=30)

    as_user(user).start_trip(outing_id, [contact])

    assert as_user(contact).get_position(user) is None


def test_outsider_is_dropped_from_audience(as_user, user, outsider, outing_id):
    assert as_user(user).start_trip(outing_id, [outsider])["audience"] == []


def test_fix_sent_over_socket_reaches_viewer(client, as_user, user, contact, share):
    fix = as_user(user).build_fix(4_000, type="position.update")
    with open_socket(client, user) as sender, open_socket(client, contact) as viewer:
        sender.send_json(fix)

        assert receive_event(viewer, "position")["position"]["lat"] == fix["lat"]

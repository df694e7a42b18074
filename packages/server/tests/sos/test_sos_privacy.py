"""An SOS reveals nothing outside the sender's circles, and nothing after its share."""

import pytest

from tests.factories.users import add_circle_member, connect_contacts, create_circle
from tests.phones import get_refusal
from tests.sockets import drain_events, open_socket
from tests.sos_phones import SOS_POINT, get_coordinates, get_delivery_statuses


@pytest.fixture
def two_circle_sos(as_user, session, family, user):
    """Sent by an adult who is in the family's circle and in that of `user`."""
    add_circle_member(session, create_circle(session, user), family.adult)
    return as_user(family.adult).start_sos()


def test_contact_of_the_sender_receives_nothing(as_user, client, session, family, outsider):
    connect_contacts(session, family.adult, outsider)

    with open_socket(client, outsider) as socket:
        as_user(family.adult).start_sos()
        as_user(family.adult).send_fix()

        assert drain_events(session, socket, outsider) == []
    assert as_user(outsider).list_sos_events() == []


def test_outsider_cannot_acknowledge(as_user, outsider, sos):
    assert get_refusal(as_user(outsider).acknowledge_sos(sos)) == (404, "not_found")


def test_outsider_cannot_end(as_user, outsider, sos):
    assert get_refusal(as_user(outsider).end_sos(sos)) == (404, "not_found")


def test_removed_member_receives_nothing_more(as_user, client, session, family, sos):
    with open_socket(client, family.adult) as socket:
        as_user(family.parent).delete(f"/circles/{family.circle.id}/members/{family.adult.id}")
        drain_events(session, socket, family.adult)

        as_user(family.child).send_fix()
        as_user(family.parent).acknowledge_sos(sos)
        as_user(family.child).end_sos(sos)

        assert drain_events(session, socket, family.adult) == []
    assert as_user(family.adult).list_sos_events() == []


def test_recipient_does_not_see_the_senders_other_circle(as_user, family, user, two_circle_sos):
    as_user(family.child).acknowledge_sos(two_circle_sos)

    sos = as_user(user).get_only_sos()

    assert (list(get_delivery_statuses(sos)), sos["acks"]) == (["Nadia"], [])


def test_acknowledgement_event_stays_in_its_circle(
    as_user, client, session, family, user, two_circle_sos
):
    with open_socket(client, user) as socket:
        as_user(family.child).acknowledge_sos(two_circle_sos)

        assert drain_events(session, socket, user, "ack") == []


def test_fix_of_a_later_trip_is_not_attached_to_the_sos(as_user, clock, family):
    sender = as_user(family.adult)
    sender.start_sos()
    sender.start_trip(sender.create_outing())

    clock.advance_time(hours=1)
    sender.send_fix().raise_for_status()

    assert get_coordinates(as_user(family.parent).get_only_sos()) == SOS_POINT

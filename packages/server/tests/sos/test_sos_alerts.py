"""Delivery, acknowledgement and reminders of an SOS."""

import pytest

from sawa.services.sos.alerts import send_sos_reminders
from tests.phones import get_refusal
from tests.rows import run_periodic_service
from tests.sockets import (
    confirm_all_notifications,
    drain_events,
    drain_notifications,
    open_socket,
)
from tests.sos_phones import get_delivery_statuses


@pytest.fixture
def count_reminders(client, session, runtime, clock):
    """Return a function that runs the reminder job after each delay, with `user` connected."""

    def count_reminders(user, *delays_seconds):
        with open_socket(client, user) as socket:
            for delay_seconds in delays_seconds:
                clock.advance_time(seconds=delay_seconds)
                run_periodic_service(runtime, send_sos_reminders)
            events = drain_events(session, socket, user, "notification")
        return sum(event["notification"]["content"]["type"] == "sos_reminder" for event in events)

    return count_reminders


def test_recipient_is_delivered_once_a_device_confirms(as_user, client, session, family, sos):
    confirm_all_notifications(client, session, family.parent)

    assert get_delivery_statuses(as_user(family.child).get_only_sos()) == {
        "Leila": "delivered",
        "Omar": "not_delivered",
    }


def test_sender_is_told_of_a_delivery(client, session, family, sos):
    with open_socket(client, family.child) as socket:
        drain_events(session, socket, family.child)
        confirm_all_notifications(client, session, family.parent)

        assert drain_events(session, socket, family.child) == [{"type": "sos", "sosId": sos["id"]}]


def test_acknowledgement_is_listed(as_user, family, sos):
    as_user(family.adult).acknowledge_sos(sos)

    sent_sos = as_user(family.child).get_only_sos()
    assert sent_sos["acks"] == [str(family.adult.id)]
    assert get_delivery_statuses(sent_sos)["Omar"] == "acknowledged"


def test_repeated_acknowledgement_sends_one_event(as_user, client, session, family, sos):
    with open_socket(client, family.child) as socket:
        as_user(family.adult).acknowledge_sos(sos)
        as_user(family.adult).acknowledge_sos(sos).raise_for_status()

        assert drain_events(session, socket, family.child, "ack") == [
            {"type": "ack", "sosId": sos["id"], "userId": str(family.adult.id)}
        ]


def test_acknowledgement_withdraws_the_alert(as_user, client, session, family, sos):
    as_user(family.adult).acknowledge_sos(sos)

    assert drain_notifications(client, session, family.adult) == []


def test_sender_cannot_acknowledge(as_user, family, sos):
    assert get_refusal(as_user(family.child).acknowledge_sos(sos)) == (403, "forbidden")


def test_adult_is_not_reminded_within_60_seconds(count_reminders, family, sos):
    assert count_reminders(family.parent, 59) == 0


def test_adult_is_reminded_every_60_seconds(count_reminders, family, sos):
    assert count_reminders(family.parent, 60, 30, 30, 60) == 3


def test_acknowledgement_stops_own_reminders(as_user, count_reminders, family, sos):
    as_user(family.parent).acknowledge_sos(sos)

    assert count_reminders(family.parent, 60) == 0


def test_acknowledgement_leaves_other_adults_reminders(as_user, count_reminders, family, sos):
    as_user(family.parent).acknowledge_sos(sos)

    assert count_reminders(family.adult, 60) == 1


def test_child_is_not_reminded(as_user, count_reminders, family):
    as_user(family.parent).start_sos()

    assert count_reminders(family.child, 60) == 0


def test_reminders_stop_after_one_hour(count_reminders, family, sos):
    assert count_reminders(family.parent, 59 * 60, 60, 60) == 1


def test_reminders_stop_when_the_sos_ends(as_user, count_reminders, family, sos):
    as_user(family.child).end_sos(sos)

    assert count_reminders(family.parent, 60) == 0


def test_former_member_is_not_reminded(as_user, count_reminders, family, sos):
    as_user(family.parent).delete(f"/circles/{family.circle.id}/members/{family.adult.id}")

    assert count_reminders(family.adult, 60) == 0


def test_reminders_do_not_accumulate_for_an_offline_adult(count_reminders, family, sos):
    count_reminders(family.adult, 60, 60, 60)

    assert count_reminders(family.parent) == 1

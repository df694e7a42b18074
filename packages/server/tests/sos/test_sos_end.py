"""Ending an SOS, and what remains of one that nobody ends."""

import pytest

from sawa.models.shares import Position
from sawa.models.sos import SosEvent
from sawa.services.shares.lifecycle import stop_expired_shares
from sawa.services.sos.lifecycle import delete_expired_sos_events
from tests.phones import get_refusal
from tests.rows import count_rows, run_periodic_service
from tests.sockets import drain_events, drain_notifications, open_socket, receive_event
from tests.sos_phones import SOS_POINT, get_coordinates


@pytest.mark.parametrize("state", ["resolved", "cancelled"])
def test_end_replaces_the_alert_with_its_outcome(as_user, client, session, family, sos, state):
    as_user(family.child).end_sos(sos, state)

    (notification,) = drain_notifications(client, session, family.parent)
    assert (notification["type"], notification["state"]) == ("sos_ended", state)


def test_end_erases_the_coordinates(as_user, session, family, sos):
    as_user(family.child).send_fix()

    as_user(family.child).end_sos(sos)

    assert get_coordinates(as_user(family.parent).get_only_sos()) == (None, None)
    assert count_rows(session, Position) == 0


def test_end_stops_the_share(as_user, family, sos):
    as_user(family.child).end_sos(sos)

    assert get_refusal(as_user(family.child).send_fix()) == (409, "share_closed")


def test_repeated_end_notifies_once(as_user, client, session, family, sos):
    as_user(family.child).end_sos(sos)
    as_user(family.child).end_sos(sos).raise_for_status()

    assert len(drain_notifications(client, session, family.parent)) == 1


def test_new_sos_withdraws_an_undelivered_end(as_user, client, session, family, sos):
    as_user(family.child).end_sos(sos)

    as_user(family.child).start_sos()

    (notification,) = drain_notifications(client, session, family.parent)
    assert notification["type"] == "sos"


def test_parent_ends_a_childs_sos_and_the_child_is_told(as_user, client, session, family, sos):
    as_user(family.parent).end_sos(sos)

    (notification,) = drain_notifications(client, session, family.child)
    assert notification["isEndedByParent"] is True


def test_adult_who_is_not_a_parent_cannot_end_a_childs_sos(as_user, family, sos):
    assert get_refusal(as_user(family.adult).end_sos(sos)) == (403, "forbidden")


def test_parent_cannot_end_an_adults_sos(as_user, family):
    sos = as_user(family.adult).start_sos()

    assert get_refusal(as_user(family.parent).end_sos(sos)) == (403, "forbidden")


def test_arrival_at_an_outing_leaves_the_sos_share_open(as_user, family):
    sender = as_user(family.adult)
    outing_id = sender.create_outing([family.parent])
    sender.start_trip(outing_id, [family.parent])
    sender.start_sos()

    sender.send_fix(distance_meters=20)
    sender.clock.advance_time(seconds=30)
    sender.send_fix(distance_meters=20)

    assert [share["outingId"] for share in sender.get("/shares").json()] == [None]
    assert as_user(family.child).get_position(family.adult) is not None


def test_last_fix_stays_for_24_hours_after_the_share_expires(as_user, runtime, clock, family, sos):
    as_user(family.child).send_fix(lat=35.5, lng=9.5)

    clock.advance_time(hours=24, minutes=59)
    run_periodic_service(runtime, stop_expired_shares)
    run_periodic_service(runtime, delete_expired_sos_events)

    assert get_coordinates(as_user(family.parent).get_only_sos()) == (35.5, 9.5)


def test_last_fix_stays_when_the_sender_signs_out(as_user, family):
    as_user(family.adult).start_sos()

    as_user(family.adult).post("/auth/sign-out").raise_for_status()

    assert get_coordinates(as_user(family.parent).get_only_sos()) == SOS_POINT


def test_sos_is_hidden_after_its_retention_without_the_worker(as_user, clock, family, sos):
    clock.advance_time(hours=25)

    assert as_user(family.parent).list_sos_events() == []


def test_sos_is_deleted_after_its_retention(session, runtime, clock, sos):
    clock.advance_time(hours=25)

    run_periodic_service(runtime, delete_expired_sos_events)

    assert count_rows(session, SosEvent) == 0


def test_connected_recipient_is_told_of_the_deletion(client, session, runtime, clock, family, sos):
    with open_socket(client, family.parent) as socket:
        clock.advance_time(hours=25)
        run_periodic_service(runtime, delete_expired_sos_events)

        assert len(drain_events(session, socket, family.parent, "sos")) == 1


def test_recipient_refetches_the_sos_when_its_share_stops(as_user, client, family, sos):
    with open_socket(client, family.parent) as socket:
        as_user(family.child).delete(f"/shares/{sos['shareId']}")

        assert "sos" in receive_event(socket, "resource.changed")["resources"]


def test_account_deletion_removes_the_senders_sos(as_user, client, session, family):
    as_user(family.adult).start_sos()

    as_user(family.adult).delete("/me").raise_for_status()

    assert count_rows(session, SosEvent) == 0
    assert drain_notifications(client, session, family.parent) == []

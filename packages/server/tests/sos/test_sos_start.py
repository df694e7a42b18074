"""Sending an SOS: who is alerted, with what, and what a retry does."""

from functools import partial
from uuid import uuid4

from sawa.models.shares import LocationShare
from sawa.models.sos import SosEvent
from sawa.services.sos.lifecycle import SOS_LIMIT
from tests.concurrency import run_concurrently
from tests.factories.users import add_circle_member, create_circle
from tests.phones import get_refusal, list_ids
from tests.rows import count_rows
from tests.sockets import drain_events, drain_notifications, open_socket
from tests.sos_phones import SOS_POINT, get_coordinates, get_delivery_statuses


def test_member_sees_the_location(as_user, family, sos):
    assert get_coordinates(as_user(family.adult).get_only_sos()) == SOS_POINT


def test_sos_goes_to_every_circle_of_the_sender(as_user, session, family, user):
    add_circle_member(session, create_circle(session, user), family.adult)

    sos = as_user(family.adult).start_sos()

    assert list(get_delivery_statuses(sos)) == ["Leila", "Nadia", "Yara"]


def test_connected_member_is_alerted_without_mail_server_or_worker(
    as_user, client, session, mailer, family
):
    mailer.is_available = False

    with open_socket(client, family.parent) as socket:
        as_user(family.child).start_sos()
        events = drain_events(session, socket, family.parent)

    assert {"notification", "sos"} <= {event["type"] for event in events}


def test_offline_member_is_alerted_on_reconnect(client, session, clock, family, sos):
    clock.advance_time(hours=3)

    assert drain_notifications(client, session, family.parent) == [
        {
            "type": "sos",
            "sosId": sos["id"],
            "name": "Yara",
            "hasLocation": True,
            "bypassQuietMode": True,
        }
    ]


def test_sos_without_a_fix_alerts_members(as_user, client, session, family):
    as_user(family.child).start_sos(location=None)

    (alert,) = drain_notifications(client, session, family.parent)
    assert alert["hasLocation"] is False


def test_later_fix_is_attached(as_user, family):
    sender = as_user(family.child)
    sender.start_sos(location=None)

    sender.send_fix(lat=35.5, lng=9.5)

    assert get_coordinates(as_user(family.parent).get_only_sos()) == (35.5, 9.5)


def test_fix_dated_in_the_future_is_dated_now(as_user, family):
    sender = as_user(family.child)
    location = sender.build_sos_location(locatedAt=sender.format_time(minutes=10))

    assert sender.start_sos(location=location)["locatedAt"] == sender.format_time()


def test_sos_shares_with_the_circle_for_one_hour(as_user, family, sos):
    sender = as_user(family.child)

    (share,) = sender.get("/shares").json()

    assert share["endsAt"] == sender.format_time(hours=1)
    assert set(share["audience"]) == set(list_ids([family.parent, family.adult]))


def test_retry_after_a_lost_response_creates_one_sos(as_user, client, session, family, sos):
    assert as_user(family.child).start_sos(id=sos["id"]) == sos
    assert len(drain_notifications(client, session, family.parent)) == 1


def test_concurrent_retries_create_one_sos(as_user, session, family):
    start_sos = partial(as_user(family.child).start_sos, id=str(uuid4()))

    run_concurrently(start_sos, start_sos, start_sos)

    assert (count_rows(session, SosEvent), count_rows(session, LocationShare)) == (1, 1)


def test_delayed_retry_does_not_reopen_an_ended_sos(as_user, family, sos):
    as_user(family.child).end_sos(sos)

    assert as_user(family.child).start_sos(id=sos["id"])["state"] == "resolved"


def test_id_of_another_senders_sos_is_refused(as_user, family, sos):
    assert get_refusal(as_user(family.adult).request_sos(id=sos["id"])) == (409, "conflict")


def test_second_sos_replaces_the_first_without_announcing_an_end(
    as_user, client, session, family, sos
):
    second_sos = as_user(family.child).start_sos()

    (alert,) = drain_notifications(client, session, family.parent)
    assert alert["sosId"] == as_user(family.parent).get_only_sos()["id"] == second_sos["id"]


def test_second_sos_without_a_fix_keeps_the_last_location(as_user, family, sos):
    assert get_coordinates(as_user(family.child).start_sos(location=None)) == SOS_POINT


def test_sos_without_a_circle_is_refused(as_user, user):
    assert get_refusal(as_user(user).request_sos()) == (409, "no_sos_recipients")


def test_sos_past_the_rate_limit_is_refused(as_user, family):
    for _ in range(SOS_LIMIT.max_count):
        as_user(family.child).start_sos()

    assert get_refusal(as_user(family.child).request_sos()) == (429, "rate_limited")


def test_retries_do_not_count_against_the_rate_limit(as_user, family, sos):
    for _ in range(SOS_LIMIT.max_count):
        as_user(family.child).start_sos(id=sos["id"])

    assert as_user(family.child).request_sos().status_code == 200

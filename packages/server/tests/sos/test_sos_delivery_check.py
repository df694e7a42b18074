"""SosDeliveryCheck: a test of the alert's path that reveals no location."""

from uuid import uuid4

import pytest

from sawa.jobs.notification_emails import send_notification_emails
from sawa.services.sos.delivery_checks import CHECK_LIMIT, delete_expired_delivery_checks
from tests.phones import get_refusal
from tests.rows import run_periodic_service
from tests.sockets import drain_events, drain_notifications, open_socket


def get_readiness_by_name(phone):
    results = phone.get_latest_delivery_check()["results"]
    return {result["user"]["displayName"]: result["readiness"] for result in results}


@pytest.fixture
def check_id(as_user, family):
    check_id = str(uuid4())
    as_user(family.parent).request_delivery_check(check_id).raise_for_status()
    return check_id


def test_member_receives_a_notification_marked_as_a_check(client, session, family, check_id):
    assert drain_notifications(client, session, family.child) == [
        {"type": "sos_delivery_check", "checkId": check_id, "name": "Leila"}
    ]


def test_sender_sees_each_members_report(as_user, family, check_id):
    as_user(family.adult).report_readiness(check_id, "muted_in_quiet_mode")

    assert get_readiness_by_name(as_user(family.parent)) == {
        "Omar": "muted_in_quiet_mode",
        "Yara": None,
    }


@pytest.mark.parametrize(
    "reports", [["ready", "notifications_denied"], ["notifications_denied", "ready"]]
)
def test_best_report_of_a_members_phones_is_kept(as_user, family, check_id, reports):
    for readiness in reports:
        as_user(family.adult).report_readiness(check_id, readiness)

    assert get_readiness_by_name(as_user(family.parent))["Omar"] == "ready"


def test_check_during_a_trip_reveals_no_position(as_user, client, session, family):
    sender = as_user(family.parent)
    sender.start_trip(sender.create_outing(), audience=[family.child])
    sender.send_fix().raise_for_status()

    with open_socket(client, family.adult) as socket:
        sender.request_delivery_check().raise_for_status()
        sender.send_fix()
        events = drain_events(session, socket, family.adult)

    assert [event["type"] for event in events] == ["notification"]
    assert as_user(family.adult).get("/positions").json() == []


def test_check_opens_no_share(as_user, family, check_id):
    assert as_user(family.parent).get("/shares").json() == []


def test_check_starts_no_sos(as_user, family, check_id):
    assert as_user(family.adult).list_sos_events() == []


def test_check_sends_no_email(runtime, clock, mailer, check_id):
    clock.advance_time(minutes=5)

    send_notification_emails(runtime)

    assert mailer.emails == []


def test_retry_notifies_once(as_user, client, session, family, check_id):
    with open_socket(client, family.adult) as socket:
        drain_events(session, socket, family.adult)
        as_user(family.parent).request_delivery_check(check_id).raise_for_status()

        assert drain_events(session, socket, family.adult) == []


def test_id_of_another_senders_check_is_refused(as_user, family, check_id):
    assert get_refusal(as_user(family.adult).request_delivery_check(check_id)) == (409, "conflict")


def test_only_the_sender_reads_the_results(as_user, family, check_id):
    assert as_user(family.adult).get_latest_delivery_check() is None


def test_outsider_cannot_report(as_user, outsider, check_id):
    assert get_refusal(as_user(outsider).report_readiness(check_id, "ready")) == (404, "not_found")


def test_former_member_is_not_listed(as_user, family, check_id):
    as_user(family.parent).delete(f"/circles/{family.circle.id}/members/{family.adult.id}")

    assert list(get_readiness_by_name(as_user(family.parent))) == ["Yara"]


def test_check_without_a_circle_is_refused(as_user, user):
    assert get_refusal(as_user(user).request_delivery_check()) == (409, "no_sos_recipients")


def test_check_past_the_rate_limit_is_refused(as_user, family):
    for _ in range(CHECK_LIMIT.max_count):
        as_user(family.child).request_delivery_check()

    assert get_refusal(as_user(family.child).request_delivery_check()) == (429, "rate_limited")


def test_check_is_deleted_after_24_hours(as_user, runtime, clock, family, check_id):
    clock.advance_time(hours=24)

    run_periodic_service(runtime, delete_expired_delivery_checks)

    assert as_user(family.parent).get_latest_delivery_check() is None

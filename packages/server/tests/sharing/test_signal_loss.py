"""The alert to parents when a child's trip has sent nothing for 10 minutes."""

import pytest

from sawa.jobs.notification_emails import send_notification_emails
from sawa.services.shares.signal_loss import (
    report_lost_child_signals,
    withdraw_obsolete_signal_alerts,
)
from tests.rows import run_periodic_service
from tests.sockets import drain_notifications

ALERT = {"type": "child_signal_lost", "name": "Yara"}


@pytest.fixture
def list_alerts_after(client, session, runtime, clock):
    """Return a function that advances the time, runs the jobs and returns a user's alerts."""

    def list_alerts(user, **duration):
        clock.advance_time(**duration)
        run_periodic_service(runtime, report_lost_child_signals)
        run_periodic_service(runtime, withdraw_obsolete_signal_alerts)
        notifications = drain_notifications(client, session, user)
        return [content for content in notifications if content["type"] == ALERT["type"]]

    return list_alerts


def start_trip(phone, audience):
    return phone.start_trip(phone.create_outing(), audience)


@pytest.fixture
def child_share(as_user, family):
    share = start_trip(as_user(family.child), [family.parent, family.adult])
    as_user(family.child).send_fix().raise_for_status()
    return share


def test_parent_is_alerted_after_ten_minutes(list_alerts_after, family, child_share):
    assert list_alerts_after(family.parent, minutes=10) == [ALERT]


def test_each_fix_restarts_the_timeout(as_user, clock, list_alerts_after, family, child_share):
    clock.advance_time(minutes=5)
    as_user(family.child).send_fix()

    assert list_alerts_after(family.parent, minutes=9, seconds=59) == []


def test_trip_without_any_fix_counts_from_its_start(as_user, list_alerts_after, family):
    start_trip(as_user(family.child), [family.parent])

    assert list_alerts_after(family.parent, minutes=10) == [ALERT]


def test_parent_is_alerted_once(list_alerts_after, family, child_share):
    list_alerts_after(family.parent, minutes=10)

    assert list_alerts_after(family.parent, minutes=30) == [ALERT]


def test_adult_who_is_not_a_parent_is_not_alerted(list_alerts_after, family, child_share):
    assert list_alerts_after(family.adult, minutes=10) == []


def test_parent_outside_the_audience_is_not_alerted(as_user, list_alerts_after, family):
    start_trip(as_user(family.child), [family.adult])

    assert list_alerts_after(family.parent, minutes=10) == []


def test_adults_trip_causes_no_alert(as_user, list_alerts_after, family):
    start_trip(as_user(family.adult), [family.parent])

    assert list_alerts_after(family.parent, minutes=10) == []


def test_stopped_share_causes_no_alert(as_user, list_alerts_after, family, child_share):
    as_user(family.child).delete(f"/shares/{child_share['id']}")

    assert list_alerts_after(family.parent, minutes=10) == []


def test_alert_is_withdrawn_when_fixes_resume(as_user, list_alerts_after, family, child_share):
    list_alerts_after(family.parent, minutes=10)

    as_user(family.child).send_fix()

    assert list_alerts_after(family.parent, seconds=5) == []


def test_alert_is_withdrawn_when_child_declares_arrival(
    as_user, list_alerts_after, family, child_share
):
    list_alerts_after(family.parent, minutes=10)

    as_user(family.child).post(f"/outings/{child_share['outingId']}/arrive")

    assert list_alerts_after(family.parent, seconds=5) == []


def test_unconfirmed_alert_is_emailed(
    runtime, clock, mailer, list_alerts_after, family, child_share
):
    list_alerts_after(family.parent, minutes=10)
    clock.advance_time(minutes=2)

    send_notification_emails(runtime)

    assert [email.subject for email in mailer.emails] == ["No signal from Yara for 10 minutes"]

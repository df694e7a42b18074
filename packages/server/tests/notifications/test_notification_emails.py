"""The emails that accompany an SOS, and that replace a notification that no device confirmed."""

from functools import partial

import pytest

from sawa.jobs.notification_emails import send_notification_emails
from sawa.models.users import Locale
from sawa.services.notifications.delivery import delete_finished_notifications
from sawa.services.notifications.email_queue import FALLBACK_TYPES, URGENT_TYPES
from sawa.services.notifications.email_templates import TEMPLATES
from sawa.services.sos.alerts import send_sos_reminders
from tests.concurrency import run_concurrently
from tests.rows import run_periodic_service
from tests.sockets import confirm_all_notifications
from tests.sos_phones import SosPhone


@pytest.fixture
def send_emails_after(runtime, clock, mailer):
    """Return a function that advances the time, runs the job and returns every sent email."""

    def send_emails(**duration):
        clock.advance_time(**duration)
        send_notification_emails(runtime)
        return mailer.emails

    return send_emails


@pytest.fixture
def sender(client, clock, family):
    return SosPhone(client, clock, family.adult)


@pytest.fixture
def sos(sender):
    return sender.start_sos()


@pytest.fixture
def invitation_outing_id(as_user, user, contact):
    return as_user(user).create_outing([contact])


def test_sos_enqueues_an_email_to_each_adult(runtime, job_queue, mailer, family, sos):
    job_queue.run_jobs(runtime)

    assert [(email.recipient, email.subject) for email in mailer.emails] == [
        (family.parent.email, "SOS: Omar needs help")
    ]


def test_sos_email_holds_no_coordinates(send_emails_after, sos):
    (email,) = send_emails_after(seconds=0)

    assert not any(character.isdigit() for character in email.subject + email.body)


def test_sos_is_emailed_although_emails_are_switched_off(as_user, send_emails_after, family, sos):
    as_user(family.parent).patch("/settings", emailNotifications=False).raise_for_status()

    assert len(send_emails_after(seconds=0)) == 1


def test_sos_is_emailed_although_every_device_confirmed_it(
    client, session, runtime, send_emails_after, family, sos
):
    confirm_all_notifications(client, session, family.parent)
    run_periodic_service(runtime, delete_finished_notifications)

    assert len(send_emails_after(seconds=0)) == 1


def test_sos_reminder_is_not_emailed(runtime, send_emails_after, sos):
    send_emails_after(seconds=60)
    run_periodic_service(runtime, send_sos_reminders)

    assert len(send_emails_after(minutes=5)) == 1


def test_end_of_an_sos_replaces_its_unsent_email(send_emails_after, sender, sos):
    sender.end_sos(sos)

    assert [email.subject for email in send_emails_after(seconds=0)] == [
        "The SOS from Omar has ended"
    ]


def test_sos_is_emailed_before_older_fallbacks(
    clock, send_emails_after, sender, invitation_outing_id
):
    clock.advance_time(minutes=5)
    sender.start_sos()

    assert send_emails_after(seconds=0)[0].subject.startswith("SOS")


def test_failed_email_is_retried(mailer, send_emails_after, sos):
    mailer.is_available = False
    send_emails_after(seconds=0)
    mailer.is_available = True

    assert len(send_emails_after(seconds=30)) == 1


def test_concurrent_runs_send_one_email(runtime, mailer, sos):
    run_concurrently(*[partial(send_notification_emails, runtime)] * 4)

    assert len(mailer.emails) == 1


def test_invitation_is_not_emailed_within_two_minutes(send_emails_after, invitation_outing_id):
    assert send_emails_after(seconds=119) == []


def test_unconfirmed_invitation_is_emailed_once(send_emails_after, contact, invitation_outing_id):
    send_emails_after(minutes=2)

    assert [(email.recipient, email.subject) for email in send_emails_after(minutes=10)] == [
        (contact.email, "Nadia invited you: Picnic")
    ]


def test_confirmed_invitation_is_not_emailed(
    client, session, send_emails_after, contact, invitation_outing_id
):
    confirm_all_notifications(client, session, contact)

    assert send_emails_after(minutes=2) == []


def test_answered_invitation_is_not_emailed(
    as_user, send_emails_after, contact, invitation_outing_id
):
    as_user(contact).answer_invitation(invitation_outing_id)

    assert send_emails_after(minutes=2) == []


def test_setting_switches_the_fallback_off(
    as_user, send_emails_after, contact, invitation_outing_id
):
    as_user(contact).patch("/settings", emailNotifications=False).raise_for_status()

    assert send_emails_after(minutes=2) == []


def test_unconfirmed_approval_request_is_emailed(as_user, send_emails_after, family, user):
    as_user(user).redeem_invite_code(as_user(family.parent).issue_invite_code(family.circle))

    assert [(email.recipient, email.subject) for email in send_emails_after(minutes=2)] == [
        (family.parent.email, "A request about Nadia needs your approval")
    ]


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [("fr", "SOS : Omar a besoin d'aide"), ("ar", "نداء استغاثة: Omar بحاجة إلى المساعدة")],
)
def test_email_is_in_the_recipients_language(
    as_user, send_emails_after, family, sos, locale, expected_subject
):
    as_user(family.parent).patch("/me", locale=locale).raise_for_status()

    assert send_emails_after(seconds=0)[0].subject == expected_subject


@pytest.mark.parametrize("notification_type", URGENT_TYPES + FALLBACK_TYPES)
def test_each_emailed_type_has_a_template_per_locale(notification_type):
    assert set(TEMPLATES[notification_type]) == set(Locale)


def test_name_is_emailed_as_typed(send_emails_after, sender):
    name = "<b>{{count}}</b> {sosId}"
    sender.patch("/me", displayName=name).raise_for_status()
    sender.start_sos()

    assert send_emails_after(seconds=0)[0].subject == f"SOS: {name} needs help"

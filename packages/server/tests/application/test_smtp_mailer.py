"""The production mailer, against a real SMTP server."""

import pytest

from sawa.adapters.mail import Email, MailDeliveryError, SmtpMailer

EMAIL = Email("leila@example.com", "Your code", "123456")


@pytest.mark.parametrize("text", ["Votre invitation à dîner", "رمز تسجيل الدخول", "<b>{{count}}"])
def test_subject_and_body_arrive_as_written(inbox, smtp_mailer, text):
    email = Email("leila@example.com", subject=text, body=text)

    smtp_mailer.send_email(email)

    assert inbox.list_emails() == [email]


def test_unreachable_server_raises_delivery_error(smtp_mailer):
    with pytest.raises(MailDeliveryError):
        smtp_mailer.send_email(EMAIL)


def test_default_settings_send_nothing_to_server_without_tls(settings, inbox, smtp_port):
    mailer = SmtpMailer(settings.model_copy(update={"smtp_port": smtp_port}))

    with pytest.raises(MailDeliveryError):
        mailer.send_email(EMAIL)

    assert inbox.list_emails() == []

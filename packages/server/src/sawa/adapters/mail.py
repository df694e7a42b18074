"""Sends plain-text email over SMTP."""

import asyncio
from dataclasses import dataclass
from typing import Protocol

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from sawa.config.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Send `email`, or raise MailDeliveryError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_STARTTLS=settings.smtp_starttls,
                MAIL_SSL_TLS=False,
                MAIL_FROM=settings.mail_sender,
                MAIL_FROM_NAME="Sawa",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    def send_email(self, email: Email) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", email.recipient)],
            subject=email.subject,
            body=email.body,
            subtype=MessageType.plain,
        )
        try:
            asyncio.run(self._client.send_message(message))
        except ConnectionErrors as error:
            raise MailDeliveryError(error.expression) from error
        except SMTPException as error:
            # The server's reply can quote the recipient's address.
            raise MailDeliveryError(type(error).__name__) from None

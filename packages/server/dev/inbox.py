"""A loopback SMTP server that keeps the emails it receives in memory."""

import logging
from collections import deque
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from sawa.adapters.mail import Email
from sawa.region.valhalla_config import LOOPBACK_HOST

MAX_EMAIL_COUNT = 200
STARTUP_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


def parse_email(envelope: Envelope) -> Email:
    message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
    body_part = message.get_body(["plain"])
    body = body_part.get_content() if body_part else ""
    return Email(recipient=envelope.rcpt_tos[0], subject=str(message["Subject"]), body=body)


class Inbox:
    def __init__(self, port: int) -> None:
        self._emails: deque[Email] = deque(maxlen=MAX_EMAIL_COUNT)
        self._controller = Controller(
            self,
            LOOPBACK_HOST,
            port,
            server_hostname="localhost",
            ready_timeout=STARTUP_TIMEOUT_SECONDS,
        )

    def start_server(self) -> None:
        self._controller.start()

    def stop_server(self) -> None:
        self._controller.stop()

    def list_emails(self) -> list[Email]:
        """Return the newest first."""
        return list(self._emails)

    # aiosmtpd finds its hooks by name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        email = parse_email(envelope)
        self._emails.appendleft(email)
        logger.info("Email to %s: %s\n%s", email.recipient, email.subject, email.body)
        return "250 OK"

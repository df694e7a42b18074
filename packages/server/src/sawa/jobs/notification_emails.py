"""Emails the notifications that are due."""

import logging

from sawa.adapters.mail import MailDeliveryError
from sawa.database.engine import open_transaction
from sawa.database.locks import LockId, try_lock
from sawa.runtime import Runtime
from sawa.services.notifications.email_queue import DueEmail, claim_due_email, mark_email_sent

logger = logging.getLogger(__name__)


def send_notification_emails(runtime: Runtime) -> None:
    """Return at once if another run is going, so that a slow mail server occupies one worker."""
    with try_lock(runtime.engine, LockId.EMAIL_JOB) as is_acquired:
        while is_acquired and (due_email := claim_next_email(runtime)):
            send_due_email(runtime, due_email)


def claim_next_email(runtime: Runtime) -> DueEmail | None:
    with open_transaction(runtime.engine) as session:
        return claim_due_email(session, runtime.clock.get_time())


def send_due_email(runtime: Runtime, due_email: DueEmail) -> None:
    try:
        runtime.mailer.send_email(due_email.email)
    except MailDeliveryError as error:
        logger.warning("A notification email failed and will be retried: %s", error)
        return
    with open_transaction(runtime.engine) as session:
        mark_email_sent(session, due_email.notification_id)

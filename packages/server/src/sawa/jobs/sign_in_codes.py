"""Emails sign-in codes."""

import logging
from uuid import UUID

from sawa.adapters.mail import MailDeliveryError
from sawa.database.engine import open_transaction
from sawa.runtime import Runtime
from sawa.services.accounts import sign_in_emails

logger = logging.getLogger(__name__)


def send_sign_in_code(runtime: Runtime, challenge_id: UUID) -> None:
    now = runtime.clock.get_time()
    with open_transaction(runtime.engine) as session:
        email = sign_in_emails.prepare_sign_in_email(session, challenge_id, now)
    if email is None:
        return
    try:
        runtime.mailer.send_email(email)
    except MailDeliveryError as error:
        logger.warning("A sign-in email failed and will be retried: %s", error)
        return
    with open_transaction(runtime.engine) as session:
        sign_in_emails.mark_challenge_sent(session, challenge_id)


def retry_unsent_sign_in_codes(runtime: Runtime) -> None:
    """Cover a job that the broker lost and a mail server that was down."""
    with open_transaction(runtime.engine) as session:
        challenge_ids = sign_in_emails.list_unsent_challenge_ids(session, runtime.clock.get_time())
    for challenge_id in challenge_ids:
        send_sign_in_code(runtime, challenge_id)

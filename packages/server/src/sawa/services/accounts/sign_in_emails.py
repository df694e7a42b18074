"""Generates sign-in codes and words their emails."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select, update
from sqlmodel.sql.expression import SelectOfScalar

from sawa.adapters.mail import Email
from sawa.helpers.codes import generate_sign_in_code
from sawa.models.sessions import SignInChallenge
from sawa.models.users import Locale
from sawa.services.accounts.sign_in import code_hasher

SEND_RETRY_DELAY = timedelta(seconds=30)

SUBJECTS = {
    Locale.EN: "Your Sawa code: {code}",
    Locale.FR: "Votre code Sawa : {code}",
    Locale.AR: "رمز الدخول إلى سوا: {code}",
}
BODIES = {
    Locale.EN: (
        "Enter this code in Sawa to sign in:\n\n{code}\n\n"
        "It is valid for 10 minutes. Never give it to anyone. "
        "If you didn't ask for it, you can ignore this email."
    ),
    Locale.FR: (
        "Saisissez ce code dans Sawa pour vous connecter :\n\n{code}\n\n"
        "Il est valable 10 minutes. Ne le communiquez à personne. "
        "Si vous ne l'avez pas demandé, ignorez cet e-mail."
    ),
    Locale.AR: (
        "أدخل هذا الرمز في سوا لتسجيل الدخول:\n\n{code}\n\n"
        "الرمز صالح لمدة 10 دقائق. لا تعطه لأي أحد. إن لم تطلبه فتجاهل هذه الرسالة."
    ),
}


def select_unsent_challenges(now: datetime) -> SelectOfScalar[SignInChallenge]:
    return select(SignInChallenge).where(
        col(SignInChallenge.next_send_at) <= now,
        SignInChallenge.expires_at > now,
        col(SignInChallenge.session_id).is_(None),
    )


def list_unsent_challenge_ids(session: Session, now: datetime) -> list[UUID]:
    return [challenge.id for challenge in session.exec(select_unsent_challenges(now))]


def prepare_sign_in_email(session: Session, challenge_id: UUID, now: datetime) -> Email | None:
    """Store the hash of a new code and return its email; None if another run has the challenge."""
    statement = select_unsent_challenges(now).where(SignInChallenge.id == challenge_id)
    challenge = session.exec(statement.with_for_update()).first()
    if challenge is None:
        return None
    code = generate_sign_in_code()
    challenge.code_hash = code_hasher.hash(code)
    challenge.next_send_at = now + SEND_RETRY_DELAY
    return Email(
        recipient=challenge.email,
        subject=SUBJECTS[challenge.locale].format(code=code),
        body=BODIES[challenge.locale].format(code=code),
    )


def mark_challenge_sent(session: Session, challenge_id: UUID) -> None:
    statement = update(SignInChallenge).where(col(SignInChallenge.id) == challenge_id)
    session.exec(statement.values(next_send_at=None))

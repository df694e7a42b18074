"""Seeds a database once."""

from datetime import datetime, timedelta

from sqlmodel import Session

from dev.seed.errands import seed_errands
from dev.seed.messages import seed_messages
from dev.seed.outings import seed_outing
from dev.seed.people import MOTHER, seed_people
from sawa.models.users import User

ACCOUNT_AGE = timedelta(days=30)


def seed_database(session: Session, now: datetime) -> None:
    if session.get(User, MOTHER.id) is not None:
        return
    seed_people(session, now - ACCOUNT_AGE)
    seed_outing(session, now)
    seed_errands(session, now)
    seed_messages(session, now)

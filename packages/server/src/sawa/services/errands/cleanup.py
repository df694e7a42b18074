"""Detaches a former member from errands, and purges old ones."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, exists, update

from sawa.models.errands import Errand, ErrandState
from sawa.models.notifications import Notification
from sawa.services.errands.responses import is_errand_visible
from sawa.services.notifications.delivery import withdraw_matching_notifications

CLOSED_ERRAND_RETENTION = timedelta(days=30)


def detach_from_errands(session: Session, user_id: UUID) -> None:
    """In the circles that `user_id` has left, reopen their errands and withdraw notifications."""
    is_hidden = ~is_errand_visible(user_id)
    session.exec(
        update(Errand)
        .where(col(Errand.taker_id) == user_id, col(Errand.state) == ErrandState.TAKEN, is_hidden)
        .values(state=ErrandState.OPEN, taker_id=None, taken_at=None)
    )
    withdraw_matching_notifications(
        session,
        col(Notification.user_id) == user_id,
        exists().where(col(Errand.id) == Notification.subject_id, is_hidden),
    )


def delete_old_errands(session: Session, now: datetime) -> None:
    session.exec(delete(Errand).where(col(Errand.closed_at) <= now - CLOSED_ERRAND_RETENTION))

"""Decides which notifications are emailed and when. `Notification.email_due_at` is the queue."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session, col, exists, select, update

from sawa.adapters.mail import Email
from sawa.models.notifications import Notification, NotificationReceipt
from sawa.models.users import User, UserSettings
from sawa.services.notifications.email_templates import build_notification_email

# Emailed at once, whatever the recipient's devices and settings.
URGENT_TYPES = ["sos", "sos_ended"]
# Emailed when no device has confirmed them within FALLBACK_DELAY, unless switched off.
FALLBACK_TYPES = ["approval_requested", "child_signal_lost", "outing_invitation"]
FALLBACK_DELAY = timedelta(minutes=2)
MIN_RETRY_DELAY = timedelta(seconds=30)
# The retry delay grows with the notification's age, which bounds the attempts on a dead address.
RETRY_DELAY_AGE_RATIO = 0.25

IS_URGENT = col(Notification.type).in_(URGENT_TYPES)
IS_CONFIRMED = exists().where(col(NotificationReceipt.notification_id) == Notification.id)
IS_EMAIL_REQUIRED = IS_URGENT | (col(UserSettings.email_notifications) & ~IS_CONFIRMED)


class DueEmail(NamedTuple):
    notification_id: UUID
    email: Email


def compute_email_due_time(notification_type: str, now: datetime) -> datetime | None:
    if notification_type in URGENT_TYPES:
        return now
    return now + FALLBACK_DELAY if notification_type in FALLBACK_TYPES else None


def claim_due_email(session: Session, now: datetime) -> DueEmail | None:
    """Return the most urgent due email and schedule its retry. Dequeue those not required."""
    statement = (
        select(Notification, User, IS_EMAIL_REQUIRED)
        .join(User, col(User.id) == Notification.user_id)
        .join(UserSettings, col(UserSettings.user_id) == User.id)
        .where(col(Notification.email_due_at) <= now, Notification.expires_at > now)
        .order_by(IS_URGENT.desc(), col(Notification.email_due_at))
        .limit(1)
        .with_for_update(of=Notification, key_share=True, skip_locked=True)
    )
    while row := session.exec(statement).first():
        notification, user, is_required = row
        # A child has no address.
        if is_required and user.email:
            age = now - notification.created_at
            notification.email_due_at = now + max(MIN_RETRY_DELAY, age * RETRY_DELAY_AGE_RATIO)
            email = build_notification_email(notification, user.email, user.locale)
            return DueEmail(notification.id, email)
        notification.email_due_at = None
    return None


def mark_email_sent(session: Session, notification_id: UUID) -> None:
    session.exec(update(Notification).filter_by(id=notification_id).values(email_due_at=None))

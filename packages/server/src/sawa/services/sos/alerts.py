"""Alerts the recipients of an SOS, reminds them, and records delivery and acknowledgement."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, exists, select, update

from sawa.errors.base import ForbiddenError
from sawa.models.notifications import Notification
from sawa.models.sos import SosEvent, SosRecipient
from sawa.models.users import User, UserRole
from sawa.schemas.sos import SosAcknowledgementEvent, SosAlertType, SosChangedEvent, SosNotification
from sawa.services.accounts.profiles import require_display_name
from sawa.services.events import publish_event
from sawa.services.notifications.delivery import notify_users, withdraw_notifications
from sawa.services.relationships import are_circle_peers
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.sos.access import SOS_RETENTION, find_recipient_ids, lock_visible_sos

ALERT_TYPES: list[SosAlertType] = ["sos", "sos_reminder"]
REMINDER_INTERVAL = timedelta(seconds=60)
REMINDER_DURATION = timedelta(hours=1)

NEEDS_REMINDER = col(SosRecipient.acknowledged_at).is_(None) & exists().where(
    col(User.id) == SosRecipient.user_id, col(User.role) == UserRole.ADULT
)


def publish_sos_change(session: Session, sos: SosEvent) -> None:
    viewer_ids = find_recipient_ids(session, sos.id) | {sos.user_id}
    publish_event(session, viewer_ids, SosChangedEvent(sos_id=sos.id))


def send_alert(
    session: Session,
    sos: SosEvent,
    alert_type: SosAlertType,
    recipient_ids: Collection[UUID],
    now: datetime,
) -> None:
    content = SosNotification(
        type=alert_type,
        sos_id=sos.id,
        name=require_display_name(session.get_one(User, sos.user_id)),
        has_location=sos.located_at is not None,
    )
    notify_users(
        session,
        recipient_ids,
        content,
        actor_id=sos.user_id,
        subject_id=sos.id,
        now=now,
        lifetime=SOS_RETENTION,
    )


def withdraw_alerts(
    session: Session, sos_id: UUID, recipient_ids: Collection[UUID] | None = None
) -> None:
    for alert_type in ALERT_TYPES:
        withdraw_notifications(session, alert_type, sos_id, recipient_ids)


def send_sos_reminders(session: Session, now: datetime) -> None:
    """Alert again each adult who has not acknowledged. A reminder replaces the previous one."""
    is_due = col(SosEvent.next_reminder_at) <= now
    if not session.scalar(select(exists().where(is_due))):
        return
    acquire_sharing_lock(session)
    for sos in session.exec(select(SosEvent).where(is_due)).all():
        recipient_ids = find_recipient_ids(session, sos.id, NEEDS_REMINDER)
        if recipient_ids and now < sos.created_at + REMINDER_DURATION:
            withdraw_notifications(session, "sos_reminder", sos.id)
            send_alert(session, sos, "sos_reminder", recipient_ids, now)
            sos.next_reminder_at = now + REMINDER_INTERVAL
        else:
            sos.next_reminder_at = None


def record_alert_deliveries(
    session: Session, user_id: UUID, notification_ids: Collection[UUID], now: datetime
) -> None:
    """Mark as delivered to `user_id` each SOS that has an alert among `notification_ids`."""
    alerted_sos_ids = select(Notification.subject_id).where(
        col(Notification.id).in_(notification_ids),
        Notification.user_id == user_id,
        col(Notification.type).in_(ALERT_TYPES),
    )
    statement = update(SosRecipient).where(
        col(SosRecipient.sos_id).in_(alerted_sos_ids),
        col(SosRecipient.user_id) == user_id,
        col(SosRecipient.delivered_at).is_(None),
    )
    sos_ids = session.scalars(
        statement.values(delivered_at=now).returning(col(SosRecipient.sos_id))
    )
    for sos_id in sos_ids.all():
        publish_sos_change(session, session.get_one(SosEvent, sos_id))


def acknowledge_sos(session: Session, user_id: UUID, sos_id: UUID, now: datetime) -> None:
    sos = lock_visible_sos(session, user_id, sos_id, now)
    if sos.user_id == user_id:
        raise ForbiddenError(f"The caller is the sender of SOS {sos_id}")
    recipient = session.get_one(SosRecipient, (sos_id, user_id))
    if recipient.acknowledged_at is not None:
        return
    recipient.acknowledged_at = now
    withdraw_alerts(session, sos_id, [user_id])
    peer_ids = find_recipient_ids(
        session, sos_id, are_circle_peers(user_id, col(SosRecipient.user_id))
    )
    event = SosAcknowledgementEvent(sos_id=sos_id, user_id=user_id)
    publish_event(session, peer_ids | {sos.user_id, user_id}, event)

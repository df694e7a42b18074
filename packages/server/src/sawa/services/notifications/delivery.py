"""Stores notifications, delivers them over the socket and tracks each device's confirmation."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, any_, bindparam, col, delete, exists, literal, or_, select

from sawa.models.notifications import Notification, NotificationReceipt
from sawa.models.sessions import DeviceSession
from sawa.schemas.events import NotificationEvent, NotificationWithdrawnEvent
from sawa.schemas.notifications import NotificationContent, NotificationResponse
from sawa.services.accounts.authentication import Caller
from sawa.services.events import publish_events
from sawa.services.notifications.email_queue import compute_email_due_time
from sawa.services.relationships import is_pair_in_any_order

DEFAULT_LIFETIME = timedelta(days=7)

UNCONFIRMED_QUERY = (
    select(DeviceSession.id, Notification)
    .join(Notification, col(Notification.user_id) == DeviceSession.user_id)
    .where(
        col(DeviceSession.id) == any_(bindparam("session_ids")),
        col(Notification.expires_at) > bindparam("now"),
        ~exists().where(
            col(NotificationReceipt.notification_id) == Notification.id,
            col(NotificationReceipt.session_id) == DeviceSession.id,
        ),
    )
    .order_by(col(Notification.created_at))
)


def build_notification_event(notification: Notification) -> NotificationEvent:
    return NotificationEvent(notification=NotificationResponse.model_validate(notification))


def notify_users(
    session: Session,
    recipient_ids: Collection[UUID],
    content: NotificationContent,
    *,
    actor_id: UUID,
    subject_id: UUID,
    now: datetime,
    lifetime: timedelta = DEFAULT_LIFETIME,
) -> None:
    """Deliver `content` now, and again on each reconnect until confirmed or `lifetime` ends."""
    notifications = [
        Notification(
            user_id=recipient_id,
            actor_id=actor_id,
            subject_id=subject_id,
            type=content.type,
            content=content.model_dump(mode="json"),
            created_at=now,
            expires_at=now + lifetime,
            email_due_at=compute_email_due_time(content.type, now),
        )
        for recipient_id in recipient_ids
    ]
    session.add_all(notifications)
    publish_events(
        session,
        [
            ([notification.user_id], build_notification_event(notification))
            for notification in notifications
        ],
    )


def withdraw_matching_notifications(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Delete obsolete notifications and remove them from connected phones."""
    statement = delete(Notification).where(*conditions)
    rows = session.exec(statement.returning(col(Notification.id), col(Notification.user_id)))
    publish_events(
        session,
        [([row.user_id], NotificationWithdrawnEvent(notification_id=row.id)) for row in rows],
    )


def withdraw_notifications(
    session: Session,
    notification_type: str,
    subject_id: UUID,
    recipient_ids: Collection[UUID] | None = None,
) -> None:
    conditions = [
        col(Notification.type) == notification_type,
        col(Notification.subject_id) == subject_id,
    ]
    if recipient_ids is not None:
        conditions.append(col(Notification.user_id).in_(recipient_ids))
    withdraw_matching_notifications(session, *conditions)


def withdraw_notifications_between(
    session: Session, user_id: UUID, other_ids: Collection[UUID]
) -> None:
    """Withdraw what `user_id` and `other_ids` have caused each other to be sent."""
    columns = col(Notification.actor_id), col(Notification.user_id)
    withdraw_matching_notifications(session, is_pair_in_any_order(columns, user_id, other_ids))


def load_unconfirmed_notifications(
    session: Session, session_ids: list[UUID], now: datetime
) -> dict[UUID, list[NotificationEvent]]:
    events_by_session_id = defaultdict(list)
    rows = session.exec(UNCONFIRMED_QUERY, params={"session_ids": session_ids, "now": now})
    for session_id, notification in rows:
        events_by_session_id[session_id].append(build_notification_event(notification))
    return events_by_session_id


def confirm_notifications(
    session: Session, caller: Caller, notification_ids: Collection[UUID]
) -> None:
    """Record that the caller's device has the notifications. Unknown ids are ignored."""
    own_notifications = (
        select(Notification.id, literal(caller.session_id))
        .where(col(Notification.id).in_(notification_ids), Notification.user_id == caller.user.id)
        # Without the lock, a concurrent withdrawal would violate the foreign key.
        .with_for_update(read=True, key_share=True)
    )
    session.exec(
        insert(NotificationReceipt)
        .from_select(["notification_id", "session_id"], own_notifications)
        .on_conflict_do_nothing()
    )


def delete_finished_notifications(session: Session, now: datetime) -> None:
    """Delete notifications that expired, or that every device confirmed and no email awaits."""
    has_receipt = exists().where(col(NotificationReceipt.notification_id) == Notification.id)
    device_has_receipt = has_receipt.where(
        col(NotificationReceipt.session_id) == DeviceSession.id
    ).correlate(Notification, DeviceSession)
    has_unconfirmed_device = exists().where(
        col(DeviceSession.user_id) == Notification.user_id, ~device_has_receipt
    )
    is_delivered = has_receipt & ~has_unconfirmed_device & col(Notification.email_due_at).is_(None)
    session.exec(delete(Notification).where(or_(col(Notification.expires_at) <= now, is_delivered)))

"""Keeps one notification per member and conversation: that of the newest unread message."""

from datetime import datetime
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlmodel import Session, col

from sawa.models.chat import ConversationType, Message
from sawa.models.notifications import Notification
from sawa.models.users import User
from sawa.schemas.chat import MessageNotification
from sawa.services.accounts.profiles import require_display_name
from sawa.services.chat.membership import Membership, format_conversation_id
from sawa.services.notifications.delivery import (
    notify_users,
    withdraw_matching_notifications,
    withdraw_notifications,
)

MAX_PREVIEW_LENGTH = 200


def derive_subject_id(conversation_id: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"/conversations/{conversation_id}")


def notify_members(
    session: Session, membership: Membership, sender: User, message: Message
) -> None:
    recipient_ids = membership.get_recipient_ids(message.sent_at) - {sender.id}
    subject_id = derive_subject_id(message.conversation_id)
    is_truncated = len(message.text) > MAX_PREVIEW_LENGTH
    content = MessageNotification(
        conversation_id=message.conversation_id,
        title=membership.title,
        name=require_display_name(sender),
        preview=f"{message.text[:MAX_PREVIEW_LENGTH]}…" if is_truncated else message.text,
    )
    withdraw_notifications(session, content.type, subject_id, recipient_ids)
    notify_users(
        session,
        recipient_ids,
        content,
        actor_id=sender.id,
        subject_id=subject_id,
        now=message.sent_at,
    )


def withdraw_read_notification(
    session: Session, user_id: UUID, conversation_id: str, read_until: datetime
) -> None:
    withdraw_matching_notifications(
        session,
        col(Notification.user_id) == user_id,
        col(Notification.subject_id) == derive_subject_id(conversation_id),
        col(Notification.created_at) <= read_until,
    )


def withdraw_group_notification(
    session: Session, user_id: UUID, conversation_type: ConversationType, ref_id: UUID
) -> None:
    """Withdraw the notification of the outing or circle `ref_id` from a former member."""
    subject_id = derive_subject_id(format_conversation_id(conversation_type, ref_id))
    withdraw_notifications(session, "message_received", subject_id, [user_id])

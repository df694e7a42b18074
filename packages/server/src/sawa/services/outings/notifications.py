"""Notifies participants of what the organiser did, and withdraws an outing's notifications."""

from collections.abc import Collection
from datetime import datetime
from typing import get_args
from uuid import UUID

from sqlmodel import Session, col

from sawa.models.chat import ConversationType
from sawa.models.notifications import Notification
from sawa.models.outings import Outing, Participant
from sawa.models.users import User
from sawa.schemas.outings import OutingNotification, OutingNotificationType
from sawa.services.accounts.profiles import require_display_name
from sawa.services.chat.notifications import withdraw_group_notification
from sawa.services.notifications.delivery import (
    notify_users,
    withdraw_matching_notifications,
    withdraw_notifications,
)
from sawa.services.relationships import find_blocked_ids

OUTING_NOTIFICATION_TYPES = [*get_args(OutingNotificationType), "arrival", "trip_started"]


def notify_from_organiser(
    session: Session,
    outing: Outing,
    participant_ids: Collection[UUID],
    notification_type: OutingNotificationType,
    now: datetime,
) -> None:
    """Send a notification, which replaces an earlier one of the same type."""
    organiser = session.get_one(User, outing.organiser_id)
    recipient_ids = set(participant_ids) - {organiser.id} - find_blocked_ids(session, organiser.id)
    content = OutingNotification(
        type=notification_type,
        outing_id=outing.id,
        title=outing.title,
        name=require_display_name(organiser),
    )
    withdraw_notifications(session, notification_type, outing.id, recipient_ids)
    notify_users(
        session,
        recipient_ids,
        content,
        actor_id=organiser.id,
        subject_id=outing.id,
        now=now,
        lifetime=outing.closes_at - now,
    )


def withdraw_outing_notifications(session: Session, participant: Participant) -> None:
    """Withdraw everything about the outing and its chat from one who declines or leaves."""
    user_id, outing_id = participant.user_id, participant.outing_id
    withdraw_matching_notifications(
        session,
        col(Notification.user_id) == user_id,
        col(Notification.subject_id) == outing_id,
        col(Notification.type).in_(OUTING_NOTIFICATION_TYPES),
    )
    withdraw_group_notification(session, user_id, ConversationType.OUTING, outing_id)

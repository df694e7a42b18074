"""Notifies participants of what the organiser did."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from sawa.models.outings import Outing
from sawa.models.users import User
from sawa.schemas.outings import OutingNotification, OutingNotificationType
from sawa.services.notifications import notify_users, withdraw_notifications
from sawa.services.profiles import require_display_name
from sawa.services.relationships import find_blocked_ids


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

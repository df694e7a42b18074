"""Tells a circle that an errand has changed."""

from datetime import datetime
from typing import get_args

from sqlmodel import Session, col

from sawa.models.errands import Errand
from sawa.models.notifications import Notification
from sawa.models.users import User
from sawa.schemas.errands import ErrandNotification, ErrandNotificationType
from sawa.schemas.resources import ResourceName
from sawa.services.accounts.profiles import require_display_name
from sawa.services.circles.access import find_member_ids
from sawa.services.events import publish_change
from sawa.services.notifications.delivery import notify_users, withdraw_matching_notifications


def announce_errand_change(
    session: Session,
    errand: Errand,
    actor: User,
    notification_type: ErrandNotificationType,
    now: datetime,
) -> None:
    """Only the request notifies the whole circle; later changes notify requester and taker."""
    member_ids = find_member_ids(session, errand.circle_id)
    recipient_ids = member_ids - {actor.id}
    if notification_type != "errand_requested":
        recipient_ids &= {errand.requester_id, errand.taker_id}
    content = ErrandNotification(
        type=notification_type,
        errand_id=errand.id,
        text=errand.text,
        name=require_display_name(actor),
    )
    # The type is checked too, since a client chooses the id and can reuse another resource's.
    withdraw_matching_notifications(
        session,
        col(Notification.subject_id) == errand.id,
        col(Notification.type).in_(get_args(ErrandNotificationType)),
    )
    notify_users(session, recipient_ids, content, actor_id=actor.id, subject_id=errand.id, now=now)
    publish_change(session, member_ids, ResourceName.ERRANDS)

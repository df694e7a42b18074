"""Tells parents, once per trip, that their child's phone has stopped sending fixes."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, exists, func, select

from sawa.models.notifications import Notification
from sawa.models.shares import LocationShare, Position
from sawa.models.users import User, UserRole
from sawa.schemas.shares import ChildSignalLostNotification
from sawa.services.accounts.profiles import require_display_name
from sawa.services.notifications.delivery import notify_users, withdraw_matching_notifications
from sawa.services.relationships import find_parent_ids
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.shares.visibility import POSITION_VIEWER_IDS, is_share_open

SIGNAL_TIMEOUT = timedelta(minutes=10)
ALERT_LIFETIME = timedelta(hours=3)


def report_lost_child_signals(session: Session, now: datetime) -> None:
    statement = (
        select(LocationShare, User, POSITION_VIEWER_IDS)
        .join(User, col(User.id) == LocationShare.user_id)
        .outerjoin(Position, col(Position.user_id) == LocationShare.user_id)
        .where(
            is_share_open(now),
            col(LocationShare.outing_id).is_not(None),
            col(LocationShare.signal_lost_at).is_(None),
            User.role == UserRole.CHILD,
            # GREATEST ignores NULL, so a trip without any fix counts from its start.
            func.greatest(LocationShare.starts_at, Position.at) <= now - SIGNAL_TIMEOUT,
        )
    )
    if session.exec(statement).first() is None:
        return
    acquire_sharing_lock(session)
    for share, child, viewer_ids in session.exec(statement).all():
        share.signal_lost_at = now
        notify_users(
            session,
            find_parent_ids(session, child.id).intersection(viewer_ids),
            ChildSignalLostNotification(name=require_display_name(child)),
            actor_id=child.id,
            subject_id=share.id,
            now=now,
            lifetime=ALERT_LIFETIME,
        )


def withdraw_obsolete_signal_alerts(session: Session, now: datetime) -> None:
    """Withdraw the alert, and with it an unsent email, once the child sends a fix or arrives."""
    has_later_fix = exists().where(
        col(Position.user_id) == LocationShare.user_id,
        col(Position.at) >= col(LocationShare.signal_lost_at),
    )
    is_obsolete = exists().where(
        col(LocationShare.id) == Notification.subject_id,
        col(LocationShare.has_arrived) | (is_share_open(now) & has_later_fix),
    )
    withdraw_matching_notifications(
        session, col(Notification.type) == "child_signal_lost", is_obsolete
    )

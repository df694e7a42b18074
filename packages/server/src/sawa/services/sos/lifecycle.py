"""Starts, ends and purges an SOS."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlmodel import Session, col, delete, select

from sawa.errors.base import ForbiddenError, IdInUseError
from sawa.models.outings import ShareMode
from sawa.models.shares import LocationShare
from sawa.models.sos import SosEvent, SosRecipient, SosState
from sawa.models.users import User
from sawa.schemas.sos import SosEndedNotification, SosLocation, SosRequest
from sawa.services.accounts.authentication import Caller
from sawa.services.accounts.profiles import require_display_name
from sawa.services.notifications.delivery import notify_users, withdraw_notifications
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.shares.lifecycle import open_share, stop_shares
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.sos import access, alerts

SOS_SHARE_DURATION = timedelta(hours=1)
SOS_LIMIT = RateLimit("sos_events", 10, timedelta(minutes=10))


def is_replay(session: Session, sender_id: UUID, sos_id: UUID) -> bool:
    sos = session.get(SosEvent, sos_id)
    if sos is not None and sos.user_id != sender_id:
        raise IdInUseError(sos_id)
    return sos is not None


def close_sos(session: Session, sos: SosEvent, state: SosState, now: datetime) -> None:
    sos.state = state
    sos.ended_at = now
    sos.next_reminder_at = None
    sos.lat = sos.lng = sos.accuracy_m = sos.located_at = None
    stop_shares(session, now, col(LocationShare.id) == sos.share_id)
    alerts.withdraw_alerts(session, sos.id)


def discard_active_sos(session: Session, sender_id: UUID, now: datetime) -> SosLocation | None:
    """Close, without announcing an end, the SOS that a new one replaces. Return its location."""
    sos = session.exec(select(SosEvent).filter_by(user_id=sender_id, state=SosState.ACTIVE)).first()
    if sos is None:
        return None
    location = SosLocation.model_validate(sos) if sos.located_at else None
    close_sos(session, sos, SosState.CANCELLED, now)
    session.exec(delete(SosRecipient).filter_by(sos_id=sos.id))
    return location


def open_sos_share(session: Session, caller: Caller, now: datetime) -> LocationShare:
    share = LocationShare(
        id=uuid4(),
        user_id=caller.user.id,
        session_id=caller.session_id,
        outing_id=None,
        share_mode=ShareMode.H1,
        audience=list(access.require_circle_peer_ids(session, caller.user.id)),
        starts_at=now,
        ends_at=now + SOS_SHARE_DURATION,
    )
    open_share(session, share)
    return share


def start_sos(session: Session, caller: Caller, request: SosRequest, now: datetime) -> None:
    """Alert every member of every circle of the caller, and share the location with them."""
    sender_id = caller.user.id
    # The first check keeps retries from counting against the limit; the second is under the lock.
    if is_replay(session, sender_id, request.id):
        return
    enforce_rate_limit(session, SOS_LIMIT, sender_id, now)
    acquire_sharing_lock(session)
    if is_replay(session, sender_id, request.id):
        return

    share = open_sos_share(session, caller, now)
    previous_location = discard_active_sos(session, sender_id, now)
    sos = SosEvent(
        id=request.id,
        user_id=sender_id,
        share_id=share.id,
        created_at=now,
        next_reminder_at=now + alerts.REMINDER_INTERVAL,
    )
    if location := request.location or previous_location:
        # A phone's wrong clock is no reason to refuse an SOS.
        sos.sqlmodel_update(vars(location) | {"located_at": min(location.located_at, now)})
    session.add(sos)
    session.flush()
    session.add_all(SosRecipient(sos_id=sos.id, user_id=user_id) for user_id in share.audience)

    # An undelivered "is safe" from an earlier SOS must not arrive after this alert.
    withdraw_notifications(session, "sos_ended", sender_id)
    alerts.send_alert(session, sos, "sos", share.audience, now)
    alerts.publish_sos_change(session, sos)


def end_sos(session: Session, user_id: UUID, sos_id: UUID, state: SosState, now: datetime) -> None:
    """Do nothing for an SOS that has already ended, so that a retry succeeds."""
    sos = access.lock_visible_sos(session, user_id, sos_id, now)
    if not session.scalar(select(access.can_end_sos(user_id)).where(SosEvent.id == sos_id)):
        raise ForbiddenError(f"Only its sender, or a child sender's parent, can end SOS {sos_id}")
    if sos.state != SosState.ACTIVE:
        return
    sos.is_ended_by_parent = user_id != sos.user_id
    close_sos(session, sos, state, now)
    content = SosEndedNotification(
        sos_id=sos.id,
        name=require_display_name(session.get_one(User, sos.user_id)),
        state=state,
        is_ended_by_parent=sos.is_ended_by_parent,
    )
    viewer_ids = access.find_recipient_ids(session, sos.id) | {sos.user_id}
    notify_users(
        session,
        viewer_ids - {user_id},
        content,
        actor_id=sos.user_id,
        subject_id=sos.user_id,
        now=now,
        lifetime=access.SOS_RETENTION,
    )
    alerts.publish_sos_change(session, sos)


def delete_expired_sos_events(session: Session, now: datetime) -> None:
    for sos in session.exec(select(SosEvent).where(access.is_sos_expired(now))).all():
        # A phone that stays connected would otherwise keep showing the last fix.
        alerts.publish_sos_change(session, sos)
        session.delete(sos)

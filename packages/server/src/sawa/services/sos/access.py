"""Decides who receives an SOS, who sees it and who can end it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, select, union_all

from sawa.errors.base import NotFoundError
from sawa.errors.sos import NoSosRecipientsError
from sawa.models.circles import CircleMember, CircleRole
from sawa.models.shares import LocationShare
from sawa.models.sos import SosEvent, SosRecipient
from sawa.services.relationships import (
    OwnMembership,
    are_circle_peers,
    find_circle_peer_ids,
    select_circle_peer_ids,
)
from sawa.services.shares.lock import acquire_sharing_lock

# Counted from the end of the SOS's share.
SOS_RETENTION = timedelta(hours=24)

SHARE_END_TIME = (
    select(func.coalesce(LocationShare.stopped_at, LocationShare.ends_at))
    .where(LocationShare.id == SosEvent.share_id)
    .scalar_subquery()
)
# A former member's row stays, but grants nothing.
IS_CURRENT_RECIPIENT = (col(SosRecipient.sos_id) == SosEvent.id) & are_circle_peers(
    col(SosEvent.user_id), col(SosRecipient.user_id)
)


def is_sos_expired(now: datetime) -> ColumnElement[bool]:
    return now - SOS_RETENTION >= SHARE_END_TIME


def is_sos_visible(viewer_id: UUID, now: datetime) -> ColumnElement[bool]:
    sent_ids = select(SosEvent.id).where(SosEvent.user_id == viewer_id)
    received_ids = select(SosEvent.id).where(
        IS_CURRENT_RECIPIENT, SosRecipient.user_id == viewer_id
    )
    visible_ids = union_all(sent_ids.correlate(None), received_ids.correlate(None))
    return col(SosEvent.id).in_(visible_ids) & ~is_sos_expired(now)


def can_end_sos(user_id: UUID) -> ColumnElement[bool]:
    """True for the sender, and for each parent of a sender who is a child."""
    parent_ids = select_circle_peer_ids(col(SosEvent.user_id)).where(
        OwnMembership.role == CircleRole.CHILD, CircleMember.role == CircleRole.PARENT
    )
    is_parent = parent_ids.where(CircleMember.user_id == user_id).exists()
    return (col(SosEvent.user_id) == user_id) | is_parent


def lock_visible_sos(session: Session, viewer_id: UUID, sos_id: UUID, now: datetime) -> SosEvent:
    acquire_sharing_lock(session)
    sos = session.exec(
        select(SosEvent).where(SosEvent.id == sos_id, is_sos_visible(viewer_id, now))
    ).first()
    if sos is None:
        raise NotFoundError(f"The caller neither sent nor received SOS {sos_id}")
    return sos


def require_circle_peer_ids(session: Session, sender_id: UUID) -> set[UUID]:
    peer_ids = find_circle_peer_ids(session, sender_id)
    if not peer_ids:
        raise NoSosRecipientsError(f"User {sender_id} shares no circle with another user")
    return peer_ids


def find_recipient_ids(
    session: Session, sos_id: UUID, *conditions: ColumnElement[bool]
) -> set[UUID]:
    statement = select(SosRecipient.user_id).where(IS_CURRENT_RECIPIENT, SosEvent.id == sos_id)
    return set(session.exec(statement.where(*conditions)))

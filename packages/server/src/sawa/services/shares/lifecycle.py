"""Opens and stops shares. Callers hold the sharing lock."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete, exists, func, select, tuple_, update

from sawa.errors.sos import SosOnOtherDeviceError
from sawa.models.outings import Outing, OutingState, Participant
from sawa.models.shares import LocationShare, Position
from sawa.schemas.resources import ResourceName
from sawa.services.events import publish_change
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.shares.visibility import find_estimate_viewer_ids, is_share_open

# A stopped share stays this long, so that a delayed retry of its start cannot reopen it.
STOPPED_SHARE_RETENTION = timedelta(hours=25)
SHARE_RESOURCES = (ResourceName.OUTINGS, ResourceName.POSITIONS, ResourceName.SHARES)


def publish_share_change(session: Session, shares: Collection[LocationShare]) -> None:
    """Make the owners, the current viewers and everyone listed in the outings refetch."""
    share_ids = [share.id for share in shares]
    outing_ids = [share.outing_id for share in shares]
    recipient_ids = find_estimate_viewer_ids(session, col(LocationShare.id).in_(share_ids))
    recipient_ids.update(share.user_id for share in shares)
    recipient_ids.update(
        session.exec(select(Participant.user_id).where(col(Participant.outing_id).in_(outing_ids)))
    )
    sos_resources = [ResourceName.SOS] if None in outing_ids else []
    publish_change(session, recipient_ids, *SHARE_RESOURCES, *sos_resources)


def open_share(session: Session, share: LocationShare) -> None:
    """A user has one position, so this stops their other devices' shares. No trip stops an SOS."""
    is_own = col(LocationShare.user_id) == share.user_id
    is_open = is_share_open(share.starts_at)
    is_on_other_device = col(LocationShare.session_id) != share.session_id
    other_sos_query = select(LocationShare.id).where(
        is_own, is_open, is_on_other_device, col(LocationShare.outing_id).is_(None)
    )
    if share.outing_id is not None and session.exec(other_sos_query).first():
        raise SosOnOtherDeviceError("Another device of the caller has an open SOS share")
    # An expired share that no job has stopped yet would hand its position to the new audience.
    stop_shares(session, share.starts_at, is_own, is_on_other_device | ~is_open)
    session.add(share)
    publish_share_change(session, [share])


def stop_shares(session: Session, now: datetime, *conditions: ColumnElement[bool]) -> None:
    """Stop the shares that match `conditions`, and erase their estimates and positions."""
    shares = session.exec(
        select(LocationShare).where(col(LocationShare.stopped_at).is_(None), *conditions)
    ).all()
    if not shares:
        return
    publish_share_change(session, shares)
    for share in shares:
        share.stopped_at = min(now, share.ends_at)
        share.transit_line = share.transit_stops_remaining = None
    trip_keys = [(share.outing_id, share.user_id) for share in shares if share.outing_id]
    session.exec(
        update(Participant)
        .where(tuple_(col(Participant.outing_id), col(Participant.user_id)).in_(trip_keys))
        .values(eta_seconds=None, eta_updated_at=None)
    )
    delete_unshared_positions(session, {share.user_id for share in shares}, now)
    close_home_trips(session, [outing_id for outing_id, _user_id in trip_keys], now)


def close_home_trips(session: Session, outing_ids: Collection[UUID], now: datetime) -> None:
    session.exec(
        update(Outing)
        .where(
            col(Outing.id).in_(outing_ids), col(Outing.is_home_trip), col(Outing.closes_at) > now
        )
        .values(state=OutingState.ENDED, ended_at=now, closes_at=now)
    )


def delete_unshared_positions(session: Session, user_ids: Collection[UUID], now: datetime) -> None:
    is_shared = exists().where(col(LocationShare.user_id) == Position.user_id, is_share_open(now))
    session.exec(delete(Position).where(col(Position.user_id).in_(user_ids), ~is_shared))


def remove_from_audiences(
    session: Session, viewer_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    session.exec(
        update(LocationShare)
        .where(col(LocationShare.audience).contains([viewer_id]), *conditions)
        .values(audience=func.array_remove(LocationShare.audience, viewer_id))
    )


def stop_expired_shares(session: Session, now: datetime) -> None:
    is_expired = col(LocationShare.stopped_at).is_(None) & (col(LocationShare.ends_at) <= now)
    if session.scalar(select(exists().where(is_expired))):
        acquire_sharing_lock(session)
        stop_shares(session, now, is_expired)


def delete_stopped_shares(session: Session, now: datetime) -> None:
    is_past_retention = col(LocationShare.stopped_at) <= now - STOPPED_SHARE_RETENTION
    session.exec(delete(LocationShare).where(is_past_retention))

"""What the owner can do to an open share: change its audience, extend, pause or stop it."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col

from sawa.errors.base import ForbiddenError, InvalidInputError
from sawa.models.contacts import ContactState
from sawa.models.outings import Outing
from sawa.models.shares import LocationShare
from sawa.schemas.shares import MAX_SHARE_MINUTES, OwnShareResponse, ShareUpdateRequest
from sawa.services.accounts.authentication import Caller
from sawa.services.outings.access import find_participant_ids
from sawa.services.relationships import find_circle_peer_ids, find_contact_ids
from sawa.services.saved_destinations.viewers import replace_saved_viewers
from sawa.services.shares.access import get_open_share
from sawa.services.shares.lifecycle import publish_share_change, stop_shares
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.shares.responses import build_own_share


def restrict_audience(
    session: Session, user_id: UUID, outing_id: UUID, requested_ids: Collection[UUID]
) -> list[UUID]:
    """Keep invitees and circle members. Someone who left meanwhile does not fail the request."""
    eligible_ids = find_participant_ids(session, outing_id) | find_circle_peer_ids(session, user_id)
    # Someone who has blocked the owner stays listed, since the block is silent, and sees nothing.
    eligible_ids -= find_contact_ids(session, user_id, ContactState.BLOCKED) | {user_id}
    return [viewer_id for viewer_id in dict.fromkeys(requested_ids) if viewer_id in eligible_ids]


def lock_open_share(
    session: Session, user_id: UUID, share_id: UUID, now: datetime
) -> LocationShare:
    acquire_sharing_lock(session)
    return get_open_share(session, share_id, now, col(LocationShare.user_id) == user_id)


def change_audience(session: Session, share: LocationShare, audience: list[UUID]) -> None:
    if share.outing_id is None:
        raise ForbiddenError("The audience of an SOS share is always the whole circle")
    # Reaches the viewers who are about to be removed.
    publish_share_change(session, [share])
    share.audience = restrict_audience(session, share.user_id, share.outing_id, audience)
    if session.get_one(Outing, share.outing_id).is_home_trip:
        replace_saved_viewers(session, share.user_id, share.audience)


def change_end_time(
    session: Session, share: LocationShare, ends_at: datetime, now: datetime
) -> None:
    if ends_at <= now:
        raise InvalidInputError("endsAt must be in the future", {"field": "endsAt"})
    share.ends_at = min(ends_at, now + timedelta(minutes=MAX_SHARE_MINUTES))
    if share.outing_id is not None:
        share.ends_at = min(share.ends_at, session.get_one(Outing, share.outing_id).closes_at)


def update_share(
    session: Session, caller: Caller, share_id: UUID, request: ShareUpdateRequest, now: datetime
) -> OwnShareResponse:
    share = lock_open_share(session, caller.user.id, share_id, now)
    if request.audience is not None:
        change_audience(session, share, request.audience)
    if request.ends_at is not None:
        change_end_time(session, share, request.ends_at, now)
    publish_share_change(session, [share])
    return build_own_share(session, caller, share_id)


def pause_share(session: Session, user_id: UUID, share_id: UUID, now: datetime) -> None:
    share = lock_open_share(session, user_id, share_id, now)
    share.paused_at = now
    publish_share_change(session, [share])


def stop_own_share(session: Session, user_id: UUID, share_id: UUID, now: datetime) -> None:
    """Do nothing for a share that is unknown or already stopped, so that a retry succeeds."""
    acquire_sharing_lock(session)
    stop_shares(
        session, now, col(LocationShare.id) == share_id, col(LocationShare.user_id) == user_id
    )

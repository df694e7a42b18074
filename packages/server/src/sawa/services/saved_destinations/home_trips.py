"""Starts and deletes home trips: outings whose viewers are an audience, not participants."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, select

from sawa.errors.base import IdInUseError, NotFoundError
from sawa.errors.outings import AudienceEmptyError
from sawa.models.outings import Outing, OutingKind, ShareMode
from sawa.models.saved_destinations import SavedDestination
from sawa.models.shares import LocationShare
from sawa.schemas.saved_destinations import HomeTripRequest
from sawa.schemas.shares import TripStartRequest
from sawa.services.accounts.authentication import Caller
from sawa.services.outings.organising import insert_outing
from sawa.services.outings.state import OUTING_WINDOW
from sawa.services.outings.trips import TRIP_START_LIMIT, open_trip_share
from sawa.services.rate_limits import enforce_rate_limit
from sawa.services.saved_destinations.viewers import list_saved_viewer_ids
from sawa.services.shares.lifecycle import STOPPED_SHARE_RETENTION, stop_shares
from sawa.services.shares.lock import acquire_sharing_lock


def stop_home_trips(session: Session, user_id: UUID, now: datetime) -> None:
    outing_ids = select(Outing.id).filter_by(organiser_id=user_id, is_home_trip=True)
    stop_shares(session, now, col(LocationShare.outing_id).in_(outing_ids))


def start_home_trip(
    session: Session, caller: Caller, request: HomeTripRequest, now: datetime
) -> None:
    """Create the outing and open its share. It replaces the caller's running home trip."""
    user_id = caller.user.id
    enforce_rate_limit(session, TRIP_START_LIMIT, user_id, now)
    acquire_sharing_lock(session)
    existing_share = session.get(LocationShare, request.id)
    if existing_share and existing_share.user_id == user_id:
        return
    if existing_share or session.get(Outing, request.id):
        raise IdInUseError(request.id)

    destination = session.get(SavedDestination, user_id)
    if destination is None:
        raise NotFoundError("The caller has no saved destination")
    audience = list_saved_viewer_ids(session, user_id)
    if not audience:
        raise AudienceEmptyError("The saved destination's audience holds no circle member")

    stop_home_trips(session, user_id, now)
    outing = Outing(
        **request.model_dump(by_alias=False),
        organiser_id=user_id,
        kind=OutingKind.MEETUP,
        is_home_trip=True,
        dest_lat=destination.lat,
        dest_lng=destination.lng,
        start_at=now,
        share_mode=ShareMode.TRIP,
        closes_at=now + OUTING_WINDOW,
    )
    participant = insert_outing(session, outing, now)
    trip = TripStartRequest(
        id=request.id,
        outing_id=outing.id,
        travel_mode=destination.travel_mode,
        share_mode=outing.share_mode,
        audience=audience,
    )
    open_trip_share(session, caller, outing, participant, trip, now)


def delete_home_trips(session: Session, user_id: UUID, now: datetime) -> None:
    stop_home_trips(session, user_id, now)
    session.exec(delete(Outing).filter_by(organiser_id=user_id, is_home_trip=True))


def delete_finished_home_trips(session: Session, now: datetime) -> None:
    """They would otherwise form a log of when each user went home."""
    is_past_retention = col(Outing.closes_at) <= now - STOPPED_SHARE_RETENTION
    session.exec(delete(Outing).where(col(Outing.is_home_trip), is_past_retention))

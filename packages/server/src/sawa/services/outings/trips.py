"""Starts a participant's trip and records the arrival."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select, update

from sawa.errors.base import IdInUseError
from sawa.errors.outings import OutingNotAcceptedError, TripTooEarlyError
from sawa.models.outings import (
    ATTENDING_STATUSES,
    Outing,
    Participant,
    ParticipantStatus,
    ShareMode,
)
from sawa.models.shares import LocationShare
from sawa.models.users import User
from sawa.schemas.notifications import NotificationContent
from sawa.schemas.saved_destinations import HomeTripNotification
from sawa.schemas.shares import ArrivalNotification, TripStartedNotification, TripStartRequest
from sawa.services.accounts.authentication import Caller
from sawa.services.accounts.profiles import require_display_name
from sawa.services.notifications.delivery import notify_users
from sawa.services.outings.access import (
    lock_participation,
    require_not_closed,
    require_not_home_trip,
)
from sawa.services.outings.participation import is_share_of
from sawa.services.outings.state import OUTING_WINDOW, refresh_outing_state
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.shares.lifecycle import open_share, stop_shares
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.shares.owner_actions import restrict_audience
from sawa.services.shares.responses import IS_PARTICIPANT_OF_SHARE
from sawa.services.shares.visibility import (
    find_estimate_viewer_ids,
    is_share_open,
    select_unblocked_attendee_ids,
)

SHARE_MINUTES = {ShareMode.M15: 15, ShareMode.H1: 60}
TRIP_NOTIFICATION_LIFETIME = timedelta(hours=1)
TRIP_START_LIMIT = RateLimit("trip_starts", 60, timedelta(hours=1))


def require_travel_allowed(outing: Outing, participant: Participant, now: datetime) -> None:
    require_not_closed(outing, now)
    if participant.status not in ATTENDING_STATUSES:
        raise OutingNotAcceptedError(f"The caller's status is {participant.status}")
    if now < outing.start_at - OUTING_WINDOW:
        raise TripTooEarlyError(f"Trips start at most {OUTING_WINDOW} before startAt")


def compute_share_end(request: TripStartRequest, outing: Outing, now: datetime) -> datetime:
    minutes = SHARE_MINUTES.get(request.share_mode, request.custom_minutes)
    if minutes is None:
        return outing.closes_at
    return min(now + timedelta(minutes=minutes), outing.closes_at)


def build_trip_notification(
    outing: Outing, status: ParticipantStatus, name: str
) -> NotificationContent:
    has_arrived = status == ParticipantStatus.ARRIVED
    if outing.is_home_trip:
        return HomeTripNotification(name=name, has_arrived=has_arrived)
    if has_arrived:
        return ArrivalNotification(name=name, dest_name=outing.dest_name)
    return TripStartedNotification(name=name, dest_name=outing.dest_name)


def notify_trip_viewers(
    session: Session, outing: Outing, participant: Participant, now: datetime
) -> None:
    """Announce the departure or the arrival that `participant.status` records."""
    user = session.get_one(User, participant.user_id)
    viewer_ids = find_estimate_viewer_ids(session, is_share_of(participant), is_share_open(now))
    viewer_ids.update(session.exec(select_unblocked_attendee_ids(outing.id, user.id)))
    notify_users(
        session,
        viewer_ids - {user.id},
        build_trip_notification(outing, participant.status, require_display_name(user)),
        actor_id=user.id,
        subject_id=outing.id,
        now=now,
        lifetime=TRIP_NOTIFICATION_LIFETIME,
    )


def finish_previous_trip(session: Session, participant: Participant, now: datetime) -> None:
    stop_shares(session, now, is_share_of(participant))
    session.exec(
        update(LocationShare)
        .where(is_share_of(participant), col(LocationShare.is_interrupted))
        .values(is_interrupted=False)
    )


def start_trip(session: Session, caller: Caller, request: TripStartRequest, now: datetime) -> None:
    """Open a share for the caller's device. It replaces the caller's earlier one in the outing."""
    user_id = caller.user.id
    enforce_rate_limit(session, TRIP_START_LIMIT, user_id, now)
    outing, participant = lock_participation(session, request.outing_id, user_id)
    if existing_share := session.get(LocationShare, request.id):
        if existing_share.user_id != user_id:
            raise IdInUseError(request.id)
        return
    require_travel_allowed(outing, participant, now)
    require_not_home_trip(outing)
    finish_previous_trip(session, participant, now)
    open_trip_share(session, caller, outing, participant, request, now)


def open_trip_share(
    session: Session,
    caller: Caller,
    outing: Outing,
    participant: Participant,
    request: TripStartRequest,
    now: datetime,
) -> None:
    user_id = caller.user.id
    is_departure = participant.status != ParticipantStatus.ON_THE_WAY
    participant.status = ParticipantStatus.ON_THE_WAY
    participant.travel_mode = request.travel_mode
    share = LocationShare(
        id=request.id,
        user_id=user_id,
        session_id=caller.session_id,
        outing_id=outing.id,
        share_mode=request.share_mode,
        audience=restrict_audience(session, user_id, outing.id, request.audience),
        starts_at=now,
        ends_at=compute_share_end(request, outing, now),
    )
    open_share(session, share)
    if is_departure:
        participant.departed_at = now
        notify_trip_viewers(session, outing, participant, now)
    refresh_outing_state(session, outing, now)


def record_arrival(
    session: Session, outing: Outing, participant: Participant, now: datetime
) -> None:
    participant.status = ParticipantStatus.ARRIVED
    notify_trip_viewers(session, outing, participant, now)
    session.exec(
        update(LocationShare)
        .where(is_share_of(participant), is_share_open(now))
        .values(has_arrived=True)
    )
    finish_previous_trip(session, participant, now)
    refresh_outing_state(session, outing, now)


def declare_arrival(session: Session, user_id: UUID, outing_id: UUID, now: datetime) -> None:
    outing, participant = lock_participation(session, outing_id, user_id)
    if participant.status != ParticipantStatus.ARRIVED:
        require_travel_allowed(outing, participant, now)
        record_arrival(session, outing, participant, now)


def record_detected_arrivals(session: Session, share_ids: Collection[UUID], now: datetime) -> None:
    """Record the arrivals that a position batch found, for the shares that are still open."""
    acquire_sharing_lock(session)
    rows = session.exec(
        select(Outing, Participant)
        .join(Participant)
        .join(LocationShare, IS_PARTICIPANT_OF_SHARE)
        .where(col(LocationShare.id).in_(share_ids), is_share_open(now))
    )
    for outing, participant in rows.all():
        record_arrival(session, outing, participant, now)

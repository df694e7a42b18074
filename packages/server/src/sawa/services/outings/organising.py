"""What an organiser does: create, edit and end an outing."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from sawa.errors.base import IdInUseError
from sawa.errors.outings import InvalidStartTimeError
from sawa.models.outings import ATTENDING_STATUSES, Outing, Participant, ParticipantStatus
from sawa.models.shares import LocationShare
from sawa.models.users import User
from sawa.schemas.outings import OutingCreateRequest, OutingDetails
from sawa.services.outings.access import (
    list_participants,
    lock_organised_outing,
    require_not_closed,
    require_not_home_trip,
)
from sawa.services.outings.invitations import INVITATION_LIMIT, add_invitees
from sawa.services.outings.notifications import notify_from_organiser
from sawa.services.outings.state import OUTING_WINDOW, close_outing, refresh_outing_state
from sawa.services.rate_limits import enforce_rate_limit
from sawa.services.shares.lifecycle import publish_share_change, stop_shares
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.shares.visibility import is_share_open

# A form may stay open for a while after its time was chosen.
MAX_START_AGE = timedelta(hours=1)
MAX_START_LEAD_TIME = timedelta(days=366)


def check_start_time(start_at: datetime, now: datetime) -> None:
    if not now - MAX_START_AGE <= start_at <= now + MAX_START_LEAD_TIME:
        raise InvalidStartTimeError(
            f"startAt must be at most {MAX_START_AGE} ago and at most {MAX_START_LEAD_TIME} ahead"
        )


def insert_outing(session: Session, outing: Outing, now: datetime) -> Participant:
    """Store `outing`, and return its organiser as the first participant."""
    session.add(outing)
    session.flush()
    organiser = Participant(
        outing_id=outing.id,
        user_id=outing.organiser_id,
        status=ParticipantStatus.ACCEPTED,
        joined_at=now,
    )
    session.add(organiser)
    return organiser


def create_outing(
    session: Session, user: User, request: OutingCreateRequest, now: datetime
) -> None:
    enforce_rate_limit(session, INVITATION_LIMIT, user.id, now)
    acquire_sharing_lock(session)
    if existing_outing := session.get(Outing, request.id):
        if existing_outing.organiser_id != user.id:
            raise IdInUseError(request.id)
        return
    check_start_time(request.start_at, now)
    outing = Outing(
        **request.model_dump(by_alias=False, exclude={"invitee_ids"}),
        organiser_id=user.id,
        closes_at=request.start_at + OUTING_WINDOW,
    )
    insert_outing(session, outing, now)
    add_invitees(session, outing, user, request.invitee_ids, now)


def find_interested_ids(session: Session, outing: Outing) -> set[UUID]:
    return {
        participant.user_id
        for participant in list_participants(session, outing.id)
        if participant.status != ParticipantStatus.DECLINED
    }


def list_open_shares(session: Session, outing: Outing, now: datetime) -> list[LocationShare]:
    statement = select(LocationShare).where(LocationShare.outing_id == outing.id)
    return list(session.exec(statement.where(is_share_open(now))))


def interrupt_trips(session: Session, outing: Outing, now: datetime) -> set[UUID]:
    """Stop the shares, whose owners consented to another destination, and return the owners."""
    shares = list_open_shares(session, outing, now)
    stop_shares(session, now, col(LocationShare.outing_id) == outing.id)
    for share in shares:
        share.is_interrupted = True
    for participant in list_participants(session, outing.id):
        if participant.status in ATTENDING_STATUSES:
            participant.status = ParticipantStatus.ACCEPTED
    return {share.user_id for share in shares}


def update_outing(
    session: Session, user: User, outing_id: UUID, details: OutingDetails, now: datetime
) -> None:
    outing = lock_organised_outing(session, outing_id, user.id)
    require_not_closed(outing, now)
    require_not_home_trip(outing)
    is_rescheduled = details.start_at != outing.start_at
    is_relocated = (details.dest_lat, details.dest_lng) != (outing.dest_lat, outing.dest_lng)
    if is_rescheduled:
        check_start_time(details.start_at, now)
    outing.sqlmodel_update(details.model_dump(by_alias=False))
    outing.closes_at = details.start_at + OUTING_WINDOW
    interrupted_ids = interrupt_trips(session, outing, now) if is_relocated else set()
    # An earlier start shortens the shares. A later one does not extend them: only owners can.
    open_shares = list_open_shares(session, outing, now)
    for share in open_shares:
        share.ends_at = min(share.ends_at, outing.closes_at)
    publish_share_change(session, open_shares)
    if is_rescheduled or is_relocated:
        other_ids = find_interested_ids(session, outing) - interrupted_ids
        notify_from_organiser(session, outing, other_ids, "outing_changed", now)
        notify_from_organiser(session, outing, interrupted_ids, "trip_interrupted", now)
    refresh_outing_state(session, outing, now)


def end_outing(session: Session, user: User, outing_id: UUID, now: datetime) -> None:
    outing = lock_organised_outing(session, outing_id, user.id)
    if outing.closes_at > now:
        interested_ids = find_interested_ids(session, outing)
        notify_from_organiser(session, outing, interested_ids, "outing_ended", now)
        close_outing(session, outing, now)

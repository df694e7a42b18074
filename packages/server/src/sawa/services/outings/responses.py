"""Builds outings as one viewer may see them, with a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session, any_, col, func, literal, select

from sawa.models.approvals import Approval
from sawa.models.outings import (
    Outing,
    OutingKind,
    OutingState,
    Participant,
    ParticipantStatus,
    TravelMode,
)
from sawa.models.shares import LocationShare, Position
from sawa.schemas.outings import OutingResponse, ParticipantResponse
from sawa.schemas.shares import ShareSettings, SharingStatus
from sawa.schemas.users import UserSummary
from sawa.services.outings.access import get_participation
from sawa.services.outings.state import OUTING_WINDOW
from sawa.services.shares.visibility import (
    ESTIMATE_VIEWER_IDS,
    IS_POSITION_OF_SHARE,
    get_open_share_status,
    is_share_open,
)
from sawa.services.user_summaries import build_user_summaries

CLOSED_OUTING_LISTING_TIME = timedelta(hours=12)
MAX_LISTED_OUTING_COUNT = 200


class OpenTrip(NamedTuple):
    share: LocationShare
    position: Position | None
    is_estimate_visible: bool


def load_open_trips(
    session: Session, viewer_id: UUID, outing_ids: list[UUID], now: datetime
) -> dict[tuple[UUID | None, UUID], OpenTrip]:
    rows = session.exec(
        select(LocationShare, Position, literal(viewer_id) == any_(ESTIMATE_VIEWER_IDS))
        .outerjoin(Position, IS_POSITION_OF_SHARE)
        .where(col(LocationShare.outing_id).in_(outing_ids), is_share_open(now))
    )
    trips = map(OpenTrip._make, rows)
    return {(trip.share.outing_id, trip.share.user_id): trip for trip in trips}


def load_interrupted_shares(session: Session, viewer_id: UUID) -> dict[UUID | None, ShareSettings]:
    statement = select(LocationShare).where(
        LocationShare.user_id == viewer_id, col(LocationShare.is_interrupted)
    )
    return {
        share.outing_id: ShareSettings.model_validate(share) for share in session.exec(statement)
    }


def count_withheld_invitations(session: Session, outing_ids: list[UUID]) -> dict[UUID | None, int]:
    statement = (
        select(Approval.outing_id, func.count(col(Approval.other_user_id).distinct()))
        .where(col(Approval.outing_id).in_(outing_ids))
        .group_by(col(Approval.outing_id))
    )
    return dict(session.exec(statement).all())


def load_participants(session: Session, outing_ids: list[UUID]) -> dict[UUID, list[Participant]]:
    participants_by_outing_id = defaultdict(list)
    for participant in session.exec(
        select(Participant)
        .where(col(Participant.outing_id).in_(outing_ids))
        .order_by(
            col(Participant.departed_at), col(Participant.joined_at), col(Participant.user_id)
        )
    ):
        participants_by_outing_id[participant.outing_id].append(participant)
    return participants_by_outing_id


def find_lead_id(outing: Outing, participants_by_departure: list[Participant]) -> UUID | None:
    """Return a convoy's organiser when driving, and otherwise its first driver to start."""
    driver_ids = [
        participant.user_id
        for participant in participants_by_departure
        if participant.status == ParticipantStatus.ON_THE_WAY
        and participant.travel_mode == TravelMode.DRIVE
    ]
    if outing.kind != OutingKind.CONVOY or not driver_ids:
        return None
    return outing.organiser_id if outing.organiser_id in driver_ids else driver_ids[0]


def build_participant(
    participant: Participant, user: UserSummary, trip: OpenTrip | None
) -> ParticipantResponse:
    has_share_ended = trip is None and participant.status == ParticipantStatus.ON_THE_WAY
    response = ParticipantResponse(
        user=user,
        status=participant.status,
        travel_mode=participant.travel_mode,
        sharing_status=SharingStatus.ENDED if has_share_ended else SharingStatus.NONE,
    )
    if trip and trip.is_estimate_visible:
        response.sharing_status = get_open_share_status(trip.share, trip.position)
        response.share_starts_at = trip.share.starts_at
        response.share_ends_at = trip.share.ends_at
        response.eta_seconds = participant.eta_seconds
        response.eta_updated_at = participant.eta_updated_at
    return response


def build_outings(
    session: Session, viewer_id: UUID, outings: Sequence[Outing], now: datetime
) -> list[OutingResponse]:
    outing_ids = [outing.id for outing in outings]
    participants = load_participants(session, outing_ids)
    trips = load_open_trips(session, viewer_id, outing_ids, now)
    interrupted_shares = load_interrupted_shares(session, viewer_id)
    withheld_counts = count_withheld_invitations(
        session, [outing.id for outing in outings if outing.organiser_id == viewer_id]
    )
    user_ids = {participant.user_id for rows in participants.values() for participant in rows}
    user_ids.update(outing.organiser_id for outing in outings)
    users = build_user_summaries(session, viewer_id, user_ids)

    def build_outing(outing: Outing) -> OutingResponse:
        response = OutingResponse(
            **outing.model_dump(),
            organiser=users[outing.organiser_id],
            opens_at=outing.start_at - OUTING_WINDOW,
            lead_id=find_lead_id(outing, participants[outing.id]),
            participants=[
                build_participant(row, users[row.user_id], trips.get((outing.id, row.user_id)))
                for row in participants[outing.id]
            ],
            withheld_invitation_count=withheld_counts.get(outing.id, 0),
            interrupted_share=interrupted_shares.get(outing.id),
        )
        # Holds while the job that closes expired outings is behind.
        if outing.closes_at <= now:
            response.state = OutingState.ENDED
            response.ended_at = outing.ended_at or outing.closes_at
        return response

    return [build_outing(outing) for outing in outings]


def get_outing(session: Session, viewer_id: UUID, outing_id: UUID, now: datetime) -> OutingResponse:
    outing, _participant = get_participation(session, outing_id, viewer_id)
    return build_outings(session, viewer_id, [outing], now)[0]


def list_outings(session: Session, viewer_id: UUID, now: datetime) -> list[OutingResponse]:
    outings = session.exec(
        select(Outing)
        .join(Participant)
        .where(
            Participant.user_id == viewer_id, Outing.closes_at > now - CLOSED_OUTING_LISTING_TIME
        )
        .order_by(col(Outing.start_at), col(Outing.id))
        .limit(MAX_LISTED_OUTING_COUNT)
    )
    return build_outings(session, viewer_id, outings.all(), now)

"""Reads shares: the caller's own, and those whose position the caller may see."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import Session, and_, any_, col, literal, select

from sawa.models.outings import Outing, Participant
from sawa.models.shares import LocationShare, Position
from sawa.schemas.shares import (
    EndedShareResponse,
    OwnShareResponse,
    OwnTripSummary,
    PositionResponse,
    TripSummary,
    VisibleShareResponse,
)
from sawa.services.accounts.authentication import Caller
from sawa.services.relationships import find_related_user_ids
from sawa.services.shares.visibility import (
    IS_POSITION_OF_SHARE,
    POSITION_VIEWER_IDS,
    get_open_share_status,
    is_share_open,
)
from sawa.services.user_summaries import build_user_summaries

ENDED_SHARE_LISTING_TIME = timedelta(minutes=30)

IS_PARTICIPANT_OF_SHARE = and_(
    col(Participant.outing_id) == LocationShare.outing_id,
    col(Participant.user_id) == LocationShare.user_id,
)
SHARE_QUERY = (
    select(LocationShare, Outing, Participant, Position)
    .outerjoin(Outing, col(Outing.id) == LocationShare.outing_id)
    .outerjoin(Participant, IS_PARTICIPANT_OF_SHARE)
    .outerjoin(Position, IS_POSITION_OF_SHARE)
    .order_by(col(LocationShare.starts_at))
)


def build_trip_summary[Summary: TripSummary](
    summary_class: type[Summary], outing: Outing | None, participant: Participant | None
) -> Summary | None:
    if outing is None or participant is None:
        return None
    return summary_class(**outing.model_dump(), **participant.model_dump())


def build_own_shares(
    session: Session, caller: Caller, condition: ColumnElement[bool]
) -> list[OwnShareResponse]:
    rows = session.exec(SHARE_QUERY.where(LocationShare.user_id == caller.user.id, condition)).all()
    audience_ids = {viewer_id for share, *_related in rows for viewer_id in share.audience}
    users = build_user_summaries(session, caller.user.id, audience_ids)
    return [
        OwnShareResponse(
            **share.model_dump(),
            audience_users=[users[viewer_id] for viewer_id in share.audience],
            is_sending_device=share.session_id == caller.session_id,
            trip=build_trip_summary(OwnTripSummary, outing, participant),
        )
        for share, outing, participant, _position in rows
    ]


def build_own_share(session: Session, caller: Caller, share_id: UUID) -> OwnShareResponse:
    (share,) = build_own_shares(session, caller, col(LocationShare.id) == share_id)
    return share


def list_own_shares(session: Session, caller: Caller, now: datetime) -> list[OwnShareResponse]:
    return build_own_shares(session, caller, is_share_open(now))


def list_visible_shares(
    session: Session, viewer_id: UUID, now: datetime
) -> list[VisibleShareResponse]:
    rows = session.exec(
        SHARE_QUERY.where(
            is_share_open(now),
            # Implied by the next condition, but this one can use the index.
            col(LocationShare.audience).contains([viewer_id]),
            literal(viewer_id) == any_(POSITION_VIEWER_IDS),
        )
    ).all()
    users = build_user_summaries(session, viewer_id, {share.user_id for share, *_related in rows})
    return [
        VisibleShareResponse(
            **share.model_dump(),
            user=users[share.user_id],
            sharing_status=get_open_share_status(share, position),
            trip=build_trip_summary(TripSummary, outing, participant),
            position=PositionResponse.model_validate(position) if position else None,
        )
        for share, outing, participant, position in rows
    ]


def list_ended_shares(session: Session, viewer_id: UUID, now: datetime) -> list[EndedShareResponse]:
    """Return each user's last stopped trip share, so that a viewer learns why a marker is gone."""
    shares = session.exec(
        select(LocationShare)
        .where(
            # Implied by the last condition, but this one can use the index.
            col(LocationShare.user_id).in_(find_related_user_ids(session, viewer_id)),
            col(LocationShare.outing_id).is_not(None),
            col(LocationShare.stopped_at) > now - ENDED_SHARE_LISTING_TIME,
            literal(viewer_id) == any_(POSITION_VIEWER_IDS),
        )
        .ext(distinct_on(col(LocationShare.user_id)))
        .order_by(col(LocationShare.user_id), col(LocationShare.stopped_at).desc())
    ).all()
    users = build_user_summaries(session, viewer_id, {share.user_id for share in shares})
    return [EndedShareResponse(**share.model_dump(), user=users[share.user_id]) for share in shares]

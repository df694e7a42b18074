"""The one rule for who sees a position or an estimate, as SQL conditions on LocationShare."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased
from sqlmodel import Session, Uuid, and_, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from sawa.models.outings import ATTENDING_STATUSES, Participant
from sawa.models.shares import LocationShare, Position
from sawa.schemas.shares import SharingStatus
from sawa.services.positions.filters import MAX_CLOCK_SKEW
from sawa.services.relationships import UserIdExpression, are_circle_peers, is_neither_blocked

Attendee = aliased(Participant)

# A user has one position for all of their shares, so it can date from before this one.
IS_POSITION_OF_SHARE = and_(
    col(Position.user_id) == LocationShare.user_id,
    col(Position.at) >= col(LocationShare.starts_at) - MAX_CLOCK_SKEW,
)


def is_share_open(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Every query checks the end time itself, so a stopped job worker extends no share."""
    return and_(col(LocationShare.stopped_at).is_(None), col(LocationShare.ends_at) > now)


def select_attendee_ids(outing_id: SQLColumnExpression[UUID | None] | UUID) -> SelectOfScalar[UUID]:
    return (
        select(Attendee.user_id)
        .where(col(Attendee.outing_id) == outing_id, col(Attendee.status).in_(ATTENDING_STATUSES))
        .correlate_except(Attendee)
    )


def select_unblocked_attendee_ids(
    outing_id: SQLColumnExpression[UUID | None] | UUID, user_id: UserIdExpression
) -> SelectOfScalar[UUID]:
    return select_attendee_ids(outing_id).where(is_neither_blocked(user_id, col(Attendee.user_id)))


def select_position_viewer_ids() -> SelectOfScalar[UUID]:
    """Audience members who attend the outing or share a circle with the owner, blocks aside."""
    owner_id = col(LocationShare.user_id)
    viewer_id = func.unnest(LocationShare.audience, type_=Uuid()).column_valued("viewer_id")
    attendee_ids = select_attendee_ids(col(LocationShare.outing_id))
    is_attendee = attendee_ids.where(Attendee.user_id == viewer_id).exists()
    return (
        select(viewer_id)
        .where(is_attendee | are_circle_peers(owner_id, viewer_id))
        .where(is_neither_blocked(owner_id, viewer_id))
        .correlate(LocationShare)
    )


def collect_ids(statement: SelectOfScalar[UUID]) -> ColumnElement[list[UUID]]:
    id_array: ColumnElement[list[UUID]] = func.array(statement.scalar_subquery(), type_=ARRAY(Uuid))
    return id_array


POSITION_VIEWER_IDS = collect_ids(select_position_viewer_ids())
# Every attendee sees the estimate, in the audience or not. That includes the owner.
ESTIMATE_VIEWER_IDS = func.array_cat(
    POSITION_VIEWER_IDS,
    collect_ids(
        select_unblocked_attendee_ids(col(LocationShare.outing_id), col(LocationShare.user_id))
    ),
    type_=ARRAY(Uuid),
)


def find_estimate_viewer_ids(session: Session, *conditions: ColumnElement[bool]) -> set[UUID]:
    """Return everyone who sees anything of the unstopped shares that match `conditions`."""
    statement = (
        select(ESTIMATE_VIEWER_IDS)
        .select_from(LocationShare)
        .where(col(LocationShare.stopped_at).is_(None), *conditions)
    )
    return {viewer_id for viewer_ids in session.exec(statement) for viewer_id in viewer_ids}


def get_open_share_status(share: LocationShare, position: Position | None) -> SharingStatus:
    is_paused = share.paused_at is not None and (position is None or position.at <= share.paused_at)
    return SharingStatus.PAUSED if is_paused else SharingStatus.LIVE

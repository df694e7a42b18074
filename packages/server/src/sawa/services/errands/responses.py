"""Reads errands as one member sees them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select

from sawa.models.circles import CircleMember
from sawa.models.errands import Errand, ErrandState
from sawa.schemas.errands import ErrandResponse
from sawa.services.user_summaries import build_user_summaries

MAX_LISTED_DONE_COUNT = 30


def is_errand_visible(user_id: UUID) -> ColumnElement[bool]:
    circle_ids = select(CircleMember.circle_id).where(CircleMember.user_id == user_id)
    return col(Errand.circle_id).in_(circle_ids)


def build_errand_responses(
    session: Session, viewer_id: UUID, errands: Sequence[Errand]
) -> list[ErrandResponse]:
    user_ids = {errand.requester_id for errand in errands}
    user_ids.update(errand.taker_id for errand in errands if errand.taker_id)
    users = build_user_summaries(session, viewer_id, user_ids)
    return [
        ErrandResponse(
            **errand.model_dump(),
            requester=users[errand.requester_id],
            taker=users[errand.taker_id] if errand.taker_id else None,
        )
        for errand in errands
    ]


def build_errand_response(session: Session, viewer_id: UUID, errand: Errand) -> ErrandResponse:
    return build_errand_responses(session, viewer_id, [errand])[0]


def list_errands(session: Session, user_id: UUID) -> list[ErrandResponse]:
    """Return the open and taken errands, earliest due first, then the latest done ones."""
    visible_errands = select(Errand).where(is_errand_visible(user_id))
    unfinished_errands = session.exec(
        visible_errands.where(col(Errand.closed_at).is_(None)).order_by(
            col(Errand.due_at).nulls_last(), col(Errand.created_at).desc()
        )
    ).all()
    done_errands = session.exec(
        visible_errands.where(Errand.state == ErrandState.DONE)
        .order_by(col(Errand.closed_at).desc())
        .limit(MAX_LISTED_DONE_COUNT)
    ).all()
    return build_errand_responses(session, user_id, [*unfinished_errands, *done_errands])

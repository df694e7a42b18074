"""Creates an errand."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, select

from sawa.errors.base import IdInUseError, LimitReachedError
from sawa.models.errands import Errand
from sawa.models.users import User
from sawa.schemas.errands import ErrandCreateRequest, ErrandResponse
from sawa.services.circles.access import require_member
from sawa.services.errands.announcements import announce_errand_change
from sawa.services.errands.responses import build_errand_response
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.shares.lock import acquire_shared_sharing_lock

MAX_UNFINISHED_COUNT = 100
CREATION_LIMIT = RateLimit("errand_creations", 60, timedelta(hours=1))


def count_unfinished_errands(session: Session, circle_id: UUID) -> int:
    return session.exec(
        select(func.count()).where(Errand.circle_id == circle_id, col(Errand.closed_at).is_(None))
    ).one()


def create_errand(
    session: Session, user: User, request: ErrandCreateRequest, now: datetime
) -> ErrandResponse:
    """A replay of `request.id` returns the stored errand and notifies nobody."""
    enforce_rate_limit(session, CREATION_LIMIT, user.id, now)
    # Orders the notification against the removal of a member.
    acquire_shared_sharing_lock(session)
    require_member(session, request.circle_id, user.id)
    row = Errand(**request.model_dump(by_alias=False), requester_id=user.id, created_at=now)
    inserted_id = session.scalar(
        insert(Errand).values(row.model_dump()).on_conflict_do_nothing().returning(col(Errand.id))
    )
    errand = session.get_one(Errand, request.id)
    if (errand.requester_id, errand.circle_id) != (user.id, request.circle_id):
        raise IdInUseError(request.id)
    if inserted_id is not None:
        if count_unfinished_errands(session, errand.circle_id) > MAX_UNFINISHED_COUNT:
            raise LimitReachedError("unfinished errands of a circle", MAX_UNFINISHED_COUNT)
        announce_errand_change(session, errand, user, "errand_requested", now)
    return build_errand_response(session, user.id, errand)

"""Takes, releases, completes and cancels an errand. Repeating an action changes nothing."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select, update

from sawa.errors.base import NotFoundError
from sawa.errors.errands import ErrandAlreadyTakenError, ErrandClosedError, RequesterRequiredError
from sawa.models.errands import Errand, ErrandState
from sawa.models.users import User
from sawa.schemas.errands import ErrandResponse
from sawa.services.accounts.profiles import require_display_name
from sawa.services.errands.announcements import announce_errand_change
from sawa.services.errands.responses import build_errand_response, is_errand_visible
from sawa.services.shares.lock import acquire_shared_sharing_lock


def lock_errand(session: Session, user_id: UUID, errand_id: UUID) -> Errand:
    acquire_shared_sharing_lock(session)
    errand = session.exec(
        select(Errand).where(Errand.id == errand_id, is_errand_visible(user_id)).with_for_update()
    ).first()
    if errand is None:
        raise NotFoundError(f"Errand {errand_id} is not in a circle of the caller")
    return errand


def require_unfinished(errand: Errand) -> None:
    if errand.closed_at is not None:
        raise ErrandClosedError(f"Errand {errand.id} has state {errand.state}")


def require_requester(errand: Errand, user_id: UUID) -> None:
    if errand.requester_id != user_id:
        raise RequesterRequiredError(f"The caller did not request errand {errand.id}")


def require_no_other_taker(session: Session, errand: Errand, user_id: UUID) -> None:
    if errand.taker_id not in (None, user_id):
        taker_name = require_display_name(session.get_one(User, errand.taker_id))
        raise ErrandAlreadyTakenError(
            f"Errand {errand.id} is taken by user {errand.taker_id}", {"takerName": taker_name}
        )


def take_errand(session: Session, user: User, errand_id: UUID, now: datetime) -> ErrandResponse:
    """One conditional update decides the taker."""
    # Keeps a member who is being removed from becoming the taker.
    acquire_shared_sharing_lock(session)
    errand = session.scalar(
        update(Errand)
        .where(col(Errand.id) == errand_id, col(Errand.state) == ErrandState.OPEN)
        .where(is_errand_visible(user.id))
        .values(state=ErrandState.TAKEN, taker_id=user.id, taken_at=now)
        .returning(Errand)
    )
    if errand is None:
        errand = lock_errand(session, user.id, errand_id)
        require_unfinished(errand)
        require_no_other_taker(session, errand, user.id)
    else:
        announce_errand_change(session, errand, user, "errand_taken", now)
    return build_errand_response(session, user.id, errand)


def release_errand(session: Session, user: User, errand_id: UUID, now: datetime) -> ErrandResponse:
    errand = lock_errand(session, user.id, errand_id)
    require_unfinished(errand)
    require_no_other_taker(session, errand, user.id)
    if errand.state == ErrandState.TAKEN:
        errand.state = ErrandState.OPEN
        errand.taker_id = errand.taken_at = None
        announce_errand_change(session, errand, user, "errand_released", now)
    return build_errand_response(session, user.id, errand)


def complete_errand(session: Session, user: User, errand_id: UUID, now: datetime) -> ErrandResponse:
    errand = lock_errand(session, user.id, errand_id)
    if errand.taker_id != user.id:
        require_requester(errand, user.id)
    if errand.state != ErrandState.DONE:
        require_unfinished(errand)
        errand.state = ErrandState.DONE
        errand.closed_at = now
        announce_errand_change(session, errand, user, "errand_done", now)
    return build_errand_response(session, user.id, errand)


def cancel_errand(session: Session, user: User, errand_id: UUID, now: datetime) -> ErrandResponse:
    errand = lock_errand(session, user.id, errand_id)
    require_requester(errand, user.id)
    if errand.state != ErrandState.CANCELLED:
        require_unfinished(errand)
        errand.state = ErrandState.CANCELLED
        errand.closed_at = now
        announce_errand_change(session, errand, user, "errand_cancelled", now)
    return build_errand_response(session, user.id, errand)

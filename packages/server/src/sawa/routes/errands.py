"""The errands of the caller's circles."""

from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import NowDep, SessionDep, UserDep
from sawa.schemas.errands import ErrandCreateRequest, ErrandResponse
from sawa.schemas.resources import ResourceName
from sawa.services.errands import creation, responses, transitions

router = APIRouter(prefix="/errands", tags=[ResourceName.ERRANDS])


@router.get("")
def list_errands(session: SessionDep, user: UserDep) -> list[ErrandResponse]:
    return responses.list_errands(session, user.id)


@router.post("")
def create_errand(
    request: ErrandCreateRequest, session: SessionDep, user: UserDep, now: NowDep
) -> ErrandResponse:
    return creation.create_errand(session, user, request, now)


@router.post("/{errand_id}/take")
def take_errand(errand_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> ErrandResponse:
    """The first caller wins. A later one gets 409 with the parameter takerName."""
    return transitions.take_errand(session, user, errand_id, now)


@router.post("/{errand_id}/release")
def release_errand(
    errand_id: UUID, session: SessionDep, user: UserDep, now: NowDep
) -> ErrandResponse:
    return transitions.release_errand(session, user, errand_id, now)


@router.post("/{errand_id}/complete")
def complete_errand(
    errand_id: UUID, session: SessionDep, user: UserDep, now: NowDep
) -> ErrandResponse:
    return transitions.complete_errand(session, user, errand_id, now)


@router.post("/{errand_id}/cancel")
def cancel_errand(
    errand_id: UUID, session: SessionDep, user: UserDep, now: NowDep
) -> ErrandResponse:
    return transitions.cancel_errand(session, user, errand_id, now)

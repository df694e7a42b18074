"""The caller's own location shares."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import CallerDep, NowDep, SessionDep, UserDep
from sawa.schemas.resources import ResourceName
from sawa.schemas.shares import OwnShareResponse, ShareUpdateRequest, TripStartRequest
from sawa.services.outings import trips
from sawa.services.shares import owner_actions, responses

router = APIRouter(prefix="/shares", tags=[ResourceName.SHARES])


@router.get("")
def list_own_shares(session: SessionDep, caller: CallerDep, now: NowDep) -> list[OwnShareResponse]:
    return responses.list_own_shares(session, caller, now)


@router.put("")
def start_trip(
    request: TripStartRequest, session: SessionDep, caller: CallerDep, now: NowDep
) -> OwnShareResponse:
    trips.start_trip(session, caller, request, now)
    return responses.build_own_share(session, caller, request.id)


@router.patch("/{share_id}")
def update_share(
    share_id: UUID, request: ShareUpdateRequest, session: SessionDep, caller: CallerDep, now: NowDep
) -> OwnShareResponse:
    return owner_actions.update_share(session, caller, share_id, request, now)


@router.post("/{share_id}/pause", status_code=HTTPStatus.NO_CONTENT)
def pause_share(share_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    """Tell viewers that the phone cannot send fixes for now. The next fix resumes the share."""
    owner_actions.pause_share(session, user.id, share_id, now)


@router.delete("/{share_id}", status_code=HTTPStatus.NO_CONTENT)
def stop_share(share_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    owner_actions.stop_own_share(session, user.id, share_id, now)

"""Outings, invitations and answers."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import NowDep, SessionDep, UserDep
from sawa.schemas.outings import (
    AnswerRequest,
    InvitationRequest,
    OutingCreateRequest,
    OutingDetails,
    OutingResponse,
)
from sawa.schemas.resources import ResourceName
from sawa.services.outings import invitations, organising, participation, responses, trips

router = APIRouter(prefix="/outings", tags=[ResourceName.OUTINGS])


@router.get("")
def list_outings(session: SessionDep, user: UserDep, now: NowDep) -> list[OutingResponse]:
    return responses.list_outings(session, user.id, now)


@router.post("")
def create_outing(
    request: OutingCreateRequest, session: SessionDep, user: UserDep, now: NowDep
) -> OutingResponse:
    organising.create_outing(session, user, request, now)
    return responses.get_outing(session, user.id, request.id, now)


@router.get("/{outing_id}")
def get_outing(outing_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> OutingResponse:
    return responses.get_outing(session, user.id, outing_id, now)


@router.put("/{outing_id}", status_code=HTTPStatus.NO_CONTENT)
def update_outing(
    outing_id: UUID, details: OutingDetails, session: SessionDep, user: UserDep, now: NowDep
) -> None:
    organising.update_outing(session, user, outing_id, details, now)


@router.post("/{outing_id}/invite", status_code=HTTPStatus.NO_CONTENT)
def invite_users(
    outing_id: UUID, request: InvitationRequest, session: SessionDep, user: UserDep, now: NowDep
) -> None:
    invitations.invite_users(session, user, outing_id, request.invitee_ids, now)


@router.put("/{outing_id}/answer", status_code=HTTPStatus.NO_CONTENT)
def answer_invitation(
    outing_id: UUID, request: AnswerRequest, session: SessionDep, user: UserDep, now: NowDep
) -> None:
    participation.answer_invitation(session, user.id, outing_id, request.is_accepted, now)


@router.post("/{outing_id}/arrive", status_code=HTTPStatus.NO_CONTENT)
def declare_arrival(outing_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    trips.declare_arrival(session, user.id, outing_id, now)


@router.post("/{outing_id}/leave", status_code=HTTPStatus.NO_CONTENT)
def leave_outing(outing_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    participation.leave_outing(session, user.id, outing_id, now)


@router.post("/{outing_id}/end", status_code=HTTPStatus.NO_CONTENT)
def end_outing(outing_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    organising.end_outing(session, user, outing_id, now)

"""The devices that the caller is signed in on."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import CallerDep, NowDep, SessionDep, UserDep
from sawa.schemas.resources import ResourceName
from sawa.schemas.sign_in import DeviceSessionResponse
from sawa.services.accounts import device_sessions

router = APIRouter(prefix="/sessions", tags=[ResourceName.SESSIONS])


@router.get("")
def list_sessions(session: SessionDep, caller: CallerDep) -> list[DeviceSessionResponse]:
    return device_sessions.list_device_sessions(session, caller)


@router.delete("/{session_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_session(session_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    device_sessions.revoke_session(session, user.id, session_id, now)

"""Children's accounts, as parents manage them."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import NowDep, SecretKeyDep, SessionDep, UserDep
from sawa.schemas.circles import ChildCodeRequest, ChildDeviceCodeRequest, ChildReassignmentRequest
from sawa.schemas.contacts import JoinCodeResponse
from sawa.schemas.resources import ResourceName
from sawa.schemas.users import UserSummary
from sawa.services.accounts import child_sign_in
from sawa.services.circles import children

router = APIRouter(prefix="/children", tags=[ResourceName.CIRCLES])


@router.post("/codes")
def issue_child_code(
    request: ChildCodeRequest,
    session: SessionDep,
    user: UserDep,
    secret_key: SecretKeyDep,
    now: NowDep,
) -> JoinCodeResponse:
    return child_sign_in.issue_child_code(session, user.id, request, secret_key, now)


@router.post("/{child_id}/codes")
def issue_child_device_code(
    child_id: UUID,
    request: ChildDeviceCodeRequest,
    session: SessionDep,
    user: UserDep,
    secret_key: SecretKeyDep,
    now: NowDep,
) -> JoinCodeResponse:
    return child_sign_in.issue_child_device_code(
        session, user.id, child_id, request.id, secret_key, now
    )


@router.delete("/{child_id}/sessions", status_code=HTTPStatus.NO_CONTENT)
def revoke_child_sessions(child_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    children.revoke_child_sessions(session, user.id, child_id, now)


@router.get("/{child_id}/contacts")
def list_child_contacts(child_id: UUID, session: SessionDep, user: UserDep) -> list[UserSummary]:
    return children.list_child_contacts(session, user.id, child_id)


@router.delete("/{child_id}/contacts/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_child_contact(child_id: UUID, user_id: UUID, session: SessionDep, user: UserDep) -> None:
    children.remove_child_contact(session, user.id, child_id, user_id)


@router.put("/{child_id}/parent", status_code=HTTPStatus.NO_CONTENT)
def reassign_child(
    child_id: UUID,
    request: ChildReassignmentRequest,
    session: SessionDep,
    user: UserDep,
    now: NowDep,
) -> None:
    children.reassign_child(session, user.id, child_id, request.parent_id, now)


@router.delete("/{child_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_child(child_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    children.delete_child(session, user.id, child_id, now)

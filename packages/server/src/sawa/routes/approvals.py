"""Requests that wait for the caller, as a parent."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import NowDep, SessionDep, UserDep
from sawa.schemas.circles import ApprovalDecisionRequest, ApprovalResponse
from sawa.schemas.resources import ResourceName
from sawa.services.approvals import decisions

router = APIRouter(prefix="/approvals", tags=[ResourceName.APPROVALS])


@router.get("")
def list_approvals(session: SessionDep, user: UserDep) -> list[ApprovalResponse]:
    return decisions.list_approvals(session, user.id)


@router.put("/{approval_id}", status_code=HTTPStatus.NO_CONTENT)
def decide_approval(
    approval_id: UUID,
    request: ApprovalDecisionRequest,
    session: SessionDep,
    user: UserDep,
    now: NowDep,
) -> None:
    decisions.decide_approval(session, user.id, approval_id, request.is_approved, now)

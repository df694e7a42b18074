"""Contact codes and circle codes."""

from fastapi import APIRouter

from sawa.routes.dependencies import NowDep, SecretKeyDep, SessionDep, UserDep
from sawa.schemas.contacts import (
    InviteCodeRequest,
    JoinCodeResponse,
    RedemptionRequest,
    RedemptionResponse,
)
from sawa.services import invite_codes

router = APIRouter(prefix="/invite-codes")


@router.post("")
def issue_invite_code(
    request: InviteCodeRequest,
    session: SessionDep,
    user: UserDep,
    secret_key: SecretKeyDep,
    now: NowDep,
) -> JoinCodeResponse:
    return invite_codes.issue_invite_code(session, user, request, secret_key, now)


@router.post("/redeem")
def redeem_invite_code(
    request: RedemptionRequest,
    session: SessionDep,
    user: UserDep,
    secret_key: SecretKeyDep,
    now: NowDep,
) -> RedemptionResponse:
    outcome = invite_codes.redeem_invite_code(session, user, request.code, secret_key, now)
    return RedemptionResponse(outcome=outcome)

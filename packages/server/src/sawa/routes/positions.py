"""The positions that the caller may see, and the HTTP way to send one."""

from http import HTTPStatus

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from sawa.realtime.position_batcher import write_single_fix
from sawa.routes.dependencies import DetachedCallerDep, GatewayDep, NowDep, SessionDep, UserDep
from sawa.schemas.resources import ResourceName
from sawa.schemas.shares import EndedShareResponse, LocationFix, VisibleShareResponse
from sawa.services.shares import responses

router = APIRouter()


@router.get("/positions", tags=[ResourceName.POSITIONS])
def list_visible_shares(
    session: SessionDep, user: UserDep, now: NowDep
) -> list[VisibleShareResponse]:
    return responses.list_visible_shares(session, user.id, now)


@router.get("/ended-shares", tags=[ResourceName.POSITIONS])
def list_ended_shares(session: SessionDep, user: UserDep, now: NowDep) -> list[EndedShareResponse]:
    return responses.list_ended_shares(session, user.id, now)


@router.put("/position", status_code=HTTPStatus.NO_CONTENT)
async def update_position(fix: LocationFix, gateway: GatewayDep, caller: DetachedCallerDep) -> None:
    async with gateway.transaction_semaphore:
        await run_in_threadpool(write_single_fix, gateway.runtime, caller.session_id, fix)

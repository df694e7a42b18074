"""Reads and advances the clock of the API and the worker."""

from datetime import datetime, timedelta

from fastapi import APIRouter, Request
from pydantic import Field

from dev.clock import AdjustableClock
from sawa.jobs.schedule import JOBS
from sawa.routes.dependencies import NowDep, RuntimeDep
from sawa.schemas.base import ApiModel

MAX_ADVANCE = timedelta(days=366)

router = APIRouter(prefix="/clock")


class ClockAdvanceRequest(ApiModel):
    seconds: float = Field(ge=0, le=MAX_ADVANCE.total_seconds())


class ClockResponse(ApiModel):
    now: datetime


@router.get("")
async def read_clock(now: NowDep) -> ClockResponse:
    return ClockResponse(now=now)


@router.post("")
def advance_clock(
    advance: ClockAdvanceRequest, request: Request, runtime: RuntimeDep
) -> ClockResponse:
    """Every periodic job has run at the new time when this answers."""
    clock: AdjustableClock = request.app.state.clock
    clock.advance_time(timedelta(seconds=advance.seconds))
    for job in JOBS:
        if job.interval is not None:
            job.function(runtime)
    return ClockResponse(now=clock.get_time())

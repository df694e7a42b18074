"""Sends, reads, acknowledges and ends an SOS."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from sawa.jobs.notification_emails import send_notification_emails
from sawa.routes.dependencies import CallerDep, NowDep, RuntimeDep, SessionDep, UserDep
from sawa.schemas.resources import ResourceName
from sawa.schemas.sos import SosEndRequest, SosRequest, SosResponse, StartedSosResponse
from sawa.services.sos import alerts, lifecycle, responses

router = APIRouter(prefix="/sos", tags=[ResourceName.SOS])


@router.get("")
def list_sos_events(session: SessionDep, user: UserDep, now: NowDep) -> list[SosResponse]:
    """List what the caller sent or received, newest first, until 24 h after its share ended."""
    return responses.list_sos_events(session, user.id, now)


@router.post("")
def start_sos(
    request: SosRequest,
    session: SessionDep,
    caller: CallerDep,
    runtime: RuntimeDep,
    now: NowDep,
    background_tasks: BackgroundTasks,
) -> StartedSosResponse:
    """Alert the caller's circles. The SOS replaces an active one of the caller."""
    lifecycle.start_sos(session, caller, request, now)
    background_tasks.add_task(runtime.job_queue.enqueue_job, send_notification_emails)
    return responses.build_started_sos(session, caller, request.id, now)


@router.post("/{sos_id}/ack", status_code=HTTPStatus.NO_CONTENT)
def acknowledge_sos(sos_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    alerts.acknowledge_sos(session, user.id, sos_id, now)


@router.post("/{sos_id}/end", status_code=HTTPStatus.NO_CONTENT)
def end_sos(
    sos_id: UUID, request: SosEndRequest, session: SessionDep, user: UserDep, now: NowDep
) -> None:
    lifecycle.end_sos(session, user.id, sos_id, request.state, now)

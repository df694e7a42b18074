"""Starts simulated phones for the participants of an outing."""

from threading import Thread
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Request

from dev.accounts import sign_in_as
from dev.simulation.phone import SimulatedPhone
from dev.simulation.tracks import find_approach_track
from sawa.models.outings import Outing, ParticipantStatus
from sawa.routes.dependencies import NowDep, RuntimeDep, SessionDep
from sawa.schemas.base import ApiModel
from sawa.services.outings.access import list_participants

DEVICE_NAME = "Simulated phone"
WAITING_STATUSES = (ParticipantStatus.INVITED, ParticipantStatus.ACCEPTED)

router = APIRouter()


class SimulationRequest(ApiModel):
    outing_id: UUID
    # The user of the previewed phone.
    except_user_id: UUID | None = None


class SimulationResponse(ApiModel):
    participant_count: int


@router.post("/simulations")
def start_simulation(
    simulation: SimulationRequest,
    request: Request,
    session: SessionDep,
    runtime: RuntimeDep,
    now: NowDep,
    background_tasks: BackgroundTasks,
) -> SimulationResponse:
    user_ids = [
        participant.user_id
        for participant in list_participants(session, simulation.outing_id)
        if participant.status in WAITING_STATUSES
        and participant.user_id != simulation.except_user_id
    ]
    for index, user_id in enumerate(user_ids):
        outing = session.get_one(Outing, simulation.outing_id)
        track = find_approach_track(runtime.router, outing, index)
        token = sign_in_as(session, user_id, DEVICE_NAME, runtime.settings.secret_key, now).token
        phone = SimulatedPhone(str(request.base_url), token, runtime.clock)
        thread = Thread(target=phone.drive_to_outing, args=(outing.id, track), daemon=True)
        # After the commit, which makes the token valid.
        background_tasks.add_task(thread.start)
    return SimulationResponse(participant_count=len(user_ids))

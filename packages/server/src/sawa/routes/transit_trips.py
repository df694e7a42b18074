"""The caller's transit trip, which supplies the estimate and the line of a share."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import CallerDep, NowDep, SessionDep, UserDep
from sawa.schemas.resources import ResourceName
from sawa.schemas.transit import TransitProgressReport, TransitTripRequest
from sawa.services.transit import trips

router = APIRouter(tags=[ResourceName.TRANSIT])


@router.put("/transit-trips", status_code=HTTPStatus.NO_CONTENT)
def start_transit_trip(
    request: TransitTripRequest, session: SessionDep, caller: CallerDep, now: NowDep
) -> None:
    trips.start_transit_trip(session, caller, request, now)


@router.put("/transit-trips/{trip_id}/progress", status_code=HTTPStatus.NO_CONTENT)
def report_transit_progress(
    trip_id: UUID,
    report: TransitProgressReport,
    session: SessionDep,
    caller: CallerDep,
    now: NowDep,
) -> None:
    trips.record_progress(session, caller, trip_id, report, now)


@router.delete("/transit-trips/{trip_id}", status_code=HTTPStatus.NO_CONTENT)
def finish_transit_trip(trip_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    trips.finish_transit_trip(session, user.id, trip_id, now)


@router.post("/shares/{share_id}/walk", status_code=HTTPStatus.NO_CONTENT)
def switch_to_walking(share_id: UUID, session: SessionDep, caller: CallerDep, now: NowDep) -> None:
    """Change the travel mode when no itinerary is left. The share is otherwise unchanged."""
    trips.switch_to_walking(session, caller, share_id, now)

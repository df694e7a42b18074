"""The caller's transit trip, which supplies the estimate and the line of a share."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import CallerDep, NowDep, SessionDep, UserDep
from sawa.schemas.resources import ResourceName
from sawa.schemas.transit import TransitProgressReport, TransitTripRequest
from sawa.services.transit import trips

router = APIRouter(prefix="/transit-trips", tags=[ResourceName.TRANSIT])


@router.put("", status_code=HTTPStatus.NO_CONTENT)
def start_transit_trip(
    request: TransitTripRequest, session: SessionDep, caller: CallerDep, now: NowDep
) -> None:
    trips.start_transit_trip(session, caller, request, now)


@router.put("/{trip_id}/progress", status_code=HTTPStatus.NO_CONTENT)
def report_transit_progress(
    trip_id: UUID,
    report: TransitProgressReport,
    session: SessionDep,
    caller: CallerDep,
    now: NowDep,
) -> None:
    trips.record_progress(session, caller, trip_id, report, now)


@router.delete("/{trip_id}", status_code=HTTPStatus.NO_CONTENT)
def finish_transit_trip(trip_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    trips.finish_transit_trip(session, user.id, trip_id, now)

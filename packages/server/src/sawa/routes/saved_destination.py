"""The caller's saved destination, and trips to it."""

from http import HTTPStatus

from fastapi import APIRouter

from sawa.routes.dependencies import CallerDep, NowDep, SessionDep, UserDep
from sawa.schemas.resources import ResourceName
from sawa.schemas.saved_destinations import (
    HomeTripRequest,
    SavedDestinationDetails,
    SavedDestinationResponse,
)
from sawa.schemas.shares import OwnShareResponse
from sawa.services.saved_destinations import home_trips, storage
from sawa.services.shares.responses import build_own_share

router = APIRouter(prefix="/saved-destination", tags=[ResourceName.DESTINATIONS])


@router.get("")
def get_saved_destination(session: SessionDep, user: UserDep) -> SavedDestinationResponse:
    return SavedDestinationResponse(destination=storage.find_saved_destination(session, user.id))


@router.put("", status_code=HTTPStatus.NO_CONTENT)
def save_destination(details: SavedDestinationDetails, session: SessionDep, user: UserDep) -> None:
    storage.save_destination(session, user.id, details)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_saved_destination(session: SessionDep, user: UserDep, now: NowDep) -> None:
    storage.delete_saved_destination(session, user.id, now)


@router.post("/trips", tags=[ResourceName.OUTINGS, ResourceName.SHARES])
def start_home_trip(
    request: HomeTripRequest, session: SessionDep, caller: CallerDep, now: NowDep
) -> OwnShareResponse:
    home_trips.start_home_trip(session, caller, request, now)
    return build_own_share(session, caller, request.id)

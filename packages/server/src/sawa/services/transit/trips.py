"""A rider's transit trip. The phone computes the progress, which goes to the share's viewers."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, exists, select, update

from sawa.errors.base import IdInUseError, InvalidInputError, NotFoundError
from sawa.models.outings import Participant, TravelMode
from sawa.models.shares import LocationShare
from sawa.models.transit_trips import TransitTrip, TransitTripState
from sawa.schemas.resources import ResourceName
from sawa.schemas.transit import RideLeg, TransitProgressReport, TransitTripRequest
from sawa.services.accounts.authentication import Caller
from sawa.services.estimates import Estimate, record_estimates
from sawa.services.events import publish_change
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.shares.access import get_open_share
from sawa.services.shares.lifecycle import publish_share_change
from sawa.services.shares.lock import acquire_shared_sharing_lock, acquire_sharing_lock
from sawa.services.shares.responses import IS_PARTICIPANT_OF_SHARE
from sawa.services.shares.visibility import POSITION_VIEWER_IDS, is_share_open

START_RATE_LIMIT = RateLimit("transit_trips", 60, timedelta(hours=1))
PROGRESS_RATE_LIMIT = RateLimit("transit_progress", 60, timedelta(minutes=1))


def get_trip_share(
    session: Session, caller: Caller, share_id: UUID, travel_modes: list[TravelMode], now: datetime
) -> LocationShare:
    is_sending_device = col(LocationShare.session_id) == caller.session_id
    has_travel_mode = exists().where(
        IS_PARTICIPANT_OF_SHARE, col(Participant.travel_mode).in_(travel_modes)
    )
    return get_open_share(session, share_id, now, is_sending_device & has_travel_mode)


def find_active_trip(session: Session, user_id: UUID, trip_id: UUID) -> TransitTrip | None:
    return session.exec(
        select(TransitTrip)
        .filter_by(id=trip_id, user_id=user_id, state=TransitTripState.ACTIVE)
        .with_for_update()
    ).first()


def publish_ride(
    session: Session, share: LocationShare, line: str | None, stops_remaining: int | None
) -> None:
    """A line locates the rider, so only those who may see the position learn of a change."""
    if (share.transit_line, share.transit_stops_remaining) == (line, stops_remaining):
        return
    share.transit_line, share.transit_stops_remaining = line, stops_remaining
    viewer_ids = session.exec(
        select(POSITION_VIEWER_IDS).select_from(LocationShare).where(LocationShare.id == share.id)
    ).one()
    publish_change(session, viewer_ids, ResourceName.POSITIONS)


def finish_share_trips(session: Session, share: LocationShare) -> None:
    session.exec(
        update(TransitTrip).filter_by(share_id=share.id).values(state=TransitTripState.DONE)
    )
    publish_ride(session, share, line=None, stops_remaining=None)


def start_transit_trip(
    session: Session, caller: Caller, request: TransitTripRequest, now: datetime
) -> None:
    """Make the trip the share's only active one. A known trip moves to `request.share_id`."""
    enforce_rate_limit(session, START_RATE_LIMIT, caller.user.id, now)
    acquire_sharing_lock(session)
    share = get_trip_share(session, caller, request.share_id, [TravelMode.TRANSIT], now)
    if known_trip := session.get(TransitTrip, request.id):
        if known_trip.user_id != caller.user.id:
            raise IdInUseError(request.id)
        if known_trip.share_id == share.id:
            return
    finish_share_trips(session, share)
    legs = [leg.model_dump(mode="json") for leg in request.legs]
    session.merge(TransitTrip(id=request.id, user_id=caller.user.id, share_id=share.id, legs=legs))


def get_ride(trip: TransitTrip, leg_index: int, stop_index: int) -> RideLeg:
    if leg_index >= len(trip.legs) or trip.legs[leg_index]["kind"] != "ride":
        raise InvalidInputError(f"legIndex {leg_index} is not a ride", {"field": "legIndex"})
    ride = RideLeg.model_validate(trip.legs[leg_index])
    if stop_index >= len(ride.stops):
        raise InvalidInputError(
            f"currentStopIndex is {stop_index}; the ride has {len(ride.stops)} stops",
            {"field": "currentStopIndex"},
        )
    return ride


def record_progress(
    session: Session, caller: Caller, trip_id: UUID, report: TransitProgressReport, now: datetime
) -> None:
    enforce_rate_limit(session, PROGRESS_RATE_LIMIT, caller.user.id, now)
    acquire_shared_sharing_lock(session)
    trip = find_active_trip(session, caller.user.id, trip_id)
    if trip is None:
        raise NotFoundError(f"The caller has no active transit trip {trip_id}")
    share = get_trip_share(session, caller, trip.share_id, [TravelMode.TRANSIT], now)
    progress_at = min(report.at, now)
    if trip.progress_at is not None and progress_at < trip.progress_at:
        return
    trip.progress_at = progress_at
    trip.current_stop_index = report.current_stop_index
    if report.current_stop_index is None:
        trip.alight_stop_id = None
        publish_ride(session, share, line=None, stops_remaining=None)
    else:
        ride = get_ride(trip, report.leg_index, report.current_stop_index)
        trip.alight_stop_id = ride.stops[-1].id
        publish_ride(session, share, ride.line, len(ride.stops) - 1 - report.current_stop_index)
    record_estimates(session, [Estimate(share.id, report.eta_seconds, progress_at)], now)


def finish_transit_trip(session: Session, user_id: UUID, trip_id: UUID, now: datetime) -> None:
    """Do nothing for a trip that is unknown or already done, so that a retry succeeds."""
    acquire_shared_sharing_lock(session)
    trip = find_active_trip(session, user_id, trip_id)
    if trip is None:
        return
    share = session.get_one(LocationShare, trip.share_id)
    finish_share_trips(session, share)
    record_estimates(session, [Estimate(share.id, eta_seconds=None, updated_at=now)], now)


def switch_to_walking(session: Session, caller: Caller, share_id: UUID, now: datetime) -> None:
    enforce_rate_limit(session, START_RATE_LIMIT, caller.user.id, now)
    acquire_sharing_lock(session)
    # WALK is accepted so that a retry succeeds.
    share = get_trip_share(session, caller, share_id, [TravelMode.TRANSIT, TravelMode.WALK], now)
    session.exec(
        update(Participant)
        .filter_by(outing_id=share.outing_id, user_id=share.user_id)
        .values(travel_mode=TravelMode.WALK, eta_seconds=None, eta_updated_at=None)
    )
    finish_share_trips(session, share)
    publish_share_change(session, [share])


def delete_finished_transit_trips(session: Session, now: datetime) -> None:
    """A trip holds the rider's origin and stop, so it is also deleted once its share has closed."""
    is_shared = exists().where(col(LocationShare.id) == TransitTrip.share_id, is_share_open(now))
    is_done = col(TransitTrip.state) == TransitTripState.DONE
    session.exec(delete(TransitTrip).where(is_done | ~is_shared))

"""Finds the arrival estimates that are due, and stores and broadcasts new ones."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, exists, select

from sawa.helpers.geo import LatLng, compute_distance_meters
from sawa.models.outings import Outing, Participant, TravelMode
from sawa.models.shares import LocationShare, Position
from sawa.models.transit_trips import TransitTrip, TransitTripState
from sawa.schemas.shares import EtaEvent
from sawa.services.events import publish_events
from sawa.services.shares.lock import acquire_shared_sharing_lock
from sawa.services.shares.responses import IS_PARTICIPANT_OF_SHARE
from sawa.services.shares.visibility import ESTIMATE_VIEWER_IDS, IS_POSITION_OF_SHARE, is_share_open

ESTIMATE_INTERVAL = timedelta(seconds=60)
ESTIMATE_DISTANCE_METERS = 200


@dataclass(frozen=True)
class DueEstimate:
    share_id: UUID
    origin: LatLng
    fix_time: datetime
    destination: LatLng
    travel_mode: TravelMode


@dataclass(frozen=True)
class Estimate:
    share_id: UUID
    # Counted from `updated_at`. None when routing failed.
    eta_seconds: int | None
    updated_at: datetime
    # None for an estimate that does not come from a position.
    origin: LatLng | None = None


def is_estimate_due(participant: Participant, position: Position) -> bool:
    """Compare fix times, not the clock: a silent phone's estimate must grow old."""
    if (
        participant.eta_updated_at is None
        or position.estimate_lat is None
        or position.estimate_lng is None
    ):
        return True
    estimate_origin = LatLng(position.estimate_lat, position.estimate_lng)
    return (
        position.at - participant.eta_updated_at >= ESTIMATE_INTERVAL
        or compute_distance_meters(estimate_origin, position) >= ESTIMATE_DISTANCE_METERS
    )


def list_due_estimates(session: Session, now: datetime) -> list[DueEstimate]:
    """Skip riders who follow an itinerary, whose phones report their own estimates.

    Other transit riders get an empty estimate, whose time tells viewers that fixes still arrive.
    """
    has_itinerary = exists().where(
        col(TransitTrip.share_id) == LocationShare.id,
        col(TransitTrip.state) == TransitTripState.ACTIVE,
    )
    rows = session.exec(
        select(LocationShare.id, Participant, Outing, Position)
        .select_from(LocationShare)
        .join(Participant, IS_PARTICIPANT_OF_SHARE)
        .join(Outing, col(Outing.id) == LocationShare.outing_id)
        .join(Position, IS_POSITION_OF_SHARE)
        .where(is_share_open(now), ~has_itinerary)
    )
    return [
        DueEstimate(
            share_id=share_id,
            origin=LatLng(position.lat, position.lng),
            fix_time=position.at,
            destination=LatLng(outing.dest_lat, outing.dest_lng),
            travel_mode=participant.travel_mode,
        )
        for share_id, participant, outing, position in rows
        if is_estimate_due(participant, position)
    ]


def record_estimates(session: Session, estimates: Collection[Estimate], now: datetime) -> None:
    """Store and broadcast `estimates`, except those whose share has closed meanwhile."""
    acquire_shared_sharing_lock(session)
    estimates_by_share_id = {estimate.share_id: estimate for estimate in estimates}
    rows = session.exec(
        select(LocationShare.id, ESTIMATE_VIEWER_IDS, Participant, Position)
        .select_from(LocationShare)
        .join(Participant, IS_PARTICIPANT_OF_SHARE)
        .outerjoin(Position, IS_POSITION_OF_SHARE)
        .where(col(LocationShare.id).in_(estimates_by_share_id), is_share_open(now))
    )
    addressed_events = []
    for share_id, viewer_ids, participant, position in rows:
        estimate = estimates_by_share_id[share_id]
        # The rider's phone may have sent its first estimate since the job listed this share.
        is_reported_by_rider = (
            participant.travel_mode == TravelMode.TRANSIT and participant.eta_seconds is not None
        )
        if estimate.origin and is_reported_by_rider:
            continue
        participant.eta_seconds = estimate.eta_seconds
        participant.eta_updated_at = estimate.updated_at
        if position and estimate.origin:
            position.estimate_lat, position.estimate_lng = estimate.origin
        addressed_events.append((set(viewer_ids), EtaEvent.model_validate(participant)))
    publish_events(session, addressed_events)

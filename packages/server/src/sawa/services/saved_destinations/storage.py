"""Reads, saves and deletes a user's saved destination."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, delete

from sawa.models.saved_destinations import SavedDestination
from sawa.schemas.resources import ResourceName
from sawa.schemas.saved_destinations import SavedDestinationDetails
from sawa.services.events import publish_change
from sawa.services.saved_destinations.home_trips import delete_home_trips
from sawa.services.saved_destinations.viewers import list_saved_viewer_ids, replace_saved_viewers
from sawa.services.shares.lock import acquire_sharing_lock


def find_saved_destination(session: Session, user_id: UUID) -> SavedDestinationDetails | None:
    destination = session.get(SavedDestination, user_id)
    if destination is None:
        return None
    return SavedDestinationDetails(
        name=destination.name,
        lat=destination.lat,
        lng=destination.lng,
        travel_mode=destination.travel_mode,
        audience=list_saved_viewer_ids(session, user_id),
    )


def save_destination(session: Session, user_id: UUID, details: SavedDestinationDetails) -> None:
    """Apply to later trips: a running one keeps its destination and audience."""
    acquire_sharing_lock(session)
    fields = details.model_dump(by_alias=False, exclude={"audience"})
    session.merge(SavedDestination(user_id=user_id, **fields))
    replace_saved_viewers(session, user_id, details.audience)


def delete_saved_destination(session: Session, user_id: UUID, now: datetime) -> None:
    """Delete the user's home trips too, since each holds a copy of the coordinates."""
    acquire_sharing_lock(session)
    delete_home_trips(session, user_id, now)
    session.exec(delete(SavedDestination).filter_by(user_id=user_id))
    publish_change(session, [user_id], ResourceName.DESTINATIONS, ResourceName.OUTINGS)

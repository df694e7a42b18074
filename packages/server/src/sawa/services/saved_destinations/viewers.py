"""Stores the audience of a user's next home trip. Callers that write hold the sharing lock."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import Session, col, delete, select

from sawa.models.saved_destinations import SavedDestinationViewer
from sawa.schemas.resources import ResourceName
from sawa.services.events import publish_change
from sawa.services.relationships import find_circle_peer_ids, is_pair_in_any_order


def list_saved_viewer_ids(session: Session, user_id: UUID) -> list[UUID]:
    return list(session.exec(select(SavedDestinationViewer.viewer_id).filter_by(user_id=user_id)))


def replace_saved_viewers(session: Session, user_id: UUID, viewer_ids: Collection[UUID]) -> None:
    """Keep circle members only. Someone who left meanwhile does not fail the request."""
    session.exec(delete(SavedDestinationViewer).filter_by(user_id=user_id))
    session.add_all(
        SavedDestinationViewer(user_id=user_id, viewer_id=viewer_id)
        for viewer_id in find_circle_peer_ids(session, user_id).intersection(viewer_ids)
    )
    publish_change(session, [user_id], ResourceName.DESTINATIONS)


def delete_saved_viewers_between(
    session: Session, user_id: UUID, other_ids: Collection[UUID]
) -> None:
    owner_id, viewer_id = col(SavedDestinationViewer.user_id), col(SavedDestinationViewer.viewer_id)
    is_between = is_pair_in_any_order((owner_id, viewer_id), user_id, other_ids)
    statement = delete(SavedDestinationViewer).where(is_between).returning(owner_id)
    publish_change(session, set(session.scalars(statement)), ResourceName.DESTINATIONS)

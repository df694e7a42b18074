"""Loads an outing for one of its participants, and tells participants about changes."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, select

from sawa.errors.base import ForbiddenError, NotFoundError
from sawa.errors.outings import OrganiserRequiredError, OutingEndedError
from sawa.models.outings import Outing, Participant
from sawa.schemas.resources import ResourceName
from sawa.services.events import publish_change
from sawa.services.shares.lifecycle import SHARE_RESOURCES
from sawa.services.shares.lock import acquire_sharing_lock

# An answer or a departure also changes who sees positions and who is in the outing's chat.
OUTING_RESOURCES = (*SHARE_RESOURCES, ResourceName.CONVERSATIONS)


def get_participation(
    session: Session, outing_id: UUID, user_id: UUID
) -> tuple[Outing, Participant]:
    row = session.exec(
        select(Outing, Participant)
        .join(Participant)
        .where(Outing.id == outing_id, Participant.user_id == user_id)
    ).first()
    if row is None:
        raise NotFoundError(f"The caller is not a participant of outing {outing_id}")
    return row


def lock_participation(
    session: Session, outing_id: UUID, user_id: UUID
) -> tuple[Outing, Participant]:
    acquire_sharing_lock(session)
    return get_participation(session, outing_id, user_id)


def lock_organised_outing(session: Session, outing_id: UUID, user_id: UUID) -> Outing:
    outing, _participant = lock_participation(session, outing_id, user_id)
    if outing.organiser_id != user_id:
        raise OrganiserRequiredError(f"The caller is not the organiser of outing {outing_id}")
    return outing


def require_not_closed(outing: Outing, now: datetime) -> None:
    if outing.closes_at <= now:
        raise OutingEndedError(f"Outing {outing.id} closed at {outing.closes_at}")


def require_not_home_trip(outing: Outing) -> None:
    if outing.is_home_trip:
        raise ForbiddenError(
            f"Outing {outing.id} is a home trip, which takes no invitation, edit or second share"
        )


def list_participants(session: Session, outing_id: UUID) -> list[Participant]:
    return list(session.exec(select(Participant).where(Participant.outing_id == outing_id)))


def find_participant_ids(session: Session, outing_id: UUID) -> set[UUID]:
    return set(session.exec(select(Participant.user_id).where(Participant.outing_id == outing_id)))


def publish_outing_change(session: Session, outing_id: UUID) -> None:
    publish_change(session, find_participant_ids(session, outing_id), *OUTING_RESOURCES)

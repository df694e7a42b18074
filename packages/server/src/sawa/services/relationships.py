"""Read-only queries on how users are related: circles, contacts, blocks and outings."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import Session, col, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from sawa.models.circles import CircleMember, CircleRole
from sawa.models.contacts import Contact, ContactState
from sawa.models.outings import Participant


def _select_circle_peer_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    own_membership = aliased(CircleMember)
    return (
        select(CircleMember.user_id)
        .join(own_membership, col(own_membership.circle_id) == CircleMember.circle_id)
        .where(own_membership.user_id == user_id, CircleMember.user_id != user_id)
    )


def find_circle_peer_ids(session: Session, user_id: UUID) -> set[UUID]:
    """Return the other members of every circle of `user_id`."""
    return set(session.exec(_select_circle_peer_ids(user_id)))


def find_parent_ids(session: Session, child_id: UUID) -> set[UUID]:
    """Return every parent of the circle of `child_id`."""
    peer_ids = _select_circle_peer_ids(child_id)
    return set(session.exec(peer_ids.where(CircleMember.role == CircleRole.PARENT)))


def find_contact_ids(session: Session, user_id: UUID) -> set[UUID]:
    """Return the accepted contacts of `user_id`."""
    statement = select(Contact.contact_id).where(
        Contact.owner_id == user_id, Contact.state == ContactState.ACCEPTED
    )
    return set(session.exec(statement))


def find_blocked_ids(session: Session, user_id: UUID) -> set[UUID]:
    """Return the users who blocked `user_id` or are blocked by `user_id`."""
    blocks = session.exec(
        select(Contact.owner_id, Contact.contact_id).where(
            Contact.state == ContactState.BLOCKED,
            or_(Contact.owner_id == user_id, Contact.contact_id == user_id),
        )
    )
    return {contact_id if owner_id == user_id else owner_id for owner_id, contact_id in blocks}


def find_outing_peer_ids(
    session: Session, user_id: UUID, candidate_ids: Collection[UUID]
) -> set[UUID]:
    """Return those of `candidate_ids` who are listed in an outing with `user_id`."""
    own_participation = aliased(Participant)
    statement = (
        select(Participant.user_id)
        .join(own_participation, col(own_participation.outing_id) == Participant.outing_id)
        .where(own_participation.user_id == user_id, col(Participant.user_id).in_(candidate_ids))
        .distinct()
    )
    return set(session.exec(statement))

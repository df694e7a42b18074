"""Read-only queries on how users are related: circles, contacts, blocks and outings."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, exists, or_, select, union
from sqlmodel.sql.expression import SelectOfScalar

from sawa.models.circles import CircleMember, CircleRole
from sawa.models.contacts import Contact, ContactState
from sawa.models.outings import Participant

type UserIdExpression = SQLColumnExpression[UUID] | UUID

OwnMembership = aliased(CircleMember)
OwnParticipation = aliased(Participant)
PeerParticipation = aliased(Participant)


def select_circle_peer_ids(user_id: UserIdExpression) -> SelectOfScalar[UUID]:
    return (
        select(CircleMember.user_id)
        .join(OwnMembership, col(OwnMembership.circle_id) == CircleMember.circle_id)
        .where(col(OwnMembership.user_id) == user_id, col(CircleMember.user_id) != user_id)
        .correlate_except(CircleMember, OwnMembership)
    )


def select_outing_peer_ids(user_id: UserIdExpression) -> SelectOfScalar[UUID]:
    return (
        select(PeerParticipation.user_id)
        .join(OwnParticipation, col(OwnParticipation.outing_id) == PeerParticipation.outing_id)
        .where(col(OwnParticipation.user_id) == user_id, col(PeerParticipation.user_id) != user_id)
        .correlate_except(PeerParticipation, OwnParticipation)
    )


def are_circle_peers(
    first_id: UserIdExpression, second_id: UserIdExpression
) -> ColumnElement[bool]:
    return select_circle_peer_ids(first_id).where(col(CircleMember.user_id) == second_id).exists()


def are_outing_peers(
    first_id: UserIdExpression, second_id: UserIdExpression
) -> ColumnElement[bool]:
    peer_ids = select_outing_peer_ids(first_id)
    return peer_ids.where(col(PeerParticipation.user_id) == second_id).exists()


def is_pair_in_any_order(
    columns: tuple[SQLColumnExpression[Any], SQLColumnExpression[Any]],
    user_id: UUID,
    other_ids: Collection[UUID],
) -> ColumnElement[bool]:
    """Whether one of `columns` is `user_id`, and the other is among `other_ids`."""
    first, second = columns
    return or_(
        (first == user_id) & second.in_(other_ids), (second == user_id) & first.in_(other_ids)
    )


def has_contact_row(
    owner_id: UserIdExpression, contact_id: UserIdExpression, condition: ColumnElement[bool]
) -> ColumnElement[bool]:
    return (
        exists()
        .where(col(Contact.owner_id) == owner_id, col(Contact.contact_id) == contact_id, condition)
        .correlate_except(Contact)
    )


def is_neither_blocked(
    first_id: UserIdExpression, second_id: UserIdExpression
) -> ColumnElement[bool]:
    is_block = col(Contact.state) == ContactState.BLOCKED
    has_first_blocked = has_contact_row(first_id, second_id, is_block)
    has_second_blocked = has_contact_row(second_id, first_id, is_block)
    return ~has_first_blocked & ~has_second_blocked


def find_circle_peer_ids(session: Session, user_id: UUID) -> set[UUID]:
    """Return the other members of every circle of `user_id`."""
    return set(session.exec(select_circle_peer_ids(user_id)))


def find_parent_ids(session: Session, child_id: UUID) -> set[UUID]:
    """Return every parent of the circle of `child_id`."""
    peer_ids = select_circle_peer_ids(child_id)
    return set(session.exec(peer_ids.where(CircleMember.role == CircleRole.PARENT)))


def find_contact_ids(
    session: Session, user_id: UUID, state: ContactState = ContactState.ACCEPTED
) -> set[UUID]:
    return set(session.exec(select(Contact.contact_id).filter_by(owner_id=user_id, state=state)))


def find_blocked_ids(session: Session, user_id: UUID) -> set[UUID]:
    """Return the users who blocked `user_id` or are blocked by `user_id`."""
    blocks = session.exec(
        select(Contact.owner_id, Contact.contact_id).where(
            Contact.state == ContactState.BLOCKED,
            or_(Contact.owner_id == user_id, Contact.contact_id == user_id),
        )
    )
    return {contact_id if owner_id == user_id else owner_id for owner_id, contact_id in blocks}


def find_related_user_ids(session: Session, user_id: UUID) -> set[UUID]:
    """Return everyone who shares a circle, an outing or a contact row with `user_id`."""
    statement = union(
        select_circle_peer_ids(user_id),
        select_outing_peer_ids(user_id),
        select(Contact.contact_id).where(Contact.owner_id == user_id),
        select(Contact.owner_id).where(Contact.contact_id == user_id),
    )
    return set(session.scalars(statement))

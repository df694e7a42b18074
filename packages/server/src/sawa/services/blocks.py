"""Blocks and unblocks a user. Visibility and invitation rules read the block in both directions."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, select

from sawa.errors.base import NotFoundError
from sawa.errors.circles import CircleMemberBlockError
from sawa.models.approvals import Approval
from sawa.models.contacts import Contact, ContactState
from sawa.models.outings import Outing, Participant, ParticipantStatus
from sawa.models.shares import LocationShare
from sawa.schemas.contacts import BlockRequest
from sawa.schemas.resources import ResourceName
from sawa.services.approvals.requests import delete_approvals
from sawa.services.circles.access import find_circle_ids
from sawa.services.circles.removal import end_membership
from sawa.services.contacts import remove_contact
from sawa.services.events import publish_change
from sawa.services.notifications.delivery import withdraw_notifications_between
from sawa.services.outings.participation import remove_participant
from sawa.services.relationships import (
    find_contact_ids,
    find_related_user_ids,
    is_pair_in_any_order,
)
from sawa.services.shares.lifecycle import remove_from_audiences
from sawa.services.shares.lock import acquire_sharing_lock


def cancel_withheld_invitations_between(session: Session, first_id: UUID, second_id: UUID) -> None:
    columns = (col(Outing.organiser_id), col(Approval.other_user_id))
    delete_approvals(
        session,
        col(Outing.id) == Approval.outing_id,
        is_pair_in_any_order(columns, first_id, [second_id]),
    )


def cancel_unanswered_invitations_between(
    session: Session, first_id: UUID, second_id: UUID, now: datetime
) -> None:
    columns = (col(Outing.organiser_id), col(Participant.user_id))
    invitees = session.exec(
        select(Participant)
        .join(Outing)
        .where(
            Participant.status == ParticipantStatus.INVITED,
            Outing.closes_at > now,
            is_pair_in_any_order(columns, first_id, [second_id]),
        )
    )
    for invitee in invitees.all():
        remove_participant(session, invitee, now)


def block_user(
    session: Session, user_id: UUID, other_id: UUID, request: BlockRequest, now: datetime
) -> None:
    acquire_sharing_lock(session)
    if other_id in find_contact_ids(session, user_id, ContactState.BLOCKED):
        return
    if other_id not in find_related_user_ids(session, user_id):
        raise NotFoundError(f"User {other_id} is unknown to the caller")
    shared_circle_ids = find_circle_ids(session, user_id) & find_circle_ids(session, other_id)
    if shared_circle_ids and not request.leave_shared_circles:
        raise CircleMemberBlockError(f"User {other_id} shares a circle; set leaveSharedCircles")
    for circle_id in shared_circle_ids:
        end_membership(session, circle_id, user_id, now)
    remove_contact(session, user_id, other_id)
    session.merge(
        Contact(owner_id=user_id, contact_id=other_id, state=ContactState.BLOCKED, created_at=now)
    )
    cancel_withheld_invitations_between(session, user_id, other_id)
    cancel_unanswered_invitations_between(session, user_id, other_id, now)
    remove_from_audiences(session, other_id, col(LocationShare.user_id) == user_id)
    withdraw_notifications_between(session, user_id, [other_id])
    publish_change(session, [user_id, other_id], *ResourceName)


def unblock_user(session: Session, user_id: UUID, other_id: UUID) -> None:
    result = session.exec(
        delete(Contact).filter_by(owner_id=user_id, contact_id=other_id, state=ContactState.BLOCKED)
    )
    if result.rowcount:
        publish_change(session, [user_id, other_id], *ResourceName)

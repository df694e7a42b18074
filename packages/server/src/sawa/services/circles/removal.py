"""Ends a membership, and with it everything that the membership gave access to."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, select

from sawa.errors.circles import ChildrenRemainError, ChildRestrictedError
from sawa.models.approvals import Approval, ApprovalKind
from sawa.models.chat import ConversationType
from sawa.models.circles import Circle, CircleMember, CircleRole
from sawa.models.join_codes import ChildInvite, InviteCode
from sawa.models.outings import Outing, Participant
from sawa.models.shares import LocationShare
from sawa.models.users import User, UserRole
from sawa.services.chat.notifications import withdraw_group_notification
from sawa.services.circles.access import find_member_ids, require_parent
from sawa.services.circles.membership import publish_circle_change
from sawa.services.errands.cleanup import detach_from_errands
from sawa.services.notifications.delivery import (
    withdraw_notifications,
    withdraw_notifications_between,
)
from sawa.services.outings.child_consent import find_missing_consents
from sawa.services.outings.participation import leave_outing
from sawa.services.relationships import find_circle_peer_ids
from sawa.services.saved_destinations.viewers import delete_saved_viewers_between
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.shares.visibility import is_share_open


def require_no_children(session: Session, member: CircleMember) -> None:
    pending_ids = select(Approval.user_id).where(
        Approval.circle_id == member.circle_id, Approval.kind == ApprovalKind.CHILD_ACCOUNT
    )
    member_ids = find_member_ids(session, member.circle_id)
    is_in_circle = col(User.id).in_(member_ids) | col(User.id).in_(pending_ids)
    if session.exec(select(User.id).where(User.parent_id == member.user_id, is_in_circle)).first():
        raise ChildrenRemainError(f"Reassign or delete the children of {member.user_id} first")


def separate_audiences(
    session: Session, user_id: UUID, former_peer_ids: set[UUID], now: datetime
) -> None:
    """A common outing would otherwise keep former members seeing each other."""
    for share in session.exec(
        select(LocationShare).where(
            col(LocationShare.user_id).in_(former_peer_ids | {user_id}), is_share_open(now)
        )
    ):
        removed_ids = former_peer_ids if share.user_id == user_id else {user_id}
        share.audience = [viewer_id for viewer_id in share.audience if viewer_id not in removed_ids]


def separate_from_children(
    session: Session, user_id: UUID, former_peer_ids: set[UUID], now: datetime
) -> None:
    """Unlist `user_id` from the children's outings, or the children from the user's own."""
    child_outing_ids = (
        select(Participant.outing_id)
        .join(User)
        .where(col(User.id).in_(former_peer_ids), User.role == UserRole.CHILD)
        .correlate(None)
    )
    outings = session.exec(
        select(Outing)
        .join(Participant)
        .where(Participant.user_id == user_id, col(Outing.id).in_(child_outing_ids))
    )
    for outing in outings.all():
        for consent in find_missing_consents(session, outing.id, user_id):
            leaver_id = consent.child_id if outing.organiser_id == user_id else user_id
            leave_outing(session, leaver_id, outing.id, now)


def withdraw_approval_notifications(session: Session, circle_id: UUID, user_id: UUID) -> None:
    for approval_id in session.exec(select(Approval.id).filter_by(circle_id=circle_id)).all():
        withdraw_notifications(session, "approval_requested", approval_id, [user_id])


def transfer_or_delete_circle(session: Session, circle: Circle) -> None:
    """Pass `circle` to its longest-standing parent, or adult, who becomes a parent."""
    successor = session.exec(
        select(CircleMember)
        .where(CircleMember.circle_id == circle.id)
        .order_by(col(CircleMember.role), col(CircleMember.joined_at))
    ).first()
    if successor is None:
        session.delete(circle)
    else:
        successor.role = CircleRole.PARENT
        circle.owner_id = successor.user_id


def end_membership(session: Session, circle_id: UUID, user_id: UUID, now: datetime) -> None:
    """Do nothing for a user who is not a member, so that a retry succeeds."""
    acquire_sharing_lock(session)
    member = session.get(CircleMember, (circle_id, user_id))
    if member is None:
        return
    if member.role == CircleRole.CHILD:
        raise ChildRestrictedError("A child stays in the circle until the account is deleted")
    require_no_children(session, member)
    publish_circle_change(session, circle_id)
    session.delete(member)
    session.exec(delete(InviteCode).filter_by(circle_id=circle_id, owner_id=user_id))
    session.exec(delete(ChildInvite).filter_by(circle_id=circle_id, parent_id=user_id))
    former_peer_ids = find_member_ids(session, circle_id) - find_circle_peer_ids(session, user_id)
    separate_audiences(session, user_id, former_peer_ids, now)
    delete_saved_viewers_between(session, user_id, former_peer_ids)
    separate_from_children(session, user_id, former_peer_ids, now)
    withdraw_notifications_between(session, user_id, former_peer_ids)
    withdraw_approval_notifications(session, circle_id, user_id)
    withdraw_group_notification(session, user_id, ConversationType.CIRCLE, circle_id)
    detach_from_errands(session, user_id)
    circle = session.get_one(Circle, circle_id)
    if circle.owner_id == user_id:
        transfer_or_delete_circle(session, circle)


def remove_member(
    session: Session, caller_id: UUID, circle_id: UUID, user_id: UUID, now: datetime
) -> None:
    """Let the caller leave, or a parent remove another adult."""
    acquire_sharing_lock(session)
    if user_id != caller_id:
        require_parent(session, circle_id, caller_id)
    end_membership(session, circle_id, user_id, now)

"""Creates and deletes approval requests, and keeps the parents who decide them informed."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, or_, select

from sawa.models.approvals import Approval, ApprovalKind
from sawa.models.circles import CircleMember, CircleRole
from sawa.models.users import User
from sawa.schemas.circles import ApprovalRequestedNotification
from sawa.schemas.resources import ResourceName
from sawa.services.accounts.profiles import require_display_name
from sawa.services.events import publish_change
from sawa.services.notifications.delivery import notify_users, withdraw_notifications
from sawa.services.relationships import is_neither_blocked

# Any parent of the circle decides the other kinds.
OWN_PARENT_KINDS = [ApprovalKind.CHILD_ACCOUNT, ApprovalKind.CHILD_DEVICE]

IS_APPROVER = and_(
    col(User.id) == Approval.user_id,
    col(CircleMember.circle_id) == Approval.circle_id,
    col(CircleMember.role) == CircleRole.PARENT,
    or_(col(Approval.kind).not_in(OWN_PARENT_KINDS), col(User.parent_id) == CircleMember.user_id),
    is_neither_blocked(col(Approval.user_id), col(CircleMember.user_id)),
)


def find_approver_ids(session: Session, approval: Approval) -> set[UUID]:
    return set(
        session.exec(select(CircleMember.user_id).where(IS_APPROVER, Approval.id == approval.id))
    )


def request_approval(session: Session, approval: Approval) -> None:
    """Store `approval` and notify its approvers, unless the same request is already waiting."""
    request_key = approval.model_dump(exclude={"id", "created_at"})
    if session.exec(select(Approval).filter_by(**request_key)).first():
        return
    session.add(approval)
    approver_ids = find_approver_ids(session, approval)
    name = require_display_name(session.get_one(User, approval.user_id))
    notify_users(
        session,
        approver_ids,
        ApprovalRequestedNotification(kind=approval.kind, name=name),
        actor_id=approval.user_id,
        subject_id=approval.id,
        now=approval.created_at,
    )
    publish_change(session, approver_ids, ResourceName.APPROVALS)


def delete_approvals(session: Session, *conditions: ColumnElement[bool]) -> None:
    for approval in session.exec(select(Approval).where(*conditions)).all():
        withdraw_notifications(session, "approval_requested", approval.id)
        publish_change(session, find_approver_ids(session, approval), ResourceName.APPROVALS)
        session.delete(approval)
    session.flush()

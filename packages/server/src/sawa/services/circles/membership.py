"""Creates, lists and renames circles, and adds and promotes their members."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from sawa.errors.base import LimitReachedError
from sawa.errors.circles import ChildRestrictedError, CircleJoinRefusedError
from sawa.models.approvals import Approval, ApprovalKind
from sawa.models.circles import Circle, CircleMember, CircleRole
from sawa.models.users import User
from sawa.schemas.circles import (
    CircleCreateRequest,
    CircleJoinedNotification,
    CircleMemberResponse,
    CircleResponse,
)
from sawa.schemas.contacts import RedemptionOutcome
from sawa.schemas.resources import ResourceName
from sawa.services.accounts.profiles import require_display_name
from sawa.services.approvals.requests import request_approval
from sawa.services.circles.access import (
    find_circle_ids,
    find_member_ids,
    require_adult,
    require_member,
    require_parent,
)
from sawa.services.events import publish_change
from sawa.services.notifications.delivery import notify_users
from sawa.services.relationships import find_blocked_ids
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.user_summaries import build_user_summaries

MAX_MEMBER_COUNT = 30
MAX_CIRCLE_COUNT = 10


def publish_circle_change(session: Session, circle_id: UUID) -> None:
    """Membership decides access to nearly every resource."""
    publish_change(session, find_member_ids(session, circle_id), *ResourceName)


def list_circles(session: Session, user_id: UUID) -> list[CircleResponse]:
    circles = session.exec(
        select(Circle)
        .join(CircleMember)
        .where(CircleMember.user_id == user_id)
        .order_by(col(CircleMember.joined_at))
    ).all()
    members = session.exec(
        select(CircleMember, User.parent_id)
        .join(User)
        .where(col(CircleMember.circle_id).in_([circle.id for circle in circles]))
        .order_by(col(CircleMember.role), col(CircleMember.joined_at))
    ).all()
    users = build_user_summaries(session, user_id, {member.user_id for member, _ in members})
    members_by_circle_id = defaultdict(list)
    for member, parent_id in members:
        members_by_circle_id[member.circle_id].append(
            CircleMemberResponse(
                **member.model_dump(), user=users[member.user_id], parent_id=parent_id
            )
        )
    return [
        CircleResponse(**circle.model_dump(), members=members_by_circle_id[circle.id])
        for circle in circles
    ]


def add_member(
    session: Session, circle_id: UUID, user_id: UUID, role: CircleRole, now: datetime
) -> None:
    if len(find_member_ids(session, circle_id)) >= MAX_MEMBER_COUNT:
        raise LimitReachedError("members of a circle", MAX_MEMBER_COUNT)
    if len(find_circle_ids(session, user_id)) >= MAX_CIRCLE_COUNT:
        raise LimitReachedError("circles of a user", MAX_CIRCLE_COUNT)
    session.add(CircleMember(circle_id=circle_id, user_id=user_id, role=role, joined_at=now))
    publish_circle_change(session, circle_id)


def create_circle(
    session: Session, user: User, request: CircleCreateRequest, now: datetime
) -> None:
    require_adult(user)
    require_display_name(user)
    acquire_sharing_lock(session)
    if session.get(Circle, request.id):
        require_member(session, request.id, user.id)
        return
    session.add(Circle(id=request.id, name=request.name, owner_id=user.id, created_at=now))
    add_member(session, request.id, user.id, CircleRole.PARENT, now)


def rename_circle(session: Session, user_id: UUID, circle_id: UUID, name: str) -> None:
    require_parent(session, circle_id, user_id)
    session.get_one(Circle, circle_id).name = name
    publish_circle_change(session, circle_id)


def request_membership(
    session: Session, user: User, circle_id: UUID, now: datetime
) -> RedemptionOutcome:
    require_adult(user)
    if session.get(CircleMember, (circle_id, user.id)):
        return RedemptionOutcome.ALREADY_MEMBER
    request_approval(
        session,
        Approval(
            kind=ApprovalKind.CIRCLE_JOIN, circle_id=circle_id, user_id=user.id, created_at=now
        ),
    )
    return RedemptionOutcome.CIRCLE_JOIN_REQUESTED


def admit_adult(
    session: Session, circle_id: UUID, user_id: UUID, approver_id: UUID, now: datetime
) -> None:
    if find_blocked_ids(session, user_id) & find_member_ids(session, circle_id):
        # A block is silent, so the error does not give it as the reason.
        raise CircleJoinRefusedError(f"User {user_id} cannot join circle {circle_id}")
    add_member(session, circle_id, user_id, CircleRole.ADULT, now)
    circle_name = session.get_one(Circle, circle_id).name
    content = CircleJoinedNotification(circle_id=circle_id, circle_name=circle_name)
    notify_users(session, [user_id], content, actor_id=approver_id, subject_id=circle_id, now=now)


def promote_member(session: Session, parent_id: UUID, circle_id: UUID, user_id: UUID) -> None:
    acquire_sharing_lock(session)
    require_parent(session, circle_id, parent_id)
    member = require_member(session, circle_id, user_id)
    if member.role == CircleRole.CHILD:
        raise ChildRestrictedError(f"User {user_id} has role child")
    member.role = CircleRole.PARENT
    publish_circle_change(session, circle_id)

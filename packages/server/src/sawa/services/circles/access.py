"""Checks a user's standing in a circle."""

from uuid import UUID

from sqlmodel import Session, select

from sawa.errors.base import NotFoundError
from sawa.errors.circles import ChildRestrictedError, ParentRequiredError
from sawa.models.circles import CircleMember, CircleRole
from sawa.models.users import User, UserRole


def require_adult(user: User) -> None:
    if user.role == UserRole.CHILD:
        raise ChildRestrictedError("The caller has role child")


def require_member(session: Session, circle_id: UUID, user_id: UUID) -> CircleMember:
    member = session.get(CircleMember, (circle_id, user_id))
    if member is None:
        raise NotFoundError(f"User {user_id} is not a member of circle {circle_id}")
    return member


def require_parent(session: Session, circle_id: UUID, user_id: UUID) -> None:
    if require_member(session, circle_id, user_id).role != CircleRole.PARENT:
        raise ParentRequiredError(f"User {user_id} is not a parent of circle {circle_id}")


def find_member_ids(session: Session, circle_id: UUID) -> set[UUID]:
    return set(
        session.exec(select(CircleMember.user_id).where(CircleMember.circle_id == circle_id))
    )


def find_circle_ids(session: Session, user_id: UUID) -> set[UUID]:
    return set(session.exec(select(CircleMember.circle_id).where(CircleMember.user_id == user_id)))


def get_child_circle_id(session: Session, child_id: UUID) -> UUID:
    circle_id = session.exec(
        select(CircleMember.circle_id).where(
            CircleMember.user_id == child_id, CircleMember.role == CircleRole.CHILD
        )
    ).first()
    if circle_id is None:
        raise NotFoundError(f"User {child_id} is not a child of a circle")
    return circle_id

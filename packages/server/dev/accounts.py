"""Creates accounts and relationships directly, without codes or approvals."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from itertools import permutations
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlmodel import Session

from sawa.errors.base import NotFoundError
from sawa.models.circles import Circle, CircleRole
from sawa.models.contacts import Contact, ContactState
from sawa.models.sessions import DeviceSession
from sawa.models.users import User, UserRole, UserStatus
from sawa.schemas.circles import CircleCreateRequest
from sawa.schemas.sign_in import SignInResponse
from sawa.services.accounts.device_sessions import create_device_session
from sawa.services.accounts.profiles import register_user
from sawa.services.accounts.sign_in import build_sign_in_response
from sawa.services.circles.membership import add_member, create_circle
from sawa.services.contacts import CONTACT_RESOURCES
from sawa.services.events import publish_change


def get_user(session: Session, user_id: UUID) -> User:
    user = session.get(User, user_id)
    if user is None or user.status == UserStatus.DELETED:
        raise NotFoundError(f"User {user_id} does not exist")
    return user


def sign_in_as(
    session: Session, user_id: UUID, device_name: str, secret_key: SecretStr, now: datetime
) -> SignInResponse:
    session_id = uuid4()
    create_device_session(session, session_id, get_user(session, user_id), device_name, now)
    session.get_one(DeviceSession, session_id).is_pending = False
    return build_sign_in_response(session, session_id, secret_key)


def connect_contacts(session: Session, user_ids: Sequence[UUID], now: datetime) -> None:
    for owner_id, contact_id in permutations(user_ids, 2):
        state = ContactState.ACCEPTED
        session.merge(
            Contact(owner_id=owner_id, contact_id=contact_id, state=state, created_at=now)
        )
    publish_change(session, user_ids, *CONTACT_RESOURCES)


def create_family_circle(
    session: Session,
    circle: CircleCreateRequest,
    parent_ids: Sequence[UUID],
    adult_ids: Iterable[UUID],
    now: datetime,
) -> None:
    """The first of `parent_ids` owns the circle."""
    create_circle(session, get_user(session, parent_ids[0]), circle, now)
    for parent_id in parent_ids[1:]:
        add_member(session, circle.id, parent_id, CircleRole.PARENT, now)
    for adult_id in adult_ids:
        add_member(session, circle.id, adult_id, CircleRole.ADULT, now)


def register_child(session: Session, circle_id: UUID, child: User, now: datetime) -> None:
    """Store `child` as an approved child of the circle's owner."""
    circle = session.get(Circle, circle_id)
    if circle is None:
        raise NotFoundError(f"Circle {circle_id} does not exist")
    child.role = UserRole.CHILD
    child.parent_id = circle.owner_id
    register_user(session, child)
    add_member(session, circle_id, child.id, CircleRole.CHILD, now)

"""What parents do to a child's account: manage its phone and contacts, reassign or delete it."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete

from sawa.errors.base import NotFoundError
from sawa.models.circles import CircleRole
from sawa.models.join_codes import ChildInvite
from sawa.models.sessions import DeviceSession
from sawa.models.users import User, UserRole, UserStatus
from sawa.schemas.resources import ResourceName
from sawa.schemas.users import UserSummary
from sawa.services.accounts.deletion import erase_account
from sawa.services.accounts.device_sessions import revoke_sessions
from sawa.services.accounts.lock import acquire_account_lock
from sawa.services.circles.access import get_child_circle_id, require_parent
from sawa.services.circles.membership import add_member, publish_circle_change
from sawa.services.contacts import remove_contact
from sawa.services.events import publish_change
from sawa.services.relationships import find_contact_ids, find_parent_ids
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.user_summaries import list_user_summaries_by_name


def get_own_child(session: Session, parent_id: UUID, child_id: UUID) -> User:
    child = session.get(User, child_id)
    if child is None or child.parent_id != parent_id:
        raise NotFoundError(f"User {child_id} is not the caller's child")
    return child


def get_circle_child(session: Session, parent_id: UUID, child_id: UUID) -> User:
    """Return a child of any circle in which `parent_id` is a parent."""
    child = session.get(User, child_id)
    if not (
        child and child.role == UserRole.CHILD and parent_id in find_parent_ids(session, child_id)
    ):
        raise NotFoundError(f"User {child_id} is not a child of a circle that the caller parents")
    return child


def approve_child_device(
    session: Session, child: User, circle_id: UUID, session_id: UUID, now: datetime
) -> None:
    """Make `session_id` the child's only session, and activate the account if it is new."""
    revoke_sessions(session, child.id, now, col(DeviceSession.id) != session_id)
    session.get_one(DeviceSession, session_id).is_pending = False
    if child.status == UserStatus.PENDING_APPROVAL:
        child.status = UserStatus.ACTIVE
        add_member(session, circle_id, child.id, CircleRole.CHILD, now)
    publish_change(session, [session_id], ResourceName.PROFILE)


def revoke_child_sessions(session: Session, parent_id: UUID, child_id: UUID, now: datetime) -> None:
    revoke_sessions(session, get_circle_child(session, parent_id, child_id).id, now)


def list_child_contacts(session: Session, parent_id: UUID, child_id: UUID) -> list[UserSummary]:
    child = get_circle_child(session, parent_id, child_id)
    return list_user_summaries_by_name(session, parent_id, find_contact_ids(session, child.id))


def remove_child_contact(
    session: Session, parent_id: UUID, child_id: UUID, contact_id: UUID
) -> None:
    """Withdraw the approval: a new request between the two needs a new one."""
    acquire_sharing_lock(session)
    remove_contact(session, get_circle_child(session, parent_id, child_id).id, contact_id)


def reassign_child(
    session: Session, parent_id: UUID, child_id: UUID, new_parent_id: UUID, now: datetime
) -> None:
    """The previous parent's device codes become void, with any phone that awaits approval."""
    acquire_sharing_lock(session)
    if get_circle_child(session, parent_id, child_id).parent_id == new_parent_id:
        return
    child = get_own_child(session, parent_id, child_id)
    circle_id = get_child_circle_id(session, child_id)
    require_parent(session, circle_id, new_parent_id)
    child.parent_id = new_parent_id
    session.exec(delete(ChildInvite).filter_by(child_id=child_id))
    revoke_sessions(session, child_id, now, col(DeviceSession.is_pending).is_(True))
    publish_circle_change(session, circle_id)


def delete_child(session: Session, parent_id: UUID, child_id: UUID, now: datetime) -> None:
    user = session.get(User, child_id)
    if user and user.status == UserStatus.DELETED:
        return
    acquire_account_lock(session, get_own_child(session, parent_id, child_id).id)
    acquire_sharing_lock(session)
    # Read again, since the child may have been reassigned while this waited for the locks.
    erase_account(session, get_own_child(session, parent_id, child_id), now)

"""Creates, lists and revokes the sessions of a user's devices."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete, select

from sawa.models.approvals import Approval
from sawa.models.sessions import DeviceSession
from sawa.models.shares import LocationShare
from sawa.models.users import User, UserRole
from sawa.schemas.resources import ResourceName
from sawa.schemas.sign_in import DeviceSessionResponse
from sawa.services.accounts.authentication import SESSION_IDLE_TIMEOUT, Caller
from sawa.services.approvals.requests import delete_approvals
from sawa.services.events import close_sockets, publish_change
from sawa.services.shares.lifecycle import stop_shares
from sawa.services.shares.lock import acquire_sharing_lock


def create_device_session(
    session: Session, session_id: UUID, user: User, device_name: str, now: datetime
) -> None:
    """Store a session. A child's is pending until the parent approves it."""
    device_session = DeviceSession(
        id=session_id,
        user_id=user.id,
        device_name=device_name,
        is_pending=user.role == UserRole.CHILD,
        created_at=now,
        last_used_at=now,
    )
    session.add(device_session)
    session.flush()
    publish_change(session, [user.id], ResourceName.SESSIONS)


def list_device_sessions(session: Session, caller: Caller) -> list[DeviceSessionResponse]:
    device_sessions = session.exec(
        select(DeviceSession)
        .where(DeviceSession.user_id == caller.user.id, ~col(DeviceSession.is_pending))
        .order_by(col(DeviceSession.id) != caller.session_id, col(DeviceSession.created_at))
    )
    return [
        DeviceSessionResponse(
            **device_session.model_dump(), is_current=device_session.id == caller.session_id
        )
        for device_session in device_sessions
    ]


def revoke_sessions(
    session: Session, user_id: UUID, now: datetime, *conditions: ColumnElement[bool]
) -> None:
    """Sign out the devices of `user_id` that match `conditions`, and stop their shares."""
    acquire_sharing_lock(session)
    statement = select(DeviceSession.id).where(DeviceSession.user_id == user_id, *conditions)
    session_ids = session.exec(statement).all()
    stop_shares(session, now, col(LocationShare.session_id).in_(session_ids))
    delete_approvals(session, col(Approval.session_id).in_(session_ids))
    session.exec(delete(DeviceSession).where(col(DeviceSession.id).in_(session_ids)))
    close_sockets(session, session_ids)
    publish_change(session, [user_id], ResourceName.SESSIONS)


def revoke_session(session: Session, user_id: UUID, session_id: UUID, now: datetime) -> None:
    revoke_sessions(session, user_id, now, col(DeviceSession.id) == session_id)


def delete_idle_sessions(session: Session, now: datetime) -> None:
    is_idle = col(DeviceSession.last_used_at) <= now - SESSION_IDLE_TIMEOUT
    session.exec(delete(DeviceSession).where(is_idle))

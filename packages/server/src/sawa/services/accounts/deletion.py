"""Deletes an account. Only an empty user row stays, which outings and errands point to."""

from datetime import datetime

from sqlmodel import Session, SQLModel, bindparam, col, delete, exists, select

from sawa.models.approvals import Approval
from sawa.models.notifications import Notification
from sawa.models.outings import Outing, Participant
from sawa.models.sessions import DeviceSession, SignInChallenge
from sawa.models.users import User, UserStatus
from sawa.services.accounts.device_sessions import revoke_sessions
from sawa.services.accounts.lock import acquire_account_lock
from sawa.services.accounts.profiles import publish_profile_change
from sawa.services.approvals.requests import delete_approvals
from sawa.services.circles.access import find_circle_ids, require_adult
from sawa.services.circles.removal import end_membership
from sawa.services.errands.cleanup import detach_from_errands
from sawa.services.notifications.delivery import withdraw_matching_notifications
from sawa.services.outings.participation import remove_participant
from sawa.services.rate_limits import delete_rate_counters
from sawa.services.shares.lifecycle import remove_from_audiences
from sawa.services.shares.lock import acquire_sharing_lock

# Deletes what deleting the user row would cascade to, in every table.
DELETE_OWNED_ROWS_STATEMENT = select(1).add_cte(
    *(
        delete(table).where(foreign_key.parent == bindparam("deleted_id")).cte()
        for table in SQLModel.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id" and foreign_key.ondelete == "CASCADE"
    )
)


def erase_account(session: Session, user: User, now: datetime) -> None:
    acquire_sharing_lock(session)
    publish_profile_change(session, user.id)
    revoke_sessions(session, user.id, now)
    organised_outing_ids = select(Outing.id).where(Outing.organiser_id == user.id)
    delete_approvals(session, col(Approval.outing_id).in_(organised_outing_ids))
    for participant in session.exec(select(Participant).filter_by(user_id=user.id)).all():
        remove_participant(session, participant, now)
    delete_approvals(
        session, (col(Approval.user_id) == user.id) | (col(Approval.other_user_id) == user.id)
    )
    remove_from_audiences(session, user.id)
    session.exec(delete(SignInChallenge).filter_by(email=user.email))
    withdraw_matching_notifications(session, col(Notification.actor_id) == user.id)
    delete_rate_counters(session, user.id)
    session.flush()
    session.connection().execute(DELETE_OWNED_ROWS_STATEMENT, {"deleted_id": user.id})
    detach_from_errands(session, user.id)
    user.sqlmodel_update(User(id=user.id, status=UserStatus.DELETED, created_at=now))


def delete_own_account(session: Session, user: User, now: datetime) -> None:
    """Refuse a child, whose parent decides, and a parent whose children remain."""
    require_adult(user)
    acquire_account_lock(session, user.id)
    acquire_sharing_lock(session)
    for circle_id in find_circle_ids(session, user.id):
        end_membership(session, circle_id, user.id, now)
    erase_account(session, user, now)


def erase_expired_pending_children(session: Session, now: datetime) -> None:
    """The request for approval is deleted with the child's idle session, so nobody can decide."""
    statement = select(User).where(
        col(User.parent_id).is_not(None),
        User.status == UserStatus.PENDING_APPROVAL,
        ~exists().where(col(DeviceSession.user_id) == User.id),
    )
    for child in session.exec(statement).all():
        erase_account(session, child, now)

"""Signs the caller's device out."""

from datetime import datetime

from sqlmodel import Session

from sawa.models.users import UserStatus
from sawa.services.accounts.authentication import Caller
from sawa.services.accounts.deletion import erase_account
from sawa.services.accounts.device_sessions import revoke_session
from sawa.services.shares.lock import acquire_sharing_lock


def sign_out_caller(session: Session, caller: Caller, now: datetime) -> None:
    """Revoke the caller's session. An unapproved child could never return, so is erased."""
    acquire_sharing_lock(session)
    if caller.user.status == UserStatus.PENDING_APPROVAL:
        erase_account(session, caller.user, now)
    else:
        revoke_session(session, caller.user.id, caller.session_id, now)

"""The advisory lock that orders position batches against changes of who sees what.

Take it before the first write, and make no external call while it is held.
"""

from sqlmodel import Session, func, select

from sawa.database.locks import LockId

EXCLUSIVE_LOCK_STATEMENT = select(func.pg_advisory_xact_lock(LockId.SHARING.value))
SHARED_LOCK_STATEMENT = select(func.pg_advisory_xact_lock_shared(LockId.SHARING.value))


def acquire_sharing_lock(session: Session) -> None:
    """Lock before changing a share, a participant, an outing, a membership or a contact."""
    if session.info.get("has_sharing_lock"):
        return
    session.connection().execute(EXCLUSIVE_LOCK_STATEMENT)
    session.info["has_sharing_lock"] = True
    # Rows that were loaded while waiting may have changed.
    session.flush()
    session.expire_all()


def acquire_shared_sharing_lock(session: Session) -> None:
    """Lock before storing or broadcasting what depends on who sees what, such as a position."""
    session.connection().execute(SHARED_LOCK_STATEMENT)

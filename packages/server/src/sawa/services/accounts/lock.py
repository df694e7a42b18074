"""The advisory lock that orders a user's requests against the deletion of their account.

The user row outlives a deletion, so no foreign key refuses a write that authenticated earlier.
Take this lock before the sharing lock.
"""

from uuid import UUID

from sqlmodel import Session, text

# Locks with two 32-bit keys are independent of those with one key, which LockId names.
EXCLUSIVE_LOCK_STATEMENT = text("SELECT pg_advisory_xact_lock(0, uuid_hash(:user_id))")
SHARED_LOCK_STATEMENT = text("SELECT pg_advisory_xact_lock_shared(0, uuid_hash(:user_id))")


def acquire_account_lock(session: Session, user_id: UUID) -> None:
    """Lock before deleting the account of `user_id`."""
    session.connection().execute(EXCLUSIVE_LOCK_STATEMENT, {"user_id": user_id})


def acquire_shared_account_lock(session: Session, user_id: UUID) -> None:
    """Lock before authenticating a request of `user_id` that may write."""
    session.connection().execute(SHARED_LOCK_STATEMENT, {"user_id": user_id})

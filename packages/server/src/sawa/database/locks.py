"""PostgreSQL advisory locks."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum, unique

from sqlalchemy import Engine
from sqlmodel import func, select


@unique
class LockId(IntEnum):
    SHARING = 1
    ESTIMATE_JOB = 2
    TRAFFIC_JOB = 3
    ROAD_REPORTS = 4
    EMAIL_JOB = 5


@contextmanager
def try_lock(engine: Engine, lock_id: LockId) -> Iterator[bool]:
    """Yield whether the lock was free. It spans transactions and dies with the process."""
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        is_acquired = bool(connection.scalar(select(func.pg_try_advisory_lock(lock_id.value))))
        try:
            yield is_acquired
        finally:
            if is_acquired:
                connection.execute(select(func.pg_advisory_unlock(lock_id.value)))

"""The connection pool and the transaction boundary."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine
from sqlmodel import Session, create_engine

POOL_SIZE = 20
# Below POOL_SIZE, so that position batches and rate counters still get a connection.
MAX_CONCURRENT_REQUEST_TRANSACTIONS = 12
CONNECT_TIMEOUT_SECONDS = 5
IDLE_TRANSACTION_TIMEOUT_SECONDS = 30


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        database_url,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": (
                "-c timezone=UTC -c jit=off "
                f"-c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_SECONDS}s"
            ),
        },
    )


@contextmanager
def open_transaction(engine: Engine) -> Iterator[Session]:
    """Yield a session that commits on success and rolls back on an exception."""
    with Session(engine, expire_on_commit=False) as session, session.begin():
        yield session

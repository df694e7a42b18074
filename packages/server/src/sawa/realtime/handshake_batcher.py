"""Authenticates the sockets that open together with two queries, as after a restart."""

import asyncio
from typing import NamedTuple
from uuid import UUID

from sawa.database.engine import open_transaction
from sawa.runtime import Runtime
from sawa.schemas.events import NotificationEvent
from sawa.services.accounts.authentication import authenticate_sessions
from sawa.services.notifications.delivery import load_unconfirmed_notifications


class Handshake(NamedTuple):
    is_pending: bool
    unconfirmed_notifications: list[NotificationEvent]


def load_handshakes(runtime: Runtime, session_ids: list[UUID]) -> dict[UUID, Handshake]:
    now = runtime.clock.get_time()
    with open_transaction(runtime.engine) as session:
        callers = authenticate_sessions(session, session_ids, now)
        approved_ids = [caller.session_id for caller in callers if not caller.is_pending]
        notifications = load_unconfirmed_notifications(session, approved_ids, now)
    return {
        caller.session_id: Handshake(caller.is_pending, notifications.get(caller.session_id, []))
        for caller in callers
    }


class HandshakeBatcher:
    """One batch runs at a time. The sockets that open meanwhile form the next one."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._batch_lock = asyncio.Lock()
        self._next_session_ids: list[UUID] = []
        self._next_batch: asyncio.Task[dict[UUID, Handshake]] | None = None

    async def load_handshake(self, session_id: UUID) -> Handshake | None:
        """Return None if the session is revoked or expired."""
        self._next_session_ids.append(session_id)
        if self._next_batch is None:
            self._next_batch = asyncio.create_task(self._run_batch())
        handshakes = await asyncio.shield(self._next_batch)
        return handshakes.get(session_id)

    async def _run_batch(self) -> dict[UUID, Handshake]:
        async with self._batch_lock:
            session_ids, self._next_session_ids = self._next_session_ids, []
            self._next_batch = None
            return await asyncio.to_thread(load_handshakes, self._runtime, session_ids)

"""Keeps the newest fix of each device and writes them together, at a fixed interval."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy.exc import SQLAlchemyError

from sawa.database.engine import open_transaction
from sawa.database.event_channel import Delivery
from sawa.errors.outings import ShareClosedError
from sawa.realtime.connections import ConnectionRegistry
from sawa.runtime import Runtime
from sawa.schemas.errors import ErrorBody
from sawa.schemas.events import RefusalEvent
from sawa.schemas.shares import LocationFix
from sawa.services.outings.trips import record_detected_arrivals
from sawa.services.positions.batch import record_fixes
from sawa.services.positions.filters import clamp_fix_time, is_out_of_order

BATCH_INTERVAL_SECONDS = 0.05
NO_OPEN_SHARE_DETAIL = "This device has no open share"
REFUSAL_FRAME = RefusalEvent(
    event_id=None, error=ErrorBody.model_validate(ShareClosedError(NO_OPEN_SHARE_DETAIL))
).model_dump_json()

logger = logging.getLogger(__name__)


def write_batch(runtime: Runtime, fixes_by_session_id: dict[UUID, LocationFix]) -> set[UUID]:
    """Record the fixes and any arrivals, and return the devices that have no open share."""
    now = runtime.clock.get_time()
    with open_transaction(runtime.engine) as session:
        result = record_fixes(session, fixes_by_session_id, now)
    if result.arrived_share_ids:
        with open_transaction(runtime.engine) as session:
            record_detected_arrivals(session, result.arrived_share_ids, now)
    return result.refused_session_ids


def write_single_fix(runtime: Runtime, session_id: UUID, fix: LocationFix) -> None:
    clamp_fix_time(fix, runtime.clock.get_time())
    if write_batch(runtime, {session_id: fix}):
        raise ShareClosedError(NO_OPEN_SHARE_DETAIL)


class PositionBatcher:
    def __init__(self, runtime: Runtime, registry: ConnectionRegistry) -> None:
        self._runtime = runtime
        self._registry = registry
        self._fixes_by_session_id: dict[UUID, LocationFix] = {}
        self._has_fixes = asyncio.Event()

    def add_fix(self, session_id: UUID, fix: LocationFix) -> None:
        clamp_fix_time(fix, self._runtime.clock.get_time())
        queued_fix = self._fixes_by_session_id.get(session_id)
        if queued_fix is None or not is_out_of_order(fix, queued_fix.at):
            self._fixes_by_session_id[session_id] = fix
            self._has_fixes.set()

    async def run_forever(self) -> None:
        while await self._has_fixes.wait():
            await asyncio.gather(self._flush_fixes(), asyncio.sleep(BATCH_INTERVAL_SECONDS))

    async def _flush_fixes(self) -> None:
        fixes, self._fixes_by_session_id = self._fixes_by_session_id, {}
        self._has_fixes.clear()
        try:
            refused_ids = await asyncio.to_thread(write_batch, self._runtime, fixes)
        except SQLAlchemyError as error:
            # Each phone sends a newer fix within seconds. The message could quote coordinates.
            logger.warning("A batch of %d fixes was dropped: %s", len(fixes), type(error).__name__)
            return
        self._registry.dispatch_delivery(Delivery(list(map(str, refused_ids)), REFUSAL_FRAME))

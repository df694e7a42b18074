"""The per-process state that sockets and HTTP requests share."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Concatenate

from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from sawa.database.engine import MAX_CONCURRENT_REQUEST_TRANSACTIONS, open_transaction
from sawa.realtime.connections import ConnectionRegistry
from sawa.realtime.event_listener import EventListener
from sawa.realtime.handshake_batcher import HandshakeBatcher
from sawa.realtime.position_batcher import PositionBatcher
from sawa.realtime.routing_pool import RoutingPool
from sawa.runtime import Runtime


class Gateway:
    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.registry = ConnectionRegistry()
        self.listener = EventListener(runtime.engine.url, self.registry)
        self.handshake_batcher = HandshakeBatcher(runtime)
        self.position_batcher = PositionBatcher(runtime, self.registry)
        self.routing_pool = RoutingPool(runtime.router)
        # Requests wait here, not in threads: threads that wait for a pooled connection
        # would starve the requests that hold one.
        self.transaction_semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUEST_TRANSACTIONS)

    @asynccontextmanager
    async def run_background_tasks(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(self.listener.run_forever()),
                task_group.create_task(self.position_batcher.run_forever()),
            ]
            yield
            for task in tasks:
                task.cancel()

    async def call_service[**Params, Result](
        self,
        service: Callable[Concatenate[Session, Params], Result],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> Result:
        """Run `service` in its own transaction, off the event loop."""

        def run_transaction() -> Result:
            with open_transaction(self.runtime.engine) as session:
                return service(session, *args, **kwargs)

        async with self.transaction_semaphore:
            return await run_in_threadpool(run_transaction)

"""Bounds the threads that wait for the router, so that a hung router delays nothing else."""

import asyncio
from collections.abc import Callable
from typing import Concatenate

from fastapi.concurrency import run_in_threadpool

from sawa.adapters.routing import Router
from sawa.errors.routing import RoutingError

# Of the 40 threads that synchronous routes share.
MAX_CONCURRENT_ROUTING_CALLS = 8
QUEUE_TIMEOUT_SECONDS = 2


class RoutingPool:
    def __init__(self, router: Router) -> None:
        self._router = router
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_ROUTING_CALLS)

    async def call_router[**Params, Result](
        self,
        function: Callable[Concatenate[Router, Params], Result],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> Result:
        """Run `function` with the router, off the event loop. Hold no transaction meanwhile."""
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise RoutingError(f"Routing stayed busy for {QUEUE_TIMEOUT_SECONDS} s") from error
        try:
            return await run_in_threadpool(function, self._router, *args, **kwargs)
        finally:
            self._semaphore.release()

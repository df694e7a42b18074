"""`python -m dev.e2e_stack PREVIEW_PORT`: a seeded server of its own for one Playwright worker.

It prints {"apiUrl": ...} when it accepts requests, and cleans up on SIGTERM or when stdin closes.
"""

import json
import socket
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import replace
from threading import Thread

import uvicorn
from fastapi import FastAPI

from dev.application import create_development_app
from dev.clock import AdjustableClock
from dev.inbox import Inbox
from dev.sample_town.cache import install_sample_town
from dev.seed.database import seed_database
from dev.temporary_settings import create_temporary_settings, get_valhalla_port
from dev.thread_jobs import ThreadJobQueue, run_periodic_jobs
from sawa.database.engine import open_transaction
from sawa.region.commands import exit_on_error, interrupt_on_signals
from sawa.region.valhalla_config import LOOPBACK_HOST
from sawa.region.valhalla_process import run_valhalla
from sawa.runtime import create_runtime

# Longer than any test, so that the server never closes a connection that a client is reusing.
KEEP_ALIVE_TIMEOUT_SECONDS = 600
SHUTDOWN_TIMEOUT_SECONDS = 1


@contextmanager
def create_temporary_app(preview_port: int) -> Iterator[FastAPI]:
    with ExitStack() as exit_stack:
        settings = exit_stack.enter_context(create_temporary_settings())
        clock = AdjustableClock(settings.region_directory / "clock-offset")
        job_queue = ThreadJobQueue()
        runtime = replace(create_runtime(settings), clock=clock, job_queue=job_queue)
        job_queue.runtime = runtime
        exit_stack.callback(runtime.engine.dispose)

        region_files = install_sample_town(runtime.engine, settings)
        with open_transaction(runtime.engine) as session:
            seed_database(session, clock.get_time())

        inbox = Inbox(settings.smtp_port)
        inbox.start_server()
        exit_stack.callback(inbox.stop_server)
        exit_stack.enter_context(run_valhalla(region_files, get_valhalla_port(settings)))
        exit_stack.enter_context(run_periodic_jobs(runtime))
        yield create_development_app(runtime, clock, inbox, preview_port)


@contextmanager
def serve_app(app: FastAPI) -> Iterator[str]:
    """Serve `app` on a thread and a free port, and yield its URL."""
    config = uvicorn.Config(
        app,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    server = uvicorn.Server(config)
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        api_url = f"http://localhost:{listener.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield api_url
        finally:
            server.should_exit = True
            thread.join()


def run_stack(preview_port: int) -> None:
    with create_temporary_app(preview_port) as app, serve_app(app) as api_url:
        print(json.dumps({"apiUrl": api_url}), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    interrupt_on_signals()
    with exit_on_error(), suppress(KeyboardInterrupt):
        run_stack(preview_port=int(sys.argv[1]))

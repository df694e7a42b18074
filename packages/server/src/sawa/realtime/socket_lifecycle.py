"""Serves one socket from its handshake to its close."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from typing import Any

from fastapi import WebSocket, WebSocketDisconnect
from sqlalchemy.exc import OperationalError

from sawa.errors.base import ApplicationError, RateLimitedError, UnauthenticatedError
from sawa.realtime.client_events import handle_client_event, parse_client_event, parse_event_id
from sawa.realtime.connections import CloseCode, Connection
from sawa.realtime.gateway import Gateway
from sawa.realtime.token_bucket import TokenBucket
from sawa.schemas.errors import ErrorBody
from sawa.schemas.events import ReadyEvent, RefusalEvent, ServerEvent
from sawa.services.accounts.authentication import (
    decode_session_token,
)

MAX_FRAME_BURST = 60
MAX_FRAMES_PER_SECOND = 10
LISTENER_TIMEOUT_SECONDS = 5
CLOSE_TIMEOUT_SECONDS = 5


async def serve_socket(gateway: Gateway, websocket: WebSocket, token: str) -> None:
    # A phone cannot read the status of a refused handshake, but it can read a close code.
    await websocket.accept()
    try:
        claims = decode_session_token(token, gateway.runtime.settings.secret_key)
        await asyncio.wait_for(gateway.listener.is_listening.wait(), LISTENER_TIMEOUT_SECONDS)
        close_code = await run_connection(gateway, websocket, Connection(claims))
    except UnauthenticatedError:
        close_code = CloseCode.UNAUTHENTICATED
    except (OperationalError, TimeoutError):
        close_code = CloseCode.TRY_AGAIN_LATER
    except WebSocketDisconnect:
        return
    with suppress(WebSocketDisconnect, TimeoutError):
        await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


async def run_connection(
    gateway: Gateway, websocket: WebSocket, connection: Connection
) -> CloseCode:
    """Exchange frames until a close is requested, and return its code."""
    # Registered before authentication, so that no event or revocation falls between the two.
    gateway.registry.add_connection(connection)
    tasks: list[asyncio.Task[None]] = []
    try:
        handshake = await gateway.handshake_batcher.load_handshake(connection.claims.session_id)
        if handshake is None:
            return CloseCode.UNAUTHENTICATED
        if handshake.is_pending:
            gateway.registry.restrict_pending_connection(connection)
        ready_event = ReadyEvent(server_time=gateway.runtime.clock.get_time())
        initial_events: list[ServerEvent] = [ready_event, *handshake.unconfirmed_notifications]
        tasks.append(asyncio.create_task(write_frames(websocket, connection, initial_events)))
        tasks.append(asyncio.create_task(read_frames(gateway, websocket, connection)))
        futures: list[asyncio.Future[Any]] = [*tasks, connection.close_code]
        await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
        # The reader and the writer end only by raising.
        await asyncio.gather(*(task for task in tasks if task.done()))
        return connection.close_code.result()
    finally:
        gateway.registry.remove_connection(connection)
        for task in tasks:
            task.cancel()


async def write_frames(
    websocket: WebSocket, connection: Connection, initial_events: list[ServerEvent]
) -> None:
    for event in initial_events:
        await websocket.send_text(event.model_dump_json())
    while True:
        await websocket.send_text(await connection.outgoing_frames.get())


async def read_frames(gateway: Gateway, websocket: WebSocket, connection: Connection) -> None:
    rate_limiter = TokenBucket(MAX_FRAME_BURST, MAX_FRAMES_PER_SECOND)
    while True:
        message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        # A binary frame has no text, and is refused as invalid JSON.
        frame = message.get("text") or ""
        try:
            if not rate_limiter.take_token():
                raise RateLimitedError(
                    f"A socket may send {MAX_FRAMES_PER_SECOND} frames per second",
                    retry_after=timedelta(seconds=1),
                )
            await handle_client_event(gateway, connection, parse_client_event(frame))
        except ApplicationError as error:
            connection.send_event(
                RefusalEvent(event_id=parse_event_id(frame), error=ErrorBody.model_validate(error))
            )

"""The open sockets of this process, each with a bounded queue of outgoing frames."""

import asyncio
from collections import defaultdict
from enum import IntEnum

from sawa.database.event_channel import Delivery
from sawa.schemas.events import ServerEvent
from sawa.services.accounts.authentication import TokenClaims

MAX_QUEUED_FRAMES = 500


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


class Connection:
    def __init__(self, claims: TokenClaims) -> None:
        self.claims = claims
        self.is_pending = False
        self.outgoing_frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAMES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.Future()

    @property
    def recipient_ids(self) -> list[str]:
        session_id, user_id = str(self.claims.session_id), str(self.claims.user_id)
        return [session_id] if self.is_pending else [session_id, user_id]

    def send_frame(self, frame: str) -> None:
        """Queue `frame`. A client that has stopped reading is closed and resynchronises later."""
        try:
            self.outgoing_frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TRY_AGAIN_LATER)

    def send_event(self, event: ServerEvent) -> None:
        self.send_frame(event.model_dump_json())

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class ConnectionRegistry:
    def __init__(self) -> None:
        self._by_recipient_id: defaultdict[str, set[Connection]] = defaultdict(set)

    def add_connection(self, connection: Connection) -> None:
        for recipient_id in connection.recipient_ids:
            self._by_recipient_id[recipient_id].add(connection)

    def remove_connection(self, connection: Connection) -> None:
        for recipient_id in connection.recipient_ids:
            self._by_recipient_id[recipient_id].remove(connection)
            if not self._by_recipient_id[recipient_id]:
                del self._by_recipient_id[recipient_id]

    def restrict_pending_connection(self, connection: Connection) -> None:
        """Keep the user's events from a device that no parent has approved."""
        self.remove_connection(connection)
        connection.is_pending = True
        self.add_connection(connection)
        # Frames that were queued during authentication may be the user's.
        if not connection.outgoing_frames.empty():
            connection.outgoing_frames = asyncio.Queue()
            connection.request_close(CloseCode.TRY_AGAIN_LATER)

    def dispatch_delivery(self, delivery: Delivery) -> None:
        for recipient_id in delivery.recipient_ids:
            for connection in self._by_recipient_id.get(recipient_id, ()):
                if delivery.frame is None:
                    connection.request_close(CloseCode.UNAUTHENTICATED)
                elif not connection.close_code.done():
                    connection.send_frame(delivery.frame)

    def close_all_connections(self) -> None:
        for connections in self._by_recipient_id.values():
            for connection in connections:
                connection.request_close(CloseCode.TRY_AGAIN_LATER)

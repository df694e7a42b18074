"""Receives the events of all processes from PostgreSQL and passes them to local sockets."""

import asyncio
import logging

import psycopg
from sqlalchemy import URL

from sawa.database.engine import CONNECT_TIMEOUT_SECONDS
from sawa.database.event_channel import EVENT_CHANNEL, DeliveryDecoder
from sawa.realtime.connections import ConnectionRegistry

RECONNECT_DELAY_SECONDS = 0.5
KEEPALIVE_SECONDS = 10

logger = logging.getLogger(__name__)


class EventListener:
    def __init__(self, database_url: URL, registry: ConnectionRegistry) -> None:
        libpq_url = database_url.set(drivername="postgresql")
        self._conninfo = libpq_url.render_as_string(hide_password=False)
        self._registry = registry
        self.is_listening = asyncio.Event()

    async def run_forever(self) -> None:
        while True:
            try:
                await self._forward_events()
            except psycopg.OperationalError as error:
                logger.warning("Event listener lost its database connection: %s", error)
            self.is_listening.clear()
            # Events and revocations are missed from here on. Reconnecting clients
            # authenticate again and resynchronise.
            self._registry.close_all_connections()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_events(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._conninfo,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        ) as database_connection:
            await database_connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self.is_listening.set()
            decoder = DeliveryDecoder()
            async for notification in database_connection.notifies():
                for delivery in decoder.decode_payload(notification.payload):
                    self._registry.dispatch_delivery(delivery)

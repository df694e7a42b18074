"""Parses one client frame and calls its handler."""

from uuid import UUID

from pydantic import BaseModel, TypeAdapter, ValidationError

from sawa.errors.base import AccountPendingError, PayloadTooLargeError
from sawa.realtime.connections import Connection
from sawa.realtime.gateway import Gateway
from sawa.schemas.errors import build_invalid_input_error
from sawa.schemas.events import ClientEvent, PingEvent, PongEvent
from sawa.schemas.shares import PositionUpdateEvent
from sawa.services.chat.client_events import apply_chat_event

MAX_FRAME_LENGTH = 32_768

client_event_adapter: TypeAdapter[ClientEvent] = TypeAdapter(ClientEvent)


class IdentifiedEvent(BaseModel):
    id: UUID


def parse_client_event(frame: str) -> ClientEvent:
    if len(frame) > MAX_FRAME_LENGTH:
        raise PayloadTooLargeError(f"Frame length {len(frame)} exceeds {MAX_FRAME_LENGTH}")
    try:
        return client_event_adapter.validate_json(frame)
    except ValidationError as error:
        raise build_invalid_input_error(error.errors()) from None


def parse_event_id(frame: str) -> UUID | None:
    """Return the `id` of a refused frame, so that the client knows which one failed."""
    try:
        return IdentifiedEvent.model_validate_json(frame).id
    except ValidationError:
        return None


async def handle_client_event(gateway: Gateway, connection: Connection, event: ClientEvent) -> None:
    now = gateway.runtime.clock.get_time()
    match event:
        case PingEvent():
            connection.send_event(PongEvent(server_time=now))
        case _ if connection.is_pending:
            raise AccountPendingError
        case PositionUpdateEvent():
            gateway.position_batcher.add_fix(connection.claims.session_id, event)
        case _:
            await gateway.call_service(apply_chat_event, connection.claims, event, now)

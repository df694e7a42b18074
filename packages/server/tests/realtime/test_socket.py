"""Socket authentication, delivery and refusals."""

import asyncio
from uuid import uuid4

import pytest
from sqlmodel import Session, text

from sawa.database.event_channel import Delivery
from sawa.realtime.client_events import MAX_FRAME_LENGTH
from sawa.realtime.connections import MAX_QUEUED_FRAMES, CloseCode, Connection, ConnectionRegistry
from sawa.realtime.socket_lifecycle import MAX_FRAME_BURST
from sawa.schemas.resources import ResourceName
from sawa.services.accounts.authentication import TokenClaims
from sawa.services.events import publish_change
from tests.sockets import drain_events, open_socket, receive_close_code, receive_event


def terminate_other_database_connections(session):
    session.exec(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )


def test_socket_without_token_is_closed_as_unauthenticated(client):
    with client.websocket_connect("/socket") as socket:
        assert receive_close_code(socket) == CloseCode.UNAUTHENTICATED


def test_ping_is_answered_with_server_time(client, user):
    with open_socket(client, user) as socket:
        socket.send_json({"type": "ping"})

        assert socket.receive_json() == {"type": "pong", "serverTime": "2027-03-01T10:00:00Z"}


def test_event_is_not_delivered_to_other_users(client, session, user, outsider):
    with open_socket(client, outsider) as socket:
        publish_change(session, [user.id], ResourceName.OUTINGS)

        assert drain_events(session, socket, outsider) == []


def test_event_of_rolled_back_transaction_is_not_delivered(client, engine, session, user):
    with open_socket(client, user) as socket:
        with Session(engine) as transaction:
            publish_change(transaction, [user.id], ResourceName.OUTINGS)
            transaction.rollback()

        assert drain_events(session, socket, user) == []


def test_event_larger_than_notify_payload_limit_is_delivered(client, session, user):
    recipient_ids = [*(uuid4() for _ in range(1_000)), user.id]
    with open_socket(client, user) as socket:
        publish_change(session, recipient_ids, ResourceName.OUTINGS)

        assert socket.receive_json()["resources"] == ["outings"]


def test_new_socket_keeps_receiving_after_old_socket_closes(client, session, user):
    with open_socket(client, user) as old_socket, open_socket(client, user) as new_socket:
        old_socket.close()
        publish_change(session, [user.id], ResourceName.OUTINGS)

        assert new_socket.receive_json()["resources"] == ["outings"]


def test_lost_database_connection_makes_clients_reconnect(client, session, user):
    with open_socket(client, user) as socket:
        terminate_other_database_connections(session)

        assert receive_close_code(socket) == CloseCode.TRY_AGAIN_LATER


def test_delivery_resumes_after_database_connections_are_lost(client, session, user):
    with open_socket(client, user) as socket:
        terminate_other_database_connections(session)
        receive_close_code(socket)

    with open_socket(client, user) as socket:
        publish_change(session, [user.id], ResourceName.OUTINGS)

        assert socket.receive_json()["resources"] == ["outings"]


@pytest.mark.parametrize("frame", ["", "{", "[]", '{"type": "unknown"}'])
def test_malformed_frame_is_refused(client, user, frame):
    with open_socket(client, user) as socket:
        socket.send_text(frame)

        assert socket.receive_json()["error"]["code"] == "invalid_input"


def test_oversized_frame_is_refused_with_its_id(client, user):
    event_id = str(uuid4())
    with open_socket(client, user) as socket:
        socket.send_json({"type": "ping", "id": event_id, "padding": "x" * MAX_FRAME_LENGTH})

        refusal = socket.receive_json()

    assert (refusal["eventId"], refusal["error"]["code"]) == (event_id, "payload_too_large")


def test_frame_flood_is_refused(client, user):
    with open_socket(client, user) as socket:
        for _ in range(MAX_FRAME_BURST * 4):
            socket.send_json({"type": "ping"})

        assert receive_event(socket, "refusal")["error"]["code"] == "rate_limited"


def test_viewer_that_stops_reading_does_not_affect_other_viewers():
    frames = [str(index) for index in range(MAX_QUEUED_FRAMES * 2)]

    async def collect_frames():
        registry = ConnectionRegistry()
        stalled, reading = (Connection(TokenClaims(uuid4(), uuid4())) for _ in range(2))
        registry.add_connection(stalled)
        registry.add_connection(reading)
        recipient_ids = [str(stalled.claims.user_id), str(reading.claims.user_id)]
        received_frames = []
        for frame in frames:
            registry.dispatch_delivery(Delivery(recipient_ids, frame))
            received_frames.append(reading.outgoing_frames.get_nowait())
        return received_frames

    assert asyncio.run(collect_frames()) == frames

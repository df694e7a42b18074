"""Opens sockets and reads their events in tests."""

from contextlib import contextmanager

from fastapi import WebSocketDisconnect

from sawa.services.events import publish_change
from tests.factories.users import DEFAULT_DEVICE_NAME, build_auth_headers

SENTINEL_EVENT = {"type": "resource.changed", "resources": []}


@contextmanager
def open_socket(client, user, device_name=DEFAULT_DEVICE_NAME):
    """Yield a socket whose `ready` event has been read."""
    headers = build_auth_headers(user, device_name)
    with client.websocket_connect("/socket", headers=headers) as socket:
        assert socket.receive_json()["type"] == "ready"
        yield socket


def receive_event(socket, event_type):
    """Return the next event of `event_type`, skipping others."""
    while (event := socket.receive_json())["type"] != event_type:
        pass
    return event


def receive_close_code(socket):
    """Skip any events, and return the code with which the server closes `socket`."""
    try:
        while True:
            socket.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code


def drain_events(session, socket, user, event_type=None):
    """Return the events committed for `user` so far; an empty list proves that none was sent."""
    publish_change(session, [user.id])
    events = iter(socket.receive_json, SENTINEL_EVENT)
    return [event for event in events if event_type in (None, event["type"])]


def drain_notifications(client, session, user, device_name=DEFAULT_DEVICE_NAME):
    """Connect as `user` and return the content of each unconfirmed notification."""
    with open_socket(client, user, device_name) as socket:
        events = drain_events(session, socket, user, "notification")
    return [event["notification"]["content"] for event in events]


def confirm_all_notifications(client, session, user):
    """Connect as `user` and confirm each notification, as the app does once it shows one."""
    with open_socket(client, user) as socket:
        events = drain_events(session, socket, user, "notification")
    body = {"notificationIds": [event["notification"]["id"] for event in events]}
    response = client.post("/notifications/confirm", json=body, headers=build_auth_headers(user))
    response.raise_for_status()

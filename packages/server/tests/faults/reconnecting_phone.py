"""A phone on a real socket. Like the app, it reconnects and resends unconfirmed messages."""

import json
from contextlib import contextmanager, suppress
from itertools import cycle
from threading import Event, Thread

from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from sawa.adapters.clock import SystemClock
from tests.phones import Phone
from tests.polling import wait_until
from tests.threads import build_send_event

SEND_INTERVAL_SECONDS = 0.25
# Far enough apart that each move makes an estimate due.
DISTANCES_METERS = (300, 600, 900)


class ReconnectingPhone(Phone):
    def __init__(self, client, user, token):
        super().__init__(client, SystemClock(), user)
        self.user = user
        self.headers = {"Authorization": f"Bearer {token}"}
        self.events = []
        self._outbox = {}
        self._is_stopped = Event()

    @contextmanager
    def stay_connected(self, socket_url):
        thread = Thread(target=self._reconnect_until_stopped, args=(socket_url,))
        thread.start()
        try:
            yield
        finally:
            self._is_stopped.set()
            thread.join()

    def queue_message(self, conversation_id, text):
        event = build_send_event(conversation_id, text)
        self._outbox[event["id"]] = event

    def wait_for_confirmations(self):
        wait_until(lambda: not self._outbox)

    def list_events(self, event_type):
        return [event for event in self.events if event["type"] == event_type]

    def _reconnect_until_stopped(self, socket_url):
        while not self._is_stopped.wait(SEND_INTERVAL_SECONDS):
            with (
                suppress(OSError, WebSocketException),
                connect(socket_url, additional_headers=self.headers, proxy=None) as socket,
            ):
                self._exchange_frames(socket)

    def _exchange_frames(self, socket):
        sent_ids = set()
        distances = cycle(DISTANCES_METERS)
        while not self._is_stopped.wait(SEND_INTERVAL_SECONDS):
            for message_id, event in list(self._outbox.items()):
                if message_id not in sent_ids:
                    socket.send(json.dumps(event))
                    sent_ids.add(message_id)
            socket.send(json.dumps(self.build_fix(next(distances), type="position.update")))
            self._read_waiting_events(socket)

    def _read_waiting_events(self, socket):
        with suppress(TimeoutError):
            while event := json.loads(socket.recv(timeout=0)):
                self.events.append(event)
                if event["type"] == "message":
                    self._outbox.pop(event["message"]["id"], None)

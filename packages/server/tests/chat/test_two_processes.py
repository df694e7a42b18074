"""Delivery between this process's API and a second API process on the same database."""

import json
import os
import socket
import subprocess
import sys
from datetime import UTC, datetime

import pytest
from sqlmodel import update
from websockets.sync.client import connect

from sawa.models.sessions import DeviceSession
from tests.factories.users import build_auth_headers
from tests.sockets import receive_event
from tests.threads import build_send_event

STARTUP_TIMEOUT_SECONDS = 120


@pytest.fixture
def second_api_port(settings):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MAIL_SENDER": settings.mail_sender,
        "SMTP_HOST": settings.smtp_host,
    }
    # The port listens before the process starts, so a client simply waits for the handshake.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "sawa.main:app", f"--fd={listener.fileno()}"]
        with subprocess.Popen(command, env=environment, pass_fds=[listener.fileno()]) as process:
            yield listener.getsockname()[1]
            process.terminate()


@pytest.fixture
def remote_socket(session, second_api_port, contact):
    """The socket of `contact` to the second process, which runs on the system clock."""
    session.exec(
        update(DeviceSession).filter_by(user_id=contact.id).values(last_used_at=datetime.now(UTC))
    )
    with connect(
        f"ws://127.0.0.1:{second_api_port}/socket",
        additional_headers=build_auth_headers(contact),
        open_timeout=STARTUP_TIMEOUT_SECONDS,
        proxy=None,
    ) as remote_socket:
        assert json.loads(remote_socket.recv())["type"] == "ready"
        yield remote_socket


def test_users_on_different_processes_exchange_messages(own_thread, remote_socket):
    own_thread.send_message("Where are you?")
    assert json.loads(remote_socket.recv())["message"]["text"] == "Where are you?"

    remote_socket.send(json.dumps(build_send_event(own_thread.id, "At the gate")))
    assert receive_event(own_thread.socket, "message")["message"]["text"] == "At the gate"

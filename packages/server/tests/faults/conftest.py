"""Breaks one part of a production stack during an outing, while a message is being stored."""

from contextlib import ExitStack
from dataclasses import dataclass
from datetime import UTC, datetime

import httpx2
import pytest
from sqlmodel import text

from dev.accounts import connect_contacts, sign_in_as
from dev.production_stack import create_production_stack
from sawa.database.engine import open_transaction
from sawa.models.rate_counters import RateCounter
from sawa.models.users import User
from sawa.services.accounts.profiles import register_user
from sawa.services.shares.lock import acquire_sharing_lock
from tests.faults.reconnecting_phone import ReconnectingPhone
from tests.polling import wait_until

TERMINATE_OTHER_CONNECTIONS = text(
    """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
    """
)


@dataclass
class ActiveOuting:
    conversation_id: str
    sender: ReconnectingPhone
    viewer: ReconnectingPhone


@pytest.fixture(scope="module")
def stack():
    with create_production_stack() as stack:
        stack.start_processes("api", "routing", "worker")
        yield stack


def create_contact_phones(stack, client):
    now = datetime.now(UTC)
    secret_key = stack.settings.secret_key
    with open_transaction(stack.engine) as session:
        users = [
            register_user(session, User(display_name=name, created_at=now))
            for name in ("Nadia", "Karim")
        ]
        connect_contacts(session, [user.id for user in users], now)
        return [
            ReconnectingPhone(client, user, sign_in_as(session, user.id, "", secret_key, now).token)
            for user in users
        ]


def start_outing(stack, exit_stack):
    client = exit_stack.enter_context(httpx2.Client(base_url=stack.api_url, trust_env=False))
    sender, viewer = create_contact_phones(stack, client)
    outing_id = sender.create_outing([viewer.user])
    viewer.answer_invitation(outing_id)
    for phone in (sender, viewer):
        phone.start_trip(outing_id, [sender.user, viewer.user])
        exit_stack.enter_context(phone.stay_connected(stack.socket_url))
    return ActiveOuting(f"outing_{outing_id}", sender, viewer)


def count_received_messages(stack, user):
    """The API commits this count before it waits for the sharing lock."""
    with open_transaction(stack.engine) as session:
        return session.get_one(RateCounter, f"messages:{user.id}").request_count


def inject_fault_during_message(stack, outing, broken_part):
    with open_transaction(stack.engine) as session:
        # Holds the API inside the message's transaction.
        acquire_sharing_lock(session)
        outing.sender.queue_message(outing.conversation_id, "During the fault")
        wait_until(lambda: count_received_messages(stack, outing.sender.user) >= 2)
        if broken_part == "database connections":
            session.exec(TERMINATE_OTHER_CONNECTIONS)
            return
        stack.kill_process(broken_part)
    # A process supervisor does this in production.
    stack.start_processes(broken_part)


@pytest.fixture(scope="module", params=["api", "worker", "routing", "database connections"])
def outing_after_fault(request, stack):
    with ExitStack() as exit_stack:
        outing = start_outing(stack, exit_stack)
        outing.sender.queue_message(outing.conversation_id, "Before the fault")
        outing.sender.wait_for_confirmations()
        wait_until(lambda: outing.viewer.list_events("eta"))
        inject_fault_during_message(stack, outing, request.param)
        yield outing

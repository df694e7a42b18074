"""Sending, replaying and refusing messages."""

from functools import partial
from uuid import uuid4

import pytest

from sawa.schemas.chat import MAX_MESSAGE_LENGTH, MessageSendEvent
from sawa.services.chat.client_events import RATE_LIMITS
from sawa.services.rate_limits import increment_rate_counter
from tests.concurrency import run_concurrently
from tests.threads import get_refusal_code


def exhaust_message_limit(session, clock, user):
    rate_limit = RATE_LIMITS[MessageSendEvent]
    for _ in range(rate_limit.max_count):
        increment_rate_counter(session, rate_limit, user.id, clock.get_time())


def test_message_is_delivered_to_the_other_member(own_thread, contact_thread, user):
    message_id = str(uuid4())

    own_thread.send_message("On my way", id=message_id)

    assert contact_thread.drain_events("message")[0]["message"] == {
        "id": message_id,
        "conversationId": own_thread.id,
        "senderId": str(user.id),
        "text": "On my way",
        "sentAt": "2027-03-01T10:00:00Z",
        "reactions": {},
    }


def test_message_is_delivered_to_other_sockets_of_the_sender(open_thread, own_thread, user):
    second_thread = open_thread(user, own_thread.id)

    own_thread.send_message("On my way")

    assert second_thread.drain_texts() == ["On my way"]


@pytest.mark.parametrize("character", ["م", "😂"])
def test_message_of_maximum_length_is_delivered_whole(own_thread, contact_thread, character):
    text = character * MAX_MESSAGE_LENGTH

    own_thread.send_message(text)

    assert contact_thread.drain_texts() == [text]


@pytest.mark.parametrize("text", ["<b>{{count}}</b>", "'; -- 100%_", "One\n\nTwo", "\U0001fae9"])
def test_text_is_stored_as_typed(own_thread, text):
    own_thread.send_message(text)

    assert own_thread.list_texts() == [text]


@pytest.mark.parametrize(
    "text", ["x" * (MAX_MESSAGE_LENGTH + 1), " \n ", "a\x00b"], ids=["too long", "blank", "NUL"]
)
def test_invalid_text_is_refused_by_field_name(own_thread, text):
    error = own_thread.request_message(text)["error"]

    assert (error["code"], error["params"]) == ("invalid_input", {"field": "text"})


def test_malformed_conversation_id_is_refused(open_thread, user):
    reply = open_thread(user, "outing_1").request_message()

    assert get_refusal_code(reply) == "invalid_input"


def test_messages_after_a_refused_one_arrive_in_order(own_thread, contact_thread):
    own_thread.request_message("A", conversationId=f"circle_{uuid4()}")
    own_thread.send_message("B")
    own_thread.send_message("C")

    assert contact_thread.drain_texts() == ["B", "C"]


def test_replay_on_a_new_socket_returns_the_first_result(open_thread, own_thread, clock, user):
    message = own_thread.send_message()
    clock.advance_time(minutes=5)

    assert open_thread(user, own_thread.id).send_message(id=message["id"]) == message


def test_replay_causes_one_message_and_one_notification(own_thread, contact_thread):
    message = own_thread.send_message()

    own_thread.send_message(id=message["id"])

    assert [event["type"] for event in contact_thread.drain_events()] == ["message", "notification"]


def test_replay_is_confirmed_after_the_conversation_closed(own_thread, as_user, user, contact):
    message = own_thread.send_message()
    as_user(contact).delete(f"/contacts/{user.id}")

    assert own_thread.send_message(id=message["id"]) == message


def test_concurrent_replays_deliver_one_message(open_thread, contact_thread, user):
    threads = [open_thread(user, contact_thread.id) for _ in range(4)]
    message_id = str(uuid4())

    run_concurrently(*(partial(thread.send_message, "Once", id=message_id) for thread in threads))

    assert contact_thread.drain_texts() == ["Once"]


def test_id_of_another_users_message_is_refused(own_thread, contact_thread):
    message = own_thread.send_message()
    contact_thread.drain_events()

    assert get_refusal_code(contact_thread.request_message(id=message["id"])) == "conflict"


def test_concurrent_messages_are_delivered_in_stored_order(open_thread, contact_thread, user):
    threads = {text: open_thread(user, contact_thread.id) for text in "ABCDEF"}

    run_concurrently(*(partial(thread.send_message, text) for text, thread in threads.items()))

    assert contact_thread.drain_texts() == contact_thread.list_texts()


def test_order_is_kept_when_the_server_clock_moves_backwards(own_thread, clock):
    own_thread.send_message("First")
    clock.advance_time(seconds=-5)
    own_thread.send_message("Second")

    assert own_thread.list_texts() == ["First", "Second"]


def test_message_flood_is_refused_with_a_retry_delay(own_thread, session, clock, user):
    exhaust_message_limit(session, clock, user)

    error = own_thread.request_message()["error"]

    assert (error["code"], error["params"]) == ("rate_limited", {"retryAfterSeconds": 60})


def test_message_flood_does_not_limit_other_members(own_thread, contact_thread, session, clock):
    exhaust_message_limit(session, clock, own_thread.user)

    contact_thread.send_message("Still here")

    assert own_thread.drain_texts() == ["Still here"]


def test_typing_is_delivered_to_the_other_member(own_thread, contact_thread, user):
    own_thread.send_typing()

    assert contact_thread.drain_events() == [
        {"type": "typing", "conversationId": own_thread.id, "userId": str(user.id)}
    ]

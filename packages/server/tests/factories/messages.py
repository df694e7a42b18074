"""Stores many messages without a socket, whose rate limit would refuse them."""

from sawa.schemas.chat import MessageSendEvent
from sawa.services.chat.sending import send_message
from tests.fakes import START_TIME
from tests.threads import build_send_event


def create_messages(session, sender, conversation_id, message_count):
    """Return the texts, oldest first."""
    texts = [f"Message {index}" for index in range(message_count)]
    for text in texts:
        event = MessageSendEvent(**build_send_event(conversation_id, text))
        send_message(session, sender, event, START_TIME)
    session.flush()
    return texts

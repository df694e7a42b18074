"""A few messages in the family's conversation and in the outing's."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlmodel import Session

from dev.accounts import get_user
from dev.seed.outings import OUTING_ID
from dev.seed.people import CHILD, FAMILY_CIRCLE, FATHER, GRANDMOTHER, MOTHER
from sawa.models.chat import ConversationType
from sawa.schemas.chat import MessageSendEvent
from sawa.services.chat.membership import format_conversation_id
from sawa.services.chat.sending import send_message

CIRCLE_CHAT_ID = format_conversation_id(ConversationType.CIRCLE, FAMILY_CIRCLE.id)
OUTING_CHAT_ID = format_conversation_id(ConversationType.OUTING, OUTING_ID)

# The conversation, the message's age in minutes, its sender and its text.
MESSAGES = [
    (CIRCLE_CHAT_ID, 1500, MOTHER, "Shall we have tea by the river tomorrow?"),
    (CIRCLE_CHAT_ID, 1490, GRANDMOTHER, "فكرة جميلة، سأحضر المعمول"),
    (CIRCLE_CHAT_ID, 40, CHILD, "Can I come straight from school?"),
    (CIRCLE_CHAT_ID, 38, FATHER, "Yes, I'll pick you up at the gate."),
    (OUTING_CHAT_ID, 0, FATHER, "I booked a table on the terrace."),
]


def seed_messages(session: Session, now: datetime) -> None:
    for conversation_id, age_minutes, sender, text in MESSAGES:
        event = MessageSendEvent(
            type="message.send", id=uuid4(), conversation_id=conversation_id, text=text
        )
        sent_at = now - timedelta(minutes=age_minutes)
        send_message(session, get_user(session, sender.id), event, sent_at)

"""Limits, authenticates and applies the chat events that a socket receives."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session

from sawa.schemas.chat import (
    ClientTypingEvent,
    ConversationReadEvent,
    MessageSendEvent,
    ReactionChangeEvent,
    TypingEvent,
)
from sawa.services.accounts.authentication import TokenClaims, authenticate_caller
from sawa.services.chat.membership import require_send_permission
from sawa.services.chat.reactions import change_reaction
from sawa.services.chat.read_markers import advance_read_marker
from sawa.services.chat.sending import send_message
from sawa.services.events import publish_event
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.shares.lock import acquire_shared_sharing_lock

type ChatEvent = ClientTypingEvent | ConversationReadEvent | MessageSendEvent | ReactionChangeEvent

# Per user, over all of their sockets. A read event reaches no other user, so it has no entry.
RATE_LIMITS = {
    MessageSendEvent: RateLimit("messages", 120, timedelta(minutes=1)),
    ReactionChangeEvent: RateLimit("reactions", 120, timedelta(minutes=1)),
    ClientTypingEvent: RateLimit("typing", 60, timedelta(minutes=1)),
}


def publish_typing(session: Session, user_id: UUID, conversation_id: str, now: datetime) -> None:
    membership = require_send_permission(session, user_id, conversation_id)
    event = TypingEvent(conversation_id=conversation_id, user_id=user_id)
    publish_event(session, membership.get_recipient_ids(now) - {user_id}, event)


def apply_chat_event(
    session: Session, claims: TokenClaims, event: ChatEvent, now: datetime
) -> None:
    if rate_limit := RATE_LIMITS.get(type(event)):
        enforce_rate_limit(session, rate_limit, claims.user_id, now)
    # A removal, a block or an account deletion commits either before or after the whole event.
    acquire_shared_sharing_lock(session)
    user = authenticate_caller(session, claims, now).user
    match event:
        case MessageSendEvent():
            send_message(session, user, event, now)
        case ReactionChangeEvent():
            change_reaction(session, user.id, event)
        case ConversationReadEvent():
            advance_read_marker(session, user.id, event)
        case ClientTypingEvent():
            publish_typing(session, user.id, event.conversation_id, now)

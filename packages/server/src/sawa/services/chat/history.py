"""Reads pages of messages, at a cost that is independent of the conversation's length."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from sawa.models.chat import Message, Reaction
from sawa.schemas.chat import MessagePageResponse, MessageResponse
from sawa.services.chat.membership import Membership, is_message_visible, require_membership
from sawa.services.user_summaries import build_user_summaries

PAGE_SIZE = 50


def build_message_responses(
    session: Session, memberships: Collection[Membership], messages: Sequence[Message]
) -> list[MessageResponse]:
    """Return `messages` with the reactions that the user of `memberships` may see."""
    hidden_ids = {membership.conversation_id: membership.hidden_ids for membership in memberships}
    responses = {
        message.id: MessageResponse(**message.model_dump(), reactions={}) for message in messages
    }
    reactions = session.exec(
        select(Reaction.message_id, Reaction.emoji, Reaction.user_id).where(
            col(Reaction.message_id).in_(responses)
        )
    )
    for message_id, emoji, user_id in reactions:
        response = responses[message_id]
        if user_id not in hidden_ids[response.conversation_id]:
            response.reactions.setdefault(emoji, []).append(user_id)
    return list(responses.values())


def list_messages(
    session: Session, user_id: UUID, conversation_id: str, before: datetime | None
) -> MessagePageResponse:
    membership = require_membership(session, user_id, conversation_id)
    statement = select(Message).where(is_message_visible(*membership.message_filter))
    if before is not None:
        statement = statement.where(Message.sent_at < before)
    rows = session.exec(statement.order_by(col(Message.sent_at).desc()).limit(PAGE_SIZE + 1)).all()

    messages = build_message_responses(session, [membership], rows[:PAGE_SIZE])
    user_ids = {message.sender_id for message in messages}
    for message in messages:
        user_ids.update(*message.reactions.values())
    return MessagePageResponse(
        messages=messages,
        users=list(build_user_summaries(session, user_id, user_ids).values()),
        next_cursor=messages[-1].sent_at if len(rows) > PAGE_SIZE else None,
    )

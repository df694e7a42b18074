"""Adds and removes reactions. Both are safe to repeat."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, delete, select

from sawa.errors.base import NotFoundError
from sawa.models.chat import Message, Reaction
from sawa.schemas.chat import ReactionChangeEvent, ReactionEvent
from sawa.services.chat.membership import is_message_visible, require_send_permission
from sawa.services.events import publish_event


def change_reaction(session: Session, user_id: UUID, event: ReactionChangeEvent) -> None:
    membership = require_send_permission(session, user_id, event.conversation_id)
    sent_at = session.exec(
        select(Message.sent_at)
        .where(Message.id == event.message_id, is_message_visible(*membership.message_filter))
        # The lock delivers concurrent changes in the order in which they are applied.
        .with_for_update(key_share=True)
    ).first()
    if sent_at is None:
        raise NotFoundError(f"{event.conversation_id} has no message {event.message_id}")

    reaction = Reaction(
        message_id=event.message_id, user_id=user_id, emoji=event.emoji
    ).model_dump()
    is_added = event.type == "reaction.add"
    if is_added:
        session.exec(insert(Reaction).values(reaction).on_conflict_do_nothing())
    else:
        session.exec(delete(Reaction).filter_by(**reaction))
    publish_event(
        session,
        membership.get_recipient_ids(sent_at),
        ReactionEvent(
            **reaction, event_id=event.id, conversation_id=event.conversation_id, is_added=is_added
        ),
    )

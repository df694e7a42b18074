"""Records how far a user has read a conversation."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, func, literal, select

from sawa.models.chat import Conversation, ReadMarker
from sawa.schemas.chat import ConversationReadEvent, ReadEvent
from sawa.services.chat.membership import require_membership
from sawa.services.chat.notifications import withdraw_read_notification
from sawa.services.events import publish_event


def advance_read_marker(session: Session, user_id: UUID, event: ConversationReadEvent) -> None:
    """Move the marker to `read_until`, but never backwards or past the last message."""
    require_membership(session, user_id, event.conversation_id)
    marker = select(
        Conversation.id, literal(user_id), func.least(Conversation.last_sent_at, event.read_until)
    ).where(Conversation.id == event.conversation_id)
    statement = insert(ReadMarker).from_select(["conversation_id", "user_id", "read_until"], marker)
    later_time = func.greatest(ReadMarker.read_until, statement.excluded.read_until)
    session.exec(
        statement.on_conflict_do_update(
            index_elements=["conversation_id", "user_id"], set_={"read_until": later_time}
        )
    )
    withdraw_read_notification(session, user_id, event.conversation_id, event.read_until)
    confirmation = ReadEvent(
        event_id=event.id, conversation_id=event.conversation_id, read_until=event.read_until
    )
    publish_event(session, [user_id], confirmation)

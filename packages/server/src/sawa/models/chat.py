"""Conversations, messages, reactions and read markers."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel, UniqueConstraint


class ConversationType(StrEnum):
    OUTING = auto()
    CIRCLE = auto()
    DIRECT = auto()


class Conversation(SQLModel, table=True):
    """A row exists from the first message on. The members are those of the outing or circle."""

    __tablename__ = "conversations"

    id: str = Field(primary_key=True)
    outing_id: UUID | None = Field(
        default=None, foreign_key="outings.id", ondelete="CASCADE", index=True
    )
    circle_id: UUID | None = Field(
        default=None, foreign_key="circles.id", ondelete="CASCADE", index=True
    )
    # No cascade: when one account is deleted, the other user keeps their own messages.
    first_user_id: UUID | None = Field(default=None, foreign_key="users.id", index=True)
    second_user_id: UUID | None = Field(default=None, foreign_key="users.id", index=True)
    last_sent_at: datetime


class Message(SQLModel, table=True):
    __tablename__ = "messages"
    # This index serves pagination, the join time filter and unread counts.
    __table_args__ = (UniqueConstraint("conversation_id", "sent_at"),)

    id: UUID = Field(primary_key=True)
    conversation_id: str = Field(foreign_key="conversations.id", ondelete="CASCADE")
    sender_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    text: str
    sent_at: datetime


class Reaction(SQLModel, table=True):
    __tablename__ = "reactions"

    message_id: UUID = Field(primary_key=True, foreign_key="messages.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    emoji: str = Field(primary_key=True)


class ReadMarker(SQLModel, table=True):
    __tablename__ = "read_markers"

    conversation_id: str = Field(
        primary_key=True, foreign_key="conversations.id", ondelete="CASCADE"
    )
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    # The `sent_at` of the newest message that the user has read.
    read_until: datetime

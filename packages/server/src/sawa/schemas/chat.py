"""Conversations, messages, and the socket events and notification of chat."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from sawa.models.chat import ConversationType
from sawa.schemas.base import ApiModel, MultilineText, Timestamp
from sawa.schemas.users import UserSummary

MAX_MESSAGE_LENGTH = 2_000
UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"

# `outing_ID`, `circle_ID`, or `direct_ID_ID` with the two user ids in ascending order.
# A phone computes it, so it can queue a conversation's first message while offline.
ConversationId = Annotated[
    str, StringConstraints(pattern=f"^(outing|circle|direct_{UUID_PATTERN})_{UUID_PATTERN}$")
]

type ReactionEmoji = Literal["👍", "❤️", "😂", "😮", "😢", "🙏"]


class MessageResponse(ApiModel):
    id: UUID
    conversation_id: str
    sender_id: UUID
    text: str
    # Unique within the conversation, and increasing in the order of delivery.
    sent_at: datetime
    # User ids by emoji.
    reactions: dict[str, list[UUID]]


class MessagePageResponse(ApiModel):
    # Newest first.
    messages: list[MessageResponse]
    # Everyone who sent or reacted to `messages`, former members included.
    users: list[UserSummary]
    # The `before` parameter of the next older page, or null on the oldest page.
    next_cursor: datetime | None


class ConversationResponse(ApiModel):
    id: str
    type: ConversationType
    # The id and the name of the outing or circle. Null for a direct conversation.
    ref_id: UUID | None
    title: str | None
    member_ids: list[UUID]
    # The members and the sender of `last_message`.
    users: list[UserSummary]
    can_send: bool
    last_message: MessageResponse | None
    read_until: datetime | None
    unread_count: int


class MessageSendEvent(ApiModel):
    type: Literal["message.send"]
    # Becomes the message's id.
    id: UUID
    conversation_id: ConversationId
    text: MultilineText = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)


class ReactionChangeEvent(ApiModel):
    type: Literal["reaction.add", "reaction.remove"]
    id: UUID
    conversation_id: ConversationId
    message_id: UUID
    emoji: ReactionEmoji


class ConversationReadEvent(ApiModel):
    type: Literal["conversation.read"]
    id: UUID
    conversation_id: ConversationId
    read_until: Timestamp


class ClientTypingEvent(ApiModel):
    type: Literal["typing"]
    conversation_id: ConversationId


class MessageEvent(ApiModel):
    """For the sender, it confirms the `message.send` whose id is the message's."""

    type: Literal["message"] = "message"
    message: MessageResponse


class ReactionEvent(ApiModel):
    type: Literal["reaction"] = "reaction"
    # The id of the client event that this confirms.
    event_id: UUID
    conversation_id: str
    message_id: UUID
    user_id: UUID
    emoji: ReactionEmoji
    is_added: bool


class ReadEvent(ApiModel):
    """Sent to the reader's own devices only."""

    type: Literal["read"] = "read"
    # The id of the client event that this confirms.
    event_id: UUID
    conversation_id: str
    read_until: datetime


class TypingEvent(ApiModel):
    type: Literal["typing"] = "typing"
    conversation_id: str
    user_id: UUID


class MessageNotification(ApiModel):
    type: Literal["message_received"] = "message_received"
    conversation_id: str
    # Null for a direct conversation.
    title: str | None
    # The sender's name.
    name: str
    preview: str

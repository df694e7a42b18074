"""Stores a message exactly once and delivers it to the conversation's members."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, bindparam, col, func

from sawa.errors.base import IdInUseError
from sawa.models.chat import Conversation, ConversationType, Message
from sawa.models.users import User
from sawa.schemas.chat import MessageEvent, MessageResponse, MessageSendEvent
from sawa.services.chat.membership import Membership, require_send_permission
from sawa.services.chat.notifications import notify_members
from sawa.services.events import publish_event

# The resolution of JavaScript dates, by which the app orders messages.
MIN_MESSAGE_INTERVAL = timedelta(milliseconds=1)

NEXT_SEND_TIME = func.greatest(
    bindparam("now"), col(Conversation.last_sent_at) + MIN_MESSAGE_INTERVAL
)
RESERVE_TIME_STATEMENT = (
    insert(Conversation)
    .on_conflict_do_update(index_elements=["id"], set_={"last_sent_at": NEXT_SEND_TIME})
    .returning(col(Conversation.last_sent_at))
)
INSERT_MESSAGE_STATEMENT = insert(Message).on_conflict_do_nothing().returning(col(Message.id))


def build_conversation_row(membership: Membership, now: datetime) -> Conversation:
    conversation = Conversation(id=membership.conversation_id, last_sent_at=now)
    match membership.type:
        case ConversationType.OUTING:
            conversation.outing_id = membership.ref_id
        case ConversationType.CIRCLE:
            conversation.circle_id = membership.ref_id
        case ConversationType.DIRECT:
            conversation.first_user_id, conversation.second_user_id = sorted(membership.join_times)
    return conversation


def reserve_send_time(session: Session, membership: Membership, now: datetime) -> datetime:
    """Return a time after that of the conversation's last message, even if `now` is earlier.

    The row stays locked until the commit, so messages are delivered in the order of their times.
    """
    row = build_conversation_row(membership, now).model_dump()
    return session.connection().scalars(RESERVE_TIME_STATEMENT, row | {"now": now}).one()


def build_message_event(message: Message) -> MessageEvent:
    return MessageEvent(message=MessageResponse(**message.model_dump(), reactions={}))


def confirm_replay(session: Session, sender: User, event: MessageSendEvent) -> None:
    message = session.get_one(Message, event.id)
    if (message.sender_id, message.conversation_id) != (sender.id, event.conversation_id):
        raise IdInUseError(event.id)
    publish_event(session, [sender.id], build_message_event(message))


def send_message(session: Session, sender: User, event: MessageSendEvent, now: datetime) -> None:
    # Checked first: a stored message is confirmed even if its sender has since lost access.
    if session.get(Message, event.id):
        confirm_replay(session, sender, event)
        return

    membership = require_send_permission(session, sender.id, event.conversation_id)
    message = Message(
        id=event.id,
        conversation_id=event.conversation_id,
        sender_id=sender.id,
        text=event.text,
        sent_at=reserve_send_time(session, membership, now),
    )
    if session.connection().scalar(INSERT_MESSAGE_STATEMENT, message.model_dump()) is None:
        # A concurrent transaction stored the same id.
        confirm_replay(session, sender, event)
        return

    recipient_ids = membership.get_recipient_ids(message.sent_at)
    publish_event(session, recipient_ids, build_message_event(message))
    notify_members(session, membership, sender, message)

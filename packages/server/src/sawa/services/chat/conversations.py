"""Builds conversations with their last message and unread count, in a fixed number of queries."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import DateTime, String, column, true, union_all, values
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased
from sqlmodel import Session, Uuid, col, func, select

from sawa.models.chat import Conversation, ConversationType, Message, ReadMarker
from sawa.models.circles import CircleMember
from sawa.models.outings import Outing, Participant
from sawa.schemas.chat import ConversationResponse
from sawa.services.chat.history import build_message_responses
from sawa.services.chat.membership import (
    IS_IN_OUTING_CHAT,
    Membership,
    is_message_visible,
    load_memberships,
    require_membership,
)
from sawa.services.user_summaries import build_user_summaries

MAX_LISTED_CONVERSATION_COUNT = 200
# Counting stops here, which bounds the cost of a long unread conversation.
MAX_UNREAD_COUNT = 100


class Activity(NamedTuple):
    last_message: Message | None
    read_until: datetime | None
    unread_count: int


def find_recent_conversation_ids(session: Session, user_id: UUID, now: datetime) -> list[str]:
    """Return circles, open outings and whatever has a message, the most recently active first."""
    outings = (
        select(
            func.concat(f"{ConversationType.OUTING}_", Participant.outing_id).label("id"),
            func.greatest(Conversation.last_sent_at, Participant.joined_at).label("active_at"),
        )
        .select_from(Participant)
        .join(Outing)
        .outerjoin(Conversation, col(Conversation.outing_id) == Outing.id)
        .where(
            Participant.user_id == user_id,
            IS_IN_OUTING_CHAT,
            (col(Outing.closes_at) > now) | col(Conversation.id).is_not(None),
        )
    )
    circles = (
        select(
            func.concat(f"{ConversationType.CIRCLE}_", CircleMember.circle_id),
            func.greatest(Conversation.last_sent_at, CircleMember.joined_at),
        )
        .select_from(CircleMember)
        .outerjoin(Conversation, col(Conversation.circle_id) == CircleMember.circle_id)
        .where(CircleMember.user_id == user_id)
    )
    directs = select(Conversation.id, Conversation.last_sent_at).where(
        (col(Conversation.first_user_id) == user_id) | (col(Conversation.second_user_id) == user_id)
    )
    candidates = union_all(outings, circles, directs).subquery()
    statement = select(candidates.c.id).order_by(candidates.c.active_at.desc(), candidates.c.id)
    return list(session.exec(statement.limit(MAX_LISTED_CONVERSATION_COUNT)))


def load_activities(
    session: Session, user_id: UUID, memberships: list[Membership]
) -> dict[str, Activity]:
    filters = values(
        column("conversation_id", String),
        column("joined_at", DateTime(timezone=True)),
        column("hidden_ids", ARRAY(Uuid)),
        name="filters",
    ).data([membership.message_filter for membership in memberships])
    visible_messages = (
        select(Message)
        .where(is_message_visible(*filters.c))
        .order_by(col(Message.sent_at).desc())
        .correlate(filters, ReadMarker)
    )
    last_message = aliased(Message, visible_messages.limit(1).lateral())
    unread_messages = visible_messages.where(
        Message.sender_id != user_id,
        Message.sent_at > func.coalesce(ReadMarker.read_until, func.to_timestamp(0)),
    ).limit(MAX_UNREAD_COUNT)
    unread_count = select(func.count()).select_from(unread_messages.lateral()).scalar_subquery()
    is_own_marker = (col(ReadMarker.user_id) == user_id) & (
        col(ReadMarker.conversation_id) == filters.c.conversation_id
    )
    rows = session.exec(
        select(filters.c.conversation_id, last_message, ReadMarker.read_until, unread_count)
        .select_from(filters)
        .outerjoin(ReadMarker, is_own_marker)
        .outerjoin(last_message, true())
    )
    return {conversation_id: Activity._make(fields) for conversation_id, *fields in rows}


def build_conversations(
    session: Session, user_id: UUID, memberships: list[Membership]
) -> list[ConversationResponse]:
    activities = load_activities(session, user_id, memberships)
    messages = [activity.last_message for activity in activities.values() if activity.last_message]
    last_messages = {
        message.conversation_id: message
        for message in build_message_responses(session, memberships, messages)
    }
    user_ids = {
        membership.conversation_id: set(membership.join_times) for membership in memberships
    }
    for message in messages:
        user_ids[message.conversation_id].add(message.sender_id)
    users = build_user_summaries(session, user_id, set().union(*user_ids.values()))
    return [
        ConversationResponse(
            id=membership.conversation_id,
            type=membership.type,
            ref_id=membership.ref_id,
            title=membership.title,
            member_ids=sorted(membership.join_times),
            users=[users[listed_id] for listed_id in sorted(user_ids[membership.conversation_id])],
            can_send=membership.can_send,
            last_message=last_messages.get(membership.conversation_id),
            read_until=activities[membership.conversation_id].read_until,
            unread_count=activities[membership.conversation_id].unread_count,
        )
        for membership in memberships
    ]


def list_conversations(
    session: Session, user_id: UUID, now: datetime
) -> list[ConversationResponse]:
    conversation_ids = find_recent_conversation_ids(session, user_id, now)
    memberships = load_memberships(session, user_id, conversation_ids)
    return build_conversations(session, user_id, memberships) if memberships else []


def get_conversation(session: Session, user_id: UUID, conversation_id: str) -> ConversationResponse:
    membership = require_membership(session, user_id, conversation_id)
    return build_conversations(session, user_id, [membership])[0]

"""The one rule for who is in a conversation, and which of its messages each member sees."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Session, Uuid, all_, and_, cast, col, exists, func, select

from sawa.errors.base import NotFoundError
from sawa.errors.chat import ConversationClosedError
from sawa.models.chat import Conversation, ConversationType, Message
from sawa.models.circles import Circle, CircleMember
from sawa.models.contacts import Contact, ContactState
from sawa.models.outings import Outing, Participant, ParticipantStatus
from sawa.models.users import User
from sawa.services.relationships import are_circle_peers, find_blocked_ids, has_contact_row

IS_IN_OUTING_CHAT = and_(
    col(Participant.status) != ParticipantStatus.DECLINED, ~col(Outing.is_home_trip)
)
# Both members of a direct conversation see all of it.
DIRECT_JOIN_TIME = datetime.fromtimestamp(0, UTC)

# The id and the name of an outing or circle, then a member's id and join time.
type MemberRow = tuple[UUID, str, UUID, datetime]


@dataclass
class Membership:
    """A conversation from the side of `user_id`, who is one of its members."""

    conversation_id: str
    type: ConversationType
    user_id: UUID
    # By the id of each current member.
    join_times: dict[UUID, datetime]
    ref_id: UUID | None = None
    title: str | None = None
    # The users that a block separates from `user_id`: neither sees what the other does.
    hidden_ids: list[UUID] = field(default_factory=list)
    can_send: bool = True

    @property
    def message_filter(self) -> tuple[str, datetime, list[UUID]]:
        """The arguments of `is_message_visible`."""
        return self.conversation_id, self.join_times[self.user_id], self.hidden_ids

    def get_recipient_ids(self, sent_at: datetime) -> set[UUID]:
        """Return the members, `user_id` included, who see what `user_id` sends at `sent_at`."""
        return {
            member_id
            for member_id, joined_at in self.join_times.items()
            if joined_at <= sent_at and member_id not in self.hidden_ids
        }


def is_message_visible(
    conversation_id: str | ColumnElement[Any],
    joined_at: datetime | ColumnElement[Any],
    hidden_ids: list[UUID] | ColumnElement[Any],
) -> ColumnElement[bool]:
    return and_(
        col(Message.conversation_id) == conversation_id,
        col(Message.sent_at) >= joined_at,
        col(Message.sender_id) != all_(cast(hidden_ids, ARRAY(Uuid))),
    )


def parse_conversation_id(conversation_id: str) -> tuple[ConversationType, list[UUID]]:
    conversation_type, *ids = conversation_id.split("_")
    return ConversationType(conversation_type), [UUID(text) for text in ids]


def format_conversation_id(conversation_type: ConversationType, *ids: UUID) -> str:
    return "_".join([conversation_type, *map(str, sorted(ids))])


def build_group_memberships(
    conversation_type: ConversationType, user_id: UUID, rows: Sequence[MemberRow]
) -> list[Membership]:
    titles = {ref_id: title for ref_id, title, member_id, _ in rows if member_id == user_id}
    join_times: defaultdict[UUID, dict[UUID, datetime]] = defaultdict(dict)
    for ref_id, _title, member_id, joined_at in rows:
        join_times[ref_id][member_id] = joined_at
    return [
        Membership(
            conversation_id=format_conversation_id(conversation_type, ref_id),
            type=conversation_type,
            user_id=user_id,
            join_times=join_times[ref_id],
            ref_id=ref_id,
            title=title,
        )
        for ref_id, title in titles.items()
    ]


def load_outing_memberships(
    session: Session, user_id: UUID, outing_ids: set[UUID]
) -> list[Membership]:
    rows = session.exec(
        select(Outing.id, Outing.title, Participant.user_id, Participant.joined_at)
        .join(Participant)
        .where(col(Outing.id).in_(outing_ids), IS_IN_OUTING_CHAT)
    ).all()
    memberships = build_group_memberships(ConversationType.OUTING, user_id, rows)
    blocked_ids = list(find_blocked_ids(session, user_id))
    for membership in memberships:
        membership.hidden_ids = blocked_ids
    return memberships


def load_circle_memberships(
    session: Session, user_id: UUID, circle_ids: set[UUID]
) -> list[Membership]:
    rows = session.exec(
        select(Circle.id, Circle.name, CircleMember.user_id, CircleMember.joined_at)
        .join(CircleMember)
        .where(col(Circle.id).in_(circle_ids))
    ).all()
    return build_group_memberships(ConversationType.CIRCLE, user_id, rows)


def load_direct_memberships(
    session: Session, user_id: UUID, member_ids: set[UUID]
) -> list[Membership]:
    # A block ends both relationships, so it cannot be told apart from a removed contact.
    is_contact = has_contact_row(user_id, col(User.id), col(Contact.state) == ContactState.ACCEPTED)
    is_related = is_contact | are_circle_peers(user_id, col(User.id))
    has_history = exists().where(
        col(Conversation.first_user_id) == func.least(user_id, User.id),
        col(Conversation.second_user_id) == func.greatest(user_id, User.id),
    )
    rows = session.exec(
        select(User.id, is_related).where(
            col(User.id).in_(member_ids - {user_id}), is_related | has_history
        )
    )
    return [
        Membership(
            conversation_id=format_conversation_id(ConversationType.DIRECT, user_id, other_id),
            type=ConversationType.DIRECT,
            user_id=user_id,
            join_times=dict.fromkeys(sorted([user_id, other_id]), DIRECT_JOIN_TIME),
            can_send=can_send,
        )
        for other_id, can_send in rows
    ]


MEMBERSHIP_LOADERS = {
    ConversationType.OUTING: load_outing_memberships,
    ConversationType.CIRCLE: load_circle_memberships,
    ConversationType.DIRECT: load_direct_memberships,
}


def load_memberships(
    session: Session, user_id: UUID, conversation_ids: Collection[str]
) -> list[Membership]:
    """Return those of `conversation_ids` that `user_id` is a member of, in the same order."""
    ids_by_type: defaultdict[ConversationType, set[UUID]] = defaultdict(set)
    for conversation_type, ids in map(parse_conversation_id, conversation_ids):
        ids_by_type[conversation_type].update(ids)
    memberships = {
        membership.conversation_id: membership
        for conversation_type, ids in ids_by_type.items()
        for membership in MEMBERSHIP_LOADERS[conversation_type](session, user_id, ids)
    }
    return [memberships[key] for key in conversation_ids if key in memberships]


def require_membership(session: Session, user_id: UUID, conversation_id: str) -> Membership:
    memberships = load_memberships(session, user_id, [conversation_id])
    if not memberships:
        raise NotFoundError(f"The caller is not a member of conversation {conversation_id}")
    return memberships[0]


def require_send_permission(session: Session, user_id: UUID, conversation_id: str) -> Membership:
    membership = require_membership(session, user_id, conversation_id)
    if not membership.can_send:
        raise ConversationClosedError(
            f"The members of {conversation_id} are neither contacts nor in one circle"
        )
    return membership

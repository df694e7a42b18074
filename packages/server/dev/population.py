"""Fills a database with families of five, all of whom are driving to their family's outing."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from enum import Enum
from itertools import pairwise
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import Engine
from sqlmodel import Session, SQLModel

from dev.sample_town.landmarks import CENTRAL_STATION
from sawa.database.bulk_copy import copy_rows
from sawa.database.engine import open_transaction
from sawa.models.chat import Conversation, ConversationType, Message
from sawa.models.circles import Circle, CircleMember, CircleRole
from sawa.models.contacts import Contact, ContactState
from sawa.models.outings import (
    Outing,
    OutingKind,
    OutingState,
    Participant,
    ParticipantStatus,
    ShareMode,
)
from sawa.models.sessions import DeviceSession
from sawa.models.shares import LocationShare
from sawa.models.users import User, UserSettings
from sawa.services.accounts.authentication import encode_session_token
from sawa.services.chat.membership import format_conversation_id
from sawa.services.outings.state import OUTING_WINDOW

FAMILY_SIZE = 5
ACCOUNT_AGE = timedelta(days=30)


@dataclass(frozen=True)
class Member:
    id: UUID = field(default_factory=uuid4)
    session_id: UUID = field(default_factory=uuid4)
    share_id: UUID = field(default_factory=uuid4)

    def build_auth_headers(self, secret_key: SecretStr) -> dict[str, str]:
        now = datetime.now(UTC)
        device_session = DeviceSession(
            id=self.session_id, user_id=self.id, device_name="", created_at=now, last_used_at=now
        )
        return {"Authorization": f"Bearer {encode_session_token(device_session, secret_key)}"}


@dataclass(frozen=True)
class Family:
    members: list[Member] = field(default_factory=lambda: [Member() for _ in range(FAMILY_SIZE)])
    circle_id: UUID = field(default_factory=uuid4)
    outing_id: UUID = field(default_factory=uuid4)

    @property
    def conversation_id(self) -> str:
        return format_conversation_id(ConversationType.CIRCLE, self.circle_id)


def copy_with_defaults(
    session: Session,
    model: type[SQLModel],
    columns: Sequence[str],
    rows: Iterable[Sequence[object]],
    **constants: object,
) -> None:
    """A column outside `columns` gets its value from `constants`, or else the model's default."""
    other_fields = model(**constants).model_dump(exclude=set(columns))
    values = [value.name if isinstance(value, Enum) else value for value in other_fields.values()]
    copy_rows(session, model, [*columns, *other_fields], ([*row, *values] for row in rows))


def store_accounts(session: Session, families: list[Family], now: datetime) -> None:
    members = [member for family in families for member in family.members]
    copy_with_defaults(
        session,
        User,
        ["id", "email"],
        ((member.id, f"{member.id}@example.com") for member in members),
        display_name="Benchmark",
        created_at=now - ACCOUNT_AGE,
    )
    copy_with_defaults(session, UserSettings, ["user_id"], ([member.id] for member in members))
    copy_with_defaults(
        session,
        DeviceSession,
        ["id", "user_id"],
        ((member.session_id, member.id) for member in members),
        device_name="Phone",
        created_at=now,
        last_used_at=now,
    )


def store_relationships(session: Session, families: list[Family], now: datetime) -> None:
    copy_with_defaults(
        session,
        Circle,
        ["id", "owner_id"],
        ((family.circle_id, family.members[0].id) for family in families),
        name="Family",
        created_at=now - ACCOUNT_AGE,
    )
    copy_with_defaults(
        session,
        CircleMember,
        ["circle_id", "user_id"],
        ((family.circle_id, member.id) for family in families for member in family.members),
        role=CircleRole.PARENT,
        joined_at=now - ACCOUNT_AGE,
    )
    pairs = [pair for family in families for pair in pairwise(user.id for user in family.members)]
    copy_with_defaults(
        session,
        Contact,
        ["owner_id", "contact_id"],
        pairs + [pair[::-1] for pair in pairs],
        state=ContactState.ACCEPTED,
        created_at=now - ACCOUNT_AGE,
    )


def store_trips(session: Session, families: list[Family], now: datetime) -> None:
    copy_with_defaults(
        session,
        Outing,
        ["id", "organiser_id"],
        ((family.outing_id, family.members[0].id) for family in families),
        title="Meet at the station",
        kind=OutingKind.MEETUP,
        dest_lat=CENTRAL_STATION.lat,
        dest_lng=CENTRAL_STATION.lng,
        dest_name=CENTRAL_STATION.names.en,
        start_at=now,
        share_mode=ShareMode.TRIP,
        state=OutingState.ACTIVE,
        closes_at=now + OUTING_WINDOW,
    )
    copy_with_defaults(
        session,
        Participant,
        ["outing_id", "user_id"],
        ((family.outing_id, member.id) for family in families for member in family.members),
        status=ParticipantStatus.ON_THE_WAY,
        joined_at=now,
        departed_at=now,
    )
    copy_with_defaults(
        session,
        LocationShare,
        ["id", "user_id", "session_id", "outing_id", "audience"],
        (
            (
                member.share_id,
                member.id,
                member.session_id,
                family.outing_id,
                [viewer.id for viewer in family.members if viewer is not member],
            )
            for family in families
            for member in family.members
        ),
        share_mode=ShareMode.TRIP,
        starts_at=now,
        ends_at=now + OUTING_WINDOW,
    )


def store_messages(
    session: Session, families: list[Family], messages_per_family: int, now: datetime
) -> None:
    conversations = {family.conversation_id: family for family in families}
    copy_with_defaults(
        session,
        Conversation,
        ["id", "circle_id"],
        ((conversation_id, family.circle_id) for conversation_id, family in conversations.items()),
        last_sent_at=now,
    )
    send_times = [now - timedelta(minutes=age) for age in range(messages_per_family, 0, -1)]
    copy_with_defaults(
        session,
        Message,
        ["id", "conversation_id", "sender_id", "sent_at"],
        # In time order, so that one conversation's rows are scattered, as they are in use.
        (
            (uuid4(), conversation_id, family.members[index % FAMILY_SIZE].id, sent_at)
            for index, sent_at in enumerate(send_times)
            for conversation_id, family in conversations.items()
        ),
        text="On my way, see you at the station",
    )


def create_families(engine: Engine, user_count: int, message_count: int = 0) -> list[Family]:
    now = datetime.now(UTC)
    families = [Family() for _ in range(user_count // FAMILY_SIZE)]
    with open_transaction(engine) as session:
        store_accounts(session, families, now)
        store_relationships(session, families, now)
        store_trips(session, families, now)
        store_messages(session, families, message_count // len(families), now)
    # Autovacuum would have done this while the tables grew.
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.exec_driver_sql("VACUUM ANALYZE")
    return families

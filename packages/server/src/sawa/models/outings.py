"""Outings and their participants."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, Index, SQLModel, text


class OutingKind(StrEnum):
    MEETUP = auto()
    CONVOY = auto()


class OutingState(StrEnum):
    PLANNED = auto()
    ACTIVE = auto()
    ENDED = auto()


class ShareMode(StrEnum):
    TRIP = auto()
    M15 = auto()
    H1 = auto()
    CUSTOM = auto()


class ParticipantStatus(StrEnum):
    INVITED = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    ON_THE_WAY = auto()
    ARRIVED = auto()


ATTENDING_STATUSES = (
    ParticipantStatus.ACCEPTED,
    ParticipantStatus.ON_THE_WAY,
    ParticipantStatus.ARRIVED,
)


class TravelMode(StrEnum):
    DRIVE = auto()
    TRANSIT = auto()
    WALK = auto()


class Outing(SQLModel, table=True):
    __tablename__ = "outings"
    __table_args__ = (
        Index("ix_outings_closes_at", "closes_at", postgresql_where=text("state <> 'ENDED'")),
        Index("ix_outings_home_trips", "closes_at", postgresql_where=text("is_home_trip")),
    )

    id: UUID = Field(primary_key=True)
    organiser_id: UUID = Field(foreign_key="users.id", index=True)
    title: str
    kind: OutingKind
    # Leads to the organiser's saved destination, has no other participant, and ends with its share.
    is_home_trip: bool = False
    dest_lat: float
    dest_lng: float
    dest_name: str
    start_at: datetime
    share_mode: ShareMode
    share_until: datetime | None = None
    state: OutingState = OutingState.PLANNED
    ended_at: datetime | None = None
    # Nothing reopens the outing after this: 12 h after `start_at`, or when the organiser ends it.
    closes_at: datetime


class Participant(SQLModel, table=True):
    """A row exists only once any parental approval that it needs is given."""

    __tablename__ = "participants"

    outing_id: UUID = Field(primary_key=True, foreign_key="outings.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    status: ParticipantStatus
    eta_seconds: int | None = None
    eta_updated_at: datetime | None = None
    travel_mode: TravelMode = TravelMode.DRIVE
    # When the user was listed.
    joined_at: datetime
    departed_at: datetime | None = None

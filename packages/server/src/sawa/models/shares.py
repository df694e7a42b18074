"""Location shares, and the latest position of each user who has an open one."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Column, Field, Index, SQLModel, Uuid, text

from sawa.models.outings import ShareMode

IS_NOT_STOPPED = text("stopped_at IS NULL")


class LocationShare(SQLModel, table=True):
    __tablename__ = "location_shares"
    __table_args__ = (
        Index("ix_location_shares_audience", "audience", postgresql_using="gin"),
        Index("ix_location_shares_ends_at", "ends_at", postgresql_where=IS_NOT_STOPPED),
    )

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # The only device whose fixes are accepted.
    session_id: UUID | None = Field(
        foreign_key="device_sessions.id", ondelete="SET NULL", index=True
    )
    # None for the share of an SOS.
    outing_id: UUID | None = Field(foreign_key="outings.id", ondelete="CASCADE", index=True)
    share_mode: ShareMode
    audience: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    starts_at: datetime
    ends_at: datetime
    stopped_at: datetime | None = None
    # The share is paused until a later fix arrives.
    paused_at: datetime | None = None
    # When the parents were told that a child's phone had stopped sending.
    signal_lost_at: datetime | None = None
    # Stopped by a change of destination, and not restarted yet.
    is_interrupted: bool = False
    # Stopped by its owner's arrival.
    has_arrived: bool = False
    transit_line: str | None = None
    transit_stops_remaining: int | None = None


class Position(SQLModel, table=True):
    """UNLOGGED keeps positions out of the write-ahead log, and so out of replicas and archives."""

    __tablename__ = "positions"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    lat: float
    lng: float
    accuracy_m: float
    speed_mps: float | None
    heading: float | None
    at: datetime
    # By share id, the Unix time since which the user has been at that share's destination.
    arrival_timers: dict[str, float] = Field(sa_type=JSONB)
    # The origin of the latest estimate.
    estimate_lat: float | None = None
    estimate_lng: float | None = None

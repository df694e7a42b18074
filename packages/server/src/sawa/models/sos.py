"""SOS events, delivery checks, and the state of each for each recipient."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel


class SosState(StrEnum):
    ACTIVE = auto()
    RESOLVED = auto()
    CANCELLED = auto()


class SosReadiness(StrEnum):
    """How a phone would present an SOS, from worst to best."""

    NOTIFICATIONS_DENIED = auto()
    MUTED_IN_QUIET_MODE = auto()
    READY = auto()


class SosEvent(SQLModel, table=True):
    __tablename__ = "sos_events"

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    share_id: UUID = Field(foreign_key="location_shares.id", ondelete="CASCADE", unique=True)
    state: SosState = SosState.ACTIVE
    # The latest fix. Unlike a position, it outlives the share and a database crash.
    lat: float | None = None
    lng: float | None = None
    accuracy_m: float | None = None
    located_at: datetime | None = None
    created_at: datetime
    # None once no further reminder is due.
    next_reminder_at: datetime | None = Field(index=True)
    ended_at: datetime | None = None
    is_ended_by_parent: bool = False


class SosRecipient(SQLModel, table=True):
    __tablename__ = "sos_recipients"

    sos_id: UUID = Field(primary_key=True, foreign_key="sos_events.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    delivered_at: datetime | None = None
    acknowledged_at: datetime | None = None


class SosDeliveryCheck(SQLModel, table=True):
    __tablename__ = "sos_delivery_checks"

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime


class SosDeliveryCheckResult(SQLModel, table=True):
    __tablename__ = "sos_delivery_check_results"

    check_id: UUID = Field(
        primary_key=True, foreign_key="sos_delivery_checks.id", ondelete="CASCADE"
    )
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    # Both are None until one of the recipient's phones reports.
    delivered_at: datetime | None = None
    readiness: SosReadiness | None = None

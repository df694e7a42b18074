"""The itinerary that a rider follows during a share, and the progress that the phone reports."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class TransitTripState(StrEnum):
    ACTIVE = auto()
    DONE = auto()


class TransitTrip(SQLModel, table=True):
    __tablename__ = "transit_trips"

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    share_id: UUID = Field(foreign_key="location_shares.id", ondelete="CASCADE", index=True)
    legs: list[dict[str, Any]] = Field(sa_type=JSONB)
    # Both describe the current ride, and are None while the rider walks or waits.
    alight_stop_id: str | None = None
    current_stop_index: int | None = None
    state: TransitTripState = TransitTripState.ACTIVE
    progress_at: datetime | None = None

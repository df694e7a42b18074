"""Errands that a member asks of a circle."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field, SQLModel, Text


class ErrandState(StrEnum):
    OPEN = auto()
    TAKEN = auto()
    DONE = auto()
    CANCELLED = auto()


class Errand(SQLModel, table=True):
    __tablename__ = "errands"

    id: UUID = Field(primary_key=True)
    circle_id: UUID = Field(foreign_key="circles.id", ondelete="CASCADE", index=True)
    # Neither user id cascades: an errand outlives the deletion of an account.
    requester_id: UUID = Field(foreign_key="users.id", index=True)
    taker_id: UUID | None = Field(default=None, foreign_key="users.id", index=True)
    text: str
    items: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    due_at: datetime | None = None
    state: ErrandState = ErrandState.OPEN
    created_at: datetime
    taken_at: datetime | None = None
    # Set when `state` becomes done or cancelled.
    closed_at: datetime | None = Field(default=None, index=True)

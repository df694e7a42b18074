"""Family circles and their members."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel


class CircleRole(StrEnum):
    PARENT = auto()
    ADULT = auto()
    CHILD = auto()


class Circle(SQLModel, table=True):
    __tablename__ = "circles"

    id: UUID = Field(primary_key=True)
    name: str
    owner_id: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime


class CircleMember(SQLModel, table=True):
    """A row exists only once the membership is approved."""

    __tablename__ = "circle_members"

    circle_id: UUID = Field(primary_key=True, foreign_key="circles.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    role: CircleRole
    joined_at: datetime

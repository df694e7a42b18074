"""Contact relationships. Accepted contacts have one row in each direction."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel


class ContactState(StrEnum):
    REQUESTED = auto()
    ACCEPTED = auto()
    BLOCKED = auto()


class Contact(SQLModel, table=True):
    __tablename__ = "contacts"

    owner_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    contact_id: UUID = Field(
        primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    state: ContactState
    # A request to or from a child, until the parents approve it.
    is_withheld: bool = False
    approved_by_parent: bool = False
    created_at: datetime

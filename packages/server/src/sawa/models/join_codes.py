"""Expiring codes that add a contact, a circle member or a child. Only digests are stored."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class InviteCode(SQLModel, table=True):
    __tablename__ = "invite_codes"

    code_digest: str = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # None for a contact code.
    circle_id: UUID | None = Field(foreign_key="circles.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class ChildInvite(SQLModel, table=True):
    __tablename__ = "child_invites"

    code_digest: str = Field(primary_key=True)
    parent_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    circle_id: UUID = Field(foreign_key="circles.id", ondelete="CASCADE", index=True)
    # Either these two describe a new child, or `child_id` names one who has a new phone.
    child_name: str | None = None
    birth_year: int | None = None
    child_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="CASCADE")
    used_by: UUID | None = Field(default=None, foreign_key="users.id", ondelete="CASCADE")
    # The session that the code created; only a replay for that session is accepted again.
    session_id: UUID | None = None
    expires_at: datetime

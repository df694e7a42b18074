"""Requests that wait for a parent, and the consent that parents have given for outings."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class ApprovalKind(StrEnum):
    CHILD_ACCOUNT = auto()
    CHILD_DEVICE = auto()
    CIRCLE_JOIN = auto()
    CONTACT = auto()
    OUTING = auto()


class Approval(SQLModel, table=True):
    """A row exists only until a parent decides."""

    __tablename__ = "approvals"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: ApprovalKind
    circle_id: UUID = Field(foreign_key="circles.id", ondelete="CASCADE", index=True)
    # The child, or the adult who asks to join the circle.
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # The other side of a contact request, or the invitee of an outing, who may be the child.
    other_user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    outing_id: UUID | None = Field(
        default=None, foreign_key="outings.id", ondelete="CASCADE", index=True
    )
    session_id: UUID | None = Field(
        default=None, foreign_key="device_sessions.id", ondelete="CASCADE", index=True
    )
    created_at: datetime


class OutingConsent(SQLModel, table=True):
    """A parent allows `child_id` and `outsider_id` to be listed in one outing."""

    __tablename__ = "outing_consents"

    outing_id: UUID = Field(primary_key=True, foreign_key="outings.id", ondelete="CASCADE")
    child_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    outsider_id: UUID = Field(
        primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True
    )

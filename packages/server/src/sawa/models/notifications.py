"""Notifications that wait for each of the recipient's devices to confirm them."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class Notification(SQLModel, table=True):
    __tablename__ = "notifications"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # The user whose name or text is in `content`; deleting that account deletes the row.
    actor_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # The resource that the notification is about, by which it is withdrawn.
    subject_id: UUID = Field(index=True)
    type: str
    content: dict[str, Any] = Field(sa_type=JSONB)
    created_at: datetime
    expires_at: datetime = Field(index=True)
    # None when no email is due: for most types, and once it is sent.
    email_due_at: datetime | None = Field(index=True)


class NotificationReceipt(SQLModel, table=True):
    __tablename__ = "notification_receipts"

    notification_id: UUID = Field(
        primary_key=True, foreign_key="notifications.id", ondelete="CASCADE"
    )
    session_id: UUID = Field(
        primary_key=True, foreign_key="device_sessions.id", ondelete="CASCADE", index=True
    )

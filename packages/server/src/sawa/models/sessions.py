"""Sign-in sessions, one per device."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class DeviceSession(SQLModel, table=True):
    __tablename__ = "device_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    device_name: str
    created_at: datetime
    last_used_at: datetime

"""Sign-in sessions, one per device, and the emailed codes that create them."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from sawa.models.users import Locale


class DeviceSession(SQLModel, table=True):
    __tablename__ = "device_sessions"

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    device_name: str
    # A child's phone, until the parent approves it.
    is_pending: bool = False
    created_at: datetime
    last_used_at: datetime


class SignInChallenge(SQLModel, table=True):
    __tablename__ = "sign_in_challenges"

    id: UUID = Field(primary_key=True)
    email: str = Field(index=True)
    locale: Locale
    # None until the job generates the code.
    code_hash: str | None = None
    # None once the email is sent.
    next_send_at: datetime | None
    # The session that the code created; only a replay for that session is accepted again.
    session_id: UUID | None = None
    expires_at: datetime

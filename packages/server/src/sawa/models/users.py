"""Accounts and their preferences."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class UserRole(StrEnum):
    ADULT = auto()
    CHILD = auto()


class UserStatus(StrEnum):
    PENDING_APPROVAL = auto()
    ACTIVE = auto()
    DELETED = auto()


class Locale(StrEnum):
    EN = auto()
    FR = auto()
    AR = auto()


class Units(StrEnum):
    KM = auto()
    MI = auto()


class InvitePolicy(StrEnum):
    CONTACTS = auto()
    CIRCLE = auto()


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None = Field(default=None, unique=True)
    # None until Profile setup, and again after deletion.
    display_name: str | None = None
    # Changes with every upload, so that a photo's URL can be cached.
    photo_version: UUID | None = None
    phone: str | None = None
    role: UserRole = UserRole.ADULT
    parent_id: UUID | None = Field(default=None, foreign_key="users.id", index=True)
    birth_year: int | None = None
    status: UserStatus = UserStatus.ACTIVE
    locale: Locale = Locale.EN
    created_at: datetime


class UserSettings(SQLModel, table=True):
    __tablename__ = "user_settings"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    voice_alerts: bool = True
    report_alerts: bool = True
    units: Units = Units.KM
    invite_policy: InvitePolicy = InvitePolicy.CONTACTS
    traffic_contribution: bool = True
    email_notifications: bool = True

"""Users, as they see themselves and as others see them."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sawa.models.users import InvitePolicy, Locale, Units, UserRole, UserStatus
from sawa.schemas.base import REQUIRE_VISIBLE_CHARACTER, ApiModel, SingleLineText

MAX_NAME_LENGTH = 40
MAX_PHONE_LENGTH = 40

DisplayName = Annotated[
    SingleLineText, Field(min_length=1, max_length=MAX_NAME_LENGTH), REQUIRE_VISIBLE_CHARACTER
]


class UserSummary(ApiModel):
    """Another user. A field that the viewer may not see is null."""

    id: UUID
    display_name: str | None
    photo_url: str | None
    phone: str | None
    is_deleted: bool


class ProfileResponse(ApiModel):
    id: UUID
    email: str | None
    display_name: str | None
    photo_url: str | None
    phone: str | None
    role: UserRole
    parent_id: UUID | None
    status: UserStatus
    locale: Locale
    created_at: datetime


class ProfileUpdateRequest(ApiModel):
    """A null or absent field is unchanged. An empty `phone` removes the number."""

    display_name: DisplayName | None = None
    phone: Annotated[SingleLineText, Field(max_length=MAX_PHONE_LENGTH)] | None = None
    # Interprets a `phone` without an international prefix.
    country_code: str | None = Field(default=None, pattern="^[A-Z0-9]{2,3}$")
    locale: Locale | None = None


class SettingsResponse(ApiModel):
    voice_alerts: bool
    report_alerts: bool
    units: Units
    invite_policy: InvitePolicy
    traffic_contribution: bool
    email_notifications: bool


class SettingsUpdateRequest(ApiModel):
    """A null or absent field is unchanged."""

    voice_alerts: bool | None = None
    report_alerts: bool | None = None
    units: Units | None = None
    invite_policy: InvitePolicy | None = None
    traffic_contribution: bool | None = None
    email_notifications: bool | None = None

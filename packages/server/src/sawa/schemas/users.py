"""Users, as they see themselves and as others see them."""

from datetime import datetime
from uuid import UUID

from sawa.models.users import Locale, UserRole, UserStatus
from sawa.schemas.base import ApiModel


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

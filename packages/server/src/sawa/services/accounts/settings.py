"""Reads and changes the caller's preferences."""

from sqlmodel import Session

from sawa.models.users import User, UserSettings
from sawa.schemas.resources import ResourceName
from sawa.schemas.users import (
    SettingsResponse,
    SettingsUpdateRequest,
)
from sawa.services.events import publish_change


def get_settings(session: Session, user: User) -> SettingsResponse:
    return SettingsResponse.model_validate(session.get_one(UserSettings, user.id))


def update_settings(
    session: Session, user: User, request: SettingsUpdateRequest
) -> SettingsResponse:
    settings = session.get_one(UserSettings, user.id)
    settings.sqlmodel_update(request.model_dump(by_alias=False, exclude_none=True))
    publish_change(session, [user.id], ResourceName.SETTINGS)
    return SettingsResponse.model_validate(settings)

"""The caller's preferences."""

from fastapi import APIRouter

from sawa.routes.dependencies import SessionDep, UserDep
from sawa.schemas.resources import ResourceName
from sawa.schemas.users import SettingsResponse, SettingsUpdateRequest
from sawa.services.accounts import settings

router = APIRouter(prefix="/settings", tags=[ResourceName.SETTINGS])


@router.get("")
def get_settings(session: SessionDep, user: UserDep) -> SettingsResponse:
    return settings.get_settings(session, user)


@router.patch("")
def update_settings(
    request: SettingsUpdateRequest, session: SessionDep, user: UserDep
) -> SettingsResponse:
    return settings.update_settings(session, user, request)

"""The caller's own profile and account."""

from http import HTTPStatus

from fastapi import APIRouter, UploadFile

from sawa.routes.dependencies import (
    CallerDep,
    NowDep,
    PendingOrActiveCallerDep,
    SessionDep,
    UserDep,
)
from sawa.schemas.resources import ResourceName
from sawa.schemas.users import ProfileResponse, ProfileUpdateRequest
from sawa.services.accounts import deletion, photos, profiles

router = APIRouter(prefix="/me", tags=[ResourceName.PROFILE])


@router.get("")
async def get_profile(caller: PendingOrActiveCallerDep) -> ProfileResponse:
    return profiles.build_profile(caller)


@router.patch("")
def update_profile(
    request: ProfileUpdateRequest, session: SessionDep, caller: CallerDep
) -> ProfileResponse:
    return profiles.update_profile(session, caller, request)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_account(session: SessionDep, user: UserDep, now: NowDep) -> None:
    deletion.delete_own_account(session, user, now)


@router.put("/photo", status_code=HTTPStatus.NO_CONTENT)
def upload_photo(photo: UploadFile, session: SessionDep, user: UserDep, now: NowDep) -> None:
    photos.save_photo(session, user, photo.file, now)


@router.delete("/photo", status_code=HTTPStatus.NO_CONTENT)
def delete_photo(session: SessionDep, user: UserDep) -> None:
    photos.delete_photo(session, user)

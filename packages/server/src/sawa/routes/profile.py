"""The caller's own profile."""

from fastapi import APIRouter

from sawa.routes.dependencies import PendingOrActiveCallerDep
from sawa.schemas.resources import ResourceName
from sawa.schemas.users import ProfileResponse
from sawa.services import profiles

router = APIRouter(tags=[ResourceName.PROFILE])


@router.get("/me")
def get_profile(caller: PendingOrActiveCallerDep) -> ProfileResponse:
    return profiles.build_profile(caller.user)

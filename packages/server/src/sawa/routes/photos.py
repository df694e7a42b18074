"""Other users' profile photos."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from sawa.routes.dependencies import SessionDep, UserDep
from sawa.services.accounts import photos

# The phone's HTTP cache would keep a photo on disk after sign-out.
CACHE_HEADERS = {"Cache-Control": "no-store"}

router = APIRouter()


@router.get(
    "/users/{user_id}/photo",
    response_class=Response,
    responses={HTTPStatus.OK.value: {"content": {"image/jpeg": {}}}},
)
def get_photo(user_id: UUID, session: SessionDep, user: UserDep) -> Response:
    jpeg = photos.read_photo(session, user, user_id)
    return Response(jpeg, media_type="image/jpeg", headers=CACHE_HEADERS)

"""Circles and their members."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import NowDep, SessionDep, UserDep
from sawa.schemas.circles import CircleCreateRequest, CircleResponse, CircleUpdateRequest
from sawa.schemas.resources import ResourceName
from sawa.services.circles import membership, removal

router = APIRouter(prefix="/circles", tags=[ResourceName.CIRCLES])


@router.get("")
def list_circles(session: SessionDep, user: UserDep) -> list[CircleResponse]:
    return membership.list_circles(session, user.id)


@router.post("", status_code=HTTPStatus.NO_CONTENT)
def create_circle(
    request: CircleCreateRequest, session: SessionDep, user: UserDep, now: NowDep
) -> None:
    membership.create_circle(session, user, request, now)


@router.patch("/{circle_id}", status_code=HTTPStatus.NO_CONTENT)
def rename_circle(
    circle_id: UUID, request: CircleUpdateRequest, session: SessionDep, user: UserDep
) -> None:
    membership.rename_circle(session, user.id, circle_id, request.name)


@router.post("/{circle_id}/members/{user_id}/promote", status_code=HTTPStatus.NO_CONTENT)
def promote_member(circle_id: UUID, user_id: UUID, session: SessionDep, user: UserDep) -> None:
    membership.promote_member(session, user.id, circle_id, user_id)


@router.delete("/{circle_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(
    circle_id: UUID, user_id: UUID, session: SessionDep, user: UserDep, now: NowDep
) -> None:
    """Remove a member. With the caller's own id, leave the circle."""
    removal.remove_member(session, user.id, circle_id, user_id, now)

"""Contacts and blocks."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sawa.routes.dependencies import NowDep, SessionDep, UserDep
from sawa.schemas.contacts import BlockRequest, ContactListResponse
from sawa.schemas.resources import ResourceName
from sawa.services import blocks, contacts

router = APIRouter(tags=[ResourceName.CONTACTS])


@router.get("/contacts")
def list_contacts(session: SessionDep, user: UserDep) -> ContactListResponse:
    return contacts.list_contacts(session, user.id)


@router.put("/contacts/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def accept_contact(user_id: UUID, session: SessionDep, user: UserDep, now: NowDep) -> None:
    contacts.accept_contact(session, user, user_id, now)


@router.delete("/contacts/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_contact(user_id: UUID, session: SessionDep, user: UserDep) -> None:
    """Remove a contact, or decline a request."""
    contacts.remove_contact(session, user.id, user_id)


@router.put("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def block_user(
    user_id: UUID, request: BlockRequest, session: SessionDep, user: UserDep, now: NowDep
) -> None:
    blocks.block_user(session, user.id, user_id, request, now)


@router.delete("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def unblock_user(user_id: UUID, session: SessionDep, user: UserDep) -> None:
    blocks.unblock_user(session, user.id, user_id)

"""Lists the test logins, signs in as anyone, and creates users and relationships."""

from http import HTTPStatus
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import EmailStr, Field

from dev import accounts
from dev.seed.people import list_seeded_users
from sawa.models.users import Locale, User
from sawa.routes.dependencies import NowDep, SecretKeyDep, SessionDep
from sawa.schemas.base import ApiModel
from sawa.schemas.circles import CircleCreateRequest
from sawa.schemas.sign_in import SignInResponse
from sawa.schemas.users import DisplayName, ProfileResponse
from sawa.services.accounts.profiles import register_user

DEVICE_NAME = "Preview"

router = APIRouter()


class ProfileRequest(ApiModel):
    # Null for a user who has yet to complete Profile setup.
    display_name: DisplayName | None = None
    phone: str | None = None
    locale: Locale = Locale.EN


class AdultRequest(ProfileRequest):
    email: EmailStr = Field(default_factory=lambda: f"{uuid4().hex[:12]}@example.com")


class ChildRequest(ProfileRequest):
    display_name: DisplayName
    circle_id: UUID


class SessionRequest(ApiModel):
    user_id: UUID


class ContactsRequest(ApiModel):
    user_ids: list[UUID]


class CircleRequest(ApiModel):
    name: DisplayName = "Family"
    parent_ids: list[UUID] = Field(min_length=1)
    adult_ids: list[UUID] = Field(default_factory=list)


@router.get("/users")
def list_test_logins(session: SessionDep) -> list[ProfileResponse]:
    users = list_seeded_users(session)
    return [ProfileResponse(**user.model_dump(), photo_url=None) for user in users]


@router.post("/sessions")
def sign_in_as(
    request: SessionRequest, session: SessionDep, secret_key: SecretKeyDep, now: NowDep
) -> SignInResponse:
    return accounts.sign_in_as(session, request.user_id, DEVICE_NAME, secret_key, now)


@router.post("/users")
def create_adult(
    request: AdultRequest, session: SessionDep, secret_key: SecretKeyDep, now: NowDep
) -> SignInResponse:
    user = register_user(session, User(**request.model_dump(by_alias=False), created_at=now))
    return accounts.sign_in_as(session, user.id, DEVICE_NAME, secret_key, now)


@router.post("/children")
def create_child(
    request: ChildRequest, session: SessionDep, secret_key: SecretKeyDep, now: NowDep
) -> SignInResponse:
    child = User(**request.model_dump(by_alias=False, exclude={"circle_id"}), created_at=now)
    accounts.register_child(session, request.circle_id, child, now)
    return accounts.sign_in_as(session, child.id, DEVICE_NAME, secret_key, now)


@router.post("/contacts", status_code=HTTPStatus.NO_CONTENT)
def connect_contacts(request: ContactsRequest, session: SessionDep, now: NowDep) -> None:
    accounts.connect_contacts(session, request.user_ids, now)


@router.post("/circles")
def create_circle(request: CircleRequest, session: SessionDep, now: NowDep) -> CircleCreateRequest:
    circle = CircleCreateRequest(id=uuid4(), name=request.name)
    accounts.create_family_circle(session, circle, request.parent_ids, request.adult_ids, now)
    return circle

"""Creates accounts, and reads and changes the caller's own profile."""

from uuid import UUID

import phonenumbers
from sqlmodel import Session

from sawa.errors.accounts import InvalidPhoneError, ProfileIncompleteError
from sawa.models.users import User, UserSettings, UserStatus
from sawa.schemas.resources import ResourceName
from sawa.schemas.users import (
    ProfileResponse,
    ProfileUpdateRequest,
)
from sawa.services.accounts.authentication import Caller
from sawa.services.events import publish_change
from sawa.services.relationships import find_related_user_ids
from sawa.services.user_summaries import build_photo_url


def register_user(session: Session, user: User) -> User:
    """Store `user` with default settings."""
    session.add(user)
    session.flush()
    session.add(UserSettings(user_id=user.id))
    return user


def require_display_name(user: User) -> str:
    if user.display_name is None:
        raise ProfileIncompleteError("Set displayName with PATCH /me first")
    return user.display_name


def build_profile(caller: Caller) -> ProfileResponse:
    profile = ProfileResponse(**caller.user.model_dump(), photo_url=build_photo_url(caller.user))
    if caller.is_pending:
        profile.status = UserStatus.PENDING_APPROVAL
        profile.phone = profile.photo_url = None
    return profile


def parse_phone_number(typed_number: str, country_code: str | None) -> str:
    """Return `typed_number` in E.164 form."""
    # A number pasted from a contacts app is wrapped in invisible direction marks.
    visible_text = "".join(filter(str.isprintable, typed_number))
    try:
        number = phonenumbers.parse(visible_text, country_code)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneError(f"phone: {error}") from None
    if not phonenumbers.is_valid_number(number):
        raise InvalidPhoneError(f"phone is not a number of calling code +{number.country_code}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def publish_profile_change(session: Session, user_id: UUID) -> None:
    """Any resource can show a user's name and photo."""
    publish_change(session, find_related_user_ids(session, user_id) | {user_id}, *ResourceName)


def update_profile(
    session: Session, caller: Caller, request: ProfileUpdateRequest
) -> ProfileResponse:
    user = caller.user
    if request.phone == "":
        user.phone = None
    elif request.phone is not None:
        user.phone = parse_phone_number(request.phone, request.country_code)
    user.display_name = request.display_name or user.display_name
    user.locale = request.locale or user.locale
    if request.display_name is not None or request.phone is not None:
        publish_profile_change(session, user.id)
    return build_profile(caller)

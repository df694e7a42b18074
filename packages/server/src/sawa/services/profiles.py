"""Creates accounts, and reads and changes the caller's own profile."""

from sqlmodel import Session

from sawa.models.users import User, UserSettings
from sawa.schemas.users import ProfileResponse
from sawa.services.user_summaries import build_photo_url


def register_user(session: Session, user: User) -> User:
    """Store `user` with default settings."""
    session.add(user)
    session.flush()
    session.add(UserSettings(user_id=user.id))
    return user


def build_profile(user: User) -> ProfileResponse:
    return ProfileResponse(**user.model_dump(), photo_url=build_photo_url(user))

"""The one rule for which parts of a profile a viewer sees."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import Session, col, select

from sawa.models.users import User, UserRole, UserStatus
from sawa.schemas.users import UserSummary
from sawa.services.relationships import (
    find_circle_peer_ids,
    find_contact_ids,
    find_outing_peer_ids,
)


def build_photo_url(user: User) -> str | None:
    return f"/users/{user.id}/photo?version={user.photo_version}" if user.photo_version else None


def build_user_summaries(
    session: Session, viewer_id: UUID, user_ids: Collection[UUID]
) -> dict[UUID, UserSummary]:
    """Return each of `user_ids` as `viewer_id` may see them, with a fixed number of queries.

    The caller has already authorised the viewer for the resource that lists `user_ids`.
    """
    family_ids = find_circle_peer_ids(session, viewer_id) | {viewer_id}
    contact_ids = find_contact_ids(session, viewer_id)
    outing_peer_ids = find_outing_peer_ids(session, viewer_id, user_ids)

    def build_summary(user: User) -> UserSummary:
        is_adult = user.role == UserRole.ADULT
        is_family = user.id in family_ids or user.parent_id == viewer_id
        is_contact = user.id in contact_ids
        is_photo_visible = is_adult or is_family or user.id in outing_peer_ids
        return UserSummary(
            id=user.id,
            display_name=user.display_name if is_photo_visible or is_contact else None,
            photo_url=build_photo_url(user) if is_photo_visible else None,
            phone=user.phone if is_family or (is_adult and is_contact) else None,
            is_deleted=user.status == UserStatus.DELETED,
        )

    users = session.exec(select(User).where(col(User.id).in_(user_ids)))
    return {user.id: build_summary(user) for user in users}

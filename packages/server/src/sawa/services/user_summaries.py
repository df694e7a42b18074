"""The one rule for which parts of a profile a viewer sees."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import Session, Uuid, bindparam, col, or_, select

from sawa.models.contacts import Contact, ContactState
from sawa.models.users import User, UserRole, UserStatus
from sawa.schemas.users import UserSummary
from sawa.services.relationships import are_circle_peers, are_outing_peers, has_contact_row

VIEWER_ID = bindparam("viewer_id", type_=Uuid())
IS_ADULT = col(User.role) == UserRole.ADULT
IS_FAMILY = or_(
    col(User.id) == VIEWER_ID,
    col(User.parent_id) == VIEWER_ID,
    are_circle_peers(VIEWER_ID, col(User.id)),
)
IS_CONTACT = has_contact_row(col(User.id), VIEWER_ID, col(Contact.state) == ContactState.ACCEPTED)
IS_APPROVED_REQUESTER = has_contact_row(
    col(User.id), VIEWER_ID, col(Contact.approved_by_parent).is_(True)
)

IS_PHONE_VISIBLE = IS_FAMILY | (IS_ADULT & IS_CONTACT)
IS_PHOTO_VISIBLE = IS_PHONE_VISIBLE | are_outing_peers(VIEWER_ID, col(User.id))
IS_NAME_VISIBLE = or_(IS_ADULT, IS_PHOTO_VISIBLE, IS_CONTACT, IS_APPROVED_REQUESTER)

SUMMARY_QUERY = select(User, IS_NAME_VISIBLE, IS_PHOTO_VISIBLE, IS_PHONE_VISIBLE).where(
    col(User.id).in_(bindparam("user_ids", expanding=True))
)


def build_photo_url(user: User) -> str | None:
    return f"/users/{user.id}/photo?version={user.photo_version}" if user.photo_version else None


def build_user_summaries(
    session: Session, viewer_id: UUID, user_ids: Collection[UUID]
) -> dict[UUID, UserSummary]:
    """Return each of `user_ids` as `viewer_id` may see them, with one query.

    The caller has already authorised the viewer for the resource that lists `user_ids`.
    """
    rows = session.exec(SUMMARY_QUERY, params={"viewer_id": viewer_id, "user_ids": list(user_ids)})
    return {
        user.id: UserSummary(
            id=user.id,
            display_name=user.display_name if is_name_visible else None,
            photo_url=build_photo_url(user) if is_photo_visible else None,
            phone=user.phone if is_phone_visible else None,
            is_deleted=user.status == UserStatus.DELETED,
        )
        for user, is_name_visible, is_photo_visible, is_phone_visible in rows
    }


def list_user_summaries_by_name(
    session: Session, viewer_id: UUID, user_ids: Collection[UUID]
) -> list[UserSummary]:
    users = build_user_summaries(session, viewer_id, user_ids).values()
    return sorted(users, key=lambda user: (user.display_name or "").casefold())

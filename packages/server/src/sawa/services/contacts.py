"""Contact requests and the contact list."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, delete, or_, select

from sawa.errors.base import LimitReachedError, NotFoundError
from sawa.errors.circles import OwnCodeError
from sawa.models.approvals import Approval, ApprovalKind
from sawa.models.contacts import Contact, ContactState
from sawa.models.users import User, UserRole
from sawa.schemas.contacts import (
    ContactAcceptedNotification,
    ContactListResponse,
    ContactRequestedNotification,
    RedemptionOutcome,
)
from sawa.schemas.resources import ResourceName
from sawa.schemas.users import UserSummary
from sawa.services.accounts.profiles import require_display_name
from sawa.services.approvals.requests import delete_approvals, request_approval
from sawa.services.circles.access import get_child_circle_id
from sawa.services.events import publish_change
from sawa.services.notifications.delivery import notify_users, withdraw_notifications
from sawa.services.relationships import find_blocked_ids, find_contact_ids, is_pair_in_any_order
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.user_summaries import list_user_summaries_by_name

MAX_CONTACT_COUNT = 500
CONTACT_RESOURCES = (ResourceName.CONTACTS, ResourceName.CONVERSATIONS)


def is_contact_between(first_id: UUID, second_id: UUID) -> ColumnElement[bool]:
    columns = (col(Contact.owner_id), col(Contact.contact_id))
    return is_pair_in_any_order(columns, first_id, [second_id])


def is_approval_between(first_id: UUID, second_id: UUID) -> ColumnElement[bool]:
    columns = (col(Approval.user_id), col(Approval.other_user_id))
    return and_(
        col(Approval.kind) == ApprovalKind.CONTACT,
        is_pair_in_any_order(columns, first_id, [second_id]),
    )


def is_request_to(user_id: UUID) -> ColumnElement[bool]:
    return and_(
        col(Contact.contact_id) == user_id,
        col(Contact.state) == ContactState.REQUESTED,
        ~col(Contact.is_withheld),
    )


def list_contacts(session: Session, user_id: UUID) -> ContactListResponse:
    is_own_row = and_(Contact.owner_id == user_id, Contact.state != ContactState.REQUESTED)
    rows = session.exec(select(Contact).where(or_(is_own_row, is_request_to(user_id))))
    states = {
        row.contact_id if row.owner_id == user_id else row.owner_id: row.state for row in rows
    }
    users = list_user_summaries_by_name(session, user_id, states)

    def filter_users(state: ContactState) -> list[UserSummary]:
        return [user for user in users if states[user.id] == state]

    return ContactListResponse(
        accepted=filter_users(ContactState.ACCEPTED),
        requested=filter_users(ContactState.REQUESTED),
        blocked=filter_users(ContactState.BLOCKED),
    )


def deliver_request(session: Session, request: Contact, now: datetime) -> None:
    requester = session.get_one(User, request.owner_id)
    notify_users(
        session,
        [request.contact_id],
        ContactRequestedNotification(user_id=requester.id, name=require_display_name(requester)),
        actor_id=requester.id,
        subject_id=requester.id,
        now=now,
    )
    publish_change(session, [request.contact_id], ResourceName.CONTACTS)


def request_contact(
    session: Session, requester: User, code_owner: User, now: datetime
) -> RedemptionOutcome:
    if requester.id == code_owner.id:
        raise OwnCodeError("The code belongs to the caller")
    existing_row = session.get(Contact, (requester.id, code_owner.id))
    if existing_row and existing_row.state == ContactState.ACCEPTED:
        return RedemptionOutcome.ALREADY_CONTACT
    # A block is silent: the answer is that of a request that was sent.
    if existing_row or code_owner.id in find_blocked_ids(session, requester.id):
        return RedemptionOutcome.CONTACT_REQUESTED
    request = Contact(
        owner_id=requester.id,
        contact_id=code_owner.id,
        state=ContactState.REQUESTED,
        created_at=now,
    )
    session.add(request)
    for user, other_user in [(requester, code_owner), (code_owner, requester)]:
        if user.role == UserRole.CHILD:
            request.is_withheld = True
            approval = Approval(
                kind=ApprovalKind.CONTACT,
                circle_id=get_child_circle_id(session, user.id),
                user_id=user.id,
                other_user_id=other_user.id,
                created_at=now,
            )
            request_approval(session, approval)
    if not request.is_withheld:
        deliver_request(session, request, now)
    return RedemptionOutcome.CONTACT_REQUESTED


def release_approved_requests(
    session: Session, child_id: UUID, other_id: UUID, now: datetime
) -> None:
    """Deliver the request between the two, unless the other's parent has yet to approve it."""
    if session.exec(select(Approval).where(is_approval_between(child_id, other_id))).first():
        return
    statement = select(Contact).where(is_contact_between(child_id, other_id), Contact.is_withheld)
    for request in session.exec(statement).all():
        request.is_withheld = False
        request.approved_by_parent = True
        deliver_request(session, request, now)


def withdraw_request_notifications(session: Session, first_id: UUID, second_id: UUID) -> None:
    withdraw_notifications(session, "contact_requested", first_id, [second_id])
    withdraw_notifications(session, "contact_requested", second_id, [first_id])


def accept_contact(session: Session, user: User, requester_id: UUID, now: datetime) -> None:
    acquire_sharing_lock(session)
    request = session.get(Contact, (requester_id, user.id))
    if request is None or request.is_withheld or request.state == ContactState.BLOCKED:
        raise NotFoundError(f"The caller has no contact request from {requester_id}")
    if request.state == ContactState.ACCEPTED:
        return
    for user_id in (user.id, requester_id):
        if len(find_contact_ids(session, user_id)) >= MAX_CONTACT_COUNT:
            raise LimitReachedError("contacts of a user", MAX_CONTACT_COUNT)
    request.state = ContactState.ACCEPTED
    reverse_key = {"owner_id": user.id, "contact_id": requester_id}
    session.merge(Contact.model_validate(request, update=reverse_key))
    withdraw_request_notifications(session, user.id, requester_id)
    content = ContactAcceptedNotification(user_id=user.id, name=require_display_name(user))
    notify_users(session, [requester_id], content, actor_id=user.id, subject_id=user.id, now=now)
    publish_change(session, [user.id, requester_id], *CONTACT_RESOURCES)


def remove_contact(session: Session, user_id: UUID, other_id: UUID) -> None:
    """Delete the contact or the request between the two. A block stays."""
    acquire_sharing_lock(session)
    result = session.exec(
        delete(Contact).where(
            is_contact_between(user_id, other_id), col(Contact.state) != ContactState.BLOCKED
        )
    )
    if result.rowcount:
        delete_approvals(session, is_approval_between(user_id, other_id))
        withdraw_request_notifications(session, user_id, other_id)
        publish_change(session, [user_id, other_id], *CONTACT_RESOURCES)

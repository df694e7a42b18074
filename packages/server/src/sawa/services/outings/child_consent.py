"""The rule that a child is listed with someone outside the circle only by a parent's consent."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import Session, col, exists, select

from sawa.models.approvals import Approval, ApprovalKind, OutingConsent
from sawa.models.outings import Outing
from sawa.models.users import User, UserRole
from sawa.services.approvals.requests import delete_approvals, request_approval
from sawa.services.circles.access import get_child_circle_id
from sawa.services.outings.access import find_participant_ids
from sawa.services.relationships import are_circle_peers, find_parent_ids

Child = aliased(User)
Outsider = aliased(User)


def find_missing_consents(session: Session, outing_id: UUID, user_id: UUID) -> list[OutingConsent]:
    """Return the consents that `user_id` lacks to be listed with the current participants."""
    listed_ids = find_participant_ids(session, outing_id) | {user_id}
    has_consent = exists().where(
        col(OutingConsent.outing_id) == outing_id,
        col(OutingConsent.child_id) == Child.id,
        col(OutingConsent.outsider_id) == Outsider.id,
    )
    pairs = session.exec(
        select(Child.id, Outsider.id)
        .join(Outsider, col(Outsider.id) != Child.id)
        .where(
            Child.role == UserRole.CHILD,
            col(Child.id).in_(listed_ids),
            col(Outsider.id).in_(listed_ids),
            (col(Child.id) == user_id) | (col(Outsider.id) == user_id),
            ~are_circle_peers(col(Child.id), col(Outsider.id)),
            ~has_consent,
        )
    )
    return [
        OutingConsent(outing_id=outing_id, child_id=child_id, outsider_id=outsider_id)
        for child_id, outsider_id in pairs
    ]


def grant_consents(session: Session, outing_id: UUID, invitee_id: UUID, child_id: UUID) -> None:
    missing_consents = find_missing_consents(session, outing_id, invitee_id)
    session.add_all(consent for consent in missing_consents if consent.child_id == child_id)


def request_consents(session: Session, outing: Outing, invitee_id: UUID, now: datetime) -> bool:
    """Ask the parents whose consent `invitee_id` lacks, and return whether any was asked."""
    is_approval_needed = False
    missing_consents = find_missing_consents(session, outing.id, invitee_id)
    for child_id in {consent.child_id for consent in missing_consents}:
        if outing.organiser_id in find_parent_ids(session, child_id):
            grant_consents(session, outing.id, invitee_id, child_id)
            continue
        is_approval_needed = True
        approval = Approval(
            kind=ApprovalKind.OUTING,
            circle_id=get_child_circle_id(session, child_id),
            user_id=child_id,
            other_user_id=invitee_id,
            outing_id=outing.id,
            created_at=now,
        )
        request_approval(session, approval)
    return is_approval_needed


def list_child_invitation_approvals(session: Session, outing_id: UUID) -> Sequence[Approval]:
    """Return the requests that, once approved, list a child with every participant."""
    return session.exec(
        select(Approval).where(
            Approval.outing_id == outing_id, Approval.user_id == Approval.other_user_id
        )
    ).all()


def renew_approval(session: Session, approval: Approval, now: datetime) -> None:
    """Replace `approval` under a new id, so that a decision on the previous one has no effect."""
    replacement = Approval(**approval.model_dump(exclude={"id", "created_at"}), created_at=now)
    delete_approvals(session, col(Approval.id) == approval.id)
    request_approval(session, replacement)

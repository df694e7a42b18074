"""Lists a parent's approval requests and carries out each decision."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from sawa.models.approvals import Approval, ApprovalKind
from sawa.models.circles import Circle, CircleMember
from sawa.models.outings import Outing
from sawa.models.sessions import DeviceSession
from sawa.models.users import User
from sawa.schemas.circles import ApprovalOuting, ApprovalResponse
from sawa.services import contacts
from sawa.services.accounts.deletion import erase_account
from sawa.services.accounts.device_sessions import revoke_session
from sawa.services.approvals.requests import IS_APPROVER, delete_approvals
from sawa.services.circles import children
from sawa.services.circles.membership import admit_adult
from sawa.services.outings.access import publish_outing_change
from sawa.services.outings.child_consent import grant_consents
from sawa.services.outings.invitations import admit_invitees, cancel_withheld_invitation
from sawa.services.outings.responses import load_participants
from sawa.services.shares.lock import acquire_sharing_lock
from sawa.services.user_summaries import build_user_summaries


def select_approval_ids(parent_id: UUID) -> SelectOfScalar[UUID]:
    return select(Approval.id).where(IS_APPROVER, CircleMember.user_id == parent_id).correlate(None)


def list_approvals(session: Session, parent_id: UUID) -> list[ApprovalResponse]:
    rows = session.exec(
        select(Approval, Circle.name, Outing, DeviceSession.device_name)
        .join(Circle, col(Circle.id) == Approval.circle_id)
        .outerjoin(Outing, col(Outing.id) == Approval.outing_id)
        .outerjoin(DeviceSession, col(DeviceSession.id) == Approval.session_id)
        .where(col(Approval.id).in_(select_approval_ids(parent_id)))
        .order_by(col(Approval.created_at))
    ).all()
    approvals = [approval for approval, *_related in rows]
    participants = load_participants(session, [row.outing_id for row in approvals if row.outing_id])
    user_ids = {participant.user_id for group in participants.values() for participant in group}
    user_ids.update(approval.user_id for approval in approvals)
    user_ids.update(approval.other_user_id for approval in approvals if approval.other_user_id)
    users = build_user_summaries(session, parent_id, user_ids)

    def build_outing(outing: Outing) -> ApprovalOuting:
        listed_users = [users[participant.user_id] for participant in participants[outing.id]]
        return ApprovalOuting(**outing.model_dump(), participants=listed_users)

    return [
        ApprovalResponse(
            **approval.model_dump(),
            circle_name=circle_name,
            user=users[approval.user_id],
            other_user=users[approval.other_user_id] if approval.other_user_id else None,
            outing=build_outing(outing) if outing else None,
            device_name=device_name,
        )
        for approval, circle_name, outing, device_name in rows
    ]


def decide_outing_approval(
    session: Session,
    outing_id: UUID,
    child_id: UUID,
    invitee_id: UUID,
    is_approved: bool,
    now: datetime,
) -> None:
    outing = session.get_one(Outing, outing_id)
    if is_approved and outing.closes_at > now:
        grant_consents(session, outing_id, invitee_id, child_id)
        admit_invitees(session, outing, [invitee_id], now)
    else:
        cancel_withheld_invitation(session, outing_id, invitee_id)
    publish_outing_change(session, outing_id)


def decide_approval(
    session: Session, parent_id: UUID, approval_id: UUID, is_approved: bool, now: datetime
) -> None:
    """Do nothing for a request that is already decided, so that a retry succeeds."""
    acquire_sharing_lock(session)
    if approval_id not in session.exec(select_approval_ids(parent_id)).all():
        return
    approval = session.get_one(Approval, approval_id)
    user = session.get_one(User, approval.user_id)
    delete_approvals(session, col(Approval.id) == approval_id)
    match approval:
        case Approval(session_id=UUID() as session_id) if is_approved:
            children.approve_child_device(session, user, approval.circle_id, session_id, now)
        case Approval(kind=ApprovalKind.CHILD_ACCOUNT):
            erase_account(session, user, now)
        case Approval(kind=ApprovalKind.CHILD_DEVICE, session_id=UUID() as session_id):
            revoke_session(session, user.id, session_id, now)
        case Approval(kind=ApprovalKind.CIRCLE_JOIN) if is_approved:
            admit_adult(session, approval.circle_id, user.id, parent_id, now)
        case Approval(kind=ApprovalKind.CONTACT, other_user_id=UUID() as other_id) if is_approved:
            contacts.release_approved_requests(session, user.id, other_id, now)
        case Approval(kind=ApprovalKind.CONTACT, other_user_id=UUID() as other_id):
            contacts.remove_contact(session, user.id, other_id)
        case Approval(outing_id=UUID() as outing_id, other_user_id=UUID() as invitee_id):
            decide_outing_approval(session, outing_id, user.id, invitee_id, is_approved, now)

"""Answers to invitations, and leaving an outing."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, select

from sawa.models.approvals import Approval
from sawa.models.outings import ATTENDING_STATUSES, Outing, Participant, ParticipantStatus
from sawa.models.shares import LocationShare
from sawa.models.users import User, UserRole
from sawa.services.approvals.requests import delete_approvals
from sawa.services.events import publish_change
from sawa.services.notifications.delivery import withdraw_notifications
from sawa.services.outings.access import (
    OUTING_RESOURCES,
    find_participant_ids,
    lock_participation,
    require_not_closed,
)
from sawa.services.outings.invitations import release_withheld_invitations
from sawa.services.outings.notifications import withdraw_outing_notifications
from sawa.services.outings.state import close_outing, refresh_outing_state
from sawa.services.shares.lifecycle import stop_shares
from sawa.services.shares.lock import acquire_sharing_lock


def is_share_of(participant: Participant) -> ColumnElement[bool]:
    return and_(
        col(LocationShare.outing_id) == participant.outing_id,
        col(LocationShare.user_id) == participant.user_id,
    )


def answer_invitation(
    session: Session, user_id: UUID, outing_id: UUID, is_accepted: bool, now: datetime
) -> None:
    """Accept or decline. Accepting never starts a share."""
    outing, participant = lock_participation(session, outing_id, user_id)
    require_not_closed(outing, now)
    if not is_accepted:
        stop_shares(session, now, is_share_of(participant))
        participant.status = ParticipantStatus.DECLINED
        withdraw_outing_notifications(session, participant)
    elif participant.status not in ATTENDING_STATUSES:
        participant.status = ParticipantStatus.ACCEPTED
        withdraw_notifications(session, "outing_invitation", outing_id, [user_id])
    refresh_outing_state(session, outing, now)


def replace_organiser(session: Session, outing: Outing, now: datetime) -> None:
    """Pass `outing` to the longest-standing attendee, an adult if possible, or close it."""
    # The successor did not send the withheld invitations, and may count as their approval.
    delete_approvals(session, col(Approval.outing_id) == outing.id)
    successor_id = session.exec(
        select(Participant.user_id)
        .join(User)
        .where(Participant.outing_id == outing.id, col(Participant.status).in_(ATTENDING_STATUSES))
        .order_by(col(User.role) == UserRole.CHILD, col(Participant.joined_at))
    ).first()
    if successor_id is None:
        close_outing(session, outing, now)
    else:
        outing.organiser_id = successor_id


def remove_participant(session: Session, participant: Participant, now: datetime) -> Outing | None:
    """Unlist `participant`. Return the outing, or None if it was left empty and is deleted."""
    outing = session.get_one(Outing, participant.outing_id)
    stop_shares(session, now, is_share_of(participant))
    withdraw_outing_notifications(session, participant)
    publish_change(session, [participant.user_id], *OUTING_RESOURCES)
    session.delete(participant)
    if not find_participant_ids(session, outing.id):
        close_outing(session, outing, now)
        session.delete(outing)
        return None
    release_withheld_invitations(session, outing, participant.user_id, now)
    refresh_outing_state(session, outing, now)
    return outing


def leave_outing(session: Session, user_id: UUID, outing_id: UUID, now: datetime) -> None:
    """Do nothing for a user who is not listed, so that a retry succeeds."""
    acquire_sharing_lock(session)
    participant = session.get(Participant, (outing_id, user_id))
    outing = remove_participant(session, participant, now) if participant else None
    if outing and outing.organiser_id == user_id and outing.closes_at > now:
        replace_organiser(session, outing, now)

"""Moves an outing between planned, active and ended. Callers hold the sharing lock."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, select

from sawa.models.approvals import Approval
from sawa.models.outings import Outing, OutingState, ParticipantStatus
from sawa.models.shares import LocationShare
from sawa.services.approvals.requests import delete_approvals
from sawa.services.notifications.delivery import withdraw_notifications
from sawa.services.outings.access import list_participants, publish_outing_change
from sawa.services.shares.lifecycle import stop_shares
from sawa.services.shares.lock import acquire_sharing_lock

# Trips can start this long before `start_at`, and the outing closes this long after it.
OUTING_WINDOW = timedelta(hours=12)
EXPECTED_STATUSES = {ParticipantStatus.ACCEPTED, ParticipantStatus.ON_THE_WAY}
# Bounds how long one run holds the sharing lock.
MAX_CLOSINGS_PER_RUN = 20


def refresh_outing_state(session: Session, outing: Outing, now: datetime) -> None:
    """Derive the state from the participants after any of them changed, and publish it."""
    statuses = {participant.status for participant in list_participants(session, outing.id)}
    if outing.closes_at > now:
        if ParticipantStatus.ARRIVED in statuses and statuses.isdisjoint(EXPECTED_STATUSES):
            outing.state = OutingState.ENDED
        elif statuses & {ParticipantStatus.ON_THE_WAY, ParticipantStatus.ARRIVED}:
            outing.state = OutingState.ACTIVE
        else:
            outing.state = OutingState.PLANNED
        outing.ended_at = (outing.ended_at or now) if outing.state == OutingState.ENDED else None
    publish_outing_change(session, outing.id)


def close_outing(session: Session, outing: Outing, now: datetime) -> None:
    """End `outing` for good: no answer reopens it."""
    outing.state = OutingState.ENDED
    outing.closes_at = min(now, outing.closes_at)
    outing.ended_at = outing.ended_at or outing.closes_at
    stop_shares(session, now, col(LocationShare.outing_id) == outing.id)
    delete_approvals(session, col(Approval.outing_id) == outing.id)
    withdraw_notifications(session, "outing_invitation", outing.id)
    publish_outing_change(session, outing.id)


def close_expired_outings(session: Session, now: datetime) -> None:
    statement = (
        select(Outing)
        .where(Outing.state != OutingState.ENDED, Outing.closes_at <= now)
        .limit(MAX_CLOSINGS_PER_RUN)
    )
    if session.exec(statement).first():
        acquire_sharing_lock(session)
        for outing in session.exec(statement).all():
            close_outing(session, outing, now)

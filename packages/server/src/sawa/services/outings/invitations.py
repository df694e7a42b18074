"""Checks who may be invited, and lists invitees in an outing."""

from collections.abc import Collection, Sequence
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from sawa.errors.base import LimitReachedError
from sawa.errors.circles import ChildRestrictedError
from sawa.errors.outings import InviteNotAllowedError
from sawa.models.approvals import Approval
from sawa.models.outings import Outing, Participant, ParticipantStatus
from sawa.models.users import InvitePolicy, User, UserRole, UserSettings
from sawa.schemas.outings import MAX_PARTICIPANT_COUNT
from sawa.services.approvals.requests import delete_approvals
from sawa.services.outings.access import (
    find_participant_ids,
    lock_organised_outing,
    publish_outing_change,
    require_not_closed,
    require_not_home_trip,
)
from sawa.services.outings.child_consent import (
    list_child_invitation_approvals,
    renew_approval,
    request_consents,
)
from sawa.services.outings.notifications import notify_from_organiser
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.relationships import find_circle_peer_ids, find_contact_ids

INVITATION_LIMIT = RateLimit("outing_invitations", 60, timedelta(hours=1))


def check_invitees(session: Session, organiser: User, invitee_ids: set[UUID]) -> list[UUID]:
    """Return `invitee_ids`, adults first, or refuse them all if one may not be invited."""
    outsider_ids = invitee_ids - find_circle_peer_ids(session, organiser.id)
    if outsider_ids and organiser.role == UserRole.CHILD:
        raise ChildRestrictedError("A child can invite circle members only")
    if not outsider_ids <= find_contact_ids(session, organiser.id):
        raise InviteNotAllowedError("inviteeIds holds a user who is not a contact or in a circle")
    rows = session.exec(
        select(User, UserSettings.invite_policy)
        .join(UserSettings)
        .where(col(User.id).in_(invitee_ids))
        # A child's parent then decides once, on the whole list.
        .order_by(col(User.role) == UserRole.CHILD)
    ).all()
    for invitee, invite_policy in rows:
        if invitee.id in outsider_ids and invite_policy == InvitePolicy.CIRCLE:
            raise InviteNotAllowedError(
                f"User {invitee.id} has invitePolicy circle", {"name": invitee.display_name or ""}
            )
    return [invitee.id for invitee, _invite_policy in rows]


def cancel_withheld_invitation(session: Session, outing_id: UUID, invitee_id: UUID) -> None:
    delete_approvals(
        session, col(Approval.outing_id) == outing_id, col(Approval.other_user_id) == invitee_id
    )


def admit_invitee(session: Session, outing: Outing, invitee_id: UUID, now: datetime) -> None:
    """List and notify `invitee_id`, unless a parent has to approve that first."""
    participant_ids = find_participant_ids(session, outing.id)
    if invitee_id in participant_ids:
        return
    if len(participant_ids) >= MAX_PARTICIPANT_COUNT:
        raise LimitReachedError("participants of an outing", MAX_PARTICIPANT_COUNT)
    if request_consents(session, outing, invitee_id, now):
        return
    # An earlier request remains if the organiser has become a parent since.
    cancel_withheld_invitation(session, outing.id, invitee_id)
    session.add(
        Participant(
            outing_id=outing.id, user_id=invitee_id, status=ParticipantStatus.INVITED, joined_at=now
        )
    )
    notify_from_organiser(session, outing, [invitee_id], "outing_invitation", now)


def admit_invitees(
    session: Session, outing: Outing, invitee_ids: Sequence[UUID], now: datetime
) -> None:
    """A parent who has yet to decide for a child is asked again if this lists an outsider."""
    waiting_approvals = list_child_invitation_approvals(session, outing.id)
    previous_ids = find_participant_ids(session, outing.id)
    for invitee_id in invitee_ids:
        admit_invitee(session, outing, invitee_id, now)
    admitted_ids = find_participant_ids(session, outing.id) - previous_ids
    for approval in waiting_approvals:
        outsider_ids = admitted_ids - find_circle_peer_ids(session, approval.user_id)
        if outsider_ids and approval.user_id not in admitted_ids:
            renew_approval(session, approval, now)


def release_withheld_invitations(
    session: Session, outing: Outing, child_id: UUID, now: datetime
) -> None:
    """Admit the invitees who wait for a parent of `child_id`, who is no longer listed."""
    is_for_child = (col(Approval.outing_id) == outing.id) & (col(Approval.user_id) == child_id)
    invitee_ids = session.exec(select(Approval.other_user_id).where(is_for_child)).all()
    delete_approvals(session, is_for_child)
    if outing.closes_at <= now:
        return
    for invitee_id in filter(None, invitee_ids):
        # A full outing must not keep the child from leaving.
        with suppress(LimitReachedError):
            admit_invitees(session, outing, [invitee_id], now)


def add_invitees(
    session: Session, outing: Outing, organiser: User, invitee_ids: Collection[UUID], now: datetime
) -> None:
    new_ids = set(invitee_ids) - find_participant_ids(session, outing.id)
    admit_invitees(session, outing, check_invitees(session, organiser, new_ids), now)
    publish_outing_change(session, outing.id)


def invite_users(
    session: Session, user: User, outing_id: UUID, invitee_ids: Collection[UUID], now: datetime
) -> None:
    enforce_rate_limit(session, INVITATION_LIMIT, user.id, now)
    outing = lock_organised_outing(session, outing_id, user.id)
    require_not_closed(outing, now)
    require_not_home_trip(outing)
    add_invitees(session, outing, user, invitee_ids, now)

"""Reads the SOS events that a user sent or received, with three queries."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select

from sawa.errors.base import NotFoundError
from sawa.models.sos import SosEvent, SosRecipient
from sawa.models.users import User
from sawa.schemas.sos import (
    SosDeliveryStatus,
    SosRecipientResponse,
    SosResponse,
    StartedSosResponse,
)
from sawa.services.accounts.authentication import Caller
from sawa.services.relationships import are_circle_peers
from sawa.services.shares.responses import build_own_share
from sawa.services.sos import access
from sawa.services.user_summaries import build_user_summaries


def get_delivery_status(recipient: SosRecipient) -> SosDeliveryStatus:
    if recipient.acknowledged_at:
        return SosDeliveryStatus.ACKNOWLEDGED
    if recipient.delivered_at:
        return SosDeliveryStatus.DELIVERED
    return SosDeliveryStatus.NOT_DELIVERED


def load_visible_recipients(
    session: Session, viewer_id: UUID, sos_ids: list[UUID]
) -> dict[UUID, list[SosRecipient]]:
    """A sender may have several circles, and a member of one learns nothing of the others."""
    recipient_id = col(SosRecipient.user_id)
    recipients_by_sos_id = defaultdict(list)
    for recipient in session.exec(
        select(SosRecipient)
        .join(User)
        .where(col(SosEvent.id).in_(sos_ids), access.IS_CURRENT_RECIPIENT)
        .where((recipient_id == viewer_id) | are_circle_peers(viewer_id, recipient_id))
        .order_by(col(User.display_name))
    ):
        recipients_by_sos_id[recipient.sos_id].append(recipient)
    return recipients_by_sos_id


def list_sos_events(
    session: Session, viewer_id: UUID, now: datetime, *conditions: ColumnElement[bool]
) -> list[SosResponse]:
    rows = session.exec(
        select(SosEvent, access.SHARE_END_TIME, access.can_end_sos(viewer_id))
        .where(access.is_sos_visible(viewer_id, now), *conditions)
        .order_by(col(SosEvent.created_at).desc())
    ).all()
    if not rows:
        return []
    recipients = load_visible_recipients(session, viewer_id, [sos.id for sos, *_related in rows])
    user_ids = {sos.user_id for sos, *_related in rows}
    user_ids.update(recipient.user_id for group in recipients.values() for recipient in group)
    users = build_user_summaries(session, viewer_id, user_ids)
    return [
        SosResponse(
            **sos.model_dump(),
            user=users[sos.user_id],
            recipients=[
                SosRecipientResponse(user=users[row.user_id], status=get_delivery_status(row))
                for row in recipients[sos.id]
            ],
            acks=[row.user_id for row in recipients[sos.id] if row.acknowledged_at],
            share_ends_at=share_ends_at,
            can_end=can_end,
        )
        for sos, share_ends_at, can_end in rows
    ]


def build_started_sos(
    session: Session, caller: Caller, sos_id: UUID, now: datetime
) -> StartedSosResponse:
    sos_events = list_sos_events(session, caller.user.id, now, col(SosEvent.id) == sos_id)
    if not sos_events:
        raise NotFoundError(f"SOS {sos_id} has expired")
    (sos,) = sos_events
    return StartedSosResponse(**vars(sos), share=build_own_share(session, caller, sos.share_id))

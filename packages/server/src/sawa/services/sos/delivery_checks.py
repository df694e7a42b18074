"""Tests whether an SOS would reach each member. A check has no location, share or email."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from sawa.errors.base import IdInUseError, NotFoundError
from sawa.models.sos import SosDeliveryCheck, SosDeliveryCheckResult, SosReadiness
from sawa.models.users import User
from sawa.schemas.resources import ResourceName
from sawa.schemas.sos import (
    SosDeliveryCheckNotification,
    SosDeliveryCheckResponse,
    SosDeliveryCheckResultResponse,
)
from sawa.services.accounts.profiles import require_display_name
from sawa.services.events import publish_change
from sawa.services.notifications.delivery import notify_users, withdraw_notifications
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.relationships import are_circle_peers
from sawa.services.sos.access import require_circle_peer_ids
from sawa.services.user_summaries import build_user_summaries

CHECK_LIFETIME = timedelta(hours=24)
CHECK_LIMIT = RateLimit("sos_delivery_checks", 10, timedelta(hours=1))

CURRENT_RESULT_QUERY = (
    select(SosDeliveryCheckResult)
    .join(SosDeliveryCheck)
    .where(are_circle_peers(col(SosDeliveryCheck.user_id), col(SosDeliveryCheckResult.user_id)))
)


def start_delivery_check(session: Session, sender: User, check_id: UUID, now: datetime) -> None:
    enforce_rate_limit(session, CHECK_LIMIT, sender.id, now)
    recipient_ids = require_circle_peer_ids(session, sender.id)
    inserted_id = session.scalar(
        insert(SosDeliveryCheck)
        .values(id=check_id, user_id=sender.id, created_at=now)
        .on_conflict_do_nothing()
        .returning(col(SosDeliveryCheck.id))
    )
    if inserted_id is None:
        if session.get_one(SosDeliveryCheck, check_id).user_id != sender.id:
            raise IdInUseError(check_id)
        return
    session.add_all(
        SosDeliveryCheckResult(check_id=check_id, user_id=user_id) for user_id in recipient_ids
    )
    withdraw_notifications(session, "sos_delivery_check", sender.id)
    notify_users(
        session,
        recipient_ids,
        SosDeliveryCheckNotification(check_id=check_id, name=require_display_name(sender)),
        actor_id=sender.id,
        subject_id=sender.id,
        now=now,
        lifetime=CHECK_LIFETIME,
    )


def report_readiness(
    session: Session, user_id: UUID, check_id: UUID, readiness: SosReadiness, now: datetime
) -> None:
    """Keep the best report of the recipient's phones, since one that rings is enough."""
    result = session.exec(
        CURRENT_RESULT_QUERY.where(
            SosDeliveryCheck.id == check_id, SosDeliveryCheckResult.user_id == user_id
        ).with_for_update()
    ).first()
    if result is None:
        raise NotFoundError(f"The caller is not a recipient of delivery check {check_id}")
    result.delivered_at = result.delivered_at or now
    result.readiness = max(readiness, result.readiness or readiness, key=list(SosReadiness).index)
    sender_id = session.get_one(SosDeliveryCheck, check_id).user_id
    publish_change(session, [sender_id], ResourceName.SOS)


def find_latest_delivery_check(
    session: Session, sender_id: UUID
) -> SosDeliveryCheckResponse | None:
    check = session.exec(
        select(SosDeliveryCheck)
        .where(SosDeliveryCheck.user_id == sender_id)
        .order_by(col(SosDeliveryCheck.created_at).desc())
        .limit(1)
    ).first()
    if check is None:
        return None
    results = session.exec(
        CURRENT_RESULT_QUERY.join(User, col(User.id) == SosDeliveryCheckResult.user_id)
        .where(SosDeliveryCheck.id == check.id)
        .order_by(col(User.display_name))
    ).all()
    users = build_user_summaries(session, sender_id, [result.user_id for result in results])
    return SosDeliveryCheckResponse(
        **check.model_dump(),
        results=[
            SosDeliveryCheckResultResponse(**result.model_dump(), user=users[result.user_id])
            for result in results
        ],
    )


def delete_expired_delivery_checks(session: Session, now: datetime) -> None:
    is_expired = col(SosDeliveryCheck.created_at) <= now - CHECK_LIFETIME
    session.exec(delete(SosDeliveryCheck).where(is_expired))

"""Sends report events to the drivers who are being guided."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from sawa.models.road_reports import RoadReport, RoadReportSubscription
from sawa.schemas.road_reports import RoadReportEvent, RoadReportResponse
from sawa.services.events import publish_event

# Each request for a route's conditions renews it.
SUBSCRIPTION_LIFETIME = timedelta(minutes=5)


def subscribe_to_reports(session: Session, user_id: UUID, now: datetime) -> None:
    expiry = {"expires_at": now + SUBSCRIPTION_LIFETIME}
    session.exec(
        insert(RoadReportSubscription)
        .values(user_id=user_id, **expiry)
        .on_conflict_do_update(index_elements=["user_id"], set_=expiry)
    )


def publish_report(session: Session, report: RoadReport, now: datetime) -> None:
    subscriber_ids = session.exec(
        select(RoadReportSubscription.user_id).where(RoadReportSubscription.expires_at > now)
    ).all()
    event = RoadReportEvent(report=RoadReportResponse.model_validate(report))
    publish_event(session, subscriber_ids, event)


def delete_expired_report_subscriptions(session: Session, now: datetime) -> None:
    session.exec(
        delete(RoadReportSubscription).where(col(RoadReportSubscription.expires_at) <= now)
    )

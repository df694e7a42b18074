"""Publishes socket events. They leave when the session's transaction commits."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlmodel import Session

from sawa.database.event_channel import Delivery, send_deliveries
from sawa.schemas.events import ResourceChangedEvent, ServerEvent
from sawa.schemas.resources import ResourceName


def publish_events(
    session: Session, addressed_events: Iterable[tuple[Collection[UUID], ServerEvent]]
) -> None:
    """Publish (recipient ids, event) pairs with one statement."""
    deliveries = [
        Delivery([str(recipient_id) for recipient_id in recipient_ids], event.model_dump_json())
        for recipient_ids, event in addressed_events
        if recipient_ids
    ]
    send_deliveries(session, deliveries)


def publish_event(session: Session, recipient_ids: Collection[UUID], event: ServerEvent) -> None:
    publish_events(session, [(recipient_ids, event)])


def publish_change(
    session: Session, recipient_ids: Collection[UUID], *resources: ResourceName
) -> None:
    """Make the recipients refetch `resources`, which keeps authorisation in the HTTP routes."""
    publish_event(session, recipient_ids, ResourceChangedEvent(resources=list(resources)))


def close_sockets(session: Session, device_session_ids: Collection[UUID]) -> None:
    """Close the sockets of revoked device sessions, which signs those phones out."""
    recipient_ids = [str(device_session_id) for device_session_id in device_session_ids]
    send_deliveries(session, [Delivery(recipient_ids, frame=None)])

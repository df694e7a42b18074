"""The frames of the WebSocket protocol."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sawa.schemas.base import ApiModel
from sawa.schemas.chat import (
    ClientTypingEvent,
    ConversationReadEvent,
    MessageEvent,
    MessageSendEvent,
    ReactionChangeEvent,
    ReactionEvent,
    ReadEvent,
    TypingEvent,
)
from sawa.schemas.errors import ErrorBody
from sawa.schemas.notifications import NotificationResponse
from sawa.schemas.resources import ResourceName
from sawa.schemas.road_reports import RoadReportEvent
from sawa.schemas.shares import EtaEvent, PositionEvent, PositionUpdateEvent
from sawa.schemas.sos import SosAcknowledgementEvent, SosChangedEvent


class PingEvent(ApiModel):
    type: Literal["ping"]


class PongEvent(ApiModel):
    type: Literal["pong"] = "pong"
    server_time: datetime


class ReadyEvent(ApiModel):
    """Events flow from here on. Earlier ones may have been missed, so the app refetches."""

    type: Literal["ready"] = "ready"
    server_time: datetime


class ResourceChangedEvent(ApiModel):
    type: Literal["resource.changed"] = "resource.changed"
    resources: list[ResourceName]


class NotificationEvent(ApiModel):
    type: Literal["notification"] = "notification"
    notification: NotificationResponse


class NotificationWithdrawnEvent(ApiModel):
    type: Literal["notification.withdrawn"] = "notification.withdrawn"
    notification_id: UUID


class RefusalEvent(ApiModel):
    """A client event was refused. `event_id` is that event's `id`, if it had one."""

    type: Literal["refusal"] = "refusal"
    event_id: UUID | None
    error: ErrorBody


type ClientEvent = Annotated[
    ClientTypingEvent
    | ConversationReadEvent
    | MessageSendEvent
    | PingEvent
    | PositionUpdateEvent
    | ReactionChangeEvent,
    Field(discriminator="type"),
]

type ServerEvent = Annotated[
    EtaEvent
    | MessageEvent
    | NotificationEvent
    | NotificationWithdrawnEvent
    | PongEvent
    | PositionEvent
    | ReactionEvent
    | ReadEvent
    | ReadyEvent
    | RefusalEvent
    | ResourceChangedEvent
    | RoadReportEvent
    | SosAcknowledgementEvent
    | SosChangedEvent
    | TypingEvent,
    Field(discriminator="type"),
]

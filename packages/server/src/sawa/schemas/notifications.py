"""Notifications. The phone words each one from its type and parameters."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sawa.schemas.base import ApiModel
from sawa.schemas.chat import MessageNotification
from sawa.schemas.circles import ApprovalRequestedNotification, CircleJoinedNotification
from sawa.schemas.contacts import ContactAcceptedNotification, ContactRequestedNotification
from sawa.schemas.errands import ErrandNotification
from sawa.schemas.outings import OutingNotification
from sawa.schemas.saved_destinations import HomeTripNotification
from sawa.schemas.shares import (
    ArrivalNotification,
    ChildSignalLostNotification,
    TripStartedNotification,
)
from sawa.schemas.sos import SosDeliveryCheckNotification, SosEndedNotification, SosNotification

MAX_CONFIRMATION_COUNT = 200

type NotificationContent = Annotated[
    ApprovalRequestedNotification
    | ArrivalNotification
    | ChildSignalLostNotification
    | CircleJoinedNotification
    | ContactAcceptedNotification
    | ContactRequestedNotification
    | ErrandNotification
    | HomeTripNotification
    | MessageNotification
    | OutingNotification
    | SosDeliveryCheckNotification
    | SosEndedNotification
    | SosNotification
    | TripStartedNotification,
    Field(discriminator="type"),
]


class NotificationResponse(ApiModel):
    id: UUID
    content: NotificationContent
    created_at: datetime


class NotificationConfirmationRequest(ApiModel):
    notification_ids: list[UUID] = Field(max_length=MAX_CONFIRMATION_COUNT)

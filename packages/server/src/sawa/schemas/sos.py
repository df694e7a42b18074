"""SOS events and delivery checks, with their socket events and notifications."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from sawa.models.sos import SosReadiness, SosState
from sawa.schemas.base import ApiModel, GeoPoint, Timestamp
from sawa.schemas.shares import OwnShareResponse
from sawa.schemas.users import UserSummary

type SosAlertType = Literal["sos", "sos_reminder"]


class SosDeliveryStatus(StrEnum):
    NOT_DELIVERED = auto()
    DELIVERED = auto()
    ACKNOWLEDGED = auto()


class SosLocation(GeoPoint):
    accuracy_m: float = Field(ge=0)
    located_at: Timestamp


class SosRequest(ApiModel):
    id: UUID
    location: SosLocation | None = None


class SosEndRequest(ApiModel):
    """`resolved` means that the sender is safe, `cancelled` that the SOS was withdrawn."""

    state: Literal[SosState.RESOLVED, SosState.CANCELLED]


class SosRecipientResponse(ApiModel):
    user: UserSummary
    status: SosDeliveryStatus


class SosResponse(ApiModel):
    id: UUID
    user_id: UUID
    user: UserSummary
    state: SosState
    # The four are null until a fix arrives, and again once the SOS ends.
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    located_at: datetime | None
    # Both lists hold only the caller and members of the caller's circles.
    recipients: list[SosRecipientResponse]
    acks: list[UUID]
    share_id: UUID
    share_ends_at: datetime
    created_at: datetime
    ended_at: datetime | None
    is_ended_by_parent: bool
    can_end: bool


class StartedSosResponse(SosResponse):
    # Lets the phone send fixes without a second request.
    share: OwnShareResponse


class SosChangedEvent(ApiModel):
    """An SOS started, reached a recipient or ended. The app reads it from `GET /sos`."""

    type: Literal["sos"] = "sos"
    sos_id: UUID


class SosAcknowledgementEvent(ApiModel):
    type: Literal["ack"] = "ack"
    sos_id: UUID
    user_id: UUID


class SosNotification(ApiModel):
    type: SosAlertType
    sos_id: UUID
    name: str
    has_location: bool
    bypass_quiet_mode: Literal[True] = True


class SosEndedNotification(ApiModel):
    type: Literal["sos_ended"] = "sos_ended"
    sos_id: UUID
    name: str
    state: SosState
    is_ended_by_parent: bool


class SosDeliveryCheckRequest(ApiModel):
    id: UUID


class SosReadinessRequest(ApiModel):
    readiness: SosReadiness


class SosDeliveryCheckResultResponse(ApiModel):
    user: UserSummary
    delivered_at: datetime | None
    readiness: SosReadiness | None


class SosDeliveryCheckResponse(ApiModel):
    id: UUID
    created_at: datetime
    results: list[SosDeliveryCheckResultResponse]


class SosDeliveryCheckNotification(ApiModel):
    type: Literal["sos_delivery_check"] = "sos_delivery_check"
    check_id: UUID
    name: str

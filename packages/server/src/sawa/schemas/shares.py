"""Location shares, positions, estimates and their events."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from sawa.models.outings import ShareMode, TravelMode
from sawa.schemas.base import ApiModel, GeoPoint, Heading, Timestamp
from sawa.schemas.users import UserSummary

MIN_SHARE_MINUTES = 5
MAX_SHARE_MINUTES = 24 * 60
MAX_AUDIENCE_SIZE = 400

Audience = Annotated[list[UUID], Field(max_length=MAX_AUDIENCE_SIZE)]


class SharingStatus(StrEnum):
    """The app adds "no signal" when a live share's estimate or position is old."""

    NONE = auto()
    LIVE = auto()
    PAUSED = auto()
    ENDED = auto()


class TripStartRequest(ApiModel):
    id: UUID
    outing_id: UUID
    travel_mode: TravelMode
    share_mode: ShareMode
    custom_minutes: int | None = Field(default=None, ge=MIN_SHARE_MINUTES, le=MAX_SHARE_MINUTES)
    audience: Audience

    @model_validator(mode="after")
    def check_custom_minutes(self) -> Self:
        if (self.share_mode == ShareMode.CUSTOM) != (self.custom_minutes is not None):
            raise ValueError("customMinutes is required for shareMode custom, and only for it")
        return self


class ShareUpdateRequest(ApiModel):
    """A null or absent field is unchanged."""

    audience: Audience | None = None
    ends_at: Timestamp | None = None


class TripSummary(ApiModel):
    """Without the destination's coordinates, since a viewer need not be a participant."""

    outing_id: UUID
    title: str
    dest_name: str
    is_home_trip: bool
    travel_mode: TravelMode
    eta_seconds: int | None
    eta_updated_at: datetime | None


class OwnTripSummary(TripSummary):
    dest_lat: float
    dest_lng: float


class ShareSettings(ApiModel):
    share_mode: ShareMode
    audience: list[UUID]
    starts_at: datetime
    ends_at: datetime


class OwnShareResponse(ShareSettings):
    id: UUID
    outing_id: UUID | None
    stopped_at: datetime | None
    audience_users: list[UserSummary]
    # Whether the caller's phone is the one that sends the fixes.
    is_sending_device: bool
    trip: OwnTripSummary | None


class LocationFix(GeoPoint):
    accuracy_m: float = Field(ge=0)
    speed_mps: float | None = Field(default=None, ge=0)
    heading: Heading | None = None
    # By the server's clock: the phone corrects its own by the offset that the socket reports.
    at: Timestamp


class PositionResponse(ApiModel):
    user_id: UUID
    lat: float
    lng: float
    accuracy_m: float
    speed_mps: float | None
    heading: float | None
    at: datetime


class VisibleShareResponse(ApiModel):
    """An open share whose position the caller may see."""

    id: UUID
    user: UserSummary
    starts_at: datetime
    ends_at: datetime
    sharing_status: SharingStatus
    # Null for an SOS.
    trip: TripSummary | None
    transit_line: str | None
    transit_stops_remaining: int | None
    position: PositionResponse | None


class EndedShareResponse(ApiModel):
    """A trip's share that the caller could see until recently."""

    user: UserSummary
    outing_id: UUID
    stopped_at: datetime
    has_arrived: bool


class PositionUpdateEvent(LocationFix):
    type: Literal["position.update"]


class PositionEvent(ApiModel):
    type: Literal["position"] = "position"
    position: PositionResponse


class EtaEvent(ApiModel):
    type: Literal["eta"] = "eta"
    outing_id: UUID
    user_id: UUID
    # Null when routing failed.
    eta_seconds: int | None
    eta_updated_at: datetime


class TripStartedNotification(ApiModel):
    type: Literal["trip_started"] = "trip_started"
    name: str
    dest_name: str


class ChildSignalLostNotification(ApiModel):
    type: Literal["child_signal_lost"] = "child_signal_lost"
    name: str


class ArrivalNotification(ApiModel):
    type: Literal["arrival"] = "arrival"
    name: str
    dest_name: str

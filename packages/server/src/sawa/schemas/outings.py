"""Outings, their participants and their notifications."""

from datetime import datetime, timedelta
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from sawa.models.outings import OutingKind, OutingState, ParticipantStatus, ShareMode, TravelMode
from sawa.schemas.base import ApiModel, Latitude, Longitude, SingleLineText, Timestamp
from sawa.schemas.shares import MAX_SHARE_MINUTES, MIN_SHARE_MINUTES, ShareSettings, SharingStatus
from sawa.schemas.users import UserSummary

MAX_TITLE_LENGTH = 80
MAX_DESTINATION_NAME_LENGTH = 255
MAX_PARTICIPANT_COUNT = 50

OutingNotificationType = Literal[
    "outing_invitation", "outing_changed", "outing_ended", "trip_interrupted"
]
InviteeIds = Annotated[list[UUID], Field(max_length=MAX_PARTICIPANT_COUNT)]


class OutingDetails(ApiModel):
    title: SingleLineText = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    kind: OutingKind
    dest_lat: Latitude
    dest_lng: Longitude
    dest_name: SingleLineText = Field(min_length=1, max_length=MAX_DESTINATION_NAME_LENGTH)
    start_at: Timestamp
    share_mode: ShareMode
    # For a custom window: its default length is the time from `start_at` to this.
    share_until: Timestamp | None = None

    @model_validator(mode="after")
    def check_share_until(self) -> Self:
        if (self.share_mode == ShareMode.CUSTOM) != (self.share_until is not None):
            raise ValueError("shareUntil is required for shareMode custom, and only for it")
        if self.share_until is not None:
            minutes = (self.share_until - self.start_at) / timedelta(minutes=1)
            if not MIN_SHARE_MINUTES <= minutes <= MAX_SHARE_MINUTES:
                raise ValueError(
                    f"shareUntil must be {MIN_SHARE_MINUTES} to {MAX_SHARE_MINUTES} minutes"
                    " after startAt"
                )
        return self


class OutingCreateRequest(OutingDetails):
    id: UUID
    invitee_ids: InviteeIds


class InvitationRequest(ApiModel):
    invitee_ids: InviteeIds


class AnswerRequest(ApiModel):
    is_accepted: bool


class ParticipantResponse(ApiModel):
    """The estimate and the share's times are null for a viewer who may not see them."""

    user: UserSummary
    status: ParticipantStatus
    travel_mode: TravelMode
    eta_seconds: int | None = None
    eta_updated_at: datetime | None = None
    sharing_status: SharingStatus
    share_starts_at: datetime | None = None
    share_ends_at: datetime | None = None


class OutingResponse(ApiModel):
    id: UUID
    organiser_id: UUID
    organiser: UserSummary
    title: str
    kind: OutingKind
    is_home_trip: bool
    dest_lat: float
    dest_lng: float
    dest_name: str
    start_at: datetime
    share_mode: ShareMode
    share_until: datetime | None
    state: OutingState
    ended_at: datetime | None
    # Trips start from `opens_at`. Until `closes_at`, accepting an invitation reopens the outing.
    opens_at: datetime
    closes_at: datetime
    # The lead vehicle of a convoy.
    lead_id: UUID | None
    participants: list[ParticipantResponse]
    # For the organiser: the invitations that wait for a parent.
    withheld_invitation_count: int
    # The caller's share that a change of destination stopped.
    interrupted_share: ShareSettings | None


class OutingNotification(ApiModel):
    type: OutingNotificationType
    outing_id: UUID
    title: str
    # The organiser's name.
    name: str

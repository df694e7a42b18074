"""Contacts, invite codes and their notifications."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from sawa.schemas.base import ApiModel, TypedCode
from sawa.schemas.users import UserSummary


class ContactListResponse(ApiModel):
    accepted: list[UserSummary]
    # Users who wait for the caller's answer.
    requested: list[UserSummary]
    blocked: list[UserSummary]


class BlockRequest(ApiModel):
    leave_shared_circles: bool = False


class InviteCodeRequest(ApiModel):
    id: UUID
    # Null for a contact code.
    circle_id: UUID | None = None


class JoinCodeResponse(ApiModel):
    code: str
    expires_at: datetime


class RedemptionRequest(ApiModel):
    code: TypedCode


class RedemptionOutcome(StrEnum):
    CONTACT_REQUESTED = auto()
    ALREADY_CONTACT = auto()
    CIRCLE_JOIN_REQUESTED = auto()
    ALREADY_MEMBER = auto()


class RedemptionResponse(ApiModel):
    outcome: RedemptionOutcome


class ContactRequestedNotification(ApiModel):
    type: Literal["contact_requested"] = "contact_requested"
    user_id: UUID
    name: str


class ContactAcceptedNotification(ApiModel):
    type: Literal["contact_accepted"] = "contact_accepted"
    user_id: UUID
    name: str

"""Circles, children and approvals."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from sawa.models.approvals import ApprovalKind
from sawa.models.circles import CircleRole
from sawa.schemas.base import ApiModel
from sawa.schemas.users import DisplayName, UserSummary

MAX_CHILD_AGE_YEARS = 18


class CircleUpdateRequest(ApiModel):
    name: DisplayName


class CircleCreateRequest(CircleUpdateRequest):
    id: UUID


class CircleMemberResponse(ApiModel):
    user: UserSummary
    role: CircleRole
    parent_id: UUID | None
    joined_at: datetime


class CircleResponse(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    created_at: datetime
    members: list[CircleMemberResponse]


class ChildDeviceCodeRequest(ApiModel):
    id: UUID


class ChildCodeRequest(ApiModel):
    id: UUID
    circle_id: UUID
    child_name: DisplayName
    # The valid range moves with the clock, so the service checks it.
    birth_year: int = Field(json_schema_extra={"x-maxAgeYears": MAX_CHILD_AGE_YEARS})


class ChildReassignmentRequest(ApiModel):
    parent_id: UUID


class ApprovalOuting(ApiModel):
    title: str
    dest_name: str
    start_at: datetime
    participants: list[UserSummary]


class ApprovalResponse(ApiModel):
    id: UUID
    kind: ApprovalKind
    circle_name: str
    # The child, or the adult who asks to join.
    user: UserSummary
    # The other side of a contact request, or the outsider who is invited to the child's outing.
    other_user: UserSummary | None
    outing: ApprovalOuting | None
    device_name: str | None
    created_at: datetime


class ApprovalDecisionRequest(ApiModel):
    is_approved: bool


class ApprovalRequestedNotification(ApiModel):
    type: Literal["approval_requested"] = "approval_requested"
    kind: ApprovalKind
    name: str


class CircleJoinedNotification(ApiModel):
    type: Literal["circle_joined"] = "circle_joined"
    circle_id: UUID
    circle_name: str

"""Errands and their notifications."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sawa.models.errands import ErrandState
from sawa.schemas.base import (
    REQUIRE_VISIBLE_CHARACTER,
    ApiModel,
    MultilineText,
    SingleLineText,
    Timestamp,
)
from sawa.schemas.users import UserSummary

MAX_TEXT_LENGTH = 200
MAX_ITEM_LENGTH = 80
MAX_ITEM_COUNT = 50

ErrandText = Annotated[
    MultilineText, Field(min_length=1, max_length=MAX_TEXT_LENGTH), REQUIRE_VISIBLE_CHARACTER
]
ErrandItem = Annotated[
    SingleLineText, Field(min_length=1, max_length=MAX_ITEM_LENGTH), REQUIRE_VISIBLE_CHARACTER
]
ErrandNotificationType = Literal[
    "errand_requested", "errand_taken", "errand_released", "errand_done", "errand_cancelled"
]


class ErrandCreateRequest(ApiModel):
    id: UUID
    circle_id: UUID
    text: ErrandText
    items: list[ErrandItem] = Field(default_factory=list, max_length=MAX_ITEM_COUNT)
    due_at: Timestamp | None = None


class ErrandResponse(ApiModel):
    id: UUID
    circle_id: UUID
    requester_id: UUID
    requester: UserSummary
    text: str
    items: list[str]
    due_at: datetime | None
    state: ErrandState
    taker_id: UUID | None
    taker: UserSummary | None
    created_at: datetime
    taken_at: datetime | None
    closed_at: datetime | None


class ErrandNotification(ApiModel):
    type: ErrandNotificationType
    errand_id: UUID
    text: str
    # The member who caused the notification.
    name: str

"""Contact requests, responses and notifications."""

from typing import Literal
from uuid import UUID

from sawa.schemas.base import ApiModel


class ContactRequestedNotification(ApiModel):
    type: Literal["contact_requested"] = "contact_requested"
    user_id: UUID
    name: str


class ContactAcceptedNotification(ApiModel):
    type: Literal["contact_accepted"] = "contact_accepted"
    user_id: UUID
    name: str

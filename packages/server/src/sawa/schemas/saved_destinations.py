"""The saved destination, the request that starts a trip to it, and that trip's notifications."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from sawa.models.outings import TravelMode
from sawa.schemas.base import ApiModel, GeoPoint, SingleLineText
from sawa.schemas.outings import MAX_DESTINATION_NAME_LENGTH, MAX_TITLE_LENGTH
from sawa.schemas.shares import Audience


class SavedDestinationDetails(GeoPoint):
    name: SingleLineText = Field(min_length=1, max_length=MAX_DESTINATION_NAME_LENGTH)
    travel_mode: TravelMode
    audience: Audience


class SavedDestinationResponse(ApiModel):
    destination: SavedDestinationDetails | None


class HomeTripRequest(ApiModel):
    """`id` becomes that of the outing and of its share.

    Viewers receive `title` and `destName`, which are generic labels in the traveller's language.
    """

    id: UUID
    title: SingleLineText = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    dest_name: SingleLineText = Field(min_length=1, max_length=MAX_DESTINATION_NAME_LENGTH)


class HomeTripNotification(ApiModel):
    type: Literal["home_trip"] = "home_trip"
    name: str
    has_arrived: bool

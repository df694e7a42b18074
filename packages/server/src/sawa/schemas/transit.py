"""Itineraries, and the trips that riders make along them."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sawa.models.timetables import VehicleType
from sawa.schemas.base import ApiModel, GeoPoint, SingleLineText, Timestamp

MAX_ETA_SECONDS = 24 * 3600
MAX_FEED_TEXT_LENGTH = 255
MAX_LEG_COUNT = 9
MAX_RIDE_STOP_COUNT = 500

FeedText = Annotated[SingleLineText, Field(max_length=MAX_FEED_TEXT_LENGTH)]


class RideStop(GeoPoint):
    id: FeedText
    name: FeedText
    arrival_at: Timestamp
    departure_at: Timestamp


class RideLeg(ApiModel):
    kind: Literal["ride"]
    feed_trip_id: FeedText
    service_date: date
    line: FeedText
    headsign: FeedText
    vehicle_type: VehicleType
    departure_at: Timestamp
    arrival_at: Timestamp
    stops: list[RideStop] = Field(
        min_length=2,
        max_length=MAX_RIDE_STOP_COUNT,
        description="From the boarding stop to the alighting stop.",
    )


class WalkLeg(ApiModel):
    kind: Literal["walk"]
    origin: GeoPoint
    destination: GeoPoint
    departure_at: Timestamp
    arrival_at: Timestamp
    distance_meters: int = Field(ge=0)


type ItineraryLeg = Annotated[RideLeg | WalkLeg, Field(discriminator="kind")]


class Itinerary(ApiModel):
    departure_at: Timestamp
    arrival_at: Timestamp
    legs: list[ItineraryLeg] = Field(description="The first and the last are walks.")


class ItinerarySearchRequest(ApiModel):
    origin: GeoPoint
    destination: GeoPoint
    arrive_by: Timestamp | None = Field(
        default=None, description="Asks for the last itineraries that arrive by then, latest first."
    )


class ItineraryChoices(ApiModel):
    time_zone: str = Field(description="The IANA time zone in which the app shows the times.")
    itineraries: list[Itinerary]
    walk_seconds: int | None = Field(description="The time to walk all the way, if that is near.")


class TransitTripRequest(ApiModel):
    id: UUID
    share_id: UUID
    legs: list[ItineraryLeg] = Field(min_length=1, max_length=MAX_LEG_COUNT)


class TransitProgressReport(ApiModel):
    leg_index: int = Field(ge=0)
    current_stop_index: int | None = Field(
        ge=0, description="The last stop that the ride reached. Null while walking or waiting."
    )
    eta_seconds: int | None = Field(
        ge=0, le=MAX_ETA_SECONDS, description="Null after a missed stop or connection."
    )
    at: Timestamp = Field(description="By the server's clock. etaSeconds counts from it.")

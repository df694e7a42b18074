"""The speeds that a guided driver contributes."""

from uuid import UUID

from pydantic import Field

from sawa.schemas.base import ApiModel, GeoPoint, Heading, Timestamp

MAX_READINGS_PER_REQUEST = 24


class SpeedReading(GeoPoint):
    """The driver's point on the route, with the route's bearing there as `heading`."""

    id: UUID
    heading: Heading
    speed_mps: float = Field(ge=0)
    at: Timestamp
    offset_meters: float = Field(ge=0)
    remaining_meters: float = Field(ge=0)


class TrafficSamplesRequest(ApiModel):
    """Readings taken every 5 s, stops included."""

    readings: list[SpeedReading] = Field(max_length=MAX_READINGS_PER_REQUEST)

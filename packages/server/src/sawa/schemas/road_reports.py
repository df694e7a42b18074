"""Road reports and their event. None of them identifies the reporter."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sawa.models.road_reports import RoadReportType
from sawa.schemas.base import ApiModel, GeoPoint, Heading


class RoadReportRequest(GeoPoint):
    id: UUID
    type: RoadReportType
    heading: Heading | None = None


class RoadReportVoteRequest(ApiModel):
    is_confirmed: bool


class RoadReportResponse(ApiModel):
    id: UUID
    type: RoadReportType
    lat: float
    lng: float
    heading: float | None
    created_at: datetime
    expires_at: datetime
    confirms: int
    denies: int


class RouteReport(RoadReportResponse):
    """A report on a route, in its direction. `hasVoted` is also true for the caller's own."""

    offset_meters: int
    has_voted: bool


class RoadReportEvent(ApiModel):
    """A report anywhere in the region was filed or voted on. A removed one has expired."""

    type: Literal["report"] = "report"
    report: RoadReportResponse

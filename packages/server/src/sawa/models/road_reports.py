"""Road reports, the votes on them, and the drivers who receive them live."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel


class RoadReportType(StrEnum):
    POLICE = auto()
    CRASH = auto()
    HAZARD = auto()
    STOPPED_VEHICLE = auto()


class RoadReport(SQLModel, table=True):
    __tablename__ = "road_reports"

    id: UUID = Field(primary_key=True)
    type: RoadReportType
    lat: float
    lng: float
    # The reporter's. None applies the report to both directions.
    heading: float | None
    reporter_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime
    expires_at: datetime = Field(index=True)
    confirms: int = 0
    denies: int = 0


class RoadReportVote(SQLModel, table=True):
    """Filing a report, new or duplicate, also stores a confirming vote."""

    __tablename__ = "road_report_votes"

    report_id: UUID = Field(primary_key=True, foreign_key="road_reports.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    is_confirmed: bool
    # The id and time of the user's latest request that filed the report, if any.
    request_id: UUID | None = None
    filed_at: datetime | None = None


class RoadReportSubscription(SQLModel, table=True):
    """A user who is being guided. It holds no route: the phone selects the events near its own."""

    __tablename__ = "road_report_subscriptions"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    expires_at: datetime

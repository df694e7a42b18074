"""Road speeds: the samples of drivers, and the live and typical speeds derived from them."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import BigInteger, Field, SQLModel


class RoadClass(StrEnum):
    """Valhalla's road classes."""

    MOTORWAY = auto()
    TRUNK = auto()
    PRIMARY = auto()
    SECONDARY = auto()
    TERTIARY = auto()
    UNCLASSIFIED = auto()
    RESIDENTIAL = auto()
    SERVICE_OTHER = auto()


class TrafficSample(SQLModel, table=True):
    """UNLOGGED keeps samples out of the write-ahead log, and so out of replicas and archives."""

    __tablename__ = "traffic_samples"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    id: UUID = Field(primary_key=True)
    edge_id: int = Field(sa_type=BigInteger)
    speed_mps: float
    minute: datetime = Field(index=True)
    # Tells the drivers of one edge apart. It differs on every edge, so samples form no track.
    driver_digest: str = Field(index=True)


class LiveSpeed(SQLModel, table=True):
    __tablename__ = "live_speeds"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    edge_id: int = Field(primary_key=True, sa_type=BigInteger)
    speed_mps: float
    expires_at: datetime


class TypicalSpeed(SQLModel, table=True):
    __tablename__ = "typical_speeds"

    road_class: RoadClass = Field(primary_key=True)
    # In the region's time zone.
    hour: int = Field(primary_key=True)
    speed_sum_mps: float
    sample_count: int = Field(sa_type=BigInteger)
    # A driver counts at most once an hour.
    drive_count: int

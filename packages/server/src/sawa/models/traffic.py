"""Road speeds: the samples of drivers, and the live and typical speeds derived from them."""

from enum import StrEnum, auto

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


class TypicalSpeed(SQLModel, table=True):
    __tablename__ = "typical_speeds"

    road_class: RoadClass = Field(primary_key=True)
    # In the region's time zone.
    hour: int = Field(primary_key=True)
    speed_sum_mps: float
    sample_count: int = Field(sa_type=BigInteger)
    drive_count: int

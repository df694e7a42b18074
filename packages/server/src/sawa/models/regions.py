"""The imported region. The table has at most one row."""

from uuid import UUID

from sqlmodel import Field, SQLModel


class Region(SQLModel, table=True):
    __tablename__ = "regions"

    # New with every import. It names the region's subdirectory of REGION_DIRECTORY.
    id: UUID = Field(primary_key=True)
    south: float
    west: float
    north: float
    east: float
    center_lat: float
    center_lng: float
    time_zone: str

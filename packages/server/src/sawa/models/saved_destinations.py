"""The one destination that a user saves for Heading home, and who watches trips to it."""

from uuid import UUID

from sqlmodel import Field, SQLModel

from sawa.models.outings import TravelMode


class SavedDestination(SQLModel, table=True):
    __tablename__ = "saved_destinations"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    name: str
    lat: float
    lng: float
    travel_mode: TravelMode


class SavedDestinationViewer(SQLModel, table=True):
    """A row exists only while its two users share a circle."""

    __tablename__ = "saved_destination_viewers"

    user_id: UUID = Field(
        primary_key=True, foreign_key="saved_destinations.user_id", ondelete="CASCADE"
    )
    viewer_id: UUID = Field(
        primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True
    )

"""The region's public transport timetable. A region import replaces all of these rows."""

from datetime import date
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Boolean, Column, Date, Integer, String
from sqlmodel import Field, SQLModel


class VehicleType(StrEnum):
    BUS = auto()
    TRAM = auto()
    METRO = auto()
    TRAIN = auto()
    FERRY = auto()
    CABLE_CAR = auto()


class TransitFeed(SQLModel, table=True):
    """At most one row. Its id changes with each import, which invalidates cached indexes."""

    __tablename__ = "transit_feeds"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The agency's time zone, in which service dates and stop times are defined.
    time_zone: str
    last_service_date: date
    # The largest stop time, which says how many earlier service dates a search must include.
    max_stop_time_seconds: int
    # Whom the app credits for the timetable.
    publisher_names: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))


class TransitStop(SQLModel, table=True):
    __tablename__ = "transit_stops"

    id: str = Field(primary_key=True)
    name: str
    lat: float
    lng: float
    # False outside the map or its footpaths. Itineraries only pass through such a stop.
    is_walkable: bool = True


class ServiceCalendar(SQLModel, table=True):
    __tablename__ = "service_calendars"

    id: str = Field(primary_key=True)
    # 0 is Monday. Empty for a service that only `added_dates` defines.
    weekdays: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    start_date: date
    end_date: date
    added_dates: list[date] = Field(
        default_factory=list, sa_column=Column(ARRAY(Date), nullable=False)
    )
    removed_dates: list[date] = Field(
        default_factory=list, sa_column=Column(ARRAY(Date), nullable=False)
    )


class ScheduledTrip(SQLModel, table=True):
    """One run of a vehicle. The arrays are parallel, with one element per stop."""

    __tablename__ = "scheduled_trips"

    id: int | None = Field(default=None, primary_key=True)
    # Not unique: every run of a frequency-based trip has the same one.
    feed_trip_id: str
    service_id: str = Field(index=True)
    line: str
    headsign: str
    vehicle_type: VehicleType
    stop_ids: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
    # Seconds after the start of the service day; 86,400 and more after midnight.
    arrival_seconds: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    departure_seconds: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    can_board: list[bool] = Field(sa_column=Column(ARRAY(Boolean), nullable=False))
    can_alight: list[bool] = Field(sa_column=Column(ARRAY(Boolean), nullable=False))


class StopTransfers(SQLModel, table=True):
    """The changes of vehicle that start at one stop. The arrays are parallel."""

    __tablename__ = "stop_transfers"

    from_stop_id: str = Field(primary_key=True)
    to_stop_ids: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
    # The least time between the first vehicle's arrival and the second's departure.
    connection_seconds: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    walk_seconds: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    walk_meters: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))

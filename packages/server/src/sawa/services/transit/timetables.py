"""Stores the region's timetable, and loads it as a searchable index."""

from collections.abc import Sequence
from datetime import date
from functools import lru_cache
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session, SQLModel, col, delete, insert, select

from sawa.errors.routing import RoutingError
from sawa.models.timetables import (
    ScheduledTrip,
    ServiceCalendar,
    StopTransfers,
    TransitFeed,
    TransitStop,
)
from sawa.transit.index import TimetableIndex, build_index
from sawa.transit.timetable import Timetable, is_service_active, list_searched_dates

CACHED_INDEX_COUNT = 4


def replace_timetable(session: Session, timetable: Timetable | None) -> None:
    for model in (TransitFeed, TransitStop, ServiceCalendar, ScheduledTrip, StopTransfers):
        session.exec(delete(model))
    if timetable:
        insert_rows(session, [timetable.feed])
        for rows in (timetable.stops, timetable.calendars, timetable.trips, timetable.transfers):
            insert_rows(session, rows)


def insert_rows(session: Session, rows: Sequence[SQLModel]) -> None:
    """Insert in bulk, without attaching `rows` to `session`."""
    values = [row.model_dump(exclude_none=True) for row in rows]
    session.connection().execute(insert(type(rows[0])), values)


def find_feed(session: Session) -> TransitFeed | None:
    return session.exec(select(TransitFeed)).first()


@lru_cache(CACHED_INDEX_COUNT)
def load_index(engine: Engine, feed_id: UUID, local_date: date) -> TimetableIndex:
    # One snapshot, so that a concurrent import cannot mix the rows of two feeds.
    with Session(engine.execution_options(isolation_level="REPEATABLE READ")) as session:
        timetable = load_timetable(session, feed_id, local_date)
    return build_index(timetable, local_date)


def load_timetable(session: Session, feed_id: UUID, local_date: date) -> Timetable:
    """Load the part of the timetable that a search on `local_date` can use."""
    feed = session.get(TransitFeed, feed_id)
    if feed is None:
        raise RoutingError(f"Feed {feed_id} was replaced during the search")
    service_dates = list_searched_dates(feed, local_date)
    calendars = [
        calendar
        for calendar in session.exec(select(ServiceCalendar))
        if any(is_service_active(calendar, service_date) for service_date in service_dates)
    ]
    is_running = col(ScheduledTrip.service_id).in_([calendar.id for calendar in calendars])
    return Timetable(
        feed=feed,
        stops=session.exec(select(TransitStop)).all(),
        calendars=calendars,
        trips=session.exec(select(ScheduledTrip).where(is_running)).all(),
        transfers=session.exec(select(StopTransfers)).all(),
    )

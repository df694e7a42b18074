"""agency.txt, calendar.txt and calendar_dates.txt: when the services run."""

import unicodedata
from collections.abc import Iterable

from sawa.models.timetables import ServiceCalendar
from sawa.region.gtfs.archive import FeedArchive, GtfsError, Row
from sawa.region.gtfs.fields import (
    parse_date,
    parse_flag,
    parse_id,
    parse_time_zone,
    parse_unique_id,
)

WEEKDAY_COLUMNS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]


def read_time_zone(archive: FeedArchive) -> str:
    rows = list(archive.read_rows("agency.txt", ["agency_timezone"]))
    if not rows:
        raise GtfsError("agency.txt", "the file defines no agency")
    time_zone = rows[0].parse_required("agency_timezone", parse_time_zone)
    for row in rows:
        if (other_zone := row.get_text("agency_timezone")) != time_zone:
            raise row.build_error(
                f"agency_timezone is {other_zone!r}; every agency must use {time_zone!r}"
            )
    return time_zone


def read_calendars(archive: FeedArchive) -> dict[str, ServiceCalendar]:
    calendars = read_weekly_calendars(archive)
    columns = ["service_id", "date", "exception_type"]
    for row in archive.read_optional_rows("calendar_dates.txt", columns):
        service_id = row.parse_required("service_id", parse_id)
        exception_date = row.parse_required("date", parse_date)
        if service_id not in calendars:
            if row.get_text("exception_type") == "2":
                refuse_mistyped_service_id(row, service_id, calendars)
            calendars[service_id] = ServiceCalendar(
                id=service_id, weekdays=[], start_date=exception_date, end_date=exception_date
            )
        match row.get_text("exception_type"):
            case "1":
                calendars[service_id].added_dates.append(exception_date)
            case "2":
                calendars[service_id].removed_dates.append(exception_date)
            case exception_type:
                raise row.build_error(f"exception_type is {exception_type!r}; expected 1 or 2")
    if not calendars:
        raise GtfsError("calendar.txt", "neither it nor calendar_dates.txt defines a service")
    return calendars


def normalize_id(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold().rstrip(".")


def refuse_mistyped_service_id(row: Row, service_id: str, known_ids: Iterable[str]) -> None:
    """Ids match exactly, so a mistyped cancellation would leave the real service running."""
    for known_id in known_ids:
        if normalize_id(known_id) == normalize_id(service_id):
            raise row.build_error(
                f"service_id {service_id!r} is not defined; expected {known_id!r}"
            )


def read_weekly_calendars(archive: FeedArchive) -> dict[str, ServiceCalendar]:
    calendars: dict[str, ServiceCalendar] = {}
    columns = ["service_id", *WEEKDAY_COLUMNS, "start_date", "end_date"]
    for row in archive.read_optional_rows("calendar.txt", columns):
        service_id = parse_unique_id(row, "service_id", calendars)
        start_date = row.parse_required("start_date", parse_date)
        end_date = row.parse_required("end_date", parse_date)
        if end_date < start_date:
            raise row.build_error(f"end_date {end_date} is before start_date {start_date}")
        weekdays = [
            weekday
            for weekday, column in enumerate(WEEKDAY_COLUMNS)
            if row.parse_required(column, parse_flag)
        ]
        calendars[service_id] = ServiceCalendar(
            id=service_id, weekdays=weekdays, start_date=start_date, end_date=end_date
        )
    return calendars

"""A timetable in memory, and the rules for its service dates."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sawa.models.timetables import (
    ScheduledTrip,
    ServiceCalendar,
    StopTransfers,
    TransitFeed,
    TransitStop,
)

SECONDS_PER_DAY = 86_400
# A rider is at the stop this long before each departure.
BOARDING_BUFFER_SECONDS = 60


@dataclass(frozen=True)
class Timetable:
    feed: TransitFeed
    stops: Sequence[TransitStop]
    calendars: Sequence[ServiceCalendar]
    trips: Sequence[ScheduledTrip]
    transfers: Sequence[StopTransfers]


def is_service_active(calendar: ServiceCalendar, service_date: date) -> bool:
    if service_date in calendar.removed_dates:
        return False
    return service_date in calendar.added_dates or (
        calendar.start_date <= service_date <= calendar.end_date
        and service_date.weekday() in calendar.weekdays
    )


def find_last_service_date(calendar: ServiceCalendar) -> date | None:
    # Each removed date cancels the service for at most one more week.
    day_count = 7 * (len(calendar.removed_dates) + 1)
    final_dates = [calendar.end_date - timedelta(days=offset) for offset in range(day_count)]
    return max(
        (day for day in final_dates + calendar.added_dates if is_service_active(calendar, day)),
        default=None,
    )


def list_searched_dates(feed: TransitFeed, local_date: date) -> list[date]:
    """Return the service dates whose trips a search on `local_date` can use."""
    earlier_day_count = feed.max_stop_time_seconds // SECONDS_PER_DAY
    return [local_date + timedelta(days=offset) for offset in range(-earlier_day_count, 2)]


def compute_service_day_start(service_date: date, time_zone: str) -> int:
    """Return the Unix time that stop times count from: local noon minus 12 hours.

    That differs from midnight on the days when daylight saving time starts or ends.
    """
    noon = datetime.combine(service_date, time(12), ZoneInfo(time_zone))
    return int(noon.timestamp()) - SECONDS_PER_DAY // 2

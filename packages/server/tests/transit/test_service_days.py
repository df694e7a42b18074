"""Which service date a trip belongs to, around midnight and daylight saving changes."""

from datetime import date, timedelta

import pytest

from tests.factories.feeds import (
    build_feed_files,
    build_trip,
    join_lines,
    list_rides,
    parse_utc,
    read_timetable,
    search_itineraries,
)


def find_only_ride(directory, files, start):
    [itinerary] = search_itineraries(read_timetable(directory, files), "A", "B", start)
    [ride] = list_rides(itinerary)
    return ride


def test_friday_trip_after_midnight_is_found_on_saturday(tmp_path):
    files = build_feed_files(build_trip("A 25:30:00, B 25:40:00", "friday"))
    saturday = parse_utc("2027-03-06 01:20")

    ride = find_only_ride(tmp_path, files, saturday)

    assert ride.departure_at - saturday == timedelta(minutes=10)
    assert ride.service_date == date(2027, 3, 5)


def test_friday_trip_after_two_midnights_is_found_on_sunday(tmp_path):
    files = build_feed_files(build_trip("A 49:30:00, B 49:40:00", "friday"))

    ride = find_only_ride(tmp_path, files, parse_utc("2027-03-07 01:20"))

    assert ride.service_date == date(2027, 3, 5)


def test_monday_trip_is_found_late_on_sunday(tmp_path):
    files = build_feed_files(build_trip("A 00:10:00, B 00:20:00", "monday"))
    sunday = parse_utc("2027-03-07 23:50")

    ride = find_only_ride(tmp_path, files, sunday)

    assert ride.departure_at - sunday == timedelta(minutes=20)


@pytest.mark.parametrize(("day", "expected"), [("2027-03-28", "04:30"), ("2027-10-31", "05:30")])
def test_morning_trip_keeps_local_time_when_daylight_saving_changes(tmp_path, day, expected):
    files = build_feed_files(build_trip("A 06:30:00, B 06:40:00"), time_zone="Europe/Berlin")

    ride = find_only_ride(tmp_path, files, parse_utc(f"{day} 04:00"))

    assert ride.departure_at == parse_utc(f"{day} {expected}")


def test_trip_is_not_found_on_another_weekday(tmp_path):
    files = build_feed_files(build_trip("A 10:10:00, B 10:20:00", "friday"))

    assert search_itineraries(read_timetable(tmp_path, files), "A", "B") == []


def test_trip_is_not_found_on_removed_date(tmp_path):
    files = build_feed_files()
    files["calendar_dates.txt"] = join_lines("service_id,date,exception_type", "daily,20270301,2")

    assert search_itineraries(read_timetable(tmp_path, files), "A", "B") == []


def test_trip_is_not_found_after_its_calendar_ends(tmp_path):
    timetable = read_timetable(tmp_path, build_feed_files())

    assert search_itineraries(timetable, "A", "B", parse_utc("2028-01-01 10:00")) == []

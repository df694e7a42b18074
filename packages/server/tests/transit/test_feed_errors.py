"""A feed that cannot be used gives an error that names the file, the row and the cause."""

import re

import pytest

from sawa.region.gtfs.archive import GtfsError
from sawa.region.gtfs.feed import read_feed
from tests.factories.feeds import build_feed_files, join_lines, read_timetable


def expect_error(message):
    return pytest.raises(GtfsError, match=re.escape(message))


@pytest.mark.parametrize(
    ("file_name", "old", "new", "expected"),
    [
        ("agency.txt", "UTC", "Paris", "row 2: agency_timezone is 'Paris'; expected an IANA"),
        ("stops.txt", "stop_lat", "latitude", "row 1: expected one column named stop_lat"),
        ("stops.txt", "48.01", "480.1", "row 3: stop_lat is '480.1'; expected degrees"),
        ("stops.txt", "48.01", "NaN", "row 3: stop_lat is 'NaN'; expected a decimal number"),
        ("stops.txt", "Stop B", "", "row 3: stop_name is empty"),
        ("stops.txt", "Stop B", "Market, North", "row 3: 5 fields for 4 columns"),
        ("stops.txt", "Stop B", '"Market', "row 3: a quoted value is not closed"),
        ("stops.txt", "B,Stop B", "A,Stop B", "row 3: stop_id 'A' is already defined"),
        ("calendar.txt", "20271231", "31/12/2027", "row 2: end_date is '31/12/2027'; expected"),
        ("calendar.txt", "20271231", "20261231", "row 2: end_date 2026-12-31 is before"),
        ("calendar.txt", "daily,1", "daily,yes", "row 2: monday is 'yes'; expected 0 or 1"),
        ("trips.txt", "R1", "R9", "row 2: route_id 'R9' is not defined in routes.txt"),
        ("trips.txt", "daily", "summer", "row 2: service_id 'summer' is not defined"),
        ("stop_times.txt", ",B,", ",Z,", "row 3: stop_id 'Z' is not defined in stops.txt"),
        ("stop_times.txt", "10:15:00", "10:15 AM", "row 3: arrival_time is '10:15 AM'; expected"),
        ("stop_times.txt", "10:15:00", "10:05:00", "row 3: the time is 300 s before"),
        ("stop_times.txt", "10:20:00", "", "row 4: arrival_time and departure_time are empty"),
        ("stop_times.txt", "B,2", "B,1", "row 3: trip 'T1' already has stop_sequence 1"),
        ("stop_times.txt", "B,2,0", "B,2,7", "row 3: pickup_type is '7'; expected 0 to 3"),
    ],
)
def test_invalid_value_is_reported_with_its_location(tmp_path, file_name, old, new, expected):
    files = build_feed_files()
    files[file_name] = files[file_name].replace(old, new)

    with expect_error(f"{file_name}, {expected}"):
        read_timetable(tmp_path, files)


def test_expired_calendar_names_last_service_date(tmp_path):
    files = build_feed_files()
    files["calendar.txt"] = files["calendar.txt"].replace("20271231", "20270214")

    with expect_error("the feed has expired; its last service date is 2027-02-14"):
        read_timetable(tmp_path, files)


def test_service_without_trips_does_not_hide_expiry(tmp_path):
    files = build_feed_files()
    files["calendar.txt"] = files["calendar.txt"].replace("20271231", "20270214", 1)

    with expect_error("its last service date is 2027-02-14"):
        read_timetable(tmp_path, files)


def test_legacy_encoding_is_reported_with_its_row(tmp_path):
    files = build_feed_files()
    files["stops.txt"] = files["stops.txt"].replace("Stop C", "Marché").encode("cp1252")

    with expect_error("stops.txt, row 4: the text is not UTF-8"):
        read_timetable(tmp_path, files)


def test_missing_required_file_is_named(tmp_path):
    files = build_feed_files()
    del files["trips.txt"]

    with expect_error("trips.txt: the feed does not contain this required file"):
        read_timetable(tmp_path, files)


def test_archive_with_two_feeds_is_refused(tmp_path):
    files = build_feed_files()

    with expect_error("stops.txt: the archive holds several feeds"):
        read_timetable(tmp_path, files | {"winter/stops.txt": files["stops.txt"]})


def test_zero_headway_is_refused(tmp_path):
    frequencies = join_lines("trip_id,start_time,end_time,headway_secs", "T1,6:00:00,7:00:00,0")

    with expect_error("frequencies.txt, row 2: headway_secs is 0"):
        read_timetable(tmp_path, build_feed_files() | {"frequencies.txt": frequencies})


def test_feed_of_another_region_is_refused(tmp_path):
    with expect_error("stops.txt: no trip calls at two stops that are on the map"):
        read_timetable(tmp_path, build_feed_files(), walkable_stop_ids="")


def test_oversized_file_is_refused(tmp_path, monkeypatch):
    monkeypatch.setattr("sawa.region.gtfs.archive.MAX_FILE_SIZE_BYTES", 100)

    with expect_error("bytes exceed the limit of 100"):
        read_timetable(tmp_path, build_feed_files())


def test_file_that_is_not_a_zip_archive_is_refused(tmp_path):
    feed_path = tmp_path / "download.zip"
    feed_path.write_text("<html>Not found</html>")

    with expect_error("download.zip: cannot be opened as a zip archive"):
        read_feed(feed_path)


def test_cancellation_with_mistyped_service_id_is_refused(tmp_path):
    files = build_feed_files()
    files["calendar_dates.txt"] = "service_id,date,exception_type\nDaily,20270501,2\n"

    with pytest.raises(GtfsError, match="row 2: service_id 'Daily' is not defined"):
        read_timetable(tmp_path, files)

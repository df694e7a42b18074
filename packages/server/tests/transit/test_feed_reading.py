"""Feeds as agencies, Windows and spreadsheets save them."""

from datetime import date

import pytest

from tests.factories.feeds import build_feed_files, build_trip, join_lines, read_timetable

TEN_O_CLOCK_SECONDS = 36_000


def dump_rows(timetable):
    return [row.model_dump() for row in (*timetable.stops, *timetable.calendars, *timetable.trips)]


def list_minutes_after_ten(seconds):
    return [(value - TEN_O_CLOCK_SECONDS) / 60 for value in seconds]


def quote_fields(text):
    return join_lines(*('"' + line.replace(",", '","') + '"' for line in text.splitlines()))


def capitalize_header(text):
    header, _, rows = text.partition("\n")
    return f"{header.upper()}\n{rows}"


def reverse_rows(text):
    header, *rows = text.splitlines()
    return join_lines(header, *reversed(rows))


TEXT_VARIANTS = {
    "byte order mark": lambda text: f"\ufeff{text}",
    "CRLF": lambda text: text.replace("\n", "\r\n"),
    "CR": lambda text: text.replace("\n", "\r"),
    "no final newline": str.rstrip,
    "blank lines": lambda text: "\n" + text.replace("\n", "\n\n"),
    "rows of empty fields": lambda text: f"{text},,,\n",
    "trailing commas": lambda text: text.replace("\n", ",,\n"),
    "padded fields": lambda text: text.replace(",", " , "),
    "semicolons and decimal commas": lambda text: text.replace(",", ";").replace(".", ","),
    "tabs": lambda text: text.replace(",", "\t"),
    "times without seconds": lambda text: text.replace(":00,", ","),
    "ISO dates": lambda text: text.replace("20271231", "2027-12-31"),
    "quoted fields": quote_fields,
    "capitalized header": capitalize_header,
    "reversed rows": reverse_rows,
}


@pytest.mark.parametrize("convert_text", TEXT_VARIANTS.values(), ids=TEXT_VARIANTS)
def test_text_variant_imports_like_clean_feed(tmp_path, convert_text):
    files = build_feed_files()
    variant = {name: convert_text(text) for name, text in files.items()}

    assert dump_rows(read_timetable(tmp_path, variant)) == dump_rows(
        read_timetable(tmp_path, files)
    )


@pytest.mark.parametrize("prefix", ["gtfs/", "export\\gtfs\\"])
def test_files_inside_directory_import_like_clean_feed(tmp_path, prefix):
    files = build_feed_files()
    nested = {prefix + name: text for name, text in files.items()}
    nested["__MACOSX/gtfs/._stops.txt"] = b"\x00\x05\x16\x07"

    assert dump_rows(read_timetable(tmp_path, nested)) == dump_rows(read_timetable(tmp_path, files))


def test_empty_optional_file_is_ignored(tmp_path):
    files = build_feed_files() | {"frequencies.txt": ""}

    assert len(read_timetable(tmp_path, files).trips) == 1


def test_blank_times_are_interpolated_by_distance(tmp_path):
    files = build_feed_files(build_trip("A 10:00:00, B, E 10:20:00"))

    [trip] = read_timetable(tmp_path, files).trips

    assert list_minutes_after_ten(trip.arrival_seconds) == [0, 5, 20]


def test_interpolation_prefers_shape_distance(tmp_path):
    files = build_feed_files()
    files["stop_times.txt"] = join_lines(
        "trip_id,arrival_time,departure_time,stop_id,stop_sequence,shape_dist_traveled",
        "T1,10:00:00,10:00:00,A,1,0",
        "T1,,,B,2,9",
        "T1,10:10:00,10:10:00,C,3,10",
    )

    [trip] = read_timetable(tmp_path, files).trips

    assert list_minutes_after_ten(trip.arrival_seconds) == [0, 9, 10]


def test_time_that_wraps_at_midnight_continues_the_service_day(tmp_path):
    files = build_feed_files(build_trip("A 23:55:00, B 00:05:00"))

    [trip] = read_timetable(tmp_path, files).trips

    assert trip.arrival_seconds == [86_100, 86_700]


def test_frequencies_expand_with_exclusive_end_time(tmp_path):
    files = build_feed_files(build_trip("A 00:00:00, B 00:05:00"))
    files["frequencies.txt"] = join_lines(
        "trip_id,start_time,end_time,headway_secs", "T1,10:00:00,11:00:00,1200"
    )

    trips = read_timetable(tmp_path, files).trips

    assert list_minutes_after_ten(trip.arrival_seconds[1] for trip in trips) == [5, 25, 45]


def test_calendar_dates_alone_define_a_service(tmp_path):
    files = build_feed_files()
    del files["calendar.txt"]
    files["calendar_dates.txt"] = join_lines("service_id,date,exception_type", "daily,20270305,1")

    assert read_timetable(tmp_path, files).feed.last_service_date == date(2027, 3, 5)


def test_trip_is_clipped_to_its_first_and_last_stop_on_the_map(tmp_path):
    files = build_feed_files(build_trip("A 10:00:00, B, C, D, E 10:20:00"))

    [trip] = read_timetable(tmp_path, files, walkable_stop_ids="BD").trips

    assert trip.stop_ids == ["B", "C", "D"]
    assert list_minutes_after_ten(trip.departure_seconds) == [5, 10, 15]


def test_blank_headsign_becomes_the_terminus_even_outside_the_map(tmp_path):
    [trip] = read_timetable(tmp_path, build_feed_files(), walkable_stop_ids="AB").trips

    assert trip.headsign == "Stop C"


def test_line_without_short_name_uses_long_name(tmp_path):
    routes = join_lines("route_id,route_long_name,route_type", "R1,Harbour   Express,3")

    [trip] = read_timetable(tmp_path, build_feed_files() | {"routes.txt": routes}).trips

    assert trip.line == "Harbour Express"


@pytest.mark.parametrize(
    ("route_type", "expected"),
    [(0, "tram"), (1, "metro"), (3, "bus"), (4, "ferry"), (109, "train"), (200, "bus")],
)
def test_route_type_selects_vehicle_type(tmp_path, route_type, expected):
    routes = join_lines("route_id,route_short_name,route_type", f"R1,1,{route_type}")

    [trip] = read_timetable(tmp_path, build_feed_files() | {"routes.txt": routes}).trips

    assert trip.vehicle_type == expected


def test_publisher_is_read_from_feed_info(tmp_path):
    files = build_feed_files() | {"feed_info.txt": join_lines("feed_publisher_name", "Open Data")}

    assert read_timetable(tmp_path, files).feed.publisher_names == ["Open Data"]


def test_agencies_are_the_publishers_without_feed_info(tmp_path):
    assert read_timetable(tmp_path, build_feed_files()).feed.publisher_names == ["Town Buses"]

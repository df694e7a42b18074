"""Parsers for GTFS field types. Each raises ValueError with the form that it expects."""

import re
import unicodedata
from collections.abc import Container
from datetime import date
from functools import lru_cache
from zoneinfo import available_timezones

from sawa.region.gtfs.archive import Row
from sawa.schemas.transit import MAX_FEED_TEXT_LENGTH

# A feed repeats few distinct times and sequence numbers in millions of rows.
PARSER_CACHE_SIZE = 2**17
TIME_PATTERN = re.compile(r"(\d{1,2}):([0-5]\d)(?::([0-5]\d))?")
DECIMAL_PATTERN = re.compile(r"[+-]?(\d+[.,]?\d*|[.,]\d+)([eE][+-]?\d{1,2})?")
# Data frame libraries write an integer column that has blanks as 1.0.
INTEGER_PATTERN = re.compile(r"(\d{1,9})(?:\.0)?")
WHITESPACE_PATTERN = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")
MIN_YEAR = 1900


def parse_text(text: str) -> str:
    if len(text) > MAX_FEED_TEXT_LENGTH:
        raise ValueError(f"expected at most {MAX_FEED_TEXT_LENGTH} characters")
    return WHITESPACE_PATTERN.sub(" ", unicodedata.normalize("NFC", text))


def parse_id(text: str) -> str:
    if len(text) > MAX_FEED_TEXT_LENGTH or not text.isprintable():
        raise ValueError(f"expected at most {MAX_FEED_TEXT_LENGTH} printable characters")
    return text


def parse_unique_id(row: Row, column: str, used_ids: Container[str]) -> str:
    new_id = row.parse_required(column, parse_id)
    if new_id in used_ids:
        raise row.build_error(f"{column} {new_id!r} is already defined")
    return new_id


@lru_cache(PARSER_CACHE_SIZE)
def parse_integer(text: str) -> int:
    match = INTEGER_PATTERN.fullmatch(text)
    if not match:
        raise ValueError("expected a non-negative integer")
    return int(match[1])


def parse_flag(text: str) -> bool:
    if text not in ("0", "1"):
        raise ValueError("expected 0 or 1")
    return text == "1"


def parse_decimal(text: str) -> float:
    if not DECIMAL_PATTERN.fullmatch(text):
        raise ValueError("expected a decimal number")
    return float(text.replace(",", "."))


def parse_latitude(text: str) -> float:
    return parse_degrees(text, 90)


def parse_longitude(text: str) -> float:
    return parse_degrees(text, 180)


def parse_degrees(text: str, limit: int) -> float:
    degrees = parse_decimal(text)
    if abs(degrees) > limit:
        raise ValueError(f"expected degrees from -{limit} to {limit}")
    return degrees


@lru_cache(PARSER_CACHE_SIZE)
def parse_time(text: str) -> int:
    """Return the seconds after the start of the service day."""
    match = TIME_PATTERN.fullmatch(text)
    if not match:
        raise ValueError("expected a 24-hour time as HH:MM:SS")
    hours, minutes, seconds = map(int, match.groups("0"))
    return hours * 3600 + minutes * 60 + seconds


def parse_date(text: str) -> date:
    try:
        parsed_date = date.fromisoformat(text)
    except ValueError:
        raise ValueError("expected a date as YYYYMMDD") from None
    if parsed_date.year < MIN_YEAR:
        raise ValueError(f"expected a date as YYYYMMDD, in {MIN_YEAR} or later")
    return parsed_date


def parse_time_zone(text: str) -> str:
    if text not in available_timezones():
        raise ValueError("expected an IANA time zone such as Europe/Paris")
    return text

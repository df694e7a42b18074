"""The CSV files inside a feed's zip archive."""

import csv
import io
import zlib
from collections.abc import Callable, Container, Iterator, Sequence
from contextlib import contextmanager
from itertools import chain
from pathlib import Path, PurePosixPath
from typing import NamedTuple, TextIO
from zipfile import BadZipFile, ZipFile, ZipInfo

from sawa.errors.routing import RegionError

MAX_FILE_SIZE_BYTES = 512 * 1024 * 1024
# GTFS specifies commas; spreadsheets in many locales save one of the others.
DELIMITERS = ",;\t"


class GtfsError(RegionError):
    def __init__(self, file_name: str, cause: str, row_number: int | None = None) -> None:
        location = file_name if row_number is None else f"{file_name}, row {row_number}"
        super().__init__(f"{location}: {cause}")


class Row(NamedTuple):
    file_name: str
    # The line number in the file; the header is row 1.
    number: int
    values: dict[str, str]

    def build_error(self, cause: str) -> GtfsError:
        return GtfsError(self.file_name, cause, self.number)

    def get_text(self, column: str) -> str:
        return self.values.get(column, "").strip()

    def parse_optional[T](self, column: str, parse: Callable[[str], T]) -> T | None:
        text = self.get_text(column)
        try:
            return parse(text) if text else None
        except ValueError as error:
            raise self.build_error(f"{column} is {text!r}; {error}") from error

    def parse_required[T](self, column: str, parse: Callable[[str], T]) -> T:
        value = self.parse_optional(column, parse)
        if value is None:
            raise self.build_error(f"{column} is empty")
        return value

    def get_reference(self, column: str, known_ids: Container[str], defining_file: str) -> str:
        referenced_id = self.get_text(column)
        if referenced_id not in known_ids:
            raise self.build_error(f"{column} {referenced_id!r} is not defined in {defining_file}")
        return referenced_id


class FeedArchive:
    def __init__(self, zip_file: ZipFile) -> None:
        self._zip_file = zip_file

    def read_rows(self, file_name: str, required_columns: Sequence[str]) -> Iterator[Row]:
        member = self._find_member(file_name)
        if member is None:
            raise GtfsError(file_name, "the feed does not contain this required file")
        if member.file_size > MAX_FILE_SIZE_BYTES:
            raise GtfsError(
                file_name, f"{member.file_size} bytes exceed the limit of {MAX_FILE_SIZE_BYTES}"
            )
        try:
            with io.TextIOWrapper(self._zip_file.open(member), "utf-8-sig", newline="") as stream:
                yield from parse_rows(file_name, stream, required_columns)
        # zipfile raises RuntimeError for encryption and for unsupported compression.
        except (BadZipFile, RuntimeError, zlib.error) as error:
            raise GtfsError(file_name, f"cannot be extracted: {error}") from error

    def read_optional_rows(self, file_name: str, required_columns: Sequence[str]) -> Iterator[Row]:
        if self._find_member(file_name):
            yield from self.read_rows(file_name, required_columns)

    def _find_member(self, file_name: str) -> ZipInfo | None:
        members = [
            member
            for member in self._zip_file.infolist()
            if PurePosixPath(member.filename.replace("\\", "/")).name.lower() == file_name
        ]
        if len(members) > 1:
            paths = ", ".join(member.filename for member in members)
            raise GtfsError(file_name, f"the archive holds several feeds ({paths}); expected one")
        return members[0] if members else None


@contextmanager
def open_feed_archive(feed_path: Path) -> Iterator[FeedArchive]:
    try:
        zip_file = ZipFile(feed_path)
    except (BadZipFile, OSError) as error:
        raise GtfsError(feed_path.name, f"cannot be opened as a zip archive: {error}") from error
    with zip_file:
        yield FeedArchive(zip_file)


def parse_rows(file_name: str, stream: TextIO, required_columns: Sequence[str]) -> Iterator[Row]:
    records = parse_records(file_name, stream)
    header_number, header = next(records, (0, []))
    if not header:
        return
    columns = [name.strip().lower() for name in header]
    for column in required_columns:
        if columns.count(column) != 1:
            cause = f"expected one column named {column}; the header has {header}"
            raise GtfsError(file_name, cause, header_number)
    for row_number, fields in records:
        if "".join(fields[len(columns) :]).strip():
            cause = f"{len(fields)} fields for {len(columns)} columns; quote values with commas"
            raise GtfsError(file_name, cause, row_number)
        yield Row(file_name, row_number, dict(zip(columns, fields, strict=False)))


def parse_records(file_name: str, stream: TextIO) -> Iterator[tuple[int, list[str]]]:
    """Yield the line number and fields of each CSV record that is not blank."""
    line_count = 0
    try:
        first_lines = [stream.readline()]
        while first_lines[-1].isspace():
            first_lines.append(stream.readline())
        delimiter = max(DELIMITERS, key=first_lines[-1].count)
        reader = csv.reader(chain(first_lines, stream), delimiter=delimiter, skipinitialspace=True)
        for fields in reader:
            line_count += 1
            # GTFS forbids line breaks in values, and an unclosed quote would swallow later rows.
            if reader.line_num != line_count:
                raise GtfsError(file_name, "a quoted value is not closed on its line", line_count)
            if "".join(fields).strip():
                yield line_count, fields
    except UnicodeDecodeError as error:
        row_number = line_count + 1 + error.object.count(b"\n", 0, error.start)
        raise GtfsError(file_name, "the text is not UTF-8; save it as UTF-8", row_number) from error
    except csv.Error as error:
        raise GtfsError(file_name, f"invalid CSV: {error}", line_count + 1) from error

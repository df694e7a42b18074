"""stops.txt and transfers.txt."""

from collections import defaultdict
from dataclasses import dataclass
from itertools import product

from sawa.models.timetables import TransitStop
from sawa.region.gtfs.archive import FeedArchive, Row
from sawa.region.gtfs.fields import (
    parse_integer,
    parse_latitude,
    parse_longitude,
    parse_text,
    parse_unique_id,
)

TRANSFER_TYPE_FORBIDDEN = 3
TRANSFER_SCOPE_COLUMNS = ("from_route_id", "to_route_id", "from_trip_id", "to_trip_id")

# The least connection time in seconds by (from stop id, to stop id); None forbids the transfer.
type TransferRules = dict[tuple[str, str], int | None]


@dataclass(frozen=True)
class Locations:
    stops: dict[str, TransitStop]
    # By the id of any row of stops.txt: a stop stands for itself, a station for its stops.
    member_stop_ids: dict[str, list[str]]


def read_locations(archive: FeedArchive) -> Locations:
    stops = {}
    location_ids: set[str] = set()
    member_stop_ids = defaultdict(list)
    for row in archive.read_rows("stops.txt", ["stop_id", "stop_name", "stop_lat", "stop_lon"]):
        location_id = parse_unique_id(row, "stop_id", location_ids)
        location_ids.add(location_id)
        # Vehicles call only at location_type 0, the default.
        if not row.parse_optional("location_type", parse_integer):
            stops[location_id] = TransitStop(
                id=location_id,
                name=row.parse_required("stop_name", parse_text),
                lat=row.parse_required("stop_lat", parse_latitude),
                lng=row.parse_required("stop_lon", parse_longitude),
            )
            member_stop_ids[location_id].append(location_id)
            member_stop_ids[row.get_text("parent_station")].append(location_id)
    return Locations(
        stops, {location_id: member_stop_ids[location_id] for location_id in location_ids}
    )


def read_transfer_rules(archive: FeedArchive, locations: Locations) -> TransferRules:
    """Read the rules between stops. Those for particular routes or trips are not applied."""

    def count_named_stops(row: Row) -> int:
        return sum(row.get_text(key) in locations.stops for key in ("from_stop_id", "to_stop_id"))

    def list_stop_ids(row: Row, column: str) -> list[str]:
        location_id = row.get_reference(column, locations.member_stop_ids, "stops.txt")
        return locations.member_stop_ids[location_id]

    rules: TransferRules = {}
    rows = archive.read_optional_rows("transfers.txt", ["transfer_type"])
    # A rule that names stops comes later, and so replaces one that names their stations.
    for row in sorted(rows, key=count_named_stops):
        if any(row.get_text(column) for column in TRANSFER_SCOPE_COLUMNS):
            continue
        is_forbidden = row.parse_optional("transfer_type", parse_integer) == TRANSFER_TYPE_FORBIDDEN
        min_seconds = row.parse_optional("min_transfer_time", parse_integer) or 0
        for pair in product(list_stop_ids(row, "from_stop_id"), list_stop_ids(row, "to_stop_id")):
            rules[pair] = None if is_forbidden else min_seconds
    return rules

"""Calls the API as the phone of a guided driver does, by default on Grand Avenue."""

from itertools import batched
from uuid import uuid4

from dev.sample_town.landmarks import GRAND_AVENUE_EAST, GRAND_AVENUE_WEST
from sawa.helpers.geo import compute_distance_meters
from sawa.helpers.projection import LocalProjection
from sawa.schemas.traffic import MAX_READINGS_PER_REQUEST
from tests.factories.points import build_point
from tests.phones import Phone

EAST = 90
WEST = 270
AVENUE_LENGTH_METERS = round(compute_distance_meters(GRAND_AVENUE_WEST, GRAND_AVENUE_EAST))
# In the middle of an edge.
DEFAULT_OFFSET_METERS = 1000


def get_avenue_point(offset_meters, north_meters=0):
    return LocalProjection(GRAND_AVENUE_WEST).unproject_point(offset_meters, north_meters)


def sum_duration_seconds(conditions):
    return sum(segment["durationSeconds"] for segment in conditions["segments"])


def list_traffic_levels(conditions):
    return [segment["trafficLevel"] for segment in conditions["segments"]]


class Driver(Phone):
    def request_route(self, origin=GRAND_AVENUE_WEST, destination=GRAND_AVENUE_EAST, **fields):
        body = {"origin": build_point(origin), "destination": build_point(destination)}
        return self.post("/route-plans", **body | {"travelMode": "drive"} | fields)

    def plan_route(self, *points, **fields):
        return self.request_route(*points, **fields).raise_for_status().json()

    def refresh_conditions(self, plan):
        return self.post("/route-conditions", polyline=plan["polyline"]).raise_for_status().json()

    def list_reports(self, *points):
        return self.plan_route(*points)["conditions"]["reports"]

    def request_report(self, offset_meters=DEFAULT_OFFSET_METERS, north_meters=0, **fields):
        body = {"id": str(uuid4()), "type": "crash", "heading": EAST}
        point = build_point(get_avenue_point(offset_meters, north_meters))
        return self.post("/reports", **body | point | fields)

    def file_report(self, *position, **fields):
        return self.request_report(*position, **fields).raise_for_status().json()

    def send_vote(self, report, is_confirmed):
        return self.put(f"/reports/{report['id']}/vote", isConfirmed=is_confirmed)

    def build_reading(self, speed_mps, offset_meters=DEFAULT_OFFSET_METERS, **fields):
        return {
            "id": str(uuid4()),
            **build_point(get_avenue_point(offset_meters)),
            "heading": EAST,
            "speedMps": speed_mps,
            "at": self.format_time(),
            "offsetMeters": offset_meters,
            "remainingMeters": AVENUE_LENGTH_METERS - offset_meters,
        } | fields

    def upload_readings(self, readings):
        self.post("/traffic-samples", readings=readings).raise_for_status()

    def send_speed(self, speed_mps, *offsets_meters, **fields):
        """Upload one reading for each of `offsets_meters`."""
        for batch in batched(offsets_meters or [DEFAULT_OFFSET_METERS], MAX_READINGS_PER_REQUEST):
            readings = [self.build_reading(speed_mps, offset, **fields) for offset in batch]
            self.upload_readings(readings)

"""Calls the SOS routes as one user's phone does."""

from uuid import uuid4

from sawa.helpers.geo import LatLng
from tests.factories.points import build_point
from tests.phones import Phone

SOS_POINT = LatLng(36.81234, 10.17654)


def get_coordinates(sos):
    return sos["lat"], sos["lng"]


def get_delivery_statuses(sos):
    return {row["user"]["displayName"]: row["status"] for row in sos["recipients"]}


class SosPhone(Phone):
    def build_sos_location(self, **fields):
        return build_point(SOS_POINT) | {"accuracyM": 12, "locatedAt": self.format_time()} | fields

    def request_sos(self, **fields):
        body = {"id": str(uuid4()), "location": self.build_sos_location()}
        return self.post("/sos", **body | fields)

    def start_sos(self, **fields):
        return self.request_sos(**fields).raise_for_status().json()

    def list_sos_events(self):
        return self.get("/sos").raise_for_status().json()

    def get_only_sos(self):
        (sos,) = self.list_sos_events()
        return sos

    def acknowledge_sos(self, sos):
        return self.post(f"/sos/{sos['id']}/ack")

    def end_sos(self, sos, state="resolved"):
        return self.post(f"/sos/{sos['id']}/end", state=state)

    def request_delivery_check(self, check_id=None):
        return self.post("/sos-delivery-checks", id=check_id or str(uuid4()))

    def report_readiness(self, check_id, readiness):
        return self.put(f"/sos-delivery-checks/{check_id}/result", readiness=readiness)

    def get_latest_delivery_check(self):
        return self.get("/sos-delivery-checks/latest").raise_for_status().json()

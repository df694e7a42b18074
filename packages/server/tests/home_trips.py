"""Saves a destination and starts a trip to it, as a phone does."""

from uuid import uuid4

from tests.factories.points import build_point
from tests.phones import DESTINATION, list_ids

ADDRESS = "12 Olive Street"


def save_destination(phone, audience, **fields):
    body = {"name": ADDRESS, "travelMode": "walk", "audience": list_ids(audience)}
    return phone.put("/saved-destination", **body | build_point(DESTINATION) | fields)


def get_saved_destination(phone):
    return phone.get("/saved-destination").raise_for_status().json()["destination"]


def request_home_trip(phone, **fields):
    body = {"id": str(uuid4()), "title": "Heading home", "destName": "Home"}
    return phone.post("/saved-destination/trips", **body | fields)


def start_home_trip(phone, audience):
    """Return the id of the outing and of its share, after one fix from 5 km away."""
    save_destination(phone, audience).raise_for_status()
    share = request_home_trip(phone).raise_for_status().json()
    phone.send_fix().raise_for_status()
    return share["id"]

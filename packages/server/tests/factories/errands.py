"""Creates errands through the API."""

from uuid import uuid4


def request_errand(phone, circle, **fields):
    body = {"id": str(uuid4()), "circleId": str(circle.id), "text": "Buy bread"}
    return phone.post("/errands", **body | fields)


def create_errand(phone, circle, **fields):
    """Return the new errand's id."""
    return request_errand(phone, circle, **fields).raise_for_status().json()["id"]


def get_only_errand(phone):
    (errand,) = phone.get("/errands").json()
    return errand

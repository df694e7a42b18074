"""Calls the API as one user's phone does."""

from datetime import timedelta
from uuid import uuid4

from sawa.helpers.geo import LatLng
from tests.factories.users import DEFAULT_DEVICE_NAME, build_auth_headers

DESTINATION = LatLng(36.0, 10.0)
METERS_PER_DEGREE = 111_195


def list_ids(users):
    return [str(user.id) for user in users]


def get_refusal(response):
    return response.status_code, response.json()["code"]


class Phone:
    def __init__(self, client, clock, user, device_name=DEFAULT_DEVICE_NAME):
        self.client = client
        self.clock = clock
        self.headers = build_auth_headers(user, device_name)

    def get(self, path, **params):
        return self.client.get(path, params=params, headers=self.headers)

    def post(self, path, **body):
        return self.client.post(path, json=body, headers=self.headers)

    def put(self, path, **body):
        return self.client.put(path, json=body, headers=self.headers)

    def patch(self, path, **body):
        return self.client.patch(path, json=body, headers=self.headers)

    def delete(self, path):
        return self.client.delete(path, headers=self.headers)

    def format_time(self, **offset):
        return (self.clock.get_time() + timedelta(**offset)).isoformat().replace("+00:00", "Z")

    def build_outing_details(self, **fields):
        return {
            "title": "Picnic",
            "kind": "meetup",
            "destLat": DESTINATION.lat,
            "destLng": DESTINATION.lng,
            "destName": "Riverside Park",
            "startAt": self.format_time(hours=1),
            "shareMode": "trip",
        } | fields

    def request_outing(self, invitees=(), **fields):
        body = {"id": str(uuid4()), "inviteeIds": list_ids(invitees)}
        return self.post("/outings", **body | self.build_outing_details(**fields))

    def create_outing(self, invitees=(), **fields):
        """Return the new outing's id."""
        return self.request_outing(invitees, **fields).raise_for_status().json()["id"]

    def update_outing(self, outing_id, **fields):
        return self.put(f"/outings/{outing_id}", **self.get_outing(outing_id) | fields)

    def invite_users(self, outing_id, invitees):
        return self.post(f"/outings/{outing_id}/invite", inviteeIds=list_ids(invitees))

    def answer_invitation(self, outing_id, is_accepted=True):
        return self.put(f"/outings/{outing_id}/answer", isAccepted=is_accepted)

    def get_outing(self, outing_id):
        return self.get(f"/outings/{outing_id}").raise_for_status().json()

    def get_participant(self, outing_id, user):
        """Return the row of `user` on this phone's card, or None."""
        rows = self.get_outing(outing_id)["participants"]
        return next((row for row in rows if row["user"]["id"] == str(user.id)), None)

    def request_trip(self, outing_id, audience=(), **fields):
        body = {
            "id": str(uuid4()),
            "outingId": outing_id,
            "travelMode": "drive",
            "shareMode": "trip",
            "audience": list_ids(audience),
        }
        return self.put("/shares", **body | fields)

    def start_trip(self, outing_id, audience=(), **fields):
        """Return the new share."""
        return self.request_trip(outing_id, audience, **fields).raise_for_status().json()

    def build_fix(self, distance_meters=5_000, **fields):
        """Return a fix that is `distance_meters` north of the destination."""
        return {
            "lat": DESTINATION.lat + distance_meters / METERS_PER_DEGREE,
            "lng": DESTINATION.lng,
            "accuracyM": 10,
            "at": self.format_time(),
        } | fields

    def send_fix(self, distance_meters=5_000, **fields):
        return self.put("/position", **self.build_fix(distance_meters, **fields))

    def get_position(self, user):
        """Return the position of `user` that this phone may see, or None."""
        shares = self.get("/positions").raise_for_status().json()
        positions = (share["position"] for share in shares if share["user"]["id"] == str(user.id))
        return next(positions, None)

    def issue_invite_code(self, circle=None):
        response = self.post("/invite-codes", id=str(uuid4()), circleId=circle and str(circle.id))
        return response.raise_for_status().json()["code"]

    def redeem_invite_code(self, code):
        return self.post("/invite-codes/redeem", code=code)

    def list_contact_names(self, state="accepted"):
        return [user["displayName"] for user in self.get("/contacts").json()[state]]

    def list_member_names(self):
        circles = self.get("/circles").json()
        return [member["user"]["displayName"] for circle in circles for member in circle["members"]]

    def decide_only_approval(self, is_approved=True):
        (approval,) = self.get("/approvals").json()
        return self.put(f"/approvals/{approval['id']}", isApproved=is_approved)

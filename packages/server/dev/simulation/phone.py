"""A phone that accepts an invitation, starts a trip and sends fixes until its share closes."""

import logging
import time
from http import HTTPStatus
from itertools import chain, repeat
from uuid import UUID, uuid4

import httpx2

from dev.simulation.tracks import FIX_INTERVAL_SECONDS, SPEED_MPS, TrackPoint
from sawa.adapters.clock import Clock

ACCURACY_METERS = 8
REQUEST_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class SimulatedPhone:
    def __init__(self, api_url: str, token: str, clock: Clock) -> None:
        self._clock = clock
        self._client = httpx2.Client(
            base_url=api_url,
            headers={"Authorization": f"Bearer {token}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
        )

    def drive_to_outing(self, outing_id: UUID, track: list[TrackPoint]) -> None:
        with self._client:
            try:
                self._start_trip(outing_id)
                self._follow_track(track)
                self._client.post("/auth/sign-out").raise_for_status()
            except httpx2.HTTPStatusError as error:
                logger.warning("A simulated phone was refused: %s", error.response.text)
            except httpx2.TransportError as error:
                logger.warning("A simulated phone lost the API: %s", error)

    def _start_trip(self, outing_id: UUID) -> None:
        outing_path = f"/outings/{outing_id}"
        self._client.put(f"{outing_path}/answer", json={"isAccepted": True}).raise_for_status()
        outing = self._client.get(outing_path).raise_for_status().json()
        trip = {
            "id": str(uuid4()),
            "outingId": str(outing_id),
            "travelMode": "drive",
            "shareMode": "trip",
            "audience": [participant["user"]["id"] for participant in outing["participants"]],
        }
        self._client.put("/shares", json=trip).raise_for_status()

    def _follow_track(self, track: list[TrackPoint]) -> None:
        """Drive `track`, then wait at its end. The server detects the arrival."""
        for point in chain(track, repeat(track[-1])):
            fix = point._asdict() | {
                "accuracyM": ACCURACY_METERS,
                "speedMps": 0 if point is track[-1] else SPEED_MPS,
                "at": self._clock.get_time().isoformat(),
            }
            response = self._client.put("/position", json=fix)
            is_share_closed = response.status_code == HTTPStatus.CONFLICT
            if is_share_closed:
                return
            response.raise_for_status()
            time.sleep(FIX_INTERVAL_SECONDS)

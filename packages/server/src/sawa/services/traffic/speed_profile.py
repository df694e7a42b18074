"""The speed of an edge: live if there is one, otherwise typical, otherwise the map's default."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import Session

from sawa.adapters.routing import RouteEdge
from sawa.models.traffic import RoadClass
from sawa.schemas.routing import TrafficLevel
from sawa.services.traffic.live_speeds import load_live_speeds_mps
from sawa.services.traffic.typical_speeds import load_typical_speeds_mps

# Fractions of a road's default speed.
MAX_HEAVY_SPEED_RATIO = 0.3
MAX_SLOW_SPEED_RATIO = 0.6


@dataclass(frozen=True)
class SpeedProfile:
    """The speeds at one moment. It is independent of any session, and threads can share it."""

    typical_speeds_mps: Mapping[RoadClass, float]
    live_speeds_mps: Mapping[int, float]

    def compute_edge_seconds(self, edge: RouteEdge) -> float:
        typical_speed_mps = self.typical_speeds_mps.get(edge.road_class, edge.default_speed_mps)
        speed_mps = self.live_speeds_mps.get(edge.id, typical_speed_mps)
        return edge.length_meters / speed_mps + edge.turn_seconds

    def classify_traffic(self, edge: RouteEdge) -> TrafficLevel | None:
        if edge.id not in self.live_speeds_mps:
            return None
        speed_ratio = self.live_speeds_mps[edge.id] / edge.default_speed_mps
        if speed_ratio <= MAX_HEAVY_SPEED_RATIO:
            return TrafficLevel.HEAVY
        return TrafficLevel.SLOW if speed_ratio <= MAX_SLOW_SPEED_RATIO else TrafficLevel.FREE


def load_speed_profile(
    session: Session, now: datetime, edge_ids: Collection[int] | None = None
) -> SpeedProfile:
    """Return a profile that covers `edge_ids`, or the whole region by default."""
    return SpeedProfile(
        load_typical_speeds_mps(session, now), load_live_speeds_mps(session, now, edge_ids)
    )

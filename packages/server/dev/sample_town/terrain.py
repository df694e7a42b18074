"""The sample town's position and its river. Shapes are in metres east and north of its centre."""

import math

import shapely

from sawa.helpers.geo import LatLng
from sawa.helpers.projection import LocalProjection

TOWN_CENTER = LatLng(36.0, 10.0)
TIME_ZONE = "Africa/Tunis"
PROJECTION = LocalProjection(TOWN_CENTER)

RIVER_HALF_WIDTH_METERS = 48
RIVER_BANK_WIDTH_METERS = 50


def build_river_line(north_shift: float = 0) -> shapely.LineString:
    return shapely.LineString(
        [
            (x, -480 + 170 * math.sin(x / 620 + 0.4) - 0.07 * x + north_shift)
            for x in range(-3200, 3201, 50)
        ]
    )


RIVER = build_river_line().buffer(RIVER_HALF_WIDTH_METERS)
RIVER_BANKS = RIVER.buffer(RIVER_BANK_WIDTH_METERS)


def build_oval(x: float, y: float, width: float, height: float) -> shapely.Polygon:
    """Return a slightly irregular oval around (x, y), wound anticlockwise."""
    points = []
    for degrees in range(0, 360, 3):
        angle = math.radians(degrees)
        radius = 0.5 - 0.025 * math.cos(4 * angle) + 0.015 * math.sin(3 * angle + x)
        points.append((x + width * radius * math.cos(angle), y + height * radius * math.sin(angle)))
    return shapely.Polygon(points)

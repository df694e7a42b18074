"""The sample town's main roads. A one-way road runs in the order of its points."""

from dataclasses import dataclass
from itertools import pairwise

import shapely
from shapely.geometry.base import BaseGeometry

from dev.sample_town.names import Names
from dev.sample_town.terrain import build_oval, build_river_line

QUAY_OFFSET_METERS = 115
SMOOTHING_PASS_COUNT = 3
# Roads reach this far past the road that they end on, so that the two lines intersect.
OVERSHOOT_METERS = 1


@dataclass(frozen=True)
class Road:
    names: Names
    highway: str
    geometry: BaseGeometry
    is_one_way: bool = False


def build_curve(*points: tuple[float, float]) -> shapely.LineString:
    """Round the corners of the line through `points`, by Chaikin's algorithm."""
    line = list(points)
    for _ in range(SMOOTHING_PASS_COUNT):
        inner_points = [
            (x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction)
            for (x1, y1), (x2, y2) in pairwise(line)
            for fraction in (0.25, 0.75)
        ]
        line = [line[0], *inner_points, line[-1]]
    return shapely.LineString(line)


TOWN_AREA = build_oval(0, 0, 4500, 3500)
ROUNDABOUT_AREA = shapely.Point(-600, 200).buffer(38, quad_segs=7)


def clip_to_town(line: shapely.LineString) -> BaseGeometry:
    return line.intersection(TOWN_AREA.buffer(OVERSHOOT_METERS))


def cut_at_roundabout(line: shapely.LineString) -> BaseGeometry:
    return line.difference(ROUNDABOUT_AREA.buffer(-OVERSHOOT_METERS))


RING_ROAD = Road(Names("Ring Road", "Rocade", "الطريق الدائري"), "trunk", TOWN_AREA.exterior)
ROUNDABOUT = Road(
    Names("Clock Roundabout", "Rond-point de l’Horloge", "دوار الساعة"),
    "primary",
    shapely.orient_polygons(ROUNDABOUT_AREA).boundary,
    is_one_way=True,
)
GRAND_AVENUE = Road(
    Names("Grand Avenue", "Grande Avenue", "الشارع الكبير"),
    "primary",
    cut_at_roundabout(
        build_curve((-2550, 620), (-1700, 420), (-1200, 200), (-700, 200), (0, 200), (2550, 200))
    ),
)
STATION_ROAD = Road(
    Names("Station Road", "Avenue de la Gare", "شارع المحطة"),
    "primary",
    cut_at_roundabout(
        build_curve((-250, -2050), (-420, -1200), (-600, -600), (-600, 0), (-600, 400),
                    (-600, 1000), (-880, 2050))
    ),
)  # fmt: skip
BRIDGE_STREET = Road(
    Names("Bridge Street", "Rue du Pont", "شارع الجسر"),
    "secondary",
    clip_to_town(build_curve((800, -2000), (520, -900), (450, 0), (450, 900), (250, 2000))),
)
UNIVERSITY_ROAD = Road(
    Names("University Road", "Avenue de l’Université", "شارع الجامعة"),
    "secondary",
    clip_to_town(build_curve((1350, -1900), (1300, -700), (1420, 200), (1300, 1000), (1500, 1900))),
)
MILL_ROAD = Road(
    Names("Mill Road", "Route du Moulin", "طريق الطاحونة"),
    "secondary",
    clip_to_town(build_curve((-1250, -1900), (-1520, -700), (-1380, 400), (-1600, 1900))),
)
HILL_BOULEVARD = Road(
    Names("Hill Boulevard", "Boulevard de la Colline", "جادة التل"),
    "secondary",
    clip_to_town(build_curve((-2400, 1200), (-1200, 950), (0, 1100), (1200, 920), (2400, 1050))),
)
STADIUM_BOULEVARD = Road(
    Names("Stadium Boulevard", "Boulevard du Stade", "جادة الملعب"),
    "secondary",
    clip_to_town(build_curve((-2400, -850), (-1000, -1220), (400, -1050), (2200, -1350))),
)
NORTH_QUAY = Road(
    Names("North Quay", "Quai Nord", "الكورنيش الشمالي"),
    "tertiary",
    clip_to_town(build_river_line(QUAY_OFFSET_METERS)),
)
SOUTH_QUAY = Road(
    Names("South Quay", "Quai Sud", "الكورنيش الجنوبي"),
    "tertiary",
    clip_to_town(build_river_line(-QUAY_OFFSET_METERS)),
)
MARKET_STREET = Road(
    Names("Market Street", "Rue du Marché", "شارع السوق"),
    "tertiary",
    build_curve((-610, 480), (-100, 520), (460, 470)),
    is_one_way=True,
)
WEAVERS_STREET = Road(
    Names("Weavers Street", "Rue des Tisserands", "شارع النساجين"),
    "tertiary",
    build_curve((455, 720), (0, 790), (-625, 730)),
    is_one_way=True,
)

MAIN_ROADS = [
    RING_ROAD,
    ROUNDABOUT,
    GRAND_AVENUE,
    STATION_ROAD,
    BRIDGE_STREET,
    UNIVERSITY_ROAD,
    MILL_ROAD,
    HILL_BOULEVARD,
    STADIUM_BOULEVARD,
    NORTH_QUAY,
    SOUTH_QUAY,
    MARKET_STREET,
    WEAVERS_STREET,
]

"""Fills the districts between the main roads with streets, and splits all roads at junctions."""

import math
from collections import Counter
from collections.abc import Iterator
from itertools import cycle
from random import Random
from typing import NamedTuple

import shapely
from shapely.affinity import rotate, translate
from shapely.geometry.base import BaseGeometry

from dev.sample_town.landmarks import PARK_AREAS
from dev.sample_town.main_roads import MAIN_ROADS, OVERSHOOT_METERS, ROUNDABOUT_AREA, Road
from dev.sample_town.names import RESIDENTIAL_STREET_NAMES
from dev.sample_town.terrain import RIVER

RANDOM_SEED = 4
GRID_RADIUS_METERS = 900
BLOCK_LENGTH_RANGE_METERS = (130, 230)
MAX_GRID_ROTATION_DEGREES = 22
MAX_BEND_METERS = 35
MIN_STREET_LENGTH_METERS = 90
MIN_DEAD_END_LENGTH_METERS = 40
ROUNDABOUT_CLEARANCE_METERS = 60
# A street that stays this close to the edge of its district would duplicate a main road.
DISTRICT_MARGIN_METERS = 55


class RoadSegment(NamedTuple):
    road: Road
    line: shapely.LineString


def list_districts() -> list[BaseGeometry]:
    """Return the areas that main roads enclose, without the river banks and the parks."""
    network = shapely.union_all([road.geometry for road in MAIN_ROADS])
    parks = shapely.union_all(list(PARK_AREAS.values()))
    return [
        area.difference(parks)
        for area in shapely.get_parts(shapely.polygonize([network]))
        if not area.intersects(RIVER)
    ]


def iterate_grid_lines(center: shapely.Point, random: Random) -> Iterator[shapely.LineString]:
    """Yield two crossing sets of gently bent, unevenly spaced lines."""
    rotation = random.uniform(-MAX_GRID_ROTATION_DEGREES, MAX_GRID_ROTATION_DEGREES)
    for angle in (rotation, rotation + 90):
        bend, phase = random.uniform(0, MAX_BEND_METERS), random.uniform(0, math.tau)
        y = -GRID_RADIUS_METERS
        while (y := y + random.randint(*BLOCK_LENGTH_RANGE_METERS)) < GRID_RADIUS_METERS:
            xs = range(-GRID_RADIUS_METERS, GRID_RADIUS_METERS, 45)
            line = shapely.LineString([(x, y + bend * math.sin(x / 260 + phase)) for x in xs])
            yield translate(rotate(line, angle, origin=(0, 0)), center.x, center.y)


def list_district_streets(district: BaseGeometry, random: Random) -> list[BaseGeometry]:
    outline, core = district.buffer(OVERSHOOT_METERS), district.buffer(-DISTRICT_MARGIN_METERS)
    return [
        street
        for line in iterate_grid_lines(district.centroid, random)
        for street in shapely.get_parts(line.intersection(outline))
        if street.length >= MIN_STREET_LENGTH_METERS
        and core.contains(street.interpolate(0.5, normalized=True))
        and street.distance(ROUNDABOUT_AREA) >= ROUNDABOUT_CLEARANCE_METERS
    ]


def list_park_streets() -> list[BaseGeometry]:
    """Each park has a street around it, and one through it so that a car reaches its middle."""
    streets: list[BaseGeometry] = []
    for park, area in PARK_AREAS.items():
        _west, south, _east, north = area.buffer(OVERSHOOT_METERS).bounds
        streets += [area.exterior, shapely.LineString([(park.x, south), (park.x, north)])]
    return streets


def build_roads() -> list[Road]:
    random = Random(RANDOM_SEED)
    lines = list_park_streets()
    for district in list_districts():
        lines += list_district_streets(district, random)
    named_lines = zip(cycle(RESIDENTIAL_STREET_NAMES), lines, strict=False)
    return [*MAIN_ROADS, *(Road(names, "residential", line) for names, line in named_lines)]


def split_roads(roads: list[Road]) -> list[RoadSegment]:
    """Split `roads` wherever they cross, and drop the overshoots."""
    geometries = [road.geometry for road in roads]
    tree = shapely.STRtree(geometries)
    lines = shapely.get_parts(shapely.node(shapely.GeometryCollection(geometries)))
    end_counts = Counter(line.coords[index] for line in lines for index in (0, -1))
    return [
        RoadSegment(roads[int(tree.nearest(line.interpolate(0.5, normalized=True)))], line)
        for line in lines
        if line.length >= MIN_DEAD_END_LENGTH_METERS
        or all(end_counts[line.coords[index]] > 1 for index in (0, -1))
    ]

"""Writes the sample town as an OpenStreetMap PBF file."""

from pathlib import Path

import osmium
import shapely
from osmium.osm.mutable import Node, Way

from dev.sample_town.landmarks import LAKE_AREA, LANDMARKS, PARK_AREAS, Landmark
from dev.sample_town.main_roads import ROUNDABOUT, Road
from dev.sample_town.streets import RoadSegment, build_roads, split_roads
from dev.sample_town.terrain import PROJECTION, RIVER, RIVER_BANKS
from sawa.region.osm_features import Tags

SPEED_LIMITS_KPH = {"trunk": 70, "primary": 50, "secondary": 50, "tertiary": 40, "residential": 30}


class MapBuilder:
    """Collects nodes and ways. Ways that pass through the same point share its node."""

    def __init__(self) -> None:
        self._nodes: list[Node] = []
        self._ways: list[Way] = []
        self._node_ids: dict[tuple[float, float], int] = {}

    def add_node(self, x: float, y: float, tags: Tags) -> int:
        node_id, point = len(self._nodes) + 1, PROJECTION.unproject_point(x, y)
        self._nodes.append(Node(id=node_id, location=(point.lng, point.lat), tags=tags))
        return node_id

    def add_way(self, line_or_area: shapely.Geometry, tags: Tags) -> None:
        points = shapely.get_coordinates(line_or_area).tolist()
        for x, y in points:
            if (x, y) not in self._node_ids:
                self._node_ids[x, y] = self.add_node(x, y, {})
        node_ids = [self._node_ids[x, y] for x, y in points]
        self._ways.append(Way(id=len(self._ways) + 1, nodes=node_ids, tags=tags))

    def write_file(self, map_path: Path) -> None:
        with osmium.SimpleWriter(map_path) as writer:
            for node in self._nodes:
                writer.add_node(node)
            for way in self._ways:
                writer.add_way(way)


def build_segment_tags(segment: RoadSegment) -> Tags:
    road = segment.road
    tags = {"highway": road.highway, "maxspeed": str(SPEED_LIMITS_KPH[road.highway])}
    if road.is_one_way:
        tags["oneway"] = "yes"
    if road is ROUNDABOUT:
        tags["junction"] = "roundabout"
    if segment.line.intersects(RIVER):
        tags |= {"bridge": "yes", "layer": "1"}
    return tags | road.names.build_tags()


def build_landmark_tags(landmark: Landmark) -> Tags:
    key, value = landmark.tag.split("=")
    return {key: value} | landmark.names.build_tags()


def build_address_tags(landmark: Landmark, roads: list[Road]) -> Tags:
    """Address `landmark` on the nearest road. Numbers rise with the distance from the centre."""
    if landmark.tag.startswith("place="):
        return {}
    point = shapely.Point(landmark.x, landmark.y)
    road = min(roads, key=lambda road: road.geometry.distance(point))
    house_number = 1 + round(point.distance(shapely.Point(0, 0)) / 20)
    return {"addr:street": road.names.en, "addr:housenumber": str(house_number)}


def write_sample_map(map_path: Path) -> None:
    builder, roads = MapBuilder(), build_roads()
    for segment in split_roads(roads):
        builder.add_way(segment.line, build_segment_tags(segment))
    builder.add_way(RIVER_BANKS, {"landuse": "grass"})
    builder.add_way(RIVER, {"natural": "water", "water": "river"})
    builder.add_way(LAKE_AREA, {"natural": "water", "water": "lake"})
    for landmark in LANDMARKS:
        tags = build_landmark_tags(landmark)
        if landmark in PARK_AREAS:
            builder.add_way(PARK_AREAS[landmark], tags)
        else:
            builder.add_node(landmark.x, landmark.y, tags | build_address_tags(landmark, roads))
    builder.write_file(map_path)

"""Reads an OpenStreetMap PBF file as tagged geometries."""

from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

import osmium
import shapely
from osmium.osm import Area, Node, Way
from shapely.geometry.base import BaseGeometry

from sawa.helpers.geo import LatLng

type Tags = dict[str, str]

DRIVABLE_HIGHWAYS = {
    "motorway",
    "trunk",
    "primary",
    "secondary",
    "tertiary",
    "unclassified",
    "residential",
    "living_street",
}
# A closed way with one of these keys is a loop, and not an area unless it has area=yes.
LINEAR_KEYS = ("highway", "railway", "waterway", "barrier")


class OsmFeature(NamedTuple):
    tags: Tags
    # A point, a line or a multipolygon, with x as longitude and y as latitude.
    geometry: BaseGeometry

    @property
    def is_road(self) -> bool:
        return "highway" in self.tags and isinstance(self.geometry, shapely.LineString)

    @property
    def is_drivable_road(self) -> bool:
        return self.is_road and self.tags["highway"] in DRIVABLE_HIGHWAYS

    def find_central_point(self) -> LatLng:
        point = self.geometry.representative_point()
        return LatLng(point.y, point.x)


def is_area_way(tags: osmium.osm.TagList) -> bool:
    return tags.get("area") == "yes" or not any(key in tags for key in LINEAR_KEYS)


def build_geometry(factory: osmium.geom.WKBFactory, entity: object) -> BaseGeometry | None:
    """A closed way arrives twice, as a way and as an area; only one gives a geometry."""
    if isinstance(entity, Node):
        return shapely.Point(entity.lon, entity.lat)
    if isinstance(entity, Way) and not (entity.is_closed() and is_area_way(entity.tags)):
        # An extract can omit the nodes beyond its boundary.
        points = [(node.lon, node.lat) for node in entity.nodes if node.location.valid()]
        return shapely.LineString(points) if len(points) > 1 else None
    if isinstance(entity, Area) and (not entity.from_way() or is_area_way(entity.tags)):
        outer_ring_count, _inner_ring_count = entity.num_rings()
        return shapely.from_wkb(factory.create_multipolygon(entity)) if outer_ring_count else None
    return None


def read_osm_features(map_path: Path, *keys: str) -> Iterator[OsmFeature]:
    """Yield the features that have any of `keys`. Raises RuntimeError for a damaged file."""
    factory = osmium.geom.WKBFactory()
    entities = osmium.FileProcessor(map_path).with_areas()
    for entity in entities.with_filter(osmium.filter.KeyFilter(*keys)):
        if geometry := build_geometry(factory, entity):
            yield OsmFeature(dict(entity.tags), geometry)

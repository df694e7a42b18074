"""The current region as GeoJSON, which the browser preview draws as its base map.

Every feature has a `kind`: road (lines, with `roadClass`), waterway (lines), water and park
(areas), or place (points, with `category`). A named one has `name_en`, `name_fr` and `name_ar`.
"""

import json
from pathlib import Path
from uuid import uuid4

import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from sawa.database.engine import open_transaction
from sawa.models.places import PlaceCategory
from sawa.models.users import Locale
from sawa.region.files import get_region_files
from sawa.region.osm_features import DRIVABLE_HIGHWAYS, OsmFeature, Tags, read_osm_features
from sawa.region.place_labels import get_local_name
from sawa.region.place_merging import merge_places
from sawa.runtime import Runtime
from sawa.services.regions import get_region

CACHE_FILE_NAME = "preview-map.geojson"
COORDINATE_DECIMAL_COUNT = 6
ROAD_CLASSES = DRIVABLE_HIGHWAYS | {"service", "pedestrian"}
WATERWAYS = {"river", "canal"}
PARK_TAGS = {
    ("leisure", "park"),
    ("leisure", "garden"),
    ("leisure", "golf_course"),
    ("landuse", "forest"),
    ("landuse", "grass"),
    ("landuse", "recreation_ground"),
    ("natural", "wood"),
}


def describe_shape(feature: OsmFeature) -> dict[str, str] | None:
    """Return the properties of a line or an area, or None if the preview omits it."""
    tags = feature.tags
    if feature.is_road:
        road_class = tags["highway"].removesuffix("_link")
        return {"kind": "road", "roadClass": road_class} if road_class in ROAD_CLASSES else None
    if isinstance(feature.geometry, shapely.LineString) and tags.get("waterway") in WATERWAYS:
        return {"kind": "waterway"}
    if isinstance(feature.geometry, shapely.MultiPolygon):
        if tags.get("natural") == "water":
            return {"kind": "water"}
        if not PARK_TAGS.isdisjoint(tags.items()):
            return {"kind": "park"}
    return None


def build_feature(
    geometry: BaseGeometry, tags: Tags, properties: dict[str, str]
) -> dict[str, object]:
    names = {f"name_{locale}": get_local_name(tags, locale) for locale in Locale if "name" in tags}
    rounded = shapely.transform(geometry, lambda points: points.round(COORDINATE_DECIMAL_COUNT))
    return {"type": "Feature", "geometry": mapping(rounded), "properties": properties | names}


def build_preview_map(map_path: Path) -> dict[str, object]:
    keys = ("highway", "waterway", "natural", "leisure", "landuse", "name")
    osm_features = list(read_osm_features(map_path, *keys))
    shapes = [
        build_feature(feature.geometry, feature.tags, properties)
        for feature in osm_features
        if (properties := describe_shape(feature))
    ]
    places = [
        build_feature(
            shapely.Point(place.point.lng, place.point.lat),
            place.tags,
            {"kind": "place", "category": place.category},
        )
        for place in merge_places(feature for feature in osm_features if not feature.is_road)
        if place.category != PlaceCategory.ADDRESS and "highway" not in place.tags
    ]
    return {"type": "FeatureCollection", "features": shapes + places}


def ensure_preview_map(runtime: Runtime) -> Path:
    """Return the path of the current region's GeoJSON file, and write it if it is missing."""
    with open_transaction(runtime.engine) as session:
        files = get_region_files(runtime.settings, get_region(session).id)
    cache_path = files.directory / CACHE_FILE_NAME
    if not cache_path.is_file():
        # Renamed when complete, so that a concurrent request never reads a part of it.
        partial_path = cache_path.with_suffix(f".{uuid4().hex}")
        partial_path.write_text(json.dumps(build_preview_map(files.map_path)))
        partial_path.replace(cache_path)
    return cache_path

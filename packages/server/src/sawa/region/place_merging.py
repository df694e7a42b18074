"""Merges the features that are one place: a street's segments, a shop's node and its building."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

import shapely

from sawa.helpers.geo import LatLng
from sawa.helpers.projection import METERS_PER_LAT_DEGREE
from sawa.models.places import PlaceCategory
from sawa.region.osm_features import OsmFeature, Tags
from sawa.region.place_categories import categorize_feature

MERGE_DISTANCE_DEGREES = 150 / METERS_PER_LAT_DEGREE


@dataclass(frozen=True)
class MergedPlace:
    category: PlaceCategory
    tags: Tags
    point: LatLng
    features: list[OsmFeature]


def cluster_features(features: list[OsmFeature]) -> list[list[OsmFeature]]:
    """Split `features` into groups with no gap above MERGE_DISTANCE_DEGREES."""
    if len(features) == 1:
        return [features]
    tree = shapely.STRtree([feature.geometry for feature in features])
    remaining_indexes = set(range(len(features)))
    clusters = []
    while remaining_indexes:
        cluster = [features[remaining_indexes.pop()]]
        # The loop also visits the neighbours that it appends.
        for feature in cluster:
            near_indexes = tree.query(feature.geometry, "dwithin", MERGE_DISTANCE_DEGREES)
            new_indexes = remaining_indexes.intersection(near_indexes.tolist())
            remaining_indexes -= new_indexes
            cluster += [features[index] for index in new_indexes]
        clusters.append(cluster)
    return clusters


def merge_cluster(category: PlaceCategory, features: list[OsmFeature]) -> MergedPlace:
    tags = {key: value for feature in features for key, value in feature.tags.items()}
    collection = shapely.GeometryCollection([feature.geometry for feature in features])
    return MergedPlace(category, tags, OsmFeature(tags, collection).find_central_point(), features)


def merge_places(features: Iterable[OsmFeature]) -> list[MergedPlace]:
    namesakes: defaultdict[tuple[PlaceCategory, str], list[OsmFeature]] = defaultdict(list)
    for feature in features:
        category, tags = categorize_feature(feature), feature.tags
        if category == PlaceCategory.ADDRESS:
            namesakes[category, f"{tags['addr:housenumber']} {tags['addr:street']}"].append(feature)
        elif category is not None:
            namesakes[category, tags["name"]].append(feature)
    return [
        merge_cluster(category, cluster)
        for (category, _name), group in namesakes.items()
        for cluster in cluster_features(group)
    ]

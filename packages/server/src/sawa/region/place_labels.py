"""Words the name and the address of a place in each locale."""

from collections.abc import Sequence
from typing import NamedTuple

import shapely

from sawa.helpers.geo import LatLng
from sawa.helpers.projection import LocalProjection
from sawa.models.places import PlaceCategory
from sawa.models.users import Locale
from sawa.region.osm_features import Tags
from sawa.region.place_merging import MergedPlace

MAX_LOCALITY_DISTANCE_METERS = 3000
ADDRESS_SEPARATORS = {Locale.EN: ", ", Locale.FR: ", ", Locale.AR: "، "}


class PlaceLabels(NamedTuple):
    names: dict[str, str]
    addresses: dict[str, str]


def get_local_name(tags: Tags, locale: Locale) -> str:
    return tags.get(f"name:{locale}") or tags.get("name", "")


class PlaceLabeler:
    def __init__(self, places: Sequence[MergedPlace], region_center: LatLng) -> None:
        self._projection = LocalProjection(region_center)
        self._street_tags = {
            place.tags["name"]: place.tags
            for place in places
            if place.category == PlaceCategory.STREET
        }
        self._localities = [place for place in places if place.category == PlaceCategory.LOCALITY]
        self._locality_tree = shapely.STRtree(
            [self._project_place(locality) for locality in self._localities]
        )

    def build_labels(self, place: MergedPlace) -> PlaceLabels:
        locality_tags = self._find_locality_tags(place)
        labels = PlaceLabels({}, {})
        for locale in Locale:
            street_line = self._format_street_line(place.tags, locale)
            locality_name = get_local_name(locality_tags, locale)
            if place.category == PlaceCategory.ADDRESS:
                name, address_parts = street_line, [locality_name]
            else:
                name = get_local_name(place.tags, locale)
                address_parts = [street_line, locality_name]
            labels.names[locale] = name
            # A district can have the name of its main street.
            distinct_parts = dict.fromkeys(filter(None, address_parts))
            labels.addresses[locale] = ADDRESS_SEPARATORS[locale].join(distinct_parts)
        return labels

    def _project_place(self, place: MergedPlace) -> shapely.Point:
        return shapely.Point(self._projection.project_point(place.point))

    def _find_locality_tags(self, place: MergedPlace) -> Tags:
        if place.category == PlaceCategory.LOCALITY:
            return {}
        indexes = self._locality_tree.query_nearest(
            self._project_place(place), max_distance=MAX_LOCALITY_DISTANCE_METERS
        )
        return self._localities[int(indexes[0])].tags if len(indexes) else {}

    def _format_street_line(self, tags: Tags, locale: Locale) -> str:
        street_name = tags.get("addr:street")
        if street_name is None:
            return ""
        street_tags = self._street_tags.get(street_name, {"name": street_name})
        return f"{tags.get('addr:housenumber', '')} {get_local_name(street_tags, locale)}".strip()

"""Decides from its OpenStreetMap tags whether a feature is a place, and of which category."""

from sawa.models.places import PlaceCategory
from sawa.region.osm_features import OsmFeature, Tags

# The values of each key, separated by spaces.
CATEGORY_TAGS = {
    PlaceCategory.LOCALITY: {"place": "city town village hamlet suburb quarter neighbourhood"},
    PlaceCategory.FOOD: {"amenity": "restaurant cafe fast_food pub bar ice_cream food_court"},
    PlaceCategory.SHOP: {"amenity": "marketplace", "landuse": "retail"},
    PlaceCategory.EDUCATION: {"amenity": "school kindergarten college university library"},
    PlaceCategory.HEALTH: {"amenity": "hospital clinic doctors dentist pharmacy"},
    PlaceCategory.WORSHIP: {"amenity": "place_of_worship"},
    PlaceCategory.PARK: {
        "leisure": "park garden playground nature_reserve",
        "landuse": "forest recreation_ground",
        "natural": "beach wood",
    },
    PlaceCategory.SPORT: {
        "leisure": "stadium sports_centre pitch swimming_pool fitness_centre golf_course"
    },
    PlaceCategory.CULTURE: {
        "amenity": "cinema theatre arts_centre",
        "tourism": "museum gallery attraction zoo aquarium theme_park viewpoint",
    },
    PlaceCategory.LODGING: {"tourism": "hotel hostel guest_house motel camp_site"},
    PlaceCategory.TRANSPORT: {
        "aeroway": "aerodrome terminal",
        "amenity": "bus_station ferry_terminal fuel parking",
        "highway": "bus_stop services",
        "railway": "station halt tram_stop",
    },
}
CATEGORIES_BY_TAG = {
    (key, value): category
    for category, values_by_key in CATEGORY_TAGS.items()
    for key, values in values_by_key.items()
    for value in values.split()
}
# For the other values of a key, in order of precedence.
CATEGORIES_BY_KEY = {
    "shop": PlaceCategory.SHOP,
    "healthcare": PlaceCategory.HEALTH,
    "historic": PlaceCategory.CULTURE,
} | dict.fromkeys(
    ["amenity", "tourism", "leisure", "office", "craft", "building", "man_made", "natural",
     "landuse", "place"],
    PlaceCategory.OTHER,
)  # fmt: skip
KIND_KEYS = ("amenity", "shop", "leisure", "tourism", "railway")


def categorize_feature(feature: OsmFeature) -> PlaceCategory | None:
    """Return None for a feature that nobody travels to, such as a boundary or a power line."""
    tags = feature.tags
    if "name" not in tags:
        has_address = tags.get("addr:housenumber", "").strip() and "addr:street" in tags
        return PlaceCategory.ADDRESS if has_address else None
    if feature.is_road or tags.get("highway") == "pedestrian":
        return PlaceCategory.STREET
    categories = [CATEGORIES_BY_TAG[tag] for tag in tags.items() if tag in CATEGORIES_BY_TAG]
    categories += [category for key, category in CATEGORIES_BY_KEY.items() if key in tags]
    return categories[0] if categories else None


def list_kind_words(tags: Tags) -> list[str]:
    """Return words such as "pharmacy", by which a place is found whatever its name."""
    return [tags[key] for key in KIND_KEYS if key in tags]

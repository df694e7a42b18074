"""The region tools of dev/."""

import json

from dev.preview_map import ensure_preview_map
from dev.sample_town.region import ensure_sample_region
from sawa.services.regions import get_region


def test_sample_town_is_imported_into_empty_database(settings, session):
    ensure_sample_region(settings)

    assert get_region(session).time_zone == "Africa/Tunis"


def test_sample_town_does_not_replace_existing_region(settings, session, sample_region):
    ensure_sample_region(settings)

    assert get_region(session).id == sample_region.id


def test_preview_map_has_roads_water_parks_and_places(runtime, sample_region):
    features = json.loads(ensure_preview_map(runtime).read_text())["features"]

    kinds = {feature["properties"]["kind"] for feature in features}
    assert kinds == {"road", "water", "park", "place"}

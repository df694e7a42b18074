"""Place search and map pins, in the sample town."""

from dataclasses import replace

import pytest

from dev.sample_town.landmarks import GRAND_AVENUE_EAST, LAKE_PARK, STADIUM, TOWN_HALL
from dev.sample_town.terrain import PROJECTION
from sawa.database.engine import open_transaction
from sawa.models.users import Locale
from sawa.region.importer import switch_region
from tests.factories.points import build_point
from tests.factories.users import build_auth_headers, create_user


@pytest.fixture(autouse=True)
def region_without_timetable(engine, sample_build):
    with open_transaction(engine) as session:
        switch_region(session, replace(sample_build, timetable=None))


def search_places(client, user, query, near=None):
    body = {"query": query, "near": near and build_point(near)}
    response = client.post("/places/search", json=body, headers=build_auth_headers(user))
    return response.raise_for_status().json()


def find_nearest_place(client, user, point):
    headers = build_auth_headers(user)
    return client.post("/places/nearest", json=build_point(point), headers=headers).json()["place"]


def test_region_encloses_town(client, user):
    region = client.get("/region", headers=build_auth_headers(user)).json()

    assert region["timeZone"] == "Africa/Tunis"
    assert region["southWest"]["lat"] < STADIUM.lat < region["northEast"]["lat"]
    assert region["southWest"]["lng"] < STADIUM.lng < region["northEast"]["lng"]


def test_result_describes_place(client, user):
    place = search_places(client, user, "Covered Market", near=TOWN_HALL)[0]

    assert (place["name"], place["address"], place["category"], place["distanceM"]) == (
        "Covered Market",
        "27 Market Street, Old Town",
        "shop",
        286,
    )


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("centrl staton", "Central Station"),
        ("olym", "Olympic Stadium"),
        ("  HOPITAL\ngeneral ", "General Hospital"),
        ("st mary's", "St Mary’s Church"),
        ("المَلْعَب الاولمبى", "Olympic Stadium"),
        ("\u200fمحطه مركزيـــة", "Central Station"),
        ("٢٧ شارع السوق", "Covered Market"),
        ("kindergarten", "Little Stars"),
        ("train station", "Central Station"),
    ],
)
def test_search_finds_place_as_people_type_it(client, user, query, expected_name):
    assert search_places(client, user, query)[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("locale", "expected_name", "expected_address"),
    [
        (Locale.FR, "Marché couvert", "27 Rue du Marché, Vieille Ville"),
        (Locale.AR, "السوق المسقوف", "27 شارع السوق، المدينة القديمة"),
    ],
)
def test_result_is_in_locale_of_caller(client, session, locale, expected_name, expected_address):
    place = search_places(client, create_user(session, locale=locale), "Covered Market")[0]

    assert (place["name"], place["address"]) == (expected_name, expected_address)


@pytest.mark.parametrize(
    ("y", "expected_name"), [(200, "Central Pharmacy"), (-1300, "Night Pharmacy")]
)
def test_nearer_of_similar_places_ranks_first(client, user, y, expected_name):
    places = search_places(client, user, "pharmacy", near=PROJECTION.unproject_point(0, y))

    assert places[0]["name"] == expected_name


def test_short_query_does_not_match_word_with_same_two_first_letters(client, user):
    # The French name of Star Row is "Passage des Étoiles".
    categories = {place["category"] for place in search_places(client, user, "park")}

    assert "park" in categories
    assert "street" not in categories


@pytest.mark.parametrize("query", ["o", "ol", "oly"])
def test_first_letters_of_name_give_results(client, user, query):
    assert search_places(client, user, query) != []


def test_street_is_one_result(client, user):
    names = [place["name"] for place in search_places(client, user, "Grand Avenue")]

    assert names.count("Grand Avenue") == 1


@pytest.mark.parametrize("query", ["%", "_", "%%%", "____", "\\", "", "🙂"])
def test_query_without_letters_matches_nothing(client, user, query):
    assert search_places(client, user, query) == []


@pytest.mark.parametrize(
    ("point", "expected_name"),
    [
        (TOWN_HALL, "Town Hall"),
        (GRAND_AVENUE_EAST, "Grand Avenue"),
        (PROJECTION.unproject_point(LAKE_PARK.x - 170, LAKE_PARK.y - 90), "Lake Park"),
    ],
)
def test_pin_takes_name_of_what_it_is_on(client, user, point, expected_name):
    assert find_nearest_place(client, user, point)["name"] == expected_name


def test_pin_in_open_country_has_no_name(client, user):
    assert find_nearest_place(client, user, PROJECTION.unproject_point(2500, 1900)) is None

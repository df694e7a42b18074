"""`sawa import-region`."""

import osmium
import pytest
from osmium.osm.mutable import Node
from sqlmodel import func, select
from typer.testing import CliRunner

from dev.sample_town.landmarks import STADIUM, TOWN_HALL
from sawa.cli import cli
from sawa.models.outings import TravelMode
from sawa.models.places import Place
from sawa.region.files import RegionFiles
from sawa.region.valhalla_process import run_temporary_router
from sawa.services.regions import get_region
from sawa.services.transit.timetables import find_feed
from tests.factories.feeds import build_feed_files, build_trip, write_feed
from tests.factories.users import build_auth_headers


@pytest.fixture
def region_directory(tmp_path):
    return tmp_path / "region"


@pytest.fixture
def run_import(settings, engine, region_directory):
    environment = {"DATABASE_URL": settings.database_url, "REGION_DIRECTORY": str(region_directory)}

    def run_command(map_path, *feed_paths, time_zone="Africa/Tunis", driving_side="right"):
        options = ["--time-zone", time_zone, "--driving-side", driving_side]
        options += [f"--gtfs={feed_path}" for feed_path in feed_paths]
        return CliRunner().invoke(cli, ["import-region", str(map_path), *options], env=environment)

    return run_command


@pytest.fixture
def truncated_map_path(sample_source, tmp_path):
    map_path = tmp_path / "truncated.osm.pbf"
    map_path.write_bytes(sample_source.map_path.read_bytes()[:-1000])
    return map_path


def test_region_is_missing_before_first_import(client, user):
    response = client.get("/region", headers=build_auth_headers(user))

    assert (response.status_code, response.json()["code"]) == (404, "region_missing")


def test_second_import_leaves_only_its_directory(
    run_import, sample_source, session, region_directory
):
    run_import(sample_source.map_path)

    result = run_import(sample_source.map_path, time_zone="Europe/Paris")

    region = get_region(session)
    assert (result.exit_code, region.time_zone) == (0, "Europe/Paris")
    assert [path.name for path in region_directory.iterdir()] == [str(region.id)]


@pytest.mark.parametrize("driving_side", ["left", "right"])
def test_routes_have_imported_driving_side(
    run_import, sample_source, region_directory, driving_side
):
    run_import(sample_source.map_path, driving_side=driving_side)

    with run_temporary_router(RegionFiles(next(region_directory.iterdir()))) as router:
        directions = router.find_directions(TOWN_HALL, STADIUM, TravelMode.DRIVE, None)

    assert directions.steps[0].driving_side == driving_side


def test_truncated_map_gives_error_that_names_file(run_import, truncated_map_path):
    result = run_import(truncated_map_path)

    assert result.exit_code == 1
    assert f"{truncated_map_path} is not a complete OpenStreetMap PBF file" in result.output


def test_failed_import_keeps_previous_region(
    run_import, sample_source, truncated_map_path, session, region_directory
):
    run_import(sample_source.map_path)
    region_id = get_region(session).id

    run_import(truncated_map_path)

    assert get_region(session).id == region_id
    assert session.exec(select(func.count(Place.id))).one() > 0
    assert [path.name for path in region_directory.iterdir()] == [str(region_id)]


def test_feed_becomes_timetable_of_region(run_import, sample_source, session):
    result = run_import(sample_source.map_path, sample_source.feed_path)

    assert "runs until 2099-12-31" in result.output
    assert find_feed(session).time_zone == "Africa/Tunis"


def test_import_without_feed_removes_previous_timetable(
    run_import, sample_source, sample_region, session
):
    run_import(sample_source.map_path)

    assert find_feed(session) is None


def test_invalid_feed_names_row_and_keeps_previous_timetable(
    run_import, sample_source, sample_build, sample_region, session, tmp_path
):
    feed_path = write_feed(tmp_path, build_feed_files(build_trip("A 10:00:00, B noon")))

    result = run_import(sample_source.map_path, feed_path)

    assert "Error: stop_times.txt, row 3: arrival_time is 'noon'" in result.output
    assert find_feed(session).id == sample_build.timetable.feed.id


def test_second_feed_is_refused(run_import, sample_source):
    result = run_import(sample_source.map_path, sample_source.feed_path, sample_source.feed_path)

    assert "a region has one feed" in result.output


def test_map_without_roads_is_refused(run_import, tmp_path):
    map_path = tmp_path / "empty.osm.pbf"
    with osmium.SimpleWriter(map_path) as writer:
        writer.add_node(Node(id=1, location=(10, 36)))

    assert f"{map_path} has no roads" in run_import(map_path).output


def test_unknown_time_zone_is_refused(run_import, sample_source):
    result = run_import(sample_source.map_path, time_zone="Mars/Olympus")

    assert "'Mars/Olympus' is not an IANA time zone" in result.output

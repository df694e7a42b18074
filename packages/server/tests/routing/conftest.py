"""The routing tests run in the sample town, against a real Valhalla."""

import pytest

from sawa.region.files import get_region_files
from sawa.region.traffic_file import write_live_speeds
from tests.drivers import Driver
from tests.factories.users import create_user, save_row


@pytest.fixture
def sample_region(session, sample_build):
    """Omits the places and the timetable, which are slow to store and unused here."""
    return save_row(session, session.merge(sample_build.region))


@pytest.fixture
def router(settings, valhalla_router, sample_region):
    yield valhalla_router
    # The next test uses the same Valhalla.
    write_live_speeds(get_region_files(settings, sample_region.id).traffic_path, {})


@pytest.fixture
def create_driver(client, clock, session):
    def create_user_with_phone(**user_fields):
        return Driver(client, clock, create_user(session, **user_fields))

    return create_user_with_phone


@pytest.fixture
def driver(client, clock, user):
    return Driver(client, clock, user)

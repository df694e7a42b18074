"""The routing tests run in the sample town, against a real Valhalla."""

import pytest


@pytest.fixture
def router(valhalla_router, sample_region):
    return valhalla_router

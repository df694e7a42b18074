"""Runs dev/scenario, which calls every HTTP operation with a valid request."""

import pytest

from dev.population import FAMILY_SIZE, create_families
from dev.scenario.runner import run_scenario
from sawa.adapters.clock import SystemClock


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def router(valhalla_router, sample_region):
    return valhalla_router


@pytest.fixture
def intercept_requests(engine, settings):
    """Return a function that runs the scenario, whose requests its argument sends."""
    (family,) = create_families(engine, FAMILY_SIZE)
    return lambda send_request: run_scenario(send_request, engine, settings.secret_key, family)


@pytest.fixture
def inspect_requests(client, intercept_requests):
    """Return a function that runs the scenario, and calls its argument before each request."""

    def inspect_requests(inspect_request):
        def send_request(request):
            inspect_request(request)
            return request.send_with(client)

        intercept_requests(send_request)

    return inspect_requests

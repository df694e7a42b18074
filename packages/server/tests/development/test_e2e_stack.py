"""The stack of the e2e tests, as a real process."""

import json
import subprocess
import sys

import httpx2
import pytest

from dev.seed.outings import OUTING_ID
from dev.seed.people import MOTHER
from dev.settings import METRO_PORT, SERVER_DIRECTORY
from tests.polling import wait_until


@pytest.fixture
def stack_client():
    command = [sys.executable, "-m", "dev.e2e_stack", str(METRO_PORT)]
    pipes = {"stdin": subprocess.PIPE, "stdout": subprocess.PIPE}
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, **pipes) as process:
        api_url = json.loads(process.stdout.readline())["apiUrl"]
        with httpx2.Client(base_url=api_url, timeout=60, trust_env=False) as client:
            yield client
    assert process.returncode == 0


def test_simulated_participants_get_estimates(stack_client):
    token = stack_client.post("/dev/sessions", json={"userId": str(MOTHER.id)}).json()["token"]
    stack_client.headers["Authorization"] = f"Bearer {token}"

    simulation = {"outingId": str(OUTING_ID), "exceptUserId": str(MOTHER.id)}
    response = stack_client.post("/dev/simulations", json=simulation)

    def count_estimates():
        shares = stack_client.get("/positions").json()
        return sum(share["trip"]["etaSeconds"] is not None for share in shares)

    assert response.json() == {"participantCount": 3}
    wait_until(lambda: count_estimates() == 3)

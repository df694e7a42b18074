"""The probes of a process supervisor and a load balancer."""

from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from sawa.application import create_app
from sawa.database.engine import create_database_engine
from tests.sockets import open_socket


@pytest.fixture
def client_without_database(runtime, tmp_path):
    engine = create_database_engine(f"postgresql:///sawa?host={tmp_path}")
    with TestClient(create_app(replace(runtime, engine=engine))) as client:
        yield client


def test_ready_returns_204_once_sockets_are_served(client, user):
    with open_socket(client, user):
        assert client.get("/ready").status_code == 204


def test_ready_returns_503_without_database(client_without_database):
    assert client_without_database.get("/ready").status_code == 503


def test_health_returns_204_without_database(client_without_database):
    assert client_without_database.get("/health").status_code == 204

"""The development application, called from loopback, with a real SMTP inbox."""

from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from dev.application import create_development_app
from dev.clock import AdjustableClock
from dev.settings import METRO_PORT


@pytest.fixture
def clock(tmp_path):
    return AdjustableClock(tmp_path / "clock-offset")


@pytest.fixture
def development_app(runtime, clock, inbox, smtp_mailer):
    return create_development_app(replace(runtime, mailer=smtp_mailer), clock, inbox, METRO_PORT)


@pytest.fixture
def client(development_app):
    with TestClient(development_app, "http://localhost:8000", client=("127.0.0.1", 1)) as client:
        yield client

"""The production entry points need a real secret, and hold nothing of dev/."""

import runpy

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from dev.settings import export_settings
from sawa.cli import serve_api

ENTRY_POINTS = ["sawa.main", "sawa.worker"]


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, settings):
    monkeypatch.setattr("sawa.config.logs.configure_logging", lambda: None)
    monkeypatch.setattr("sawa.adapters.http_server.tune_interpreter", lambda: None)
    for name, value in export_settings(settings).items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("module_name", ENTRY_POINTS)
@pytest.mark.parametrize("secret_key", ["", "change-me", "change-me" * 5, "too-short"])
def test_entry_point_refuses_unsafe_secret(monkeypatch, module_name, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        runpy.run_module(module_name)


def test_serve_api_names_missing_setting_in_one_line(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SystemExit, match=r"^Error: SECRET_KEY: Field required$"):
        serve_api()


@pytest.mark.parametrize("path", ["/dev/users", "/dev/sessions", "/dev/clock", "/dev/emails"])
def test_production_api_has_no_dev_route(path):
    client = TestClient(runpy.run_module("sawa.main")["app"])

    assert client.get(path).status_code == 404

"""`sawa serve-routing`, run as a subprocess."""

import os
import signal
import subprocess
import sys
from pathlib import Path

import psutil
import pytest

from dev.sample_town.cache import install_sample_town
from dev.sample_town.landmarks import TOWN_HALL
from sawa.adapters.valhalla import ValhallaRouter
from sawa.region.importer import import_region
from sawa.region.valhalla_process import check_port

SAWA_EXECUTABLE = Path(sys.executable).with_name("sawa")


@pytest.fixture
def valhalla_url():
    return f"http://127.0.0.1:{check_port(0)}"


@pytest.fixture
def region_settings(settings, tmp_path):
    """An import deletes the previous region's directory, which other tests must not share."""
    return settings.model_copy(update={"region_directory": tmp_path})


@pytest.fixture
def supervisor(engine, region_settings, valhalla_url):
    install_sample_town(engine, region_settings)
    environment = os.environ | {
        "DATABASE_URL": region_settings.database_url,
        "REGION_DIRECTORY": str(region_settings.region_directory),
        "VALHALLA_URL": valhalla_url,
    }
    command = [SAWA_EXECUTABLE, "serve-routing"]
    with subprocess.Popen(command, env=environment, stderr=subprocess.PIPE, text=True) as process:
        read_serving_line(process)
        yield process
        process.terminate()


def read_serving_line(supervisor):
    return next(line for line in supervisor.stderr if "Serving region" in line)


def get_valhalla_process(supervisor):
    [process] = psutil.Process(supervisor.pid).children()
    return process


@pytest.mark.parametrize("signal_number", [signal.SIGTERM, signal.SIGINT])
def test_signal_stops_supervisor_and_valhalla(supervisor, signal_number):
    valhalla_process = get_valhalla_process(supervisor)

    supervisor.send_signal(signal_number)

    assert supervisor.wait() == 0
    assert not valhalla_process.is_running()


def test_import_restarts_valhalla_on_new_region(supervisor, engine, region_settings, sample_source):
    build = import_region(engine, region_settings, sample_source)

    assert str(build.region.id) in read_serving_line(supervisor)


def test_killed_valhalla_is_restarted(supervisor, valhalla_url):
    get_valhalla_process(supervisor).kill()

    read_serving_line(supervisor)

    assert ValhallaRouter(valhalla_url).check_walkable([TOWN_HALL]) == [True]

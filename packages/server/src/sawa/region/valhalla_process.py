"""Runs the Valhalla service as a child process."""

import json
import os
import socket
import subprocess
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2

from sawa.adapters.valhalla import ValhallaRouter
from sawa.errors.routing import RegionError
from sawa.region.files import RegionFiles
from sawa.region.valhalla_config import LOOPBACK_HOST, build_service_config, get_executable_path

STARTUP_TIMEOUT_SECONDS = 60
STARTUP_POLL_INTERVAL_SECONDS = 0.05
MAX_THREAD_COUNT = 8


def check_port(port: int) -> int:
    """Return `port` if it is free on the loopback interface, or any free port if it is 0."""
    try:
        with socket.create_server((LOOPBACK_HOST, port)) as probe:
            return int(probe.getsockname()[1])
    except OSError as error:
        raise RegionError(f"Valhalla cannot listen on port {port}: {error.strerror}") from error


def wait_until_ready(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with httpx2.Client(trust_env=False) as client:
        while time.monotonic() < deadline:
            if process.poll() is not None:
                raise RegionError(f"Valhalla exited at startup with status {process.returncode}")
            try:
                client.get(f"http://{LOOPBACK_HOST}:{port}/status").raise_for_status()
                return
            except httpx2.HTTPError:
                time.sleep(STARTUP_POLL_INTERVAL_SECONDS)
    raise RegionError(f"Valhalla did not answer within {STARTUP_TIMEOUT_SECONDS} s")


@contextmanager
def run_valhalla(files: RegionFiles, port: int) -> Iterator[subprocess.Popen[bytes]]:
    """Yield the process once it answers on `port`, and end it afterwards."""
    if not files.tiles_path.is_file():
        raise RegionError(f"{files.tiles_path} is missing; check REGION_DIRECTORY or import again")
    check_port(port)
    # Not in the region's directory: the path of a Unix socket is limited to about 100 bytes.
    with TemporaryDirectory(prefix="sawa-") as socket_directory:
        config_path = Path(socket_directory, "valhalla.json")
        config_path.write_text(json.dumps(build_service_config(files, port, config_path.parent)))
        thread_count = min(MAX_THREAD_COUNT, os.cpu_count() or 1)
        command = (get_executable_path("valhalla_service"), config_path, str(thread_count))
        with subprocess.Popen(command, stdout=subprocess.DEVNULL) as process:
            try:
                wait_until_ready(process, port)
                yield process
            finally:
                # Valhalla writes nothing, and unlike SIGTERM this also ends a hung process.
                process.kill()


@contextmanager
def run_temporary_router(files: RegionFiles) -> Iterator[ValhallaRouter]:
    """Yield a router on a Valhalla of its own, on a free port."""
    port = check_port(0)
    with run_valhalla(files, port):
        yield ValhallaRouter(f"http://{LOOPBACK_HOST}:{port}")

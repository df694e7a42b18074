"""Starts, awaits and stops child processes."""

import os
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO

import httpx2
import psutil

from dev.settings import SERVER_DIRECTORY
from sawa.jobs.schedule import JOBS
from sawa.region.valhalla_process import check_port

STARTUP_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 5
POLL_INTERVAL_SECONDS = 0.1

type Process = subprocess.Popen[bytes]


class ProcessError(OSError):
    """A child process exited or did not become ready."""


def find_free_port() -> int:
    return check_port(0)


def build_sawa_command(*arguments: str) -> list[str]:
    return [str(Path(sys.executable).with_name("sawa")), *arguments]


def build_worker_command(app_path: str, state_directory: Path) -> list[str]:
    """Return the command of one worker that serves every queue and runs the schedule."""
    options = [
        "--pool=threads",
        "--concurrency=8",
        f"--queues={','.join({job.queue for job in JOBS})}",
        "--beat",
        f"--schedule={state_directory / 'celerybeat-schedule'}",
    ]
    return [sys.executable, "-m", "celery", "--quiet", f"--app={app_path}", "worker", *options]


def list_process_tree(process: Process) -> list[psutil.Process]:
    if process.poll() is not None:
        return []
    root = psutil.Process(process.pid)
    return [root, *root.children(recursive=True)]


def kill_processes(processes: Sequence[psutil.Process]) -> None:
    for process in processes:
        with suppress(psutil.NoSuchProcess):
            process.kill()


def stop_process(process: Process) -> None:
    """Send SIGTERM, then kill whatever remains of `process` and its descendants."""
    process_tree = list_process_tree(process)
    try:
        process.terminate()
        with suppress(subprocess.TimeoutExpired):
            process.wait(STOP_TIMEOUT_SECONDS)
    finally:
        kill_processes(process_tree)
        process.wait()


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str], log_file: BinaryIO | None = None
) -> Iterator[Process]:
    """Without `log_file`, the process writes to this one's stdout and stderr."""
    process = subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        stdin=subprocess.DEVNULL,
        stdout=log_file,
        stderr=log_file,
    )
    try:
        yield process
    finally:
        stop_process(process)


def require_running(name: str, process: Process) -> None:
    if process.poll() is not None:
        raise ProcessError(f"{name} exited with status {process.returncode}")


def wait_until_serving(name: str, process: Process, url: str) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with httpx2.Client(trust_env=False) as client:
        while time.monotonic() < deadline:
            require_running(name, process)
            with suppress(httpx2.HTTPError):
                client.get(url).raise_for_status()
                return
            time.sleep(POLL_INTERVAL_SECONDS)
    raise ProcessError(f"{name} did not answer at {url} within {STARTUP_TIMEOUT_SECONDS} s")

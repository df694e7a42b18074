"""The production entry points as child processes, for the fault tests and the benchmarks."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from typing import Literal

import psutil

from dev import processes
from dev.sample_town.cache import install_sample_town
from dev.settings import export_settings
from dev.temporary_settings import create_temporary_settings
from sawa.config.settings import Settings
from sawa.database.engine import create_database_engine
from sawa.jobs.celery_app import declare_queues
from sawa.region.valhalla_config import LOOPBACK_HOST

type ProcessName = Literal["api", "routing", "worker"]


class ProductionStack:
    def __init__(self, settings: Settings, exit_stack: ExitStack) -> None:
        api_port = processes.find_free_port()
        self.settings = settings
        self.engine = create_database_engine(settings.database_url)
        self.api_url = f"http://{LOOPBACK_HOST}:{api_port}"
        self.socket_url = f"ws://{LOOPBACK_HOST}:{api_port}/socket"
        self.log_path = settings.region_directory / "processes.log"
        self._commands: dict[ProcessName, list[str]] = {
            "api": processes.build_sawa_command("serve-api", f"--port={api_port}"),
            "routing": processes.build_sawa_command("serve-routing"),
            "worker": processes.build_worker_command("sawa.worker", settings.region_directory),
        }
        self._readiness_urls: dict[ProcessName, str] = {
            "api": f"{self.api_url}/ready",
            "routing": f"{settings.valhalla_url}/status",
        }
        self._processes: dict[ProcessName, processes.Process] = {}
        self._log_file = exit_stack.enter_context(self.log_path.open("ab"))
        self._exit_stack = exit_stack
        exit_stack.callback(self.engine.dispose)

    def start_processes(self, *names: ProcessName) -> None:
        """Return once each of `names` that has a port answers."""
        environment = export_settings(self.settings)
        for name in names:
            self._processes[name] = self._exit_stack.enter_context(
                processes.run_process(self._commands[name], environment, self._log_file)
            )
        for name in self._readiness_urls.keys() & names:
            processes.wait_until_serving(name, self._processes[name], self._readiness_urls[name])

    def list_processes(self, name: ProcessName) -> list[psutil.Process]:
        """Return the process and its descendants."""
        return processes.list_process_tree(self._processes[name])

    def kill_process(self, name: ProcessName) -> None:
        processes.kill_processes(self.list_processes(name))
        self._processes[name].wait()


@contextmanager
def create_production_stack() -> Iterator[ProductionStack]:
    """Yield a stack with its own database and the sample town. No process runs yet."""
    with create_temporary_settings() as settings, ExitStack() as exit_stack:
        stack = ProductionStack(settings, exit_stack)
        declare_queues(settings)
        install_sample_town(stack.engine, settings)
        yield stack

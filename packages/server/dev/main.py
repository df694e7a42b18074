"""`npm run dev`: prepares the database, then runs Valhalla, the API, Celery and Metro."""

import sys
import time
from contextlib import ExitStack, suppress

from dev.clock import AdjustableClock
from dev.prerequisites import find_npm, require_database, require_free_ports
from dev.processes import (
    build_sawa_command,
    build_worker_command,
    require_running,
    run_process,
    wait_until_serving,
)
from dev.sample_town.region import ensure_sample_region
from dev.seed.database import seed_database
from dev.seed.people import PEOPLE
from dev.settings import (
    API_PORT,
    CLOCK_OFFSET_PATH,
    METRO_PORT,
    PROJECT_DIRECTORY,
    STATE_DIRECTORY,
    DevelopmentSettings,
    export_settings,
)
from sawa.database.engine import create_database_engine, open_transaction
from sawa.database.migrations import migrate_database
from sawa.jobs.celery_app import declare_queues
from sawa.region.commands import exit_on_error, interrupt_on_signals

MONITOR_INTERVAL_SECONDS = 0.5


def prepare_database(settings: DevelopmentSettings) -> None:
    migrate_database(settings.database_url)
    declare_queues(settings)
    ensure_sample_region(settings)
    engine = create_database_engine(settings.database_url)
    with open_transaction(engine) as session:
        seed_database(session, AdjustableClock(CLOCK_OFFSET_PATH).get_time())
    engine.dispose()


def build_commands(npm_path: str) -> dict[str, list[str]]:
    api_options = [f"--port={API_PORT}", "--log-level=warning"]
    reload_options = ["--reload", "--reload-dir=src", "--reload-dir=dev"]
    return {
        "Valhalla": build_sawa_command("serve-routing"),
        "The API": [sys.executable, "-m", "uvicorn", "dev.api:app", *api_options, *reload_options],
        "Celery": build_worker_command("dev.worker", STATE_DIRECTORY),
        "Metro": [npm_path, f"--prefix={PROJECT_DIRECTORY / 'packages' / 'mobile'}", "run", "dev"],
    }


def print_instructions() -> None:
    print("\nSawa is running. Ctrl-C stops it.\n")
    print(f"  Preview  http://localhost:{METRO_PORT}/preview")
    print(f"  API      http://localhost:{API_PORT}\n")
    print("Test logins. The emailed code appears here and in the preview's panel.\n")
    for person in PEOPLE:
        print(f"  {person.email or 'child: use the panel':<22} {person.display_name}")
    print(flush=True)


def run_development_stack() -> None:
    settings = DevelopmentSettings()
    npm_path = find_npm()
    require_free_ports(settings)
    require_database(settings.database_url)
    print("Preparing the database and the region...", flush=True)
    STATE_DIRECTORY.mkdir(exist_ok=True)
    prepare_database(settings)
    with ExitStack() as exit_stack:
        processes = {
            name: exit_stack.enter_context(run_process(command, export_settings(settings)))
            for name, command in build_commands(npm_path).items()
        }
        wait_until_serving("The API", processes["The API"], f"http://localhost:{API_PORT}/ready")
        wait_until_serving("Metro", processes["Metro"], f"http://localhost:{METRO_PORT}/status")
        print_instructions()
        while True:
            time.sleep(MONITOR_INTERVAL_SECONDS)
            for name, process in processes.items():
                require_running(name, process)


if __name__ == "__main__":
    interrupt_on_signals()
    with exit_on_error(), suppress(KeyboardInterrupt):
        run_development_stack()

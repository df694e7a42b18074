"""The `sawa` command line."""

import json
from pathlib import Path

import typer

from sawa.adapters.http_server import run_http_server
from sawa.application import build_api
from sawa.config.logs import configure_logging
from sawa.config.settings import Settings
from sawa.database.migrations import migrate_database
from sawa.jobs.celery_app import declare_queues
from sawa.openapi import build_openapi_document
from sawa.region.commands import exit_on_error, region_cli
from sawa.region.valhalla_config import LOOPBACK_HOST

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(region_cli)


@cli.callback()
def describe_cli() -> None:
    """Administer a Sawa server."""


@cli.command()
def prepare_database() -> None:
    """Apply the migrations and create the job queues."""
    with exit_on_error():
        settings = Settings()
        migrate_database(settings.database_url)
        declare_queues(settings)


@cli.command()
def serve_api(host: str = LOOPBACK_HOST, port: int = 8000, workers: int = 1) -> None:
    """Run the HTTP and WebSocket API."""
    with exit_on_error():
        Settings()
    configure_logging()
    run_http_server("sawa.main:app", host, port, workers)


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(build_openapi_document(build_api()), indent=2) + "\n")

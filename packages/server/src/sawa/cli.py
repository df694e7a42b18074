"""The `sawa` command line."""

import json
from pathlib import Path

import typer

from sawa.application import build_api
from sawa.openapi import build_openapi_document
from sawa.region.commands import region_cli

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(region_cli)


@cli.callback()
def describe_cli() -> None:
    """Administer a Sawa server."""


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(build_openapi_document(build_api()), indent=2) + "\n")

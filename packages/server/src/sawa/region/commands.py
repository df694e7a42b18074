"""The region commands of the `sawa` command line."""

import signal
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError
from rich.progress import Progress, SpinnerColumn, TextColumn, TimeElapsedColumn
from sqlalchemy.exc import DBAPIError

from sawa.config.logs import configure_logging
from sawa.config.settings import RegionSettings
from sawa.database.engine import create_database_engine
from sawa.errors.routing import RegionError
from sawa.region import importer
from sawa.region.routing_supervisor import supervise_routing
from sawa.schemas.routing import DrivingSide
from sawa.transit.timetable import Timetable

region_cli = typer.Typer()


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Turn a failure that the operator can fix into one line and exit status 1."""
    try:
        yield
    except (RegionError, OSError) as error:
        raise SystemExit(f"Error: {error}") from error
    except ValidationError as error:
        problem = error.errors()[0]
        raise SystemExit(f"Error: {str(problem['loc'][0]).upper()}: {problem['msg']}") from error
    except DBAPIError as error:
        reason = str(error.orig).partition("\n")[0]
        raise SystemExit(f"Error: DATABASE_URL must name a migrated database: {reason}") from error


@contextmanager
def show_progress() -> Iterator[importer.ProgressReporter]:
    """Yield a function that completes the current step and starts the named one."""
    spinner = SpinnerColumn(finished_text="✓")
    with Progress(spinner, TextColumn("{task.description}"), TimeElapsedColumn()) as progress:

        def complete_step() -> None:
            if progress.task_ids:
                progress.advance(progress.task_ids[-1])

        def start_step(description: str) -> None:
            complete_step()
            progress.add_task(description, total=1)

        yield start_step
        complete_step()


def interrupt_on_signals() -> None:
    """Make SIGTERM and SIGINT raise KeyboardInterrupt, so that cleanup code runs."""
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, signal.default_int_handler)


def describe_timetable(timetable: Timetable | None) -> str:
    if timetable is None:
        return "The region has no timetable; --gtfs adds one."
    return (
        f"The timetable has {len(timetable.stops):,} stops and {len(timetable.trips):,} trips, "
        f"and runs until {timetable.feed.last_service_date}."
    )


@region_cli.command()
def import_region(
    map_path: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="An OpenStreetMap .osm.pbf file.")
    ],
    time_zone: Annotated[str, typer.Option(help="An IANA name, such as Europe/London.")],
    driving_side: Annotated[DrivingSide, typer.Option(case_sensitive=False)],
    # A list, because a repeated option would otherwise drop all feeds but the last silently.
    feed_paths: Annotated[
        list[Path] | None,
        typer.Option("--gtfs", exists=True, dir_okay=False, help="A GTFS Schedule .zip file."),
    ] = None,
) -> None:
    """Replace the region. If the import fails, the previous region stays in use."""
    interrupt_on_signals()
    if feed_paths and len(feed_paths) > 1:
        raise typer.BadParameter("a region has one feed; merge them first", param_hint="--gtfs")
    feed_path = feed_paths[0] if feed_paths else None
    source = importer.RegionSource(map_path, time_zone, driving_side, feed_path)
    with exit_on_error(), show_progress() as report_progress:
        settings = RegionSettings()
        engine = create_database_engine(settings.database_url)
        build = importer.import_region(engine, settings, source, report_progress)
    typer.echo(f"Imported {map_path.name} with {len(build.place_index.places):,} places.")
    typer.echo(describe_timetable(build.timetable))


@region_cli.command()
def serve_routing() -> None:
    """Run Valhalla on the current region, on the loopback port of VALHALLA_URL."""
    interrupt_on_signals()
    configure_logging()
    with exit_on_error(), suppress(KeyboardInterrupt):
        supervise_routing(RegionSettings())

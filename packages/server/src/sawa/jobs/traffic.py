"""Recomputes the live speeds, for the API in PostgreSQL and for Valhalla in its traffic file."""

from sawa.database.engine import open_transaction
from sawa.database.locks import LockId, try_lock
from sawa.region.files import get_region_files
from sawa.region.traffic_file import write_live_speeds
from sawa.runtime import Runtime
from sawa.services.regions import find_region
from sawa.services.traffic import live_speeds
from sawa.services.traffic.typical_speeds import load_typical_speeds_mps

# Its worker runs on Valhalla's host, where REGION_DIRECTORY is.
REGION_QUEUE = "region"


def refresh_live_traffic(runtime: Runtime) -> None:
    """Return at once if the previous run is still going."""
    with try_lock(runtime.engine, LockId.TRAFFIC_JOB) as is_acquired:
        if is_acquired:
            publish_live_speeds(runtime)


def publish_live_speeds(runtime: Runtime) -> None:
    now = runtime.clock.get_time()
    with open_transaction(runtime.engine) as session:
        region = find_region(session)
        if region is None:
            return
        sampled_speeds = live_speeds.compute_sampled_speeds_mps(session, now)
        reports = live_speeds.list_obstruction_reports(session, now)
        typical_speeds = load_typical_speeds_mps(session, now)
    reported_speeds = live_speeds.compute_reported_speeds_mps(
        runtime.router, reports, typical_speeds
    )
    # A measured speed overrides the one that a report implies.
    speeds_mps = reported_speeds | sampled_speeds
    with open_transaction(runtime.engine) as session:
        live_speeds.replace_live_speeds(session, speeds_mps, now)
    write_live_speeds(get_region_files(runtime.settings, region.id).traffic_path, speeds_mps)

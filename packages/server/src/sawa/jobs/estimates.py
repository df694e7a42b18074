"""Recomputes the arrival estimates that are due, away from the path of positions and chat."""

from concurrent.futures import ThreadPoolExecutor
from itertools import batched

from sawa.database.engine import open_transaction
from sawa.database.locks import LockId, try_lock
from sawa.runtime import Runtime
from sawa.services.estimates import DueEstimate, Estimate, list_due_estimates, record_estimates
from sawa.services.traffic.speed_profile import load_speed_profile
from sawa.services.travel_times import estimate_travel_seconds

CONCURRENT_ROUTE_COUNT = 4
ESTIMATES_PER_TRANSACTION = 20


def refresh_estimates(runtime: Runtime) -> None:
    """Return at once if the previous run is still going."""
    with try_lock(runtime.engine, LockId.ESTIMATE_JOB) as is_acquired:
        if is_acquired:
            compute_due_estimates(runtime)


def compute_due_estimates(runtime: Runtime) -> None:
    now = runtime.clock.get_time()
    with open_transaction(runtime.engine) as session:
        due_estimates = list_due_estimates(session, now)
        if not due_estimates:
            return
        speed_profile = load_speed_profile(session, now)

    def compute_estimate(due: DueEstimate) -> Estimate:
        eta_seconds = estimate_travel_seconds(
            runtime.router, speed_profile, due.origin, due.destination, due.travel_mode
        )
        return Estimate(due.share_id, eta_seconds, due.fix_time, due.origin)

    with ThreadPoolExecutor(CONCURRENT_ROUTE_COUNT) as executor:
        estimates = executor.map(compute_estimate, due_estimates)
        for estimate_batch in batched(estimates, ESTIMATES_PER_TRANSACTION):
            with open_transaction(runtime.engine) as session:
                record_estimates(session, estimate_batch, runtime.clock.get_time())

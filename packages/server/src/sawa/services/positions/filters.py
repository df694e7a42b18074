"""Decides whether a fix replaces the stored position, and whether it means arrival."""

from datetime import datetime, timedelta

from sawa.errors.base import InvalidInputError
from sawa.helpers.geo import HasCoordinates, compute_distance_meters
from sawa.schemas.shares import LocationFix

MAX_CLOCK_SKEW = timedelta(minutes=1)
# A coarse fix replaces a better one only once that one is this old.
ACCURATE_FIX_LIFETIME = timedelta(seconds=60)
COARSE_ACCURACY_FACTOR = 2
ARRIVAL_RADIUS_METERS = 75
ARRIVAL_DWELL_SECONDS = 30
MAX_ARRIVAL_ACCURACY_METERS = 75


def clamp_fix_time(fix: LocationFix, now: datetime) -> None:
    """Keep a fix out of the future, where it would outrank every correct one."""
    if fix.at > now + MAX_CLOCK_SKEW:
        raise InvalidInputError(f"at is more than {MAX_CLOCK_SKEW} ahead", {"field": "at"})
    if fix.at > now:
        fix.at = now


def is_before_share(fix: LocationFix, share_starts_at: datetime) -> bool:
    return fix.at < share_starts_at - MAX_CLOCK_SKEW


def is_out_of_order(fix: LocationFix, previous_at: datetime) -> bool:
    return fix.at < previous_at


def is_coarse_after_accurate(
    fix: LocationFix, previous_at: datetime, previous_accuracy_m: float
) -> bool:
    max_accuracy_m = max(MAX_ARRIVAL_ACCURACY_METERS, COARSE_ACCURACY_FACTOR * previous_accuracy_m)
    return fix.accuracy_m > max_accuracy_m and fix.at - previous_at < ACCURATE_FIX_LIFETIME


def is_accurate(fix: LocationFix) -> bool:
    return fix.accuracy_m <= MAX_ARRIVAL_ACCURACY_METERS


def update_arrival_timer(
    started_at: float | None, fix: LocationFix, destination: HasCoordinates
) -> float | None:
    """Return the Unix time since which the user has been at `destination`, or None."""
    if not is_accurate(fix):
        return started_at
    if compute_distance_meters(fix, destination) > ARRIVAL_RADIUS_METERS:
        return None
    return started_at or fix.at.timestamp()


def is_arrival_confirmed(timer_started_at: float, fix: LocationFix) -> bool:
    return is_accurate(fix) and fix.at.timestamp() - timer_started_at >= ARRIVAL_DWELL_SECONDS

"""Fixed-window rate limits, shared by all API processes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import DateTime, Session, bindparam, case, col, delete

from sawa.errors.base import RateLimitedError
from sawa.models.rate_counters import RateCounter

IS_WINDOW_OVER = col(RateCounter.resets_at) <= bindparam("now")
NEXT_RESET = bindparam("next_reset", type_=DateTime(timezone=True))
INCREMENT_STATEMENT = (
    insert(RateCounter)
    .values(key=bindparam("counter_key"), request_count=1, resets_at=NEXT_RESET)
    .on_conflict_do_update(
        index_elements=["key"],
        set_={
            "request_count": case((IS_WINDOW_OVER, 1), else_=RateCounter.request_count + 1),
            "resets_at": case((IS_WINDOW_OVER, NEXT_RESET), else_=RateCounter.resets_at),
        },
    )
    .returning(col(RateCounter.request_count), col(RateCounter.resets_at))
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def increment_rate_counter(
    session: Session, limit: RateLimit, subject: UUID | str, now: datetime
) -> tuple[int, datetime]:
    """Count one request by `subject`, and return the window's count and end.

    The count commits in its own transaction, so that a refusal does not roll it back.
    `subject` is stored: pass the keyed digest of an email or IP address.
    """
    parameters = {
        "counter_key": f"{limit.name}:{subject}",
        "now": now,
        "next_reset": now + limit.window,
    }
    with session.get_bind().engine.begin() as connection:
        request_count, resets_at = connection.execute(INCREMENT_STATEMENT, parameters).one()
    return request_count, resets_at


def enforce_rate_limit(
    session: Session, limit: RateLimit, subject: UUID | str, now: datetime
) -> None:
    request_count, resets_at = increment_rate_counter(session, limit, subject, now)
    if request_count > limit.max_count:
        raise RateLimitedError(
            f"{limit.name} allows {limit.max_count} requests per {limit.window}",
            retry_after=resets_at - now,
        )


def delete_rate_counters(session: Session, user_id: UUID) -> None:
    session.exec(delete(RateCounter).where(col(RateCounter.key).endswith(f":{user_id}")))


def delete_expired_rate_counters(session: Session, now: datetime) -> None:
    session.exec(delete(RateCounter).where(col(RateCounter.resets_at) <= now))

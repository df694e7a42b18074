"""Fixed-window rate limits."""

from datetime import timedelta

import pytest
from sqlmodel import Session, select

from sawa.errors.base import RateLimitedError
from sawa.models.rate_counters import RateCounter
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from tests.fakes import START_TIME

LIMIT = RateLimit("test", max_count=1, window=timedelta(minutes=1))


def test_request_past_limit_is_refused_with_retry_delay(session):
    enforce_rate_limit(session, LIMIT, "subject", START_TIME)

    with pytest.raises(RateLimitedError) as refusal:
        enforce_rate_limit(session, LIMIT, "subject", START_TIME + timedelta(seconds=20))

    assert refusal.value.params == {"retryAfterSeconds": 40}


def test_count_resets_after_window(session):
    enforce_rate_limit(session, LIMIT, "subject", START_TIME)

    enforce_rate_limit(session, LIMIT, "subject", START_TIME + LIMIT.window)

    assert session.exec(select(RateCounter.request_count)).one() == 1


def test_count_survives_rollback_of_request(engine, session):
    with Session(engine) as transaction:
        enforce_rate_limit(transaction, LIMIT, "subject", START_TIME)
        transaction.rollback()

    assert session.exec(select(RateCounter.request_count)).one() == 1

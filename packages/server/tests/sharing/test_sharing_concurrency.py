"""Races between position batches and share changes."""

from functools import partial
from uuid import UUID

from sqlmodel import update

from sawa.database.engine import open_transaction
from sawa.models.shares import LocationShare, Position
from sawa.realtime.position_batcher import write_batch
from sawa.schemas.shares import LocationFix
from sawa.services.shares.owner_actions import stop_own_share
from tests.concurrency import run_concurrently
from tests.factories.users import build_device_session, create_user
from tests.rows import count_rows

RACE_COUNT = 1_000
SIMULTANEOUS_TRIP_COUNT = 200


def test_stop_racing_with_fix_leaves_no_position(session, runtime, clock, as_user, user, share):
    fixes = {build_device_session(user).id: LocationFix(**as_user(user).build_fix())}

    def stop_share():
        with open_transaction(runtime.engine) as transaction:
            stop_own_share(transaction, user.id, UUID(share["id"]), clock.get_time())

    for _ in range(RACE_COUNT):
        session.exec(update(LocationShare).values(stopped_at=None))

        run_concurrently(stop_share, partial(write_batch, runtime, fixes))

        assert count_rows(session, Position) == 0


def test_200_simultaneous_trip_starts_succeed(session, as_user):
    phones = [as_user(create_user(session)) for _ in range(SIMULTANEOUS_TRIP_COUNT)]
    requests = [partial(phone.request_trip, phone.create_outing()) for phone in phones]

    responses = run_concurrently(*requests)

    assert {response.status_code for response in responses} == {200}

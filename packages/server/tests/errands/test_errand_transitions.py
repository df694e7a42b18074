"""Who can take, release, complete and cancel an errand."""

from functools import partial
from threading import Barrier
from uuid import UUID

import pytest
from sqlalchemy import NullPool
from sqlmodel import create_engine

from sawa.database.engine import open_transaction
from sawa.errors.errands import ErrandAlreadyTakenError
from sawa.services.errands.transitions import take_errand
from tests.concurrency import run_concurrently
from tests.factories.errands import create_errand, get_only_errand
from tests.factories.users import add_circle_member, create_user
from tests.phones import get_refusal

TAKER_COUNT = 20
CONNECTION_TIMEOUT_SECONDS = 30


def test_take_records_taker(as_user, family, taken_errand_id):
    errand = get_only_errand(as_user(family.parent))

    assert (errand["state"], errand["taker"]["displayName"]) == ("taken", "Omar")


def test_second_take_returns_409_with_name_of_taker(as_user, family, taken_errand_id):
    response = as_user(family.child).post(f"/errands/{taken_errand_id}/take")

    assert get_refusal(response) == (409, "errand_already_taken")
    assert response.json()["params"] == {"takerName": "Omar"}


def test_20_concurrent_takes_leave_one_taker(engine, session, as_user, family, errand_id):
    members = [create_user(session, f"Member {index}") for index in range(TAKER_COUNT)]
    for member in members:
        add_circle_member(session, family.circle, member)
    # The API's own pool runs fewer than TAKER_COUNT request transactions at once.
    unpooled_engine = create_engine(engine.url, poolclass=NullPool)
    connection_barrier = Barrier(TAKER_COUNT, timeout=CONNECTION_TIMEOUT_SECONDS)

    def try_take(member):
        try:
            with open_transaction(unpooled_engine) as member_session:
                member_session.connection()
                connection_barrier.wait()
                take_errand(member_session, member, UUID(errand_id), member.created_at)
        except ErrandAlreadyTakenError:
            return None
        return str(member.id)

    results = run_concurrently(*(partial(try_take, member) for member in members))

    assert list(filter(None, results)) == [get_only_errand(as_user(family.parent))["takerId"]]


@pytest.mark.parametrize(
    ("role", "action", "expected_state"),
    [
        ("adult", "take", "taken"),
        ("adult", "release", "open"),
        ("adult", "complete", "done"),
        ("parent", "complete", "done"),
        ("parent", "cancel", "cancelled"),
    ],
)
def test_allowed_action_can_be_repeated(
    as_user, family, taken_errand_id, role, action, expected_state
):
    phone = as_user(getattr(family, role))
    phone.post(f"/errands/{taken_errand_id}/{action}").raise_for_status()

    response = phone.post(f"/errands/{taken_errand_id}/{action}")

    assert (response.status_code, response.json()["state"]) == (200, expected_state)


@pytest.mark.parametrize(
    ("role", "action", "expected_refusal"),
    [
        ("parent", "release", (409, "errand_already_taken")),
        ("child", "complete", (403, "requester_required")),
        ("adult", "cancel", (403, "requester_required")),
    ],
)
def test_action_by_wrong_member_is_refused(
    as_user, family, taken_errand_id, role, action, expected_refusal
):
    response = as_user(getattr(family, role)).post(f"/errands/{taken_errand_id}/{action}")

    assert get_refusal(response) == expected_refusal


@pytest.mark.parametrize("action", ["take", "release", "complete", "cancel"])
def test_action_by_outsider_returns_404(as_user, outsider, errand_id, action):
    assert as_user(outsider).post(f"/errands/{errand_id}/{action}").status_code == 404


@pytest.mark.parametrize("action", ["take", "release", "complete"])
def test_action_on_cancelled_errand_is_refused(as_user, family, taken_errand_id, action):
    as_user(family.parent).post(f"/errands/{taken_errand_id}/cancel")

    response = as_user(family.adult).post(f"/errands/{taken_errand_id}/{action}")

    assert get_refusal(response) == (409, "errand_closed")


def test_cancelled_errand_is_not_listed(as_user, family, errand_id):
    as_user(family.parent).post(f"/errands/{errand_id}/cancel")

    assert as_user(family.adult).get("/errands").json() == []


def test_released_errand_can_be_taken_by_another_member(as_user, family, taken_errand_id):
    as_user(family.adult).post(f"/errands/{taken_errand_id}/release")

    response = as_user(family.child).post(f"/errands/{taken_errand_id}/take")

    assert response.json()["takerId"] == str(family.child.id)


def test_errand_reopens_when_taker_leaves_circle(as_user, family, taken_errand_id):
    as_user(family.adult).delete(f"/circles/{family.circle.id}/members/{family.adult.id}")

    assert get_only_errand(as_user(family.parent))["state"] == "open"


def test_errand_reopens_when_account_of_taker_is_deleted(as_user, family, errand_id):
    as_user(family.child).post(f"/errands/{errand_id}/take").raise_for_status()

    as_user(family.parent).delete(f"/children/{family.child.id}")

    assert get_only_errand(as_user(family.parent))["state"] == "open"


def test_errand_of_deleted_requester_is_anonymised(as_user, family):
    create_errand(as_user(family.adult), family.circle)

    as_user(family.adult).delete("/me").raise_for_status()

    requester = get_only_errand(as_user(family.parent))["requester"]
    assert (requester["isDeleted"], requester["displayName"]) == (True, None)

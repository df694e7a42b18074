"""Creating and listing errands."""

from functools import partial
from uuid import uuid4

import pytest

from sawa.models.errands import Errand
from sawa.services.errands import creation
from sawa.services.errands.cleanup import delete_old_errands
from tests.concurrency import run_concurrently
from tests.factories.errands import create_errand, get_only_errand, request_errand
from tests.factories.users import create_circle
from tests.phones import get_refusal
from tests.rows import count_rows, run_periodic_service
from tests.sockets import drain_notifications


def test_member_lists_new_errand_as_open(as_user, family):
    phone = as_user(family.parent)
    fields = {"text": "Groceries", "items": ["Milk", "خبز"], "dueAt": phone.format_time(hours=2)}

    create_errand(phone, family.circle, **fields)

    assert get_only_errand(as_user(family.child)).items() >= (fields | {"state": "open"}).items()


def test_text_of_200_emoji_is_stored_whole(as_user, family):
    create_errand(as_user(family.parent), family.circle, text="🥖" * 200)

    assert get_only_errand(as_user(family.adult))["text"] == "🥖" * 200


@pytest.mark.parametrize(
    "fields",
    [{"text": "a" * 201}, {"text": " \n"}, {"items": ["a" * 81]}, {"items": ["Milk"] * 51}],
    ids=["long text", "blank text", "long item", "too many items"],
)
def test_invalid_errand_is_refused(as_user, family, fields):
    response = request_errand(as_user(family.parent), family.circle, **fields)

    assert get_refusal(response) == (422, "invalid_input")


def test_concurrent_replays_notify_once(client, session, as_user, family):
    create = partial(create_errand, as_user(family.parent), family.circle, id=str(uuid4()))

    run_concurrently(create, create)

    assert len(drain_notifications(client, session, family.adult)) == 1


def test_id_of_another_errand_reveals_nothing(session, as_user, outsider, errand_id):
    response = request_errand(as_user(outsider), create_circle(session, outsider), id=errand_id)

    assert get_refusal(response) == (409, "conflict")


def test_outsider_cannot_create_errand(as_user, family, outsider):
    assert request_errand(as_user(outsider), family.circle).status_code == 404


def test_outsider_lists_no_errands(as_user, outsider, errand_id):
    assert as_user(outsider).get("/errands").json() == []


def test_errand_past_circle_limit_is_refused(monkeypatch, session, as_user, family, errand_id):
    monkeypatch.setattr(creation, "MAX_UNFINISHED_COUNT", 1)

    response = request_errand(as_user(family.parent), family.circle)

    assert get_refusal(response) == (409, "limit_reached")
    assert count_rows(session, Errand) == 1


def test_errands_are_listed_by_due_time(as_user, family):
    phone = as_user(family.parent)
    create_errand(phone, family.circle, text="Soon", dueAt=phone.format_time(hours=1))
    create_errand(phone, family.circle, text="Undated")
    create_errand(phone, family.circle, text="Later", dueAt=phone.format_time(hours=5))

    assert [errand["text"] for errand in phone.get("/errands").json()] == [
        "Soon",
        "Later",
        "Undated",
    ]


def test_only_closed_errand_is_purged_after_30_days(runtime, clock, as_user, family, errand_id):
    phone = as_user(family.parent)
    phone.post(f"/errands/{create_errand(phone, family.circle)}/complete")
    clock.advance_time(days=30)

    run_periodic_service(runtime, delete_old_errands)

    assert get_only_errand(phone)["id"] == errand_id

"""Adding, accepting and removing contacts."""

from uuid import uuid4

import pytest

from tests.phones import get_refusal
from tests.sockets import drain_notifications


@pytest.fixture
def requester(as_user, user, outsider):
    """Has redeemed the contact code of `user`."""
    as_user(outsider).redeem_invite_code(as_user(user).issue_invite_code()).raise_for_status()
    return outsider


def test_redeemed_code_is_listed_as_request(as_user, user, requester):
    assert as_user(user).list_contact_names("requested") == ["Victor"]


def test_redeemed_code_notifies_its_owner(client, session, user, requester):
    assert drain_notifications(client, session, user) == [
        {"type": "contact_requested", "userId": str(requester.id), "name": "Victor"}
    ]


def test_unanswered_request_reveals_nothing_to_requester(as_user, requester):
    contacts = as_user(requester).get("/contacts").json()

    assert contacts == {"accepted": [], "requested": [], "blocked": []}


def test_accepting_makes_both_users_contacts(as_user, user, requester):
    as_user(user).put(f"/contacts/{requester.id}")

    assert as_user(user).list_contact_names() == ["Victor"]
    assert as_user(requester).list_contact_names() == ["Nadia"]


def test_requester_cannot_accept_own_request(as_user, user, requester):
    assert as_user(requester).put(f"/contacts/{user.id}").status_code == 404


def test_declining_withdraws_notification(client, session, as_user, user, requester):
    as_user(user).delete(f"/contacts/{requester.id}")

    assert drain_notifications(client, session, user) == []


def test_removal_applies_to_both_users(as_user, user, contact):
    as_user(user).delete(f"/contacts/{contact.id}")

    assert as_user(contact).list_contact_names() == []


def test_code_is_accepted_in_lower_case_with_hyphen(as_user, user, outsider):
    code = as_user(user).issue_invite_code().lower()

    response = as_user(outsider).redeem_invite_code(f"{code[:4]}-{code[4:]}")

    assert response.json() == {"outcome": "contact_requested"}


def test_code_expires_after_seven_days(clock, as_user, user, outsider):
    code = as_user(user).issue_invite_code()
    clock.advance_time(days=7)

    assert get_refusal(as_user(outsider).redeem_invite_code(code)) == (400, "invalid_code")


def test_own_code_is_refused(as_user, user):
    code = as_user(user).issue_invite_code()

    assert get_refusal(as_user(user).redeem_invite_code(code)) == (400, "own_code")


def test_replayed_code_request_returns_first_result(clock, as_user, user):
    request_id = str(uuid4())
    first_result = as_user(user).post("/invite-codes", id=request_id).json()
    clock.advance_time(seconds=10)

    assert as_user(user).post("/invite-codes", id=request_id).json() == first_result


def test_guessing_codes_is_rate_limited(as_user, user):
    for _ in range(20):
        as_user(user).redeem_invite_code("AAAAAAAA")

    assert as_user(user).redeem_invite_code("AAAAAAAA").status_code == 429

"""A child's account and phones."""

from functools import partial
from uuid import uuid4

import pytest
from sqlmodel import select

from sawa.jobs.schedule import JOBS, PURGE_INTERVAL
from sawa.models.users import User
from sawa.schemas.resources import ResourceName
from sawa.services.events import publish_change
from tests.concurrency import run_concurrently
from tests.phones import get_refusal
from tests.sockets import drain_events, drain_notifications, open_socket, receive_event


def redeem_child_code(client, code, request_id=None):
    body = {"requestId": request_id or str(uuid4()), "code": code}
    return client.post("/auth/code", json=body | {"deviceName": "Moto", "locale": "en"})


def sign_in_child(client, code):
    return {"Authorization": f"Bearer {redeem_child_code(client, code).json()['token']}"}


def request_child_code(phone, circle, birth_year=2016):
    body = {"id": str(uuid4()), "circleId": str(circle.id)}
    return phone.post("/children/codes", **body, childName="Adam", birthYear=birth_year)


def request_device_code(phone, child):
    return phone.post(f"/children/{child.id}/codes", id=str(uuid4()))


@pytest.fixture
def child_code(as_user, family):
    return request_child_code(as_user(family.parent), family.circle).json()["code"]


@pytest.fixture
def new_phone_headers(client, as_user, family):
    """The unapproved session of the existing child's new phone."""
    code = request_device_code(as_user(family.parent), family.child).json()["code"]
    return sign_in_child(client, code)


@pytest.fixture
def other_parent(as_user, family):
    as_user(family.parent).post(f"/circles/{family.circle.id}/members/{family.adult.id}/promote")
    return family.adult


def test_account_is_pending_after_sign_in(client, child_code):
    assert redeem_child_code(client, child_code).json()["profile"]["status"] == "pending_approval"


def test_approval_lets_child_use_circle(client, as_user, family, child_code):
    headers = sign_in_child(client, child_code)

    as_user(family.parent).decide_only_approval()

    assert client.get("/circles", headers=headers).json()[0]["id"] == str(family.circle.id)


def test_approval_reaches_waiting_phone(client, as_user, family, child_code):
    with client.websocket_connect("/socket", headers=sign_in_child(client, child_code)) as socket:
        receive_event(socket, "ready")

        as_user(family.parent).decide_only_approval()

        assert socket.receive_json() == {"type": "resource.changed", "resources": ["profile"]}


def test_rejection_signs_child_out(client, as_user, family, child_code):
    headers = sign_in_child(client, child_code)

    as_user(family.parent).decide_only_approval(is_approved=False)

    assert client.get("/me", headers=headers).status_code == 401


def test_sign_out_of_pending_child_withdraws_request(client, as_user, family, child_code):
    client.post("/auth/sign-out", headers=sign_in_child(client, child_code))

    assert as_user(family.parent).get("/approvals").json() == []


def test_unapproved_child_is_erased_once_session_expires(
    client, session, runtime, clock, child_code
):
    redeem_child_code(client, child_code)
    clock.advance_time(days=90)

    for job in JOBS:
        if job.interval == PURGE_INTERVAL:
            job.function(runtime)

    assert "Adam" not in session.exec(select(User.display_name)).all()


def test_only_own_parent_is_asked_to_approve_account(client, as_user, other_parent, child_code):
    redeem_child_code(client, child_code)

    assert as_user(other_parent).get("/approvals").json() == []


def test_code_expires_after_24_hours(client, clock, child_code):
    clock.advance_time(hours=24)

    assert get_refusal(redeem_child_code(client, child_code)) == (400, "invalid_code")


def test_concurrent_redemptions_create_one_child(client, as_user, family, child_code):
    redeem = partial(redeem_child_code, client, child_code)

    responses = run_concurrently(redeem, redeem)

    assert sorted(response.status_code for response in responses) == [200, 400]
    assert len(as_user(family.parent).get("/approvals").json()) == 1


def test_replayed_redemption_returns_first_result(client, child_code):
    request_id = str(uuid4())
    first_token = redeem_child_code(client, child_code, request_id).json()["token"]

    assert redeem_child_code(client, child_code, request_id).json()["token"] == first_token


def test_guessing_codes_is_rate_limited(client, child_code):
    for _ in range(10):
        redeem_child_code(client, "AAAAAAAA")

    assert get_refusal(redeem_child_code(client, child_code)) == (429, "rate_limited")


def test_adult_member_cannot_add_child(as_user, family):
    response = request_child_code(as_user(family.adult), family.circle)

    assert get_refusal(response) == (403, "parent_required")


@pytest.mark.parametrize("birth_year", [1990, 2030])
def test_implausible_birth_year_is_refused(as_user, family, birth_year):
    assert request_child_code(as_user(family.parent), family.circle, birth_year).status_code == 422


def test_new_phone_can_call_nothing_before_approval(client, new_phone_headers):
    assert get_refusal(client.get("/circles", headers=new_phone_headers)) == (
        403,
        "account_pending",
    )


def test_new_phone_receives_no_events_before_approval(client, session, family, new_phone_headers):
    with (
        client.websocket_connect("/socket", headers=new_phone_headers) as new_socket,
        open_socket(client, family.child) as old_socket,
    ):
        receive_event(new_socket, "ready")
        publish_change(session, [family.child.id], ResourceName.OUTINGS)
        drain_events(session, old_socket, family.child)

        new_socket.send_json({"type": "ping"})

        assert new_socket.receive_json()["type"] == "pong"


def test_new_phone_cannot_send_events_before_approval(client, as_user, family, new_phone_headers):
    with client.websocket_connect("/socket", headers=new_phone_headers) as socket:
        socket.send_json(as_user(family.child).build_fix(type="position.update"))

        assert receive_event(socket, "refusal")["error"]["code"] == "account_pending"


@pytest.mark.parametrize(("is_approved", "expected_status"), [(True, 401), (False, 200)])
def test_only_approval_of_new_phone_revokes_old_one(
    as_user, family, new_phone_headers, is_approved, expected_status
):
    as_user(family.parent).decide_only_approval(is_approved)

    assert as_user(family.child).get("/me").status_code == expected_status


def test_any_parent_revokes_lost_phone(as_user, family, other_parent):
    as_user(other_parent).delete(f"/children/{family.child.id}/sessions")

    assert as_user(family.child).get("/me").status_code == 401


def test_adult_member_cannot_revoke_phone_of_child(as_user, family):
    assert as_user(family.adult).delete(f"/children/{family.child.id}/sessions").status_code == 404


def test_parent_cannot_revoke_phone_of_adult(as_user, family):
    assert as_user(family.parent).delete(f"/children/{family.adult.id}/sessions").status_code == 404


def test_other_parent_cannot_issue_device_code(as_user, family, other_parent):
    assert request_device_code(as_user(other_parent), family.child).status_code == 404


def test_other_parent_cannot_delete_child(as_user, family, other_parent):
    assert as_user(other_parent).delete(f"/children/{family.child.id}").status_code == 404


def test_child_is_reassigned_to_other_parent(as_user, family, other_parent):
    as_user(family.parent).put(f"/children/{family.child.id}/parent", parentId=str(other_parent.id))

    assert as_user(family.child).get("/me").json()["parentId"] == str(other_parent.id)


def test_reassignment_withdraws_request_for_new_phone(
    client, session, as_user, family, other_parent, new_phone_headers
):
    as_user(family.parent).put(f"/children/{family.child.id}/parent", parentId=str(other_parent.id))

    assert drain_notifications(client, session, family.parent) == []


def test_child_cannot_be_reassigned_to_adult_member(as_user, family):
    path = f"/children/{family.child.id}/parent"

    response = as_user(family.parent).put(path, parentId=str(family.adult.id))

    assert get_refusal(response) == (403, "parent_required")

"""Listing, revocation and expiry of device sessions."""

import pytest

from sawa.realtime.connections import CloseCode
from tests.factories.users import build_device_session, create_device_session
from tests.sockets import open_socket, receive_close_code


@pytest.fixture
def tablet(session, as_user, user):
    create_device_session(session, user, "Tablet")
    return as_user(user, "Tablet")


@pytest.fixture
def phone_session_path(user):
    return f"/sessions/{build_device_session(user).id}"


def test_list_starts_with_current_device(tablet):
    devices = [(row["deviceName"], row["isCurrent"]) for row in tablet.get("/sessions").json()]

    assert devices == [("Tablet", True), ("Phone", False)]


def test_sign_out_invalidates_token(as_user, user):
    as_user(user).post("/auth/sign-out")

    assert as_user(user).get("/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(as_user, user, tablet):
    as_user(user).post("/auth/sign-out")

    assert tablet.get("/me").status_code == 200


def test_revocation_closes_socket_of_device(client, user, tablet, phone_session_path):
    with open_socket(client, user) as socket:
        tablet.delete(phone_session_path)

        assert receive_close_code(socket) == CloseCode.UNAUTHENTICATED


def test_revocation_stops_shares_of_device(
    as_user, user, contact, share, tablet, phone_session_path
):
    tablet.delete(phone_session_path)

    assert as_user(contact).get_position(user) is None


def test_other_user_cannot_revoke_session(as_user, user, outsider, phone_session_path):
    as_user(outsider).delete(phone_session_path)

    assert as_user(user).get("/me").status_code == 200


def test_session_expires_after_90_days_unused(clock, as_user, user):
    clock.advance_time(days=90)

    assert as_user(user).get("/me").status_code == 401


def test_request_extends_session(clock, as_user, user):
    clock.advance_time(days=89)
    as_user(user).get("/me")

    clock.advance_time(days=89)

    assert as_user(user).get("/me").status_code == 200

"""The preview can call the development API, and no other web page can use the dev routes."""

import pytest
from fastapi.testclient import TestClient

from sawa.models.users import User
from tests.factories.users import build_auth_headers
from tests.rows import count_rows

PREVIEW_ORIGIN = "http://localhost:8081"


def build_token(user):
    return build_auth_headers(user)["Authorization"].removeprefix("Bearer ")


def test_preview_origin_can_read_dev_route(client):
    response = client.get("/dev/clock", headers={"Origin": PREVIEW_ORIGIN})

    assert response.status_code == 200
    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN


@pytest.mark.parametrize("origin", ["https://example.com", "http://localhost:3000", "null"])
def test_dev_route_does_not_run_for_other_origin(client, session, origin):
    response = client.post("/dev/users", json={}, headers={"Origin": origin})

    assert response.status_code == 403
    assert count_rows(session, User) == 0


def test_dev_route_refuses_other_host_name(client):
    assert client.get("/dev/emails", headers={"Host": "example.com:8000"}).status_code == 403


def test_dev_route_refuses_client_outside_loopback(development_app):
    remote_client = TestClient(development_app, "http://localhost:8000", client=("192.0.2.1", 1))

    assert remote_client.get("/dev/emails").status_code == 403


def test_socket_accepts_token_as_subprotocol(client, user):
    with client.websocket_connect("/socket", ["bearer", build_token(user)]) as socket:
        assert socket.accepted_subprotocol == "bearer"
        assert socket.receive_json()["type"] == "ready"


def test_cookie_authenticates_photo_request(client, user):
    client.cookies["sawa_token"] = build_token(user)

    assert client.get(f"/users/{user.id}/photo").json()["code"] == "not_found"


def test_cookie_authenticates_no_other_request(client, user):
    client.cookies["sawa_token"] = build_token(user)

    assert client.get("/me").status_code == 401

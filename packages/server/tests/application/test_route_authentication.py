"""Walks every route, so that a new one cannot skip authentication."""

import re
from uuid import uuid4

import pytest

from sawa.application import build_api
from sawa.models.users import UserRole, UserStatus
from tests.factories.users import build_auth_headers, create_user

PUBLIC_OPERATIONS = {"request_sign_in_code", "sign_in_with_child_code", "sign_in_with_email"}
PENDING_ACCOUNT_OPERATIONS = {"get_profile", "sign_out"}


def list_routes(excluded_operations):
    return [
        (method, path)
        for path, operations in build_api().openapi()["paths"].items()
        for method, operation in operations.items()
        if operation["operationId"] not in excluded_operations
    ]


def fill_path_parameters(path):
    return re.sub(r"\{\w+\}", str(uuid4()), path)


@pytest.mark.parametrize(("method", "path"), list_routes(PUBLIC_OPERATIONS))
def test_route_returns_401_without_token(client, method, path):
    response = client.request(method, fill_path_parameters(path))

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


@pytest.mark.parametrize(
    ("method", "path"), list_routes(PUBLIC_OPERATIONS | PENDING_ACCOUNT_OPERATIONS)
)
def test_route_returns_403_for_pending_child(client, session, method, path):
    child = create_user(session, role=UserRole.CHILD, status=UserStatus.PENDING_APPROVAL)

    response = client.request(method, fill_path_parameters(path), headers=build_auth_headers(child))

    assert (response.status_code, response.json()["code"]) == (403, "account_pending")


def test_session_expires_after_90_days_unused(client, clock, user):
    clock.advance_time(days=90)

    assert client.get("/me", headers=build_auth_headers(user)).status_code == 401


def test_request_extends_session(client, clock, user):
    clock.advance_time(days=89)
    client.get("/me", headers=build_auth_headers(user))
    clock.advance_time(days=89)

    assert client.get("/me", headers=build_auth_headers(user)).status_code == 200

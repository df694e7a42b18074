"""Walks every route, so that a new one cannot skip authentication."""

from uuid import uuid4

import pytest

from dev.scenario.api_client import ROUTES_BY_OPERATION_ID
from sawa.models.users import UserRole, UserStatus
from tests.factories.users import build_auth_headers, create_user
from tests.phones import get_refusal

PUBLIC_OPERATIONS = {"request_sign_in_code", "sign_in_with_child_code", "sign_in_with_email"}
PENDING_ACCOUNT_OPERATIONS = {"get_profile", "sign_out"}
UNAUTHENTICATED = (401, "unauthenticated")


@pytest.fixture
def find_operations_without_refusal(client):
    def find_operations(refusal, build_headers):
        operation_ids = set()
        for operation_id, (method, path_template) in ROUTES_BY_OPERATION_ID.items():
            path = path_template.replace("{}", str(uuid4()))
            response = client.request(method, path, headers=build_headers())
            if response.is_success or get_refusal(response) != refusal:
                operation_ids.add(operation_id)
        return operation_ids

    return find_operations


def test_only_sign_in_works_without_token(find_operations_without_refusal):
    assert find_operations_without_refusal(UNAUTHENTICATED, lambda: {}) == PUBLIC_OPERATIONS


def test_only_sign_in_works_with_revoked_token(as_user, user, find_operations_without_refusal):
    as_user(user).post("/auth/sign-out")

    operation_ids = find_operations_without_refusal(
        UNAUTHENTICATED, lambda: build_auth_headers(user)
    )

    assert operation_ids == PUBLIC_OPERATIONS


def test_pending_child_can_only_read_profile_and_sign_out(session, find_operations_without_refusal):
    def sign_in_new_child():
        child = create_user(session, role=UserRole.CHILD, status=UserStatus.PENDING_APPROVAL)
        return build_auth_headers(child)

    operation_ids = find_operations_without_refusal((403, "account_pending"), sign_in_new_child)

    assert operation_ids == PUBLIC_OPERATIONS | PENDING_ACCOUNT_OPERATIONS

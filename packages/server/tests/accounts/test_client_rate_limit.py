"""Which addresses count as one client when child codes are guessed."""

from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from sawa.application import create_app
from sawa.services.accounts.child_sign_in import CLIENT_ATTEMPT_LIMIT


def send_wrong_codes(runtime, client_address, attempt_count):
    """Return the status of the last attempt."""
    body = {"requestId": str(uuid4()), "code": "AAAAAAAA", "deviceName": "Moto", "locale": "en"}
    with TestClient(create_app(runtime), client=(client_address, 1)) as client:
        responses = [client.post("/auth/code", json=body) for _ in range(attempt_count)]
    return responses[-1].status_code


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 400),
        ("192.0.2.1", "192.0.2.2", 400),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 400),
    ],
)
def test_limit_is_shared_only_within_one_ipv6_subnet(
    runtime, first_address, second_address, expected_status
):
    send_wrong_codes(runtime, first_address, CLIENT_ATTEMPT_LIMIT.max_count)

    assert send_wrong_codes(runtime, second_address, 1) == expected_status

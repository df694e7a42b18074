"""Sends each request with the token of an unrelated user, just before its real caller does."""

from dataclasses import replace

import pytest
from sqlmodel import select

from dev.scenario.api_client import ROUTES_BY_OPERATION_ID
from sawa.models.users import User
from tests.factories.users import build_auth_headers
from tests.rows import aggregate_each_table

CONTENT_CHECKSUM = "sum(hashtext(stored_row::text))"


@pytest.fixture
def send_as_outsider(client, outsider):
    return lambda request: replace(request, headers=build_auth_headers(outsider)).send_with(client)


def has_resource_id(request):
    _method, path_template = ROUTES_BY_OPERATION_ID[request.operation_id]
    return "{}" in path_template


def test_outsider_reads_nothing_of_other_users(
    session, outsider, send_as_outsider, inspect_requests
):
    revealing_operation_ids = set()

    def check_read(request):
        if request.method == "GET" and (response := send_as_outsider(request)).is_success:
            other_ids = session.exec(select(User.id).where(User.id != outsider.id))
            has_other_id = any(str(user_id) in response.text for user_id in other_ids)
            if has_resource_id(request) or has_other_id:
                revealing_operation_ids.add(request.operation_id)

    inspect_requests(check_read)

    assert revealing_operation_ids == set()


def test_outsider_changes_no_resource_except_by_voting(session, send_as_outsider, inspect_requests):
    writing_operation_ids = set()

    def check_write(request):
        if request.method != "GET" and has_resource_id(request):
            expected_checksums = aggregate_each_table(session, CONTENT_CHECKSUM)
            send_as_outsider(request)
            if aggregate_each_table(session, CONTENT_CHECKSUM) != expected_checksums:
                writing_operation_ids.add(request.operation_id)

    inspect_requests(check_write)

    assert writing_operation_ids == {"vote_on_report"}

"""Sends each write twice, as the app does after a lost response."""

from tests.rows import aggregate_each_table

# Each revokes the token that its retry would need.
SIGN_OUT_OPERATIONS = {"delete_account", "revoke_session", "sign_out"}


def is_retried(request):
    return request.method != "GET" and request.operation_id not in SIGN_OUT_OPERATIONS


def test_retry_returns_first_result(client, intercept_requests):
    differing_operation_ids = set()

    def send_twice(request):
        response = request.send_with(client)
        if is_retried(request) and request.send_with(client).content != response.content:
            differing_operation_ids.add(request.operation_id)
        return response

    intercept_requests(send_twice)

    assert differing_operation_ids == set()


def test_retry_adds_and_deletes_no_row(client, session, intercept_requests):
    writing_operation_ids = set()

    def send_twice(request):
        response = request.send_with(client)
        if is_retried(request):
            expected_counts = aggregate_each_table(session, "count(*)")
            request.send_with(client)
            if aggregate_each_table(session, "count(*)") != expected_counts:
                writing_operation_ids.add(request.operation_id)
        return response

    intercept_requests(send_twice)

    assert writing_operation_ids == set()

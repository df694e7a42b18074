"""The other tests of this directory cover a route only if the scenario calls it."""

from dev.scenario.api_client import ROUTES_BY_OPERATION_ID


def test_scenario_calls_every_operation(inspect_requests):
    operation_ids = set()

    inspect_requests(lambda request: operation_ids.add(request.operation_id))

    assert operation_ids == ROUTES_BY_OPERATION_ID.keys(), "Add the new route to dev/scenario"

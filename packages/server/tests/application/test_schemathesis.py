"""Sends each operation the valid and invalid requests that Schemathesis derives from OpenAPI."""

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.e2e_stack import serve_app
from dev.scenario.api_client import OPENAPI_PATH, ROUTES_BY_OPERATION_ID
from sawa.application import create_app
from tests.factories.users import create_circle, create_contact, create_user

CHECKS = [not_a_server_error, response_schema_conformance]
EXAMPLE_SETTINGS = hypothesis.settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)


@pytest.fixture
def router(valhalla_router, sample_region):
    return valhalla_router


@pytest.fixture
def send_case(runtime):
    with serve_app(create_app(runtime)) as api_url, requests.Session() as http_session:
        http_session.trust_env = False
        yield lambda case, headers: case.call_and_validate(api_url, http_session, headers, CHECKS)


def create_path_values(session, phone, user):
    """A generated id names no row, and would end every request at its 404."""
    contact = create_contact(session, user)
    outing_id = phone.create_outing([contact])
    return {
        "circle_id": str(create_circle(session, user).id),
        "conversation_id": f"outing_{outing_id}",
        "outing_id": outing_id,
        "share_id": phone.start_trip(outing_id)["id"],
        "user_id": str(contact.id),
    }


@pytest.fixture
def check_operation(session, as_user, send_case):
    def check_operation(operation):
        user = create_user(session)
        phone = as_user(user)
        path_values = create_path_values(session, phone, user)

        @EXAMPLE_SETTINGS
        @hypothesis.given(operation.as_strategy() | operation.as_strategy(GenerationMode.NEGATIVE))
        def check_case(case):
            for name in case.path_parameters.keys() & path_values.keys():
                case.path_parameters[name] = path_values[name]
            send_case(case, phone.headers)

        check_case()

    return check_operation


@pytest.mark.parametrize("method", ["GET", "POST", "PUT", "PATCH", "DELETE"])
def test_each_response_matches_schema_and_is_no_server_error(subtests, check_operation, method):
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    for operation_id, (operation_method, _path) in ROUTES_BY_OPERATION_ID.items():
        if operation_method == method:
            with subtests.test(operation_id):
                check_operation(schema.find_operation_by_id(operation_id))

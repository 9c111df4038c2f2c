"""Sends generated valid and invalid requests to every operation in the OpenAPI file."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.support.users import build_auth_headers
from vanloom.app import create_unconfigured_app

SCHEMA = schemathesis.openapi.from_dict(create_unconfigured_app().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.usefixtures("catalogue")
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@hypothesis.given(data=hypothesis.strategies.data())
@hypothesis.settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_responds_as_documented_without_server_error(app, settings, user, operation, data):
    strategies = [
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    ]
    case = data.draw(hypothesis.strategies.one_of(strategies))

    response = case.call(app=app, headers=build_auth_headers(settings, user))

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

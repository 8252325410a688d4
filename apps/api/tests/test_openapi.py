"""Requests generated from the OpenAPI document, valid and invalid."""

from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.fixtures.live_server import run_uvicorn

CHECKS = [
    schemathesis.checks.not_a_server_error,
    schemathesis.checks.status_code_conformance,
    schemathesis.checks.content_type_conformance,
    schemathesis.checks.response_schema_conformance,
]


@pytest.fixture(scope="module")
def schema(build_app):
    with run_uvicorn(build_app(address_limit_multiplier=10_000)) as (host, port):
        yield schemathesis.openapi.from_url(f"http://{host}:{port}/openapi.json", timeout=60)


def assert_documented_response(case):
    case.call_and_validate(headers={"X-Install-Id": str(uuid4())}, checks=CHECKS)


@pytest.mark.parametrize("path", ["/health/live", "/health/ready", "/languages"])
def test_a_get_route_answers_as_documented(schema, path):
    assert_documented_response(schema[path]["GET"].Case())


@pytest.mark.parametrize("path", ["/extract", "/translate", "/chat", "/transcribe"])
@pytest.mark.parametrize("mode", list(GenerationMode))
@settings(derandomize=True, deadline=None, max_examples=25, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_a_post_route_answers_as_documented(schema, path, mode, data):
    assert_documented_response(data.draw(schema[path]["POST"].as_strategy(generation_mode=mode)))

"""Requests that Schemathesis generates from openapi.json, both valid and invalid."""

import pytest
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from requests import Request
from schemathesis import GenerationMode

from tests.access.changes import roll_back_changes
from tests.access.dataset import Role
from tests.factories import get_auth_headers
from tests.input.schema import SCHEMA, assert_valid_response

SEED = 1
EXAMPLE_COUNT = 10
# Readiness answers 503 here, because no event listener runs.
OPERATIONS = [result.ok() for result in SCHEMA.exclude(path="/health/ready").get_all_operations()]
# A random UUID only ever gets a 404, so these parameters take the id of an existing object.
DATASET_NAMES = {
    "attachment_id": "flow_attachment",
    "delegation_id": "delegation",
    "device_id": "device",
    "flow_id": "flow",
    "form_id": "form",
    "request_id": "leave",
    "step_id": "step",
    "approverId": "person",
    "delegateId": "person",
    "formId": "form",
    "leaveTypeId": "leave_type",
}


def generate_cases(operation, mode):
    cases = []

    @seed(SEED)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def use_existing_ids(case, dataset):
    for parameters in (case.path_parameters, case.body):
        if isinstance(parameters, dict):
            for key in parameters.keys() & DATASET_NAMES:
                parameters[key] = dataset.values[DATASET_NAMES[key]]


async def send_case(dataset_client, case, user):
    options = case.as_transport_kwargs(base_url=str(dataset_client.client.base_url))
    request = Request(**options).prepare()
    async with roll_back_changes(dataset_client.connection):
        return await dataset_client.client.request(
            request.method,
            request.url,
            content=request.body,
            headers={**request.headers, **get_auth_headers(user)},
        )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_response_to_a_generated_request_matches_the_schema(dataset_client, dataset, operation):
    has_input = operation.body or operation.query
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    role = Role.APPROVER if "/steps/" in operation.path else Role.OWNER
    cases = [case for mode in modes for case in generate_cases(operation, mode)]

    for case in cases:
        use_existing_ids(case, dataset)
        await assert_valid_response(await send_case(dataset_client, case, dataset.users[role]))

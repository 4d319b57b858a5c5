import pytest

from tests.access.api_rules import API_RULES, FLOW_VIEWERS, LEAVE_VIEWERS, MEMBERS, OWNER, PUBLIC_RULES, USERS
from tests.access.dataset import Role

SESSION_REFUSALS = {
    Role.SIGNED_OUT: 401,
    Role.REVOKED_DEVICE: 401,
    Role.DISABLED_ACCOUNT: 401,
    Role.TEMPORARY_PASSWORD: 403,
}
VIEWERS_BY_OBJECT = {
    **dict.fromkeys(["device", "delegation", "draft", "draft_attachment"], OWNER),
    **dict.fromkeys(["flow", "completed_flow", "flow_attachment"], FLOW_VIEWERS),
    **dict.fromkeys(["leave", "approved_leave", "withdrawal", "leave_attachment"], LEAVE_VIEWERS),
    **dict.fromkeys(["owner", "person", "form", "leave_type"], MEMBERS),
}
LIST_RULES = [rule for rule in API_RULES if rule.method == "GET" and set(USERS) <= set(rule.allowed)]


def get_expected_outcome(rule, role):
    return "allowed" if role in rule.allowed else (SESSION_REFUSALS | rule.refusals).get(role, 404)


def get_outcome(response):
    return "allowed" if response.is_success else response.status_code


@pytest.mark.parametrize("rule", API_RULES, ids=str)
async def test_route_admits_only_its_roles(dataset_client, rule):
    outcomes = {role: get_outcome(await dataset_client.send(rule, role)) for role in Role}

    assert outcomes == {role: get_expected_outcome(rule, role) for role in Role}


@pytest.mark.parametrize(("rule", "expected_status"), PUBLIC_RULES, ids=str)
async def test_public_route_answers_every_role_alike(dataset_client, rule, expected_status):
    statuses = {(await dataset_client.send(rule, role)).status_code for role in Role}

    assert statuses == {expected_status}


@pytest.mark.parametrize("rule", LIST_RULES, ids=str)
async def test_list_contains_no_id_of_a_hidden_object(dataset_client, dataset, rule):
    texts = {role: (await dataset_client.send(rule, role)).raise_for_status().text for role in USERS}

    assert not [
        (role, name)
        for role, text in texts.items()
        for name, viewers in VIEWERS_BY_OBJECT.items()
        if role not in viewers and dataset.values[name] in text
    ]

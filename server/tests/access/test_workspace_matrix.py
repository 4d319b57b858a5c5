import pytest

from tests.access.dataset import Role
from tests.access.workspace_rules import ADMINISTRATORS, PUBLIC_WORKSPACE_RULES, WORKSPACE_RULES

SIGN_IN_PATH = "/admin/sign-in"
PASSWORD_PATH = "/admin/password"
REFUSALS = {Role.OTHER_ORGANIZATION: 404, Role.TEMPORARY_PASSWORD: PASSWORD_PATH}
LIST_RULES = [rule for rule in WORKSPACE_RULES if rule.method == "GET" and rule.allowed == ADMINISTRATORS]


def get_expected_outcome(rule, role):
    return "allowed" if role in rule.allowed else REFUSALS.get(role, SIGN_IN_PATH)


async def get_outcome(dataset_client, rule, role):
    response = await dataset_client.send(rule, role)
    location = response.headers.get("location")
    # A sign-out also leads to the sign-in page, but only after it replaces the cookie.
    if location in (SIGN_IN_PATH, PASSWORD_PATH) and "set-cookie" not in response.headers:
        return location
    return response.status_code if response.is_error else "allowed"


@pytest.mark.parametrize("rule", WORKSPACE_RULES, ids=str)
async def test_page_admits_only_its_roles(dataset_client, rule):
    outcomes = {role: await get_outcome(dataset_client, rule, role) for role in Role}

    assert outcomes == {role: get_expected_outcome(rule, role) for role in Role}


@pytest.mark.parametrize("rule", PUBLIC_WORKSPACE_RULES, ids=str)
async def test_sign_in_page_enters_the_workspace_for_no_role(dataset_client, rule):
    locations = {(await dataset_client.send(rule, role)).headers.get("location") for role in Role}

    assert locations <= {None, SIGN_IN_PATH}


@pytest.mark.parametrize("rule", LIST_RULES, ids=str)
async def test_page_contains_nothing_of_another_organization(dataset_client, dataset, rule):
    text = (await dataset_client.send(rule, Role.OTHER_ORGANIZATION)).raise_for_status().text

    hidden_texts = [value for name, value in dataset.values.items() if f"${name}" not in rule.url]
    hidden_texts.append(dataset.users[Role.OWNER].organization.name)
    assert not [hidden_text for hidden_text in hidden_texts if hidden_text in text]

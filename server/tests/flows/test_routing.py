import pytest

from tests.delegations.factories import create_delegation
from tests.factories import create_user, get_auth_headers
from tests.flows.api import get_detail, list_approver_names, post_action
from tests.flows.factories import create_draft
from tests.forms.factories import EXPENSE_FIELDS, build_conditional_step, create_published_form
from tests.responses import get_error


@pytest.fixture
async def fallback(session, organization):
    user = await create_user(session, organization, name="Test Fallback")
    organization.fallback_approver_id = user.id
    await session.flush()
    return user


@pytest.fixture
def submit_with_chain(client, session):
    async def submit_flow(initiator, chain):
        form = await create_published_form(session, initiator, chain=chain)
        return await post_action(client, initiator, await create_draft(session, initiator, form), "submit")

    return submit_flow


def describe_steps(response):
    """Return (approver name, status, routing or skip reason) per step."""
    steps = response.json()["steps"]
    return [
        (name, step["status"], step["routingReason"] or step["skipReason"])
        for name, step in zip(list_approver_names(steps), steps, strict=True)
    ]


async def preview_route(client, user, form, values):
    body = {"formId": str(form.id), "values": values}
    return (await client.post("/flows/route-preview", json=body, headers=get_auth_headers(user))).json()


async def test_manager_step_is_skipped_without_a_manager(submit_with_chain, manager, finance):
    response = await submit_with_chain(manager, ["manager", finance])

    assert describe_steps(response) == [(None, "skipped", "no_manager"), ("Test Finance", "pending", None)]


async def test_step_that_names_the_initiator_goes_to_their_manager(submit_with_chain, employee, fallback):
    response = await submit_with_chain(employee, [employee])

    assert describe_steps(response) == [("Test Manager", "pending", "initiator_to_manager")]


async def test_step_that_names_an_initiator_without_manager_goes_to_the_fallback(
    submit_with_chain, finance, fallback
):
    response = await submit_with_chain(finance, [finance])

    assert describe_steps(response) == [("Test Fallback", "pending", "initiator_to_fallback")]


async def test_step_of_a_deactivated_user_goes_to_their_manager(
    submit_with_chain, session, organization, employee, finance
):
    former_user = await create_user(session, organization, name="Former", manager=finance, is_active=False)

    response = await submit_with_chain(employee, [former_user])

    assert describe_steps(response) == [("Test Finance", "pending", "deactivated_to_manager")]
    assert response.json()["steps"][0]["replacedApprover"]["name"] == "Former"


async def test_deactivated_manager_is_replaced_by_their_manager(
    submit_with_chain, employee, manager, finance
):
    manager.is_active = False
    manager.manager_id = finance.id

    response = await submit_with_chain(employee, ["manager"])

    assert describe_steps(response) == [("Test Finance", "pending", "deactivated_to_manager")]


async def test_step_of_the_initiators_deactivated_report_goes_to_the_fallback(
    submit_with_chain, employee, manager, fallback
):
    employee.is_active = False

    response = await submit_with_chain(manager, [employee])

    assert describe_steps(response) == [("Test Fallback", "pending", "deactivated_to_fallback")]


async def test_fallback_gets_a_final_step_if_all_are_skipped(submit_with_chain, manager, fallback):
    response = await submit_with_chain(manager, ["manager"])

    assert describe_steps(response) == [
        (None, "skipped", "no_manager"),
        ("Test Fallback", "pending", "all_skipped_to_fallback"),
    ]


async def test_fallback_does_not_approve_their_own_flow(submit_with_chain, fallback):
    assert get_error(await submit_with_chain(fallback, ["manager"])) == (422, "no_approver")


async def test_deactivated_fallback_gets_no_step(submit_with_chain, manager, fallback):
    fallback.is_active = False

    assert get_error(await submit_with_chain(manager, ["manager"])) == (422, "no_approver")


async def test_step_without_a_usable_approver_is_not_bypassed(submit_with_chain, employee, finance):
    finance.is_active = False

    assert get_error(await submit_with_chain(employee, ["manager", finance])) == (422, "no_approver")


async def test_draft_stays_after_no_approver(client, session, manager):
    draft = await create_draft(session, manager)

    await post_action(client, manager, draft, "submit")

    detail = await get_detail(client, manager, draft)
    assert (detail["status"], detail["number"], detail["steps"]) == ("draft", None, [])


@pytest.mark.parametrize(
    ("threshold", "expected_step"),
    [("19.74", ("Test Finance", "waiting", None)), ("19.75", ("Test Finance", "skipped", "below_threshold"))],
)
async def test_step_applies_only_above_its_threshold(
    submit_with_chain, employee, finance, threshold, expected_step
):
    response = await submit_with_chain(
        employee, ["manager", build_conditional_step(finance, threshold=threshold)]
    )

    assert describe_steps(response)[1] == expected_step
    assert response.json()["steps"][1]["threshold"] == threshold


@pytest.mark.parametrize(
    ("values", "skip_reason"),
    [({}, "below_threshold"), ({"cost": "12,"}, "below_threshold"), ({"cost": "500.000001"}, None)],
)
async def test_preview_follows_the_typed_number(client, session, employee, finance, values, skip_reason):
    cost_field = {"key": "cost", "label": "Cost", "type": "number", "required": True}
    step = {"approver": finance.id, "condition": {"fieldKey": "cost", "threshold": "500"}}
    form = await create_published_form(
        session, employee, fields=[*EXPENSE_FIELDS, cost_field], chain=["manager", step]
    )

    preview = await preview_route(client, employee, form, values)

    assert [step["skipReason"] for step in preview["steps"]] == [None, skip_reason]


async def test_preview_names_todays_delegate(client, session, employee, manager, colleague, form):
    await create_delegation(session, delegator=manager, delegate=colleague)

    preview = await preview_route(client, employee, form, {})

    assert list_approver_names(preview["steps"]) == ["Test Colleague", "Test Finance"]


async def test_preview_tells_that_nobody_can_approve(client, session, manager):
    form = await create_published_form(session, manager)

    assert await preview_route(client, manager, form, {}) == {"steps": [], "hasApprover": False}

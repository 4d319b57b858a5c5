import pytest

from countersign.core.clock import get_now
from countersign.users.models import Role
from tests.delegations.factories import create_delegation
from tests.factories import create_organization, create_user
from tests.flows.api import (
    act_on_step,
    get_detail,
    get_flow,
    list_notification_kinds,
    list_titles,
    post_action,
)
from tests.flows.factories import create_pending_flow, decide_pending_step
from tests.forms.factories import create_published_form
from tests.responses import get_error


@pytest.fixture
async def users(session, organization, employee, manager, finance, colleague):
    return {
        "initiator": employee,
        "manager": manager,
        "later approver": finance,
        "colleague": colleague,
        "administrator": await create_user(session, organization, role=Role.ADMIN),
        "outsider": await create_user(session, await create_organization(session)),
    }


@pytest.fixture
async def delegation(session, manager, colleague):
    return await create_delegation(session, delegator=manager, delegate=colleague)


async def end_delegation(session, delegation):
    delegation.ended_at = get_now()
    await session.flush()


@pytest.mark.parametrize("role", ["manager", "later approver", "colleague", "administrator", "outsider"])
async def test_draft_is_hidden_from_everyone_else(client, users, draft, role):
    assert (await get_flow(client, users[role], draft)).status_code == 404


@pytest.mark.parametrize("role", ["colleague", "administrator", "outsider"])
async def test_submitted_flow_is_hidden_from_other_users(client, users, pending_flow, role):
    assert (await get_flow(client, users[role], pending_flow)).status_code == 404


@pytest.mark.parametrize("role", ["colleague", "outsider"])
@pytest.mark.parametrize("action", ["submit", "cancel", "remind"])
async def test_action_on_a_hidden_flow_answers_404(client, users, pending_flow, role, action):
    assert (await post_action(client, users[role], pending_flow, action)).status_code == 404


@pytest.mark.parametrize(
    ("role", "expected_flags"),
    [("initiator", {"canCancel", "canRemind"}), ("manager", {"canDecide"}), ("later approver", set())],
)
async def test_detail_tells_each_participant_what_they_may_do(
    client, users, pending_flow, role, expected_flags
):
    detail = await get_detail(client, users[role], pending_flow)

    assert {key for key, value in detail.items() if key.startswith("can") and value} == expected_flags


async def test_manager_sees_a_flow_without_being_in_its_steps(client, session, employee, manager, finance):
    flow = await create_pending_flow(
        session, employee, await create_published_form(session, manager, chain=[finance])
    )

    assert (await get_flow(client, manager, flow)).status_code == 200


async def test_former_manager_no_longer_sees_the_flow(client, session, employee, manager, finance):
    flow = await create_pending_flow(
        session, employee, await create_published_form(session, manager, chain=[finance])
    )

    employee.manager_id = finance.id
    await session.flush()

    assert (await get_flow(client, manager, flow)).status_code == 404
    assert await list_titles(client, manager, scope="team") == []


async def test_delegate_decides_on_behalf_of_the_assignee(client, colleague, pending_flow, delegation):
    step = (await act_on_step(client, colleague, pending_flow.steps[0])).json()["steps"][0]

    assert (step["approver"]["name"], step["onBehalfOf"]["name"]) == ("Test Colleague", "Test Manager")


async def test_assignee_cannot_decide_while_delegating(client, manager, pending_flow, delegation):
    assert get_error(await act_on_step(client, manager, pending_flow.steps[0])) == (
        403,
        "not_current_approver",
    )


async def test_new_step_notifies_the_delegate(session, employee, manager, colleague, delegation):
    await create_pending_flow(session, employee)

    assert await list_notification_kinds(session, colleague) == ["step_assigned"]
    assert await list_notification_kinds(session, manager) == []


async def test_undecided_step_returns_after_the_delegation(
    client, session, manager, colleague, pending_flow, delegation
):
    await end_delegation(session, delegation)

    assert (await get_detail(client, manager, pending_flow))["canDecide"] is True
    assert (await get_flow(client, colleague, pending_flow)).status_code == 404


async def test_delegate_still_sees_what_they_decided(client, session, colleague, pending_flow, delegation):
    await decide_pending_step(session, pending_flow, colleague)

    await end_delegation(session, delegation)

    assert (await get_flow(client, colleague, pending_flow)).status_code == 200


async def test_delegate_cannot_approve_their_own_flow(client, session, colleague, delegation):
    flow = await create_pending_flow(session, colleague)

    assert get_error(await act_on_step(client, colleague, flow.steps[0])) == (403, "not_current_approver")

import pytest

from countersign.core.errors import NoApproverError, NotFoundError
from countersign.flows.reassignment import move_open_steps, reassign_as_administrator
from countersign.users.models import Role
from tests.delegations.factories import create_delegation
from tests.factories import create_organization, create_user
from tests.flows.api import (
    act_on_step,
    get_detail,
    get_flow,
    list_approver_names,
    list_audit_actions,
    list_notification_kinds,
    reassign_step,
)
from tests.flows.factories import create_pending_flow, decide_pending_step
from tests.responses import get_error


@pytest.fixture
async def administrator(session, organization):
    return await create_user(session, organization, name="Test Administrator", role=Role.ADMIN)


async def test_reassigned_step_is_decided_by_the_colleague(client, manager, colleague, pending_flow):
    await reassign_step(client, manager, pending_flow.steps[0], colleague)

    step = (await act_on_step(client, colleague, pending_flow.steps[0])).json()["steps"][0]

    assert (step["status"], step["approver"]["name"], step["onBehalfOf"]) == (
        "approved",
        "Test Colleague",
        None,
    )


async def test_timeline_shows_the_reassignment(client, manager, colleague, pending_flow):
    response = await reassign_step(client, manager, pending_flow.steps[0], colleague, "Your project")

    [entry] = response.json()["steps"][0]["reassignments"]
    assert (entry["fromUser"]["name"], entry["toUser"]["name"]) == ("Test Manager", "Test Colleague")
    assert entry["comment"] == "Your project"


async def test_reassignment_is_audited(client, session, manager, colleague, pending_flow):
    await reassign_step(client, manager, pending_flow.steps[0], colleague)

    assert await list_audit_actions(session, pending_flow) == ["flow.submitted", "step.reassigned"]


async def test_reassignment_notifies_the_colleague(client, session, manager, colleague, pending_flow):
    await reassign_step(client, manager, pending_flow.steps[0], colleague)

    assert await list_notification_kinds(session, colleague) == ["step_reassigned"]


async def test_previous_approver_is_told_that_the_step_was_reassigned(
    client, session, manager, finance, colleague, pending_flow
):
    await decide_pending_step(session, pending_flow, manager)
    await reassign_step(client, finance, pending_flow.steps[1], colleague)

    assert get_error(await act_on_step(client, finance, pending_flow.steps[1])) == (409, "step_reassigned")


async def test_reassignment_needs_a_comment(client, manager, colleague, pending_flow):
    response = await reassign_step(client, manager, pending_flow.steps[0], colleague, "  ")

    assert get_error(response) == (422, "comment_required")


async def test_only_the_current_approver_can_reassign(client, employee, colleague, pending_flow):
    response = await reassign_step(client, employee, pending_flow.steps[0], colleague)

    assert get_error(response) == (403, "not_current_approver")


@pytest.mark.parametrize("target", ["initiator", "self", "deactivated", "outsider", "own delegator"])
async def test_unusable_approver_is_refused(
    client, session, organization, employee, manager, colleague, pending_flow, target
):
    await create_delegation(session, delegator=colleague, delegate=manager)
    targets = {
        "initiator": employee,
        "self": manager,
        "deactivated": await create_user(session, organization, is_active=False),
        "outsider": await create_user(session, await create_organization(session)),
        "own delegator": colleague,
    }

    response = await reassign_step(client, manager, pending_flow.steps[0], targets[target])

    assert get_error(response) == (422, "invalid_approver")


async def test_administrator_reassigns_without_gaining_access(
    client, session, administrator, colleague, pending_flow
):
    await reassign_as_administrator(
        session, administrator, flow_id=pending_flow.id, approver_id=colleague.id, comment=None
    )

    assert (await get_detail(client, colleague, pending_flow))["canDecide"] is True
    assert (await get_flow(client, administrator, pending_flow)).status_code == 404


async def test_administrator_of_another_organization_cannot_reassign(session, pending_flow):
    outsider = await create_user(session, await create_organization(session), role=Role.ADMIN)

    with pytest.raises(NotFoundError):
        await reassign_as_administrator(
            session, outsider, flow_id=pending_flow.id, approver_id=outsider.id, comment=None
        )


async def test_open_steps_move_and_decided_steps_stay(
    client, session, administrator, employee, manager, finance, colleague, form
):
    waiting_flow, pending_flow, completed_flow = [
        await create_pending_flow(session, employee, form) for _ in range(3)
    ]
    await decide_pending_step(session, pending_flow, manager)
    await decide_pending_step(session, completed_flow, manager)
    await decide_pending_step(session, completed_flow, finance)

    await move_open_steps(session, administrator, from_user=finance, to_user=colleague)

    details = [
        await get_detail(client, employee, flow) for flow in (waiting_flow, pending_flow, completed_flow)
    ]
    last_steps = [detail["steps"][1] for detail in details]
    assert list_approver_names(last_steps) == ["Test Colleague", "Test Colleague", "Test Finance"]


async def test_moved_step_of_the_successors_own_flow_goes_to_their_manager(
    client, session, administrator, employee, finance, pending_flow
):
    await move_open_steps(session, administrator, from_user=finance, to_user=employee)

    detail = await get_detail(client, employee, pending_flow)
    assert list_approver_names(detail["steps"]) == ["Test Manager", "Test Manager"]


async def test_moved_step_does_not_return_to_the_user_that_it_leaves(
    session, administrator, employee, manager, pending_flow
):
    with pytest.raises(NoApproverError):
        await move_open_steps(session, administrator, from_user=manager, to_user=employee)

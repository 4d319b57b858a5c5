import pytest

from tests.flows.api import act_on_step, get_detail, list_audit_actions, list_notification_kinds, post_action
from tests.flows.factories import create_pending_flow, decide_pending_step
from tests.forms.factories import build_conditional_step, create_published_form
from tests.responses import get_error


async def test_approval_moves_the_flow_to_the_next_step(client, manager, pending_flow):
    flow = (await act_on_step(client, manager, pending_flow.steps[0])).json()

    assert (flow["status"], flow["stepStatuses"]) == ("pending", ["approved", "pending"])
    assert flow["currentStep"]["approver"]["name"] == "Test Finance"


async def test_approval_notifies_the_next_approver(client, session, manager, finance, pending_flow):
    await act_on_step(client, manager, pending_flow.steps[0])

    assert await list_notification_kinds(session, finance) == ["step_assigned"]


async def test_last_approval_completes_the_flow(client, session, manager, finance, pending_flow):
    await decide_pending_step(session, pending_flow, manager)

    flow = (await act_on_step(client, finance, pending_flow.steps[1])).json()

    assert (flow["status"], flow["currentStep"]) == ("completed", None)


async def test_last_approval_notifies_the_initiator(
    client, session, employee, manager, finance, pending_flow
):
    await decide_pending_step(session, pending_flow, manager)

    await act_on_step(client, finance, pending_flow.steps[1])

    assert await list_notification_kinds(session, employee) == ["flow_completed"]


async def test_approval_passes_over_a_skipped_step(client, session, employee, manager, finance):
    chain = ["manager", build_conditional_step(finance, threshold="1000")]
    flow = await create_pending_flow(
        session, employee, await create_published_form(session, manager, chain=chain)
    )

    response = await act_on_step(client, manager, flow.steps[0])

    assert response.json()["status"] == "completed"


async def test_approver_who_appears_twice_decides_each_step(client, session, employee, manager):
    form = await create_published_form(session, manager, chain=["manager", manager])
    flow = await create_pending_flow(session, employee, form)

    detail = (await act_on_step(client, manager, flow.steps[0])).json()

    assert (detail["stepStatuses"], detail["canDecide"]) == (["approved", "pending"], True)


async def test_decline_rejects_the_flow_and_skips_the_remaining_steps(client, manager, pending_flow):
    flow = (await act_on_step(client, manager, pending_flow.steps[0], "decline", "No receipt")).json()

    assert (flow["status"], flow["stepStatuses"]) == ("rejected", ["declined", "skipped"])
    assert (flow["steps"][0]["comment"], flow["steps"][1]["skipReason"]) == ("No receipt", "flow_rejected")


async def test_decline_is_audited(client, session, manager, pending_flow):
    await act_on_step(client, manager, pending_flow.steps[0], "decline", "No receipt")

    actions = await list_audit_actions(session, pending_flow)
    assert actions == ["flow.rejected", "flow.submitted", "step.declined"]


async def test_decline_notifies_the_initiator(client, session, employee, manager, pending_flow):
    await act_on_step(client, manager, pending_flow.steps[0], "decline", "No receipt")

    assert await list_notification_kinds(session, employee) == ["flow_rejected"]


@pytest.mark.parametrize("comment", [None, "", " \n "])
async def test_decline_without_comment_answers_422(client, manager, pending_flow, comment):
    response = await act_on_step(client, manager, pending_flow.steps[0], "decline", comment)

    assert get_error(response) == (422, "comment_required")


async def test_comment_of_only_spaces_is_no_comment(client, manager, pending_flow):
    response = await act_on_step(client, manager, pending_flow.steps[0], comment="  ")

    assert response.json()["steps"][0]["comment"] is None


@pytest.mark.parametrize(("length", "status_code"), [(2_000, 200), (2_001, 422)])
async def test_comment_has_at_most_2000_characters(client, manager, pending_flow, length, status_code):
    response = await act_on_step(client, manager, pending_flow.steps[0], comment="a" * length)

    assert response.status_code == status_code


async def test_second_decision_answers_already_decided(client, session, manager, pending_flow):
    await decide_pending_step(session, pending_flow, manager)

    response = await act_on_step(client, manager, pending_flow.steps[0])

    assert get_error(response) == (409, "already_decided")
    assert response.json()["message"] == "Already decided"


async def test_later_approver_cannot_decide_early(client, finance, pending_flow):
    assert get_error(await act_on_step(client, finance, pending_flow.steps[1])) == (
        403,
        "not_current_approver",
    )


async def test_initiator_cannot_approve(client, employee, pending_flow):
    assert get_error(await act_on_step(client, employee, pending_flow.steps[0])) == (
        403,
        "not_current_approver",
    )


async def test_manager_cannot_decide_another_approvers_step(client, session, manager, pending_flow):
    await decide_pending_step(session, pending_flow, manager)

    assert get_error(await act_on_step(client, manager, pending_flow.steps[1])) == (
        403,
        "not_current_approver",
    )


async def test_step_of_another_flow_answers_404(client, session, employee, manager, pending_flow):
    other_flow = await create_pending_flow(session, employee)

    response = await post_action(
        client, manager, pending_flow, f"steps/{other_flow.steps[0].id}/act", {"action": "approve"}
    )

    assert response.status_code == 404


async def test_cancel_skips_every_open_step(client, employee, pending_flow):
    flow = (await post_action(client, employee, pending_flow, "cancel")).json()

    assert flow["status"] == "cancelled"
    assert [step["skipReason"] for step in flow["steps"]] == ["flow_cancelled", "flow_cancelled"]


async def test_flow_cannot_be_cancelled_after_an_approval(client, session, employee, manager, pending_flow):
    await decide_pending_step(session, pending_flow, manager)

    assert (await get_detail(client, employee, pending_flow))["canCancel"] is False
    assert get_error(await post_action(client, employee, pending_flow, "cancel")) == (409, "already_decided")


async def test_only_the_initiator_can_cancel(client, manager, pending_flow):
    assert get_error(await post_action(client, manager, pending_flow, "cancel")) == (403, "not_initiator")


async def test_draft_cannot_be_cancelled(client, employee, draft):
    assert get_error(await post_action(client, employee, draft, "cancel")) == (409, "not_submitted")


async def test_decision_on_a_cancelled_flow_answers_already_decided(client, employee, manager, pending_flow):
    await post_action(client, employee, pending_flow, "cancel")

    assert get_error(await act_on_step(client, manager, pending_flow.steps[0])) == (409, "already_decided")

"""Each request has its own connection, and commits."""

import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from tests.flows.api import (
    act_on_step,
    get_detail,
    list_audit_actions,
    list_titles,
    post_action,
    put_draft,
    reassign_step,
)
from tests.flows.factories import create_draft, create_pending_flow
from tests.forms.factories import EXPENSE_VALUES
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("real_commits")

ROUND_COUNT = 6


async def race_in_alternating_order(round_index, first_request, second_request):
    """Return both responses in argument order. Odd rounds start the second request first."""
    if round_index % 2:
        return (await asyncio.gather(second_request, first_request))[::-1]
    return await asyncio.gather(first_request, second_request)


async def create_committed_flows(session, employee, form):
    flows = [await create_pending_flow(session, employee, form) for _ in range(ROUND_COUNT)]
    await session.commit()
    return flows


async def test_one_of_twenty_simultaneous_decisions_wins(client, session, manager, pending_flow):
    await session.commit()
    actions = ["approve", "decline"] * 10

    responses = await asyncio.gather(
        *(act_on_step(client, manager, pending_flow.steps[0], action, "Seen") for action in actions)
    )

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "already_decided"): 19}
    assert sum(action.startswith("step.") for action in await list_audit_actions(session, pending_flow)) == 1


async def test_approve_against_cancel_has_one_winner(client, session, employee, manager, form):
    for index, flow in enumerate(await create_committed_flows(session, employee, form)):
        approval, cancellation = await race_in_alternating_order(
            index, act_on_step(client, manager, flow.steps[0]), post_action(client, employee, flow, "cancel")
        )

        status = (await get_detail(client, employee, flow))["status"]
        outcome = (approval.status_code, cancellation.status_code, status)
        assert outcome in [(200, 409, "pending"), (409, 200, "cancelled")]


async def test_approve_against_reassign_has_one_winner(client, session, employee, manager, colleague, form):
    for index, flow in enumerate(await create_committed_flows(session, employee, form)):
        approval, reassignment = await race_in_alternating_order(
            index,
            act_on_step(client, manager, flow.steps[0]),
            reassign_step(client, manager, flow.steps[0], colleague),
        )

        approver = (await get_detail(client, employee, flow))["currentStep"]["approver"]
        outcome = (approval.status_code, reassignment.status_code, approver["name"])
        assert outcome in [(200, 409, "Test Finance"), (409, 200, "Test Colleague")]


async def test_simultaneous_first_saves_create_one_draft(client, session, employee, form):
    await session.commit()
    flow_id = uuid4()

    responses = await asyncio.gather(
        *(put_draft(client, employee, flow_id, form.id, EXPENSE_VALUES) for _ in range(8))
    )

    assert {response.status_code for response in responses} == {200}
    assert await list_titles(client, employee) == ["Client workshop"]


async def test_simultaneous_submits_of_one_draft_submit_once(client, session, employee, draft):
    await session.commit()

    responses = await asyncio.gather(*(post_action(client, employee, draft, "submit") for _ in range(8)))

    assert {response.json()["number"] for response in responses} == {1001}
    assert await list_audit_actions(session, draft) == ["flow.submitted"]


async def test_simultaneous_submits_get_consecutive_numbers(client, session, employee, form):
    drafts = [await create_draft(session, employee, form) for _ in range(8)]
    await session.commit()

    responses = await asyncio.gather(*(post_action(client, employee, draft, "submit") for draft in drafts))

    assert sorted(response.json()["number"] for response in responses) == list(range(1001, 1009))


async def test_one_of_simultaneous_reminders_is_sent(client, session, employee, pending_flow):
    await session.commit()

    responses = await asyncio.gather(
        *(post_action(client, employee, pending_flow, "remind") for _ in range(5))
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 429: 4}

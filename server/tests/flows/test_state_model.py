"""Seeded random sequences of actions. The invariants hold after each one, accepted or refused."""

from collections import Counter
from random import Random

import pytest
from sqlalchemy import select

from countersign.audit.models import AuditEntry
from countersign.core.clock import get_now
from countersign.flows.models import FINISHED_STATUSES, FlowHistoryEntry, FlowStatus, StepStatus
from countersign.flows.permissions import load_flow
from countersign.notifications.models import Notification
from tests.delegations.factories import create_delegation
from tests.factories import create_user
from tests.flows.api import act_on_step, get_flow, post_action, reassign_step
from tests.flows.factories import create_draft
from tests.forms.factories import build_conditional_step, create_published_form

FLOW_COUNT = 8
ACTIONS_PER_FLOW = 8
ACTION_WEIGHTS = {"approve": 8, "decline": 1, "reassign": 2, "cancel": 1, "remind": 1, "submit": 1}


async def create_company(session, organization):
    director = await create_user(session, organization)
    manager = await create_user(session, organization, manager=director)
    reports = [await create_user(session, organization, manager=manager) for _ in range(3)]
    organization.fallback_approver_id = reports[0].id
    return [director, manager, *reports]


async def create_random_draft(session, random, users):
    steps = ["manager", "manager", *users, *(build_conditional_step(user, threshold="100") for user in users)]
    form = await create_published_form(session, users[0], chain=random.choices(steps, k=random.randint(1, 4)))
    amount = random.choice(["100", "101"])
    return await create_draft(session, random.choice(users), form, expenses=[{"amount": amount}])


async def list_deciders(client, users, flow):
    return [user for user in users if (await get_flow(client, user, flow)).json().get("canDecide")]


async def send_random_action(client, random, users, flow, deciders):
    """Send one action, usually from the user who may send it. Return its name and its response."""
    [action] = (
        random.choices(list(ACTION_WEIGHTS), list(ACTION_WEIGHTS.values())) if flow.steps else ["submit"]
    )
    is_step_action = action in ("approve", "decline", "reassign")
    initiator = next(user for user in users if user.id == flow.initiator_id)
    expected_user = deciders[0] if is_step_action and deciders else initiator
    user = expected_user if random.random() < 0.8 else random.choice(users)
    if not is_step_action:
        return action, await post_action(client, user, flow, action)

    pending_steps = [step for step in flow.steps if step.status is StepStatus.PENDING]
    step = random.choice(pending_steps if pending_steps and random.random() < 0.9 else flow.steps)
    if action == "reassign":
        return action, await reassign_step(client, user, step, random.choice(users))
    return action, await act_on_step(client, user, step, action, "Seen")


def assert_steps_match_status(flow):
    statuses = [step.status for step in flow.steps if step.status is not StepStatus.SKIPPED]
    expected_statuses = {
        FlowStatus.DRAFT: [],
        FlowStatus.CANCELLED: [],
        FlowStatus.COMPLETED: ["approved"] * max(len(statuses), 1),
        FlowStatus.REJECTED: ["approved"] * (len(statuses) - 1) + ["declined"],
        FlowStatus.PENDING: [
            *["approved"] * statuses.count("approved"),
            "pending",
            *["waiting"] * statuses.count("waiting"),
        ],
    }
    pending_assignee_ids = [step.assignee_id for step in flow.steps if step.status is StepStatus.PENDING]

    assert statuses == expected_statuses[flow.status]
    assert pending_assignee_ids == ([flow.assignee_id] if flow.assignee_id else [])
    assert flow.initiator_id not in [step.decider_id for step in flow.steps]


async def assert_transitions_are_recorded(session, flow, accepted_counts):
    is_submitted = flow.status is not FlowStatus.DRAFT
    audit_actions = await session.scalars(select(AuditEntry.action).where(AuditEntry.target_id == flow.id))
    notification_kinds = await session.scalars(
        select(Notification.kind).where(Notification.ref_id == flow.id)
    )
    has_history = await session.get(FlowHistoryEntry, (flow.id, flow.initiator_id)) is not None

    assert Counter(audit_actions) == Counter(
        {
            "flow.submitted": is_submitted,
            "step.approved": accepted_counts["approve"],
            "step.declined": accepted_counts["decline"],
            "step.reassigned": accepted_counts["reassign"],
            "flow.reminded": accepted_counts["remind"],
            "flow.cancelled": accepted_counts["cancel"],
            "flow.completed": flow.status is FlowStatus.COMPLETED,
            "flow.rejected": flow.status is FlowStatus.REJECTED,
        }
    )
    assert Counter(notification_kinds) == Counter(
        {
            "step_assigned": sum(step.assigned_at is not None for step in flow.steps),
            "step_reassigned": accepted_counts["reassign"],
            "step_reminder": accepted_counts["remind"],
            "flow_completed": flow.status is FlowStatus.COMPLETED,
            "flow_rejected": flow.status is FlowStatus.REJECTED,
        }
    )
    assert has_history == (flow.status in FINISHED_STATUSES)


@pytest.mark.parametrize("seed", [1, 2, 3])
async def test_invariants_hold_after_every_action(client, session, organization, seed):
    random = Random(seed)
    users = await create_company(session, organization)
    final_statuses = set()

    for _ in range(FLOW_COUNT):
        delegator, delegate = random.sample(users, 2)
        delegation = await create_delegation(session, delegator=delegator, delegate=delegate)
        flow = await create_random_draft(session, random, users)
        accepted_counts, deciders = Counter(), []
        for _ in range(ACTIONS_PER_FLOW):
            action, response = await send_random_action(client, random, users, flow, deciders)
            accepted_counts[action] += response.is_success
            flow, _ = await load_flow(session, users[0], flow.id)
            deciders = await list_deciders(client, users, flow)

            assert not response.is_server_error
            assert len(deciders) == (flow.status is FlowStatus.PENDING)
            assert_steps_match_status(flow)
            await assert_transitions_are_recorded(session, flow, accepted_counts)
        final_statuses.add(flow.status)
        delegation.ended_at = random.choice([None, get_now()])

    assert FlowStatus.COMPLETED in final_statuses

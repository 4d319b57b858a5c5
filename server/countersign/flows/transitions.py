"""State changes that several use cases share. The caller holds the flow's lock."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.clock import get_now
from countersign.delegations.resolution import ApproverResolver
from countersign.flows.models import (
    OPEN_STEP_STATUSES,
    Flow,
    FlowHistoryEntry,
    FlowStatus,
    FlowStep,
    SkipReason,
    StepStatus,
)

SKIP_REASONS = {
    FlowStatus.REJECTED: SkipReason.FLOW_REJECTED,
    FlowStatus.CANCELLED: SkipReason.FLOW_CANCELLED,
}


def find_step(flow: Flow, status: StepStatus) -> FlowStep | None:
    return next((step for step in flow.steps if step.status is status), None)


def activate_step(flow: Flow, step: FlowStep, resolver: ApproverResolver) -> UUID:
    """Make `step` the pending step, and return the id of its approver today."""
    assert step.assignee_id, "Only a skipped step has no assignee"
    step.status = StepStatus.PENDING
    flow.assignee_id = step.assignee_id
    flow.assigned_at = step.assigned_at = get_now()
    return resolver.get_approver_id(assignee_id=step.assignee_id, initiator_id=flow.initiator_id)


def finish_flow(session: AsyncSession, flow: Flow, status: FlowStatus) -> None:
    flow.status = status
    flow.finished_at = flow.updated_at = get_now()
    flow.assignee_id = flow.assigned_at = None

    user_ids = {flow.initiator_id}
    for step in flow.steps:
        if step.status in OPEN_STEP_STATUSES:
            step.status = StepStatus.SKIPPED
            step.skip_reason = SKIP_REASONS[status]
        if step.decider_id and step.assignee_id:
            # An assignee finds in History what a delegate decided on their behalf.
            user_ids |= {step.decider_id, step.assignee_id}
        user_ids |= {entry.actor_id for entry in step.reassignments if not entry.is_by_administrator}

    flow.history_user_ids = sorted(user_ids)
    session.add_all(
        FlowHistoryEntry(
            flow_id=flow.id,
            user_id=user_id,
            form_id=flow.form_id,
            status=status,
            finished_at=flow.finished_at,
        )
        for user_id in user_ids
    )

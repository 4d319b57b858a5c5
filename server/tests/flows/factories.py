"""Flows made through the domain functions. These flush and never commit."""

from uuid import uuid4

from countersign.delegations.resolution import load_approver_resolver
from countersign.flows.decisions import decide_step
from countersign.flows.drafts import save_draft
from countersign.flows.models import StepStatus
from countersign.flows.schemas import StepAction
from countersign.flows.submission import submit_draft
from countersign.flows.transitions import find_step
from tests.forms.factories import EXPENSE_VALUES, create_published_form


async def create_draft(session, initiator, form=None, **values):
    """Without a form, this publishes an expense claim that only the manager approves."""
    form = form or await create_published_form(session, initiator)
    return await save_draft(
        session, initiator, flow_id=uuid4(), form_id=form.id, values=EXPENSE_VALUES | values
    )


async def create_pending_flow(session, initiator, form=None, **values):
    draft = await create_draft(session, initiator, form, **values)
    resolver = await load_approver_resolver(session, initiator.organization)
    return await submit_draft(session, initiator, draft.id, resolver)


async def decide_pending_step(session, flow, approver, action=StepAction.APPROVE):
    step = find_step(flow, StepStatus.PENDING)
    resolver = await load_approver_resolver(session, approver.organization)
    return await decide_step(
        session, approver, resolver, flow_id=flow.id, step_id=step.id, action=action, comment="Seen"
    )


async def create_completed_flow(session, initiator, approver, form=None, **values):
    """The form must have one step, for approver."""
    flow = await create_pending_flow(session, initiator, form, **values)
    return await decide_pending_step(session, flow, approver)


async def create_rejected_flow(session, initiator, approver, form=None, **values):
    flow = await create_pending_flow(session, initiator, form, **values)
    return await decide_pending_step(session, flow, approver, StepAction.DECLINE)

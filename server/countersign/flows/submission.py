from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.delegations.resolution import ApproverResolver
from countersign.flows.attachments import get_attachment_errors, list_flow_uploads
from countersign.flows.denormalization import refresh_participant_names
from countersign.flows.drafts import set_values
from countersign.flows.errors import FormChangedError, FormRetiredError, InvalidValuesError
from countersign.flows.events import (
    notify_user,
    publish_flow_changed,
    publish_step_assigned,
    record_flow_action,
)
from countersign.flows.models import Flow, FlowCounter, FlowStatus, StepStatus
from countersign.flows.permissions import lock_own_flow
from countersign.flows.routing import build_steps, list_named_approver_ids, load_candidates
from countersign.flows.transitions import activate_step
from countersign.forms.validation import validate_values
from countersign.forms.values import remove_blank_values
from countersign.notifications.models import NotificationKind
from countersign.users.models import User
from countersign.users.queries import lock_organization

FIRST_FLOW_NUMBER = 1001

ALLOCATE_NUMBER = (
    insert(FlowCounter)
    .values(organization_id=bindparam("counter_id"), last_number=FIRST_FLOW_NUMBER)
    .on_conflict_do_update(
        index_elements=[FlowCounter.organization_id], set_={"last_number": FlowCounter.last_number + 1}
    )
    .returning(FlowCounter.last_number)
    .execution_options(dml_strategy="raw")
)


async def submit_draft(session: AsyncSession, user: User, flow_id: UUID, resolver: ApproverResolver) -> Flow:
    """Submit the user's draft. A repeated request returns the flow unchanged."""
    await lock_organization(session, user.organization_id, is_shared=True)
    flow = await lock_own_flow(session, user, flow_id)
    if flow.status is not FlowStatus.DRAFT:
        return flow
    await validate_draft(session, flow)

    chain = flow.version.chain
    candidates = await load_candidates(session, user, list_named_approver_ids(chain))
    flow.steps = build_steps(chain, flow.values, candidates, initiator_id=user.id)
    set_values(flow, remove_blank_values(flow.values))
    flow.status = FlowStatus.PENDING
    flow.submitted_at = flow.updated_at
    flow.initiator_manager_id = candidates.manager_ids[user.id]
    first_step = next(step for step in flow.steps if step.status is StepStatus.WAITING)
    approver_id = activate_step(flow, first_step, resolver)

    await refresh_participant_names(session, flow)
    await publish_flow_changed(session, flow, approver_ids=[approver_id])
    await publish_step_assigned(session, flow, approver_id)

    # Last, because the counter's row lock blocks the organization's other submits until the commit.
    flow.number = await session.scalar(ALLOCATE_NUMBER, {"counter_id": flow.organization_id})
    record_flow_action(session, flow, user, "flow.submitted")
    await notify_user(session, flow, NotificationKind.STEP_ASSIGNED, user_id=approver_id, actor_id=user.id)
    await session.flush()
    return flow


async def validate_draft(session: AsyncSession, flow: Flow) -> None:
    """Check the form and the values, and delete the uploads that the values do not refer to."""
    if not flow.form.is_active:
        raise FormRetiredError
    if flow.form_version != flow.form.version:
        raise FormChangedError(details={"formVersion": flow.form.version})

    uploads = await list_flow_uploads(session, flow)
    errors = get_attachment_errors(flow, uploads) | validate_values(flow.version.fields, flow.values)
    if errors:
        raise InvalidValuesError(fields=errors)
    for upload in uploads:
        if not upload.is_linked:
            await session.delete(upload)

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.attachments.models import OwnerType
from countersign.attachments.queries import list_linked_attachments
from countersign.attachments.schemas import AttachmentSummary
from countersign.delegations.resolution import ApproverResolver
from countersign.flows.models import FINISHED_STATUSES, Flow, FlowStatus, StepStatus
from countersign.flows.permissions import (
    IS_IN_ORGANIZATION,
    IS_PARTICIPANT,
    get_viewer_parameters,
    is_cancellable,
    was_reminded_today,
)
from countersign.flows.schemas import CurrentStep, FlowDetail, FlowReference, TimelineStep
from countersign.flows.timeline import load_step_describer
from countersign.forms.values import list_attachment_references
from countersign.users.models import User

SELECT_SOURCE = select(Flow.id, Flow.number, IS_PARTICIPANT).where(
    Flow.id == bindparam("flow_id"), IS_IN_ORGANIZATION
)


async def load_flow_detail(
    session: AsyncSession, user: User, flow: Flow, resolver: ApproverResolver | None = None
) -> FlowDetail:
    """Describe a flow that get_visible_flow or a use case returned, and what the user may do with it."""
    describer = await load_step_describer(
        session, user, flow.steps, initiator_id=flow.initiator_id, resolver=resolver
    )
    steps = [describer.build_timeline_step(step) for step in flow.steps]
    current_step = get_current_step(steps)
    is_own = flow.initiator_id == user.id
    is_pending = flow.status is FlowStatus.PENDING
    return FlowDetail(
        id=flow.id,
        number=flow.number,
        status=flow.status,
        form_id=flow.form_id,
        form_name=flow.form_name,
        form_icon=flow.form.icon,
        form_version=flow.form_version,
        title=flow.title,
        total_amount=flow.total_amount,
        organization_name=user.organization.name,
        initiator=describer.initiator,
        initiator_email=describer.initiator_email,
        fields=flow.version.fields,
        values=flow.values,
        revision=flow.revision,
        attachments=await load_attachments(session, flow),
        steps=steps,
        step_statuses=[step.status for step in steps],
        current_step=current_step,
        source_flow=await load_source_flow(session, user, flow),
        updated_at=flow.updated_at,
        submitted_at=flow.submitted_at,
        finished_at=flow.finished_at,
        reminded_at=flow.reminded_at,
        can_decide=current_step is not None and current_step.approver.id == user.id,
        can_cancel=is_own and is_cancellable(flow),
        can_remind=is_own and is_pending and not was_reminded_today(flow, user.organization.time_zone),
        can_copy=is_own and flow.status in FINISHED_STATUSES and flow.form.is_active,
    )


def get_current_step(steps: list[TimelineStep]) -> CurrentStep | None:
    return next(
        (CurrentStep.model_validate(step) for step in steps if step.status is StepStatus.PENDING), None
    )


async def load_attachments(session: AsyncSession, flow: Flow) -> list[AttachmentSummary]:
    if not list_attachment_references(flow.version.fields, flow.values):
        return []
    attachments = await list_linked_attachments(session, OwnerType.FLOW, flow.id)
    return [AttachmentSummary.model_validate(attachment) for attachment in attachments]


async def load_source_flow(session: AsyncSession, user: User, flow: Flow) -> FlowReference | None:
    if flow.source_flow_id is None:
        return None
    parameters = get_viewer_parameters(user) | {"flow_id": flow.source_flow_id}
    source = (await session.execute(SELECT_SOURCE, parameters)).one()
    return FlowReference(id=source.id, number=source.number, can_open=bool(source.is_participant))

"""Creates the sample flows through the domain functions, with the clock set to each one's time."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from countersign.attachment_api.multipart import UploadForm
from countersign.attachment_api.uploads import save_upload
from countersign.attachments.models import OwnerType
from countersign.core.clock import get_now, get_today
from countersign.delegations.resolution import load_approver_resolver
from countersign.flows.decisions import cancel_own_flow, decide_step
from countersign.flows.drafts import save_draft
from countersign.flows.models import Flow, FlowStep, StepStatus
from countersign.flows.reassignment import reassign_as_approver
from countersign.flows.schemas import StepAction
from countersign.flows.submission import submit_draft
from countersign.flows.transitions import find_step
from countersign.forms.models import Form
from countersign.forms.queries import get_form_with_version, list_organization_forms
from countersign.users.models import User
from dev.seed.company import Company
from dev.seed.files import draw_signature
from dev.seed.flow_samples import FlowSample, list_flow_samples

DECISION_DELAY = timedelta(hours=23, minutes=17)


async def seed_flows(session: AsyncSession, company: Company) -> None:
    now = get_now()
    forms = await list_organization_forms(session, company.users["admin"], include_retired=False)
    forms_by_name = {form.name: form for form in forms}
    for sample in list_flow_samples(get_today(company.organization.time_zone)):
        with time_machine.travel(now - sample.age) as clock:
            flow = await create_sample_draft(
                session, company, sample, forms_by_name[sample.content.form_name]
            )
            if not sample.is_draft:
                resolver = await load_approver_resolver(session, company.organization)
                await submit_draft(session, company.users[sample.initiator_key], flow.id, resolver)
                await apply_decisions(session, company, sample, flow, clock)


async def create_sample_draft(
    session: AsyncSession, company: Company, sample: FlowSample, form: Form
) -> Flow:
    user = company.users[sample.initiator_key]
    _, version = await get_form_with_version(session, user, form.id)
    signature_keys = [field.key for field in version.fields if field.type == "signature"]
    files = sample.content.files | {
        key: ("Signature.png", draw_signature(user.name)) for key in signature_keys
    }
    attachment_ids = {key: uuid4() for key in files}
    values = dict(sample.content.values)
    for key, attachment_id in attachment_ids.items():
        values[key] = str(attachment_id) if key in signature_keys else [str(attachment_id)]

    flow = await save_draft(session, user, flow_id=uuid4(), form_id=form.id, values=values)
    for key, (name, content) in files.items():
        upload = UploadForm(
            id=attachment_ids[key],
            owner_type=OwnerType.FLOW,
            owner_id=flow.id,
            field_key=key,
            file=UploadFile(BytesIO(content), size=len(content), filename=name),
        )
        await save_upload(session, user, upload, attachment_directory=company.settings.attachment_directory)
    return flow


async def apply_decisions(
    session: AsyncSession, company: Company, sample: FlowSample, flow: Flow, clock: time_machine.Traveller
) -> None:
    """Approve up to sample.approval_count steps, then apply the sample's last action to the next one."""
    approval_count = 0
    while step := find_step(flow, StepStatus.PENDING):
        clock.shift(DECISION_DELAY)
        if approval_count == sample.approval_count:
            await apply_last_action(session, company, sample, step)
            return
        comment = sample.approval_comment if approval_count == 0 else None
        await decide_as_assignee(session, company, step, StepAction.APPROVE, comment)
        approval_count += 1


async def apply_last_action(
    session: AsyncSession, company: Company, sample: FlowSample, step: FlowStep
) -> None:
    if sample.decline_comment:
        await decide_as_assignee(session, company, step, StepAction.DECLINE, sample.decline_comment)
    elif sample.reassignee_key:
        await reassign_as_approver(
            session,
            await session.get_one(User, step.assignee_id),
            await load_approver_resolver(session, company.organization),
            flow_id=step.flow_id,
            step_id=step.id,
            approver_id=company.users[sample.reassignee_key].id,
            comment="Could you check this one?",
        )
    elif sample.is_cancelled:
        await cancel_own_flow(session, company.users[sample.initiator_key], step.flow_id)


async def decide_as_assignee(
    session: AsyncSession, company: Company, step: FlowStep, action: StepAction, comment: str | None
) -> None:
    assignee = await session.get_one(User, step.assignee_id)
    resolver = await load_approver_resolver(session, company.organization)
    await decide_step(
        session, assignee, resolver, flow_id=step.flow_id, step_id=step.id, action=action, comment=comment
    )

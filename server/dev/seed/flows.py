"""Plays the sample flows through the domain functions, with the clock set to each one's time."""

from datetime import datetime, timedelta
from io import BytesIO
from uuid import UUID, uuid4

import time_machine
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from countersign.attachment_api.multipart import UploadForm
from countersign.attachment_api.uploads import save_upload
from countersign.attachments.models import OwnerType
from countersign.core.clock import get_now, get_today
from countersign.delegations.resolution import load_approver_resolver
from countersign.flows.decisions import cancel_own_flow, decide_step
from countersign.flows.drafts import save_draft
from countersign.flows.models import Flow, StepStatus
from countersign.flows.reassignment import reassign_as_approver
from countersign.flows.schemas import StepAction
from countersign.flows.submission import submit_draft
from countersign.flows.transitions import find_step
from countersign.forms.models import Form
from countersign.forms.queries import get_form_with_version, list_organization_forms
from countersign.notifications.models import Notification
from dev.seed.company import Company
from dev.seed.files import draw_signature
from dev.seed.flow_samples import FlowSample, list_flow_samples

DECISION_DELAY = timedelta(hours=23, minutes=17)
UNREAD_PERIOD = timedelta(days=1)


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
                await play_decisions(session, company, sample, flow, clock)
    await mark_notifications_read(session, created_before=now - UNREAD_PERIOD)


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


async def play_decisions(
    session: AsyncSession, company: Company, sample: FlowSample, flow: Flow, clock: time_machine.Traveller
) -> None:
    users_by_id = {user.id: user for user in company.users.values()}
    approval_count = 0
    while (step := find_step(flow, StepStatus.PENDING)) and step.assignee_id:
        approver = users_by_id[step.assignee_id]
        ids: dict[str, UUID] = {"flow_id": flow.id, "step_id": step.id}
        clock.shift(DECISION_DELAY)
        resolver = await load_approver_resolver(session, company.organization)
        if approval_count < sample.approval_count:
            comment = sample.approval_comment if approval_count == 0 else None
            await decide_step(session, approver, resolver, **ids, action=StepAction.APPROVE, comment=comment)
            approval_count += 1
            continue
        if sample.decline_comment:
            await decide_step(
                session, approver, resolver, **ids, action=StepAction.DECLINE, comment=sample.decline_comment
            )
        elif sample.reassignee_key:
            colleague_id = company.users[sample.reassignee_key].id
            await reassign_as_approver(
                session,
                approver,
                resolver,
                **ids,
                approver_id=colleague_id,
                comment="Could you check this one?",
            )
        elif sample.is_cancelled:
            await cancel_own_flow(session, company.users[sample.initiator_key], flow.id)
        return


async def mark_notifications_read(session: AsyncSession, *, created_before: datetime) -> None:
    await session.execute(
        update(Notification).where(Notification.created_at < created_before).values(is_read=True)
    )

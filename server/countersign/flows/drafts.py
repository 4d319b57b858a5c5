from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.clock import get_now
from countersign.core.errors import InvalidRequestError, NotFoundError
from countersign.flows.attachments import (
    copy_values_with_attachments,
    link_referenced_uploads,
    list_flow_uploads,
)
from countersign.flows.errors import (
    AlreadySubmittedError,
    DraftChangedError,
    FormRetiredError,
    InvalidValuesError,
    NotFinishedError,
)
from countersign.flows.events import publish_flow_changed, record_flow_action
from countersign.flows.models import FINISHED_STATUSES, Flow, FlowStatus
from countersign.flows.permissions import lock_own_flow, lock_visible_flow
from countersign.forms.fields import FormValues
from countersign.forms.models import Form, FormVersion
from countersign.forms.queries import get_form_with_version
from countersign.forms.validation import get_unknown_key_errors
from countersign.forms.values import compute_total_amount, get_title
from countersign.users.models import User

INSERT_DRAFT = insert(Flow).on_conflict_do_nothing(index_elements=[Flow.id]).returning(Flow.id)


async def save_draft(
    session: AsyncSession,
    user: User,
    *,
    flow_id: UUID,
    form_id: UUID,
    values: FormValues,
    form_version: int | None = None,
    base_revision: int | None = None,
    device_id: UUID | None = None,
) -> Flow:
    """Create or replace a draft. Its values may be invalid, but their keys must be the form's."""
    form, version = await get_form_with_version(session, user, form_id, version=form_version)
    flow = await lock_or_create_flow(session, user, flow_id, form, version)
    if flow.status is not FlowStatus.DRAFT:
        raise AlreadySubmittedError
    if flow.form_id != form.id:
        raise InvalidRequestError("formId differs from the draft's form", fields={"formId": "form_mismatch"})
    if errors := get_unknown_key_errors(version.fields, values):
        raise InvalidValuesError(fields=errors)

    # Equal values lose nothing, so a retry succeeds whatever its base_revision.
    if values != flow.values:
        check_base_revision(flow, base_revision, device_id)
        flow.revision += 1
        flow.revision_device_id = device_id
    flow.form_version = version.version
    flow.version = version
    set_values(flow, values)
    await link_referenced_uploads(session, flow)
    await publish_flow_changed(session, flow)
    await session.flush()
    return flow


def check_base_revision(flow: Flow, base_revision: int | None, device_id: UUID | None) -> None:
    """Refuse a save that would replace values which its device has not received."""
    if base_revision is None or base_revision == flow.revision or not flow.values:
        return
    # A device that lost the response to its last save has an old base_revision, but newer values.
    if device_id != flow.revision_device_id:
        raise DraftChangedError


async def copy_to_draft(session: AsyncSession, user: User, *, source_id: UUID, draft_id: UUID) -> Flow:
    """Copy a finished flow. The draft keeps the source's form version, like any draft of an older one."""
    source = await lock_own_flow(session, user, source_id)
    if source.status not in FINISHED_STATUSES:
        raise NotFinishedError
    draft = await lock_or_create_flow(session, user, draft_id, source.form, source.version)
    if draft.source_flow_id == source.id:
        return draft
    has_content = draft.values or await list_flow_uploads(session, draft)
    if draft.status is not FlowStatus.DRAFT or draft.form_id != source.form_id or has_content:
        raise InvalidRequestError("id belongs to another flow", fields={"id": "already_used"})

    draft.source_flow_id = source.id
    draft.revision += 1
    draft.form_version = source.form_version
    draft.version = source.version
    set_values(draft, await copy_values_with_attachments(session, source=source, draft=draft))
    record_flow_action(session, source, user, "flow.copied", {"draftId": draft.id})
    await publish_flow_changed(session, draft)
    await session.flush()
    return draft


async def discard_draft(session: AsyncSession, user: User, flow_id: UUID) -> None:
    flow = await lock_visible_flow(session, user, flow_id)
    if flow.status is not FlowStatus.DRAFT:
        raise AlreadySubmittedError
    for upload in await list_flow_uploads(session, flow):
        await session.delete(upload)
    await publish_flow_changed(session, flow)
    await session.execute(delete(Flow).where(Flow.id == flow.id))


async def lock_or_create_flow(
    session: AsyncSession, user: User, flow_id: UUID, form: Form, version: FormVersion
) -> Flow:
    """Return the user's flow with `flow_id`. Of simultaneous first requests, one inserts an empty draft."""
    empty_draft = {
        "id": flow_id,
        "organization_id": user.organization_id,
        "initiator_id": user.id,
        "form_id": form.id,
        "form_version": version.version,
        "form_name": form.name,
        "status": FlowStatus.DRAFT,
        "values": {},
        "updated_at": get_now(),
    }
    is_new = await session.scalar(INSERT_DRAFT, empty_draft) is not None
    if is_new and not form.is_active:
        raise FormRetiredError
    flow = await lock_visible_flow(session, user, flow_id)
    if flow.initiator_id != user.id:
        raise NotFoundError
    return flow


def set_values(flow: Flow, values: FormValues) -> None:
    flow.values = values
    flow.form_name = flow.form.name
    flow.title = get_title(flow.version.fields, values)
    flow.total_amount = compute_total_amount(flow.version.fields, values)
    flow.updated_at = get_now()

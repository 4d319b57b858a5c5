from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.audit.recording import record_user_action
from countersign.core.errors import InvalidRequestError, NotFoundError
from countersign.forms.models import Form, FormVersion
from countersign.forms.schemas import FormDefinition
from countersign.realtime.events import publish_organization_changed
from countersign.users.models import User


async def create_form(
    session: AsyncSession, actor: User, definition: FormDefinition, *, form_id: UUID | None = None
) -> Form:
    await check_approvers_exist(session, actor, definition)
    form = Form(id=form_id or uuid4(), organization_id=actor.organization_id, version=0)
    await add_form_version(session, actor, form, definition)
    return form


async def publish_form_version(
    session: AsyncSession, actor: User, form_id: UUID, definition: FormDefinition
) -> Form:
    await check_approvers_exist(session, actor, definition)
    form = await lock_form(session, actor, form_id)
    await add_form_version(session, actor, form, definition)
    return form


async def set_form_active(session: AsyncSession, actor: User, form_id: UUID, *, is_active: bool) -> Form:
    """Retire or restore a form. Its pending flows continue either way."""
    form = await lock_form(session, actor, form_id)
    if form.is_active != is_active:
        form.is_active = is_active
        record_form_audit_entry(session, actor, form, "form.restored" if is_active else "form.retired")
        await publish_organization_changed(session, form.organization_id)
        await session.flush()
    return form


async def lock_form(session: AsyncSession, actor: User, form_id: UUID) -> Form:
    form = await session.scalar(
        select(Form)
        .where(Form.id == form_id, Form.organization_id == actor.organization_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if form is None:
        raise NotFoundError
    return form


async def check_approvers_exist(session: AsyncSession, actor: User, definition: FormDefinition) -> None:
    approver_ids = {step.approver for step in definition.chain if step.approver != "manager"}
    existing_ids = await session.scalars(
        select(User.id).where(User.id.in_(approver_ids), User.organization_id == actor.organization_id)
    )
    if approver_ids != set(existing_ids):
        raise InvalidRequestError(
            "chain names a user who is not in this organization", fields={"chain": "unknown_user"}
        )


async def add_form_version(
    session: AsyncSession, actor: User, form: Form, definition: FormDefinition
) -> None:
    form.name = definition.name
    form.description = definition.description
    form.category = definition.category
    form.icon = definition.icon
    form.version += 1
    session.add(form)
    await session.flush()

    session.add(
        FormVersion(form_id=form.id, version=form.version, fields=definition.fields, chain=definition.chain)
    )
    record_form_audit_entry(session, actor, form, "form.published")
    await publish_organization_changed(session, form.organization_id)
    await session.flush()


def record_form_audit_entry(session: AsyncSession, actor: User, form: Form, action: str) -> None:
    details = {"name": form.name, "version": form.version}
    record_user_action(session, actor, action, form.id, details)

"""Every edit is stored at once in a FormDraft, which publishing turns into a new version."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import and_, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.changes import record_change
from countersign.administration.errors import RefusalError
from countersign.administration.forms.definitions import DraftDefinition
from countersign.administration.models import FormDraft
from countersign.core.errors import NotFoundError
from countersign.core.locks import acquire_advisory_lock
from countersign.forms.models import Form, FormVersion
from countersign.forms.publishing import create_form, publish_form_version, set_form_active
from countersign.forms.queries import list_organization_forms
from countersign.forms.schemas import FormDefinition
from countersign.users.models import User


@dataclass(frozen=True)
class EditableForm:
    id: UUID
    published: Form | None = None
    published_definition: DraftDefinition | None = None
    draft_definition: DraftDefinition | None = None

    @property
    def has_draft(self) -> bool:
        return self.draft_definition is not None

    @property
    def definition(self) -> DraftDefinition:
        definition = self.draft_definition or self.published_definition
        if definition is None:
            raise NotFoundError
        return definition


async def list_editable_forms(
    session: AsyncSession, administrator: User, *, form_id: UUID | None = None
) -> list[EditableForm]:
    select_drafts = select(FormDraft).where(FormDraft.organization_id == administrator.organization_id)
    select_forms = (
        select(Form, FormVersion)
        .join(FormVersion, and_(FormVersion.form_id == Form.id, FormVersion.version == Form.version))
        .where(Form.organization_id == administrator.organization_id)
    )
    if form_id is not None:
        select_drafts = select_drafts.where(FormDraft.id == form_id)
        select_forms = select_forms.where(Form.id == form_id)

    drafts = {
        draft.id: DraftDefinition.model_validate(draft.definition)
        for draft in await session.scalars(select_drafts)
    }
    forms = [
        EditableForm(form.id, form, build_draft_definition(form, version), drafts.pop(form.id, None))
        for form, version in await session.execute(select_forms)
    ]
    forms += [EditableForm(draft_id, draft_definition=definition) for draft_id, definition in drafts.items()]
    return sorted(forms, key=lambda form: form.definition.name.casefold())


async def list_forms_with_approver(
    session: AsyncSession, administrator: User, approver_id: UUID
) -> list[EditableForm]:
    """Return the forms that are not retired and have a step that names the user."""
    return [
        form
        for form in await list_editable_forms(session, administrator)
        if (form.published is None or form.published.is_active)
        and any(step.approver == approver_id for step in form.definition.chain)
    ]


def build_draft_definition(form: Form, version: FormVersion) -> DraftDefinition:
    return DraftDefinition(
        name=form.name,
        description=form.description,
        category=form.category,
        icon=form.icon,
        fields=version.fields,
        chain=version.chain,
    )


async def get_editable_form(session: AsyncSession, administrator: User, form_id: UUID) -> EditableForm:
    forms = await list_editable_forms(session, administrator, form_id=form_id)
    if not forms:
        raise NotFoundError
    return forms[0]


async def lock_editable_form(session: AsyncSession, administrator: User, form_id: UUID) -> EditableForm:
    # An advisory lock, because either the form's row or the draft's row may not exist yet.
    await acquire_advisory_lock(session, f"form_draft:{form_id}")
    return await get_editable_form(session, administrator, form_id)


async def store_draft(
    session: AsyncSession, administrator: User, form_id: UUID, definition: DraftDefinition
) -> None:
    await session.merge(
        FormDraft(
            id=form_id,
            organization_id=administrator.organization_id,
            definition=definition.model_dump(mode="json"),
        )
    )


async def delete_draft(session: AsyncSession, form_id: UUID) -> None:
    await session.execute(delete(FormDraft).where(FormDraft.id == form_id))


async def create_draft(session: AsyncSession, administrator: User, definition: DraftDefinition) -> UUID:
    form_id = uuid4()
    await store_draft(session, administrator, form_id, definition)
    record_change(session, administrator, "form.draft_created", form_id, name=definition.name)
    return form_id


@asynccontextmanager
async def edit_draft(
    session: AsyncSession, administrator: User, form_id: UUID
) -> AsyncIterator[DraftDefinition]:
    """Yield the definition to change in place, and store it unless the block raises."""
    form = await lock_editable_form(session, administrator, form_id)
    definition = form.definition.model_copy(deep=True)
    yield definition

    definition.check_conditions()
    if definition == form.definition:
        return
    if definition == form.published_definition:
        await delete_draft(session, form_id)
    else:
        await store_draft(session, administrator, form_id, definition)
    changed_parts = [name for name, value in definition if value != getattr(form.definition, name)]
    record_change(
        session, administrator, "form.draft_edited", form_id, name=definition.name, changed=changed_parts
    )


async def discard_draft(session: AsyncSession, administrator: User, form_id: UUID) -> EditableForm:
    form = await lock_editable_form(session, administrator, form_id)
    if form.has_draft:
        await delete_draft(session, form_id)
        record_change(session, administrator, "form.draft_discarded", form_id, name=form.definition.name)
    return form


async def check_name_is_unused(session: AsyncSession, administrator: User, form_id: UUID, name: str) -> None:
    active_forms = await list_organization_forms(session, administrator, include_retired=False)
    if any(other.id != form_id and other.name.casefold() == name.casefold() for other in active_forms):
        raise RefusalError(
            f"People already have a form called “{name}”. Rename this one, or retire the other."
        )


async def publish_draft(session: AsyncSession, administrator: User, form_id: UUID, *, revision: str) -> Form:
    form = await lock_editable_form(session, administrator, form_id)
    form.definition.check_revision(revision)
    if not form.has_draft:
        raise RefusalError("There are no changes to publish.")
    if not form.definition.fields:
        raise RefusalError("Add at least one field before you publish.")
    if not form.definition.chain:
        raise RefusalError("Add at least one approval step before you publish.")
    if form.published is None or form.published.name != form.definition.name:
        await check_name_is_unused(session, administrator, form_id, form.definition.name)

    definition = FormDefinition(**dict(form.definition))
    await delete_draft(session, form_id)
    if form.published is None:
        return await create_form(session, administrator, definition, form_id=form_id)
    return await publish_form_version(session, administrator, form_id, definition)


async def restore_form(session: AsyncSession, administrator: User, form_id: UUID) -> None:
    form = await lock_editable_form(session, administrator, form_id)
    if form.published is None:
        raise NotFoundError
    await check_name_is_unused(session, administrator, form_id, form.published.name)
    await set_form_active(session, administrator, form_id, is_active=True)

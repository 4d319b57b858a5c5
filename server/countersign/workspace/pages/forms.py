from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import BaseModel

from countersign.administration.changes import assign_attributes
from countersign.administration.forms.drafts import (
    create_draft,
    discard_draft,
    edit_draft,
    get_editable_form,
    list_editable_forms,
    publish_draft,
    restore_form,
)
from countersign.administration.forms.inputs import DetailsInput
from countersign.administration.forms.templates import TEMPLATES
from countersign.administration.people.queries import get_users_by_id
from countersign.core.errors import NotFoundError
from countersign.forms.publishing import set_form_active
from countersign.workspace.context import REFUSALS, AdministratorPage
from countersign.workspace.field_types import FIELD_TYPES

router = APIRouter(prefix="/forms")


class PublicationInput(BaseModel):
    revision: str


@router.get("")
async def show_forms(page: AdministratorPage) -> Response:
    return page.render("forms/list.html", forms=await list_editable_forms(page.session, page.administrator))


@router.get("/new")
async def show_templates(page: AdministratorPage) -> Response:
    return page.render("forms/new.html", templates=TEMPLATES)


@router.post("/new")
async def submit_template(page: AdministratorPage) -> Response:
    template = TEMPLATES.get(str(page.form.get("template")))
    if template is None:
        raise NotFoundError
    form_id = await create_draft(page.session, page.administrator, template)
    return await page.commit_and_redirect(f"/admin/forms/{form_id}{'' if template.fields else '/details'}")


@router.get("/{form_id}")
async def show_editor(page: AdministratorPage, form_id: UUID) -> Response:
    form = await get_editable_form(page.session, page.administrator, form_id)
    approver_ids = [step.approver for step in form.definition.chain if step.approver != "manager"]
    approvers = await get_users_by_id(page.session, page.administrator, approver_ids)
    return page.render("forms/editor.html", item=form, approvers=approvers, field_types=FIELD_TYPES)


@router.get("/{form_id}/details")
async def show_details(page: AdministratorPage, form_id: UUID) -> Response:
    return page.render(
        "forms/details.html", item=await get_editable_form(page.session, page.administrator, form_id)
    )


@router.post("/{form_id}/details")
async def submit_details(page: AdministratorPage, form_id: UUID) -> Response:
    try:
        async with edit_draft(page.session, page.administrator, form_id) as definition:
            assign_attributes(definition, **dict(page.parse_form(DetailsInput)))
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_details(page, form_id)
    return await page.commit_and_redirect(f"/admin/forms/{form_id}")


@router.post("/{form_id}/publish")
async def submit_publication(page: AdministratorPage, form_id: UUID) -> Response:
    revision = page.parse_form(PublicationInput).revision
    form = await publish_draft(page.session, page.administrator, form_id, revision=revision)
    availability = "People can use it now." if form.is_active else "Restore the form to let people use it."
    notice = f"Version {form.version} is published. {availability}"
    return await page.commit_and_redirect(f"/admin/forms/{form_id}", notice)


@router.post("/{form_id}/discard")
async def submit_discard(page: AdministratorPage, form_id: UUID) -> Response:
    form = await discard_draft(page.session, page.administrator, form_id)
    path = f"/admin/forms/{form_id}" if form.published else "/admin/forms"
    return await page.commit_and_redirect(path, "The draft is discarded.")


@router.post("/{form_id}/retire")
async def submit_retirement(page: AdministratorPage, form_id: UUID) -> Response:
    await set_form_active(page.session, page.administrator, form_id, is_active=False)
    return await page.commit_and_redirect(f"/admin/forms/{form_id}", "The form is retired.")


@router.post("/{form_id}/restore")
async def submit_restoration(page: AdministratorPage, form_id: UUID) -> Response:
    await restore_form(page.session, page.administrator, form_id)
    return await page.commit_and_redirect(f"/admin/forms/{form_id}", "People can use the form again.")

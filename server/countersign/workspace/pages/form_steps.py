from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from countersign.administration.forms.definitions import apply_list_action
from countersign.administration.forms.drafts import edit_draft, get_editable_form
from countersign.administration.forms.inputs import (
    ArrangementInput,
    StepInput,
    build_step,
    format_amount_source,
)
from countersign.forms.schemas import MAX_STEP_COUNT
from countersign.users.models import User
from countersign.workspace.context import REFUSALS, AdministratorPage

# An index past the end of the chain addresses a new step.
StepIndex = Annotated[int, Path(ge=0, le=MAX_STEP_COUNT)]

router = APIRouter(prefix="/forms/{form_id}/steps/{index}")


@router.get("")
async def show_step(page: AdministratorPage, form_id: UUID, index: StepIndex) -> Response:
    form = await get_editable_form(page.session, page.administrator, form_id)
    chain = form.definition.chain
    step = chain[index] if index < len(chain) else None
    condition = step.condition if step else None
    amounts = {
        format_amount_source(*source): label for source, label in form.definition.get_amount_labels().items()
    }
    return page.render(
        "forms/step.html",
        item=form,
        index=index,
        step=step,
        approver=await page.session.get(User, step.approver) if step and step.approver != "manager" else None,
        amounts={"": "None: the step always applies", **amounts},
        selected_amount=format_amount_source(condition.field_key, condition.column_key) if condition else "",
    )


@router.post("")
async def submit_step(page: AdministratorPage, form_id: UUID, index: StepIndex) -> Response:
    try:
        async with edit_draft(page.session, page.administrator, form_id) as definition:
            step = page.parse_form(StepInput)
            definition.check_revision(step.revision)
            definition.save_step(index, await build_step(page.session, page.administrator, definition, step))
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_step(page, form_id, index)
    return await page.commit_and_redirect(f"/admin/forms/{form_id}#steps")


@router.post("/arrange")
async def submit_step_arrangement(page: AdministratorPage, form_id: UUID, index: StepIndex) -> Response:
    arrangement = page.parse_form(ArrangementInput)
    async with edit_draft(page.session, page.administrator, form_id) as definition:
        definition.check_revision(arrangement.revision)
        apply_list_action(definition.chain, index, arrangement.action)
    return await page.commit_and_redirect(f"/admin/forms/{form_id}#steps")

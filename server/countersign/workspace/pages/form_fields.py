from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from countersign.administration.forms.definitions import DraftDefinition, apply_list_action
from countersign.administration.forms.drafts import edit_draft, get_editable_form
from countersign.administration.forms.inputs import (
    ArrangementInput,
    ColumnInput,
    ColumnsInput,
    FieldInput,
    build_field,
    generate_key,
)
from countersign.core.errors import NotFoundError
from countersign.forms.fields import FieldKey, FormField, TableField
from countersign.workspace.context import REFUSALS, AdministratorContext, AdministratorPage
from countersign.workspace.field_types import FIELD_TYPES

# The type of a field that the form does not have yet. An existing field keeps its type.
NewFieldType = Annotated[str | None, Query(alias="type")]

router = APIRouter(prefix="/forms/{form_id}/fields")


def resolve_field(
    definition: DraftDefinition, key: str, new_type: str | None
) -> tuple[FormField | None, str]:
    """Return the stored field, if any, and the name of its type."""
    field = next((field for field in definition.fields if field.key == key), None)
    type_name = field.type if field else new_type
    if type_name is None or type_name not in FIELD_TYPES:
        raise NotFoundError
    return field, type_name


def list_shown_columns(page: AdministratorContext, field: FormField | None) -> list[ColumnInput]:
    if page.form:
        return page.parse_form(ColumnsInput).build_columns()
    if isinstance(field, TableField):
        return [ColumnInput(**dict(column)) for column in field.columns]
    return [ColumnInput(label="Item"), ColumnInput(label="Amount", type="number")]


@router.get("/new")
async def show_field_types(page: AdministratorPage, form_id: UUID) -> Response:
    form = await get_editable_form(page.session, page.administrator, form_id)
    # The key is chosen here, so that posting the new field twice does not add it twice.
    return page.render("forms/field_types.html", item=form, field_types=FIELD_TYPES, new_key=generate_key())


@router.get("/{key}")
async def show_field(
    page: AdministratorPage, form_id: UUID, key: FieldKey, new_type: NewFieldType = None
) -> Response:
    form = await get_editable_form(page.session, page.administrator, form_id)
    field, type_name = resolve_field(form.definition, key, new_type)
    return page.render(
        "forms/field.html",
        item=form,
        key=key,
        field=field,
        type_name=type_name,
        field_types=FIELD_TYPES,
        columns=list_shown_columns(page, field),
    )


@router.post("/{key}")
async def submit_field(
    page: AdministratorPage, form_id: UUID, key: FieldKey, new_type: NewFieldType = None
) -> Response:
    columns = page.parse_form(ColumnsInput)
    if columns.column_action:
        return await show_field(page, form_id, key, new_type)
    try:
        async with edit_draft(page.session, page.administrator, form_id) as definition:
            _, type_name = resolve_field(definition, key, new_type)
            field = page.parse_form(FieldInput)
            definition.save_field(
                build_field(key=key, field_type=type_name, field=field, columns=columns.build_columns())
            )
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_field(page, form_id, key, new_type)
    return await page.commit_and_redirect(f"/admin/forms/{form_id}#field-{key}")


@router.post("/{key}/arrange")
async def submit_field_arrangement(page: AdministratorPage, form_id: UUID, key: FieldKey) -> Response:
    action = page.parse_form(ArrangementInput).action
    async with edit_draft(page.session, page.administrator, form_id) as definition:
        apply_list_action(definition.fields, definition.get_field_index(key), action)
    return await page.commit_and_redirect(f"/admin/forms/{form_id}#field-{key}")

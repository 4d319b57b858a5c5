from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from countersign.auth.dependencies import CurrentUser
from countersign.core.database import SessionDependency
from countersign.forms.queries import get_form_with_version, list_organization_forms
from countersign.forms.schemas import FormDetail, FormSummary

router = APIRouter(prefix="/forms", tags=["forms"])


@router.get("")
async def list_forms(
    session: SessionDependency,
    user: CurrentUser,
    include_retired: Annotated[bool, Query(alias="includeRetired")] = False,
) -> list[FormSummary]:
    forms = await list_organization_forms(session, user, include_retired=include_retired)
    return [FormSummary.model_validate(form) for form in forms]


@router.get("/{form_id}")
async def get_form(session: SessionDependency, user: CurrentUser, form_id: UUID) -> FormDetail:
    form, version = await get_form_with_version(session, user, form_id)
    return FormDetail(
        **dict(FormSummary.model_validate(form)),
        version=version.version,
        fields=version.fields,
        route_field_keys=sorted({step.condition.field_key for step in version.chain if step.condition}),
    )

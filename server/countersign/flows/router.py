"""A writing route commits before it builds its response, which keeps the row locks short."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from countersign.auth.dependencies import CurrentDevice, CurrentUser
from countersign.core.database import SessionDependency
from countersign.core.dates import CalendarDate
from countersign.core.pagination import Page, PageDependency
from countersign.core.search import SearchTextQuery
from countersign.delegations.dependencies import ResolverDependency
from countersign.flows.decisions import cancel_own_flow, decide_step
from countersign.flows.details import load_flow_detail
from countersign.flows.drafts import copy_to_draft, discard_draft, save_draft
from countersign.flows.lists import FlowFilters, FlowScope, load_flow_page
from countersign.flows.models import FlowStatus
from countersign.flows.permissions import get_visible_flow
from countersign.flows.preview import build_route_preview
from countersign.flows.reassignment import reassign_as_approver
from countersign.flows.reminders import send_reminder
from countersign.flows.schemas import (
    CopyFlowRequest,
    FlowDetail,
    FlowSummary,
    ReassignStepRequest,
    RoutePreview,
    RoutePreviewRequest,
    SaveDraftRequest,
    StepDecisionRequest,
)
from countersign.flows.submission import submit_draft

router = APIRouter(prefix="/flows", tags=["flows"])


async def get_flow_filters(
    scope: FlowScope = FlowScope.OWN,
    status: Annotated[list[FlowStatus] | None, Query(description="Repeat it for several.")] = None,
    form_id: Annotated[UUID | None, Query(alias="formId")] = None,
    start_date: Annotated[CalendarDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[CalendarDate | None, Query(alias="endDate")] = None,
    search_text: SearchTextQuery = "",
) -> FlowFilters:
    return FlowFilters(
        scope=scope,
        statuses=status or (),
        form_id=form_id,
        start_date=start_date,
        end_date=end_date,
        search_text=search_text,
    )


@router.get("")
async def list_flows(
    session: SessionDependency,
    user: CurrentUser,
    filters: Annotated[FlowFilters, Depends(get_flow_filters)],
    page: PageDependency,
) -> Page[FlowSummary]:
    return await load_flow_page(session, user, filters, page)


@router.post("/route-preview")
async def preview_route(
    session: SessionDependency, user: CurrentUser, body: RoutePreviewRequest
) -> RoutePreview:
    return await build_route_preview(session, user, body.form_id, body.values)


@router.get("/{flow_id}")
async def get_flow(session: SessionDependency, user: CurrentUser, flow_id: UUID) -> FlowDetail:
    return await load_flow_detail(session, user, await get_visible_flow(session, user, flow_id))


@router.put("/{flow_id}")
async def save_flow_draft(
    session: SessionDependency,
    user: CurrentUser,
    device: CurrentDevice,
    flow_id: UUID,
    body: SaveDraftRequest,
) -> FlowDetail:
    flow = await save_draft(
        session,
        user,
        flow_id=flow_id,
        form_id=body.form_id,
        form_version=body.form_version,
        values=body.values,
        base_revision=body.base_revision,
        device_id=device.id,
    )
    await session.commit()
    return await load_flow_detail(session, user, flow)


@router.delete("/{flow_id}", status_code=204)
async def delete_flow_draft(session: SessionDependency, user: CurrentUser, flow_id: UUID) -> None:
    await discard_draft(session, user, flow_id)
    await session.commit()


@router.post("/{flow_id}/submit")
async def submit_flow(
    session: SessionDependency, user: CurrentUser, resolver: ResolverDependency, flow_id: UUID
) -> FlowDetail:
    flow = await submit_draft(session, user, flow_id, resolver)
    await session.commit()
    return await load_flow_detail(session, user, flow, resolver)


@router.post("/{flow_id}/cancel")
async def cancel_flow(session: SessionDependency, user: CurrentUser, flow_id: UUID) -> FlowDetail:
    flow = await cancel_own_flow(session, user, flow_id)
    await session.commit()
    return await load_flow_detail(session, user, flow)


@router.post("/{flow_id}/remind")
async def remind_approver(
    session: SessionDependency, user: CurrentUser, resolver: ResolverDependency, flow_id: UUID
) -> FlowDetail:
    flow = await send_reminder(session, user, flow_id, resolver)
    await session.commit()
    return await load_flow_detail(session, user, flow, resolver)


@router.post("/{flow_id}/copy")
async def copy_flow(
    session: SessionDependency, user: CurrentUser, flow_id: UUID, body: CopyFlowRequest
) -> FlowDetail:
    draft = await copy_to_draft(session, user, source_id=flow_id, draft_id=body.id)
    await session.commit()
    return await load_flow_detail(session, user, draft)


@router.post("/{flow_id}/steps/{step_id}/act")
async def act_on_step(
    session: SessionDependency,
    user: CurrentUser,
    resolver: ResolverDependency,
    flow_id: UUID,
    step_id: UUID,
    body: StepDecisionRequest,
) -> FlowDetail:
    flow = await decide_step(
        session, user, resolver, flow_id=flow_id, step_id=step_id, action=body.action, comment=body.comment
    )
    await session.commit()
    return await load_flow_detail(session, user, flow, resolver)


@router.post("/{flow_id}/steps/{step_id}/reassign")
async def reassign_step(
    session: SessionDependency,
    user: CurrentUser,
    resolver: ResolverDependency,
    flow_id: UUID,
    step_id: UUID,
    body: ReassignStepRequest,
) -> FlowDetail:
    flow = await reassign_as_approver(
        session,
        user,
        resolver,
        flow_id=flow_id,
        step_id=step_id,
        approver_id=body.approver_id,
        comment=body.comment,
    )
    await session.commit()
    return await load_flow_detail(session, user, flow, resolver)

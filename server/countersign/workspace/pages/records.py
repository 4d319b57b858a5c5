from calendar import monthrange
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import BeforeValidator

from countersign.administration.records.audit_log import list_audit_records
from countersign.administration.records.exports import PeriodInput, export_completed_flows, export_leave
from countersign.administration.records.pending_flows import (
    ReassignmentInput,
    get_pending_flow,
    list_pending_flows,
    reassign_flow,
)
from countersign.core.dates import CalendarDate
from countersign.forms.queries import list_organization_forms
from countersign.workspace.context import REFUSALS, AdministratorPage, Paging

# An empty date input is sent as "until=".
OptionalDate = Annotated[CalendarDate | None, BeforeValidator(lambda text: text or None)]

router = APIRouter(prefix="/records")


@router.get("")
async def show_pending_flows(page: AdministratorPage, paging: Paging) -> Response:
    return page.render(
        "records/pending.html", flows=await list_pending_flows(page.session, page.administrator, paging)
    )


@router.get("/flows/{flow_id}/reassign")
async def show_reassignment(page: AdministratorPage, flow_id: UUID) -> Response:
    return page.render(
        "records/reassign.html", flow=await get_pending_flow(page.session, page.administrator, flow_id)
    )


@router.post("/flows/{flow_id}/reassign")
async def submit_reassignment(page: AdministratorPage, flow_id: UUID) -> Response:
    try:
        approver = await reassign_flow(
            page.session, page.administrator, flow_id, page.parse_form(ReassignmentInput)
        )
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_reassignment(page, flow_id)
    return await page.commit_and_redirect("/admin/records", f"The flow is reassigned to {approver.name}.")


@router.get("/audit")
async def show_audit_log(
    page: AdministratorPage, paging: Paging, target: UUID | None = None, until: OptionalDate = None
) -> Response:
    records = await list_audit_records(
        page.session, page.administrator, paging, target_id=target, until=until
    )
    return page.render("records/audit.html", records=records, target=target, until=until)


@router.get("/exports")
async def show_exports(page: AdministratorPage) -> Response:
    forms = await list_organization_forms(page.session, page.administrator, include_retired=True)
    _, day_count = monthrange(page.today.year, page.today.month)
    return page.render(
        "records/exports.html",
        form_names={form.id: form.name if form.is_active else f"{form.name} (retired)" for form in forms},
        month_end=page.today.replace(day=day_count),
    )


@router.post("/exports")
async def download_leave(page: AdministratorPage) -> Response:
    try:
        period = page.parse_form(PeriodInput)
        chunks = export_leave(page.session, page.administrator, period)
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_exports(page)
    return await page.commit_and_send_csv(f"Leave {period.start} to {period.end}", chunks)


@router.get("/exports/flows")
async def download_flows(page: AdministratorPage, form_id: UUID) -> Response:
    form, chunks = await export_completed_flows(page.session, page.administrator, form_id)
    return await page.commit_and_send_csv(f"{form.name} {page.today}", chunks)

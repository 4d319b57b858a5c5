from uuid import UUID

from fastapi import APIRouter, Response

from countersign.administration.leave.types import (
    LeaveTypeInput,
    delete_leave_type,
    get_leave_type,
    move_leave_type_up,
    save_leave_type,
)
from countersign.administration.leave.year_opening import open_year, plan_year
from countersign.leave.queries import list_leave_types
from countersign.workspace.context import REFUSALS, AdministratorPage, SelectedYear
from countersign.workspace.rendering import format_count

router = APIRouter(prefix="/leave")


@router.get("")
async def show_leave_types(page: AdministratorPage) -> Response:
    return page.render(
        "leave/types.html",
        leave_types=await list_leave_types(page.session, page.administrator.organization_id),
    )


@router.get("/types/{leave_type_id}")
@router.get("/types/new")
async def show_leave_type(page: AdministratorPage, leave_type_id: UUID | None = None) -> Response:
    leave_type = (
        await get_leave_type(page.session, page.administrator, leave_type_id) if leave_type_id else None
    )
    return page.render("leave/type.html", leave_type=leave_type)


@router.post("/types/{leave_type_id}")
@router.post("/types/new")
async def submit_leave_type(page: AdministratorPage, leave_type_id: UUID | None = None) -> Response:
    try:
        await save_leave_type(
            page.session, page.administrator, leave_type_id, page.parse_form(LeaveTypeInput)
        )
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_leave_type(page, leave_type_id)
    next_action = "" if leave_type_id else f" Open {page.today.year} to give everyone their days."
    return await page.commit_and_redirect("/admin/leave", f"The leave type is saved.{next_action}")


@router.post("/types/{leave_type_id}/move-up")
async def submit_leave_type_move(page: AdministratorPage, leave_type_id: UUID) -> Response:
    await move_leave_type_up(page.session, page.administrator, leave_type_id)
    return await page.commit_and_redirect("/admin/leave")


@router.post("/types/{leave_type_id}/delete")
async def submit_leave_type_deletion(page: AdministratorPage, leave_type_id: UUID) -> Response:
    await delete_leave_type(page.session, page.administrator, leave_type_id)
    return await page.commit_and_redirect("/admin/leave", "The leave type is deleted.")


@router.get("/open-year")
async def show_year_opening(page: AdministratorPage, year: SelectedYear) -> Response:
    plan = await plan_year(page.session, page.administrator, year, carry_over=True)
    return page.render("leave/open_year.html", year=year, summaries=plan.summaries)


@router.post("/open-year")
async def submit_year_opening(page: AdministratorPage, year: SelectedYear) -> Response:
    count = await open_year(page.session, page.administrator, year, carry_over="carry_over" in page.form)
    notice = f"{year} is open. {format_count(count, 'balance', 'balances')} changed."
    return await page.commit_and_redirect(f"/admin/leave/balances?year={year}", notice)

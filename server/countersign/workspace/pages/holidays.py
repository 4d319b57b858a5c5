from datetime import date

from fastapi import APIRouter, Response

from countersign.administration.leave.holidays import HolidayInput, add_holiday, list_year_holidays
from countersign.leave.holidays import remove_holiday
from countersign.workspace.context import REFUSALS, AdministratorPage, SelectedYear

router = APIRouter(prefix="/leave/holidays")


@router.get("")
async def show_holidays(page: AdministratorPage, year: SelectedYear) -> Response:
    holidays = await list_year_holidays(page.session, page.administrator, year)
    return page.render("leave/holidays.html", year=year, holidays=holidays)


@router.post("")
async def submit_holiday(page: AdministratorPage, year: SelectedYear) -> Response:
    try:
        holiday = page.parse_form(HolidayInput)
        await add_holiday(page.session, page.administrator, holiday)
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_holidays(page, year)
    return await page.commit_and_redirect(
        f"/admin/leave/holidays?year={holiday.date.year}", "The holiday is added."
    )


@router.post("/{day}/remove")
async def submit_holiday_removal(page: AdministratorPage, day: date) -> Response:
    await remove_holiday(page.session, page.administrator, day)
    return await page.commit_and_redirect(f"/admin/leave/holidays?year={day.year}", "The holiday is removed.")

from uuid import UUID

from fastapi import APIRouter, Response

from countersign.administration.leave.balances import BalanceChangeInput, change_balance, load_balances
from countersign.administration.leave.year_opening import grant_yearly_days
from countersign.administration.people.queries import get_user, list_people
from countersign.leave.queries import list_leave_types
from countersign.workspace.context import REFUSALS, AdministratorPage, Paging, SearchText, SelectedYear

router = APIRouter(prefix="/leave/balances")


@router.get("")
async def show_balances(
    page: AdministratorPage, paging: Paging, year: SelectedYear, search: SearchText = ""
) -> Response:
    people = await list_people(page.session, page.administrator, paging, search_text=search)
    user_ids = [person.user.id for person in people.items]
    return page.render(
        "leave/balances.html",
        year=year,
        people=people,
        leave_types=await list_leave_types(page.session, page.administrator.organization_id),
        balances=await load_balances(page.session, page.administrator, [year], user_ids=user_ids),
    )


@router.get("/{user_id}")
async def show_person_balances(page: AdministratorPage, user_id: UUID, year: SelectedYear) -> Response:
    user = await get_user(page.session, page.administrator, user_id)
    leave_types = await list_leave_types(page.session, page.administrator.organization_id)
    return page.render(
        "leave/person.html",
        year=year,
        user=user,
        leave_types=leave_types,
        leave_type_names={leave_type.id: leave_type.name for leave_type in leave_types},
        balances=await load_balances(page.session, page.administrator, [year], user_ids=[user.id]),
    )


@router.post("/{user_id}")
async def submit_balance_change(page: AdministratorPage, user_id: UUID, year: SelectedYear) -> Response:
    try:
        change = page.parse_form(BalanceChangeInput)
        await change_balance(page.session, page.administrator, user_id=user_id, year=year, change=change)
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_person_balances(page, user_id, year)
    return await page.commit_and_redirect(
        f"/admin/leave/balances/{user_id}?year={year}", "The balance is saved."
    )


@router.post("/{user_id}/yearly-days")
async def submit_yearly_days(page: AdministratorPage, user_id: UUID, year: SelectedYear) -> Response:
    await grant_yearly_days(page.session, page.administrator, user_id, year)
    return await page.commit_and_redirect(
        f"/admin/leave/balances/{user_id}?year={year}", f"They have their days for {year}."
    )

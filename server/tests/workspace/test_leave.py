from decimal import Decimal

import pytest
from sqlalchemy import select

from countersign.leave.models import LeaveBalance
from tests.factories import create_user, get_auth_headers
from tests.leave.factories import create_balance, create_holiday, create_leave_type
from tests.workspace.browser import get_field_error, get_text, list_audit_entries

TYPE_VALUES = {"name": "Study leave", "default_entitlement": "2,5", "max_carry_over": "0"}


@pytest.fixture
async def leave_type(session, organization):
    return await create_leave_type(session, organization, default_entitlement=25, max_carry_over=5)


@pytest.fixture
def get_entitled(session, employee, leave_type):
    async def get(year):
        balance = await session.get(LeaveBalance, (employee.id, leave_type.id, year), populate_existing=True)
        return balance.entitled

    return get


@pytest.fixture
async def change_balance(browser, session, employee, leave_type):
    await create_balance(session, employee, leave_type)
    path = f"/leave/balances/{employee.id}?year=2027"
    return lambda **values: browser.post(path, leave_type_id=leave_type.id, **values)


async def list_type_names(client, user):
    return [
        item["name"] for item in (await client.get("/leave/types", headers=get_auth_headers(user))).json()
    ]


async def test_new_leave_type_comes_last_in_the_app(browser, client, employee, leave_type):
    await browser.post("/leave/types/new", **TYPE_VALUES | {"name": "Adoption leave"})

    assert await list_type_names(client, employee) == ["Annual leave", "Adoption leave"]


async def test_leave_type_can_move_up(browser, client, session, organization, employee, leave_type):
    sick_leave = await create_leave_type(session, organization, name="Sick leave", position=1)

    await browser.post(f"/leave/types/{sick_leave.id}/move-up")

    assert await list_type_names(client, employee) == ["Sick leave", "Annual leave"]


async def test_edited_leave_type_takes_a_decimal_comma(browser, session, leave_type):
    await browser.post(f"/leave/types/{leave_type.id}", **TYPE_VALUES)

    await session.refresh(leave_type)
    assert leave_type.default_entitlement == Decimal("2.5")


async def test_leave_type_name_is_unique_ignoring_case(browser, leave_type):
    assert get_field_error(
        await browser.post("/leave/types/new", **TYPE_VALUES | {"name": "ANNUAL leave"}), "name"
    )


@pytest.mark.parametrize(("operation", "expected"), [("add", 27), ("subtract", 23), ("set", 2)])
async def test_balance_operation(change_balance, get_entitled, operation, expected):
    await change_balance(operation=operation, days="2", reason="Agreed")

    assert await get_entitled(2027) == expected


async def test_adjustment_needs_a_reason(change_balance):
    assert get_field_error(await change_balance(operation="add", days="2", reason="  "), "reason")


async def test_entitlement_cannot_become_negative(change_balance):
    assert get_field_error(await change_balance(operation="subtract", days="26", reason="Error"), "days")


async def test_adjustment_reason_is_in_the_audit_log(browser, change_balance, employee):
    await change_balance(operation="add", days="2", reason="Worked on 1 May")

    assert "Reason: Worked on 1 May" in get_text(await browser.get("/records/audit", target=employee.id))


@pytest.mark.parametrize(("unused_days", "expected"), [(0, 25), (3, 28), (9, 30)])
async def test_opening_carries_over_up_to_the_cap(
    browser, session, employee, leave_type, get_entitled, unused_days, expected
):
    await create_balance(session, employee, leave_type, entitled=unused_days)

    await browser.post("/leave/open-year?year=2028", carry_over="on")

    assert await get_entitled(2028) == expected


async def test_carried_days_leave_the_previous_year(browser, session, employee, leave_type, get_entitled):
    await create_balance(session, employee, leave_type, entitled=9)

    await browser.post("/leave/open-year?year=2028", carry_over="on")

    assert await get_entitled(2027) == 4


async def test_used_and_pending_days_are_not_carried(browser, session, employee, leave_type, get_entitled):
    balance = await create_balance(session, employee, leave_type, entitled=10)
    balance.used, balance.pending = 6, 3
    await session.flush()

    await browser.post("/leave/open-year?year=2028", carry_over="on")

    assert await get_entitled(2028) == 26


async def test_opening_again_changes_nothing(browser, session, employee, leave_type):
    await create_balance(session, employee, leave_type, entitled=9)
    await browser.post("/leave/open-year?year=2028", carry_over="on")

    response = await browser.post("/leave/open-year?year=2028", carry_over="on")

    assert "0 balances changed" in get_text(response)
    assert len(await list_audit_entries(session, "leave_year.opened")) == 1


async def test_later_carry_over_adds_to_an_individual_entitlement(
    browser, session, employee, leave_type, get_entitled
):
    await create_balance(session, employee, leave_type, entitled=3)
    await create_balance(session, employee, leave_type, entitled=12, year=2028)
    await browser.post("/leave/open-year?year=2028")

    await browser.post("/leave/open-year?year=2028", carry_over="on")

    assert await get_entitled(2028) == 15


async def test_opening_skips_deactivated_people(browser, session, organization, leave_type):
    former_employee = await create_user(session, organization, is_active=False)

    await browser.post("/leave/open-year?year=2028")

    assert await session.get(LeaveBalance, (former_employee.id, leave_type.id, 2028)) is None


async def test_person_without_a_balance_is_offered_the_yearly_days(browser, employee, leave_type):
    assert "Give yearly days" in get_text(await browser.get(f"/leave/balances/{employee.id}", year=2028))


async def test_yearly_days_go_to_one_person_only(browser, session, employee, leave_type):
    await browser.post(f"/leave/balances/{employee.id}/yearly-days?year=2028")

    balances = await session.execute(select(LeaveBalance.user_id, LeaveBalance.year, LeaveBalance.entitled))
    assert balances.all() == [(employee.id, 2028, 25)]


async def test_yearly_days_keep_an_individual_entitlement(
    browser, session, employee, leave_type, get_entitled
):
    await create_balance(session, employee, leave_type, entitled=12)

    await browser.post(f"/leave/balances/{employee.id}/yearly-days?year=2027")

    assert await get_entitled(2027) == 12


async def test_new_holiday_recounts_approved_leave(browser, leave, employee, manager):
    request_id = await leave.create_approved(employee, manager, "2027-06-07", "2027-06-11")

    await browser.post("/leave/holidays", date="2027-06-09", name="Founders' Day")

    assert Decimal((await leave.get_request(employee, request_id))["days"]) == 4


async def test_existing_holiday_is_marked(browser, session, organization):
    await create_holiday(session, organization, "2027-06-09")

    assert get_field_error(await browser.post("/leave/holidays", date="2027-06-09", name="Again"), "date")


async def test_removed_holiday_leaves_the_list(browser, session, organization):
    await create_holiday(session, organization, "2027-06-09")

    assert "No holidays in 2027" in get_text(await browser.post("/leave/holidays/2027-06-09/remove"))

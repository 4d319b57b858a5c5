from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select, update

from countersign.administration.imports.staging import delete_expired_imports
from countersign.administration.models import StagedImport
from countersign.leave.models import Holiday, LeaveBalance
from tests.leave.factories import create_balance, create_holiday
from tests.workspace.browser import get_input_values, get_path, get_text

CALENDAR = (
    "BEGIN:VCALENDAR\n"
    "BEGIN:VEVENT\nSUMMARY:Valentine's Day\nDTSTART;VALUE=DATE:20270214\nEND:VEVENT\n"
    "BEGIN:VEVENT\nSUMMARY:Fête du Travail\nDTSTART;VALUE=DATE:20270501\nEND:VEVENT\n"
    "END:VCALENDAR\n"
)


async def test_balance_with_a_decimal_comma_is_imported(browser, session, employee, leave_type):
    await browser.import_file(
        "balances", f"Email;Leave type;Year;Days\n{employee.email};annual LEAVE;2028;12,5"
    )

    assert (await session.get(LeaveBalance, (employee.id, leave_type.id, 2028))).entitled == Decimal("12.5")


async def test_imported_entitlement_keeps_used_days(browser, session, employee, leave_type):
    balance = await create_balance(session, employee, leave_type)
    balance.used = 4
    await session.flush()

    await browser.import_file("balances", f"Email,Leave type,Days\n{employee.email},Annual leave,30")

    await session.refresh(balance)
    assert (balance.entitled, balance.used) == (30, 4)


async def test_empty_year_cell_takes_the_chosen_year(browser, employee, leave_type):
    content = f"Email;Leave type;Days;Year\n{employee.email};Annual leave;1;"

    assert "Annual leave 2028 · 1 day " in get_text(await browser.upload("balances", content, year=2028))


async def test_preview_names_a_balance_that_becomes_negative(browser, leave, employee):
    await leave.create_pending(employee, "2027-06-07", "2027-06-11")

    preview = await browser.upload("balances", f"Email,Leave type,Days\n{employee.email},Annual leave,2")

    assert "overdrawn, with 5 used or pending" in get_text(preview)


async def test_repeated_balance_import_has_nothing_to_change(browser, employee, leave_type):
    content = f"Email,Leave type,Days\n{employee.email},Annual leave,12.5"
    await browser.import_file("balances", content)

    assert "Nothing to change" in get_text(await browser.upload("balances", content))


@pytest.mark.parametrize(
    ("row", "expected_problem"),
    [
        ("who@alder.example,Annual leave,2027,1", "Row 3 Nobody has the email"),
        ("{email},Annual leave,2028,", "Row 3 The “Days” cell is empty"),
        ("{email},Gardening,2027,1", "Row 3 There is no leave type"),
        ("{email},Annual leave,27,1", "Row 3 “27” is not a year"),
        ("{email},Annual leave,2028,many", "Row 3 “many” is not a number of days"),
        ("{email},Annual leave,2027,2", "Row 3 This balance is also in row 2"),
    ],
)
async def test_bad_balance_row_stops_the_import(
    browser, session, employee, leave_type, row, expected_problem
):
    content = "Email,Leave type,Year,Days\n{email},Annual leave,2027,1\n" + row

    response = await browser.import_file("balances", content.format(email=employee.email))

    assert expected_problem in get_text(response)
    assert await session.scalar(select(LeaveBalance)) is None


async def test_only_ticked_days_become_holidays(browser, session):
    preview = await browser.upload("holidays", CALENDAR, file_name="France.ICS")

    await browser.confirm(preview, selected_dates=["2027-05-01"])

    assert (await session.scalars(select(Holiday.name))).all() == ["Fête du Travail"]


async def test_existing_holiday_is_not_offered_again(browser, session, organization):
    await create_holiday(session, organization, "2027-05-01")

    preview = await browser.upload("holidays", CALENDAR, file_name="france.ics")

    assert get_input_values(preview, "selected_dates") == ["2027-02-14"]


async def test_ambiguous_date_names_its_row(browser):
    preview = await browser.upload("holidays", "Date,Name\n2027-01-01,New Year\n01/05/2027,May Day")

    assert "Row 3 “01/05/2027” could be 5 January or 1 May" in get_text(preview)


async def test_chosen_date_order_resolves_the_ambiguity(browser):
    preview = await browser.upload("holidays", "Date,Name\n01/05/2027,May Day", date_order="day_first")

    assert get_input_values(preview, "selected_dates") == ["2027-05-01"]


async def test_days_of_another_year_are_reported(browser):
    preview = await browser.upload("holidays", "Date\n2027-01-01\n2028-01-01")

    assert "1 day outside 2027" in get_text(preview)


async def test_upload_is_deleted_after_a_day(browser, session):
    preview = await browser.upload("holidays", "Date\n2027-01-01")
    await session.execute(
        update(StagedImport).values(created_at=StagedImport.created_at - timedelta(hours=25))
    )

    await delete_expired_imports(session)

    assert (await browser.get(get_path(preview))).status_code == 404

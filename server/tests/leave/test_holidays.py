from datetime import date

import pytest
from sqlalchemy import select

from countersign.core.errors import NotFoundError
from countersign.leave.holidays import add_holidays, remove_holiday
from countersign.notifications.models import Notification, NotificationKind
from tests.factories import create_organization, create_user
from tests.leave.factories import create_balance, create_holiday

WEEK = ("2027-06-07", "2027-06-11")
WEDNESDAY = date(2027, 6, 9)
HOLIDAYS = [(WEDNESDAY, "Founders' Day")]


async def list_recount_notifications(session):
    statement = select(Notification.user_id, Notification.outcome)
    return (
        await session.execute(statement.where(Notification.kind == NotificationKind.LEAVE_RECOUNTED))
    ).all()


async def test_new_holiday_returns_a_day_of_approved_leave(leave, session, employee, manager, administrator):
    request_id = await leave.create_approved(employee, manager, *WEEK)

    await add_holidays(session, administrator, HOLIDAYS)
    await session.flush()

    assert (await leave.get_request(employee, request_id))["days"] == "4"
    assert await leave.get_balance(employee) == {"used": "4", "pending": "0", "available": "21"}


async def test_new_holiday_returns_a_day_of_pending_leave(leave, session, employee, administrator):
    await leave.create_pending(employee, *WEEK)

    await add_holidays(session, administrator, HOLIDAYS)

    assert (await leave.get_balance(employee))["pending"] == "4"


async def test_recount_notifies_only_the_owners_of_changed_requests(
    leave, session, employee, colleague, administrator
):
    await leave.create_pending(employee, *WEEK)
    await leave.create_pending(colleague, "2027-06-10", "2027-06-14")

    await add_holidays(session, administrator, [*HOLIDAYS, (date(2027, 6, 12), "A Saturday")])

    assert await list_recount_notifications(session) == [(employee.id, None)]


async def test_request_that_reaches_zero_days_is_cancelled(leave, session, employee, manager, administrator):
    request_id = await leave.create_approved(employee, manager, "2027-06-09", "2027-06-09", halfDay=True)

    await add_holidays(session, administrator, HOLIDAYS)

    assert await list_recount_notifications(session) == [(employee.id, "cancelled")]
    assert (await leave.get_request(employee, request_id))["status"] == "cancelled"
    assert (await leave.get_balance(employee))["available"] == "25"


async def test_cancelling_recount_closes_a_pending_withdrawal(
    leave, session, employee, manager, administrator
):
    request_id = await leave.create_approved(employee, manager, "2027-06-09", "2027-06-09")
    await leave.request_withdrawal(employee, request_id)

    await add_holidays(session, administrator, HOLIDAYS)
    await session.flush()

    assert (await leave.decide_withdrawal(manager, request_id)).status_code == 409


async def test_removed_holiday_may_leave_a_negative_balance(
    leave, session, organization, employee, administrator, leave_type
):
    await create_balance(session, employee, leave_type, entitled=4)
    await create_holiday(session, organization, "2027-06-09")
    await leave.create_pending(employee, *WEEK)

    await remove_holiday(session, administrator, WEDNESDAY)

    assert (await leave.get_balance(employee))["available"] == "-1"


async def test_removed_holiday_charges_a_year_without_a_balance(
    leave, session, organization, employee, administrator
):
    await create_holiday(session, organization, "2028-01-03")
    await leave.create_pending(employee, "2027-12-31", "2028-01-03")

    await remove_holiday(session, administrator, date(2028, 1, 3))

    assert await leave.get_balance(employee, 2028) == {"used": "0", "pending": "1", "available": "-1"}


async def test_recount_keeps_the_weekend_of_the_submission(
    leave, session, organization, employee, administrator
):
    await leave.create_pending(employee, *WEEK)
    organization.weekend_days = [5, 6, 7]

    await add_holidays(session, administrator, HOLIDAYS)

    assert (await leave.get_balance(employee))["pending"] == "4"


async def test_recount_skips_finished_requests(leave, session, employee, administrator):
    await leave.cancel(employee, await leave.create_pending(employee, *WEEK))

    await add_holidays(session, administrator, HOLIDAYS)

    assert await list_recount_notifications(session) == []


async def test_recount_skips_other_organizations(leave, session, employee):
    await leave.create_pending(employee, *WEEK)

    await add_holidays(session, await create_user(session, await create_organization(session)), HOLIDAYS)

    assert (await leave.get_balance(employee))["pending"] == "5"


async def test_adding_the_same_holidays_again_adds_none(session, administrator):
    first_count = await add_holidays(session, administrator, HOLIDAYS)
    second_count = await add_holidays(session, administrator, HOLIDAYS)

    assert (first_count, second_count) == (1, 0)


async def test_removing_an_unknown_holiday_raises_not_found(session, administrator):
    with pytest.raises(NotFoundError):
        await remove_holiday(session, administrator, WEDNESDAY)


async def test_holidays_are_listed_by_year(leave, session, organization, employee):
    await create_holiday(session, organization, "2027-12-31")
    await create_holiday(session, organization, "2028-01-01", "New Year")

    assert (await leave.get(employee, "/holidays", year=2028)).json() == [
        {"date": "2028-01-01", "name": "New Year"}
    ]

"""Seeded random sequences of leave operations, with the invariants checked after each one."""

from collections import Counter
from datetime import date, timedelta
from decimal import Decimal
from itertools import pairwise
from random import Random

import pytest
from sqlalchemy import select

from countersign.core.dates import list_dates
from countersign.leave.holidays import add_holidays, remove_holiday
from countersign.leave.models import ACTIVE_STATUSES, Holiday, LeaveBalance, LeaveRequest
from tests.leave.factories import create_balance, create_leave_type

OPERATION_COUNT = 80
# Around New Year, so that requests span two balances.
FIRST_DATE = date(2027, 12, 20)
DATE_COUNT = 24


def choose_date(random):
    return FIRST_DATE + timedelta(days=random.randrange(DATE_COUNT))


async def list_active_requests(session):
    statement = select(LeaveRequest.__table__).where(LeaveRequest.status.in_(ACTIVE_STATUSES))
    return (await session.execute(statement.order_by(LeaveRequest.start_date))).all()


async def submit_random_request(random, leave, employee, leave_types):
    start = choose_date(random)
    end = start + timedelta(days=random.choice([0, 0, 1, 3, 8]))
    leave_type_id = str(random.choice(leave_types).id)
    half_day = start == end and random.random() < 0.5
    return await leave.submit(employee, str(start), str(end), leaveTypeId=leave_type_id, halfDay=half_day)


async def act_on_request(random, leave, request_id, *, employee, manager):
    actions = [
        lambda: leave.decide(manager, request_id),
        lambda: leave.decide(manager, request_id, "decline", "No"),
        lambda: leave.cancel(employee, request_id),
        lambda: leave.request_withdrawal(employee, request_id),
        lambda: leave.cancel_withdrawal(employee, request_id),
        lambda: leave.decide_withdrawal(manager, request_id),
        lambda: leave.decide_withdrawal(manager, request_id, "decline", "No"),
    ]
    return await random.choices(actions, weights=[4, 1, 1, 4, 1, 4, 1])[0]()


async def toggle_holiday(session_factory, administrator, day):
    async with session_factory() as session:
        if not await add_holidays(session, administrator, [(day, "Closure")]):
            await remove_holiday(session, administrator, day)
        await session.commit()


async def assert_invariants(session):
    requests = await list_active_requests(session)
    holiday_dates = set(await session.scalars(select(Holiday.date)))
    expected_days = Counter()
    for request in requests:
        dates = list_dates(start=request.start_date, end=request.end_date)
        counted_dates = [day for day in dates if day.isoweekday() <= 5 and day not in holiday_dates]
        day_length = Decimal("0.5") if request.half_day else 1
        assert request.days == len(counted_dates) * day_length > 0
        for day in counted_dates:
            expected_days[request.leave_type_id, day.year, request.status] += day_length

    for balance in await session.execute(select(LeaveBalance.__table__)):
        assert balance.used == expected_days[balance.leave_type_id, balance.year, "approved"]
        assert balance.pending == expected_days[balance.leave_type_id, balance.year, "pending"]
    assert all(earlier.end_date < later.start_date for earlier, later in pairwise(requests))


@pytest.mark.parametrize("seed", range(4))
async def test_balances_equal_the_sums_of_the_requests(
    leave, session, session_factory, organization, employee, manager, administrator, leave_type, seed
):
    random = Random(seed)
    leave_types = [leave_type, await create_leave_type(session, organization, name="Sick leave")]
    for balance_type in leave_types:
        for year in (2027, 2028):
            await create_balance(session, employee, balance_type, entitled=5, year=year)

    for _ in range(OPERATION_COUNT):
        request_ids = [request.id for request in await list_active_requests(session)]
        operation = random.choices(["submit", "act", "toggle_holiday"], weights=[3, 10, 1])[0]
        if operation == "toggle_holiday":
            await toggle_holiday(session_factory, administrator, choose_date(random))
        elif operation == "act" and request_ids:
            await act_on_request(
                random, leave, random.choice(request_ids), employee=employee, manager=manager
            )
        else:
            await submit_random_request(random, leave, employee, leave_types)

        await assert_invariants(session)

    assert "withdrawn" in set(await session.scalars(select(LeaveRequest.status)))

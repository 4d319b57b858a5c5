"""Each request runs on its own connection, and commits."""

import asyncio
from datetime import date
from uuid import UUID, uuid4

import pytest

from countersign.delegations.resolution import load_approver_resolver
from countersign.leave.holidays import add_holidays
from countersign.leave.schemas import LeaveDecision, LeaveSubmission
from countersign.leave.submission import submit_leave_request
from countersign.leave.withdrawal import decide_withdrawal
from tests.leave.factories import create_balance
from tests.locks import wait_until_blocked

pytestmark = pytest.mark.usefixtures("real_commits")

WEEK = ("2027-06-07", "2027-06-11")
HOLIDAYS = [(date(2027, 6, 9), "Founders' Day")]


@pytest.fixture(autouse=True)
async def committed_users(session, leave, colleague, administrator):
    await session.commit()


async def gather_status_codes(*requests):
    return sorted(response.status_code for response in await asyncio.gather(*requests))


async def commit_holidays(session_factory, administrator):
    async with session_factory() as session:
        await add_holidays(session, administrator, HOLIDAYS)
        await session.commit()


async def test_simultaneous_requests_never_overdraw(leave, session, employee, leave_type):
    await create_balance(session, employee, leave_type, entitled=3)
    await session.commit()

    status_codes = await gather_status_codes(
        *(
            leave.submit(employee, f"2027-06-{day:02}", f"2027-06-{day + 1:02}")
            for day in (7, 9, 14, 16, 21, 23)
        )
    )

    assert status_codes == [200] + [422] * 5
    assert (await leave.get_balance(employee))["available"] == "1"


async def test_simultaneous_requests_never_overlap(leave, employee):
    assert await gather_status_codes(*(leave.submit(employee) for _ in range(8))) == [200] + [422] * 7


async def test_simultaneous_retries_charge_once(leave, employee):
    request_id = str(uuid4())

    status_codes = await gather_status_codes(*(leave.submit(employee, id=request_id) for _ in range(8)))

    assert status_codes == [200] * 8
    assert (await leave.get_balance(employee))["pending"] == "2"


async def test_one_id_sent_by_two_users_has_one_owner(leave, employee, colleague):
    request_id = str(uuid4())

    status_codes = await gather_status_codes(
        leave.submit(employee, id=request_id), leave.submit(colleague, id=request_id)
    )

    assert status_codes == [200, 404]


async def test_approve_against_cancel_has_one_winner(leave, employee, manager):
    approval_count = 0
    for day in ("2027-06-07", "2027-06-08", "2027-06-09", "2027-06-10", "2027-06-11"):
        request_id = await leave.create_pending(employee, day, day)

        approval, cancellation = await asyncio.gather(
            leave.decide(manager, request_id), leave.cancel(employee, request_id)
        )

        assert {approval.status_code, cancellation.status_code} == {200, 409}
        approval_count += approval.is_success
    balance = await leave.get_balance(employee)
    assert (balance["used"], balance["pending"]) == (str(approval_count), "0")


async def test_simultaneous_confirmations_return_the_days_once(leave, employee, manager):
    await leave.create_approved(employee, manager, "2027-07-05", "2027-07-09")
    request_id = await leave.create_approved(employee, manager)
    await leave.request_withdrawal(employee, request_id)

    status_codes = await gather_status_codes(
        *(leave.decide_withdrawal(manager, request_id) for _ in range(8))
    )

    assert status_codes == [200] + [409] * 7
    assert (await leave.get_balance(employee))["used"] == "5"


async def test_submission_waits_for_an_uncommitted_holiday(leave, session, employee, administrator):
    await add_holidays(session, administrator, HOLIDAYS)

    submission = asyncio.create_task(leave.submit(employee, *WEEK))
    await wait_until_blocked(session)
    await session.commit()

    assert (await submission).json()["days"] == "4"


async def test_recount_waits_for_an_uncommitted_submission(
    leave, session, session_factory, employee, administrator
):
    submission = LeaveSubmission.model_validate({"id": uuid4(), **leave.build_period(*WEEK)})
    resolver = await load_approver_resolver(session, employee.organization)
    await submit_leave_request(session, employee, submission, resolver)

    recount = asyncio.create_task(commit_holidays(session_factory, administrator))
    await wait_until_blocked(session)
    await session.commit()
    await recount

    assert (await leave.get_balance(employee))["pending"] == "4"


async def test_withdrawal_waits_for_an_uncommitted_recount(leave, session, employee, manager, administrator):
    request_id = await leave.create_approved(employee, manager, *WEEK)
    await leave.request_withdrawal(employee, request_id)
    await add_holidays(session, administrator, HOLIDAYS)

    confirmation = asyncio.create_task(leave.decide_withdrawal(manager, request_id))
    await wait_until_blocked(session)
    await session.commit()

    assert (await confirmation).status_code == 200
    assert await leave.get_balance(employee) == {"used": "0", "pending": "0", "available": "25"}


async def test_recount_waits_for_an_uncommitted_withdrawal(
    leave, session, session_factory, employee, manager, administrator
):
    request_id = await leave.create_approved(employee, manager, *WEEK)
    await leave.request_withdrawal(employee, request_id)
    resolver = await load_approver_resolver(session, manager.organization)
    await decide_withdrawal(session, manager, UUID(request_id), LeaveDecision(action="approve"), resolver)

    recount = asyncio.create_task(commit_holidays(session_factory, administrator))
    await wait_until_blocked(session)
    await session.commit()
    await recount

    assert await leave.get_balance(employee) == {"used": "0", "pending": "0", "available": "25"}

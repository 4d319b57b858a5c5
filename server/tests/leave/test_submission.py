from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from countersign.leave.models import LeaveRequest
from tests.factories import create_user
from tests.leave.factories import create_balance, create_leave_type


async def test_submission_reserves_the_days(leave, employee):
    await leave.create_pending(employee)

    assert await leave.get_balance(employee) == {"used": "0", "pending": "2", "available": "23"}


async def test_submission_waits_with_the_manager(leave, employee, manager):
    request = (await leave.submit(employee)).json()

    assert (request["status"], request["waitingWith"]["id"]) == ("pending", str(manager.id))


@pytest.mark.parametrize("time_zone", ["America/Toronto", "Pacific/Auckland"])
async def test_dates_do_not_depend_on_the_time_zone(leave, session, organization, employee, time_zone):
    organization.time_zone = time_zone
    await session.flush()

    request_id = await leave.create_pending(employee, "2027-06-14", "2027-06-14")

    request = await leave.get_request(employee, request_id)
    assert (request["start"], request["end"]) == ("2027-06-14", "2027-06-14")


async def test_exceeded_balance_is_refused_with_the_numbers(leave, session, employee, leave_type):
    await create_balance(session, employee, leave_type, entitled=2)

    error = (await leave.submit(employee, "2027-06-07", "2027-06-09")).json()

    assert error["code"] == "insufficient_balance"
    assert error["details"] == {"leaveTypeName": "Annual leave", "year": 2027, "days": "3", "available": "2"}


async def test_whole_balance_can_be_requested(leave, session, employee, leave_type):
    await create_balance(session, employee, leave_type, entitled=2)

    assert (await leave.submit(employee)).status_code == 200


async def test_missing_balance_of_a_touched_year_is_zero(leave, employee):
    response = await leave.submit(employee, "2027-12-29", "2028-01-05")

    assert response.json()["details"]["year"] == 2028
    assert (await leave.get_balance(employee))["pending"] == "0"


async def test_each_year_is_charged_its_own_days(leave, session, employee, leave_type):
    await create_balance(session, employee, leave_type, year=2028)

    await leave.create_pending(employee, "2027-12-29", "2028-01-04")

    assert (await leave.get_balance(employee, 2027))["pending"] == "3"
    assert (await leave.get_balance(employee, 2028))["pending"] == "2"


async def test_overlap_across_leave_types_is_refused_with_the_dates(
    leave, session, organization, employee, manager
):
    sick_leave = await create_leave_type(session, organization, name="Sick leave")
    await create_balance(session, employee, sick_leave)
    await leave.create_approved(employee, manager)

    error = (await leave.submit(employee, "2027-06-08", "2027-06-09", leaveTypeId=str(sick_leave.id))).json()

    assert (error["code"], error["details"]) == (
        "leave_overlap",
        {"start": "2027-06-07", "end": "2027-06-08"},
    )


async def test_overlap_with_the_last_date_of_the_longest_request_is_refused(
    leave, session, employee, leave_type
):
    await create_balance(session, employee, leave_type, entitled=300)
    await create_balance(session, employee, leave_type, entitled=300, year=2028)
    await leave.create_pending(employee, "2027-01-04", "2028-01-04")

    assert (await leave.submit(employee, "2028-01-04", "2028-01-04")).json()["code"] == "leave_overlap"


async def test_database_refuses_overlapping_requests(leave, session, employee):
    await leave.create_pending(employee)
    await leave.create_pending(employee, "2027-06-09", "2027-06-10")

    with pytest.raises(IntegrityError, match="ex_leave_requests_active_dates"):
        await session.execute(update(LeaveRequest).values(start_date=date(2027, 6, 7)))


async def test_cancelled_dates_can_be_requested_again(leave, employee):
    await leave.cancel(employee, await leave.create_pending(employee, "2027-07-12", "2027-07-16"))

    assert (await leave.submit(employee, "2027-07-12", "2027-07-16")).json()["days"] == "5"


async def test_repeated_submission_charges_once(leave, employee):
    first = (await leave.submit(employee, reason="Wedding")).json()

    second = (await leave.submit(employee, id=first["id"], reason="Wedding")).json()

    assert second == first
    assert (await leave.get_balance(employee))["pending"] == "2"


async def test_same_id_with_different_content_returns_409(leave, employee):
    request_id = await leave.create_pending(employee)

    assert (await leave.submit(employee, id=request_id, reason="Changed")).status_code == 409


async def test_another_users_id_returns_404(leave, employee, colleague):
    request_id = await leave.create_pending(employee)

    assert (await leave.submit(colleague, id=request_id)).status_code == 404


@pytest.mark.parametrize("key", ["days", "status", "userId"])
async def test_server_owned_values_are_refused(leave, employee, key):
    assert (await leave.submit(employee, **{key: str(uuid4())})).status_code == 422


async def test_inactive_manager_is_replaced_by_the_fallback_approver(
    leave, session, organization, employee, manager, administrator
):
    manager.is_active = False
    organization.fallback_approver_id = administrator.id
    await session.flush()

    assert (await leave.submit(employee)).json()["waitingWith"]["id"] == str(administrator.id)


async def test_no_manager_and_no_fallback_returns_no_approver(leave, session, manager, leave_type):
    await create_balance(session, manager, leave_type)

    assert (await leave.submit(manager)).json()["code"] == "no_approver"


async def test_fallback_approver_is_not_their_own_decider(leave, session, organization, manager, leave_type):
    organization.fallback_approver_id = manager.id
    await create_balance(session, manager, leave_type)

    assert (await leave.submit(manager)).json()["code"] == "no_approver"


async def test_inactive_fallback_approver_is_not_a_decider(leave, session, organization, manager, leave_type):
    organization.fallback_approver_id = (await create_user(session, organization, is_active=False)).id
    await create_balance(session, manager, leave_type)

    assert (await leave.submit(manager)).json()["code"] == "no_approver"

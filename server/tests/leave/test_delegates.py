from datetime import UTC, date, datetime

import pytest
import time_machine

from tests.delegations.factories import create_delegation
from tests.factories import create_user
from tests.forms.factories import create_published_form
from tests.leave.factories import create_balance

BEFORE_LEAVE = datetime(2027, 6, 1, tzinfo=UTC)
DURING_LEAVE = datetime(2027, 6, 8, tzinfo=UTC)
AFTER_LEAVE = datetime(2027, 6, 9, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(BEFORE_LEAVE) as clock:
        yield clock


@pytest.fixture
async def director(session, organization, manager, leave_type):
    director = await create_user(session, organization, name="Test Director")
    manager.manager_id = director.id
    await create_balance(session, manager, leave_type)
    return director


async def get_offer(leave, user):
    return (await leave.get(user, "/leave/delegate-offer")).json()


async def test_manager_is_offered_their_own_manager(leave, manager, director):
    assert (await get_offer(leave, manager))["suggestedDelegate"]["id"] == str(director.id)


async def test_user_who_approves_nothing_gets_no_offer(leave, employee):
    assert await get_offer(leave, employee) == {"isApprover": False, "suggestedDelegate": None}


async def test_approved_leave_passes_waiting_requests_to_the_delegate(
    leave, clock, employee, manager, director
):
    request_id = await leave.create_pending(employee)
    await leave.create_approved(manager, director, delegateId=str(director.id))

    clock.move_to(DURING_LEAVE)

    assert await leave.list_inbox_ids(director) == [request_id]
    assert await leave.list_inbox_ids(manager) == []


async def test_undecided_requests_return_after_the_leave(leave, clock, employee, manager, director):
    await leave.create_approved(manager, director, delegateId=str(director.id))
    clock.move_to(DURING_LEAVE)
    request_id = await leave.create_pending(employee)

    clock.move_to(AFTER_LEAVE)

    assert await leave.list_inbox_ids(manager) == [request_id]
    assert await leave.list_inbox_ids(director) == []


async def test_pending_leave_delegates_nothing(leave, clock, employee, manager, director):
    request_id = await leave.create_pending(employee)
    await leave.create_pending(manager, delegateId=str(director.id))

    clock.move_to(DURING_LEAVE)

    assert await leave.list_inbox_ids(manager) == [request_id]


async def test_withdrawal_ends_the_delegation(leave, manager, director):
    request_id = await leave.create_approved(manager, director, delegateId=str(director.id))
    await leave.request_withdrawal(manager, request_id)

    await leave.decide_withdrawal(director, request_id)

    assert (await leave.get(manager, "/delegations")).json()["outgoing"] == []


async def test_delegate_decides_on_behalf_of_the_manager(leave, session, employee, manager, director):
    await create_delegation(session, delegator=manager, delegate=director)

    request = await leave.get_request(employee, await leave.create_approved(employee, director))

    assert (request["decider"]["name"], request["onBehalfOf"]["name"]) == (director.name, manager.name)


async def test_absent_manager_cannot_decide(leave, session, employee, manager, director):
    await create_delegation(session, delegator=manager, delegate=director)

    assert (await leave.decide(manager, await leave.create_pending(employee))).status_code == 403


async def test_delegates_own_request_goes_to_the_next_manager(leave, session, employee, manager, director):
    await create_delegation(session, delegator=manager, delegate=employee)

    request_id = await leave.create_pending(employee)

    assert await leave.list_inbox_ids(director) == [request_id]
    assert await leave.list_inbox_ids(employee) == []


async def test_delegate_who_delegates_back_is_refused(leave, session, manager, director):
    await create_delegation(session, delegator=director, delegate=manager, end_date=date(2027, 6, 7))

    assert (await leave.submit(manager, delegateId=str(director.id))).json()["code"] == "delegation_loop"


async def test_user_named_in_a_form_is_an_approver(leave, session, employee):
    await create_published_form(session, employee, chain=["manager", employee])

    assert (await get_offer(leave, employee))["isApprover"] is True

from datetime import datetime
from unittest.mock import ANY

import pytest

from countersign.core.clock import get_now


@pytest.fixture
async def request_id(leave, employee, manager):
    """An approved request whose withdrawal awaits the manager."""
    request_id = await leave.create_approved(employee, manager)
    (await leave.request_withdrawal(employee, request_id, "Trip cancelled")).raise_for_status()
    return request_id


@pytest.mark.usefixtures("request_id")
async def test_days_stay_used_until_the_withdrawal_is_confirmed(leave, employee):
    assert (await leave.get_balance(employee))["used"] == "2"


async def test_withdrawal_reaches_the_managers_inbox(leave, manager, request_id):
    assert await leave.list_inbox_ids(manager) == [request_id]


async def test_confirmation_returns_the_days_once(leave, employee, manager, request_id):
    first = await leave.decide_withdrawal(manager, request_id)
    second = await leave.decide_withdrawal(manager, request_id)

    assert (first.json()["status"], second.status_code) == ("withdrawn", 409)
    assert await leave.get_balance(employee) == {"used": "0", "pending": "0", "available": "25"}


async def test_withdrawn_dates_can_be_requested_again(leave, employee, manager, request_id):
    await leave.decide_withdrawal(manager, request_id)

    assert (await leave.submit(employee)).status_code == 200


async def test_declined_withdrawal_keeps_the_leave(leave, employee, manager, request_id):
    request = (await leave.decide_withdrawal(manager, request_id, "decline", "Cover is booked")).json()

    assert (request["status"], request["withdrawal"]["comment"]) == ("approved", "Cover is booked")
    assert (await leave.get_balance(employee))["used"] == "2"


async def test_declining_a_withdrawal_needs_a_comment(leave, manager, request_id):
    assert (await leave.decide_withdrawal(manager, request_id, "decline")).json()[
        "code"
    ] == "comment_required"


async def test_withdrawal_can_be_requested_again_after_a_decline(leave, employee, manager, request_id):
    await leave.decide_withdrawal(manager, request_id, "decline", "Cover is booked")

    withdrawal = (await leave.request_withdrawal(employee, request_id)).json()["withdrawal"]

    assert withdrawal == {
        "status": "pending",
        "reason": None,
        "requestedAt": ANY,
        "decider": None,
        "decidedAt": None,
        "comment": None,
    }


async def test_decided_withdrawal_keeps_the_time_of_its_request(leave, employee, manager):
    request_id = await leave.create_approved(employee, manager)
    time_before = get_now()
    await leave.request_withdrawal(employee, request_id)
    time_after = get_now()

    withdrawal = (await leave.decide_withdrawal(manager, request_id)).json()["withdrawal"]

    assert time_before <= datetime.fromisoformat(withdrawal["requestedAt"]) <= time_after


async def test_repeated_withdrawal_request_keeps_the_first(leave, employee, request_id):
    response = await leave.request_withdrawal(employee, request_id)

    assert response.json()["withdrawal"]["reason"] == "Trip cancelled"


async def test_stale_approval_does_not_confirm_a_withdrawal(leave, manager, request_id):
    assert (await leave.decide(manager, request_id)).status_code == 409


async def test_requester_cannot_confirm_their_own_withdrawal(leave, employee, request_id):
    assert (await leave.decide_withdrawal(employee, request_id)).status_code == 403


async def test_cancelled_withdrawal_leaves_the_inbox(leave, employee, manager, request_id):
    await leave.cancel_withdrawal(employee, request_id)

    assert await leave.list_inbox_ids(manager) == []


async def test_pending_request_cannot_be_withdrawn(leave, employee):
    response = await leave.request_withdrawal(employee, await leave.create_pending(employee))

    assert response.json()["code"] == "not_withdrawable"

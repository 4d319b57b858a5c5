from uuid import uuid4

import pytest

from tests.attachment_api.api import upload_to_leave
from tests.delegations.factories import create_delegation
from tests.factories import create_organization, create_user

ACTIONS = ("canDecide", "canCancel", "canWithdraw", "canCancelWithdrawal")


async def get_status_code(leave, user, request_id):
    return (await leave.get(user, f"/leave/requests/{request_id}")).status_code


async def list_actions(leave, user, request_id):
    request = await leave.get_request(user, request_id)
    return [action for action in ACTIONS if request[action]]


@pytest.mark.parametrize("suffix", ["", "/calendar"])
async def test_colleague_gets_404(leave, employee, manager, colleague, suffix):
    request_id = await leave.create_approved(employee, manager)

    assert (await leave.get(colleague, f"/leave/requests/{request_id}{suffix}")).status_code == 404


async def test_administrator_gets_404(leave, employee, administrator):
    assert await get_status_code(leave, administrator, await leave.create_pending(employee)) == 404


async def test_other_organization_gets_404(leave, session, employee):
    outsider = await create_user(session, await create_organization(session))

    assert await get_status_code(leave, outsider, await leave.create_pending(employee)) == 404


async def test_delegate_gets_404_for_a_request_decided_earlier(
    leave, session, employee, manager, administrator
):
    request_id = await leave.create_approved(employee, manager)
    await create_delegation(session, delegator=manager, delegate=administrator)

    assert await get_status_code(leave, administrator, request_id) == 404


async def test_past_decider_sees_the_request_without_the_balance(
    leave, session, employee, manager, colleague
):
    request_id = await leave.create_approved(employee, manager)
    employee.manager_id = colleague.id
    await session.flush()

    assert (await leave.get_request(manager, request_id))["balances"] == []


async def test_decider_sees_the_requesters_balance(leave, employee, manager):
    request = await leave.get_request(manager, await leave.create_pending(employee))

    assert [(balance["year"], balance["available"]) for balance in request["balances"]] == [(2027, "23")]


async def test_actions_on_a_pending_request(leave, employee, manager):
    request_id = await leave.create_pending(employee)

    assert await list_actions(leave, employee, request_id) == ["canCancel"]
    assert await list_actions(leave, manager, request_id) == ["canDecide"]


async def test_actions_on_an_approved_request(leave, employee, manager):
    request_id = await leave.create_approved(employee, manager)

    assert await list_actions(leave, employee, request_id) == ["canWithdraw"]
    assert await list_actions(leave, manager, request_id) == []


async def test_actions_on_a_pending_withdrawal(leave, employee, manager):
    request_id = await leave.create_approved(employee, manager)
    await leave.request_withdrawal(employee, request_id)

    assert await list_actions(leave, employee, request_id) == ["canCancelWithdrawal"]
    assert await list_actions(leave, manager, request_id) == ["canDecide"]


async def upload_note(client, user, request_id):
    return (await upload_to_leave(client, user, request_id)).raise_for_status().json()["id"]


async def test_attachment_is_visible_like_its_request(leave, client, employee, manager, colleague):
    request_id = str(uuid4())
    path = f"/attachments/{await upload_note(client, employee, request_id)}"

    await leave.create_pending(employee, id=request_id)

    assert (await leave.get(manager, path)).status_code == 200
    assert (await leave.get(colleague, path)).status_code == 404


async def test_another_users_upload_is_not_linked(leave, client, employee, colleague):
    request_id = str(uuid4())
    await upload_note(client, colleague, request_id)

    assert (await leave.submit(employee, id=request_id)).json()["attachment"] is None

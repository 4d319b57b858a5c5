"""An administrator's change against a simultaneous request. Each request has its own connection."""

import asyncio
from uuid import UUID

import pytest
from sqlalchemy import select

from countersign.administration.leave.types import delete_leave_type
from countersign.administration.people.access import DeactivationInput, deactivate_person
from countersign.administration.people.editing import PersonInput, update_person
from countersign.devices.models import Device
from tests.factories import create_user
from tests.flows.api import list_approver_names, post_action
from tests.flows.factories import create_draft, create_pending_flow, decide_pending_step
from tests.forms.factories import create_published_form
from tests.locks import wait_until_blocked
from tests.workspace.browser import get_text

pytestmark = pytest.mark.usefixtures("real_commits")


async def test_submit_during_a_change_of_manager_goes_to_the_new_manager(
    client, session, administrator, employee, successor
):
    draft = await create_draft(session, employee)
    await session.commit()
    person = PersonInput(name=employee.name, email=employee.email, manager=successor.email)
    await update_person(session, administrator, employee.id, person)
    submission = asyncio.create_task(post_action(client, employee, draft, "submit"))
    await wait_until_blocked(session)

    await session.commit()

    assert list_approver_names((await submission).raise_for_status().json()["steps"]) == ["Test Successor"]


async def test_submit_during_a_deactivation_routes_around_that_user(
    client, session, organization, administrator, employee, manager
):
    finance = await create_user(session, organization, manager=manager)
    form = await create_published_form(session, manager, chain=[finance])
    draft = await create_draft(session, employee, form)
    await session.commit()
    await deactivate_person(session, administrator, finance.id, DeactivationInput())
    submission = asyncio.create_task(post_action(client, employee, draft, "submit"))
    await wait_until_blocked(session)

    await session.commit()

    assert (await submission).json()["steps"][0]["routingReason"] == "deactivated_to_manager"


async def test_submit_does_not_deadlock_with_the_deactivation_of_the_manager(
    browser, client, session, organization, manager, successor
):
    # The lowest id: a submit that locked users in id order would hold this row and wait for the manager's.
    report = await create_user(session, organization, id=UUID(int=1), manager=manager)
    draft = await create_draft(session, report)
    await session.commit()
    # This lock pauses the deactivation after it locks the manager, and before it moves their reports.
    await session.execute(select(Device).where(Device.user_id == manager.id).with_for_update())
    deactivation = asyncio.create_task(
        browser.post(f"/people/{manager.id}/deactivate", new_manager=successor.email)
    )
    await wait_until_blocked(session)
    submission = asyncio.create_task(post_action(client, report, draft, "submit"))
    await wait_until_blocked(session, connection_count=2)

    await session.commit()

    responses = await asyncio.gather(deactivation, submission)
    assert [response.status_code for response in responses] == [200, 200]


async def test_reassignment_does_not_move_the_step_after_a_simultaneous_approval(
    browser, session, employee, manager, successor
):
    form = await create_published_form(session, manager, chain=["manager", manager])
    flow = await create_pending_flow(session, employee, form)
    await session.commit()
    values = {"approver": successor.email, "comment": "Away", "assigned_at": flow.assigned_at.isoformat()}
    await decide_pending_step(session, flow, manager)
    reassignment = asyncio.create_task(browser.post(f"/records/flows/{flow.id}/reassign", **values))
    await wait_until_blocked(session)

    await session.commit()

    assert "has just moved on" in get_text(await reassignment)


async def test_leave_submitted_during_the_deletion_of_its_type_is_refused(
    leave, session, administrator, employee, leave_type
):
    await session.commit()
    await delete_leave_type(session, administrator, leave_type.id)
    submission = asyncio.create_task(leave.submit(employee))
    await wait_until_blocked(session)

    await session.commit()

    assert (await submission).json()["code"] == "unknown_leave_type"


async def test_balance_changed_during_the_deletion_of_its_type_is_refused(
    browser, session, administrator, employee, leave_type
):
    await session.commit()
    await delete_leave_type(session, administrator, leave_type.id)
    values = {"leave_type_id": leave_type.id, "operation": "set", "days": "5"}
    change = asyncio.create_task(browser.post(f"/leave/balances/{employee.id}", **values))
    await wait_until_blocked(session)

    await session.commit()

    assert (await change).status_code == 404

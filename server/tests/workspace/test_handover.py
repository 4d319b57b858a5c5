"""Waiting leave when an administrator's change gives it another decider."""

import pytest

from countersign.realtime.events import EventType
from tests.flows.api import list_notification_kinds
from tests.workspace.browser import get_text

REFUSAL_TEXT = "Nobody would be left to decide the leave of Test Employee"


@pytest.fixture
async def request_id(leave, employee):
    return await leave.create_pending(employee)


async def set_manager(browser, user, reference):
    return await browser.post(f"/people/{user.id}", name=user.name, email=user.email, manager=reference)


async def set_fallback_approver(browser, reference):
    return await browser.post("/organization", name="Alder", time_zone="UTC", fallback_approver=reference)


@pytest.fixture
async def fallback_request_id(leave, session, organization, employee, manager):
    """A pending request that manager decides as the fallback approver."""
    employee.manager_id = None
    organization.fallback_approver_id = manager.id
    await session.flush()
    return await leave.create_pending(employee)


@pytest.mark.usefixtures("request_id")
async def test_new_manager_is_notified(browser, session, employee, successor):
    await set_manager(browser, employee, successor.email)

    assert await list_notification_kinds(session, successor) == ["leave_submitted"]


@pytest.mark.usefixtures("request_id")
async def test_imported_manager_is_notified(browser, session, employee, successor):
    await browser.import_file("people", f"Email,Manager\n{employee.email},{successor.email}\n")

    assert await list_notification_kinds(session, successor) == ["leave_submitted"]


@pytest.mark.usefixtures("request_id")
async def test_successor_of_a_deactivated_manager_is_notified(browser, session, manager, successor):
    await browser.post(f"/people/{manager.id}/deactivate", new_manager=successor.email)

    assert await list_notification_kinds(session, successor) == ["leave_submitted"]


@pytest.mark.usefixtures("fallback_request_id")
async def test_new_fallback_approver_is_notified(browser, session, successor):
    await set_fallback_approver(browser, successor.email)

    assert await list_notification_kinds(session, successor) == ["leave_submitted"]


async def test_new_manager_is_notified_of_a_waiting_withdrawal(
    browser, leave, session, employee, manager, successor
):
    await leave.request_withdrawal(employee, await leave.create_approved(employee, manager))

    await set_manager(browser, employee, successor.email)

    assert await list_notification_kinds(session, successor) == ["leave_withdrawal_requested"]


@pytest.mark.usefixtures("request_id")
async def test_unchanged_decider_is_not_notified_again(browser, session, employee, manager):
    await set_manager(browser, employee, manager.email)

    assert await list_notification_kinds(session, manager) == ["leave_submitted"]


@pytest.mark.usefixtures("request_id")
async def test_requester_and_both_managers_receive_the_event(
    browser, published_events, employee, manager, successor
):
    published_events.clear()

    await set_manager(browser, employee, successor.email)

    (event,) = [event for event in published_events if event.type is EventType.LEAVE_CHANGED]
    assert set(event.recipient_ids) == {employee.id, manager.id, successor.id}


@pytest.mark.usefixtures("request_id")
async def test_removing_the_only_decider_is_refused(browser, employee):
    assert REFUSAL_TEXT in get_text(await set_manager(browser, employee, ""))


@pytest.mark.usefixtures("fallback_request_id")
async def test_removing_the_deciding_fallback_approver_is_refused(browser):
    assert REFUSAL_TEXT in get_text(await set_fallback_approver(browser, ""))


async def test_refused_deactivation_leaves_the_request_with_its_decider(browser, leave, manager, request_id):
    await browser.post(f"/people/{manager.id}/deactivate")

    assert await leave.list_inbox_ids(manager) == [request_id]

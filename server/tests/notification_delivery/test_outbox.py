import asyncio
from uuid import uuid4

import pytest

from countersign.core.clock import get_now
from countersign.notification_delivery.outbox import CLAIM_DURATION, send_due_mail
from countersign.notifications.creation import MAIL_DELAY
from countersign.notifications.queries import set_notifications_read
from dev.ports import find_free_port
from tests.flows.factories import create_pending_flow, decide_pending_step
from tests.leave.api import LeaveApi
from tests.leave.factories import create_balance, create_leave_type
from tests.notification_delivery.factories import notify_user


@pytest.fixture
def run_outbox(session, session_factory, settings, time_machine):
    async def run_after(delay):
        await session.commit()
        time_machine.move_to(get_now() + delay)
        async with session_factory() as task_session:
            await send_due_mail(task_session, settings)

    return run_after


def get_recipients(mail_server):
    return [message["To"] for message in mail_server.messages]


async def test_unread_notification_is_mailed_with_its_deep_link(session, manager, mail_server, run_outbox):
    flow_id = uuid4()
    await notify_user(session, manager, ref_id=flow_id)

    await run_outbox(MAIL_DELAY)

    [message] = mail_server.messages
    assert (message["To"], message["Subject"]) == (manager.email, "Expense claim #1042 was approved")
    assert f"countersign://flows/{flow_id}" in message.get_content()


async def test_notification_is_not_mailed_before_the_delay(session, manager, mail_server, run_outbox):
    await notify_user(session, manager)

    await run_outbox(MAIL_DELAY / 2)

    assert mail_server.messages == []


async def test_notification_is_mailed_once(session, manager, mail_server, run_outbox):
    await notify_user(session, manager)

    await run_outbox(MAIL_DELAY)
    await run_outbox(CLAIM_DURATION)

    assert len(mail_server.messages) == 1


async def test_read_notification_is_not_mailed(session, manager, mail_server, run_outbox):
    await notify_user(session, manager)
    await set_notifications_read(session, manager, None)

    await run_outbox(MAIL_DELAY)

    assert mail_server.messages == []


@pytest.mark.parametrize("attribute", ["is_notification_mail_enabled", "is_active"])
async def test_opted_out_or_inactive_user_gets_no_mail(session, manager, mail_server, run_outbox, attribute):
    await notify_user(session, manager)
    setattr(manager, attribute, False)

    await run_outbox(MAIL_DELAY)

    assert mail_server.messages == []


async def test_waiting_step_is_mailed_to_its_approver(session, employee, manager, mail_server, run_outbox):
    await create_pending_flow(session, employee)

    await run_outbox(MAIL_DELAY)

    assert get_recipients(mail_server) == [manager.email]


async def test_decided_step_is_not_mailed_to_its_approver(
    session, employee, manager, mail_server, run_outbox
):
    await decide_pending_step(session, await create_pending_flow(session, employee), manager)

    await run_outbox(MAIL_DELAY)

    assert get_recipients(mail_server) == [employee.email]


async def test_waiting_leave_request_is_mailed_to_its_decider(
    client, session, organization, employee, manager, mail_server, run_outbox
):
    leave_type = await create_leave_type(session, organization)
    await create_balance(session, employee, leave_type)
    await LeaveApi(client, leave_type).create_pending(employee)

    await run_outbox(MAIL_DELAY)

    assert get_recipients(mail_server) == [manager.email]


async def test_each_user_gets_one_mail_per_run(session, manager, employee, mail_server, run_outbox):
    for user in (manager, employee, manager):
        await notify_user(session, user)

    await run_outbox(MAIL_DELAY)

    assert get_recipients(mail_server) == [manager.email, employee.email]


async def test_mail_goes_out_after_an_smtp_outage(session, settings, manager, mail_server, run_outbox):
    await notify_user(session, manager)
    working_port, settings.smtp_port = settings.smtp_port, find_free_port()
    await run_outbox(MAIL_DELAY)

    settings.smtp_port = working_port
    await run_outbox(CLAIM_DURATION)

    assert get_recipients(mail_server) == [manager.email]


async def test_refused_address_does_not_block_other_users(
    session, manager, employee, mail_server, run_outbox
):
    await notify_user(session, manager)
    await notify_user(session, employee)
    mail_server.refusals[manager.email] = "450 Mailbox busy"

    await run_outbox(MAIL_DELAY)

    assert get_recipients(mail_server) == [employee.email]


@pytest.mark.parametrize(("reply", "expected_count"), [("450 Mailbox busy", 1), ("550 No such user", 0)])
async def test_only_a_temporary_refusal_is_retried(
    session, manager, mail_server, run_outbox, reply, expected_count
):
    await notify_user(session, manager)
    mail_server.refusals[manager.email] = reply
    await run_outbox(MAIL_DELAY)

    mail_server.refusals.clear()
    await run_outbox(CLAIM_DURATION)

    assert len(mail_server.messages) == expected_count


async def test_simultaneous_runs_send_one_mail(
    real_commits, session, session_factory, settings, manager, mail_server, time_machine
):
    await notify_user(session, manager)
    await session.commit()
    time_machine.move_to(get_now() + MAIL_DELAY)

    async with session_factory() as other_session:
        await asyncio.gather(send_due_mail(session, settings), send_due_mail(other_session, settings))

    assert len(mail_server.messages) == 1

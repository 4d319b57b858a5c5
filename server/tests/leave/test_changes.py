from sqlalchemy import select

from countersign.audit.models import AuditEntry
from countersign.notifications.models import Notification
from countersign.realtime.events import EventType
from tests.delegations.factories import create_delegation


async def list_notifications(session):
    statement = select(Notification.user_id, Notification.kind, Notification.outcome)
    return (await session.execute(statement.order_by(Notification.created_at))).all()


def get_last_recipient_ids(published_events):
    return set(
        [event for event in published_events if event.type is EventType.LEAVE_CHANGED][-1].recipient_ids
    )


async def test_each_transition_notifies_the_other_party(leave, session, employee, manager):
    request_id = await leave.create_approved(employee, manager)
    await leave.request_withdrawal(employee, request_id)
    await leave.decide_withdrawal(manager, request_id, "decline", "Cover is booked")

    assert await list_notifications(session) == [
        (manager.id, "leave_submitted", None),
        (employee.id, "leave_decided", "approved"),
        (manager.id, "leave_withdrawal_requested", None),
        (employee.id, "leave_withdrawal_decided", "declined"),
    ]


async def test_each_transition_is_audited(leave, session, employee, manager):
    await leave.cancel(employee, await leave.create_pending(employee))
    request_id = await leave.create_approved(employee, manager)
    await leave.request_withdrawal(employee, request_id)
    await leave.decide_withdrawal(manager, request_id)

    entries = await session.execute(
        select(AuditEntry.actor_id, AuditEntry.action).order_by(AuditEntry.created_at)
    )
    assert entries.all() == [
        (employee.id, "leave.submitted"),
        (employee.id, "leave.cancelled"),
        (employee.id, "leave.submitted"),
        (manager.id, "leave.approved"),
        (employee.id, "leave.withdrawal_requested"),
        (manager.id, "leave.withdrawal_approved"),
    ]


async def test_refused_submission_notifies_nobody(leave, session, employee):
    await leave.submit(employee, "2027-01-01", "2027-12-31")

    assert await list_notifications(session) == []


async def test_delegate_is_notified_in_place_of_the_manager(leave, session, employee, manager, administrator):
    await create_delegation(session, delegator=manager, delegate=administrator)

    await leave.create_pending(employee)

    assert await list_notifications(session) == [(administrator.id, "leave_submitted", None)]


async def test_event_skips_colleagues(leave, employee, manager, colleague, published_events):
    await leave.create_approved(employee, manager)

    assert get_last_recipient_ids(published_events) == {employee.id, manager.id}


async def test_cancellation_event_reaches_the_delegate(
    leave, session, employee, manager, administrator, published_events
):
    await create_delegation(session, delegator=manager, delegate=administrator)

    await leave.cancel(employee, await leave.create_pending(employee))

    assert administrator.id in get_last_recipient_ids(published_events)

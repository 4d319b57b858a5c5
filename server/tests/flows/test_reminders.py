from datetime import UTC, datetime

import pytest
import time_machine

from tests.flows.api import list_audit_actions, list_notification_kinds, post_action
from tests.flows.factories import create_completed_flow
from tests.responses import get_error


async def send_reminder(client, user, flow):
    return await post_action(client, user, flow, "remind")


async def test_reminder_is_audited(client, session, employee, pending_flow):
    await send_reminder(client, employee, pending_flow)

    assert await list_audit_actions(session, pending_flow) == ["flow.reminded", "flow.submitted"]


async def test_reminder_notifies_the_approver(client, session, employee, manager, pending_flow):
    await send_reminder(client, employee, pending_flow)

    assert await list_notification_kinds(session, manager) == ["step_assigned", "step_reminder"]


async def test_second_reminder_of_a_day_answers_429(client, employee, pending_flow):
    with time_machine.travel(datetime(2027, 6, 14, 9, tzinfo=UTC)):
        first_response = await send_reminder(client, employee, pending_flow)
        second_response = await send_reminder(client, employee, pending_flow)

    assert first_response.json()["canRemind"] is False
    assert get_error(second_response) == (429, "reminder_already_sent")


@pytest.mark.parametrize(("time_zone", "status_code"), [("Pacific/Auckland", 200), ("UTC", 429)])
async def test_day_changes_in_the_organizations_time_zone(
    client, session, organization, employee, pending_flow, time_zone, status_code
):
    organization.time_zone = time_zone
    await session.flush()
    with time_machine.travel(datetime(2027, 6, 14, 11, 59, tzinfo=UTC)):
        await send_reminder(client, employee, pending_flow)

    with time_machine.travel(datetime(2027, 6, 14, 12, 1, tzinfo=UTC)):
        response = await send_reminder(client, employee, pending_flow)

    assert response.status_code == status_code


async def test_only_the_initiator_can_remind(client, finance, pending_flow):
    assert get_error(await send_reminder(client, finance, pending_flow)) == (403, "not_initiator")


async def test_finished_flow_takes_no_reminder(client, session, employee, manager):
    flow = await create_completed_flow(session, employee, manager)

    assert get_error(await send_reminder(client, employee, flow)) == (409, "already_decided")

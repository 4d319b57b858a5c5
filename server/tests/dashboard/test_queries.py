from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from countersign.core.clock import get_now
from tests.factories import get_auth_headers
from tests.flows.factories import create_completed_flow, create_pending_flow
from tests.leave.factories import create_balance, create_leave_type


async def get_dashboard(client, user):
    return (await client.get("/dashboard", headers=get_auth_headers(user))).json()


async def test_new_organization_has_an_empty_dashboard(client, employee):
    dashboard = await get_dashboard(client, employee)

    assert dashboard["inboxCounts"] == {"flow": 0, "leave": 0}
    assert (dashboard["oldestInboxEntry"], dashboard["leaveBalance"]) == (None, None)


async def test_awaiting_tile_counts_steps_and_leave(client, leave, session, employee, manager):
    request_id = await leave.create_pending(employee)
    await create_pending_flow(session, employee)
    await create_pending_flow(session, employee)

    dashboard = await get_dashboard(client, manager)

    assert dashboard["inboxCounts"] == {"flow": 2, "leave": 1}
    assert dashboard["oldestInboxEntry"]["id"] == request_id


async def test_all_pending_flows_are_counted_and_the_newest_three_listed(client, session, employee):
    flow_ids = [str((await create_pending_flow(session, employee)).id) for _ in range(4)]

    dashboard = await get_dashboard(client, employee)

    assert dashboard["pendingFlowCount"] == 4
    assert [flow["id"] for flow in dashboard["flowsInProgress"]] == flow_ids[:0:-1]


async def test_completed_tile_agrees_with_the_list_that_it_opens(client, leave, session, employee, manager):
    for day_count in (29, 30):
        with time_machine.travel(get_now() - timedelta(days=day_count)):
            await create_completed_flow(session, employee, manager)

    dashboard = await get_dashboard(client, employee)

    page = await leave.get(
        employee, "/flows", scope="own", status="completed", startDate=dashboard["completedStartDate"]
    )
    assert dashboard["completedFlowCount"] == len(page.json()["items"]) == 1


async def test_leave_tile_shows_only_the_first_leave_type(client, leave, session, organization, employee):
    second_type = await create_leave_type(session, organization, name="Adoption leave", position=1)
    await create_balance(session, employee, second_type, entitled=10)

    with time_machine.travel(datetime(2027, 3, 1, tzinfo=UTC)):
        balance = (await get_dashboard(client, employee))["leaveBalance"]

    assert (balance["leaveTypeName"], balance["available"]) == ("Annual leave", "25")


@pytest.mark.parametrize(("flow_count", "expected_count"), [(3, 7), (4, 8)])
async def test_statement_count_of_an_initiator(
    client, session, employee, statements, flow_count, expected_count
):
    for _ in range(flow_count):
        await create_pending_flow(session, employee)
    statements.clear()

    dashboard = await get_dashboard(client, employee)

    assert (dashboard["pendingFlowCount"], len(statements)) == (flow_count, expected_count)


async def test_dashboard_of_an_approver_takes_seven_statements(
    client, session, employee, manager, statements
):
    await create_pending_flow(session, employee)
    await create_pending_flow(session, employee)
    statements.clear()

    await get_dashboard(client, manager)

    assert len(statements) == 7

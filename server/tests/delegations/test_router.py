import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from countersign.audit.models import AuditEntry
from countersign.core.clock import get_now, get_today
from countersign.notifications.models import Notification
from tests.delegations.factories import create_delegation
from tests.factories import create_organization, create_user, get_auth_headers


async def post_delegation(client, user, *, delegate, start_offset=0, end_offset=4):
    """The offsets count days from today."""
    today = get_today("UTC")
    body = {
        "delegateId": str(delegate.id),
        "start": str(today + timedelta(days=start_offset)),
        "end": str(today + timedelta(days=end_offset)),
    }
    return await client.post("/delegations", json=body, headers=get_auth_headers(user))


async def get_overview(client, user):
    return (await client.get("/delegations", headers=get_auth_headers(user))).json()


async def test_delegation_is_listed_for_both_users(client, manager, employee):
    created = (await post_delegation(client, manager, delegate=employee)).json()

    assert (await get_overview(client, manager))["outgoing"] == [created]
    assert (await get_overview(client, employee))["incoming"] == [created]


async def test_delegation_notifies_the_delegate(client, session, manager, employee):
    await post_delegation(client, manager, delegate=employee)

    notification = await session.scalar(select(Notification))
    assert (notification.user_id, notification.kind) == (employee.id, "delegation_assigned")


async def test_creating_and_ending_are_audited(client, session, manager, employee):
    created = (await post_delegation(client, manager, delegate=employee)).json()
    await client.delete(f"/delegations/{created['id']}", headers=get_auth_headers(manager))

    actions = await session.scalars(select(AuditEntry.action).order_by(AuditEntry.created_at))
    assert list(actions) == ["delegation.created", "delegation.ended"]


async def test_repeated_request_returns_the_same_delegation(client, manager, employee):
    first = await post_delegation(client, manager, delegate=employee)
    second = await post_delegation(client, manager, delegate=employee)

    assert second.json() == first.json()


async def test_overlapping_delegation_is_refused(client, manager, employee):
    await post_delegation(client, manager, delegate=employee)

    response = await post_delegation(client, manager, delegate=employee, start_offset=4, end_offset=6)

    assert response.json()["code"] == "delegation_overlap"


@pytest.mark.parametrize(
    ("start_offset", "end_offset", "expected_code"),
    [(3, 2, "end_before_start"), (-3, -1, "delegation_in_past"), (0, 366, "date_range_too_long")],
)
async def test_invalid_dates_are_refused(client, manager, employee, start_offset, end_offset, expected_code):
    response = await post_delegation(
        client, manager, delegate=employee, start_offset=start_offset, end_offset=end_offset
    )

    assert response.json()["fields"] == {"end": expected_code}


async def test_user_cannot_delegate_to_themselves(client, manager):
    response = await post_delegation(client, manager, delegate=manager)

    assert response.json()["code"] == "invalid_delegate"


async def test_inactive_delegate_is_refused(client, session, organization, manager):
    inactive_user = await create_user(session, organization, is_active=False)

    response = await post_delegation(client, manager, delegate=inactive_user)

    assert response.json()["code"] == "invalid_delegate"


async def test_delegate_from_another_organization_is_refused(client, session, manager):
    outsider = await create_user(session, await create_organization(session))

    response = await post_delegation(client, manager, delegate=outsider)

    assert response.json()["code"] == "invalid_delegate"


async def test_indirect_loop_is_refused(client, session, organization, manager, employee):
    colleague = await create_user(session, organization)
    await post_delegation(client, manager, delegate=employee)
    await post_delegation(client, employee, delegate=colleague)

    response = await post_delegation(client, colleague, delegate=manager)

    assert response.json()["code"] == "delegation_loop"


async def test_cycle_without_a_common_date_is_accepted(client, session, organization, manager, employee):
    colleague = await create_user(session, organization)
    await post_delegation(client, manager, delegate=employee, start_offset=0, end_offset=1)
    await post_delegation(client, employee, delegate=colleague, start_offset=2, end_offset=3)

    response = await post_delegation(client, colleague, delegate=manager, start_offset=0, end_offset=3)

    assert response.status_code == 200


@pytest.mark.usefixtures("real_commits")
async def test_simultaneous_mutual_delegations_have_one_winner(client, session, manager, employee):
    await session.commit()

    responses = await asyncio.gather(
        post_delegation(client, manager, delegate=employee),
        post_delegation(client, employee, delegate=manager),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_ended_delegation_is_not_listed(client, session, manager, employee):
    delegation = await create_delegation(session, delegator=manager, delegate=employee)

    await client.delete(f"/delegations/{delegation.id}", headers=get_auth_headers(manager))

    assert (await get_overview(client, manager))["outgoing"] == []


async def test_only_the_delegator_ends_a_delegation(client, session, manager, employee):
    delegation = await create_delegation(session, delegator=manager, delegate=employee)

    response = await client.delete(f"/delegations/{delegation.id}", headers=get_auth_headers(employee))

    assert response.status_code == 404


async def test_first_suggested_delegate_is_the_manager(client, manager, employee):
    assert (await get_overview(client, employee))["suggestedDelegate"]["id"] == str(manager.id)


async def test_last_delegate_is_suggested_before_the_manager(client, session, organization, employee):
    colleague = await create_user(session, organization)
    await create_delegation(session, delegator=employee, delegate=colleague, ended_at=get_now())

    assert (await get_overview(client, employee))["suggestedDelegate"]["id"] == str(colleague.id)


async def test_overview_takes_three_statements(client, session, manager, employee, statements):
    await create_delegation(session, delegator=manager, delegate=employee)
    statements.clear()

    await get_overview(client, manager)

    assert len(statements) == 3

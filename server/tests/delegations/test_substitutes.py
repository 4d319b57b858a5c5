import pytest

from countersign.core.clock import get_now
from countersign.delegations.resolution import load_approver_resolver
from tests.delegations.factories import create_delegation
from tests.factories import create_user


@pytest.fixture
async def delegate(session, organization):
    return await create_user(session, organization)


async def load_absent_user_ids(session, *, assignee):
    resolver = await load_approver_resolver(session, assignee.organization, assignee_ids=[assignee.id])
    return set(resolver.substitute_ids)


async def test_unreachable_delegation_is_not_loaded(session, manager, employee, delegate):
    await create_delegation(session, delegator=employee, delegate=delegate)

    assert await load_absent_user_ids(session, assignee=manager) == set()


async def test_ended_delegation_is_not_loaded(session, manager, delegate):
    await create_delegation(session, delegator=manager, delegate=delegate, ended_at=get_now())

    assert await load_absent_user_ids(session, assignee=manager) == set()


async def test_delegation_of_the_delegate_is_loaded(session, manager, employee, delegate):
    await create_delegation(session, delegator=manager, delegate=delegate)
    await create_delegation(session, delegator=delegate, delegate=employee)

    assert await load_absent_user_ids(session, assignee=manager) == {manager.id, delegate.id}


async def test_delegation_of_the_delegators_manager_is_loaded(session, manager, employee, delegate):
    await create_delegation(session, delegator=employee, delegate=delegate)
    await create_delegation(session, delegator=manager, delegate=delegate)

    assert await load_absent_user_ids(session, assignee=employee) == {employee.id, manager.id}


async def test_delegation_of_the_fallback_approver_is_loaded(
    session, organization, manager, employee, delegate
):
    organization.fallback_approver_id = manager.id
    await create_delegation(session, delegator=manager, delegate=employee)

    assert await load_absent_user_ids(session, assignee=delegate) == {manager.id}


async def test_cycle_of_delegations_terminates(session, manager, delegate):
    await create_delegation(session, delegator=manager, delegate=delegate)
    await create_delegation(session, delegator=delegate, delegate=manager)

    assert await load_absent_user_ids(session, assignee=manager) == {manager.id, delegate.id}

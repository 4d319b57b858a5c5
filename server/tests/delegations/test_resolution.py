from datetime import UTC, date, datetime
from itertools import permutations
from uuid import UUID

import pytest
import time_machine
from hypothesis import given, settings
from hypothesis import strategies as st

from countersign.core.clock import get_now
from countersign.delegations.resolution import ApproverResolver, load_approver_resolver
from tests.delegations.factories import create_delegation
from tests.factories import create_user

USER_IDS = [UUID(int=number) for number in range(1, 7)]
SUBSTITUTE_IDS = st.dictionaries(st.sampled_from(USER_IDS), st.lists(st.sampled_from(USER_IDS), max_size=3))


@pytest.fixture
async def delegate(session, organization):
    return await create_user(session, organization, name="Test Delegate")


async def resolve_approver_id(session, *, assignee, initiator):
    resolver = await load_approver_resolver(session, assignee.organization)
    return resolver.get_approver_id(assignee_id=assignee.id, initiator_id=initiator.id)


async def test_assignee_decides_without_a_delegation(session, manager, employee):
    assert await resolve_approver_id(session, assignee=manager, initiator=employee) == manager.id


@pytest.mark.parametrize(
    ("now", "is_delegated"),
    [
        (datetime(2027, 6, 13, 11, 59, tzinfo=UTC), False),
        (datetime(2027, 6, 13, 12, 0, tzinfo=UTC), True),
        (datetime(2027, 6, 15, 11, 59, tzinfo=UTC), True),
        (datetime(2027, 6, 15, 12, 0, tzinfo=UTC), False),
    ],
)
async def test_delegation_follows_the_organization_time_zone(
    session, organization, manager, employee, delegate, now, is_delegated
):
    organization.time_zone = "Pacific/Auckland"
    await create_delegation(
        session,
        delegator=manager,
        delegate=delegate,
        start_date=date(2027, 6, 14),
        end_date=date(2027, 6, 15),
    )

    with time_machine.travel(now, tick=False):
        approver_id = await resolve_approver_id(session, assignee=manager, initiator=employee)

    assert approver_id == (delegate.id if is_delegated else manager.id)


async def test_absent_delegate_passes_requests_to_their_own_delegate(
    session, organization, manager, employee, delegate
):
    second_delegate = await create_user(session, organization)
    await create_delegation(session, delegator=manager, delegate=delegate)
    await create_delegation(session, delegator=delegate, delegate=second_delegate)

    assert await resolve_approver_id(session, assignee=manager, initiator=employee) == second_delegate.id


async def test_delegates_own_request_goes_to_the_delegators_manager(session, organization, manager, employee):
    director = await create_user(session, organization)
    manager.manager_id = director.id
    await create_delegation(session, delegator=manager, delegate=employee)

    assert await resolve_approver_id(session, assignee=manager, initiator=employee) == director.id


async def test_delegates_own_request_stays_if_no_other_substitute_exists(session, manager, employee):
    await create_delegation(session, delegator=manager, delegate=employee)

    assert await resolve_approver_id(session, assignee=manager, initiator=employee) == manager.id


async def test_mutual_delegations_resolve_to_the_fallback_approver(
    session, organization, manager, employee, delegate
):
    fallback = await create_user(session, organization)
    organization.fallback_approver_id = fallback.id
    await create_delegation(session, delegator=manager, delegate=delegate)
    await create_delegation(session, delegator=delegate, delegate=manager)

    assert await resolve_approver_id(session, assignee=manager, initiator=employee) == fallback.id


async def test_inactive_delegate_is_ignored(session, manager, employee, delegate):
    delegate.is_active = False
    await create_delegation(session, delegator=manager, delegate=delegate)

    assert await resolve_approver_id(session, assignee=manager, initiator=employee) == manager.id


async def test_ended_delegation_is_ignored(session, manager, employee, delegate):
    await create_delegation(session, delegator=manager, delegate=delegate, ended_at=get_now())

    assert await resolve_approver_id(session, assignee=manager, initiator=employee) == manager.id


async def test_newest_of_overlapping_delegations_applies(session, organization, manager, employee, delegate):
    await create_delegation(session, delegator=manager, delegate=await create_user(session, organization))
    await create_delegation(session, delegator=manager, delegate=delegate)

    assert await resolve_approver_id(session, assignee=manager, initiator=employee) == delegate.id


@settings(derandomize=True, deadline=None)
@given(SUBSTITUTE_IDS)
def test_request_never_resolves_to_its_initiator(substitute_ids):
    resolver = ApproverResolver(substitute_ids, {}, None)

    for assignee_id, initiator_id in permutations(USER_IDS, 2):
        assert resolver.get_approver_id(assignee_id=assignee_id, initiator_id=initiator_id) != initiator_id


@settings(derandomize=True, deadline=None)
@given(SUBSTITUTE_IDS)
def test_request_is_in_the_scope_of_its_approver_only(substitute_ids):
    resolver = ApproverResolver(substitute_ids, {}, None)
    scopes = {user_id: resolver.get_scope(user_id) for user_id in USER_IDS}

    for pair in permutations(USER_IDS, 2):
        approver_ids = [
            user_id
            for user_id, scope in scopes.items()
            if pair in scope.included_pairs
            or (pair[0] in scope.assignee_ids and pair not in scope.excluded_pairs)
        ]
        assert approver_ids == [resolver.get_approver_id(assignee_id=pair[0], initiator_id=pair[1])]

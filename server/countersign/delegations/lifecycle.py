from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.audit.recording import record_user_action
from countersign.core.clock import get_now, get_today
from countersign.core.dates import check_date_range
from countersign.core.errors import NotFoundError
from countersign.core.locks import acquire_advisory_lock
from countersign.delegations.errors import DelegationInPastError
from countersign.delegations.models import Delegation
from countersign.delegations.queries import list_delegations_in_range
from countersign.delegations.resolution import load_approver_resolver
from countersign.delegations.schemas import DelegationCreation
from countersign.delegations.validation import check_no_loop, check_no_overlap, get_delegate
from countersign.notifications.creation import create_notification
from countersign.notifications.models import NotificationKind, NotificationRefType
from countersign.realtime.events import EventType, publish_event
from countersign.users.models import User


async def create_delegation(session: AsyncSession, user: User, creation: DelegationCreation) -> Delegation:
    start, end = creation.start, creation.end
    check_date_range(start=start, end=end)
    if end < get_today(user.organization.time_zone):
        raise DelegationInPastError(fields={"end": DelegationInPastError.code})
    delegate = await get_delegate(session, user, creation.delegate_id)

    # A loop can span any users of the organization, so no row lock covers it.
    await acquire_advisory_lock(session, f"delegations:{user.organization_id}")
    delegations = await list_delegations_in_range(session, user, start=start, end=end)
    for existing in delegations:
        is_same_range = (existing.start_date, existing.end_date) == (start, end)
        if is_same_range and (existing.delegator_id, existing.delegate_id) == (user.id, delegate.id):
            # A retry after a lost response.
            return existing
    check_no_overlap(delegations, user)
    check_no_loop(delegations, delegator=user, delegate=delegate, start=start, end=end)

    delegation = Delegation(
        id=uuid4(),
        organization_id=user.organization_id,
        delegator=user,
        delegate=delegate,
        start_date=start,
        end_date=end,
    )
    await start_delegation(session, user, delegation)
    return delegation


async def start_delegation(session: AsyncSession, actor: User, delegation: Delegation) -> None:
    session.add(delegation)
    await session.flush()
    await create_notification(
        session,
        user_id=delegation.delegate_id,
        kind=NotificationKind.DELEGATION_ASSIGNED,
        ref_type=NotificationRefType.DELEGATION,
        ref_id=delegation.id,
        actor_id=delegation.delegator_id,
    )
    await record_delegation_change(session, actor, delegation, "delegation.created")


async def end_own_delegation(session: AsyncSession, user: User, delegation_id: UUID) -> None:
    statement = select(Delegation).where(Delegation.id == delegation_id, Delegation.delegator_id == user.id)
    delegation = await session.scalar(statement.with_for_update())
    if delegation is None:
        raise NotFoundError
    await end_delegation(session, user, delegation)


async def end_leave_delegation(session: AsyncSession, actor: User, leave_request_id: UUID) -> None:
    statement = select(Delegation).where(Delegation.leave_request_id == leave_request_id)
    if delegation := await session.scalar(statement.with_for_update()):
        await end_delegation(session, actor, delegation)


async def end_delegation(session: AsyncSession, actor: User, delegation: Delegation) -> None:
    if delegation.ended_at is None:
        delegation.ended_at = get_now()
        await record_delegation_change(session, actor, delegation, "delegation.ended")


async def record_delegation_change(
    session: AsyncSession, actor: User, delegation: Delegation, action: str
) -> None:
    details = {
        "delegatorId": delegation.delegator_id,
        "delegateId": delegation.delegate_id,
        "start": delegation.start_date,
        "end": delegation.end_date,
    }
    record_user_action(session, actor, action, delegation.id, details)
    # If the delegate is absent too, the inbox that changes is further along the chain.
    resolver = await load_approver_resolver(session, actor.organization)
    await publish_event(
        session,
        EventType.DELEGATION_CHANGED,
        resource_id=delegation.id,
        recipient_ids=[delegation.delegator_id, *resolver.get_chain(assignee_id=delegation.delegate_id)],
    )

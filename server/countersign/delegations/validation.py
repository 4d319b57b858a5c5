from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.delegations.errors import DelegationLoopError, DelegationOverlapError, InvalidDelegateError
from countersign.delegations.models import Delegation
from countersign.users.models import User


async def get_delegate(session: AsyncSession, delegator: User, delegate_id: UUID) -> User:
    delegate = await session.get(User, delegate_id)
    if (
        delegate is None
        or delegate.id == delegator.id
        or delegate.organization_id != delegator.organization_id
        or not delegate.is_active
    ):
        raise InvalidDelegateError(fields={"delegateId": InvalidDelegateError.code})
    return delegate


def check_no_overlap(delegations: Sequence[Delegation], delegator: User) -> None:
    """delegations are those that apply in the requested date range."""
    for delegation in delegations:
        if delegation.delegator_id == delegator.id:
            raise DelegationOverlapError(details={"name": delegation.delegate.name})


def check_no_loop(
    delegations: Sequence[Delegation], *, delegator: User, delegate: User, start: date, end: date
) -> None:
    """Refuse a delegate whose own delegations lead back to delegator on some date from start to end."""
    unvisited = [(delegate.id, start, end)]
    visited = set()
    while unvisited:
        user_id, range_start, range_end = node = unvisited.pop()
        if user_id == delegator.id:
            raise DelegationLoopError(details={"name": delegate.name})
        if node not in visited:
            visited.add(node)
            unvisited += [
                (item.delegate_id, max(range_start, item.start_date), min(range_end, item.end_date))
                for item in delegations
                if item.delegator_id == user_id
                and item.start_date <= range_end
                and item.end_date >= range_start
            ]

from collections.abc import Sequence
from datetime import date

from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from countersign.core.clock import get_today
from countersign.delegations.models import Delegation
from countersign.delegations.schemas import DelegationOverview, DelegationSummary
from countersign.users.models import User
from countersign.users.schemas import UserSummary

SELECT_OPEN_DELEGATIONS = (
    select(Delegation)
    .options(
        joinedload(Delegation.delegator, innerjoin=True), joinedload(Delegation.delegate, innerjoin=True)
    )
    .where(
        Delegation.organization_id == bindparam("organization_id"),
        Delegation.ended_at.is_(None),
        Delegation.end_date >= bindparam("start"),
    )
    .order_by(Delegation.start_date, Delegation.created_at)
)
SELECT_USER_DELEGATIONS = SELECT_OPEN_DELEGATIONS.where(
    or_(Delegation.delegator_id == bindparam("user_id"), Delegation.delegate_id == bindparam("user_id"))
)
SELECT_DELEGATIONS_IN_RANGE = SELECT_OPEN_DELEGATIONS.where(Delegation.start_date <= bindparam("end"))

LAST_DELEGATE_ID = (
    select(Delegation.delegate_id)
    .where(Delegation.delegator_id == bindparam("user_id"))
    .order_by(Delegation.created_at.desc())
    .limit(1)
    .scalar_subquery()
)
SELECT_SUGGESTED_DELEGATE = (
    select(User.id, User.name)
    .where(User.id.in_([LAST_DELEGATE_ID, bindparam("manager_id")]), User.is_active)
    .order_by(func.coalesce(User.id == LAST_DELEGATE_ID, False).desc())
    .limit(1)
)


def filter_active_users(delegations: Sequence[Delegation]) -> list[Delegation]:
    return [item for item in delegations if item.delegator.is_active and item.delegate.is_active]


async def list_delegations_in_range(
    session: AsyncSession, user: User, *, start: date, end: date
) -> list[Delegation]:
    """Return the delegations of the user's organization that apply on any date from start to end."""
    parameters = {"organization_id": user.organization_id, "start": start, "end": end}
    return filter_active_users((await session.scalars(SELECT_DELEGATIONS_IN_RANGE, parameters)).all())


async def find_suggested_delegate(session: AsyncSession, user: User) -> UserSummary | None:
    """Return the user's last delegate, else their manager, whichever is active."""
    parameters = {"user_id": user.id, "manager_id": user.manager_id}
    row = (await session.execute(SELECT_SUGGESTED_DELEGATE, parameters)).first()
    return UserSummary.model_validate(row) if row else None


def build_delegation_summary(delegation: Delegation, today: date) -> DelegationSummary:
    return DelegationSummary(
        id=delegation.id,
        delegator=UserSummary.model_validate(delegation.delegator),
        delegate=UserSummary.model_validate(delegation.delegate),
        start=delegation.start_date,
        end=delegation.end_date,
        is_current=delegation.start_date <= today,
        leave_request_id=delegation.leave_request_id,
    )


async def load_delegation_overview(session: AsyncSession, user: User) -> DelegationOverview:
    today = get_today(user.organization.time_zone)
    parameters = {"organization_id": user.organization_id, "user_id": user.id, "start": today}
    delegations = filter_active_users((await session.scalars(SELECT_USER_DELEGATIONS, parameters)).all())
    summaries = [build_delegation_summary(delegation, today) for delegation in delegations]
    return DelegationOverview(
        outgoing=[summary for summary in summaries if summary.delegator.id == user.id],
        incoming=[summary for summary in summaries if summary.delegate.id == user.id],
        suggested_delegate=await find_suggested_delegate(session, user),
    )

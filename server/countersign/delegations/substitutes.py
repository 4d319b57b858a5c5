"""The statements that load today's delegations for an ApproverResolver."""

from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    Executable,
    Integer,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    join,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from countersign.core.dates import MAX_RANGE_DAY_COUNT
from countersign.delegations.models import Delegation
from countersign.users.models import Organization, User

Delegator = aliased(User)
Delegate = aliased(User)
Manager = aliased(User)
Fallback = aliased(User)
TODAY = bindparam("today", type_=Date)

IS_CURRENT = and_(
    Delegation.ended_at.is_(None),
    Delegation.start_date <= TODAY,
    # The upper bound always holds. Without it, the planner expects many rows and reads all users.
    Delegation.end_date.between(TODAY, TODAY + literal(MAX_RANGE_DAY_COUNT, Integer)),
)
ACTIVE_USER_DELEGATIONS = (
    join(Delegation, Delegator, and_(Delegator.id == Delegation.delegator_id, Delegator.is_active))
    .join(Delegate, and_(Delegate.id == Delegation.delegate_id, Delegate.is_active))
    .outerjoin(Manager, and_(Manager.id == Delegator.manager_id, Manager.is_active))
)


def select_substitutes(delegation_condition: ColumnElement[bool]) -> Executable:
    """Select one row per current delegation, or one row with only the fallback approver if there is none."""
    return (
        select(Fallback.id, Fallback.name, Delegator.id, Delegate.id, Delegate.name, Manager.id, Manager.name)
        .select_from(Organization)
        .outerjoin(Fallback, and_(Fallback.id == Organization.fallback_approver_id, Fallback.is_active))
        .outerjoin(ACTIVE_USER_DELEGATIONS, and_(IS_CURRENT, delegation_condition))
        .where(Organization.id == bindparam("organization_id"))
        .order_by(Delegation.created_at, Delegation.id)
    )


def select_reachable_user_ids() -> Select[UUID]:
    """Select start_user_ids and, recursively, the delegate and the manager of each absent one."""
    start_user_ids = func.unnest(bindparam("start_user_ids", type_=ARRAY(Uuid)))
    reachable = select(start_user_ids.label("user_id")).cte("reachable", recursive=True)
    substitute_ids = (
        select(func.unnest(array([Delegation.delegate_id, User.manager_id])))
        .join_from(reachable, Delegation, and_(Delegation.delegator_id == reachable.c.user_id, IS_CURRENT))
        .join(User, User.id == Delegation.delegator_id)
    )
    # UNION drops the users that were reached before, so a cycle of delegations terminates.
    return select(reachable.union(substitute_ids).c.user_id)


SELECT_ALL_SUBSTITUTES = select_substitutes(Delegation.organization_id == Organization.id)
SELECT_REACHABLE_SUBSTITUTES = select_substitutes(
    Delegation.delegator_id == any_(func.array(select_reachable_user_ids().scalar_subquery()))
)

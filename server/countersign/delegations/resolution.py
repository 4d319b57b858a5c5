"""Resolves who decides a request today. A request keeps its assignee; delegation applies at read time."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    join,
    literal,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from countersign.core.clock import get_today
from countersign.core.dates import MAX_RANGE_DAY_COUNT
from countersign.delegations.models import Delegation
from countersign.users.models import Organization, User
from countersign.users.schemas import UserSummary

Delegator = aliased(User)
Delegate = aliased(User)
Manager = aliased(User)
Fallback = aliased(User)
TODAY = bindparam("today", type_=Date)

ACTIVE_USER_DELEGATIONS = (
    join(Delegation, Delegator, and_(Delegator.id == Delegation.delegator_id, Delegator.is_active))
    .join(Delegate, and_(Delegate.id == Delegation.delegate_id, Delegate.is_active))
    .outerjoin(Manager, and_(Manager.id == Delegator.manager_id, Manager.is_active))
)

# One row per current delegation, or one row with only the fallback approver if there is none.
SELECT_SUBSTITUTES = (
    select(Fallback.id, Fallback.name, Delegator.id, Delegate.id, Delegate.name, Manager.id, Manager.name)
    .select_from(Organization)
    .outerjoin(Fallback, and_(Fallback.id == Organization.fallback_approver_id, Fallback.is_active))
    .outerjoin(
        ACTIVE_USER_DELEGATIONS,
        and_(
            Delegation.organization_id == Organization.id,
            Delegation.ended_at.is_(None),
            Delegation.start_date <= TODAY,
            # The upper bound always holds. Without it, the planner expects many rows and reads all users.
            Delegation.end_date.between(TODAY, TODAY + literal(MAX_RANGE_DAY_COUNT, Integer)),
        ),
    )
    .where(Organization.id == bindparam("organization_id"))
    .order_by(Delegation.created_at, Delegation.id)
)


@dataclass(frozen=True)
class ApproverScope:
    """The requests that one user decides. A pair is (assignee id, initiator id)."""

    assignee_ids: list[UUID]
    excluded_pairs: list[tuple[UUID, UUID]]
    included_pairs: list[tuple[UUID, UUID]]

    def has_assignee(self, user_id: UUID | None) -> bool:
        return user_id in self.assignee_ids or any(pair[0] == user_id for pair in self.included_pairs)

    def get_parameters(self) -> dict[str, object]:
        """Return the bind parameters of build_scope_condition. The lists of pairs are usually empty."""
        pair_lists = {"excluded_pairs": self.excluded_pairs, "included_pairs": self.included_pairs}
        return {"assignee_ids": self.assignee_ids} | {
            name: pairs for name, pairs in pair_lists.items() if pairs
        }


def build_scope_condition(
    parameter_names: Collection[str],
    *,
    assignee_column: SQLColumnExpression[UUID | None],
    initiator_column: SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Match the requests of an ApproverScope whose parameters have these names."""
    pair = tuple_(assignee_column, initiator_column)
    # IN rather than ANY: with one id, PostgreSQL then reads the index in the list's order.
    condition: ColumnElement[bool] = assignee_column.in_(bindparam("assignee_ids", type_=Uuid))
    if "excluded_pairs" in parameter_names:
        condition &= pair.not_in(bindparam("excluded_pairs"))
    if "included_pairs" in parameter_names:
        condition |= pair.in_(bindparam("included_pairs"))
    return condition


@dataclass(frozen=True)
class ApproverResolver:
    """An organization's delegations on one day."""

    # Per absent user, in order of preference: the delegate, the user's manager, the fallback approver.
    substitute_ids: Mapping[UUID, list[UUID]]
    user_names: Mapping[UUID, str]
    # None if the organization has no active fallback approver.
    fallback_approver_id: UUID | None

    def get_chain(self, *, assignee_id: UUID, initiator_id: UUID | None = None) -> list[UUID]:
        """Return the users that a request passes through, from its assignee to its approver.

        A substitute who is the initiator or already in the chain is skipped, so the chain cannot loop.
        """
        chain = [assignee_id]
        while candidate_ids := [
            user_id
            for user_id in self.substitute_ids.get(chain[-1], [])
            if user_id != initiator_id and user_id not in chain
        ]:
            chain.append(candidate_ids[0])
        return chain

    def get_approver_id(self, *, assignee_id: UUID, initiator_id: UUID) -> UUID:
        return self.get_chain(assignee_id=assignee_id, initiator_id=initiator_id)[-1]

    def get_approver(self, *, assignee: UserSummary, initiator_id: UUID) -> UserSummary:
        approver_id = self.get_approver_id(assignee_id=assignee.id, initiator_id=initiator_id)
        return assignee if approver_id == assignee.id else self.get_user(approver_id)

    def get_user(self, user_id: UUID) -> UserSummary:
        return UserSummary(id=user_id, name=self.user_names[user_id])

    def find_possible_assignee_ids(self, user_id: UUID) -> set[UUID]:
        """Return user_id, and each absent user from whom some chain of substitutes leads to user_id."""
        assignee_ids = {user_id}
        while new_ids := {
            absent_id
            for absent_id, substitute_ids in self.substitute_ids.items()
            if absent_id not in assignee_ids and not assignee_ids.isdisjoint(substitute_ids)
        }:
            assignee_ids |= new_ids
        return assignee_ids

    def get_scope(self, user_id: UUID) -> ApproverScope:
        """Return the inverse of get_approver_id: every request for which it returns user_id."""
        scope = ApproverScope(assignee_ids=[], excluded_pairs=[], included_pairs=[])
        for assignee_id in self.find_possible_assignee_ids(user_id):
            chain = self.get_chain(assignee_id=assignee_id)
            is_usual_approver = chain[-1] == user_id
            if is_usual_approver:
                scope.assignee_ids.append(assignee_id)
            # Only an initiator who is in the chain changes where it ends.
            for initiator_id in chain[1:]:
                is_approver = (
                    self.get_approver_id(assignee_id=assignee_id, initiator_id=initiator_id) == user_id
                )
                if is_usual_approver and not is_approver:
                    scope.excluded_pairs.append((assignee_id, initiator_id))
                if is_approver and not is_usual_approver:
                    scope.included_pairs.append((assignee_id, initiator_id))
        return scope


async def load_approver_resolver(session: AsyncSession, organization: Organization) -> ApproverResolver:
    parameters = {"organization_id": organization.id, "today": get_today(organization.time_zone)}
    rows = (await session.execute(SELECT_SUBSTITUTES, parameters)).all()
    fallback_id, fallback_name = rows[0][:2]

    substitute_ids: dict[UUID, list[UUID]] = {}
    user_names = {fallback_id: fallback_name}
    # Rows are oldest first, so the newest of a user's overlapping delegations applies.
    for _, _, delegator_id, delegate_id, delegate_name, manager_id, manager_name in rows:
        if delegator_id is not None:
            substitute_ids[delegator_id] = list(filter(None, [delegate_id, manager_id, fallback_id]))
            user_names |= {delegate_id: delegate_name, manager_id: manager_name}
    return ApproverResolver(substitute_ids, user_names, fallback_id)

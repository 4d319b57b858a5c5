"""Resolves who decides a request today. A request keeps its assignee; delegation applies at read time."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.clock import get_today
from countersign.delegations.substitutes import SELECT_ALL_SUBSTITUTES, SELECT_REACHABLE_SUBSTITUTES
from countersign.users.models import Organization
from countersign.users.schemas import UserSummary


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


async def load_approver_resolver(
    session: AsyncSession, organization: Organization, *, assignee_ids: Collection[UUID | None] | None = None
) -> ApproverResolver:
    """With assignee_ids, load only the delegations that their chains or the fallback approver's can reach.

    That resolver is valid for no other assignee, and not for get_scope. None in assignee_ids is ignored.
    """
    parameters = {"organization_id": organization.id, "today": get_today(organization.time_zone)}
    statement = SELECT_ALL_SUBSTITUTES
    if assignee_ids is not None:
        statement = SELECT_REACHABLE_SUBSTITUTES
        parameters["start_user_ids"] = list({*assignee_ids, organization.fallback_approver_id} - {None})
    rows = (await session.execute(statement, parameters)).all()
    fallback_id, fallback_name = rows[0][:2]

    substitute_ids: dict[UUID, list[UUID]] = {}
    user_names = {fallback_id: fallback_name}
    # Rows are oldest first, so the newest of a user's overlapping delegations applies.
    for _, _, delegator_id, delegate_id, delegate_name, manager_id, manager_name in rows:
        if delegator_id is not None:
            substitute_ids[delegator_id] = list(filter(None, [delegate_id, manager_id, fallback_id]))
            user_names |= {delegate_id: delegate_name, manager_id: manager_name}
    return ApproverResolver(substitute_ids, user_names, fallback_id)

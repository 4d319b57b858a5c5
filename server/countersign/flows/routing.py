"""Turns a form's approver chain into the steps of one flow."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from countersign.core.errors import NoApproverError
from countersign.flows.models import FlowStep, RoutingReason, SkipReason, StepStatus
from countersign.forms.fields import FormValues
from countersign.forms.schemas import ChainStep
from countersign.forms.values import is_condition_met
from countersign.users.models import User

NamedUser = aliased(User, name="named_user")
NamedManager = aliased(User, name="named_manager")
IS_NAMED = NamedUser.id.in_(bindparam("user_ids", expanding=True))

# The named users, and two levels of their managers: a deactivated manager is replaced by their own.
SELECT_CANDIDATES = select(User.id, User.manager_id, User.is_active).where(
    User.id.in_(
        union(
            select(NamedUser.id).where(IS_NAMED),
            select(NamedUser.manager_id).where(IS_NAMED),
            select(NamedManager.manager_id)
            .join(NamedUser, NamedUser.manager_id == NamedManager.id)
            .where(IS_NAMED),
        )
    )
)


@dataclass(frozen=True)
class Candidates:
    """The users that a flow's steps can go to."""

    manager_ids: Mapping[UUID, UUID | None]
    active_user_ids: set[UUID]
    fallback_approver_id: UUID | None

    def can_approve(self, user_id: UUID | None, *, initiator_id: UUID) -> bool:
        return user_id in self.active_user_ids and user_id != initiator_id

    def get_assignee(self, *, named_id: UUID, initiator_id: UUID) -> tuple[UUID, RoutingReason | None]:
        """Return who gets a step that names `named_id`, and the reason if that is another user."""
        is_own = named_id == initiator_id
        options = [
            (named_id, None),
            (
                self.manager_ids.get(named_id),
                RoutingReason.INITIATOR_TO_MANAGER if is_own else RoutingReason.DEACTIVATED_TO_MANAGER,
            ),
            (
                self.fallback_approver_id,
                RoutingReason.INITIATOR_TO_FALLBACK if is_own else RoutingReason.DEACTIVATED_TO_FALLBACK,
            ),
        ]
        for user_id, reason in options:
            if user_id and self.can_approve(user_id, initiator_id=initiator_id):
                return user_id, reason
        raise NoApproverError


async def load_candidates(session: AsyncSession, user: User, named_ids: list[UUID]) -> Candidates:
    fallback_approver_id = user.organization.fallback_approver_id
    user_ids = [user_id for user_id in (user.id, fallback_approver_id, *named_ids) if user_id]
    rows = (await session.execute(SELECT_CANDIDATES, {"user_ids": user_ids})).all()
    return Candidates(
        manager_ids={row.id: row.manager_id for row in rows},
        active_user_ids={row.id for row in rows if row.is_active},
        fallback_approver_id=fallback_approver_id,
    )


def list_named_approver_ids(chain: list[ChainStep]) -> list[UUID]:
    return [step.approver for step in chain if step.approver != "manager"]


def build_step(
    chain_step: ChainStep, values: FormValues, candidates: Candidates, *, initiator_id: UUID
) -> FlowStep:
    condition = chain_step.condition
    named_id = (
        candidates.manager_ids[initiator_id] if chain_step.approver == "manager" else chain_step.approver
    )
    step = FlowStep(
        status=StepStatus.SKIPPED,
        assignee_id=named_id,
        threshold=condition.threshold if condition else None,
        reassignments=[],
    )
    if named_id is None:
        step.skip_reason = SkipReason.NO_MANAGER
    elif condition and not is_condition_met(condition, values):
        step.skip_reason = SkipReason.BELOW_THRESHOLD
    else:
        step.status = StepStatus.WAITING
        step.assignee_id, step.routing_reason = candidates.get_assignee(
            named_id=named_id, initiator_id=initiator_id
        )
        step.replaced_approver_id = named_id if step.routing_reason else None
    return step


def build_fallback_step(candidates: Candidates, *, initiator_id: UUID) -> FlowStep:
    if not candidates.can_approve(candidates.fallback_approver_id, initiator_id=initiator_id):
        raise NoApproverError
    return FlowStep(
        status=StepStatus.WAITING,
        assignee_id=candidates.fallback_approver_id,
        routing_reason=RoutingReason.ALL_SKIPPED_TO_FALLBACK,
        reassignments=[],
    )


def build_steps(
    chain: list[ChainStep], values: FormValues, candidates: Candidates, *, initiator_id: UUID
) -> list[FlowStep]:
    """Return waiting and skipped steps, at least one of them waiting, or raise NoApproverError."""
    steps = [build_step(chain_step, values, candidates, initiator_id=initiator_id) for chain_step in chain]
    if all(step.status is StepStatus.SKIPPED for step in steps):
        steps.append(build_fallback_step(candidates, initiator_id=initiator_id))
    for position, step in enumerate(steps, start=1):
        step.position = position
    return steps

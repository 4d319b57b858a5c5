"""Describes steps with the names of their users, for the route preview and the flow detail."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.delegations.resolution import ApproverResolver, load_approver_resolver
from countersign.flows.models import OPEN_STEP_STATUSES, FlowStep, StepReassignment
from countersign.flows.schemas import Reassignment, RouteStep, TimelineStep
from countersign.users.models import User
from countersign.users.schemas import UserSummary

SELECT_USERS = select(User.id, User.name, User.email).where(
    User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid)))
)


@dataclass(frozen=True)
class StepDescriber:
    initiator: UserSummary
    initiator_email: str
    users: Mapping[UUID | None, UserSummary]
    # May be None if no step is open, because delegation then changes nothing.
    resolver: ApproverResolver | None

    def get_approver(self, step: FlowStep) -> UserSummary | None:
        assignee = self.users.get(step.assignee_id)
        if assignee and self.resolver and step.status in OPEN_STEP_STATUSES:
            return self.resolver.get_approver(assignee=assignee, initiator_id=self.initiator.id)
        return self.users.get(step.decider_id, assignee)

    def build_route_step(self, step: FlowStep) -> RouteStep:
        assignee = self.users.get(step.assignee_id)
        approver = self.get_approver(step)
        return RouteStep(
            position=step.position,
            approver=approver,
            on_behalf_of=None if approver == assignee else assignee,
            routing_reason=step.routing_reason,
            replaced_approver=self.users.get(step.replaced_approver_id),
            skip_reason=step.skip_reason,
            threshold=step.threshold,
        )

    def build_timeline_step(self, step: FlowStep) -> TimelineStep:
        return TimelineStep(
            **dict(self.build_route_step(step)),
            id=step.id,
            status=step.status,
            comment=step.comment,
            assigned_at=step.assigned_at,
            acted_at=step.acted_at,
            reassignments=[self.build_reassignment(entry) for entry in step.reassignments],
        )

    def build_reassignment(self, entry: StepReassignment) -> Reassignment:
        return Reassignment(
            actor=self.users[entry.actor_id],
            from_user=self.users[entry.from_user_id],
            to_user=self.users[entry.to_user_id],
            is_by_administrator=entry.is_by_administrator,
            comment=entry.comment,
            created_at=entry.created_at,
        )


async def load_step_describer(
    session: AsyncSession,
    viewer: User,
    steps: list[FlowStep],
    *,
    initiator_id: UUID,
    resolver: ApproverResolver | None = None,
) -> StepDescriber:
    """Without `resolver`, this loads one if a step is open."""
    user_ids: set[UUID | None] = {initiator_id}
    for step in steps:
        user_ids |= {step.assignee_id, step.decider_id, step.replaced_approver_id}
        for entry in step.reassignments:
            user_ids |= {entry.actor_id, entry.from_user_id, entry.to_user_id}
    rows = (await session.execute(SELECT_USERS, {"user_ids": list(user_ids - {None})})).all()
    users = {row.id: UserSummary(id=row.id, name=row.name) for row in rows}
    open_assignee_ids = [step.assignee_id for step in steps if step.status in OPEN_STEP_STATUSES]
    if resolver is None and open_assignee_ids:
        resolver = await load_approver_resolver(session, viewer.organization, assignee_ids=open_assignee_ids)
    return StepDescriber(
        initiator=users[initiator_id],
        initiator_email=next(row.email for row in rows if row.id == initiator_id),
        users=users,
        resolver=resolver,
    )

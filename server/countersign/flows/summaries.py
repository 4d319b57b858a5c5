"""The rows of flow lists. They select columns, never the values or the form's fields."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Text, Uuid, and_, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from countersign.delegations.resolution import ApproverResolver, load_approver_resolver
from countersign.flows.models import Flow, FlowStep, StepStatus
from countersign.flows.permissions import IS_IN_ORGANIZATION, IS_PARTICIPANT, get_viewer_parameters
from countersign.flows.schemas import CurrentStep, FlowSummary
from countersign.forms.models import Form
from countersign.users.models import User
from countersign.users.schemas import UserSummary

Initiator = aliased(User, name="initiator")
Assignee = aliased(User, name="assignee")
PendingStep = aliased(FlowStep, name="pending_step")

STEP_STATUSES = func.array(
    select(FlowStep.status).where(FlowStep.flow_id == Flow.id).order_by(FlowStep.position).scalar_subquery(),
    type_=ARRAY(Text),
)
SELECT_SUMMARIES = (
    select(
        Flow.id,
        Flow.number,
        Flow.status,
        Flow.form_id,
        Flow.form_name,
        Form.icon.label("form_icon"),
        Flow.title,
        Flow.total_amount,
        Flow.initiator_id,
        Initiator.name.label("initiator_name"),
        Flow.assignee_id,
        Assignee.name.label("assignee_name"),
        Flow.assigned_at,
        PendingStep.id.label("step_id"),
        PendingStep.position,
        STEP_STATUSES.label("step_statuses"),
        Flow.updated_at,
        Flow.submitted_at,
        Flow.finished_at,
        IS_PARTICIPANT,
    )
    .join(Form, Form.id == Flow.form_id)
    .join(Initiator, Initiator.id == Flow.initiator_id)
    .outerjoin(Assignee, Assignee.id == Flow.assignee_id)
    .outerjoin(PendingStep, and_(PendingStep.flow_id == Flow.id, PendingStep.status == StepStatus.PENDING))
    .where(Flow.id == any_(bindparam("flow_ids", type_=ARRAY(Uuid))), IS_IN_ORGANIZATION)
)


async def load_flow_summaries(
    session: AsyncSession, user: User, flow_ids: Sequence[UUID], resolver: ApproverResolver | None = None
) -> list[FlowSummary]:
    """Return the flows that the user may see, in the order of `flow_ids`.

    Without `resolver`, this loads one if a flow is pending.
    """
    if not flow_ids:
        return []
    parameters = get_viewer_parameters(user) | {"flow_ids": flow_ids}
    rows = (await session.execute(SELECT_SUMMARIES, parameters)).all()
    if resolver is None and (assignee_ids := [row.assignee_id for row in rows if row.assignee_id]):
        resolver = await load_approver_resolver(session, user.organization, assignee_ids=assignee_ids)
    summaries: dict[UUID, FlowSummary] = {}
    for row in rows:
        summary = build_summary(row, user, build_current_step(row, resolver) if resolver else None)
        if row.is_participant or summary.can_decide:
            summaries[summary.id] = summary
    return [summaries[flow_id] for flow_id in flow_ids if flow_id in summaries]


def build_current_step(row: Row[*tuple[Any, ...]], resolver: ApproverResolver) -> CurrentStep | None:
    if row.assignee_id is None:
        return None
    assignee = UserSummary(id=row.assignee_id, name=row.assignee_name)
    approver = resolver.get_approver(assignee=assignee, initiator_id=row.initiator_id)
    return CurrentStep(
        id=row.step_id,
        position=row.position,
        approver=approver,
        on_behalf_of=None if approver.id == assignee.id else assignee,
        assigned_at=row.assigned_at,
    )


def build_summary(row: Row[*tuple[Any, ...]], user: User, current_step: CurrentStep | None) -> FlowSummary:
    return FlowSummary(
        id=row.id,
        number=row.number,
        status=row.status,
        form_id=row.form_id,
        form_name=row.form_name,
        form_icon=row.form_icon,
        title=row.title,
        total_amount=row.total_amount,
        initiator=UserSummary(id=row.initiator_id, name=row.initiator_name),
        step_statuses=row.step_statuses,
        current_step=current_step,
        can_decide=current_step is not None and current_step.approver.id == user.id,
        updated_at=row.updated_at,
        submitted_at=row.submitted_at,
        finished_at=row.finished_at,
    )

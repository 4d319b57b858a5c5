from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, BaseModel
from sqlalchemy import ColumnElement, func, literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.errors import RefusalError
from countersign.administration.people.queries import get_users_by_id, resolve_person
from countersign.core.errors import NotFoundError
from countersign.core.pagination import TIME_CURSOR, Page, PageParameters, build_page, decode_cursor
from countersign.core.schemas import CommentText
from countersign.delegations.resolution import load_approver_resolver
from countersign.flows.models import Flow, FlowStatus
from countersign.flows.permissions import lock_flow
from countersign.flows.reassignment import reassign_as_administrator
from countersign.forms.models import Form
from countersign.forms.schemas import FormIcon
from countersign.users.models import User
from countersign.users.queries import lock_organization

# Inlined, because a prepared statement with a bound status cannot use the partial index.
IS_PENDING = Flow.status == literal(FlowStatus.PENDING.value, literal_execute=True)


@dataclass(frozen=True)
class PendingFlow:
    """Has no title or values: moving a flow does not require reading it."""

    id: UUID
    number: int
    form_name: str
    form_icon: FormIcon
    initiator_id: UUID
    initiator_name: str
    approver_name: str
    submitted_at: datetime
    assigned_at: datetime


class ReassignmentInput(BaseModel):
    approver: str
    comment: CommentText
    assigned_at: AwareDatetime


async def load_pending_flows(
    session: AsyncSession, administrator: User, *conditions: ColumnElement[bool], limit: int
) -> list[PendingFlow]:
    result = await session.execute(
        select(Flow.id, Flow.number, Flow.form_name, Form.icon.label("form_icon"))
        .add_columns(Flow.initiator_id, Flow.assignee_id, Flow.submitted_at, Flow.assigned_at)
        .join(Form, Form.id == Flow.form_id)
        .where(Flow.organization_id == administrator.organization_id, IS_PENDING, *conditions)
        .order_by(Flow.submitted_at, Flow.id)
        .limit(limit)
    )
    rows = result.all()
    resolver = await load_approver_resolver(session, administrator.organization)
    approver_ids = [
        resolver.get_approver_id(assignee_id=row.assignee_id, initiator_id=row.initiator_id) for row in rows
    ]
    users = await get_users_by_id(
        session, administrator, {*approver_ids, *(row.initiator_id for row in rows)}
    )
    return [
        PendingFlow(
            id=row.id,
            number=row.number,
            form_name=row.form_name,
            form_icon=row.form_icon,
            initiator_id=row.initiator_id,
            initiator_name=users[row.initiator_id].name,
            approver_name=users[approver_id].name,
            submitted_at=row.submitted_at,
            assigned_at=row.assigned_at,
        )
        for row, approver_id in zip(rows, approver_ids, strict=True)
    ]


async def list_pending_flows(
    session: AsyncSession, administrator: User, parameters: PageParameters
) -> Page[PendingFlow]:
    conditions = []
    if parameters.cursor:
        conditions.append(tuple_(Flow.submitted_at, Flow.id) > decode_cursor(parameters.cursor, TIME_CURSOR))
    flows = await load_pending_flows(session, administrator, *conditions, limit=parameters.row_limit)
    return build_page(
        flows,
        parameters,
        build_item=lambda flow: flow,
        get_sort_key=lambda flow: (flow.submitted_at, flow.id),
    )


async def get_pending_flow(session: AsyncSession, administrator: User, flow_id: UUID) -> PendingFlow:
    flows = await load_pending_flows(session, administrator, Flow.id == flow_id, limit=1)
    if not flows:
        raise NotFoundError
    return flows[0]


async def count_pending_flows(session: AsyncSession, *, initiator_id: UUID, assignee_id: UUID) -> int:
    statement = select(func.count()).where(
        IS_PENDING, Flow.initiator_id == initiator_id, Flow.assignee_id == assignee_id
    )
    return await session.scalar(statement) or 0


async def reassign_flow(
    session: AsyncSession, administrator: User, flow_id: UUID, reassignment: ReassignmentInput
) -> User:
    """Return the new approver."""
    # Locked before the comparison, so that a simultaneous approval cannot make this move the next step.
    await lock_organization(session, administrator.organization_id, is_shared=True)
    await lock_flow(session, administrator, flow_id)
    flow = await get_pending_flow(session, administrator, flow_id)
    if flow.assigned_at != reassignment.assigned_at:
        raise RefusalError(f"This flow has just moved on to {flow.approver_name}. Check it and try again.")
    approver = await resolve_person(session, administrator, reassignment.approver, field="approver")
    if approver.id == flow.initiator_id:
        raise RefusalError("Nobody can approve their own request.", field="approver")
    await reassign_as_administrator(
        session, administrator, flow_id=flow_id, approver_id=approver.id, comment=reassignment.comment
    )
    return approver

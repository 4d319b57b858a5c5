"""The audit entries, notifications and socket events of flows, written in the caller's transaction."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.audit.recording import record_user_action
from countersign.flows.models import Flow, FlowStep
from countersign.notifications.creation import create_notification
from countersign.notifications.models import NotificationKind, NotificationRefType
from countersign.realtime.events import EventType, publish_event
from countersign.users.models import User


def record_flow_action(
    session: AsyncSession, flow: Flow, actor: User, action: str, details: Mapping[str, object] | None = None
) -> None:
    flow_details = {"number": flow.number, "formName": flow.form_name}
    record_user_action(session, actor, action, flow.id, {**flow_details, **(details or {})})


async def notify_user(
    session: AsyncSession, flow: Flow, kind: NotificationKind, *, user_id: UUID, actor_id: UUID
) -> None:
    await create_notification(
        session,
        user_id=user_id,
        kind=kind,
        ref_type=NotificationRefType.FLOW,
        ref_id=flow.id,
        actor_id=actor_id,
        subject=flow.form_name,
        flow_number=flow.number,
    )


def list_step_user_ids(step: FlowStep) -> list[UUID | None]:
    user_ids = [step.assignee_id, step.decider_id]
    for entry in step.reassignments:
        user_ids += [entry.from_user_id, None if entry.is_by_administrator else entry.actor_id]
    return user_ids


async def publish_flow_changed(
    session: AsyncSession, flow: Flow, *, approver_ids: Iterable[UUID | None] = ()
) -> None:
    """Tell the participants, and `approver_ids`: the approvers before and after, who may be delegates."""
    recipient_ids = [flow.initiator_id, flow.initiator_manager_id, *approver_ids]
    for step in flow.steps:
        recipient_ids += list_step_user_ids(step)
    await publish_event(session, EventType.FLOW_CHANGED, resource_id=flow.id, recipient_ids=recipient_ids)


async def publish_step_assigned(session: AsyncSession, flow: Flow, approver_id: UUID) -> None:
    await publish_event(session, EventType.STEP_ASSIGNED, resource_id=flow.id, recipient_ids=[approver_id])

"""The side effects that every change of a leave request shares."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.audit.recording import record_user_action
from countersign.delegations.lifecycle import end_leave_delegation
from countersign.delegations.resolution import ApproverResolver
from countersign.leave.balances import release_days
from countersign.leave.models import LeaveRequest, LeaveStatus, WithdrawalStatus
from countersign.leave.permissions import get_decider_id, get_viewer_ids
from countersign.notifications.creation import create_notification
from countersign.notifications.models import NotificationKind, NotificationOutcome, NotificationRefType
from countersign.realtime.events import EventType, publish_event
from countersign.users.models import User


async def close_leave_request(
    session: AsyncSession, actor: User, request: LeaveRequest, status: LeaveStatus
) -> None:
    """Move a pending or approved request to a final status, and return its days to the balance."""
    await release_days(session, request)
    request.status = status
    request.waiting_since = None
    if request.withdrawal_status is WithdrawalStatus.PENDING:
        request.withdrawal_status = None
    if request.delegate_id:
        await end_leave_delegation(session, actor, request.id)


async def record_leave_change(
    session: AsyncSession,
    actor: User,
    request: LeaveRequest,
    resolver: ApproverResolver,
    action: str,
    details: Mapping[str, object] | None = None,
) -> None:
    """Write the audit entry and publish leave.changed."""
    request_details = {"start": request.start_date, "end": request.end_date, "days": request.days}
    record_user_action(session, actor, action, request.id, {**request_details, **(details or {})})
    # The decider stops being a viewer of a cancelled request, but their inbox must drop it.
    recipient_ids = [*get_viewer_ids(request, resolver), get_decider_id(request.requester, resolver)]
    await publish_event(session, EventType.LEAVE_CHANGED, resource_id=request.id, recipient_ids=recipient_ids)


async def notify_about_leave(
    session: AsyncSession,
    actor: User,
    request: LeaveRequest,
    kind: NotificationKind,
    *,
    user_id: UUID,
    outcome: NotificationOutcome | None = None,
) -> None:
    await create_notification(
        session,
        user_id=user_id,
        kind=kind,
        ref_type=NotificationRefType.LEAVE,
        ref_id=request.id,
        actor_id=actor.id,
        subject=request.leave_type.name,
        outcome=outcome,
    )

"""Changes that can give requests another approver: managers, deactivation and the fallback approver."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.errors import RefusalError
from countersign.leave.changes import notify_about_leave
from countersign.leave.models import LeaveRequest, LeaveStatus
from countersign.leave.permissions import load_waiting_decider_ids
from countersign.leave.queries import list_requests_by_ids
from countersign.notifications.models import NotificationKind
from countersign.realtime.events import EventType, publish_event, publish_organization_changed
from countersign.users.models import User
from countersign.users.queries import lock_organization


@asynccontextmanager
async def change_approvers(session: AsyncSession, administrator: User) -> AsyncIterator[None]:
    """Run the block with submissions blocked, then publish the change and notify new deciders of leave.

    Raise RefusalError if the block takes the last decider from a waiting request.
    """
    await lock_organization(session, administrator.organization_id)
    previous_ids = await load_waiting_decider_ids(session, administrator.organization)
    yield
    await session.flush()
    await publish_organization_changed(session, administrator.organization_id)
    current_ids = await load_waiting_decider_ids(session, administrator.organization)
    moved_request_ids = [
        request_id
        for request_id, decider_id in current_ids.items()
        if decider_id != previous_ids.get(request_id)
    ]
    for request in await list_requests_by_ids(session, moved_request_ids):
        await hand_over_leave(
            session, request, from_user_id=previous_ids.get(request.id), to_user_id=current_ids[request.id]
        )


async def hand_over_leave(
    session: AsyncSession, request: LeaveRequest, *, from_user_id: UUID | None, to_user_id: UUID | None
) -> None:
    if to_user_id is None:
        raise RefusalError(
            f"Nobody would be left to decide the leave of {request.requester.name}. "
            "They need a manager, or someone else as the fallback approver."
        )
    is_withdrawal = request.status is LeaveStatus.APPROVED
    kind = NotificationKind.LEAVE_WITHDRAWAL_REQUESTED if is_withdrawal else NotificationKind.LEAVE_SUBMITTED
    await notify_about_leave(session, request.requester, request, kind, user_id=to_user_id)
    recipient_ids = [request.user_id, from_user_id, to_user_id]
    await publish_event(session, EventType.LEAVE_CHANGED, resource_id=request.id, recipient_ids=recipient_ids)

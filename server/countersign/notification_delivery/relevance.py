from collections.abc import Sequence

from sqlalchemy import union_all
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.delegations.resolution import load_approver_resolver
from countersign.inbox.queries import build_inbox_queries
from countersign.leave.permissions import get_waiting_parameters
from countersign.notifications.models import Notification, NotificationKind
from countersign.users.models import User

DECISION_REQUEST_KINDS = {
    NotificationKind.STEP_ASSIGNED,
    NotificationKind.STEP_REMINDER,
    NotificationKind.STEP_REASSIGNED,
    NotificationKind.LEAVE_SUBMITTED,
    NotificationKind.LEAVE_WITHDRAWAL_REQUESTED,
}


async def filter_relevant_notifications(
    session: AsyncSession, user: User, notifications: Sequence[Notification]
) -> list[Notification]:
    """Drop the requests for a decision whose item has left the inbox of user since."""
    ref_ids = [notification.ref_id for notification in notifications]
    resolver = await load_approver_resolver(session, user.organization)
    parameters = get_waiting_parameters(user, resolver)
    queries = build_inbox_queries(parameters).values()
    waiting_ids = set(
        await session.scalars(
            union_all(*(query.where(query.selected_columns.id.in_(ref_ids)) for query in queries)), parameters
        )
    )
    return [
        item
        for item in notifications
        if item.kind not in DECISION_REQUEST_KINDS or item.ref_id in waiting_ids
    ]

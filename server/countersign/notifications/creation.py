from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.clock import get_now
from countersign.notifications.models import (
    Notification,
    NotificationKind,
    NotificationOutcome,
    NotificationRefType,
)
from countersign.realtime.events import EventType, publish_event

MAIL_DELAY = timedelta(minutes=2)


async def create_notification(
    session: AsyncSession,
    *,
    user_id: UUID,
    kind: NotificationKind,
    ref_type: NotificationRefType,
    ref_id: UUID,
    actor_id: UUID | None,
    subject: str | None = None,
    flow_number: int | None = None,
    outcome: NotificationOutcome | None = None,
    item_count: int | None = None,
) -> None:
    """Add a notification for user_id, and its notification.created event, to the caller's transaction."""
    notification = Notification(
        id=uuid4(),
        user_id=user_id,
        kind=kind,
        ref_type=ref_type,
        ref_id=ref_id,
        actor_id=actor_id,
        subject=subject,
        flow_number=flow_number,
        outcome=outcome,
        item_count=item_count,
        mail_due_at=get_now() + MAIL_DELAY,
    )
    session.add(notification)
    await publish_event(
        session, EventType.NOTIFICATION_CREATED, resource_id=notification.id, recipient_ids=[user_id]
    )

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.users.models import User

EVENT_CHANNEL = "countersign_events"
# A NOTIFY payload must stay under 8,000 bytes, and a recipient takes 39.
MAX_RECIPIENTS_PER_PAYLOAD = 190

NOTIFY = text(f"SELECT pg_notify('{EVENT_CHANNEL}', payload) FROM unnest(CAST(:payloads AS text[])) payload")


class EventType(StrEnum):
    FLOW_CHANGED = "flow.changed"
    STEP_ASSIGNED = "step.assigned"
    LEAVE_CHANGED = "leave.changed"
    DELEGATION_CHANGED = "delegation.changed"
    ORGANIZATION_CHANGED = "organization.changed"
    NOTIFICATION_CREATED = "notification.created"
    NOTIFICATION_READ = "notification.read"
    # Never sent to a client: it closes the sockets of the session in resource_id.
    SESSION_ENDED = "session.ended"


class Event(BaseModel):
    type: EventType
    resource_id: UUID
    recipient_ids: list[UUID]


async def publish_event(
    session: AsyncSession, event_type: EventType, *, resource_id: UUID, recipient_ids: Iterable[UUID | None]
) -> None:
    """Send {"type", "id"} to the recipients' sockets if the transaction commits.

    None and duplicates in recipient_ids are ignored.
    """
    user_ids = sorted({user_id for user_id in recipient_ids if user_id is not None})
    payloads = [
        Event(
            type=event_type,
            resource_id=resource_id,
            recipient_ids=user_ids[start : start + MAX_RECIPIENTS_PER_PAYLOAD],
        ).model_dump_json()
        for start in range(0, len(user_ids), MAX_RECIPIENTS_PER_PAYLOAD)
    ]
    if payloads:
        await session.execute(NOTIFY, {"payloads": payloads})


async def publish_organization_changed(session: AsyncSession, organization_id: UUID) -> None:
    """Tell every active user that the organization's settings, people, forms or leave rules changed."""
    user_ids = await session.scalars(
        select(User.id).where(User.organization_id == organization_id, User.is_active)
    )
    await publish_event(
        session, EventType.ORGANIZATION_CHANGED, resource_id=organization_id, recipient_ids=user_ids
    )

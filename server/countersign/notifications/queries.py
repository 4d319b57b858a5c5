from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from countersign.core.pagination import TIME_CURSOR, PageParameters, decode_cursor
from countersign.notifications.models import Notification
from countersign.realtime.events import EventType, publish_event
from countersign.users.models import User

SELECT_NOTIFICATIONS = (
    select(Notification)
    .options(joinedload(Notification.actor).load_only(User.name))
    .where(Notification.user_id == bindparam("user_id"))
    .order_by(Notification.created_at.desc(), Notification.id.desc())
    .limit(bindparam("row_limit"))
)
COUNT_UNREAD = select(func.count()).where(Notification.user_id == bindparam("user_id"), ~Notification.is_read)


async def list_user_notifications(
    session: AsyncSession, user: User, page: PageParameters
) -> Sequence[Notification]:
    statement = SELECT_NOTIFICATIONS
    if page.cursor:
        sort_key = decode_cursor(page.cursor, TIME_CURSOR)
        statement = statement.where(tuple_(Notification.created_at, Notification.id) < sort_key)
    return (await session.scalars(statement, {"user_id": user.id, "row_limit": page.row_limit})).all()


async def count_unread_notifications(session: AsyncSession, user: User) -> int:
    return (await session.execute(COUNT_UNREAD, {"user_id": user.id})).scalar_one()


async def set_notifications_read(
    session: AsyncSession, user: User, notification_ids: list[UUID] | None
) -> None:
    """Mark the given notifications of user, or all of them, as read. This also cancels their mail."""
    statement = (
        update(Notification)
        .where(Notification.user_id == user.id, ~Notification.is_read)
        .values(is_read=True, mail_due_at=None)
    )
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    await session.execute(statement)
    await publish_event(session, EventType.NOTIFICATION_READ, resource_id=user.id, recipient_ids=[user.id])

from fastapi import APIRouter

from countersign.auth.dependencies import CurrentUser
from countersign.core.database import SessionDependency
from countersign.core.pagination import Page, PageDependency, build_page
from countersign.notification_delivery.schemas import MarkReadRequest, NotificationItem, UnreadCount
from countersign.notifications.queries import (
    count_unread_notifications,
    list_user_notifications,
    set_notifications_read,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    user: CurrentUser, session: SessionDependency, page: PageDependency
) -> Page[NotificationItem]:
    return build_page(
        await list_user_notifications(session, user, page),
        page,
        build_item=NotificationItem.model_validate,
        get_sort_key=lambda notification: (notification.created_at, notification.id),
    )


@router.get("/unread-count")
async def get_unread_count(user: CurrentUser, session: SessionDependency) -> UnreadCount:
    return UnreadCount(count=await count_unread_notifications(session, user))


@router.post("/read", status_code=204)
async def mark_notifications_read(
    body: MarkReadRequest, user: CurrentUser, session: SessionDependency
) -> None:
    await set_notifications_read(session, user, body.ids)
    await session.commit()

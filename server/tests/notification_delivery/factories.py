from uuid import uuid4

from countersign.notifications.creation import create_notification
from countersign.notifications.models import NotificationKind, NotificationRefType


async def notify_user(session, user, **overrides):
    defaults = {
        "kind": NotificationKind.FLOW_COMPLETED,
        "ref_type": NotificationRefType.FLOW,
        "ref_id": uuid4(),
        "actor_id": None,
        "subject": "Expense claim",
        "flow_number": 1042,
    }
    await create_notification(session, user_id=user.id, **{**defaults, **overrides})
    await session.flush()

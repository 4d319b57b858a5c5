"""Mails the notifications that are still unread at their mail_due_at. Delivery is at least once."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import structlog
from aiosmtplib import SMTPDataError, SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from countersign.core.clock import get_now
from countersign.core.mail import send_mail
from countersign.core.settings import Settings
from countersign.notification_delivery.mail import build_notification_mail
from countersign.notification_delivery.relevance import filter_relevant_notifications
from countersign.notifications.models import Notification
from countersign.users.models import User

# How long a claim hides its rows from other workers, which is also the delay before a retry.
CLAIM_DURATION = timedelta(minutes=1)
MAX_CLAIMED_ROW_COUNT = 1_000
FIRST_PERMANENT_REPLY_CODE = 500

logger = structlog.get_logger()


async def claim_due_notifications(session: AsyncSession, due_before: datetime) -> Sequence[Notification]:
    """Claim one user's due notifications. This commits, so that marking them read never waits for SMTP."""
    is_due = Notification.mail_due_at <= due_before
    user_id = await session.scalar(
        select(Notification.user_id).where(is_due).order_by(Notification.mail_due_at).limit(1)
    )
    rows = await session.scalars(
        select(Notification)
        .options(
            joinedload(Notification.user, innerjoin=True).joinedload(User.organization, innerjoin=True),
            joinedload(Notification.actor),
        )
        .where(Notification.user_id == user_id, is_due)
        .order_by(Notification.created_at)
        .limit(MAX_CLAIMED_ROW_COUNT)
        .with_for_update(of=Notification, skip_locked=True)
    )
    notifications = rows.all()
    for notification in notifications:
        notification.mail_due_at = get_now() + CLAIM_DURATION
    await session.commit()
    return notifications


async def deliver_notifications(
    session: AsyncSession, settings: Settings, notifications: Sequence[Notification]
) -> bool:
    """Return whether the notifications are settled, or must be retried."""
    user = notifications[0].user
    if not user.is_active or not user.is_notification_mail_enabled:
        return True
    relevant_notifications = await filter_relevant_notifications(session, user, notifications)
    if not relevant_notifications:
        return True
    try:
        await send_mail(settings, build_notification_mail(user, relevant_notifications))
    except SMTPRecipientsRefused as error:
        reply_code = error.recipients[0].code
    except SMTPDataError as error:
        reply_code = error.code
    except SMTPNotSupported:
        # The address is not ASCII, and the SMTP server has no SMTPUTF8.
        reply_code = FIRST_PERMANENT_REPLY_CODE
    else:
        return True
    logger.warning("notification mail refused", user_id=str(user.id), reply_code=reply_code)
    return reply_code >= FIRST_PERMANENT_REPLY_CODE


async def send_due_mail(session: AsyncSession, settings: Settings) -> None:
    start_time = get_now()
    while notifications := await claim_due_notifications(session, start_time):
        try:
            is_settled = await deliver_notifications(session, settings, notifications)
        except SMTPException as error:
            logger.warning("SMTP server unavailable", error=str(error))
            return
        if is_settled:
            notification_ids = [notification.id for notification in notifications]
            await session.execute(
                update(Notification).where(Notification.id.in_(notification_ids)).values(mail_due_at=None)
            )
            await session.commit()

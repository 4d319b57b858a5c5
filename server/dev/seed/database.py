from datetime import timedelta

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.clock import get_now
from countersign.core.database import open_session
from countersign.core.settings import Settings
from countersign.notifications.models import Notification
from countersign.users.models import Organization
from dev.seed.flows import seed_flows
from dev.seed.forms import seed_forms
from dev.seed.leave import seed_leave
from dev.seed.people import seed_people

UNREAD_PERIOD = timedelta(days=1)


async def update_notifications(session: AsyncSession) -> None:
    """Mail none of the sample notifications, and mark those older than UNREAD_PERIOD as read."""
    await session.execute(update(Notification).values(mail_due_at=None))
    await session.execute(
        update(Notification).where(Notification.created_at < get_now() - UNREAD_PERIOD).values(is_read=True)
    )


async def seed_database(settings: Settings) -> None:
    """Add the sample company in one transaction, unless the database has an organization."""
    async with open_session(settings.database_url) as session:
        if await session.scalar(select(exists(Organization))):
            return
        company = await seed_people(session, settings)
        await seed_forms(session, company)
        await seed_flows(session, company)
        await seed_leave(session, company)
        await update_notifications(session)
        await session.commit()
